import type { PagedQuery } from '../../services/api/usePagedQuery';
import { LoadingState } from './LoadingState';
import { QueryView } from './QueryView';
import { VirtualList, type VirtualListProps } from './VirtualList';

interface PagedListProps<Item> extends Omit<
  VirtualListProps<Item>,
  'items' | 'footer' | 'onRefresh' | 'onEndReached'
> {
  query: PagedQuery<Item>;
}

/** A VirtualList that loads the next page of `query` on scroll. */
export function PagedList<Item extends { id: string }>({
  query,
  ...listProps
}: PagedListProps<Item>) {
  return (
    <QueryView query={{ ...query, currentData: query.items }}>
      {items => (
        <VirtualList
          {...listProps}
          items={items}
          footer={
            query.hasNextPage && !query.error ? <LoadingState /> : undefined
          }
          onRefresh={query.refetch}
          onEndReached={query.fetchNextPage}
        />
      )}
    </QueryView>
  );
}
