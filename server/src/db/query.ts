import type { Pool, PoolClient, QueryArrayResult } from 'pg';
import type { Sql } from 'sql-template-tag';
import { memoize } from '../shared/memoize.js';
import { sendStatement } from './sendStatement.js';
import { getStatementName } from './statementNames.js';

export { default as sql, empty, join, type Sql } from 'sql-template-tag';

export type Database = Pool | PoolClient;

const convertToCamelCase = memoize((columnName: string) =>
  columnName.replace(/_(\w)/g, (_match, letter: string) =>
    letter.toUpperCase(),
  ),
);

function runPreparedStatement(
  db: Database,
  { text, values }: Sql,
): Promise<QueryArrayResult<unknown[]>> {
  return sendStatement(db, { name: getStatementName(text), text, values });
}

function convertRows<Row>({
  fields,
  rows,
}: QueryArrayResult<unknown[]>): Row[] {
  const keys = fields.map(field => convertToCamelCase(field.name));
  return rows.map(values => {
    const row: Record<string, unknown> = {};
    keys.forEach((key, index) => {
      row[key] = values[index];
    });
    return row as Row;
  });
}

/**
 * Returns the rows with their column names in camelCase. The statement is planned for its values
 * on each call, because a reused plan suits the average clinic and can read a large one's whole history.
 */
export async function queryRows<Row>(
  db: Database,
  { text, values }: Sql,
): Promise<Row[]> {
  return convertRows(await sendStatement(db, { text, values }));
}

/** `queryRows` for a frequent statement whose best plan is the same for all values. */
export async function queryPreparedRows<Row>(
  db: Database,
  statement: Sql,
): Promise<Row[]> {
  return convertRows(await runPreparedStatement(db, statement));
}

export async function queryOptionalRow<Row>(
  db: Database,
  statement: Sql,
): Promise<Row | undefined> {
  const [row] = await queryPreparedRows<Row>(db, statement);
  return row;
}

/** For statements that always return a row, such as an aggregate or INSERT ... RETURNING. */
export async function queryRow<Row>(
  db: Database,
  statement: Sql,
): Promise<Row> {
  const row = await queryOptionalRow<Row>(db, statement);
  if (row === undefined) {
    throw new Error(`expected 1 row, received 0 from: ${statement.text}`);
  }
  return row;
}

/** Returns the number of affected rows. */
export async function executeStatement(
  db: Database,
  statement: Sql,
): Promise<number> {
  const { rowCount } = await runPreparedStatement(db, statement);
  return rowCount ?? 0;
}

export async function executeStatements(
  db: Database,
  statements: Sql[],
): Promise<void> {
  for (const statement of statements) {
    await executeStatement(db, statement);
  }
}
