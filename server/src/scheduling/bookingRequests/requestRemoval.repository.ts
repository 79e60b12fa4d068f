import {
  empty,
  executeStatement,
  queryRows,
  sql,
  type Database,
  type Sql,
} from '../../db/query.js';
import { queryColumn } from '../../db/queryColumn.js';
import type { BookingRequestStatus } from './bookingRequests.schemas.js';
import { buildStatusCondition } from './requestStatus.js';

/** Returns the ids of the users whose requests were cancelled. */
export function cancelPendingRequests(
  db: Database,
  clinicId: string,
): Promise<string[]> {
  return queryColumn(
    db,
    sql`
      UPDATE booking_requests SET status = 'cancelled'
      WHERE clinic_id = ${clinicId} AND status = 'requested'
      RETURNING user_id`,
  );
}

/** Each withdrawn row becomes a request of its own, so that the rest of its family stays pending. */
function detachRequests(
  db: Database,
  linkCondition: Sql,
  now: Date,
): Promise<string[]> {
  return queryColumn(
    db,
    sql`
      UPDATE booking_requests requests SET status = 'cancelled', link_id = NULL, group_id = gen_random_uuid()
      FROM active_patient_links links
      WHERE ${linkCondition} AND requests.user_id = links.user_id AND requests.clinic_id = links.clinic_id
        AND requests.dependant_id IS NOT DISTINCT FROM links.dependant_id AND ${buildStatusCondition('requested', now)}
      RETURNING requests.id`,
  );
}

/** Withdraws the pending requests of a link so that they remain after its deletion, and returns their ids. */
export function detachPendingRequests(
  db: Database,
  clinicId: string,
  linkId: string,
  now: Date,
): Promise<string[]> {
  return detachRequests(
    db,
    sql`links.clinic_id = ${clinicId} AND links.id = ${linkId}`,
    now,
  );
}

/** `detachPendingRequests` for every link of the patient. */
export function detachPatientRequests(
  db: Database,
  patientId: string,
  now: Date,
): Promise<string[]> {
  return detachRequests(db, sql`links.patient_id = ${patientId}`, now);
}

export async function deleteRequests(
  db: Database,
  ids: string[],
): Promise<void> {
  await executeStatement(
    db,
    sql`DELETE FROM booking_requests WHERE id = ANY(${ids})`,
  );
}

export interface ClosedRequest {
  id: string;
  clinicId: string;
  movedAppointmentId: string | null;
}

function closeRequests(
  db: Database,
  status: BookingRequestStatus,
  condition: Sql,
): Promise<ClosedRequest[]> {
  return queryRows(
    db,
    sql`
      WITH closed AS (UPDATE booking_requests requests SET status = ${status} WHERE ${condition} RETURNING *)
      SELECT DISTINCT ON (group_id) id, clinic_id, moved_appointment_id FROM closed ORDER BY group_id, member_index`,
  );
}

/** With `userId`, expires only that user's requests. */
export function expireOverdueRequests(
  db: Database,
  now: Date,
  userId?: string,
): Promise<ClosedRequest[]> {
  return closeRequests(
    db,
    'expired',
    sql`status = 'requested' AND expires_at <= ${now} ${userId ? sql`AND user_id = ${userId}` : empty}`,
  );
}

export function cancelUserRequests(
  db: Database,
  userId: string,
  now: Date,
): Promise<ClosedRequest[]> {
  return closeRequests(
    db,
    'cancelled',
    sql`user_id = ${userId} AND ${buildStatusCondition('requested', now)}`,
  );
}

/** Cancels only the dependant's row of a family's request, so delete that row in the same transaction. */
export function cancelDependantRequests(
  db: Database,
  userId: string,
  dependantId: string,
  now: Date,
): Promise<ClosedRequest[]> {
  return closeRequests(
    db,
    'cancelled',
    sql`user_id = ${userId} AND dependant_id = ${dependantId} AND ${buildStatusCondition('requested', now)}`,
  );
}
