import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, FormScreen, TextField } from '../../components/common';
import { CustomerField } from '../../components/Customer/CustomerField';
import { sumLines } from '../../components/Order/cart';
import { NO_PARTNER } from '../../components/Partner/PartnerField';
import { useOrganisation } from '../../contexts/SessionContext';
import { useToast } from '../../contexts/ToastContext';
import type { RootScreenProps } from '../../routes/types';
import { useCreateOrderMutation } from '../../services/api/generated';
import { inputLimits } from '../../services/api/generatedConstraints';
import { useApiForm } from '../../shared/hooks/useApiForm';
import { formatMoney } from '../../utils/money';
import { joinDetails } from '../../utils/text';
import {
  OrderLinesField,
  type CustomerOrderValues,
} from './components/OrderLinesField';

/** A store enters the order of a customer that has not joined. */
export function CustomerOrderScreen({
  navigation,
}: RootScreenProps<'CustomerOrder'>) {
  const { t } = useTranslation();
  const showToast = useToast();
  const store = useOrganisation();
  const [createOrder] = useCreateOrderMutation();

  const form = useApiForm<CustomerOrderValues>({
    defaultValues: { customer: NO_PARTNER, lines: [], note: '' },
    async onSubmit({ customer, lines, note }, idempotency) {
      const order = await createOrder({
        organisationId: store.id,
        ...idempotency,
        body: {
          customerId: customer.id,
          lines: lines.map(({ productId, qty }) => ({ productId, qty })),
          note,
        },
      }).unwrap();
      navigation.replace('OrderDetail', { orderId: order.id });
      showToast(t('common.saved'));
    },
  });
  const { control } = form;
  const total = sumLines(useWatch({ control, name: 'lines' }));

  return (
    <FormScreen
      title={t('orders.new')}
      form={form}
      submitLabel={joinDetails(
        t('common.save'),
        total.gt(0) && formatMoney(total, store),
      )}
    >
      <Card>
        <CustomerField control={control} name="customer" />
      </Card>
      <Card>
        <OrderLinesField control={control} />
      </Card>
      <Card>
        <TextField
          control={control}
          name="note"
          label={t('orders.customerNote')}
          maxLength={inputLimits.createOrder.note.maxLength}
          multiline
        />
      </Card>
    </FormScreen>
  );
}
