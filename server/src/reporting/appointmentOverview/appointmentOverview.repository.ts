import {
  queryOptionalRow,
  queryRows,
  sql,
  type Database,
} from '../../db/query.js';
import type { Appointment } from '../../scheduling/index.js';
import { addTime } from '../../shared/time.js';
import type {
  NextVisit,
  PreviousNote,
  VisitLabCase,
} from './appointmentOverview.schemas.js';

const RECENT_DELIVERY_DAYS = 30;
const MAX_LAB_CASE_COUNT = 20;

export function findPreviousNote(
  db: Database,
  { patientId, start }: Appointment,
): Promise<PreviousNote | undefined> {
  return queryOptionalRow(
    db,
    sql`
      SELECT appointment_id, starts_at AS start, text,
        (SELECT display_name FROM users WHERE id = appointments.dentist_user_id) AS dentist_name
      FROM appointments JOIN visit_notes ON appointment_id = id
      WHERE patient_id = ${patientId} AND starts_at < ${start} AND text <> ''
      ORDER BY starts_at DESC, id DESC LIMIT 1`,
  );
}

export function findNextVisit(
  db: Database,
  { patientId, start }: Appointment,
  now: Date,
): Promise<NextVisit | undefined> {
  return queryOptionalRow(
    db,
    sql`
      SELECT id, starts_at AS start FROM appointments
      WHERE patient_id = ${patientId} AND starts_at > ${start} AND starts_at > ${now} AND status = 'confirmed'
      ORDER BY starts_at, id LIMIT 1`,
  );
}

export function listVisitLabCases(
  db: Database,
  { patientId, start }: Appointment,
): Promise<VisitLabCase[]> {
  return queryRows(
    db,
    sql`
      SELECT id, kind, status, work_type, material, study_type, teeth, due_date, plan_item_id FROM lab_cases
      WHERE patient_id = ${patientId} AND kind = 'lab_case' AND status <> 'cancelled' AND (
        delivered_at IS NULL
        OR delivered_at > ${addTime(start, { days: -RECENT_DELIVERY_DAYS })}
        OR (SELECT status = 'planned' FROM plan_items WHERE id = plan_item_id)
      )
      ORDER BY created_at DESC, id DESC LIMIT ${MAX_LAB_CASE_COUNT}`,
  );
}
