import { queryRows, sql, type Database, type Sql } from './query.js';
import { queryColumn } from './queryColumn.js';

const FETCH_BATCH = sql`FETCH 2000 FROM deleted_rows`;

/** Returns the number of rows that matched but were not deleted, because their `ctid` had changed. */
async function deleteThroughCursor(
  db: Database,
  table: Sql,
  condition: Sql,
): Promise<number> {
  await queryRows(
    db,
    sql`DECLARE deleted_rows NO SCROLL CURSOR FOR SELECT ctid FROM ${table} WHERE ${condition}`,
  );
  let missedCount = 0;
  let ctids: string[];
  do {
    ctids = await queryColumn(db, FETCH_BATCH);
    const { rowCount } = await db.query(
      sql`DELETE FROM ${table} WHERE ctid = ANY(${ctids}::tid[])`,
    );
    missedCount += ctids.length - (rowCount ?? 0);
  } while (ctids.length > 0);
  await db.query('CLOSE deleted_rows');
  return missedCount;
}

/**
 * Deletes the rows of `table` that match `condition`, keeping each statement under the statement
 * timeout. `db` must be a transaction. A cursor reads each row once, whereas a repeated DELETE with
 * a LIMIT would scan all the rows that the transaction has already deleted.
 */
export async function deleteInBatches(
  db: Database,
  table: Sql,
  condition: Sql,
): Promise<void> {
  let missedCount: number;
  do {
    missedCount = await deleteThroughCursor(db, table, condition);
  } while (missedCount > 0);
}
