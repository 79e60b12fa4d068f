import Big from 'big.js';
import type { MemberContext } from '../../context.js';
import { requireFound } from '../../http/errors.js';
import { assertCurrentVersion } from '../../http/versions.js';
import type { Payment } from '../invoices/invoices.schemas.js';
import { lockInvoiceForAction } from '../invoices/invoices.service.js';
import {
  getLedgerPayment,
  replacePayment,
  type Ledger,
} from '../ledger/ledger.js';
import { lockLedger, saveLedger } from '../ledger/ledger.service.js';
import { assertRefundsFollowPayments } from '../ledger/ledgerRules.js';
import {
  changePaymentAmount,
  changePaymentDate,
  removePayment,
} from '../ledger/paymentEntries.js';
import { changeRefund, changeRefundReason } from '../ledger/refundEntries.js';
import { coverRefundedCredit } from '../ledger/settleLedger.js';
import { recordPaymentAuditEntry } from './paymentAudit.service.js';
import {
  assertDayWritable,
  assertPaidAtAllowed,
  isRefund,
  parseSignedAmount,
  type PaymentKind,
} from './paymentRules.js';
import { getPayment } from './payments.repository.js';
import type { PaymentParams, RefundChanges } from './payments.schemas.js';

/** A payment or a refund, and the locked ledger that holds it. */
interface LockedPayment {
  ledger: Ledger;
  payment: Payment;
}

/** Throws a 403 unless the user may still change the payment. */
async function getCorrectablePayment(
  context: MemberContext,
  candidates: { id: string; amount: Big.BigSource }[],
  kind: PaymentKind,
  paymentId: string,
): Promise<Payment> {
  requireFound(
    candidates.find(
      candidate =>
        candidate.id === paymentId &&
        isRefund(candidate) === (kind === 'refund'),
    ),
    kind,
  );
  const payment = await getPayment(context.db, paymentId);
  assertDayWritable(context, payment.recordedAt);
  assertDayWritable(context, payment.paidAt);
  return payment;
}

export async function lockInvoicePayment(
  context: MemberContext,
  kind: PaymentKind,
  { id, paymentId }: PaymentParams,
): Promise<LockedPayment> {
  const { invoice, ledger } = await lockInvoiceForAction(
    context,
    id,
    'correctPayment',
  );
  return {
    ledger,
    payment: await getCorrectablePayment(
      context,
      invoice.payments,
      kind,
      paymentId,
    ),
  };
}

export async function lockPatientPayment(
  context: MemberContext,
  kind: PaymentKind,
  { id, paymentId }: PaymentParams,
): Promise<LockedPayment> {
  const ledger = await lockLedger(context, id);
  return {
    ledger,
    payment: await getCorrectablePayment(
      context,
      ledger.payments,
      kind,
      paymentId,
    ),
  };
}

function applyChanges(
  context: MemberContext,
  { ledger, payment }: LockedPayment,
  {
    amount: input,
    paidAt = payment.paidAt,
    stillOwed = payment.stillOwed,
    reason,
    ...details
  }: Omit<RefundChanges, 'version'>,
): Ledger {
  const { id } = payment;
  const kind = isRefund(payment) ? 'refund' : 'payment';
  const amount = input
    ? parseSignedAmount(context, kind, input)
    : new Big(payment.amount);
  const result = changePaymentDate(
    replacePayment(ledger, { ...getLedgerPayment(ledger, id), ...details }),
    id,
    paidAt,
  );
  if (kind === 'payment') {
    return coverRefundedCredit(
      changePaymentAmount(result, id, amount),
      context.now.toISOString(),
    );
  }
  return changeRefund(
    reason ? changeRefundReason(result, id, reason) : result,
    id,
    { amount, stillOwed },
  );
}

export async function correctPayment(
  context: MemberContext,
  locked: LockedPayment,
  { version, ...changes }: RefundChanges,
): Promise<Payment> {
  const { db, organisation } = context;
  const { ledger, payment: previous } = locked;
  assertCurrentVersion(previous, version);
  assertPaidAtAllowed(context, changes.paidAt ?? previous.paidAt);
  const changedLedger = applyChanges(context, locked, changes);
  await saveLedger(context, ledger, changedLedger);
  assertRefundsFollowPayments(changedLedger, organisation.timeZone);
  const payment = await getPayment(db, previous.id);
  await recordPaymentAuditEntry(context, payment, {
    action: 'payment_corrected',
    oldAmount: previous.amount,
    newAmount: payment.amount,
  });
  return payment;
}

export async function deletePayment(
  context: MemberContext,
  { ledger, payment }: LockedPayment,
): Promise<void> {
  const changedLedger = coverRefundedCredit(
    removePayment(ledger, payment.id),
    context.now.toISOString(),
  );
  await saveLedger(context, ledger, changedLedger);
  assertRefundsFollowPayments(changedLedger, context.organisation.timeZone);
  await recordPaymentAuditEntry(context, payment, {
    action: 'payment_deleted',
    oldAmount: payment.amount,
  });
}
