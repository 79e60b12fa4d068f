import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOrganisation } from '../../contexts/SessionContext';
import {
  useListPriceListItemsQuery,
  type PriceListItem,
} from '../../services/api/generated';
import { matchesSearch } from '../../utils/text';
import {
  EmptyState,
  QueryView,
  SearchField,
  Toolbar,
  VirtualList,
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
            <VirtualList
              isDense
              hasStatelessRows
              items={items.filter(item => matchesSearch(item.procedure, query))}
              renderItem={item => (
                <PriceListRow item={item} onPress={onPressItem} />
              )}
              emptyState={{
                icon: 'search-outline',
                message: t('common.noMatches'),
              }}
              mainAction={addAction}
              onRefresh={priceListQuery.refetch}
            />
          </>
        )
      }
    </QueryView>
  );
}
