import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useOrganisation } from '../../contexts/SessionContext';
import {
  useListPriceListItemsQuery,
  type PriceListItem,
} from '../../services/api/generated';
import { useRefreshControl } from '../../shared/hooks/useRefreshControl';
import { layout } from '../../styles';
import { matchesSearch } from '../../utils/text';
import {
  EmptyState,
  FloatingButton,
  ListCard,
  QueryView,
  SearchField,
  Toolbar,
  type EmptyStateProps,
} from '../common';
import { PriceListRow } from './PriceListRow';

interface PriceListProps {
  emptyMessage: string;
  addAction?: EmptyStateProps['action'];
  onPressItem?(item: PriceListItem): void;
}

/** The clinic's procedures and prices, with a search field. */
export function PriceList({
  emptyMessage,
  addAction,
  onPressItem,
}: PriceListProps) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const priceListQuery = useListPriceListItemsQuery({
    organisationId: useOrganisation().id,
  });
  const refreshControl = useRefreshControl(priceListQuery.refetch);

  return (
    <QueryView query={priceListQuery}>
      {({ items }) =>
        items.length === 0 ? (
          <EmptyState
            icon="pricetags-outline"
            message={emptyMessage}
            action={addAction}
          />
        ) : (
          <>
            <Toolbar>
              <SearchField
                placeholder={t('plans.priceList.search')}
                onSearch={setQuery}
              />
            </Toolbar>
            <FlatList
              data={items.filter(item => matchesSearch(item.procedure, query))}
              renderItem={({ item }) => (
                <ListCard>
                  <PriceListRow item={item} onPress={onPressItem} />
                </ListCard>
              )}
              ListEmptyComponent={
                <EmptyState
                  icon="search-outline"
                  message={t('common.noMatches')}
                />
              }
              refreshControl={refreshControl}
              keyboardShouldPersistTaps="handled"
              style={layout.fill}
              contentContainerStyle={layout.scrollContent}
            />
            {addAction && <FloatingButton {...addAction} />}
          </>
        )
      }
    </QueryView>
  );
}
