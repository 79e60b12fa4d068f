import { useTranslation } from 'react-i18next';
import {
  FilterChips,
  PagedList,
  SearchField,
  Toolbar,
} from '../../../components/common';
import type { CartStore } from '../../../shared/redux/cartsSlice';
import { CatalogueRow } from './CatalogueRow';
import type { Catalogue } from './useCatalogue';

interface CatalogueListProps {
  store: CartStore;
  catalogue: Catalogue;
}

export function CatalogueList({
  store,
  catalogue: { products, categories, query, category, setQuery, setCategory },
}: CatalogueListProps) {
  const { t } = useTranslation();
  const isFiltered = query !== '' || category !== undefined;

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
