import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useOrganisation } from '../../contexts/SessionContext';
import type { Order, OrderStatus } from '../../services/api/generated';
import type { ColorName } from '../../styles';
import { formatShortDate, getLocalDate } from '../../utils/dates';
import { formatMoney } from '../../utils/money';
import { joinDetails } from '../../utils/text';
import { DenseRow, type DenseRowProps } from '../common';
import { formatPartnerName } from '../Partner/partnerNames';
import { isShortOfStock } from './stockShortage';

const STATUS_COLORS: Record<OrderStatus, ColorName> = {
  new: 'warning',
  confirmed: 'primary',
  shipped: 'primary',
  delivered: 'success',
  cancelled: 'danger',
};

interface OrderRowProps extends Pick<DenseRowProps, 'action'> {
  order: Order;
}

export function OrderRow({ order, action }: OrderRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { type, timeZone } = useOrganisation();
  const { number, status, lines } = order;
  return (
    <DenseRow
      title={formatPartnerName(
        type === 'store' ? order.clinic.name : order.store.name,
      )}
      subtitle={joinDetails(
        t('orders.shortNumber', { number }),
        formatShortDate(getLocalDate(order.createdAt, timeZone), timeZone),
        lines.length === 1
          ? lines[0]?.name
          : t('orders.cart.productCount', { count: lines.length }),
      )}
      alert={
        lines.some(line => isShortOfStock(order, line))
          ? t('orders.shortOfStock')
          : undefined
      }
      value={formatMoney(order.total, order)}
      caption={t(`orders.statuses.${status}`)}
      captionColor={STATUS_COLORS[status]}
      action={action}
      onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
    />
  );
}
