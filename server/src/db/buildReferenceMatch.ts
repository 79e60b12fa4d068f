import { sql, type Database, type Sql } from './query.js';
import { queryColumn } from './queryColumn.js';

/** Above this number of matches, filtering a list in its own order fills a page sooner. */
const MAX_LISTED_ID_COUNT = 1000;

/**
 * Returns a condition for the rows whose `idColumn` refers to a row of `table` that satisfies `isMatch`.
 * It counts the matches first, because the planner of a join can take a common name for a rare one, or the reverse.
 */
export async function buildReferenceMatch(
  db: Database,
  { idColumn, table, isMatch }: { idColumn: Sql; table: Sql; isMatch: Sql },
): Promise<{ condition: Sql; isIdList: boolean }> {
  const ids = await queryColumn<string>(
    db,
    sql`SELECT id FROM ${table} WHERE ${isMatch} LIMIT ${MAX_LISTED_ID_COUNT + 1}`,
  );
  const isIdList = ids.length <= MAX_LISTED_ID_COUNT;
  return {
    condition: isIdList
      ? sql`${idColumn} = ANY(${ids})`
      : sql`(SELECT ${isMatch} FROM ${table} WHERE id = ${idColumn})`,
    isIdList,
  };
}
