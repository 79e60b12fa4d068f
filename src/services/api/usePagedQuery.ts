import { useEffect, useMemo, useState } from 'react';
import type { QueryStatus } from './queryStatus';

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** The page parameter is the cursor, or an empty string for the first page. */
export const infiniteQueryOptions = {
  initialPageParam: '',
  getNextPageParam: (page: Page<unknown>) => page.nextCursor,
};

interface InfiniteQueryResult<Item> extends QueryStatus {
  data?: { pages: Page<Item>[] };
  currentData?: { pages: Page<Item>[] };
  isFetching: boolean;
  isFetchingNextPage: boolean;
  hasNextPage: boolean;
  fetchNextPage(): unknown;
}

export interface PagedQuery<Item> extends QueryStatus {
  /** Undefined until the first page arrives. While new arguments load, it holds the previous items. */
  items: Item[] | undefined;
  hasNextPage: boolean;
  fetchNextPage(): void;
}

/** Flattens the pages of an infinite query. Screens call the hooks in generatedPages.ts, which wrap this one. */
export function usePagedQuery<Item>(
  result: InfiniteQueryResult<Item>,
): PagedQuery<Item> {
  const { isFetching, hasNextPage, fetchNextPage } = result;
  const pages = (isFetching ? result.data : result.currentData)?.pages;
  const items = useMemo(() => pages?.flatMap(page => page.items), [pages]);

  // RTK Query ignores fetchNextPage during a refetch, and a list reports its end only once.
  const [isNextPageQueued, setIsNextPageQueued] = useState(false);
  useEffect(() => {
    if (isNextPageQueued && !isFetching) {
      setIsNextPageQueued(false);
      if (hasNextPage) {
        fetchNextPage();
      }
    }
  }, [isNextPageQueued, isFetching, hasNextPage, fetchNextPage]);

  function requestNextPage() {
    if (!hasNextPage || result.isFetchingNextPage) {
      return;
    }
    if (isFetching) {
      setIsNextPageQueued(true);
    } else {
      fetchNextPage();
    }
  }

  return {
    items,
    error: isFetching ? undefined : result.error,
    hasNextPage,
    requestId: result.requestId,
    fulfilledTimeStamp: result.fulfilledTimeStamp,
    refetch: result.refetch,
    fetchNextPage: requestNextPage,
  };
}
