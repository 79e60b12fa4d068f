import {
  executeStatement,
  queryRows,
  sql,
  type Database,
  type Sql,
} from '../../db/query.js';
import {
  buildCursorCondition,
  buildPage,
  decodeCursor,
  type Page,
  type PageRow,
} from '../../http/pagination.js';
import { instantSchema } from '../../shared/schemas.js';
import type { TimeRange } from '../../shared/time.js';
import { APPOINTMENT_JOINS } from '../appointments/appointments.repository.js';
import type { Appointment } from '../appointments/appointments.schemas.js';
import type {
  FollowUp,
  FollowUpKind,
  FollowUpQuery,
} from './followUps.schemas.js';

interface FollowUpFilter extends FollowUpQuery {
  clinicId: string;
  /** An earlier contact no longer counts. */
  contactedSince: Date;
}

/** Ends in a WHERE clause that the caller extends. */
function selectFollowUps({
  clinicId,
  kind,
  status,
  contactedSince,
}: FollowUpFilter): Sql {
  return sql`
    SELECT appointments.id, patient_id, patients.name AS patient_name, patients.phone AS patient_phone,
      dentists.display_name AS dentist_name, starts_at AS start, reason, contacted_at, starts_at AS sort_key
    FROM appointments ${APPOINTMENT_JOINS}
    LEFT JOIN follow_up_contacts ON appointment_id = appointments.id AND kind = ${kind}
      AND appointment_start = starts_at AND contacted_at > ${contactedSince}
    WHERE appointments.clinic_id = ${clinicId} AND NOT patients.archived
      AND contacted_at IS ${status === 'contacted' ? sql`NOT NULL` : sql`NULL`}`;
}

export async function listUnconfirmedVisits(
  db: Database,
  filter: FollowUpFilter,
  range: TimeRange,
): Promise<Page<FollowUp>> {
  const position = decodeCursor(filter.cursor, instantSchema);
  const rows = await queryRows<PageRow<FollowUp>>(
    db,
    sql`
      ${selectFollowUps(filter)}
        AND status = 'confirmed' AND NOT patient_confirmed AND starts_at >= ${range.start} AND starts_at < ${range.end}
        ${buildCursorCondition(sql`starts_at, appointments.id`, 'ASC', position)}
      ORDER BY starts_at, appointments.id
      LIMIT ${filter.limit + 1}`,
  );
  return buildPage(rows, filter.limit);
}

/** Lists the visits before `instant` that no other visit or booking of the patient follows, latest first. */
export async function listLastVisitsBefore(
  db: Database,
  filter: FollowUpFilter,
  instant: Date,
): Promise<Page<FollowUp>> {
  const position = decodeCursor(filter.cursor, instantSchema);
  const rows = await queryRows<PageRow<FollowUp>>(
    db,
    sql`
      ${selectFollowUps(filter)}
        AND starts_at < ${instant}
        AND appointments.id = (
          SELECT id FROM appointments visits
          WHERE visits.patient_id = appointments.patient_id AND visits.status IN ('confirmed', 'attended')
          ORDER BY visits.starts_at DESC, visits.id DESC
          LIMIT 1
        )
        ${buildCursorCondition(sql`starts_at, appointments.id`, 'DESC', position)}
      ORDER BY starts_at DESC, appointments.id DESC
      LIMIT ${filter.limit + 1}`,
  );
  return buildPage(rows, filter.limit);
}

export async function upsertContact(
  db: Database,
  { id, start }: Appointment,
  kind: FollowUpKind,
  now: Date,
): Promise<void> {
  await executeStatement(
    db,
    sql`
      INSERT INTO follow_up_contacts (appointment_id, kind, appointment_start, contacted_at)
      VALUES (${id}, ${kind}, ${start}, ${now})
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
