import { executeStatement, sql, type Database } from '../../db/query.js';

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
      ON CONFLICT (patient_id) DO UPDATE SET
        allergies = combine_health_entries(health_files.allergies, excluded.allergies),
        conditions = combine_health_entries(health_files.conditions, excluded.conditions),
        medications = combine_health_entries(health_files.medications, excluded.medications),
        version = health_files.version + 1, updated_at = excluded.updated_at,
        updated_by_user_id = excluded.updated_by_user_id`,
  );
}
