import { executeStatement, sql, type Database } from '../../db/query.js';

/** Creates the health files of new patients, except of those who have not been asked about allergies. */
export async function insertAllergies(
  db: Database,
  clinicId: string,
  patients: { id: string; allergies: string[] | null }[],
  { userId, now }: { userId: string; now: Date },
): Promise<void> {
  const askedPatients = patients.flatMap(({ id, allergies }) =>
    allergies ? { id, allergies } : [],
  );
  await executeStatement(
    db,
    sql`
      INSERT INTO health_files (
        patient_id, clinic_id, allergies, conditions, medications, version, updated_at, updated_by_user_id
      )
      SELECT id, ${clinicId}, allergies, '{}', '{}', 1, ${now}, ${userId}
      FROM json_to_recordset(${JSON.stringify(askedPatients)}) AS patients (id uuid, allergies text[])`,
  );
}
