import type { MemberContext } from '../../context.js';
import { requireFound } from '../../http/errors.js';
import { recordInvoiceAuditEntry } from '../invoices/invoiceAudit.service.js';
import type { Payment } from '../invoices/invoices.schemas.js';
import {
  lockInvoiceForAction,
  reconcileInvoice,
} from '../invoices/invoices.service.js';
import {
  assertDayWritable,
  assertNetPaymentsNotNegative,
  assertPaidAtAllowed,
  isRefund,
  parseSignedAmount,
  type PaymentKind,
} from './paymentRules.js';
import * as repository from './payments.repository.js';
import type { PaymentParams, RefundChanges } from './payments.schemas.js';
import { calculateDiscount } from './refundDiscount.js';

/** Locks the payment's invoice, and throws a 403 unless the user may still change the payment. */
async function lockPayment(
  context: MemberContext,
  kind: PaymentKind,
  { id: invoiceId, paymentId }: PaymentParams,
) {
  const invoice = await lockInvoiceForAction(
    context,
    invoiceId,
    'correctPayment',
  );
  const payment = requireFound(
    invoice.payments.find(
      candidate =>
        candidate.id === paymentId &&
        isRefund(candidate) === (kind === 'refund'),
    ),
    kind,
  );
  assertDayWritable(context, payment.recordedAt);
  assertDayWritable(context, payment.paidAt);
  return {
    invoice,
    payment,
    otherPayments: invoice.payments.filter(other => other !== payment),
  };
}

export async function correctPayment(
  context: MemberContext,
  kind: PaymentKind,
  params: PaymentParams,
  changes: RefundChanges,
): Promise<Payment> {
  const { db, organisation } = context;
  const { invoice, payment, otherPayments } = await lockPayment(
    context,
    kind,
    params,
  );
  const values = {
    ...payment,
    ...changes,
    amount: changes.amount
      ? parseSignedAmount(context, kind, changes.amount)
      : payment.amount,
  };
  assertPaidAtAllowed(context, values.paidAt);
  assertNetPaymentsNotNegative(
    [...otherPayments, values],
    organisation.timeZone,
  );

  const { discount, addedDiscount } = calculateDiscount(
    invoice,
    { removed: payment, added: values },
    organisation.fractionDigits,
  );
  const correctedPayment = { ...values, addedDiscount };
  await repository.updatePayment(db, correctedPayment);
  await reconcileInvoice(context, invoice, discount);
  await recordInvoiceAuditEntry(context, invoice, {
    action: 'payment_corrected',
    oldAmount: payment.amount,
    newAmount: correctedPayment.amount,
  });
  return correctedPayment;
}

export async function deletePayment(
  context: MemberContext,
  kind: PaymentKind,
  params: PaymentParams,
): Promise<void> {
  const { db, organisation } = context;
  const { invoice, payment, otherPayments } = await lockPayment(
    context,
    kind,
    params,
  );
  assertNetPaymentsNotNegative(otherPayments, organisation.timeZone);

  const { discount } = calculateDiscount(
    invoice,
    { removed: payment },
    organisation.fractionDigits,
  );
  await repository.deletePayment(db, payment.id);
  await reconcileInvoice(context, invoice, discount);
  await recordInvoiceAuditEntry(context, invoice, {
    action: 'payment_deleted',
    oldAmount: payment.amount,
  });
}
