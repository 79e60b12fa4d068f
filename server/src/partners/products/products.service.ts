import type { MemberContext } from '../../context.js';
import {
  ConflictError,
  InvalidFieldError,
  requireFound,
} from '../../http/errors.js';
import { assertCurrentVersion } from '../../http/versions.js';
import {
  assertFilesAttachable,
  deleteFiles,
  listPhotoFileIds,
} from '../../platform/index.js';
import { parseAmountField } from '../../shared/money.js';
import * as repository from './products.repository.js';
import {
  MAX_STOCK,
  type NewProduct,
  type Product,
  type ProductChanges,
  type ProductValues,
} from './products.schemas.js';

export const DEFAULT_LOW_STOCK_THRESHOLD = 5;

async function assertSkuAvailable(
  { db, organisation }: MemberContext,
  sku: string,
  productId?: string,
): Promise<void> {
  await repository.lockSku(db, organisation.id, sku);
  const skuOwner = await repository.findProductBySku(
    db,
    organisation.id,
    sku,
    productId,
  );
  if (skuOwner) {
    throw new InvalidFieldError(
      'sku',
      'sku_taken',
      `sku ${sku} belongs to another product, ignoring letter case`,
      { name: skuOwner.name },
    );
  }
}

async function parseValues(
  context: MemberContext,
  input: NewProduct,
  product?: Product,
): Promise<ProductValues> {
  const { organisation } = context;
  const { sku, name, stock, photoFileId = null } = input;
  // An unchanged SKU is not checked, so two that already differ only by letter case stay editable.
  if (sku !== product?.sku) {
    await assertSkuAvailable(context, sku, product?.id);
  }
  await assertFilesAttachable(
    context,
    { organisationId: organisation.id },
    listPhotoFileIds({ photoFileId }),
    { field: 'photoFileId', imagesOnly: true },
  );
  return {
    sku,
    name,
    category: input.category || null,
    price: parseAmountField('price', input.price, organisation.fractionDigits),
    stock,
    lowStockThreshold: input.lowStockThreshold ?? DEFAULT_LOW_STOCK_THRESHOLD,
    photoFileId,
  };
}

/** Locks one of the store's products until the transaction ends. */
export async function lockProduct(
  { db, organisation }: MemberContext,
  id: string,
): Promise<Product> {
  const [product] = await repository.lockProducts(db, organisation.id, [id]);
  return requireFound(product, 'product');
}

export async function getProduct(
  { db, organisation }: MemberContext,
  id: string,
): Promise<Product> {
  return requireFound(
    await repository.findProduct(db, organisation.id, id),
    'product',
  );
}

export async function createProduct(
  context: MemberContext,
  input: NewProduct,
): Promise<Product> {
  const values = await parseValues(context, input);
  return repository.insertProduct(context.db, context.organisation, values);
}

export async function updateProduct(
  context: MemberContext,
  id: string,
  { expectedStock, ...changes }: ProductChanges,
): Promise<Product> {
  const product = await lockProduct(context, id);
  assertCurrentVersion(product, changes.version);
  if (changes.stock !== undefined && expectedStock !== product.stock) {
    throw new ConflictError(
      'stock_changed',
      `expectedStock is ${expectedStock}, but the stock is ${product.stock}`,
      { stock: product.stock },
    );
  }
  const values = await parseValues(
    context,
    { ...product, ...changes },
    product,
  );
  const updatedProduct = await repository.updateProduct(context.db, id, values);
  if (values.photoFileId !== product.photoFileId) {
    await deleteFiles(context, listPhotoFileIds(product));
  }
  return updatedProduct;
}

export async function restockProduct(
  context: MemberContext,
  id: string,
  qty: number,
): Promise<Product> {
  const product = await lockProduct(context, id);
  const stock = product.stock + qty;
  if (stock > MAX_STOCK) {
    throw new InvalidFieldError(
      'qty',
      'too_big',
      `qty ${qty} would raise the stock above ${MAX_STOCK}`,
    );
  }
  return repository.updateProduct(context.db, id, { ...product, stock });
}

export async function deleteProduct(
  context: MemberContext,
  id: string,
): Promise<void> {
  const product = await lockProduct(context, id);
  if (await repository.hasActiveGroupBuy(context.db, id)) {
    throw new ConflictError(
      'product_in_group_buy',
      'cannot delete a product while its group buy is open or reached',
    );
  }
  await repository.deleteProduct(context.db, id);
  await deleteFiles(context, listPhotoFileIds(product));
}
