import type { MemberContext } from '../context.js';
import { executeStatements, sql } from '../db/query.js';
import type { PatientMerge } from '../domain.js';

export async function mergePatients(
  { db }: MemberContext,
  { patientId, duplicateId }: PatientMerge,
): Promise<void> {
  await executeStatements(db, [
    sql`UPDATE appointments SET patient_id = ${patientId} WHERE patient_id = ${duplicateId}`,
  ]);
}
