import {
  executeStatement,
  queryRows,
  sql,
  type Database,
} from '../../db/query.js';

/** Cancels the undelivered cases that the organisation shares with a partner, whose id is `partnerId`. */
export function cancelUndeliveredCases(
  db: Database,
  organisationId: string,
): Promise<{ id: string; number: number; partnerId: string }[]> {
  return queryRows(
    db,
    sql`
      UPDATE lab_cases SET status = 'cancelled'
      WHERE ${organisationId} IN (clinic_id, provider_org_id)
        AND provider_org_id IS NOT NULL AND status IN ('received', 'in_work', 'ready')
      RETURNING id, number, CASE WHEN clinic_id = ${organisationId} THEN provider_org_id ELSE clinic_id END AS partner_id`,
  );
}

export function listCasePatients(
  db: Database,
  clinicId: string,
): Promise<{ patientId: string }[]> {
  return queryRows(
    db,
    sql`SELECT DISTINCT patient_id FROM lab_cases WHERE clinic_id = ${clinicId} AND patient_id IS NOT NULL`,
  );
}

/** Deletes the clinic's log of providers that have not joined, which no partner shares. */
export async function deleteExternalCases(
  db: Database,
  clinicId: string,
): Promise<void> {
  await executeStatement(
    db,
    sql`DELETE FROM lab_cases WHERE clinic_id = ${clinicId} AND provider_org_id IS NULL`,
  );
}

export async function deleteProviderComments(
  db: Database,
  providerId: string,
): Promise<void> {
  await executeStatement(
    db,
    sql`
      DELETE FROM lab_case_comments USING lab_cases
      WHERE lab_cases.id = case_id AND provider_org_id = ${providerId} AND author_org_id = ${providerId}`,
  );
}
