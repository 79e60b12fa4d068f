import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/common';
import { QuantityControl } from '../../../components/Order/QuantityControl';
import { useCart } from '../../../components/Order/useCart';
import { MAX_ORDER_LINE_COUNT } from '../../../components/Product/limits';
import { useToast } from '../../../contexts/ToastContext';
import type { CatalogueProduct } from '../../../services/api/generated';
import type { CartStore } from '../../../shared/redux/cartsSlice';
import { formatMoney } from '../../../utils/money';
import { isolateLtr, joinDetails } from '../../../utils/text';
import { CataloguePhoto } from './CataloguePhoto';

interface CatalogueRowProps {
  store: CartStore;
  product: CatalogueProduct;
}

export function CatalogueRow({ store, product }: CatalogueRowProps) {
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

  // Not a DenseRow, because no other screen shows the clinic the whole name.
  return (
    <ListRow
      leading={<CataloguePhoto product={product} />}
      title={name}
      subtitle={joinDetails(
        formatMoney(unitPrice, store),
        product.isInStock
          ? isolateLtr(product.sku)
          : t('products.awaitingStock'),
      )}
      trailing={
        <QuantityControl
          name={name}
          qty={cartLine?.qty ?? 0}
          onChange={changeQty}
        />
      }
    />
  );
}
