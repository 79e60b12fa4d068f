// The entry point of the thread that renders PDFs.
import { parentPort, type MessagePort } from 'node:worker_threads';
import { renderInvoicePdf } from './InvoiceDocument.js';
import type { PdfContent } from './pdfContent.js';

export interface RenderRequest {
  content: PdfContent;
  /** Receives the PDF's bytes, or the error. */
  replyPort: MessagePort;
}

parentPort?.on('message', ({ content, replyPort }: RenderRequest) => {
  renderInvoicePdf(content).then(
    pdf => replyPort.postMessage(pdf),
    (error: unknown) => replyPort.postMessage(error),
  );
});
