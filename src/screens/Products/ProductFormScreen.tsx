import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AmountField,
  Card,
  Columns,
  FormScreen,
  IntegerField,
  LoadingScreen,
  TextField,
} from '../../components/common';
import { PhotoField } from '../../components/File/PhotoField';
import { useOrganisation } from '../../contexts/SessionContext';
import type { RootScreenProps } from '../../routes/types';
import { useGetProductQuery, type Product } from '../../services/api/generated';
import { inputLimits } from '../../services/api/generatedConstraints';
import { isAwaitingData } from '../../services/api/queryStatus';
import { CategoryField } from './components/CategoryField';
import { ProductMenu } from './components/ProductMenu';
import { useProductForm } from './components/useProductForm';

function ProductForm({ product }: { product: Product | undefined }) {
  const { t } = useTranslation();
  const organisation = useOrganisation();
  const navigation = useNavigation();
  const form = useProductForm(product);
  const { control } = form;
  const [isDeleted, setIsDeleted] = useState(false);

  // Navigates back after the reset has rendered, because a dirty form requests confirmation before it closes.
  useEffect(() => {
    if (isDeleted) {
      navigation.goBack();
    }
  }, [isDeleted, navigation]);

  function handleDeleted() {
    form.reset();
    setIsDeleted(true);
  }

  return (
    <FormScreen
      title={product ? t('products.edit') : t('products.new')}
      actions={
        product && <ProductMenu product={product} onDeleted={handleDeleted} />
      }
      form={form}
    >
      <Card>
        <PhotoField
          control={control}
          name="photo"
          label={t('products.photo')}
        />
        <TextField
          control={control}
          name="name"
          label={t('common.name')}
          maxLength={inputLimits.createProduct.name.maxLength}
          isRequired
        />
        <TextField
          control={control}
          name="sku"
          label={t('products.sku')}
          hint={t('products.skuHint')}
          maxLength={inputLimits.createProduct.sku.maxLength}
          autoCapitalize="characters"
          autoCorrect={false}
          isLtr
          isRequired
        />
        <CategoryField form={form} />
        <AmountField
          control={control}
          name="price"
          label={t('common.price')}
          currencyFormat={organisation}
          isRequired
        />
        <Columns>
          <IntegerField
            control={control}
            name="stock"
            label={t('products.stock')}
            min={inputLimits.createProduct.stock.minimum}
            max={inputLimits.createProduct.stock.maximum}
            isRequired
          />
          <IntegerField
            control={control}
            name="lowStockThreshold"
            label={t('products.lowStockThreshold')}
            min={inputLimits.createProduct.lowStockThreshold.minimum}
            max={inputLimits.createProduct.lowStockThreshold.maximum}
            isRequired
          />
        </Columns>
      </Card>
    </FormScreen>
  );
}

export function ProductFormScreen({ route }: RootScreenProps<'ProductForm'>) {
  const { t } = useTranslation();
  const organisationId = useOrganisation().id;
  const { productId } = route.params;
  const productQuery = useGetProductQuery(
    productId ? { organisationId, id: productId } : skipToken,
  );
  return isAwaitingData(productQuery) ? (
    <LoadingScreen title={t('products.edit')} query={productQuery} />
  ) : (
    <ProductForm product={productQuery.currentData} />
  );
}
