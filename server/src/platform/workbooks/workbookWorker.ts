// The entry point of the thread that renders workbooks.
export { writeWorkbook as default } from './writeWorkbook.js';
