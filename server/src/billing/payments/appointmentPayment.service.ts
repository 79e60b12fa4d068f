import Big from 'big.js';
import type { MemberContext } from '../../context.js';
import { ConflictError } from '../../http/errors.js';
import { lockPatient } from '../../records/index.js';
import { getAppointment, lockAppointment } from '../../scheduling/index.js';
import type { InvoiceDetail } from '../invoices/invoices.schemas.js';
import {
  createInvoice,
  getInvoice,
  issueInvoice,
} from '../invoices/invoices.service.js';
import type { AppointmentPayment } from './payments.schemas.js';
import { createPayment } from './payments.service.js';

export async function takeAppointmentPayment(
  context: MemberContext,
  appointmentId: string,
  input: AppointmentPayment,
): Promise<InvoiceDetail> {
  const { patientId } = await getAppointment(context, appointmentId);
  await lockPatient(context, patientId);
  const { dentistUserId, invoiceId } = await lockAppointment(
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
