import { queryRows, type Database, type Sql } from './query.js';

/** Returns the values of a statement that yields one column. */
export async function queryColumn<Value>(
  db: Database,
  statement: Sql,
): Promise<Value[]> {
  const rows = await queryRows<Record<string, Value>>(db, statement);
  return rows.flatMap(row => Object.values(row));
}
