import { executeStatement, sql, type Database } from '../../db/query.js';

/** Returns the number of deleted invoices, at most `limit`. */
export function deleteInvoiceBatch(
  db: Database,
  clinicId: string,
  limit: number,
): Promise<number> {
  return executeStatement(
    db,
    sql`DELETE FROM invoices WHERE id = ANY(ARRAY(SELECT id FROM invoices WHERE clinic_id = ${clinicId} LIMIT ${limit}))`,
  );
}
