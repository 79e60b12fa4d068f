import {
  deleteRecordNotifications,
  recordAuditEntry,
} from '../../accounts/index.js';
import type { Context, MemberContext } from '../../context.js';
import { NotFoundError, requireFound } from '../../http/errors.js';
import { assertPermission } from '../../http/permissions.js';
import { assertCurrentVersion } from '../../http/versions.js';
import {
  buildReservationCondition,
  lockDentistTime,
} from '../availability/availability.repository.js';
import { reserveSlot } from '../availability/availability.service.js';
import { applyAppointmentChanges } from './appointmentChanges.js';
import {
  isActiveVisit,
  isClinicalRecord,
  isUpcoming,
} from './appointmentRules.js';
import * as repository from './appointments.repository.js';
import type {
  Appointment,
  AppointmentChanges,
  AppointmentDetail,
  NewAppointment,
} from './appointments.schemas.js';
import { notifyDentists } from './dentistNotifications.service.js';
import {
  notifyBooking,
  notifyViewers,
  type ViewerNotificationCode,
} from './viewers.service.js';
import { resolveWalkInDentistId } from './walkIns.service.js';

function occupiesTime(appointment: Appointment): boolean {
  return isActiveVisit(appointment) && !appointment.isWalkIn;
}

function needsReservation(previous: Appointment, next: Appointment): boolean {
  const isSameSlot =
    next.dentistUserId === previous.dentistUserId &&
    next.start === previous.start &&
    next.durationMin === previous.durationMin;
  return occupiesTime(next) && !(isSameSlot && occupiesTime(previous));
}

/** Returns undefined for a change that needs no notification, such as an edit of a past appointment. */
function getViewerNotificationCode(
  previous: AppointmentDetail,
  next: AppointmentDetail,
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
  if (previous.status === 'cancelled') {
    return 'appointment_restored';
  }
  return next.prepNotes === previous.prepNotes
    ? undefined
    : 'appointment_notes_changed';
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

async function insertBooking(
  context: MemberContext,
  input: NewAppointment & { seriesId?: string },
): Promise<repository.InsertedAppointment> {
  const { db, organisation } = context;
  const booking = await repository.insertAppointment(
    db,
    organisation.id,
    input,
    buildReservationCondition(organisation.id, input),
  );
  if (!booking) {
    // Throws when the slot or the dentist is the cause.
    await reserveSlot(context, input);
    throw new NotFoundError('patient');
  }
  await notifyDentists(context, { next: booking.appointment });
  return booking;
}

/** Books one appointment, and notifies only its dentist. */
export async function bookSlot(
  context: MemberContext,
  input: NewAppointment & { seriesId?: string },
): Promise<AppointmentDetail> {
  const { appointment } = await insertBooking(context, input);
  return appointment;
}

export async function createAppointment(
  context: MemberContext,
  input: NewAppointment,
): Promise<AppointmentDetail> {
  const { appointment, isPatientLinked } = await insertBooking(context, input);
  if (isPatientLinked) {
    await notifyBooking(context, appointment);
  }
  return appointment;
}

export async function updateAppointment(
  context: MemberContext,
  id: string,
  changes: AppointmentChanges,
): Promise<AppointmentDetail> {
  const previous = await lockAppointment(context, id);
  assertCurrentVersion(previous, changes.version);
  const next = applyAppointmentChanges(context, previous, changes);
  if (next.isWalkIn) {
    next.dentistUserId = await resolveWalkInDentistId(context, previous, next);
  }
  if (next.dentistUserId !== null && needsReservation(previous, next)) {
    await reserveSlot(
      context,
      { ...next, dentistUserId: next.dentistUserId },
      id,
    );
  }
  const appointment = await repository.updateAppointment(context.db, next);
  await notifyDentists(context, { previous, next });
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
  if (isClinicalRecord(appointment)) {
    const { role, organisation } = context;
    assertPermission(role, organisation.type, 'organisation.administer');
    await recordAuditEntry(context, {
      organisationId: organisation.id,
      action: 'visit_deleted',
      patientId: appointment.patientId,
    });
  }
  await deleteRecordNotifications(context, [id]);
  await notifyDentists(context, { previous: appointment });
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
