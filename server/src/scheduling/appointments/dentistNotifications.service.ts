import {
  notifyMember,
  retractNotifications,
  type NewNotification,
} from '../../accounts/index.js';
import type { MemberContext } from '../../context.js';
import { getDayRange, getLocalDate } from '../../shared/time.js';
import { addDays } from '../workingHours/shifts.js';
import { isActiveVisit } from './appointmentRules.js';
import { listAppointmentDetails } from './appointments.repository.js';
import type { Appointment } from './appointments.schemas.js';
import { listBookedVisits } from './bookedVisits.repository.js';

/** One appointment before and after a write. A side is undefined when the appointment does not exist then. */
interface AppointmentWrite {
  previous?: Appointment;
  next?: Appointment;
}

function isBookedTodayOrTomorrow(
  { now, organisation: { timeZone } }: MemberContext,
  appointment: Appointment | undefined,
): boolean {
  if (appointment?.status !== 'confirmed') {
    return false;
  }
  const today = getLocalDate(now, timeZone);
  const start = new Date(appointment.start);
  return (
    start >= getDayRange(today, timeZone).start &&
    start < getDayRange(addDays(today, 1), timeZone).end
  );
}

/** Both sides of the write must belong to the same dentist. */
function getDentistNotificationCode(
  context: MemberContext,
  { previous, next }: AppointmentWrite,
): NewNotification['code'] | undefined {
  if (next?.status === 'confirmed' && next.arrivedAt && !previous?.arrivedAt) {
    return 'patient_arrived';
  }
  if (
    !isBookedTodayOrTomorrow(context, previous) &&
    !isBookedTodayOrTomorrow(context, next)
  ) {
    return undefined;
  }
  if (!next) {
    return 'dentist_visit_removed';
  }
  if (next.status === 'cancelled') {
    return 'dentist_visit_cancelled';
  }
  if (!previous || !isActiveVisit(previous)) {
    return 'dentist_visit_booked';
  }
  return next.start === previous.start ? undefined : 'dentist_visit_moved';
}

async function notifyDentist(
  context: MemberContext,
  write: AppointmentWrite,
): Promise<void> {
  const appointment = write.next ?? write.previous;
  if (
    !appointment?.dentistUserId ||
    appointment.dentistUserId === context.userId
  ) {
    return;
  }
  const code = getDentistNotificationCode(context, write);
  if (code) {
    const { id, clinicId, dentistUserId, patientId, patientName, start } =
      appointment;
    const { name: clinicName, timeZone } = context.organisation;
    await notifyMember(context, clinicId, dentistUserId, {
      code,
      recordId: id,
      patientId,
      params: { patientName, clinicName, start, timeZone },
    });
  }
}

/** Notifies the dentists whom someone else's write affects. A reassignment notifies both. */
export async function notifyDentists(
  context: MemberContext,
  { previous, next }: AppointmentWrite,
): Promise<void> {
  if (previous?.arrivedAt && next && !next.arrivedAt) {
    await retractNotifications(context, next.id, 'patient_arrived');
  }
  if (previous?.dentistUserId === next?.dentistUserId) {
    await notifyDentist(context, { previous, next });
  } else {
    await notifyDentist(context, { previous });
    await notifyDentist(context, { next });
  }
}

/** Call it before the patient is deleted. The notifications name no patient, so that they can outlast the record. */
export async function notifyDentistsOfErasure(
  context: MemberContext,
  patientId: string,
): Promise<void> {
  const { db, now, userId } = context;
  const { id: clinicId, name: clinicName, timeZone } = context.organisation;
  const visits = await listBookedVisits(db, [patientId], now);
  const ids = visits.map(visit => visit.id);
  for (const appointment of await listAppointmentDetails(db, clinicId, ids)) {
    const { dentistUserId, start } = appointment;
    if (
      dentistUserId !== null &&
      dentistUserId !== userId &&
      isBookedTodayOrTomorrow(context, appointment)
    ) {
      await notifyMember(context, clinicId, dentistUserId, {
        code: 'dentist_visit_erased',
        recordId: clinicId,
        params: { clinicName, start, timeZone },
      });
    }
  }
}
