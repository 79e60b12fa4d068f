import { deleteRecordNotifications } from '../../accounts/index.js';
import type { Context, MemberContext } from '../../context.js';
import {
  assertTransition,
  ConflictError,
  requireFound,
} from '../../http/errors.js';
import { assertCurrentVersion } from '../../http/versions.js';
import { lockDentistTime } from '../availability/availability.repository.js';
import { reserveSlot } from '../availability/availability.service.js';
import { APPOINTMENT_TRANSITIONS, isUpcoming } from './appointmentRules.js';
import * as repository from './appointments.repository.js';
import type {
  Appointment,
  AppointmentChanges,
  AppointmentDetail,
  NewAppointment,
} from './appointments.schemas.js';
import {
  notifyViewers,
  type ViewerNotificationCode,
} from './viewers.service.js';

function occupiesTime({ status }: Appointment): boolean {
  return status === 'confirmed' || status === 'attended';
}

function needsReservation(previous: Appointment, next: Appointment): boolean {
  const isSameSlot =
    next.dentistUserId === previous.dentistUserId &&
    next.start === previous.start &&
    next.durationMin === previous.durationMin;
  return occupiesTime(next) && !(isSameSlot && occupiesTime(previous));
}

function applyChanges(
  previous: AppointmentDetail,
  { arrived, ...changes }: AppointmentChanges,
  now: Date,
): AppointmentDetail {
  const next = { ...previous, ...changes };
  if (next.status !== previous.status) {
    assertTransition(APPOINTMENT_TRANSITIONS, previous.status, next.status);
  }
  if (arrived && !occupiesTime(next)) {
    throw new ConflictError(
      'illegal_transition',
      `arrived cannot be set while status is ${next.status}`,
    );
  }

  const isMoved = next.start !== previous.start;
  if (isMoved || next.status === 'cancelled') {
    next.patientConfirmed = false;
  }
  if (isMoved || arrived === false || !occupiesTime(next)) {
    next.arrivedAt = null;
  }
  if (arrived) {
    next.arrivedAt ??= now.toISOString();
  }
  return next;
}

/** Returns undefined for a change that needs no notification, such as an edit of a past appointment. */
function getViewerNotificationCode(
  previous: Appointment,
  next: Appointment,
  now: Date,
): ViewerNotificationCode | undefined {
  if (next.status === 'cancelled') {
    return isUpcoming(previous, now) ? 'appointment_cancelled' : undefined;
  }
  if (!isUpcoming(next, now)) {
    return undefined;
  }
  if (next.start !== previous.start) {
    return 'appointment_moved';
  }
  return previous.status === 'cancelled' ? 'appointment_restored' : undefined;
}

export async function getAppointment(
  { db, organisation }: MemberContext,
  id: string,
): Promise<AppointmentDetail> {
  return requireFound(
    await repository.findAppointment(db, organisation.id, id),
    'appointment',
  );
}

export function listAppointmentDetails(
  { db, organisation }: MemberContext,
  ids: string[],
): Promise<AppointmentDetail[]> {
  return repository.listAppointmentDetails(db, organisation.id, ids);
}

export async function lockAppointment(
  { db, organisation }: MemberContext,
  id: string,
): Promise<AppointmentDetail> {
  return requireFound(
    await repository.lockAppointment(db, organisation.id, id),
    'appointment',
  );
}

export async function createAppointment(
  context: MemberContext,
  input: NewAppointment,
): Promise<AppointmentDetail> {
  await reserveSlot(context, input);
  return requireFound(
    await repository.insertAppointment(
      context.db,
      context.organisation.id,
      input,
    ),
    'patient',
  );
}

export async function updateAppointment(
  context: MemberContext,
  id: string,
  changes: AppointmentChanges,
): Promise<AppointmentDetail> {
  const previous = await lockAppointment(context, id);
  assertCurrentVersion(previous, changes.version);
  const next = applyChanges(previous, changes, context.now);
  if (next.dentistUserId !== null && needsReservation(previous, next)) {
    await reserveSlot(
      context,
      { ...next, dentistUserId: next.dentistUserId },
      id,
    );
  }
  const appointment = await repository.updateAppointment(context.db, next);
  const code = getViewerNotificationCode(previous, next, context.now);
  if (code) {
    await notifyViewers(context, [id], code);
  }
  return appointment;
}

export async function deleteAppointment(
  context: MemberContext,
  id: string,
): Promise<void> {
  const appointment = await lockAppointment(context, id);
  await deleteRecordNotifications(context, [id]);
  if (new Date(appointment.start) > context.now) {
    await notifyViewers(context, [id], 'appointment_deleted');
  }
  await repository.deleteAppointment(context.db, id);
}

/** Frees the time of a dentist who no longer treats patients at `clinicId`. Past appointments keep the dentist. */
export async function unassignFutureAppointments(
  { db, now }: Context,
  clinicId: string,
  dentistUserId: string,
): Promise<void> {
  // Waits for bookings in progress, which the update would otherwise miss.
  await lockDentistTime(db, dentistUserId);
  await repository.clearFutureDentist(db, clinicId, dentistUserId, now);
}
