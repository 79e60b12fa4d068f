import { useTranslation } from 'react-i18next';
import type { OrderStatus } from '../../services/api/generated';
import type { Tone } from '../../styles';
import { StatusBadge } from '../common';

const ORDER_TONES: Record<OrderStatus, Tone> = {
  new: 'warning',
  confirmed: 'info',
  shipped: 'info',
  delivered: 'success',
  cancelled: 'danger',
};

export function OrderBadge({ status }: { status: OrderStatus }) {
  const { t } = useTranslation();
  return (
    <StatusBadge
      label={t(`orders.statuses.${status}`)}
      tone={ORDER_TONES[status]}
    />
  );
}
