// A searchable table has a generated `search_text` column: the `build_search_key` of its name, and then of its
// other searchable fields. A B-tree on it finds and orders prefixes, and a pg_trgm index finds substrings.
// Use these conditions with `queryRows` or `queryPage`: the planner needs the query's text to choose an index.
import type { Pool } from 'pg';
import { normalizeDigits } from '../shared/digits.js';
import { textSortKeySchema } from '../shared/schemas.js';
import { join, sql, type Sql } from './query.js';
import type { PagedList } from './queryConcatenatedPage.js';

const HIGHEST_CHARACTER = '\u{10FFFF}';

interface SearchedTable extends Pick<PagedList, 'columns' | 'from' | 'where'> {
  /** Further rows to list first, such as the one whose number equals the query. */
  exactMatch?: Sql;
  /** Replaces the search of `search_text` for the rows that are not listed first. */
  matchCondition?: Sql;
  /** Reads the names that start with the query, unless there is an `exactMatch`. */
  genericPlanPool?: Pool;
}

/** Returns the number in a query such as `#1042`. A longer number, or one with a leading zero, is a phone number. */
export function parseRecordNumber(query: string): string | undefined {
  return /^#?([1-9]\d{0,6})$/.exec(normalizeDigits(query))?.[1];
}

/** Matches when every word of `query` occurs in `column`, which holds search keys. */
export function buildSearchCondition(column: Sql, query = ''): Sql {
  const conditions = query
    .split(/\s+/)
    .filter(Boolean)
    .map(word => sql`${column} LIKE build_search_pattern(${word})`);
  return conditions.length > 0 ? join(conditions, ' AND ') : sql`true`;
}

/** Returns the lists for `queryConcatenatedPage`: the names that start with `query`, then the other matches, each by name. */
export function buildSearchLists(
  { exactMatch, matchCondition, genericPlanPool, ...table }: SearchedTable,
  query: string | undefined,
): PagedList[] {
  const list: PagedList = {
    ...table,
    sortKey: sql`search_text`,
    sortKeySchema: textSortKeySchema,
    direction: 'ASC',
  };
  if (!query) {
    return [list];
  }
  const key = sql`build_search_key(${query})`;
  const hasPrefix = sql`(search_text BETWEEN ${key} AND ${key} || ${HIGHEST_CHARACTER})`;
  const isFirst = exactMatch ? sql`(${hasPrefix} OR ${exactMatch})` : hasPrefix;
  const isMatch =
    matchCondition ?? buildSearchCondition(sql`search_text`, query);
  return [
    {
      ...list,
      where: sql`(${table.where}) AND ${isFirst}`,
      genericPlanPool: exactMatch ? undefined : genericPlanPool,
    },
    {
      ...list,
      where: sql`(${table.where}) AND ${isMatch} AND ${isFirst} IS NOT TRUE`,
      // The same order as the B-tree's "C", under a name that keeps the planner from filtering
      // along the B-tree. That plan reads every Latin name before the first Arabic match.
      sortKey: sql`search_text COLLATE ucs_basic`,
    },
  ];
}
