import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOrganisation } from '../../contexts/SessionContext';
import { useToast } from '../../contexts/ToastContext';
import { useListOrdersQuery, type Order } from '../../services/api/generated';
import type { CartStore } from '../../shared/redux/cartsSlice';
import { useCart } from './useCart';

interface CartOutcome {
  /** The order that the server created from the cart. */
  placedOrder: Order | undefined;
  /** The cart was never sent, or the server has no order for it. */
  isKnownUnordered: boolean;
  hasCheckFailed: boolean;
}

/**
 * The response to Place order can be lost. This asks the server whether
 * a cart that was sent became an order, and if so removes the ordered lines.
 */
export function useCartOutcome(
  store: CartStore,
  { isSending = false } = {},
): CartOutcome {
  const { t } = useTranslation();
  const showToast = useToast();
  const isFocused = useIsFocused();
  const { cartKey, removeOrderedLines } = useCart(store);
  const [placedOrder, setPlacedOrder] = useState<Order>();
  const isSkipped = cartKey === undefined || isSending || !isFocused;
  const { currentData, isFetching, isError } = useListOrdersQuery(
    { organisationId: useOrganisation().id, cartKey },
    { skip: isSkipped },
  );
  const orders =
    isSkipped || isFetching || isError ? undefined : currentData?.items;
  const foundOrder = orders?.[0];

  const handleOrderFound = useEffectEvent((order: Order) => {
    showToast(t('orders.placed', { number: order.number }));
    setPlacedOrder(order);
    removeOrderedLines(order);
  });
  useEffect(() => {
    if (foundOrder) {
      handleOrderFound(foundOrder);
    }
  }, [foundOrder]);

  return {
    placedOrder,
    isKnownUnordered: cartKey === undefined || orders?.length === 0,
    hasCheckFailed: isError,
  };
}
