import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOrganisation } from '../../contexts/SessionContext';
import type { Product } from '../../services/api/generated';
import { useListProductsPages } from '../../services/api/generatedPages';
import { formatMoney } from '../../utils/money';
import { joinDetails } from '../../utils/text';
import { ListRow, PagedList, SearchField, Toolbar } from '../common';
import { ProductPhoto } from './ProductPhoto';

/** The searchable list of a store's own products, for a sheet. */
export function ProductSearch({
  onSelect,
}: {
  onSelect(product: Product): void;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const organisation = useOrganisation();
  const [query, setQuery] = useState('');
  const products = useListProductsPages({
    organisationId: organisation.id,
    query,
  });

  return (
    <>
      <Toolbar>
        <SearchField placeholder={t('products.search')} onSearch={setQuery} />
      </Toolbar>
      <PagedList
        query={products}
        renderItem={product => (
          <ListRow
            leading={<ProductPhoto fileId={product.photoFileId} size={44} />}
            title={product.name}
            subtitle={joinDetails(
              formatMoney(product.price, organisation),
              t('products.inStock', { stock: product.stock }),
            )}
            onPress={() => onSelect(product)}
          />
        )}
        emptyState={{
          icon: 'cube-outline',
          message: query ? t('common.noMatches') : t('products.empty.all'),
          action: {
            label: t('products.new'),
            onPress: () => navigation.navigate('ProductForm', {}),
          },
        }}
      />
    </>
  );
}
