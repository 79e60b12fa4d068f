import { sql, type Sql } from './query.js';

/**
 * Returns a query for the distinct values of `column`, without NULL, in ascending order. With an index on the
 * columns of `where` and then `column`, it reads one entry for each value, where SELECT DISTINCT reads every row.
 */
export function selectDistinct(column: Sql, table: Sql, where: Sql): Sql {
  return sql`
    WITH RECURSIVE found (value) AS (
      (SELECT ${column} FROM ${table} WHERE ${where} AND ${column} IS NOT NULL ORDER BY 1 LIMIT 1)
      UNION ALL
      SELECT (SELECT ${column} FROM ${table} WHERE ${where} AND ${column} > found.value ORDER BY 1 LIMIT 1)
      FROM found WHERE value IS NOT NULL
    )
    SELECT value FROM found WHERE value IS NOT NULL`;
}
