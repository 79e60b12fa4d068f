import { sql, type Sql } from './query.js';

/** Matches the values of `dateColumn` in `month`, which is `YYYY-MM`. Without `month`, it matches every value. */
export function buildMonthCondition(
  dateColumn: Sql,
  month: string | undefined,
): Sql {
  if (month === undefined) {
    return sql`true`;
  }
  const firstDate = sql`${`${month}-01`}::date`;
  return sql`(${dateColumn} >= ${firstDate} AND ${dateColumn} < ${firstDate} + interval '1 month')`;
}
