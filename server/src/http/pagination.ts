import { z } from 'zod';
import { empty, sql, type Sql } from '../db/query.js';
import { InvalidFieldError } from './errors.js';

export const pageQuerySchema = z.object({
  cursor: z.string().max(2000).optional(),
  limit: z.coerce.number().int().min(1).max(100).default(30),
});

export type PageQuery = z.output<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({
    items: z.array(itemSchema),
    nextCursor: z.string().nullable(),
  });
}

/** The position of a row in a list ordered by one sort key and then by id. */
interface Cursor<SortKey> {
  sortKey: SortKey;
  id: string;
}

export function decodeCursor<SortKey>(
  cursor: string | undefined,
  sortKeySchema: z.ZodType<SortKey>,
): Cursor<SortKey> | undefined {
  if (!cursor) {
    return undefined;
  }
  const [id, ...sortKeyParts] = Buffer.from(cursor, 'base64url')
    .toString()
    .split('|');
  const sortKey = sortKeySchema.safeParse(sortKeyParts.join('|'));
  if (!id || !z.regexes.guid.test(id) || !sortKey.success) {
    throw new InvalidFieldError(
      'cursor',
      'invalid',
      'cursor must be the nextCursor of the previous page',
    );
  }
  return { sortKey: sortKey.data, id };
}

/** Returns an `AND` condition for the rows that follow `position` when `columns`, the sort key and the id, are sorted in `direction`. */
export function buildCursorCondition(
  columns: Sql,
  direction: 'ASC' | 'DESC',
  position: Cursor<string | number> | undefined,
): Sql {
  if (!position) {
    return empty;
  }
  const operator = direction === 'ASC' ? sql`>` : sql`<`;
  return sql`AND (${columns}) ${operator} (${position.sortKey}, ${position.id})`;
}

/** Builds a page from a query that selects `id` and `sort_key` with `LIMIT limit + 1`. */
export function buildPage<Item extends { id: string }>(
  rows: PageRow<Item>[],
  limit: number,
): Page<Omit<PageRow<Item>, 'sortKey'>> {
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map(({ sortKey, ...item }) => item),
    nextCursor: lastRow
      ? Buffer.from(`${lastRow.id}|${lastRow.sortKey}`).toString('base64url')
      : null,
  };
}

export type PageRow<Item> = Item & { sortKey: string | number };

/** Returns a list of bounded length as a single page. */
export function buildWholePage<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}

export function mapPage<Item, MappedItem>(
  { items, nextCursor }: Page<Item>,
  mapItem: (item: Item) => MappedItem,
): Page<MappedItem> {
  return { items: items.map(mapItem), nextCursor };
}
