import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import type { PagedQuery } from '../../services/api/usePagedQuery';
import { useRefreshControl } from '../../shared/hooks/useRefreshControl';
import { layout } from '../../styles';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { LoadingState } from './LoadingState';
import { QueryView } from './QueryView';

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  /** `previousItem` lets a row start a group, such as a new day. */
  renderItem(item: Item, previousItem: Item | undefined): ReactElement;
  emptyState: EmptyStateProps;
  header?: ReactElement;
}

/** A virtualised list that loads its next page on scroll, with pull to refresh. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  emptyState,
  header,
}: PagedListProps<Item>) {
  const refreshControl = useRefreshControl(query.refetch);
  return (
    <QueryView query={{ ...query, currentData: query.items }}>
      {items => (
        <FlatList
          data={items}
          renderItem={({ item, index }) => renderItem(item, items[index - 1])}
          ListHeaderComponent={header}
          ListEmptyComponent={<EmptyState {...emptyState} />}
          ListFooterComponent={
            query.isFetchingNextPage ? <LoadingState /> : null
          }
          refreshControl={refreshControl}
          keyboardShouldPersistTaps="handled"
          windowSize={7}
          style={layout.fill}
          contentContainerStyle={layout.scrollContent}
          onEndReached={query.fetchNextPage}
        />
      )}
    </QueryView>
  );
}
