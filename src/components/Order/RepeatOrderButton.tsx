import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../contexts/ToastContext';
import type { Order } from '../../services/api/generated';
import { Button, IconButton } from '../common';
import { MAX_ORDER_LINE_COUNT } from '../Product/limits';
import { useCart } from './useCart';
import { useCartOutcome } from './useCartOutcome';

/** The order of a quote has no products to repeat. */
export function canRepeatOrder({ store, priceRequestId }: Order): boolean {
  return !store.deleted && priceRequestId === null;
}

interface RepeatOrderButtonProps {
  order: Order;
  /** For a row of the list. */
  isIconOnly?: boolean;
}

/** Adds the order's lines to the cart at their earlier prices, so that the cart points out each change. */
export function RepeatOrderButton({
  order,
  isIconOnly,
}: RepeatOrderButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const { storeId, currency, fractionDigits } = order;
  const store = {
    id: storeId,
    name: order.store.name,
    currency,
    fractionDigits,
  };
  const cart = useCart(store);
  // The lines must not join a cart that has already become an order.
  useCartOutcome(store);

  function repeatOrder() {
    const repeatedLines = order.lines.flatMap(
      ({ productId, name, qty, unitPrice }) =>
        productId ? { productId, name, qty, unitPrice } : [],
    );
    const otherLines = cart.lines.filter(({ productId }) =>
      repeatedLines.every(line => line.productId !== productId),
    );
    const lines = [...repeatedLines, ...otherLines];
    if (repeatedLines.length === 0) {
      showToast(t('orders.nothingToRepeat'), 'warning');
    } else if (lines.length > MAX_ORDER_LINE_COUNT) {
      showToast(
        t('orders.cart.full', { limit: MAX_ORDER_LINE_COUNT }),
        'warning',
      );
    } else {
      const omittedLines = order.lines.filter(line => !line.productId);
      cart.setLines(lines);
      navigation.navigate('Cart', {
        storeId,
        omittedNames: omittedLines.map(line => line.name),
      });
    }
  }

  const props = {
    icon: 'repeat',
    label: t('orders.repeat'),
    onPress: repeatOrder,
  } as const;
  return isIconOnly ? (
    <IconButton {...props} isTinted />
  ) : (
    <Button {...props} />
  );
}
