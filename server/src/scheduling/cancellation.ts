import { notifyUsers, type Organisation } from '../accounts/index.js';
import type { Context } from '../context.js';
import { sql, type Sql } from '../db/query.js';
import type { OpenRecordQueries } from '../domain.js';
import { cancelFutureAppointments } from './appointments/appointmentRemoval.repository.js';
import { notifyViewers } from './appointments/viewers.service.js';
import { cancelPendingRequests } from './bookingRequests/requestRemoval.repository.js';
import { buildPendingCondition } from './bookingRequests/requestStatus.js';

export function selectNotifiedRecordIds(organisationId: string): Sql {
  return sql`SELECT id FROM active_booking_requests WHERE clinic_id = ${organisationId}`;
}

export function selectOpenRecords(id: string, now: Date): OpenRecordQueries {
  return {
    appointments: sql`SELECT FROM appointments WHERE clinic_id = ${id} AND starts_at > ${now} AND status = 'confirmed'`,
    bookingRequests: sql`SELECT FROM active_booking_requests requests WHERE clinic_id = ${id} AND ${buildPendingCondition(now)}`,
  };
}

export async function cancelOpenRecords(
  context: Context,
  { id, name }: Organisation,
): Promise<void> {
  const { db, now } = context;
  await notifyUsers(context, await cancelPendingRequests(db, id), {
    code: 'booking_request_cancelled_by_clinic',
    recordId: id,
    params: { name },
  });
  // Unlike appointment_cancelled, this code does not link to the appointment, which is hidden.
  await notifyViewers(
    context,
    await cancelFutureAppointments(db, id, now),
    'appointment_deleted',
  );
}
