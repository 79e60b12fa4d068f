import Big from 'big.js';
import type { MemberContext } from '../../context.js';
import { ConflictError, requireFound } from '../../http/errors.js';
import { parseAmountField } from '../../shared/money.js';
import { lockAppointment } from '../appointments/appointments.service.js';
import { recordInvoiceAuditEntry } from '../invoices/invoiceAudit.service.js';
import type { InvoiceDetail, Payment } from '../invoices/invoices.schemas.js';
import {
  createInvoice,
  getInvoice,
  issueInvoice,
  lockInvoiceForAction,
  reconcileInvoice,
} from '../invoices/invoices.service.js';
import {
  assertDayWritable,
  assertNetPaymentsNotNegative,
  assertPaidAtAllowed,
  isRefund,
} from './paymentRules.js';
import * as repository from './payments.repository.js';
import type {
  AppointmentPayment,
  NewPayment,
  NewRefund,
  PaymentParams,
  RefundChanges,
} from './payments.schemas.js';
import { calculateDiscount } from './refundDiscount.js';

const MAX_PAYMENT_COUNT = 300;

type PaymentKind = 'payment' | 'refund';

/** Requests state a refund's amount as a positive number; it is stored as a negative one. */
function parseSignedAmount(
  { organisation }: MemberContext,
  kind: PaymentKind,
  input: string,
): string {
  const amount = parseAmountField('amount', input, organisation.fractionDigits);
  return kind === 'refund' ? `-${amount}` : amount;
}

async function addPayment(
  context: MemberContext,
  invoice: InvoiceDetail,
  kind: PaymentKind,
  input: NewPayment & Partial<NewRefund>,
): Promise<Payment> {
  const { db, now, userId, organisation } = context;
  const values = {
    amount: parseSignedAmount(context, kind, input.amount),
    method: input.method,
    paidAt: input.paidAt ?? now.toISOString(),
    reason: input.reason ?? null,
    stillOwed: input.stillOwed ?? false,
  };
  assertPaidAtAllowed(context, values.paidAt);
  assertNetPaymentsNotNegative(
    [...invoice.payments, values],
    organisation.timeZone,
  );
  if (invoice.payments.length >= MAX_PAYMENT_COUNT) {
    throw new ConflictError(
      'limit_reached',
      `an invoice has at most ${MAX_PAYMENT_COUNT} payments`,
      {
        limit: MAX_PAYMENT_COUNT,
      },
    );
  }

  const { discount, addedDiscount } = calculateDiscount(
    invoice,
    { added: values },
    organisation.fractionDigits,
  );
  const payment = await repository.insertPayment(db, {
    ...values,
    addedDiscount,
    clinicId: organisation.id,
    invoiceId: invoice.id,
    recordedAt: now.toISOString(),
    recordedByUserId: userId,
  });
  await reconcileInvoice(context, invoice, discount);
  return payment;
}

export async function createPayment(
  context: MemberContext,
  invoiceId: string,
  input: NewPayment,
): Promise<Payment> {
  const invoice = await lockInvoiceForAction(context, invoiceId, 'pay');
  return addPayment(context, invoice, 'payment', input);
}

export async function createRefund(
  context: MemberContext,
  invoiceId: string,
  input: NewRefund,
): Promise<Payment> {
  const invoice = await lockInvoiceForAction(context, invoiceId, 'refund');
  const refund = await addPayment(context, invoice, 'refund', input);
  await recordInvoiceAuditEntry(context, invoice, {
    action: 'payment_refunded',
    newAmount: refund.amount,
  });
  return refund;
}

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

export async function takeAppointmentPayment(
  context: MemberContext,
  appointmentId: string,
  input: AppointmentPayment,
): Promise<InvoiceDetail> {
  const { patientId, dentistUserId, invoiceId } = await lockAppointment(
    context,
    appointmentId,
  );
  if (invoiceId !== null) {
    throw new ConflictError(
      'appointment_already_invoiced',
      `the appointment already has invoice ${invoiceId}`,
    );
  }
  const { lines, discount, method } = input;
  const invoice = await createInvoice(context, {
    patientId,
    dentistUserId,
    appointmentId,
    lines,
    discount,
  });
  await issueInvoice(context, invoice.id);
  const amount = input.amount ?? invoice.total;
  if (new Big(amount).gt(0)) {
    await createPayment(context, invoice.id, { amount, method });
  }
  return getInvoice(context, invoice.id);
}
