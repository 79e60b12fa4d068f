import { executeStatement, sql, type Database } from '../../db/query.js';

export async function deleteClinicLinkCodes(
  db: Database,
  clinicId: string,
): Promise<void> {
  await executeStatement(
    db,
    sql`DELETE FROM patient_link_codes WHERE clinic_id = ${clinicId}`,
  );
}
