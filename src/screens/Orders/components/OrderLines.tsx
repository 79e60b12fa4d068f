import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Banner,
  Card,
  Divider,
  InfoRow,
  ListRow,
} from '../../../components/common';
import { getLineTotal } from '../../../components/Order/cart';
import { isShortOfStock } from '../../../components/Order/stockShortage';
import { RestockSheet } from '../../../components/Product/RestockSheet';
import type { Order, OrderLine } from '../../../services/api/generated';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import { formatAmount, formatMoney } from '../../../utils/money';
import { isolateLtr, joinDetails } from '../../../utils/text';

function ShortageBanner({ line }: { line: OrderLine }) {
  const { t } = useTranslation();
  const restockSheet = useDisclosure();
  if (!line.productId) {
    return <Banner tone="warning" message={t('orders.productDeleted')} />;
  }
  const product = {
    id: line.productId,
    name: line.name,
    stock: line.stock ?? 0,
  };
  return (
    <>
      <Banner
        tone="warning"
        message={t('orders.shortage', { qty: line.qty, stock: product.stock })}
        action={{ label: t('products.restock'), onPress: restockSheet.open }}
      />
      {restockSheet.isOpen && (
        <RestockSheet product={product} onClose={restockSheet.close} />
      )}
    </>
  );
}

export function OrderLines({ order }: { order: Order }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { groupBuyId } = order;

  return (
    <Card>
      {order.lines.map(line => (
        <View key={line.sku}>
          <ListRow
            title={line.name}
            subtitle={joinDetails(
              t('orders.qtyAtPrice', {
                qty: line.qty,
                price: formatAmount(line.unitPrice, order),
              }),
              line.sku && isolateLtr(line.sku),
            )}
            value={formatAmount(getLineTotal(line), order)}
          />
          {isShortOfStock(order, line) && <ShortageBanner line={line} />}
        </View>
      ))}
      <Divider />
      <InfoRow
        label={t('orders.total')}
        value={formatMoney(order.total, order)}
        valueColor="primary"
      />
      {groupBuyId !== null && (
        <ListRow
          icon="people-outline"
          title={t('orders.fromGroupBuy')}
          subtitle={
            order.status === 'new' ? t('orders.onlyStoreCancels') : undefined
          }
          hasChevron
          onPress={() => navigation.navigate('GroupBuyDetail', { groupBuyId })}
        />
      )}
      {order.priceRequestId !== null && (
        <ListRow
          icon="pricetag-outline"
          title={t('priceRequests.fromAcceptedQuote')}
        />
      )}
    </Card>
  );
}
