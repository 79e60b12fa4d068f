import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList, SearchField, Toolbar } from '../../../components/common';
import { useOrganisation } from '../../../contexts/SessionContext';
import { useListCatalogueProductsPages } from '../../../services/api/generatedPages';
import { useRefetchOnFocus } from '../../../shared/hooks/useRefetchOnFocus';
import type { CartStore } from '../../../shared/redux/cartsSlice';
import { CatalogueCard } from './CatalogueCard';

export function CatalogueList({ store }: { store: CartStore }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const products = useListCatalogueProductsPages({
    organisationId: useOrganisation().id,
    id: store.id,
    query,
  });
  useRefetchOnFocus(products.refetch);

  return (
    <>
      <Toolbar>
        <SearchField placeholder={t('products.search')} onSearch={setQuery} />
      </Toolbar>
      <PagedList
        query={products}
        renderItem={product => (
          <CatalogueCard store={store} product={product} />
        )}
        emptyState={{
          icon: query ? 'search-outline' : 'cube-outline',
          message: query
            ? t('common.noMatches')
            : t('products.empty.catalogue'),
        }}
      />
    </>
  );
}
