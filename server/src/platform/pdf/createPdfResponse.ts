import type { Context } from '../../context.js';
import { BinaryResponse } from '../../http/BinaryResponse.js';
import type { PdfContent } from './pdfContent.js';

export async function createPdfResponse(
  { dependencies }: Context,
  fileName: string,
  content: PdfContent,
): Promise<BinaryResponse> {
  return new BinaryResponse({
    contentType: 'application/pdf',
    fileName,
    body: await dependencies.renderPdf(content),
  });
}
