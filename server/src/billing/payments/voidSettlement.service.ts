import Big from 'big.js';
import type { MemberContext } from '../../context.js';
import { InvalidFieldError } from '../../http/errors.js';
import { assertPermission } from '../../http/permissions.js';
import type {
  InvoiceDetail,
  VoidRequest,
} from '../invoices/invoices.schemas.js';
import { getInvoice, voidInvoice } from '../invoices/invoices.service.js';
import { createRefund } from './payments.service.js';

/** Voids an invoice and, when the request asks for it, refunds what was paid. */
export async function voidInvoiceAndSettle(
  context: MemberContext,
  invoiceId: string,
  { refund, ...request }: VoidRequest,
): Promise<InvoiceDetail> {
  if (!refund) {
    return voidInvoice(context, invoiceId, request);
  }
  assertPermission(
    context.role,
    context.organisation.type,
    'organisation.administer',
  );
  if (request.releasePayments) {
    throw new InvalidFieldError(
      'refund',
      'invalid',
      'refund cannot be combined with releasePayments',
    );
  }
  const { paidTotal } = await voidInvoice(context, invoiceId, request);
  if (new Big(paidTotal).gt(0)) {
    await createRefund(context, invoiceId, {
      ...refund,
      amount: paidTotal,
      keepsCredit: true,
    });
  }
  return getInvoice(context, invoiceId);
}
