import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Row } from '../../../components/common';
import { useCart } from '../../../components/Order/useCart';
import { MAX_ORDER_LINE_COUNT } from '../../../components/Product/limits';
import { useToast } from '../../../contexts/ToastContext';
import type { CatalogueProduct } from '../../../services/api/generated';
import type { CartStore } from '../../../shared/redux/cartsSlice';
import { layout, spacing } from '../../../styles';
import { formatMoney } from '../../../utils/money';
import { isolateLtr } from '../../../utils/text';
import { CataloguePhoto } from './CataloguePhoto';
import { QuantityControl } from './QuantityControl';

interface CatalogueCardProps {
  store: CartStore;
  product: CatalogueProduct;
}

export function CatalogueCard({ store, product }: CatalogueCardProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const cart = useCart(store);
  const { id: productId, name, price: unitPrice } = product;
  const cartLine = cart.lines.find(line => line.productId === productId);

  function changeQty(qty: number) {
    if (cartLine) {
      cart.setQty(productId, qty);
    } else if (cart.lines.length < MAX_ORDER_LINE_COUNT) {
      cart.setLines([...cart.lines, { productId, name, qty, unitPrice }]);
    } else {
      showToast(
        t('orders.cart.full', { limit: MAX_ORDER_LINE_COUNT }),
        'warning',
      );
    }
  }

  return (
    <Card style={styles.card}>
      <CataloguePhoto product={product} />
      <View style={layout.fill}>
        <AppText variant="label">{name}</AppText>
        <AppText variant="caption" color="textSecondary">
          {isolateLtr(product.sku)}
        </AppText>
        {!product.isInStock && (
          <AppText variant="badge" color="warning">
            {t('products.awaitingStock')}
          </AppText>
        )}
        <Row style={styles.purchase}>
          <AppText variant="value">{formatMoney(unitPrice, store)}</AppText>
          <QuantityControl
            name={name}
            qty={cartLine?.qty ?? 0}
            onChange={changeQty}
          />
        </Row>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
  },
  purchase: { justifyContent: 'space-between', flexWrap: 'wrap', gap: 0 },
});
