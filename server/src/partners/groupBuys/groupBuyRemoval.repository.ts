import { queryRows, sql, type Database } from '../../db/query.js';
import type { GroupBuy } from './groupBuys.schemas.js';

/** Locks the active group buys that the organisation offers or has joined. */
export function lockActiveGroupBuys(
  db: Database,
  organisationId: string,
): Promise<Pick<GroupBuy, 'id' | 'storeId' | 'productName'>[]> {
  return queryRows(
    db,
    sql`
      SELECT id, store_id, product_name FROM group_buys
      WHERE ended_at IS NULL AND (
        store_id = ${organisationId}
        OR id IN (SELECT group_buy_id FROM group_buy_joins WHERE clinic_id = ${organisationId})
      )
      ORDER BY id FOR NO KEY UPDATE`,
  );
}
