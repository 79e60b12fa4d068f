import Big from 'big.js';
import type { MemberContext } from '../../context.js';
import { ConflictError } from '../../http/errors.js';
import { lockPatient } from '../../records/index.js';
import {
  getAppointment,
  lockAppointment,
  markAppointmentCheckedOut,
  type AppointmentDetail,
} from '../../scheduling/index.js';
import type { InvoiceDetail } from '../invoices/invoices.schemas.js';
import { createInvoice, getInvoice } from '../invoices/invoices.service.js';
import type { AppointmentPayment } from './payments.schemas.js';
import { createPayment } from './payments.service.js';

export function assertAppointmentNotInvoiced({
  invoiceId,
}: AppointmentDetail): void {
  if (invoiceId !== null) {
    throw new ConflictError(
      'appointment_already_invoiced',
      `the appointment already has invoice ${invoiceId}`,
    );
  }
}

export async function takeAppointmentPayment(
  context: MemberContext,
  appointmentId: string,
  input: AppointmentPayment,
): Promise<InvoiceDetail> {
  const { patientId } = await getAppointment(context, appointmentId);
  await lockPatient(context, patientId);
  const appointment = await lockAppointment(context, appointmentId);
  assertAppointmentNotInvoiced(appointment);
  const { lines, discount, method } = input;
  const invoice = await createInvoice(context, {
    patientId,
    dentistUserId: appointment.dentistUserId,
    appointmentId,
    lines,
    discount,
    issue: true,
  });
  await markAppointmentCheckedOut(context, appointmentId);
  const amount = input.amount ?? invoice.total;
  if (new Big(amount).gt(0)) {
    await createPayment(context, invoice.id, { amount, method });
  }
  return getInvoice(context, invoice.id);
}
