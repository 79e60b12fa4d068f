import { useTranslation } from 'react-i18next';
import {
  AppText,
  Banner,
  Card,
  Divider,
  InfoRow,
  Stepper,
} from '../../../components/common';
import { useOrganisation } from '../../../contexts/SessionContext';
import type { Order, OrderStatus } from '../../../services/api/generated';
import { formatInstantDateTime } from '../../../utils/dates';

const STEPS: OrderStatus[] = ['new', 'confirmed', 'shipped', 'delivered'];

const EVENTS = [
  'createdAt',
  'confirmedAt',
  'shippedAt',
  'deliveredAt',
  'cancelledAt',
] as const;

export function OrderProgress({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { timeZone } = useOrganisation();

  function formatEventTime(instant: string | null) {
    return instant && formatInstantDateTime(instant, timeZone);
  }

  return (
    <Card>
      {order.cancelledBy ? (
        <Banner
          tone="danger"
          icon="close-circle-outline"
          message={t(`orders.cancelledBy.${order.cancelledBy}`)}
        />
      ) : (
        <Stepper
          labels={STEPS.map(status => t(`orders.statuses.${status}`))}
          currentIndex={STEPS.indexOf(order.status)}
        />
      )}
      {order.cancellationReason !== null && (
        <AppText>{order.cancellationReason}</AppText>
      )}
      <Divider />
      {EVENTS.map(event => (
        <InfoRow
          key={event}
          label={t(`orders.events.${event}`)}
          value={formatEventTime(order[event])}
        />
      ))}
    </Card>
  );
}
