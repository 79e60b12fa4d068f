import { executeStatement, sql, type Database } from '../../db/query.js';
import { COMBINE_ON_CONFLICT } from './healthFiles.sql.js';

export interface AddedEntries {
  id: string;
  allergies?: string[] | null;
  conditions?: string[] | null;
  medications?: string[] | null;
}

/** Adds to the health file of each patient who has a list, and creates the file where there is none. */
export async function addHealthEntries(
  db: Database,
  clinicId: string,
  patients: AddedEntries[],
  { userId, now }: { userId: string; now: Date },
): Promise<void> {
  const rows = patients.flatMap(({ id, allergies, conditions, medications }) =>
    allergies || conditions || medications
      ? { id, allergies, conditions, medications }
      : [],
  );
  await executeStatement(
    db,
    sql`
      INSERT INTO health_files (
        patient_id, clinic_id, allergies, conditions, medications, version, updated_at, updated_by_user_id
      )
      SELECT id, ${clinicId}, allergies, coalesce(conditions, '{}'), coalesce(medications, '{}'), 1, ${now}, ${userId}
      FROM json_to_recordset(${JSON.stringify(rows)})
        AS patients (id uuid, allergies text[], conditions text[], medications text[])
      ${COMBINE_ON_CONFLICT}`,
  );
}
