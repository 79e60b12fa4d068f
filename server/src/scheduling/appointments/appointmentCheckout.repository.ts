import { executeStatement, sql, type Database } from '../../db/query.js';

export async function saveCheckedOutAt(
  db: Database,
  id: string,
  now: Date,
): Promise<void> {
  await executeStatement(
    db,
    sql`UPDATE appointments SET checked_out_at = ${now} WHERE id = ${id} AND checked_out_at IS NULL`,
  );
}
