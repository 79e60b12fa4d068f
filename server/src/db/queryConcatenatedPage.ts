import type { Page, PageQuery, PageRow } from '../http/pagination.js';
import type { Database } from './query.js';
import { queryPage } from './queryPage.js';

export type PagedList = Parameters<typeof queryPage>[1];

type PageItem<Item> = Omit<PageRow<Item>, 'sortKey'>;

/** A cursor is `<index of a list>.<cursor within that list>`. Any other text is left for `queryPage` to reject. */
function parseCursor(cursor: string, listCount: number) {
  const listIndex = Number(/^(\d)\./.exec(cursor)?.[1]);
  return listIndex < listCount
    ? { listIndex, listCursor: cursor.slice(2) }
    : { listIndex: 0, listCursor: cursor };
}

/** Reads one page of `lists` joined end to end. A list is queried only when the earlier ones are exhausted. */
export async function queryConcatenatedPage<Item extends { id: string }>(
  db: Database,
  lists: PagedList[],
  { cursor = '', limit }: PageQuery,
): Promise<Page<PageItem<Item>>> {
  const { listIndex, listCursor } = parseCursor(cursor, lists.length);
  const items: PageItem<Item>[] = [];
  for (const [index, list] of [...lists.entries()].slice(listIndex)) {
    const isFull = items.length === limit;
    const page = await queryPage<Item>(db, list, {
      cursor: index === listIndex ? listCursor : undefined,
      // After a full page, one row shows that there is a next page.
      limit: isFull ? 1 : limit - items.length,
    });
    if (isFull && page.items.length > 0) {
      return { items, nextCursor: `${index}.` };
    }
    items.push(...page.items);
    if (page.nextCursor) {
      return { items, nextCursor: `${index}.${page.nextCursor}` };
    }
  }
  return { items, nextCursor: null };
}
