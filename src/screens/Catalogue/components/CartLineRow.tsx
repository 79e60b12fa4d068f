import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Banner, Row } from '../../../components/common';
import { getLineTotal } from '../../../components/Order/cart';
import { QuantityControl } from '../../../components/Order/QuantityControl';
import type { CartLine, CartStore } from '../../../shared/redux/cartsSlice';
import { spacing } from '../../../styles';
import { formatMoney } from '../../../utils/money';

interface CartLineRowProps {
  store: CartStore;
  line: CartLine;
  /** The line at the catalogue's current price; undefined when the product is no longer sold. */
  currentLine: CartLine | undefined;
  onChangeQty(qty: number): void;
}

export function CartLineRow({
  store,
  line,
  currentLine,
  onChangeQty,
}: CartLineRowProps) {
  const { t } = useTranslation();
  if (!currentLine) {
    return (
      <View style={styles.line}>
        <Banner
          tone="warning"
          message={t('orders.cart.unavailable', { name: line.name })}
        />
      </View>
    );
  }
  const { name, qty, unitPrice } = currentLine;
  const price = formatMoney(unitPrice, store);

  return (
    <View style={styles.line}>
      <AppText variant="label">{name}</AppText>
      <Row style={styles.purchase}>
        <View>
          <AppText variant="value">
            {formatMoney(getLineTotal(currentLine), store)}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {t('orders.cart.each', { price })}
          </AppText>
        </View>
        <QuantityControl name={name} qty={qty} onChange={onChangeQty} />
      </Row>
      {unitPrice !== line.unitPrice && (
        <Banner
          tone="warning"
          message={t('orders.cart.priceChanged', {
            oldPrice: formatMoney(line.unitPrice, store),
            price,
          })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { gap: spacing.xs, paddingVertical: spacing.sm },
  purchase: { justifyContent: 'space-between', flexWrap: 'wrap' },
});
