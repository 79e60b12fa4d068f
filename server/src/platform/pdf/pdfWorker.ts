// The entry point of the thread that renders PDFs.
import { serveRenderRequests } from '../rendering/workerRenderer.js';
import { renderPdfDocument } from './PdfDocument.js';

serveRenderRequests(renderPdfDocument);
