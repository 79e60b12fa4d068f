import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOrganisation } from '../../contexts/SessionContext';
import type { Order } from '../../services/api/generated';
import { layout } from '../../styles';
import { formatInstantDate } from '../../utils/dates';
import { formatMoney } from '../../utils/money';
import { joinDetails } from '../../utils/text';
import {
  AppText,
  Card,
  CardLink,
  Divider,
  InfoRow,
  ListRow,
  Row,
} from '../common';
import { formatPartnerName } from '../Partner/partnerNames';
import { OrderBadge } from './OrderBadge';
import { isShortOfStock } from './stockShortage';

const PREVIEW_LINE_COUNT = 3;

/** `children` are the card's buttons. */
export function OrderCard({
  order,
  children,
}: PropsWithChildren<{ order: Order }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { type, timeZone } = useOrganisation();
  const { number, lines } = order;
  const hiddenLineCount = lines.length - PREVIEW_LINE_COUNT;

  return (
    <Card>
      <CardLink
        onPress={() =>
          navigation.navigate('OrderDetail', { orderId: order.id })
        }
      >
        <ListRow
          title={formatPartnerName(
            type === 'store' ? order.clinic.name : order.store.name,
          )}
          subtitle={joinDetails(
            t('orders.shortNumber', { number }),
            formatInstantDate(order.createdAt, timeZone),
            order.groupBuyId && t('groupBuys.title'),
          )}
          trailing={<OrderBadge status={order.status} />}
        />
        <Divider />
        <View>
          {lines.slice(0, PREVIEW_LINE_COUNT).map(line => (
            <Row key={line.sku}>
              <AppText
                color="textSecondary"
                numberOfLines={1}
                style={layout.fill}
              >
                {line.name}
              </AppText>
              <AppText variant="label">
                {t('orders.times', { qty: line.qty })}
              </AppText>
            </Row>
          ))}
          {hiddenLineCount > 0 && (
            <AppText variant="caption" color="textSecondary">
              {t('orders.moreLines', { count: hiddenLineCount })}
            </AppText>
          )}
          {lines.some(line => isShortOfStock(order, line)) && (
            <AppText variant="badge" color="danger">
              {t('orders.shortOfStock')}
            </AppText>
          )}
        </View>
        <InfoRow
          icon="cash-outline"
          label={t('orders.total')}
          value={formatMoney(order.total, order)}
        />
      </CardLink>
      {children}
    </Card>
  );
}
