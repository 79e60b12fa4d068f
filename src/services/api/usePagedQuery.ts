import { useMemo } from 'react';
import type { QueryStatus } from './queryStatus';
import { selectSavedAt } from '../../shared/redux/connectionSlice';
import type { RootState } from '../../shared/redux/store';
import { convertToApiError } from '../axios/apiError';
import { addTagTypes, api } from './generated';

interface Page<Item = unknown> {
  items: Item[];
  nextCursor: string | null;
}

interface ListRequest {
  endpointName: string;
  args: object;
}

interface ListEndpoint<Args, Item> {
  name: string;
  Types: { QueryArg: Args; ResultType: Page<Item> };
}

// The generator writes no infinite queries, so this one pages through any generated list endpoint.
const { useListPagesInfiniteQuery } = api.injectEndpoints({
  endpoints: build => ({
    listPages: build.infiniteQuery<Page, ListRequest, string>({
      infiniteQueryOptions: {
        initialPageParam: '',
        getNextPageParam: page => page.nextCursor,
      },
      providesTags: addTagTypes,
      async queryFn({ queryArg, pageParam }, { dispatch, getState }) {
        // All list endpoints take a cursor and return a page, so one stands for their type.
        const endpoint =
          api.endpoints[queryArg.endpointName as 'listMyBookings'];
        const args = { ...queryArg.args, cursor: pageParam || undefined };
        const request = dispatch(
          endpoint.initiate(args, { forceRefetch: true }),
        );
        try {
          const data = await request.unwrap();
          const savedAt = selectSavedAt(
            getState() as RootState,
            request.requestId,
          );
          return { data, meta: { savedAt } };
        } catch (error) {
          return { error: convertToApiError(error) };
        } finally {
          request.unsubscribe();
        }
      },
    }),
  }),
});

export interface PagedQuery<Item> extends QueryStatus {
  /** Undefined until the first page arrives. While new `args` load, it holds the previous items. */
  items: Item[] | undefined;
  hasNextPage: boolean;
  fetchNextPage(): void;
}

/** Example: `usePagedQuery(api.endpoints.listPatients, { organisationId, query })`. */
export function usePagedQuery<Args extends { cursor?: string }, Item>(
  endpoint: ListEndpoint<Args, Item>,
  args: NoInfer<Args>,
): PagedQuery<Item> {
  const result = useListPagesInfiniteQuery({
    endpointName: endpoint.name,
    args,
  });
  const pages = (result.isFetching ? result.data : result.currentData)?.pages;
  const items = useMemo(
    () => pages?.flatMap(page => page.items as Item[]),
    [pages],
  );
  return {
    items,
    error: result.isFetching ? undefined : result.error,
    hasNextPage: result.hasNextPage,
    requestId: result.requestId,
    fulfilledTimeStamp: result.fulfilledTimeStamp,
    refetch: result.refetch,
    fetchNextPage() {
      if (result.hasNextPage && !result.isFetching) {
        result.fetchNextPage();
      }
    },
  };
}
