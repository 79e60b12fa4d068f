import { getOrganisation } from '../../accounts/index.js';
import type { Context } from '../../context.js';
import { BinaryResponse } from '../../http/BinaryResponse.js';
import { requireFound } from '../../http/errors.js';
import { createPdfResponse } from '../../platform/index.js';
import type { Locale } from '../../shared/schemas.js';
import { buildReceiptPdfContent } from './receiptPdf.js';
import { listReceiptPayments } from './receipts.repository.js';

interface ReceiptKey {
  clinicId: string;
  paymentId: string;
  /** Leaves out the payments of every other patient, for a linked account. */
  patientId?: string;
}

/** The caller checks that the user may read the clinic's money, or that of `patientId`. */
export async function createReceiptPdfResponse(
  context: Context,
  { clinicId, paymentId, patientId }: ReceiptKey,
  locale: Locale,
): Promise<BinaryResponse> {
  const allPayments = await listReceiptPayments(
    context.db,
    clinicId,
    paymentId,
  );
  const payments = allPayments.filter(
    other => !patientId || other.patientId === patientId,
  );
  const payment = requireFound(
    payments.find(({ id }) => id === paymentId),
    'receipt',
  );
  const clinic = await getOrganisation(context, clinicId);
  return createPdfResponse(
    context,
    `receipt-${payment.receiptNumber}.pdf`,
    buildReceiptPdfContent({ clinic, locale, payment, payments }),
  );
}
