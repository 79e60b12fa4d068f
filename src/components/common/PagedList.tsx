import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { PagedQuery } from '../../services/api/usePagedQuery';
import { useRefreshControl } from '../../shared/hooks/useRefreshControl';
import { layout, spacing } from '../../styles';
import type { ButtonProps } from './Button';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { FloatingButton } from './FloatingButton';
import { LoadingState } from './LoadingState';
import { QueryView } from './QueryView';
import { SectionTitle } from './SectionTitle';

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  renderItem(item: Item): ReactElement;
  /** An item gets a heading when its title differs from that of the previous item. */
  getSectionTitle?(item: Item): string;
  emptyState: EmptyStateProps;
  /** Floats over the items. In an empty list, it is the default of `emptyState.action`. */
  mainAction?: ButtonProps | false;
  header?: ReactElement;
}

/** A virtualised list that loads its next page on scroll, with pull to refresh. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  getSectionTitle,
  emptyState,
  mainAction,
  header,
}: PagedListProps<Item>) {
  const refreshControl = useRefreshControl(query.refetch);

  function renderCell(item: Item, previousItem: Item | undefined) {
    if (!getSectionTitle) {
      return renderItem(item);
    }
    const title = getSectionTitle(item);
    const startsSection =
      !previousItem || getSectionTitle(previousItem) !== title;
    return (
      <View style={styles.cell}>
        {startsSection && <SectionTitle title={title} />}
        {renderItem(item)}
      </View>
    );
  }

  return (
    <QueryView query={{ ...query, currentData: query.items }}>
      {items => (
        <>
          <FlatList
            data={items}
            renderItem={({ item, index }) => renderCell(item, items[index - 1])}
            ListHeaderComponent={header}
            ListEmptyComponent={
              <EmptyState action={mainAction} {...emptyState} />
            }
            ListFooterComponent={
              query.isFetchingNextPage ? <LoadingState /> : null
            }
            refreshControl={refreshControl}
            keyboardShouldPersistTaps="handled"
            windowSize={7}
            maxToRenderPerBatch={4}
            style={layout.fill}
            contentContainerStyle={layout.scrollContent}
            onEndReached={query.fetchNextPage}
          />
          {mainAction && items.length > 0 && <FloatingButton {...mainAction} />}
        </>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  cell: { gap: spacing.sm },
});
