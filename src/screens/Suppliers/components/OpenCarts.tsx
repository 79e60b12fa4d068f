import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow } from '../../../components/common';
import { sumLines } from '../../../components/Order/cart';
import type { Cart } from '../../../shared/redux/cartsSlice';
import { formatMoney } from '../../../utils/money';
import { joinDetails } from '../../../utils/text';

export function OpenCarts({ carts }: { carts: Cart[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListCard>
      {carts.map(({ store, lines }) => (
        <ListRow
          key={store.id}
          icon="cart-outline"
          title={t('orders.cart.atStore', { name: store.name })}
          subtitle={joinDetails(
            t('orders.cart.notOrdered'),
            formatMoney(sumLines(lines), store),
          )}
          hasChevron
          onPress={() => navigation.navigate('Cart', { store })}
        />
      ))}
    </ListCard>
  );
}
