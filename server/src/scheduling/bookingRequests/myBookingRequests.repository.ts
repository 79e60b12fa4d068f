import { randomUUID } from 'node:crypto';
import { formatJsonInstant } from '../../db/json.js';
import {
  empty,
  executeStatement,
  queryOptionalRow,
  queryRow,
  sql,
  type Database,
  type Sql,
} from '../../db/query.js';
import { queryColumn } from '../../db/queryColumn.js';
import { queryPage } from '../../db/queryPage.js';
import { mapPage, type Page } from '../../http/pagination.js';
import { PATIENT_CLINIC_JSON } from '../../records/index.js';
import { instantSchema } from '../../shared/schemas.js';
import { buildSharedColumns } from './bookingRequests.repository.js';
import type {
  MyBookingRequest,
  MyBookingRequestQuery,
  MyRequestPerson,
  Preference,
  SharedRequestFields,
} from './bookingRequests.schemas.js';
import {
  buildGroupCondition,
  IS_FIRST_MEMBER,
  type PeopleColumn,
} from './requestGroups.js';
import {
  buildPendingCondition,
  buildStatusCondition,
} from './requestStatus.js';

type MyRequestRow = SharedRequestFields &
  Pick<MyBookingRequest, 'id' | 'clinic'> &
  PeopleColumn<MyRequestPerson>;

const JOINED_REQUESTS = sql`
  active_booking_requests requests JOIN organisations clinics ON clinics.id = requests.clinic_id`;

// The booked time is hidden once the user no longer follows the appointment.
const PEOPLE_JSON = sql`(
  SELECT json_agg(json_build_object(
    'id', members.id, 'dependantId', members.dependant_id, 'dependantName', dependants.name,
    'appointmentId', members.appointment_id,
    'bookedStart', (
      SELECT ${formatJsonInstant(sql`starts_at`)}
      FROM appointment_viewers viewers JOIN appointments ON appointments.id = viewers.appointment_id
      WHERE viewers.user_id = members.user_id
        AND viewers.appointment_id = coalesce(members.appointment_id, members.moved_appointment_id)
    )
  ) ORDER BY members.member_index)
  FROM active_booking_requests members LEFT JOIN dependants ON dependants.id = members.dependant_id
  WHERE members.group_id = requests.group_id
)`;

function buildColumns(now: Date): Sql {
  return sql`${buildSharedColumns(now)}, ${PATIENT_CLINIC_JSON} AS clinic, ${PEOPLE_JSON} AS people`;
}

function convertRow({
  people: [firstPerson, ...companions],
  ...fields
}: MyRequestRow): MyBookingRequest {
  return { ...fields, ...firstPerson, companions };
}

export async function listMyRequests(
  db: Database,
  userId: string,
  { status, ...page }: MyBookingRequestQuery,
  now: Date,
): Promise<Page<MyBookingRequest>> {
  const rows = await queryPage<MyRequestRow>(
    db,
    {
      columns: buildColumns(now),
      from: JOINED_REQUESTS,
      where: sql`
        requests.user_id = ${userId} AND ${IS_FIRST_MEMBER}
        ${status ? sql`AND ${buildStatusCondition(status, now)}` : empty}`,
      sortKey: sql`requests.created_at`,
      sortKeySchema: instantSchema,
      id: sql`requests.id`,
      direction: 'DESC',
    },
    page,
  );
  return mapPage(rows, convertRow);
}

export async function findMyRequest(
  db: Database,
  userId: string,
  id: string,
  now: Date,
): Promise<MyBookingRequest | undefined> {
  const row = await queryOptionalRow<MyRequestRow>(
    db,
    sql`
      SELECT ${buildColumns(now)} FROM ${JOINED_REQUESTS}
      WHERE requests.user_id = ${userId} AND ${buildGroupCondition(id)} AND ${IS_FIRST_MEMBER}`,
  );
  return row && convertRow(row);
}

/** Returns the fields of a notification to the requester. `personName` is the name that they entered, not the record's. */
export function getRequesterSummary(
  db: Database,
  id: string,
): Promise<{
  userId: string;
  clinicName: string;
  personName: string;
  companionCount: number;
}> {
  return queryRow(
    db,
    sql`
      SELECT requests.user_id, clinics.name AS clinic_name, coalesce(dependants.name, users.display_name) AS person_name,
        (SELECT count(*)::integer - 1 FROM active_booking_requests WHERE group_id = requests.group_id) AS companion_count
      FROM ${JOINED_REQUESTS}
      JOIN users ON users.id = requests.user_id
      LEFT JOIN dependants ON dependants.id = requests.dependant_id
      WHERE requests.id = ${id}`,
  );
}

export async function countNewPatientRequests(
  db: Database,
  userId: string,
  now: Date,
): Promise<number> {
  const { requestCount } = await queryRow<{ requestCount: number }>(
    db,
    sql`
      SELECT count(*)::integer AS request_count FROM active_booking_requests requests
      WHERE user_id = ${userId} AND is_new_patient AND ${buildPendingCondition(now)}`,
  );
  return requestCount;
}

export interface RequestValues extends Preference {
  userId: string;
  clinicId: string;
  /** Null stands for the user. */
  dependantIds: (string | null)[];
  movedAppointmentId: string | null;
  isNewPatient: boolean;
  createdAt: Date;
  expiresAt: Date;
}

/** Returns the ids of the rows. It skips a family member who already has such a request pending at the clinic. */
export function insertRequest(
  db: Database,
  values: RequestValues,
): Promise<string[]> {
  const { clinicId, userId } = values;
  return queryColumn(
    db,
    sql`
      INSERT INTO booking_requests (
        group_id, member_index, clinic_id, user_id, dependant_id, link_id, reason, preferred_date, preferred_start,
        dentist_user_id, moved_appointment_id, is_new_patient, created_at, expires_at
      )
      SELECT ${randomUUID()}, ordinality - 1, ${clinicId}, ${userId}, people.dependant_id, links.id,
        ${values.reason}, ${values.preferredDate}, ${values.preferredStart}, ${values.dentistUserId},
        ${values.movedAppointmentId}, ${values.isNewPatient}, ${values.createdAt}, ${values.expiresAt}
      FROM unnest(${values.dependantIds}::uuid[]) WITH ORDINALITY AS people (dependant_id, ordinality)
      LEFT JOIN active_patient_links links ON links.user_id = ${userId} AND links.clinic_id = ${clinicId}
        AND links.dependant_id IS NOT DISTINCT FROM people.dependant_id
      ON CONFLICT DO NOTHING
      RETURNING id`,
  );
}

export async function updatePreference(
  db: Database,
  id: string,
  { reason, preferredDate, preferredStart, dentistUserId }: Preference,
): Promise<void> {
  await executeStatement(
    db,
    sql`
      UPDATE booking_requests requests
      SET reason = ${reason}, preferred_date = ${preferredDate}, preferred_start = ${preferredStart},
        dentist_user_id = ${dentistUserId}
      WHERE ${buildGroupCondition(id)}`,
  );
}
