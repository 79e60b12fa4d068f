import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  BottomSheet,
  FieldFrame,
  ListRow,
  PagedList,
  PickerBox,
  SearchField,
  Toolbar,
  type FieldProps,
} from '../../../components/common';
import { ProductPhoto } from '../../../components/Product/ProductPhoto';
import { useOrganisation } from '../../../contexts/SessionContext';
import type { Product } from '../../../services/api/generated';
import { useListProductsPages } from '../../../services/api/generatedPages';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import { formatMoney } from '../../../utils/money';
import { joinDetails } from '../../../utils/text';

function ProductSearch({ onSelect }: { onSelect(product: Product): void }) {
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

/** The form value is one of the store's products, or null. A product is required. */
export function ProductField<Values extends FieldValues>({
  control,
  name,
  label,
}: Pick<FieldProps<Values>, 'control' | 'name' | 'label'>) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const { field, fieldState } = useController({
    control,
    name,
    rules: { required: t('common.fieldErrors.required') },
  });
  const selectedProduct: Product | null = field.value;

  function selectProduct(product: Product) {
    sheet.close();
    field.onChange(product);
  }

  return (
    <FieldFrame
      fieldRef={field.ref}
      label={label}
      errorMessage={fieldState.error?.message}
    >
      <PickerBox
        label={label}
        text={selectedProduct?.name}
        hasError={fieldState.invalid}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <BottomSheet title={label} hasList onClose={sheet.close}>
          <ProductSearch onSelect={selectProduct} />
        </BottomSheet>
      )}
    </FieldFrame>
  );
}
