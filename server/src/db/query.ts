import type { Pool, PoolClient, QueryArrayResult } from 'pg';
import type { Sql } from 'sql-template-tag';

export { default as sql, empty, join, type Sql } from 'sql-template-tag';

export type Database = Pool | PoolClient;

// Each distinct SQL text is prepared once per connection. Pass a list as one
// array parameter (`= ANY(...)`, `unnest(...)`) to keep the set of texts finite.
const statementNames = new Map<string, string>();

function getStatementName(text: string): string {
  const name = statementNames.get(text) ?? `statement_${statementNames.size}`;
  statementNames.set(text, name);
  return name;
}

function convertToCamelCase(columnName: string): string {
  return columnName.replace(/_(\w)/g, (_match, letter: string) =>
    letter.toUpperCase(),
  );
}

function runStatement(
  db: Database,
  { text, values }: Sql,
): Promise<QueryArrayResult<unknown[]>> {
  return db.query<unknown[]>({
    name: getStatementName(text),
    text,
    values,
    rowMode: 'array',
  });
}

/** Returns the rows with their column names in camelCase. */
export async function queryRows<Row>(
  db: Database,
  statement: Sql,
): Promise<Row[]> {
  const { fields, rows } = await runStatement(db, statement);
  const keys = fields.map(field => convertToCamelCase(field.name));
  return rows.map(values => {
    const row: Record<string, unknown> = {};
    keys.forEach((key, index) => {
      row[key] = values[index];
    });
    return row as Row;
  });
}

export async function queryOptionalRow<Row>(
  db: Database,
  statement: Sql,
): Promise<Row | undefined> {
  const [row] = await queryRows<Row>(db, statement);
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
  const { rowCount } = await runStatement(db, statement);
  return rowCount ?? 0;
}
