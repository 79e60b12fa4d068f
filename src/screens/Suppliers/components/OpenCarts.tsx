import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow } from '../../../components/common';
import { sumLines } from '../../../components/Order/cart';
import { useCartOutcome } from '../../../components/Order/useCartOutcome';
import type { Cart } from '../../../shared/redux/cartsSlice';
import { formatMoney } from '../../../utils/money';
import { joinDetails } from '../../../utils/text';

function CartRow({ cart: { store, lines } }: { cart: Cart }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isKnownUnordered } = useCartOutcome(store);
  return (
    <ListRow
      icon="cart-outline"
      title={t('orders.cart.atStore', { name: store.name })}
      subtitle={joinDetails(
        isKnownUnordered
          ? t('orders.cart.notOrdered')
          : t('orders.cart.maybeOrdered'),
        formatMoney(sumLines(lines), store),
      )}
      hasChevron
      onPress={() => navigation.navigate('Cart', { storeId: store.id })}
    />
  );
}

export function OpenCarts({ carts }: { carts: Cart[] }) {
  return (
    <ListCard>
      {carts.map(cart => (
        <CartRow key={cart.store.id} cart={cart} />
      ))}
    </ListCard>
  );
}
