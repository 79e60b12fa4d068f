import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FilterChips,
  PagedList,
  SearchField,
  Toolbar,
} from '../../../components/common';
import { useOrganisation } from '../../../contexts/SessionContext';
import { useListCatalogueCategoriesQuery } from '../../../services/api/generated';
import { useListCatalogueProductsPages } from '../../../services/api/generatedPages';
import { useRefetchOnFocus } from '../../../shared/hooks/useRefetchOnFocus';
import type { CartStore } from '../../../shared/redux/cartsSlice';
import { CatalogueRow } from './CatalogueRow';

export function CatalogueList({ store }: { store: CartStore }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [category, setCategory] = useState<string>();
  const ids = { organisationId: useOrganisation().id, id: store.id };
  const products = useListCatalogueProductsPages({ ...ids, query, category });
  const categories =
    useListCatalogueCategoriesQuery(ids).currentData?.items ?? [];
  const isFiltered = query !== '' || category !== undefined;
  useRefetchOnFocus(products.refetch);

  return (
    <>
      <Toolbar>
        <SearchField placeholder={t('products.search')} onSearch={setQuery} />
        {categories.length > 0 && (
          <FilterChips
            options={categories.map(({ name }) => ({
              value: name,
              label: name,
            }))}
            value={category}
            onChange={setCategory}
          />
        )}
      </Toolbar>
      <PagedList
        isDense
        query={products}
        renderItem={product => <CatalogueRow store={store} product={product} />}
        emptyState={{
          icon: isFiltered ? 'search-outline' : 'cube-outline',
          message: isFiltered
            ? t('common.noMatches')
            : t('products.empty.catalogue'),
        }}
      />
    </>
  );
}
