import { useOrganisation } from '../../contexts/SessionContext';
import type { Order } from '../../services/api/generated';
import {
  cartChanged,
  selectCarts,
  type Cart,
  type CartLine,
  type CartStore,
} from '../../shared/redux/cartsSlice';
import { assignCartKey } from '../../shared/redux/cartThunks';
import { useAppDispatch, useAppSelector } from '../../shared/redux/hooks';

/** The active clinic's carts, the most recently changed first. */
export function useCarts(): Cart[] {
  const clinicId = useOrganisation().id;
  return useAppSelector(selectCarts).filter(cart => cart.clinicId === clinicId);
}

export function useCart(store: CartStore) {
  const dispatch = useAppDispatch();
  const clinicId = useOrganisation().id;
  const { lines = [], cartKey } =
    useCarts().find(cart => cart.store.id === store.id) ?? {};

  function setLines(nextLines: CartLine[]) {
    dispatch(cartChanged({ clinicId, store, lines: nextLines, cartKey }));
  }

  /** A `qty` of 0 removes the line. */
  function setQty(productId: string, qty: number) {
    setLines(
      lines
        .map(line => (line.productId === productId ? { ...line, qty } : line))
        .filter(line => line.qty > 0),
    );
  }

  /** Returns the `cartKey` to send with the order. */
  function markSent(): Promise<string> {
    return dispatch(assignCartKey({ clinicId, store, lines, cartKey }));
  }

  /** A product that was added after a lost response stays, as a new cart without a key. */
  function removeOrderedLines(order: Order) {
    const remainingLines = lines.filter(({ productId }) =>
      order.lines.every(line => line.productId !== productId),
    );
    dispatch(cartChanged({ clinicId, store, lines: remainingLines }));
  }

  return { lines, cartKey, setLines, setQty, markSent, removeOrderedLines };
}
