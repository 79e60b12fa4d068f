import type { Pool } from 'pg';
import { z } from 'zod';
import {
  buildPage,
  decodeCursor,
  type Page,
  type PageQuery,
  type PageRow,
} from '../http/pagination.js';
import {
  empty,
  queryPreparedRows,
  queryRows,
  sql,
  type Database,
  type Sql,
} from './query.js';

export interface PagedList {
  /** The fields of an item, including `id`. */
  columns: Sql;
  /** The tables and their joins. */
  from: Sql;
  where: Sql;
  /** The list is ordered by this expression, and then by `id`. */
  sortKey: Sql;
  /** Validates the sort key that a cursor holds. */
  sortKeySchema: z.ZodType<string | number>;
  /** The id column, when `id` alone is ambiguous or has another name. */
  id?: Sql;
  /** A unique column that orders the rows of equal `sortKey`, in place of `id`. */
  tieBreaker?: Sql;
  direction: 'ASC' | 'DESC';
  /** Reads a frequent list whose best plan is the same for all values, in place of `db`. */
  genericPlanPool?: Pool;
}

/** Returns an `AND` condition for the rows that follow the row in `cursor`. */
function buildPageCondition(
  {
    from,
    sortKey,
    sortKeySchema,
    id = sql`id`,
    tieBreaker,
    direction,
  }: PagedList,
  cursor: string | undefined,
): Sql {
  const position = decodeCursor(cursor, sortKeySchema);
  if (!position) {
    return empty;
  }
  const operator = direction === 'ASC' ? sql`>` : sql`<`;
  if (!tieBreaker) {
    return sql`AND (${sortKey}, ${id}) ${operator} (${position.sortKey}, ${position.id})`;
  }
  const tieBreakerValue = sql`(SELECT ${tieBreaker} FROM ${from} WHERE ${id} = ${position.id})`;
  return sql`AND (${sortKey}, ${tieBreaker}) ${operator} (${position.sortKey}, ${tieBreakerValue})`;
}

/** Reads one page of a list with keyset pagination. */
export async function queryPage<Item extends { id: string }>(
  db: Database,
  list: PagedList,
  { cursor, limit }: PageQuery,
): Promise<Page<Omit<PageRow<Item>, 'sortKey'>>> {
  const { columns, from, where, sortKey, id = sql`id`, tieBreaker = id } = list;
  const order = list.direction === 'ASC' ? sql`ASC` : sql`DESC`;
  const statement = sql`
    SELECT ${columns}, ${sortKey} AS sort_key FROM ${from}
    WHERE (${where}) ${buildPageCondition(list, cursor)}
    ORDER BY ${sortKey} ${order}, ${tieBreaker} ${order}
    LIMIT ${limit + 1}`;
  const rows: PageRow<Item>[] = list.genericPlanPool
    ? await queryPreparedRows(list.genericPlanPool, statement)
    : await queryRows(db, statement);
  return buildPage(rows, limit);
}
