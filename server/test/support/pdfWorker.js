// A worker thread does not inherit the test runner's support for TypeScript.
import { register } from 'tsx/esm/api';

register();
const pdfWorker = await import('../../src/platform/pdf/pdfWorker.ts');

export default pdfWorker.default;
