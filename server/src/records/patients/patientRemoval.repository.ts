import { executeStatement, sql, type Database } from '../../db/query.js';

/** Returns the number of deleted patients, at most `limit`. */
export function deletePatientBatch(
  db: Database,
  clinicId: string,
  limit: number,
): Promise<number> {
  return executeStatement(
    db,
    sql`DELETE FROM patients WHERE id = ANY(ARRAY(SELECT id FROM patients WHERE clinic_id = ${clinicId} LIMIT ${limit}))`,
  );
}
