import {
  executeStatement,
  sql,
  type Database,
  type Sql,
} from '../../db/query.js';
import { queryPage } from '../../db/queryPage.js';
import type { Page } from '../../http/pagination.js';
import { instantSchema } from '../../shared/schemas.js';
import type { TimeRange } from '../../shared/time.js';
import { APPOINTMENT_JOINS } from '../appointments/appointments.repository.js';
import type { Appointment } from '../appointments/appointments.schemas.js';
import type {
  FollowUp,
  FollowUpKind,
  FollowUpQuery,
} from './followUps.schemas.js';

export interface FollowUpFilter extends FollowUpQuery {
  clinicId: string;
  /** A contact before this instant is ignored. */
  contactedSince: Date;
}

/** Selects the clinic's appointments that have the contact status of `filter`. */
function selectAppointments(
  { clinicId, kind, status, contactedSince }: FollowUpFilter,
  order: Sql,
): Sql {
  const isRecentContact = sql`kind = ${kind} AND contacted_at > ${contactedSince}`;
  // Both queries use a correlated subquery, because a join can scan the rows of every clinic.
  if (status === 'contacted') {
    return sql`
      SELECT appointments.*, contacts.*
      FROM (
        SELECT appointment_id, appointment_start AS sort_key, contacted_at FROM follow_up_contacts
        WHERE clinic_id = ${clinicId} AND ${isRecentContact}
        ORDER BY ${order}
      ) AS contacts,
      LATERAL (SELECT * FROM appointments WHERE id = appointment_id AND starts_at = sort_key LIMIT 1) AS appointments`;
  }
  return sql`
    SELECT *, id AS appointment_id, starts_at AS sort_key, NULL AS contacted_at FROM appointments
    WHERE clinic_id = ${clinicId} AND starts_at IS DISTINCT FROM (
      SELECT appointment_start FROM follow_up_contacts WHERE appointment_id = id AND ${isRecentContact}
    )`;
}

function listFollowUps(
  db: Database,
  filter: FollowUpFilter,
  condition: Sql,
  direction: 'ASC' | 'DESC',
): Promise<Page<FollowUp>> {
  const order =
    direction === 'ASC'
      ? sql`sort_key, appointment_id`
      : sql`sort_key DESC, appointment_id DESC`;
  return queryPage<FollowUp>(
    db,
    {
      columns: sql`
        appointments.id, patient_id, patients.name AS patient_name, patients.phone AS patient_phone,
        dentists.display_name AS dentist_name, starts_at AS start, reason, contacted_at, appointments.version`,
      from: sql`(${selectAppointments(filter, order)}) AS appointments ${APPOINTMENT_JOINS}`,
      where: condition,
      sortKey: sql`sort_key`,
      sortKeySchema: instantSchema,
      id: sql`appointment_id`,
      direction,
    },
    filter,
  );
}

export function listUnconfirmedVisits(
  db: Database,
  filter: FollowUpFilter,
  range: TimeRange,
): Promise<Page<FollowUp>> {
  const condition = sql`
    status = 'confirmed' AND NOT patient_confirmed AND sort_key >= ${range.start} AND sort_key < ${range.end}`;
  return listFollowUps(db, filter, condition, 'ASC');
}

/** Lists the visits before `instant` that no other visit or booking of the patient follows, latest first. */
export function listLastVisitsBefore(
  db: Database,
  filter: FollowUpFilter,
  instant: Date,
): Promise<Page<FollowUp>> {
  const condition = sql`
    NOT patients.archived AND sort_key < ${instant}
    AND appointments.id = (
      SELECT id FROM appointments visits
      WHERE visits.patient_id = appointments.patient_id AND visits.status IN ('confirmed', 'attended')
      ORDER BY visits.starts_at DESC, visits.id DESC
      LIMIT 1
    )`;
  return listFollowUps(db, filter, condition, 'DESC');
}

/** Lists the missed visits that no other visit or booking of the patient follows, latest first. */
export function listMissedVisits(
  db: Database,
  filter: FollowUpFilter,
): Promise<Page<FollowUp>> {
  // With the comparison outside the subquery, the planner expects few matches and sorts every no-show.
  const condition = sql`
    NOT patients.archived AND appointments.status = 'no_show'
    AND (
      SELECT visits.id = appointments.id FROM appointments visits
      WHERE visits.patient_id = appointments.patient_id AND visits.status <> 'cancelled'
      ORDER BY visits.starts_at DESC, visits.status = 'no_show', visits.id DESC
      LIMIT 1
    )`;
  return listFollowUps(db, filter, condition, 'DESC');
}

export async function upsertContact(
  db: Database,
  { id, clinicId, start }: Appointment,
  kind: FollowUpKind,
  now: Date,
): Promise<void> {
  await executeStatement(
    db,
    sql`
      INSERT INTO follow_up_contacts (clinic_id, appointment_id, kind, appointment_start, contacted_at)
      VALUES (${clinicId}, ${id}, ${kind}, ${start}, ${now})
      ON CONFLICT (appointment_id, kind) DO UPDATE
      SET appointment_start = excluded.appointment_start, contacted_at = excluded.contacted_at`,
  );
}

export async function deleteContact(
  db: Database,
  appointmentId: string,
  kind: FollowUpKind,
): Promise<void> {
  await executeStatement(
    db,
    sql`DELETE FROM follow_up_contacts WHERE appointment_id = ${appointmentId} AND kind = ${kind}`,
  );
}
