// The entry point of the thread that renders PDFs.
import { serveRenderRequests } from '../../shared/workerRenderer.js';
import { renderInvoicePdf } from './InvoiceDocument.js';

serveRenderRequests(renderInvoicePdf);
