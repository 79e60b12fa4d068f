import Big from 'big.js';
import type { MemberContext } from '../../context.js';
import { assertBelowLimit, ConflictError } from '../../http/errors.js';
import { lockAppointment } from '../../scheduling/index.js';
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
  assertNetPaymentsNotNegative,
  assertPaidAtAllowed,
  parseSignedAmount,
  type PaymentKind,
} from './paymentRules.js';
import * as repository from './payments.repository.js';
import type {
  AppointmentPayment,
  NewPayment,
  NewRefund,
} from './payments.schemas.js';
import { calculateDiscount } from './refundDiscount.js';

const MAX_PAYMENT_COUNT = 300;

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
  assertBelowLimit(invoice.payments.length, MAX_PAYMENT_COUNT, 'payments');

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
