import { queryRows, sql, type Database } from '../../db/query.js';

export function lockUnshippedOrders(
  db: Database,
  organisationId: string,
): Promise<{ id: string }[]> {
  return queryRows(
    db,
    sql`
      SELECT id FROM orders
      WHERE ${organisationId} IN (clinic_id, store_id) AND status IN ('new', 'confirmed')
      ORDER BY id FOR NO KEY UPDATE`,
  );
}
