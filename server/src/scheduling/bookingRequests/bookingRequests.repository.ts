import {
  empty,
  executeStatement,
  queryOptionalRow,
  queryRows,
  sql,
  type Database,
  type Sql,
} from '../../db/query.js';
import { queryPage } from '../../db/queryPage.js';
import type { Page, PageQuery } from '../../http/pagination.js';
import type { FamilyMember } from '../../records/index.js';
import { instantSchema } from '../../shared/schemas.js';
import type {
  BookingRequestStatus,
  StoredBookingRequest,
} from './bookingRequests.schemas.js';
import { buildCurrentStatus, buildPendingCondition } from './requestStatus.js';

/** The fields that both the clinic and the requester can read, from `requests` and `dependants`. */
export function buildCommonColumns(now: Date): Sql {
  return sql`
    requests.id, requests.clinic_id, requests.dependant_id, dependants.name AS dependant_name,
    requests.reason, requests.preferred_date, requests.preferred_start, ${buildCurrentStatus(now)} AS status,
    requests.appointment_id, requests.created_at, requests.expires_at, requests.version`;
}

export function buildPastAppointmentCondition(now: Date): Sql {
  return sql`appointments.starts_at <= ${now} AND appointments.status IN ('confirmed', 'attended', 'no_show')`;
}

const REQUESTER_NAME = sql`coalesce(nullif(users.display_name, ''), users.phone, users.email, '')`;
const PERSON_NAME = sql`coalesce(dependants.name, ${REQUESTER_NAME})`;

function buildColumns(now: Date): Sql {
  return sql`
    ${buildCommonColumns(now)},
    users.id AS requester_user_id, ${REQUESTER_NAME} AS requester_name, users.phone AS requester_phone,
    dependants.birth_date AS dependant_birth_date, links.id IS NOT NULL AS is_linked,
    patients.id AS patient_id, coalesce(patients.name, ${PERSON_NAME}) AS patient_name,
    patients.id IS NULL AND EXISTS (
      SELECT 1 FROM patients namesakes
      WHERE namesakes.clinic_id = requests.clinic_id
        AND namesakes.name_key = build_search_key(${PERSON_NAME})
    ) AS has_namesake,
    (
      SELECT dentist_user_id FROM appointments
      WHERE appointments.patient_id = patients.id AND ${buildPastAppointmentCondition(now)}
      ORDER BY starts_at DESC LIMIT 1
    ) AS last_dentist_user_id`;
}

const JOINED_REQUESTS = sql`
  active_booking_requests requests
  JOIN users ON users.id = requests.user_id
  LEFT JOIN dependants ON dependants.id = requests.dependant_id
  LEFT JOIN active_patient_links links ON links.user_id = requests.user_id AND links.clinic_id = requests.clinic_id
    AND links.dependant_id IS NOT DISTINCT FROM requests.dependant_id
  LEFT JOIN LATERAL (
    SELECT appointments.patient_id
    FROM active_appointment_grants grants
    JOIN appointments ON appointments.id = grants.appointment_id
    WHERE grants.user_id = requests.user_id AND grants.dependant_id IS NOT DISTINCT FROM requests.dependant_id
      AND appointments.clinic_id = requests.clinic_id
    ORDER BY appointments.created_at DESC LIMIT 1
  ) last_grant ON true
  LEFT JOIN patients ON patients.id = coalesce(links.patient_id, last_grant.patient_id)`;

export function listPendingRequests(
  db: Database,
  clinicId: string,
  page: PageQuery,
  now: Date,
): Promise<Page<StoredBookingRequest>> {
  return queryPage<StoredBookingRequest>(
    db,
    {
      columns: buildColumns(now),
      from: JOINED_REQUESTS,
      where: sql`requests.clinic_id = ${clinicId} AND ${buildPendingCondition(now)}`,
      sortKey: sql`requests.expires_at`,
      sortKeySchema: instantSchema,
      id: sql`requests.id`,
      direction: 'ASC',
    },
    page,
  );
}

export function findRequest(
  db: Database,
  clinicId: string,
  id: string,
  now: Date,
): Promise<StoredBookingRequest | undefined> {
  return queryOptionalRow(
    db,
    sql`
      SELECT ${buildColumns(now)} FROM ${JOINED_REQUESTS}
      WHERE requests.clinic_id = ${clinicId} AND requests.id = ${id}`,
  );
}

export async function lockRequest(
  db: Database,
  clinicId: string,
  id: string,
  now: Date,
): Promise<StoredBookingRequest | undefined> {
  await executeStatement(
    db,
    sql`SELECT 1 FROM active_booking_requests WHERE clinic_id = ${clinicId} AND id = ${id} FOR NO KEY UPDATE`,
  );
  return findRequest(db, clinicId, id, now);
}

export async function setRequestStatus(
  db: Database,
  id: string,
  status: BookingRequestStatus,
): Promise<void> {
  await executeStatement(
    db,
    sql`UPDATE booking_requests SET status = ${status} WHERE id = ${id}`,
  );
}

export async function confirmRequest(
  db: Database,
  id: string,
  appointmentId: string,
): Promise<void> {
  await executeStatement(
    db,
    sql`UPDATE booking_requests SET status = 'confirmed', appointment_id = ${appointmentId} WHERE id = ${id}`,
  );
}

export interface ClosedRequest {
  id: string;
  requesterUserId: string;
  clinicId: string;
  clinicName: string;
}

/** With `userId`, expires only that user's requests. */
export function expireOverdueRequests(
  db: Database,
  now: Date,
  userId?: string,
): Promise<ClosedRequest[]> {
  return queryRows(
    db,
    sql`
      UPDATE booking_requests requests SET status = 'expired'
      FROM organisations clinics
      WHERE requests.status = 'requested' AND requests.expires_at <= ${now} AND clinics.id = requests.clinic_id
        ${userId ? sql`AND requests.user_id = ${userId}` : empty}
      RETURNING requests.id, requests.user_id AS requester_user_id, requests.clinic_id, clinics.name AS clinic_name`,
  );
}

export async function insertAppointmentGrant(
  db: Database,
  appointmentId: string,
  { userId, dependantId }: FamilyMember,
): Promise<void> {
  await executeStatement(
    db,
    sql`
      INSERT INTO appointment_grants (appointment_id, user_id, dependant_id)
      VALUES (${appointmentId}, ${userId}, ${dependantId})`,
  );
}
