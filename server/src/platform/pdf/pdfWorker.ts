// The entry point of the thread that renders PDFs.
import { serveRenderRequests } from '../rendering/workerRenderer.js';
import { renderInvoicePdf } from './PdfDocument.js';

serveRenderRequests(renderInvoicePdf);
