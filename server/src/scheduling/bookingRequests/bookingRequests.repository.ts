import { formatJsonInstant } from '../../db/json.js';
import {
  executeStatement,
  queryOptionalRow,
  sql,
  type Database,
  type Sql,
} from '../../db/query.js';
import { queryPage } from '../../db/queryPage.js';
import { mapPage, type Page } from '../../http/pagination.js';
import type { FamilyMember } from '../../records/index.js';
import { instantSchema } from '../../shared/schemas.js';
import type {
  BookingRequest,
  BookingRequestQuery,
  BookingRequestStatus,
  RequestPerson,
  SharedRequestFields,
} from './bookingRequests.schemas.js';
import {
  buildGroupCondition,
  DEFAULT_DURATION_MIN,
  IS_FIRST_MEMBER,
  type PeopleColumn,
} from './requestGroups.js';
import { buildCurrentStatus, buildStatusCondition } from './requestStatus.js';

export type StoredPerson = Omit<
  RequestPerson,
  'bookedVisits' | 'candidatePatients' | 'hasNamesake' | 'proposedSlot'
>;

type StoredFields = SharedRequestFields &
  Pick<
    BookingRequest,
    | 'id'
    | 'requesterUserId'
    | 'requesterName'
    | 'requesterPhone'
    | 'isNewPatient'
  >;

type RequestRow = StoredFields & PeopleColumn<StoredPerson>;

export type StoredBookingRequest = StoredFields &
  StoredPerson & { companions: StoredPerson[] };

/** The id and the `SharedRequestFields`, from `requests`. */
export function buildSharedColumns(now: Date): Sql {
  return sql`
    requests.id, requests.clinic_id, requests.reason, requests.preferred_date, requests.preferred_start,
    requests.dentist_user_id, (SELECT display_name FROM users WHERE id = requests.dentist_user_id) AS dentist_name,
    requests.moved_appointment_id,
    coalesce((SELECT duration_min FROM appointments WHERE id = requests.moved_appointment_id), ${DEFAULT_DURATION_MIN}) AS duration_min,
    ${buildCurrentStatus(now)} AS status, requests.created_at, requests.expires_at, requests.version`;
}

export function buildPastAppointmentCondition(now: Date): Sql {
  return sql`appointments.starts_at <= ${now} AND appointments.status IN ('confirmed', 'attended', 'no_show')`;
}

const REQUESTER_NAME = sql`coalesce(nullif(users.display_name, ''), users.phone, users.email, '')`;

const JOINED_REQUESTS = sql`active_booking_requests requests JOIN users ON users.id = requests.user_id`;

const JOINED_MEMBERS = sql`
  active_booking_requests members
  LEFT JOIN dependants ON dependants.id = members.dependant_id
  LEFT JOIN appointments booked ON booked.id = coalesce(members.appointment_id, members.moved_appointment_id)
  LEFT JOIN active_patient_links links ON links.user_id = members.user_id AND links.clinic_id = members.clinic_id
    AND links.dependant_id IS NOT DISTINCT FROM members.dependant_id
  LEFT JOIN LATERAL (
    SELECT appointments.patient_id
    FROM active_appointment_grants grants
    JOIN appointments ON appointments.id = grants.appointment_id
    WHERE grants.user_id = members.user_id AND grants.dependant_id IS NOT DISTINCT FROM members.dependant_id
      AND appointments.clinic_id = members.clinic_id
    ORDER BY appointments.created_at DESC LIMIT 1
  ) last_grant ON true
  LEFT JOIN patients ON patients.id = coalesce(booked.patient_id, links.patient_id, last_grant.patient_id)`;

function buildColumns(now: Date): Sql {
  return sql`
    ${buildSharedColumns(now)}, requests.is_new_patient,
    users.id AS requester_user_id, ${REQUESTER_NAME} AS requester_name, users.phone AS requester_phone,
    (
      SELECT json_agg(json_build_object(
        'id', members.id, 'dependantId', members.dependant_id, 'dependantName', dependants.name,
        'dependantBirthDate', dependants.birth_date, 'isLinked', links.id IS NOT NULL,
        'appointmentId', members.appointment_id, 'bookedStart', ${formatJsonInstant(sql`booked.starts_at`)},
        'patientId', patients.id, 'patientName', coalesce(patients.name, dependants.name, ${REQUESTER_NAME}),
        'archived', coalesce(patients.archived, false),
        'lastDentistUserId', (
          SELECT appointments.dentist_user_id FROM appointments
          WHERE appointments.patient_id = patients.id AND ${buildPastAppointmentCondition(now)}
          ORDER BY appointments.starts_at DESC LIMIT 1
        )
      ) ORDER BY members.member_index)
      FROM ${JOINED_MEMBERS} WHERE members.group_id = requests.group_id
    ) AS people`;
}

function convertRow({
  people: [firstPerson, ...companions],
  ...fields
}: RequestRow): StoredBookingRequest {
  return { ...fields, ...firstPerson, companions };
}

/** Lists pending requests by their deadline, and closed ones newest first. */
export async function listRequests(
  db: Database,
  clinicId: string,
  { state, ...page }: BookingRequestQuery,
  now: Date,
): Promise<Page<StoredBookingRequest>> {
  const isPending = state === 'pending';
  const pendingCondition = buildStatusCondition('requested', now);
  const rows = await queryPage<RequestRow>(
    db,
    {
      columns: buildColumns(now),
      from: JOINED_REQUESTS,
      where: sql`
        requests.clinic_id = ${clinicId} AND ${IS_FIRST_MEMBER}
        AND ${isPending ? pendingCondition : sql`NOT (${pendingCondition})`}`,
      sortKey: isPending ? sql`requests.expires_at` : sql`requests.created_at`,
      sortKeySchema: instantSchema,
      id: sql`requests.id`,
      direction: isPending ? 'ASC' : 'DESC',
    },
    page,
  );
  return mapPage(rows, convertRow);
}

export async function findRequest(
  db: Database,
  clinicId: string,
  id: string,
  now: Date,
): Promise<StoredBookingRequest | undefined> {
  const row = await queryOptionalRow<RequestRow>(
    db,
    sql`
      SELECT ${buildColumns(now)} FROM ${JOINED_REQUESTS}
      WHERE requests.clinic_id = ${clinicId} AND ${buildGroupCondition(id)} AND ${IS_FIRST_MEMBER}`,
  );
  return row && convertRow(row);
}

/** The caller checks that the request belongs to its clinic or user. */
export async function lockRequest(db: Database, id: string): Promise<void> {
  await executeStatement(
    db,
    sql`SELECT FROM active_booking_requests requests WHERE ${buildGroupCondition(id)} ORDER BY member_index FOR NO KEY UPDATE`,
  );
}

export async function setRequestStatus(
  db: Database,
  id: string,
  status: BookingRequestStatus,
): Promise<void> {
  await executeStatement(
    db,
    sql`UPDATE booking_requests requests SET status = ${status} WHERE ${buildGroupCondition(id)}`,
  );
}

export async function confirmPerson(
  db: Database,
  personId: string,
  appointmentId: string,
): Promise<void> {
  await executeStatement(
    db,
    sql`UPDATE booking_requests SET status = 'confirmed', appointment_id = ${appointmentId} WHERE id = ${personId}`,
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
