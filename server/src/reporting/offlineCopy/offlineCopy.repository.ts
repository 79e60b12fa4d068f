import { queryRows, sql, type Database } from '../../db/query.js';
import { queryColumn } from '../../db/queryColumn.js';
import { buildOverlapCondition } from '../../scheduling/index.js';
import type { TimeRange } from '../../shared/time.js';

export function listBookedPatientIds(
  db: Database,
  clinicId: string,
  range: TimeRange,
): Promise<string[]> {
  return queryColumn(
    db,
    sql`SELECT DISTINCT patient_id FROM appointments WHERE clinic_id = ${clinicId} AND ${buildOverlapCondition(range)}`,
  );
}

/**
 * Returns one patient id for each of `recordIds` that is a patient, an appointment or an invoice.
 * It searches all of the user's clinics, because the change feed does not name a record's clinic.
 */
export function listRecordPatientIds(
  db: Database,
  userId: string,
  recordIds: string[],
): Promise<string[]> {
  return queryColumn(
    db,
    sql`
      SELECT patient_id FROM (
        SELECT id, clinic_id, id AS patient_id FROM patients
        UNION ALL SELECT id, clinic_id, patient_id FROM appointments
        UNION ALL SELECT id, clinic_id, patient_id FROM invoices
      ) records
      WHERE id = ANY(${recordIds}) AND patient_id IS NOT NULL
        AND clinic_id IN (SELECT organisation_id FROM active_memberships WHERE user_id = ${userId})`,
  );
}

export interface VisitHistory {
  patientId: string;
  /** Latest first. */
  appointmentIds: string[];
  hasEarlierVisits: boolean;
}

/** Lists each patient's appointments from `start` on, and the `earlierCount` before it. */
export function listVisitHistories(
  db: Database,
  patientIds: string[],
  start: Date,
  earlierCount: number,
): Promise<VisitHistory[]> {
  const maxCount = sql`count(*) FILTER (WHERE ends_at > ${start})::int + ${earlierCount}`;
  return queryRows(
    db,
    sql`
      SELECT patient_id, (array_agg(id ORDER BY starts_at DESC, id DESC))[1:${maxCount}] AS appointment_ids,
        count(*) > ${maxCount} AS has_earlier_visits
      FROM appointments WHERE patient_id = ANY(${patientIds})
      GROUP BY patient_id`,
  );
}
