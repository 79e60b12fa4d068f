import { publishChange } from '../../changes/publishChange.js';
import type { Context, MemberContext } from '../../context.js';
import { ConflictError } from '../../http/errors.js';
import { saveCheckedOutAt } from './appointmentCheckout.repository.js';
import { canCheckOut } from './appointmentRules.js';
import type { AppointmentDetail } from './appointments.schemas.js';
import {
  getAppointment,
  lockAppointment,
  updateAppointment,
} from './appointments.service.js';

/** Keeps the time of the first checkout. The caller holds the appointment's lock. */
export function markAppointmentCheckedOut(
  { db, now }: Context,
  id: string,
): Promise<void> {
  return saveCheckedOutAt(db, id, now);
}

/** Locks the appointment, finishes the visit and records its checkout. A no-show keeps its status. */
export async function checkOutAppointment(
  context: MemberContext,
  id: string,
): Promise<AppointmentDetail> {
  const appointment = await lockAppointment(context, id);
  const { status, start } = appointment;
  if (!canCheckOut(context, appointment)) {
    throw new ConflictError(
      'illegal_transition',
      `a ${status} appointment at ${start} cannot be checked out`,
    );
  }
  if (status === 'confirmed') {
    await updateAppointment(context, id, { status: 'attended' });
  }
  await markAppointmentCheckedOut(context, id);
  await publishChange(context, { resources: ['appointments'], recordId: id });
  return getAppointment(context, id);
}
