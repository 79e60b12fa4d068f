import { useState } from 'react';
import { useOrganisation } from '../../../contexts/SessionContext';
import { useListCatalogueCategoriesQuery } from '../../../services/api/generated';
import { useListCatalogueProductsPages } from '../../../services/api/generatedPages';
import { useRefetchOnFocus } from '../../../shared/hooks/useRefetchOnFocus';

export type Catalogue = ReturnType<typeof useCatalogue>;

/** Loads a store's categories, and its products that match the search and the category. */
export function useCatalogue(storeId: string) {
  const [query, setQuery] = useState('');
  const [category, setCategory] = useState<string>();
  const ids = { organisationId: useOrganisation().id, id: storeId };
  const products = useListCatalogueProductsPages({ ...ids, query, category });
  const categories =
    useListCatalogueCategoriesQuery(ids).currentData?.items ?? [];
  useRefetchOnFocus(products.refetch);

  return { products, categories, query, category, setQuery, setCategory };
}
