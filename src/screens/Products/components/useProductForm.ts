import { useNavigation } from '@react-navigation/native';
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
import { useApiForm } from '../../../shared/hooks/useApiForm';

interface ProductFormValues {
  photo: PhotoValue;
  name: string;
  sku: string;
  category: string;
  price: string;
  stock: string;
  lowStockThreshold: string;
}

const NEW_PRODUCT_VALUES: ProductFormValues = {
  photo: null,
  name: '',
  sku: '',
  category: '',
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
    category: product.category ?? '',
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
  const form = useApiForm({
    record: product,
    defaultValues: product ? getFormValues(product) : NEW_PRODUCT_VALUES,
    fieldNames: { photoFileId: 'photo' },
    async onSubmit(values, idempotency) {
      if (product) {
        // The server checks expectedStock only when the user has edited the stock.
        const expectedStock = Number(form.loadedValues.stock);
        await updateProduct({
          organisationId,
          id: product.id,
          ...idempotency,
          body: { ...form.getChanges(buildBody), expectedStock },
        }).unwrap();
      } else {
        const body = buildBody(values);
        await createProduct({ organisationId, ...idempotency, body }).unwrap();
      }
      showToast(t('products.saved'));
      navigation.goBack();
    },
  });
  return form;
}
