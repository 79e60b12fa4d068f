import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FilterChips,
  PagedList,
  SearchField,
  Toolbar,
  type EmptyStateProps,
} from '../../components/common';
import { useImportAction } from '../../components/Import/useImportAction';
import { RestockSheet } from '../../components/Product/RestockSheet';
import { TabScreen } from '../../components/Workspace/TabScreen';
import { useOrganisation } from '../../contexts/SessionContext';
import { enumValues } from '../../services/api/generatedConstraints';
import { useListProductsPages } from '../../services/api/generatedPages';
import { useSelectedItem } from '../../shared/hooks/useSelectedItem';
import { ProductRow } from './components/ProductRow';

const STOCK_LEVELS = enumValues.StockLevel;

export function ProductsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [query, setQuery] = useState('');
  const [stockLevel, setStockLevel] = useState<(typeof STOCK_LEVELS)[number]>();
  const products = useListProductsPages({
    organisationId: useOrganisation().id,
    query,
    stockLevel,
  });
  const [productToRestock, setProductToRestock] = useSelectedItem(
    products.items,
    'id',
  );
  const importAction = useImportAction('products');
  const newProductAction = {
    label: t('products.new'),
    onPress: () => navigation.navigate('ProductForm', {}),
  };

  function getEmptyState(): EmptyStateProps {
    if (query) {
      return {
        icon: 'search-outline',
        message: t('common.noMatches'),
      };
    }
    if (stockLevel) {
      return {
        icon: 'checkmark-done-outline',
        message: t(`products.empty.${stockLevel}`),
        action: false,
      };
    }
    return {
      icon: 'cube-outline',
      message: t('products.empty.all'),
      secondaryAction: importAction,
    };
  }

  return (
    <TabScreen title={t('navigation.tabs.Products')}>
      <Toolbar>
        <SearchField placeholder={t('products.search')} onSearch={setQuery} />
        <FilterChips
          options={STOCK_LEVELS.map(value => ({
            value,
            label: t(`products.stockLevels.${value}`),
          }))}
          value={stockLevel}
          onChange={setStockLevel}
        />
      </Toolbar>
      <PagedList
        isDense
        query={products}
        renderItem={product => (
          <ProductRow
            product={product}
            onRestock={() => setProductToRestock(product)}
          />
        )}
        mainAction={newProductAction}
        emptyState={getEmptyState()}
      />
      {productToRestock && (
        <RestockSheet
          product={productToRestock}
          onClose={() => setProductToRestock(undefined)}
        />
      )}
    </TabScreen>
  );
}
