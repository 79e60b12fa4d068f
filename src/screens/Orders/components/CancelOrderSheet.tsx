import { useTranslation } from 'react-i18next';
import { AppText, FormSheet, TextField } from '../../../components/common';
import { useOrganisation } from '../../../contexts/SessionContext';
import { useToast } from '../../../contexts/ToastContext';
import {
  useChangeOrderStatusMutation,
  type Order,
} from '../../../services/api/generated';
import { inputLimits } from '../../../services/api/generatedConstraints';
import { useApiForm } from '../../../shared/hooks/useApiForm';

interface CancelOrderSheetProps {
  order: Order;
  onClose(): void;
}

export function CancelOrderSheet({ order, onClose }: CancelOrderSheetProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const organisation = useOrganisation();
  const [changeStatus] = useChangeOrderStatusMutation();
  const { id, number, status } = order;
  const { name } = organisation.type === 'store' ? order.clinic : order.store;

  const consequences = [
    order.customerId === null && t('orders.cancelNotice', { name }),
    status === 'confirmed' &&
      order.priceRequestId === null &&
      t('orders.cancelReturnsStock'),
    t('orders.cancelIsFinal'),
  ];

  const form = useApiForm({
    record: order,
    defaultValues: { cancellationReason: '' },
    async onSubmit(values, idempotency) {
      await changeStatus({
        organisationId: organisation.id,
        id,
        ...idempotency,
        body: { status: 'cancelled', ...values, version: form.loadedVersion },
      }).unwrap();
      showToast(t('orders.stepsDone.cancelled', { number }));
      onClose();
    },
  });

  return (
    <FormSheet
      title={t('orders.cancelTitle', { number })}
      form={form}
      submitLabel={t('orders.cancel')}
      isDestructive
      onClose={onClose}
    >
      <AppText>{consequences.filter(Boolean).join(' ')}</AppText>
      <TextField
        control={form.control}
        name="cancellationReason"
        label={t('orders.optionalReason')}
        maxLength={inputLimits.changeOrderStatus.cancellationReason.maxLength}
        multiline
      />
    </FormSheet>
  );
}
