import { formatJsonInstant } from '../../db/json.js';
import { empty, sql, type Sql } from '../../db/query.js';

/** Whether the patient of the row of `appointments` has an allergy, a condition or a medication. */
export const HAS_HEALTH_ALERT = sql`coalesce((
  SELECT cardinality(allergies || conditions || medications) > 0 FROM health_files
  WHERE health_files.patient_id = appointments.patient_id
), false)`;

/**
 * A JSON array of `Appointment`. `clauses` follow `FROM appointments`, and each of `extraColumns`
 * starts with a comma.
 */
export function selectAppointmentRows(
  clauses: Sql,
  extraColumns: Sql = empty,
): Sql {
  // The names come from subqueries, because the reused plan of a join would scan every patient.
  return sql`(
    SELECT coalesce(json_agg(appointment), '[]') FROM (
      SELECT id, clinic_id AS "clinicId", patient_id AS "patientId", dentist_user_id AS "dentistUserId",
        (SELECT name FROM patients WHERE id = patient_id) AS "patientName",
        (SELECT display_name FROM users WHERE id = appointments.dentist_user_id) AS "dentistName",
        ${formatJsonInstant(sql`starts_at`)} AS start, duration_min AS "durationMin", reason, status,
        patient_confirmed AS "patientConfirmed", ${formatJsonInstant(sql`arrived_at`)} AS "arrivedAt",
        ${formatJsonInstant(sql`seated_at`)} AS "seatedAt", is_walk_in AS "isWalkIn" ${extraColumns}
      FROM appointments ${clauses}
    ) appointment
  )`;
}
