import { getOrganisation } from '../../accounts/index.js';
import type { Context } from '../../context.js';
import { BinaryResponse } from '../../http/BinaryResponse.js';
import { createPdfFormat, createPdfResponse } from '../../platform/index.js';
import type { Locale } from '../../shared/schemas.js';
import { getLocalDate } from '../../shared/time.js';
import type { StoredInvoice } from '../invoices/invoices.schemas.js';
import { buildInvoicePdfContent } from './pdfContent.js';

/** The caller checks that the user may read `invoice`. */
export async function createInvoicePdfResponse(
  context: Context,
  invoice: StoredInvoice,
  locale: Locale,
): Promise<BinaryResponse> {
  const clinic = await getOrganisation(context, invoice.clinicId);
  const today = getLocalDate(context.now, clinic.timeZone);
  const format = createPdfFormat(clinic, locale);
  return createPdfResponse(
    context,
    `invoice-${invoice.number ?? 'draft'}.pdf`,
    buildInvoicePdfContent({ invoice, clinic, locale, format, today }),
  );
}
