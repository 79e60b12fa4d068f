import { queryRows, sql, type Database } from '../../db/query.js';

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
