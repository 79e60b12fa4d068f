import { useTranslation } from 'react-i18next';
import { useOrganisation } from '../../contexts/SessionContext';
import { useToast } from '../../contexts/ToastContext';
import {
  useRestockProductMutation,
  type Product,
} from '../../services/api/generated';
import { useApiForm } from '../../shared/hooks/useApiForm';
import { FormSheet, IntegerField, ListRow } from '../common';
import { MAX_STOCK } from './limits';

interface RestockSheetProps {
  product: Pick<Product, 'id' | 'name' | 'stock'>;
  onClose(): void;
}

export function RestockSheet({ product, onClose }: RestockSheetProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const organisation = useOrganisation();
  const [restockProduct] = useRestockProductMutation();

  const form = useApiForm({
    defaultValues: { qty: '' },
    async onSubmit({ qty }, idempotency) {
      const { stock } = await restockProduct({
        organisationId: organisation.id,
        id: product.id,
        ...idempotency,
        body: { qty: Number(qty) },
      }).unwrap();
      showToast(t('products.restocked', { stock }));
      onClose();
    },
  });

  return (
    <FormSheet
      title={t('products.restock')}
      form={form}
      submitLabel={t('common.add')}
      onClose={onClose}
    >
      <ListRow
        icon="cube-outline"
        title={product.name}
        subtitle={t('products.inStock', { stock: product.stock })}
      />
      <IntegerField
        control={form.control}
        name="qty"
        label={t('products.receivedQty')}
        min={1}
        max={MAX_STOCK}
        isRequired
      />
    </FormSheet>
  );
}
