import { useTranslation } from 'react-i18next';
import { useOrganisation } from '../../contexts/SessionContext';
import { useToast } from '../../contexts/ToastContext';
import {
  useRestockProductMutation,
  type Product,
} from '../../services/api/generated';
import { inputLimits } from '../../services/api/generatedConstraints';
import { useApiForm } from '../../shared/hooks/useApiForm';
import { FormSheet, IntegerField, ListRow } from '../common';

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
        min={inputLimits.restockProduct.qty.minimum}
        max={inputLimits.restockProduct.qty.maximum}
        isRequired
      />
    </FormSheet>
  );
}
