import type { OrganisationSettings } from '../../accounts/index.js';
import {
  executeStatement,
  sql,
  type Database,
  type Sql,
} from '../../db/query.js';
import type { ProductValues } from './products.schemas.js';

export type ListedProduct = Omit<ProductValues, 'photoFileId' | 'category'> &
  Partial<Pick<ProductValues, 'category'>>;
export type ListedChanges = Pick<ListedProduct, 'sku'> & Partial<ListedProduct>;

function buildListedRows(products: ListedChanges[]): Sql {
  return sql`
    unnest(
      ${products.map(product => product.sku)}::text[],
      ${products.map(product => product.name)}::text[],
      ${products.map(product => product.price)}::numeric[],
      ${products.map(product => product.stock)}::integer[],
      ${products.map(product => product.lowStockThreshold)}::integer[],
      ${products.map(product => product.category)}::text[]
    ) AS listed (sku, name, price, stock, low_stock_threshold, category)`;
}

export async function insertProducts(
  db: Database,
  store: OrganisationSettings,
  products: ListedProduct[],
): Promise<void> {
  await executeStatement(
    db,
    sql`
      INSERT INTO products (store_id, amount_currency, sku, name, price, stock, low_stock_threshold, category)
      SELECT ${store.id}, ${store.currency}, * FROM ${buildListedRows(products)}`,
  );
}

/** Locks in id order, as confirming an order does, so that the two cannot deadlock. */
export async function lockProductsBySku(
  db: Database,
  storeId: string,
  skus: string[],
): Promise<void> {
  await executeStatement(
    db,
    sql`
      SELECT count(*) FROM (
        SELECT FROM products WHERE store_id = ${storeId} AND sku = ANY(${skus}) ORDER BY id FOR NO KEY UPDATE
      ) locked`,
  );
}

/** An undefined field leaves that of the product unchanged. */
export async function updateProducts(
  db: Database,
  storeId: string,
  changes: ListedChanges[],
): Promise<void> {
  // Bounds the join when the planner's statistics predate a large import.
  const skus = changes.map(({ sku }) => sku);
  await executeStatement(
    db,
    sql`
      UPDATE products SET
        name = coalesce(listed.name, products.name),
        category = coalesce(listed.category, products.category),
        price = coalesce(listed.price, products.price),
        stock = coalesce(listed.stock, products.stock),
        low_stock_threshold = coalesce(listed.low_stock_threshold, products.low_stock_threshold)
      FROM ${buildListedRows(changes)}
      WHERE store_id = ${storeId} AND products.sku = listed.sku AND products.sku = ANY(${skus})`,
  );
}
