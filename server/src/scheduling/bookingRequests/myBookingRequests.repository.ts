import {
  empty,
  executeStatement,
  queryOptionalRow,
  sql,
  type Database,
} from '../../db/query.js';
import { queryColumn } from '../../db/queryColumn.js';
import { queryPage } from '../../db/queryPage.js';
import type { Page } from '../../http/pagination.js';
import {
  PATIENT_CLINIC_JSON,
  type FamilyMember,
  type PatientClinic,
} from '../../records/index.js';
import { instantSchema } from '../../shared/schemas.js';
import {
  buildCommonColumns,
  buildPastAppointmentCondition,
} from './bookingRequests.repository.js';
import type {
  MyBookingRequest,
  MyBookingRequestQuery,
  Preference,
} from './bookingRequests.schemas.js';
import { buildStatusCondition } from './requestStatus.js';

const JOINED_REQUESTS = sql`
  active_booking_requests requests
  JOIN organisations clinics ON clinics.id = requests.clinic_id
  LEFT JOIN dependants ON dependants.id = requests.dependant_id`;

/** Returns the clinics where the user or a dependant has a past appointment, most recently visited first. */
export function listRebookableClinics(
  db: Database,
  userId: string,
  now: Date,
): Promise<PatientClinic[]> {
  return queryColumn(
    db,
    sql`
      SELECT ${PATIENT_CLINIC_JSON} AS clinic
      FROM appointment_viewers viewers
      JOIN appointments ON appointments.id = viewers.appointment_id
      JOIN organisations clinics ON clinics.id = appointments.clinic_id
      WHERE viewers.user_id = ${userId} AND ${buildPastAppointmentCondition(now)}
      GROUP BY clinics.id
      ORDER BY max(appointments.starts_at) DESC, clinics.id`,
  );
}

export function listMyRequests(
  db: Database,
  userId: string,
  { status, ...page }: MyBookingRequestQuery,
  now: Date,
): Promise<Page<MyBookingRequest>> {
  return queryPage<MyBookingRequest>(
    db,
    {
      columns: sql`${buildCommonColumns(now)}, ${PATIENT_CLINIC_JSON} AS clinic`,
      from: JOINED_REQUESTS,
      where: sql`
        requests.user_id = ${userId}
        ${status ? sql`AND ${buildStatusCondition(status, now)}` : empty}`,
      sortKey: sql`requests.created_at`,
      sortKeySchema: instantSchema,
      id: sql`requests.id`,
      direction: 'DESC',
    },
    page,
  );
}

export function findMyRequest(
  db: Database,
  userId: string,
  id: string,
  now: Date,
): Promise<MyBookingRequest | undefined> {
  return queryOptionalRow(
    db,
    sql`
      SELECT ${buildCommonColumns(now)}, ${PATIENT_CLINIC_JSON} AS clinic FROM ${JOINED_REQUESTS}
      WHERE requests.user_id = ${userId} AND requests.id = ${id}`,
  );
}

export async function lockMyRequest(
  db: Database,
  userId: string,
  id: string,
  now: Date,
): Promise<MyBookingRequest | undefined> {
  await executeStatement(
    db,
    sql`SELECT 1 FROM active_booking_requests WHERE user_id = ${userId} AND id = ${id} FOR NO KEY UPDATE`,
  );
  return findMyRequest(db, userId, id, now);
}

type RequestValues = Preference &
  FamilyMember & { clinicId: string; createdAt: Date; expiresAt: Date };

/** Returns undefined when the family member already has a pending request at the clinic. */
export function insertRequest(
  db: Database,
  values: RequestValues,
): Promise<{ id: string } | undefined> {
  const { clinicId, userId, dependantId } = values;
  return queryOptionalRow(
    db,
    sql`
      INSERT INTO booking_requests (
        clinic_id, user_id, dependant_id, reason, preferred_date, preferred_start, created_at, expires_at, link_id
      ) VALUES (
        ${clinicId}, ${userId}, ${dependantId}, ${values.reason}, ${values.preferredDate}, ${values.preferredStart},
        ${values.createdAt}, ${values.expiresAt},
        (
          SELECT id FROM active_patient_links
          WHERE user_id = ${userId} AND clinic_id = ${clinicId} AND dependant_id IS NOT DISTINCT FROM ${dependantId}
        )
      )
      ON CONFLICT (user_id, dependant_id, clinic_id) WHERE status = 'requested' DO NOTHING
      RETURNING id`,
  );
}

export async function updatePreference(
  db: Database,
  id: string,
  { reason, preferredDate, preferredStart }: Preference,
): Promise<void> {
  await executeStatement(
    db,
    sql`
      UPDATE booking_requests
      SET reason = ${reason}, preferred_date = ${preferredDate}, preferred_start = ${preferredStart}
      WHERE id = ${id}`,
  );
}
