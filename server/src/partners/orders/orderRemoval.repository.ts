import { queryRows, sql, type Database } from '../../db/query.js';

/** Omits the orders of customers that have not joined, which no partner shares. */
export function lockUnshippedOrders(
  db: Database,
  organisationId: string,
): Promise<{ id: string }[]> {
  return queryRows(
    db,
    sql`
      SELECT id FROM orders
      WHERE ${organisationId} IN (clinic_id, store_id) AND clinic_id IS NOT NULL AND status IN ('new', 'confirmed')
      ORDER BY id FOR NO KEY UPDATE`,
  );
}
