import {
  executeStatement,
  queryRows,
  sql,
  type Database,
} from '../../db/query.js';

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

/** Clears what the organisation typed on its orders, which can name a patient. */
export async function clearOrderText(
  db: Database,
  organisationId: string,
): Promise<void> {
  await executeStatement(
    db,
    sql`UPDATE orders SET note = '' WHERE clinic_id = ${organisationId}`,
  );
  await executeStatement(
    db,
    sql`
      UPDATE orders SET cancellation_reason = NULL
      WHERE (clinic_id = ${organisationId} AND cancelled_by = 'clinic')
        OR (store_id = ${organisationId} AND cancelled_by = 'store')`,
  );
}
