import type { MemberContext } from '../context.js';
import { executeStatements, sql } from '../db/query.js';
import type { PatientMerge } from '../domain.js';

export async function mergePatients(
  { db }: MemberContext,
  { patientId, duplicateId }: PatientMerge,
): Promise<void> {
  await executeStatements(db, [
    sql`UPDATE lab_cases SET patient_id = ${patientId} WHERE patient_id = ${duplicateId}`,
    sql`UPDATE lab_case_files SET saved_patient_id = ${patientId} WHERE saved_patient_id = ${duplicateId}`,
  ]);
}
