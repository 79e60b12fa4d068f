import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRefreshControl } from '../../shared/hooks/useRefreshControl';
import { sizes, spacing } from '../../styles';
import { AnchoredList } from './AnchoredList';
import type { ButtonProps } from './Button';
import { CardSegment } from './CardSegment';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { FloatingButton } from './FloatingButton';
import { ScrollContent } from './ScrollContent';
import { SectionTitle } from './SectionTitle';

export interface VirtualListProps<Item> {
  items: Item[];
  renderItem(item: Item): ReactElement;
  /** An item gets a heading when its title differs from that of the previous item. */
  getSectionTitle?(item: Item): string;
  /** A total beside the heading of the section that starts with `item`. */
  getSectionValue?(item: Item): string | undefined;
  /** A text button beside the first heading. */
  firstSectionAction?: ButtonProps;
  /** Draws the rows of a section, such as DenseRows, on one card with dividers. */
  isDense?: boolean;
  /** Lets a mounted row show another item, which scrolls faster but would carry a row's state over. */
  hasStatelessRows?: boolean;
  emptyState: EmptyStateProps;
  /** Floats over the items. In an empty list, it is the default of `emptyState.action`. */
  mainAction?: ButtonProps | false;
  header?: ReactElement;
  footer?: ReactElement;
  onRefresh(): Promise<unknown>;
  onEndReached?(): void;
}

function getItemKey(item: { id: string }): string {
  return item.id;
}

function Separator() {
  return <View style={styles.separator} />;
}

/** A list that mounts only the rows near the viewport, with pull to refresh. */
export function VirtualList<Item extends { id: string }>({
  items,
  renderItem,
  getSectionTitle,
  getSectionValue,
  firstSectionAction,
  isDense,
  hasStatelessRows,
  emptyState,
  mainAction,
  header,
  footer,
  onRefresh,
  onEndReached,
}: VirtualListProps<Item>) {
  const refreshControl = useRefreshControl(onRefresh);

  function isSectionBoundary(index: number): boolean {
    const [previousItem, item] = [items[index - 1], items[index]];
    return (
      !previousItem ||
      !item ||
      getSectionTitle?.(previousItem) !== getSectionTitle?.(item)
    );
  }

  function renderCell(item: Item, index: number) {
    const isFirst = isSectionBoundary(index);
    const title = isFirst ? getSectionTitle?.(item) : undefined;
    return (
      <View key={hasStatelessRows ? undefined : item.id} style={styles.cell}>
        {title !== undefined && (
          <SectionTitle
            title={title}
            value={getSectionValue?.(item)}
            action={index === 0 && firstSectionAction}
          />
        )}
        {isDense ? (
          <CardSegment isFirst={isFirst} isLast={isSectionBoundary(index + 1)}>
            {renderItem(item)}
          </CardSegment>
        ) : (
          renderItem(item)
        )}
      </View>
    );
  }

  if (items.length === 0) {
    return (
      <ScrollContent onRefresh={onRefresh}>
        {header}
        <EmptyState action={mainAction} {...emptyState} />
      </ScrollContent>
    );
  }
  return (
    <>
      <AnchoredList
        data={items}
        keyExtractor={getItemKey}
        renderItem={({ item, index }) => renderCell(item, index)}
        ItemSeparatorComponent={isDense ? undefined : Separator}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
        ListFooterComponent={footer}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        onEndReachedThreshold={2}
        onEndReached={onEndReached}
      />
      {mainAction && <FloatingButton {...mainAction} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg, paddingBottom: sizes.floatingButtonInset },
  header: { paddingBottom: spacing.md },
  cell: { gap: spacing.sm },
  separator: { height: spacing.md },
});
