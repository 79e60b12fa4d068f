import { useOrganisation } from '../../contexts/SessionContext';
import {
  cartChanged,
  selectCarts,
  type Cart,
  type CartLine,
  type CartStore,
} from '../../shared/redux/cartsSlice';
import { useAppDispatch, useAppSelector } from '../../shared/redux/hooks';

/** The active clinic's carts, the most recently changed first. */
export function useCarts(): Cart[] {
  const clinicId = useOrganisation().id;
  return useAppSelector(selectCarts).filter(cart => cart.clinicId === clinicId);
}

export function useCart(store: CartStore) {
  const dispatch = useAppDispatch();
  const clinicId = useOrganisation().id;
  const lines =
    useCarts().find(cart => cart.store.id === store.id)?.lines ?? [];

  function setLines(nextLines: CartLine[]) {
    dispatch(cartChanged({ clinicId, store, lines: nextLines }));
  }

  /** A `qty` of 0 removes the line. */
  function setQty(productId: string, qty: number) {
    setLines(
      lines
        .map(line => (line.productId === productId ? { ...line, qty } : line))
        .filter(line => line.qty > 0),
    );
  }

  return { lines, setLines, setQty };
}
