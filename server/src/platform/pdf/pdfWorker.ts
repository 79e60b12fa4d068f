// The entry point of the thread that renders PDFs.
export { renderPdfDocument as default } from './PdfDocument.js';
