import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AmountField,
  Card,
  Columns,
  FormScreen,
  IntegerField,
  TextField,
} from '../../components/common';
import { PhotoField } from '../../components/File/PhotoField';
import { useOrganisation } from '../../contexts/SessionContext';
import type { RootScreenProps } from '../../routes/types';
import { inputLimits } from '../../services/api/generatedConstraints';
import { ProductMenu } from './components/ProductMenu';
import { useProductForm } from './components/useProductForm';

export function ProductFormScreen({
  route,
  navigation,
}: RootScreenProps<'ProductForm'>) {
  const { t } = useTranslation();
  const organisation = useOrganisation();
  const { product } = route.params;
  const form = useProductForm(product);
  const { control } = form;
  const [isDeleted, setIsDeleted] = useState(false);

  // Leaves once the reset has rendered, because a form with changes asks before it closes.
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
