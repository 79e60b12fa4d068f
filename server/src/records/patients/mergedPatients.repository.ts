import {
  executeStatements,
  queryOptionalRow,
  sql,
  type Database,
} from '../../db/query.js';
import type { PatientMerge } from '../../domain.js';
import type { PatientKey } from './patients.schemas.js';

/** Deletes the duplicate, and gives its file numbers and its tombstones' references to the remaining patient. */
export function deleteDuplicate(
  db: Database,
  { patientId, duplicateId }: PatientMerge,
): Promise<void> {
  return executeStatements(db, [
    sql`
      WITH duplicate AS (DELETE FROM patients WHERE id = ${duplicateId} RETURNING former_file_numbers || file_number AS file_numbers)
      UPDATE patients SET former_file_numbers = nullif(array_remove(former_file_numbers || file_numbers, NULL), '{}')
      FROM duplicate WHERE id = ${patientId}`,
    sql`UPDATE deleted_patients SET merged_into_id = ${patientId} WHERE id = ${duplicateId} OR merged_into_id = ${duplicateId}`,
  ]);
}

export function findMergeTarget(
  db: Database,
  { id, clinicId }: PatientKey,
): Promise<{ mergedIntoId: string } | undefined> {
  return queryOptionalRow(
    db,
    sql`SELECT merged_into_id FROM deleted_patients WHERE clinic_id = ${clinicId} AND id = ${id} AND merged_into_id IS NOT NULL`,
  );
}
