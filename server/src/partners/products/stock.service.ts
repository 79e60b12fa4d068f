import type { Context } from '../../context.js';
import { ConflictError } from '../../http/errors.js';
import { addToStock, lockProducts } from './products.repository.js';

interface StockLine {
  /** Null when the product has been deleted. */
  productId: string | null;
  name: string;
  qty: number;
}

function listProductIds(lines: StockLine[]): string[] {
  return lines.flatMap(line => line.productId ?? []);
}

/** Decrements the stock for every line, or throws a 409 that names the first line with insufficient stock. */
export async function takeStock(
  { db }: Context,
  storeId: string,
  lines: StockLine[],
): Promise<void> {
  const products = await lockProducts(db, storeId, listProductIds(lines));
  for (const { productId, name, qty } of lines) {
    const stock = products.find(({ id }) => id === productId)?.stock ?? 0;
    if (stock < qty) {
      throw new ConflictError(
        'insufficient_stock',
        `qty ${qty} of product "${name}" exceeds its stock of ${stock}`,
        { name, qty, stock },
      );
    }
  }
  await addToStock(
    db,
    lines.map(({ productId, qty }) => ({ productId, qty: -qty })),
  );
}

export async function returnStock(
  { db }: Context,
  storeId: string,
  lines: StockLine[],
): Promise<void> {
  await lockProducts(db, storeId, listProductIds(lines));
  await addToStock(db, lines);
}
