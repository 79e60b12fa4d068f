import { publishChange } from '../../changes/publishChange.js';
import type { Context, MemberContext } from '../../context.js';
import { ConflictError } from '../../http/errors.js';
import { getLocalDate } from '../../shared/time.js';
import { saveCheckedOutAt } from './appointmentCheckout.repository.js';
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

/**
 * Locks the appointment, finishes the visit and records its checkout. A missed visit can be charged,
 * and stays a no-show. Throws a 409 for a cancelled appointment, and for one on a later day.
 */
export async function checkOutAppointment(
  context: MemberContext,
  id: string,
): Promise<AppointmentDetail> {
  const { now, organisation } = context;
  const { status, start } = await lockAppointment(context, id);
  const date = getLocalDate(start, organisation.timeZone);
  const isUpcoming =
    status === 'confirmed' && date > getLocalDate(now, organisation.timeZone);
  if (status === 'cancelled' || isUpcoming) {
    throw new ConflictError(
      'illegal_transition',
      `a ${status} appointment on ${date} cannot be checked out`,
    );
  }
  if (status === 'confirmed') {
    await updateAppointment(context, id, { status: 'attended' });
  }
  await markAppointmentCheckedOut(context, id);
  await publishChange(context, { resources: ['appointments'], recordId: id });
  return getAppointment(context, id);
}
