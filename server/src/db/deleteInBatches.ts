import { executeStatement, sql, type Database, type Sql } from './query.js';

const BATCH_SIZE = 2000;

/** Deletes the rows of `table` that match `condition`, keeping each statement under the statement timeout. */
export async function deleteInBatches(
  db: Database,
  table: Sql,
  condition: Sql,
): Promise<void> {
  let rowCount: number;
  do {
    rowCount = await executeStatement(
      db,
      sql`DELETE FROM ${table} WHERE ctid = ANY(ARRAY(SELECT ctid FROM ${table} WHERE ${condition} LIMIT ${BATCH_SIZE}))`,
    );
  } while (rowCount > 0);
}
