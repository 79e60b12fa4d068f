import { repriceLines } from '../../../components/Order/cart';
import { useCart } from '../../../components/Order/useCart';
import { MAX_ORDER_LINE_COUNT } from '../../../components/Product/limits';
import { useOrganisation } from '../../../contexts/SessionContext';
import { useListCatalogueProductsQuery } from '../../../services/api/generated';
import { isNotFoundError } from '../../../services/axios/apiError';
import type { CartStore } from '../../../shared/redux/cartsSlice';

/**
 * Compares the cart with the current catalogue. Until the catalogue has loaded,
 * the cart counts as current; the server checks its prices again when ordering.
 */
export function useRepricedCart(store: CartStore) {
  const cart = useCart(store);
  const ids = cart.lines.map(line => line.productId).join();
  const { data: products, error } = useListCatalogueProductsQuery(
    {
      organisationId: useOrganisation().id,
      id: store.id,
      ids,
      limit: MAX_ORDER_LINE_COUNT,
    },
    { skip: ids === '' },
  );
  const currentLines = products
    ? repriceLines(cart.lines, products.items)
    : cart.lines;

  function findCurrentLine(productId: string) {
    return currentLines.find(line => line.productId === productId);
  }

  const hasChanges = cart.lines.some(
    line => findCurrentLine(line.productId)?.unitPrice !== line.unitPrice,
  );
  return {
    ...cart,
    currentLines,
    findCurrentLine,
    hasChanges,
    isStoreUnlisted: isNotFoundError(error),
  };
}
