import type { MemberContext } from '../context.js';
import { executeStatements, sql } from '../db/query.js';
import type { PatientMerge } from '../domain.js';
import { COMBINE_ON_CONFLICT } from './healthFiles/healthFiles.sql.js';

export async function mergePatients(
  { db }: MemberContext,
  { patientId, duplicateId }: PatientMerge,
): Promise<void> {
  await executeStatements(db, [
    sql`UPDATE plan_items SET patient_id = ${patientId} WHERE patient_id = ${duplicateId}`,
    sql`UPDATE tooth_findings SET patient_id = ${patientId} WHERE patient_id = ${duplicateId}`,
    sql`UPDATE estimates SET patient_id = ${patientId} WHERE patient_id = ${duplicateId}`,
    sql`UPDATE consents SET patient_id = ${patientId} WHERE patient_id = ${duplicateId}`,
    sql`UPDATE patient_links SET patient_id = ${patientId} WHERE patient_id = ${duplicateId}`,
    sql`DELETE FROM patient_link_codes WHERE patient_id IN (${patientId}, ${duplicateId})`,
    sql`
      INSERT INTO health_files (
        patient_id, clinic_id, allergies, conditions, medications, version, updated_at, updated_by_user_id
      )
      SELECT ${patientId}, clinic_id, allergies, conditions, medications, 1, last_edit.*
      FROM health_files, (
        SELECT updated_at, updated_by_user_id FROM health_files WHERE patient_id IN (${patientId}, ${duplicateId})
        ORDER BY updated_at DESC NULLS LAST LIMIT 1
      ) last_edit
      WHERE patient_id = ${duplicateId}
      ${COMBINE_ON_CONFLICT}`,
    // Attachments are copied, because a lab case's saved result refers to the duplicate's row until it has moved too.
    sql`
      INSERT INTO health_file_attachments (clinic_id, patient_id, file_id, attached_at)
      SELECT clinic_id, ${patientId}, file_id, attached_at FROM health_file_attachments WHERE patient_id = ${duplicateId}
      ON CONFLICT DO NOTHING`,
  ]);
}
