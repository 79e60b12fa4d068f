import { formatJsonInstant } from '../../db/json.js';
import { sql, type Sql } from '../../db/query.js';
import type { TimeRange } from '../../shared/time.js';
import { buildOverlapCondition } from '../availability/overlapCondition.js';

/** The `Appointment[]` that occupy part of `range`, including one that started before it. `conditions` start with `AND`. */
export function selectAppointmentsInRange(
  clinicId: string,
  range: TimeRange,
  conditions: Sql,
): Sql {
  // The names come from subqueries, because the reused plan of a join would scan every patient.
  return sql`(
    SELECT coalesce(json_agg(appointment), '[]') FROM (
      SELECT id, clinic_id AS "clinicId", patient_id AS "patientId", dentist_user_id AS "dentistUserId",
        (SELECT name FROM patients WHERE id = patient_id) AS "patientName",
        (SELECT display_name FROM users WHERE id = appointments.dentist_user_id) AS "dentistName",
        ${formatJsonInstant(sql`starts_at`)} AS start, duration_min AS "durationMin", reason, status,
        patient_confirmed AS "patientConfirmed", ${formatJsonInstant(sql`arrived_at`)} AS "arrivedAt"
      FROM appointments
      WHERE clinic_id = ${clinicId} AND ${buildOverlapCondition(range)} ${conditions}
      ORDER BY starts_at, id
    ) appointment
  )`;
}
