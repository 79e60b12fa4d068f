import { randomUUID } from 'node:crypto';
import type { MemberContext } from '../../context.js';
import { assertBelowLimit, InvalidFieldError } from '../../http/errors.js';
import { assertCurrentVersion } from '../../http/versions.js';
import type { Payment } from '../invoices/invoices.schemas.js';
import { lockInvoiceForAction } from '../invoices/invoices.service.js';
import { sumEntries } from '../ledger/allocate.js';
import type { Ledger } from '../ledger/ledger.js';
import { lockLedger, saveLedger } from '../ledger/ledger.service.js';
import { getAmountDue } from '../ledger/ledgerFigures.js';
import {
  assertCurrentCredit,
  assertRefundsFollowPayments,
  parseAmountWithinDue,
} from '../ledger/ledgerRules.js';
import { takeReceiptNumber } from '../ledger/ledgerWrites.repository.js';
import {
  addPayment,
  type NewLedgerPayment,
  type PaymentTarget,
} from '../ledger/paymentEntries.js';
import { addRefund } from '../ledger/refundEntries.js';
import { recordPaymentAuditEntry } from './paymentAudit.service.js';
import {
  assertPaidAtAllowed,
  parseSignedAmount,
  type PaymentKind,
} from './paymentRules.js';
import { getPayment } from './payments.repository.js';
import type {
  NewInvoiceRefund,
  NewPatientPayment,
  NewPayment,
  NewRefund,
} from './payments.schemas.js';

const MAX_PAYMENT_COUNT = 3000;

type PaymentInput = NewPatientPayment & Partial<NewRefund>;

/** Checks the input of a new payment or refund. A payment takes the next receipt number unless it is given one. */
export async function buildPayment(
  context: MemberContext,
  ledger: Ledger,
  kind: PaymentKind,
  input: PaymentInput & { invoiceId?: string; receiptNumber?: number },
): Promise<NewLedgerPayment> {
  const { db, now, organisation } = context;
  const { paidAt = now.toISOString() } = input;
  assertPaidAtAllowed(context, paidAt);
  assertBelowLimit(ledger.payments.length, MAX_PAYMENT_COUNT, 'payments');
  return {
    id: randomUUID(),
    invoiceId: input.invoiceId ?? null,
    amount: parseSignedAmount(context, kind, input.amount),
    method: input.method,
    paidAt,
    isDeposit: input.isDeposit ?? false,
    note: input.note ?? '',
    reason: input.reason ?? null,
    stillOwed: input.stillOwed ?? false,
    receiptNumber:
      kind === 'refund'
        ? null
        : (input.receiptNumber ??
          (await takeReceiptNumber(db, organisation.id))),
    recordedAt: now.toISOString(),
    version: 1,
  };
}

export async function createPayment(
  context: MemberContext,
  invoiceId: string,
  input: NewPayment,
): Promise<Payment> {
  const { ledger } = await lockInvoiceForAction(
    context,
    invoiceId,
    'pay',
    input.version,
  );
  const payment = await buildPayment(context, ledger, 'payment', {
    ...input,
    invoiceId,
  });
  const target = { invoiceId, amount: getAmountDue(ledger, invoiceId) };
  await saveLedger(context, ledger, addPayment(ledger, payment, [target]));
  return getPayment(context.db, payment.id);
}

function parseTargets(
  ledger: Ledger,
  { amount, isDeposit, allocations = [] }: NewPatientPayment,
): PaymentTarget[] {
  const unusedIds = new Set(ledger.invoices.map(invoice => invoice.id));
  const targets = allocations.map(({ invoiceId, amount: input }, index) => {
    if (!unusedIds.delete(invoiceId)) {
      throw new InvalidFieldError(
        `allocations.${index}.invoiceId`,
        'invalid',
        `invoiceId must be an invoice of the patient that no other allocation names, received ${invoiceId}`,
      );
    }
    return {
      invoiceId,
      amount: parseAmountWithinDue(
        `allocations.${index}.amount`,
        input,
        ledger,
        invoiceId,
      ),
    };
  });
  if (sumEntries(targets).gt(isDeposit ? 0 : amount)) {
    throw new InvalidFieldError(
      'allocations',
      'too_big',
      `allocations must not exceed amount ${amount}, and a deposit has none`,
    );
  }
  return targets;
}

export async function createPatientPayment(
  context: MemberContext,
  patientId: string,
  input: NewPatientPayment,
): Promise<Payment> {
  const ledger = await lockLedger(context, patientId);
  assertCurrentVersion(ledger, input.version);
  const targets = parseTargets(ledger, input);
  const payment = await buildPayment(context, ledger, 'payment', input);
  await saveLedger(context, ledger, addPayment(ledger, payment, targets));
  return getPayment(context.db, payment.id);
}

async function saveRefund(
  context: MemberContext,
  ledger: Ledger,
  {
    keepsCredit,
    ...input
  }: NewRefund & { invoiceId?: string; keepsCredit?: boolean },
): Promise<Payment> {
  const { db, organisation } = context;
  const values = await buildPayment(context, ledger, 'refund', input);
  const changedLedger = addRefund(ledger, values, { keepsCredit });
  await saveLedger(context, ledger, changedLedger);
  assertRefundsFollowPayments(changedLedger, organisation.timeZone);
  const refund = await getPayment(db, values.id);
  await recordPaymentAuditEntry(context, refund, {
    action: 'payment_refunded',
    newAmount: refund.amount,
  });
  return refund;
}

export async function createRefund(
  context: MemberContext,
  invoiceId: string,
  input: NewInvoiceRefund & { keepsCredit?: boolean },
): Promise<Payment> {
  const { ledger } = await lockInvoiceForAction(
    context,
    invoiceId,
    'refund',
    input.version,
  );
  assertCurrentCredit(ledger, input.expectedCredit);
  return saveRefund(context, ledger, { ...input, invoiceId });
}

/** Refunds the credit first, and then the deposit. */
export async function createPatientRefund(
  context: MemberContext,
  patientId: string,
  input: NewRefund,
): Promise<Payment> {
  const ledger = await lockLedger(context, patientId);
  assertCurrentVersion(ledger, input.version);
  return saveRefund(context, ledger, input);
}
