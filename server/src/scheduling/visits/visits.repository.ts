import {
  executeStatement,
  queryOptionalRow,
  queryRows,
  sql,
  type Database,
} from '../../db/query.js';
import { queryPage } from '../../db/queryPage.js';
import type { Page, PageQuery } from '../../http/pagination.js';
import { buildRevisionColumns, type NewRevision } from '../../records/index.js';
import { instantSchema } from '../../shared/schemas.js';
import {
  APPOINTMENT_COLUMNS,
  APPOINTMENT_JOINS,
} from '../appointments/appointments.repository.js';
import type { Appointment } from '../appointments/appointments.schemas.js';
import type { Visit, VisitNote } from './visits.schemas.js';

export function listVisits(
  db: Database,
  patientId: string,
  page: PageQuery,
): Promise<Page<Visit>> {
  return queryPage<Visit>(
    db,
    {
      columns: sql`${APPOINTMENT_COLUMNS}, coalesce(visit_notes.text, '') AS note`,
      from: sql`
        appointments ${APPOINTMENT_JOINS}
        LEFT JOIN visit_notes ON appointment_id = appointments.id`,
      where: sql`patient_id = ${patientId}`,
      sortKey: sql`starts_at`,
      sortKeySchema: instantSchema,
      id: sql`appointments.id`,
      direction: 'DESC',
    },
    page,
  );
}

const NOTE_COLUMNS = sql`coalesce(text, '') AS text, ${buildRevisionColumns(sql`visit_notes`)}`;

/** Returns undefined only when the appointment does not exist. */
export function findVisitNote(
  db: Database,
  clinicId: string,
  appointmentId: string,
): Promise<VisitNote | undefined> {
  return queryOptionalRow(
    db,
    sql`
      SELECT ${NOTE_COLUMNS}
      FROM (SELECT id FROM appointments WHERE clinic_id = ${clinicId} AND id = ${appointmentId}) appointment
      LEFT JOIN visit_notes ON appointment_id = appointment.id`,
  );
}

export function listVisitNotes(
  db: Database,
  clinicId: string,
  appointmentIds: string[],
): Promise<(VisitNote & { appointmentId: string })[]> {
  return queryRows(
    db,
    sql`
      SELECT appointment.id AS appointment_id, ${NOTE_COLUMNS}
      FROM (SELECT id FROM appointments WHERE clinic_id = ${clinicId} AND id = ANY(${appointmentIds})) appointment
      LEFT JOIN visit_notes ON appointment_id = appointment.id`,
  );
}

export async function upsertVisitNote(
  db: Database,
  appointment: Appointment,
  text: string,
  { version, updatedAt, updatedByUserId }: NewRevision,
): Promise<void> {
  await executeStatement(
    db,
    sql`
      INSERT INTO visit_notes (appointment_id, clinic_id, text, version, updated_at, updated_by_user_id)
      VALUES (${appointment.id}, ${appointment.clinicId}, ${text}, ${version}, ${updatedAt}, ${updatedByUserId})
      ON CONFLICT (appointment_id) DO UPDATE SET
        text = excluded.text, version = excluded.version, updated_at = excluded.updated_at,
        updated_by_user_id = excluded.updated_by_user_id`,
  );
}
