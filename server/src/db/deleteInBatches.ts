import pg from 'pg';
import {
  executeStatement,
  queryRows,
  sql,
  type Database,
  type Sql,
} from './query.js';
import { sendStatement } from './sendStatement.js';

const BATCH_SIZE = 2000;

/** Returns the number of rows that matched. */
function deleteFirstBatch(
  pool: pg.Pool,
  table: Sql,
  condition: Sql,
): Promise<number> {
  return executeStatement(
    pool,
    sql`DELETE FROM ${table} WHERE ctid = ANY(ARRAY(SELECT ctid FROM ${table} WHERE ${condition} LIMIT ${BATCH_SIZE}))`,
  );
}

/**
 * Returns the number of rows that matched. In a transaction, each call of `deleteFirstBatch` would
 * scan all the rows that are already deleted, which takes quadratic time. A cursor reads each once.
 */
async function deleteThroughCursor(
  transaction: pg.PoolClient,
  table: Sql,
  condition: Sql,
): Promise<number> {
  await queryRows(
    transaction,
    sql`DECLARE deleted_rows NO SCROLL CURSOR FOR SELECT ctid FROM ${table} WHERE ${condition}`,
  );
  let rowCount = 0;
  let ctids: unknown[];
  do {
    const { rows } = await sendStatement(transaction, {
      text: `FETCH ${BATCH_SIZE} FROM deleted_rows`,
    });
    ctids = rows.flat();
    await queryRows(
      transaction,
      sql`DELETE FROM ${table} WHERE ctid = ANY(${ctids}::tid[])`,
    );
    rowCount += ctids.length;
  } while (ctids.length === BATCH_SIZE);
  await sendStatement(transaction, { text: 'CLOSE deleted_rows' });
  return rowCount;
}

/** Deletes the rows of `table` that match `condition`, keeping each statement under the statement timeout. */
export async function deleteInBatches(
  db: Database,
  table: Sql,
  condition: Sql,
): Promise<void> {
  let rowCount: number;
  do {
    rowCount = await (db instanceof pg.Pool
      ? deleteFirstBatch(db, table, condition)
      : deleteThroughCursor(db, table, condition));
  } while (rowCount > 0);
}
