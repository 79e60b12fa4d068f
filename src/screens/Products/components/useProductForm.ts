import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PhotoValue } from '../../../components/File/PhotoField';
import { getProductPhotoPath } from '../../../components/Product/ProductPhoto';
import { useOrganisation } from '../../../contexts/SessionContext';
import { useToast } from '../../../contexts/ToastContext';
import {
  useCreateProductMutation,
  useUpdateProductMutation,
  type Product,
} from '../../../services/api/generated';
import { isApiError } from '../../../services/axios/apiError';
import { useApiForm } from '../../../shared/hooks/useApiForm';

interface ProductFormValues {
  photo: PhotoValue;
  name: string;
  sku: string;
  price: string;
  stock: string;
  lowStockThreshold: string;
}

const NEW_PRODUCT_VALUES: ProductFormValues = {
  photo: null,
  name: '',
  sku: '',
  price: '',
  stock: '',
  lowStockThreshold: '5',
};

function getFormValues(product: Product): ProductFormValues {
  const { storeId, photoFileId: id, name, sku, price } = product;
  return {
    photo: id ? { id, path: getProductPhotoPath(storeId, id) } : null,
    name,
    sku,
    price,
    stock: String(product.stock),
    lowStockThreshold: String(product.lowStockThreshold),
  };
}

function buildBody({ photo, ...values }: ProductFormValues) {
  return {
    ...values,
    photoFileId: photo?.id ?? null,
    stock: Number(values.stock),
    lowStockThreshold: Number(values.lowStockThreshold),
  };
}

/** Edits `product`, or creates a product when it is undefined. */
export function useProductForm(product: Product | undefined) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const organisationId = useOrganisation().id;
  const [createProduct] = useCreateProductMutation();
  const [updateProduct] = useUpdateProductMutation();
  const [expectedStock, setExpectedStock] = useState(product?.stock);

  /** Sends the stock only when the user edited it, so that an order confirmed meanwhile still counts. */
  async function saveChanges(original: Product, values: ProductFormValues) {
    const { stock, ...details } = buildBody(values);
    const isStockEdited = stock !== original.stock || stock !== expectedStock;
    const body = isStockEdited ? { ...details, stock, expectedStock } : details;
    try {
      await updateProduct({ organisationId, id: original.id, body }).unwrap();
    } catch (error) {
      // The error message shows the current stock, so the next save may replace it.
      if (isApiError(error) && error.code === 'stock_changed') {
        setExpectedStock(Number(error.params?.stock));
      }
      throw error;
    }
  }

  return useApiForm({
    defaultValues: product ? getFormValues(product) : NEW_PRODUCT_VALUES,
    fieldNames: { photoFileId: 'photo' },
    async onSubmit(values, idempotency) {
      if (product) {
        await saveChanges(product, values);
      } else {
        const body = buildBody(values);
        await createProduct({ organisationId, ...idempotency, body }).unwrap();
      }
      showToast(t('products.saved'));
      navigation.goBack();
    },
  });
}
