import { queryRows, sql, type Database } from '../../db/query.js';

/** `partnerId` is the other party of each deleted request. */
export function deleteUnclosedPriceRequests(
  db: Database,
  organisationId: string,
): Promise<{ comparisonId: string; partnerId: string }[]> {
  return queryRows(
    db,
    sql`
      DELETE FROM price_requests
      WHERE ${organisationId} IN (from_clinic_id, to_org_id) AND status <> 'closed'
      RETURNING comparison_id,
        CASE WHEN from_clinic_id = ${organisationId} THEN to_org_id ELSE from_clinic_id END AS partner_id`,
  );
}
