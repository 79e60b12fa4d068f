import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  BottomSheet,
  Button,
  FieldFrame,
  ListRow,
} from '../../../components/common';
import { QuantityControl } from '../../../components/Order/QuantityControl';
import type { PartnerReference } from '../../../components/Partner/PartnerField';
import { MAX_ORDER_LINE_COUNT } from '../../../components/Product/limits';
import { ProductSearch } from '../../../components/Product/ProductSearch';
import { useOrganisation } from '../../../contexts/SessionContext';
import type { Product } from '../../../services/api/generated';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import type { CartLine } from '../../../shared/redux/cartsSlice';
import { formatMoney } from '../../../utils/money';

export interface CustomerOrderValues {
  customer: PartnerReference;
  lines: CartLine[];
  note: string;
}

export function OrderLinesField({
  control,
}: {
  control: Control<CustomerOrderValues>;
}) {
  const { t } = useTranslation();
  const store = useOrganisation();
  const sheet = useDisclosure();
  const { field, fieldState } = useController({
    control,
    name: 'lines',
    rules: { validate: value => value.length > 0 || t('orders.linesRequired') },
  });
  const lines = field.value;
  const label = t('navigation.tabs.Products');

  function changeQty(productId: string, qty: number) {
    field.onChange(
      lines
        .map(line => (line.productId === productId ? { ...line, qty } : line))
        .filter(line => line.qty > 0),
    );
  }

  function addProduct({ id: productId, name, price: unitPrice }: Product) {
    sheet.close();
    if (!lines.some(line => line.productId === productId)) {
      field.onChange([...lines, { productId, name, qty: 1, unitPrice }]);
    }
  }

  return (
    <FieldFrame
      fieldRef={field.ref}
      label={label}
      errorMessage={fieldState.error?.message}
    >
      {lines.map(({ productId, name, qty, unitPrice }) => (
        <ListRow
          key={productId}
          title={name}
          subtitle={t('orders.cart.each', {
            price: formatMoney(unitPrice, store),
          })}
          trailing={
            <QuantityControl
              name={name}
              qty={qty}
              onChange={nextQty => changeQty(productId, nextQty)}
            />
          }
        />
      ))}
      <Button
        variant="outline"
        icon="add"
        label={t('orders.addProduct')}
        isDisabled={lines.length >= MAX_ORDER_LINE_COUNT}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <BottomSheet title={label} hasList onClose={sheet.close}>
          <ProductSearch onSelect={addProduct} />
        </BottomSheet>
      )}
    </FieldFrame>
  );
}
