// A viewer is a patient or guardian who follows an appointment in the app.
import { notifyMembers, notifyUsers } from '../../accounts/index.js';
import type { Context, MemberContext, UserContext } from '../../context.js';
import { ConflictError, requireFound } from '../../http/errors.js';
import { assertCurrentVersion, type Decision } from '../../http/versions.js';
import { groupByKey } from '../../shared/collections.js';
import { canViewerChange, isUpcoming } from './appointmentRules.js';
import {
  lockAppointment,
  updateAppointment,
} from './appointments.repository.js';
import type { Appointment } from './appointments.schemas.js';
import { listBookedVisits } from './bookedVisits.repository.js';
import { findViewedClinic, listViewers } from './viewers.repository.js';

export type ViewerNotificationCode =
  | 'appointment_booked'
  | 'appointment_notes_changed'
  | 'appointment_moved'
  | 'appointment_cancelled'
  | 'appointment_restored'
  | 'appointment_deleted'
  | 'appointment_series_cancelled'
  | 'appointment_reminder';

export async function notifyViewers(
  context: Context,
  appointmentIds: string[],
  code: ViewerNotificationCode,
  excludedUserId?: string,
): Promise<void> {
  const viewers = await listViewers(context.db, appointmentIds);
  for (const { userId, appointmentId, patientId, ...params } of viewers) {
    if (userId !== excludedUserId) {
      await notifyUsers(context, [userId], {
        code,
        recordId: appointmentId,
        patientId,
        params,
      });
    }
  }
}

/** Sends nothing for a visit that is entered after its start. */
export async function notifyBooking(
  context: Context,
  appointment: Appointment,
  excludedUserId?: string,
): Promise<void> {
  if (isUpcoming(appointment, context.now)) {
    await notifyViewers(
      context,
      [appointment.id],
      'appointment_booked',
      excludedUserId,
    );
  }
}

/** Notifies each viewer of the booked visits that are deleted with the record. The notification has no `patientId`, so that it is not deleted too. */
export async function notifyRecordDeletion(
  context: MemberContext,
  patientId: string,
): Promise<void> {
  const { db, now, organisation } = context;
  const visits = await listBookedVisits(db, [patientId], now);
  const viewers = await listViewers(
    db,
    visits.map(visit => visit.id),
  );
  const viewersByUser = groupByKey(
    viewers.toSorted((first, second) =>
      first.start.localeCompare(second.start),
    ),
    viewer => viewer.userId,
  );
  for (const [userId, [firstVisit, ...laterVisits]] of viewersByUser) {
    const { personName, clinicName, start, timeZone } = requireFound(
      firstVisit,
      'appointment',
    );
    await notifyUsers(context, [userId], {
      code: 'appointment_record_deleted',
      recordId: organisation.id,
      params: {
        personName,
        clinicName,
        start,
        timeZone,
        laterVisitCount: laterVisits.length,
      },
    });
  }
}

export async function lockUpcomingAppointment(
  { db, now, userId }: UserContext,
  id: string,
  { version }: Decision,
) {
  const clinic = requireFound(
    await findViewedClinic(db, userId, id),
    'appointment',
  );
  const appointment = requireFound(
    await lockAppointment(db, clinic.id, id),
    'appointment',
  );
  if (!canViewerChange(appointment, now)) {
    throw new ConflictError(
      'illegal_transition',
      'a patient can change only a confirmed appointment, before its start and their arrival',
    );
  }
  assertCurrentVersion(appointment, version);
  return { appointment, clinic };
}

export async function confirmAppointmentAsViewer(
  context: UserContext,
  id: string,
  decision: Decision,
): Promise<void> {
  const { appointment } = await lockUpcomingAppointment(context, id, decision);
  await updateAppointment(context.db, {
    ...appointment,
    patientConfirmed: true,
  });
}

export async function cancelAppointmentAsViewer(
  context: UserContext,
  id: string,
  decision: Decision,
): Promise<void> {
  const { appointment, clinic } = await lockUpcomingAppointment(
    context,
    id,
    decision,
  );
  const { patientId, patientName, start } = appointment;
  await updateAppointment(context.db, {
    ...appointment,
    status: 'cancelled',
    patientConfirmed: false,
  });
  await notifyMembers(context, clinic.id, 'records.write', {
    code: 'appointment_cancelled_by_patient',
    recordId: id,
    patientId,
    params: { patientName, start, timeZone: clinic.timeZone },
  });
  await notifyViewers(context, [id], 'appointment_cancelled', context.userId);
}
