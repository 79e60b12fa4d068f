import Big from 'big.js';
import type { MemberContext } from '../../context.js';
import { ConflictError, InvalidFieldError } from '../../http/errors.js';
import { parseAmountField } from '../../shared/money.js';
import { getLocalDate } from '../../shared/time.js';
import { lockAppointment } from '../appointments/appointments.service.js';
import { addToPaidTotal } from '../invoices/invoices.repository.js';
import type { InvoiceDetail, Payment } from '../invoices/invoices.schemas.js';
import {
  createInvoice,
  getInvoice,
  issueInvoice,
  lockInvoiceForAction,
} from '../invoices/invoices.service.js';
import { assertPermission } from '../organisations/permissions.js';
import * as repository from './payments.repository.js';
import type { AppointmentPayment, NewPayment } from './payments.schemas.js';

function assertPaidAtAllowed(
  { now, role, organisation }: MemberContext,
  paidAt: string,
): void {
  if (new Date(paidAt) > now) {
    throw new InvalidFieldError(
      'paidAt',
      'in_future',
      `paidAt must not be in the future, received ${paidAt}`,
    );
  }
  const isBackdated =
    getLocalDate(paidAt, organisation.timeZone) <
    getLocalDate(now, organisation.timeZone);
  if (isBackdated) {
    assertPermission(role, organisation.type, 'organisation.administer');
  }
}

export async function createPayment(
  context: MemberContext,
  invoiceId: string,
  input: NewPayment,
): Promise<Payment> {
  const { db, now, userId, organisation } = context;
  const { method, paidAt = now.toISOString() } = input;
  const amount = parseAmountField(
    'amount',
    input.amount,
    organisation.fractionDigits,
  );
  await lockInvoiceForAction(context, invoiceId, 'pay');
  assertPaidAtAllowed(context, paidAt);

  await addToPaidTotal(db, invoiceId, amount);
  return repository.insertPayment(db, {
    clinicId: organisation.id,
    invoiceId,
    amount,
    method,
    paidAt,
    recordedAt: now,
    recordedByUserId: userId,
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
