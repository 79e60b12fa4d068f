import type { Context } from '../../context.js';
import { BinaryResponse } from '../../http/BinaryResponse.js';
import { runInQueue } from '../../queues/queues.js';
import type { PdfContent } from './pdfContent.js';

export function renderQueuedPdf(
  context: Context,
  content: PdfContent,
): Promise<Buffer> {
  return runInQueue(context, 'pdfs', () =>
    context.dependencies.renderPdf(content, context.signal),
  );
}

export async function createPdfResponse(
  context: Context,
  fileName: string,
  content: PdfContent,
): Promise<BinaryResponse> {
  return new BinaryResponse({
    contentType: 'application/pdf',
    fileName,
    body: await renderQueuedPdf(context, content),
  });
}
