import Big from 'big.js';
import type { CatalogueProduct } from '../../services/api/generated';
import type { CartLine } from '../../shared/redux/cartsSlice';

type PricedLine = Pick<CartLine, 'qty' | 'unitPrice'>;

export function getLineTotal({ qty, unitPrice }: PricedLine): Big {
  return new Big(unitPrice).times(qty);
}

export function sumLines(lines: PricedLine[]): Big {
  return lines.reduce((sum, line) => sum.plus(getLineTotal(line)), new Big(0));
}

/** Returns `lines` at the prices of `products`, without the lines whose product is missing. */
export function repriceLines(
  lines: CartLine[],
  products: CatalogueProduct[],
): CartLine[] {
  return lines.flatMap(line => {
    const product = products.find(({ id }) => id === line.productId);
    return product
      ? { ...line, name: product.name, unitPrice: product.price }
      : [];
  });
}
