import {
  executeStatement,
  queryRows,
  sql,
  type Database,
} from '../../db/query.js';
import type { LabCase } from './labCases.schemas.js';

/** Cancels the undelivered cases that the organisation shares with a partner, whose id is `partnerId`. */
export function cancelUndeliveredCases(
  db: Database,
  organisationId: string,
): Promise<
  (Pick<LabCase, 'id' | 'number' | 'clinicId' | 'dentistUserId'> & {
    partnerId: string;
  })[]
> {
  return queryRows(
    db,
    sql`
      UPDATE lab_cases SET status = 'cancelled', has_quote_price = false
      WHERE ${organisationId} IN (clinic_id, provider_org_id)
        AND clinic_id IS NOT NULL AND provider_org_id IS NOT NULL AND status IN ('received', 'in_work', 'ready')
      RETURNING id, number, clinic_id, dentist_user_id,
        CASE WHEN clinic_id = ${organisationId} THEN provider_org_id ELSE clinic_id END AS partner_id`,
  );
}

/** `chargedPriceRequestId` is the quote whose price the case has, if any. */
export function lockOpenPatientCases(
  db: Database,
  patientId: string,
): Promise<{ id: string; chargedPriceRequestId: string | null }[]> {
  return queryRows(
    db,
    sql`
      SELECT id, CASE WHEN has_quote_price THEN price_request_id END AS charged_price_request_id FROM lab_cases
      WHERE patient_id = ${patientId} AND status IN ('received', 'in_work', 'ready')
      ORDER BY id FOR NO KEY UPDATE`,
  );
}

export async function markCasesCancelled(
  db: Database,
  ids: string[],
): Promise<void> {
  await executeStatement(
    db,
    sql`UPDATE lab_cases SET status = 'cancelled', has_quote_price = false WHERE id = ANY(${ids})`,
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
