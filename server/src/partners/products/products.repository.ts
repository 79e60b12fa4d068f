import type { OrganisationSettings } from '../../accounts/index.js';
import {
  empty,
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  sql,
  type Database,
} from '../../db/query.js';
import { queryConcatenatedPage } from '../../db/queryConcatenatedPage.js';
import { buildSearchLists } from '../../db/search.js';
import { selectDistinct } from '../../db/selectDistinct.js';
import type { Page } from '../../http/pagination.js';
import type {
  CatalogueQuery,
  Product,
  ProductQuery,
  ProductValues,
} from './products.schemas.js';

const MAX_LISTED_CATEGORY_COUNT = 500;

const PRODUCT_COLUMNS = sql`id, store_id, sku, name, category, price, stock, low_stock_threshold, photo_file_id, version`;

export function listProducts(
  db: Database,
  storeId: string,
  { query, category, stockLevel, ids, ...page }: ProductQuery & CatalogueQuery,
): Promise<Page<Product>> {
  const lists = buildSearchLists(
    {
      columns: PRODUCT_COLUMNS,
      from: sql`products`,
      where: sql`
        store_id = ${storeId}
        ${category ? sql`AND category = ${category}` : empty}
        ${stockLevel ? sql`AND stock <= low_stock_threshold` : empty}
        ${stockLevel === 'out' ? sql`AND stock = 0` : empty}
        ${ids ? sql`AND id = ANY(${ids})` : empty}`,
    },
    query,
  );
  return queryConcatenatedPage<Product>(db, lists, page);
}

export function listProductCategories(
  db: Database,
  storeId: string,
): Promise<{ name: string }[]> {
  const categories = selectDistinct(
    sql`category`,
    sql`products`,
    sql`store_id = ${storeId}`,
  );
  return queryRows(
    db,
    sql`
      SELECT value AS name FROM (${categories} LIMIT ${MAX_LISTED_CATEGORY_COUNT}) categories
      ORDER BY value COLLATE "und-x-icu"`,
  );
}

export function findProduct(
  db: Database,
  storeId: string,
  id: string,
): Promise<Product | undefined> {
  return queryOptionalRow(
    db,
    sql`SELECT ${PRODUCT_COLUMNS} FROM products WHERE store_id = ${storeId} AND id = ${id}`,
  );
}

/** Makes concurrent writes of one SKU, in any letter case, wait for each other until the transaction ends. */
export async function lockSku(
  db: Database,
  storeId: string,
  sku: string,
): Promise<void> {
  await executeStatement(
    db,
    sql`SELECT pg_advisory_xact_lock(hashtextextended(${`sku/${storeId}/${sku.toLowerCase()}`}, 0))`,
  );
}

/** Ignores letter case, and the product `excludedId`. */
export function findProductBySku(
  db: Database,
  storeId: string,
  sku: string,
  excludedId?: string,
): Promise<Product | undefined> {
  return queryOptionalRow(
    db,
    sql`
      SELECT ${PRODUCT_COLUMNS} FROM products
      WHERE store_id = ${storeId} AND lower(sku COLLATE "und-x-icu") = lower(${sku}::text COLLATE "und-x-icu")
        AND id IS DISTINCT FROM ${excludedId}
      LIMIT 1`,
  );
}

/** Locks rows in id order so that concurrent transactions cannot deadlock. */
export function lockProducts(
  db: Database,
  storeId: string,
  ids: string[],
): Promise<Product[]> {
  return queryRows(
    db,
    sql`
      SELECT ${PRODUCT_COLUMNS} FROM products
      WHERE store_id = ${storeId} AND id = ANY(${ids})
      ORDER BY id
      FOR NO KEY UPDATE`,
  );
}

export async function hasActiveGroupBuy(
  db: Database,
  id: string,
): Promise<boolean> {
  const groupBuy = await queryOptionalRow(
    db,
    sql`SELECT id FROM group_buys WHERE product_id = ${id} AND ended_at IS NULL LIMIT 1`,
  );
  return groupBuy !== undefined;
}

/** A product's photo is readable by its store, and in the store's country while the store is published. */
export function findReadablePhoto(
  db: Database,
  reader: OrganisationSettings,
  fileId: string,
): Promise<{ photoFileId: string } | undefined> {
  return queryOptionalRow(
    db,
    sql`
      SELECT photo_file_id FROM products
      JOIN organisations stores ON stores.id = products.store_id
      WHERE photo_file_id = ${fileId}
        AND (stores.id = ${reader.id} OR (stores.published AND stores.country = ${reader.country}))
      LIMIT 1`,
  );
}

export function insertProduct(
  db: Database,
  store: OrganisationSettings,
  values: ProductValues,
): Promise<Product> {
  return queryRow(
    db,
    sql`
      INSERT INTO products (store_id, sku, name, category, price, amount_currency, stock, low_stock_threshold, photo_file_id)
      VALUES (
        ${store.id}, ${values.sku}, ${values.name}, ${values.category}, ${values.price}, ${store.currency}, ${values.stock},
        ${values.lowStockThreshold}, ${values.photoFileId}
      )
      RETURNING ${PRODUCT_COLUMNS}`,
  );
}

export function updateProduct(
  db: Database,
  id: string,
  values: ProductValues,
): Promise<Product> {
  return queryRow(
    db,
    sql`
      UPDATE products SET
        sku = ${values.sku}, name = ${values.name}, price = ${values.price}, stock = ${values.stock},
        category = ${values.category}, low_stock_threshold = ${values.lowStockThreshold}, photo_file_id = ${values.photoFileId}
      WHERE id = ${id}
      RETURNING ${PRODUCT_COLUMNS}`,
  );
}

/** A negative `qty` decrements the stock. Call `lockProducts` first when there are several changes. */
export async function addToStock(
  db: Database,
  changes: { productId: string | null; qty: number }[],
): Promise<void> {
  await executeStatement(
    db,
    sql`
      UPDATE products SET stock = stock + changes.qty
      FROM unnest(
        ${changes.map(change => change.productId)}::uuid[],
        ${changes.map(change => change.qty)}::int[]
      ) AS changes (product_id, qty)
      WHERE id = changes.product_id`,
  );
}

export async function deleteProduct(db: Database, id: string): Promise<void> {
  await executeStatement(db, sql`DELETE FROM products WHERE id = ${id}`);
}
