import { z } from 'zod';
import {
  buildCursorCondition,
  buildPage,
  decodeCursor,
  type Page,
  type PageQuery,
  type PageRow,
} from '../http/pagination.js';
import { queryRows, sql, type Database, type Sql } from './query.js';

interface PagedList<SortKey> {
  /** The fields of an item, including `id`. */
  columns: Sql;
  /** The tables and their joins. */
  from: Sql;
  where: Sql;
  /** The list is ordered by this expression, and then by `id`. */
  sortKey: Sql;
  /** Validates the sort key that a cursor holds. */
  sortKeySchema: z.ZodType<SortKey>;
  /** The id column, when `id` alone is ambiguous or has another name. */
  id?: Sql;
  direction: 'ASC' | 'DESC';
}

/** Reads one page of a list with keyset pagination. */
export async function queryPage<Item extends { id: string }>(
  db: Database,
  list: PagedList<string | number>,
  { cursor, limit }: PageQuery,
): Promise<Page<Omit<PageRow<Item>, 'sortKey'>>> {
  const { columns, from, where, sortKey, id = sql`id`, direction } = list;
  const position = decodeCursor(cursor, list.sortKeySchema);
  const order = direction === 'ASC' ? sql`ASC` : sql`DESC`;
  const rows = await queryRows<PageRow<Item>>(
    db,
    sql`
      SELECT ${columns}, ${sortKey} AS sort_key FROM ${from}
      WHERE (${where}) ${buildCursorCondition(sql`${sortKey}, ${id}`, direction, position)}
      ORDER BY ${sortKey} ${order}, ${id} ${order}
      LIMIT ${limit + 1}`,
  );
  return buildPage(rows, limit);
}
