import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionBar, AppText, Button, Row } from '../../../components/common';
import { sumLines } from '../../../components/Order/cart';
import { useCart } from '../../../components/Order/useCart';
import { useCartOutcome } from '../../../components/Order/useCartOutcome';
import { useVoiceOverAnnouncement } from '../../../shared/hooks/useVoiceOverAnnouncement';
import type { CartStore } from '../../../shared/redux/cartsSlice';
import { formatMoney } from '../../../utils/money';

export function CartBar({ store }: { store: CartStore }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { lines } = useCart(store);
  useCartOutcome(store);
  const total = formatMoney(sumLines(lines), store);
  useVoiceOverAnnouncement(lines.length > 0 ? total : undefined);
  if (lines.length === 0) {
    return null;
  }
  return (
    <ActionBar>
      <Row style={styles.bar}>
        <View accessible aria-live="polite" style={styles.item}>
          <AppText variant="caption" color="textSecondary">
            {t('orders.cart.productCount', { count: lines.length })}
          </AppText>
          <AppText variant="title">{total}</AppText>
        </View>
        <Button
          icon="cart-outline"
          label={t('orders.cart.view')}
          style={styles.item}
          onPress={() => navigation.navigate('Cart', { storeId: store.id })}
        />
      </Row>
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  bar: { flexWrap: 'wrap' },
  item: { flexGrow: 1 },
});
