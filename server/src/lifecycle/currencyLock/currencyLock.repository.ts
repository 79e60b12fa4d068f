import { join, queryRow, sql, type Database } from '../../db/query.js';
import { DOMAIN_MANIFESTS } from '../domainManifests.js';

/** Returns whether any domain holds an amount in the organisation's currency. */
export async function hasAmounts(
  db: Database,
  organisationId: string,
): Promise<boolean> {
  const conditions = DOMAIN_MANIFESTS.flatMap(
    manifest => manifest.buildAmountCondition?.(organisationId) ?? [],
  );
  const row = await queryRow<{ hasAmounts: boolean }>(
    db,
    sql`SELECT ${join(conditions, ' OR ')} AS has_amounts`,
  );
  return row.hasAmounts;
}
