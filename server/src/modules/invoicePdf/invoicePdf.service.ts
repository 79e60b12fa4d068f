import type { MemberContext } from '../../context.js';
import { BinaryResponse } from '../../http/BinaryResponse.js';
import type { Locale } from '../../shared/schemas.js';
import { getLocalDate } from '../../shared/time.js';
import { getInvoice } from '../invoices/invoices.service.js';
import { getOrganisation } from '../organisations/organisations.repository.js';
import { buildPdfContent } from './pdfContent.js';

export async function getInvoicePdf(
  context: MemberContext,
  id: string,
  locale: Locale,
): Promise<BinaryResponse> {
  const invoice = await getInvoice(context, id);
  const clinic = await getOrganisation(context.db, context.organisation.id);
  const today = getLocalDate(context.now, clinic.timeZone);
  // Loaded on first use, to keep the memory of an idle server small.
  const { renderInvoicePdf } = await import('./InvoiceDocument.js');
  return new BinaryResponse({
    contentType: 'application/pdf',
    fileName: `invoice-${invoice.number ?? 'draft'}.pdf`,
    body: await renderInvoicePdf(
      buildPdfContent({ invoice, clinic, locale, today }),
    ),
  });
}
