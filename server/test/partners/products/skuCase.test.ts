import { beforeEach, expect, it } from 'vitest';
import { countStatuses, readBody } from '../../support/client.js';
import { queryDatabase } from '../../support/server.js';
import {
  createTestProduct,
  createTestStore,
  postProduct,
} from '../../support/storeRecords.js';

let store;
let product;

beforeEach(async () => {
  store = await createTestStore();
  product = await createTestProduct(store, { sku: 'GLV-É' });
});

it('refuses a new SKU that differs only by letter case', async () => {
  const response = await postProduct(store, { sku: 'glv-é' });

  expect(response.body.errors).toEqual([{ field: 'sku', code: 'sku_taken' }]);
});

it('accepts one of two spellings that are sent concurrently', async () => {
  const responses = await Promise.all(
    ['msk', 'MSK'].map(sku => postProduct(store, { sku })),
  );

  expect(countStatuses(responses)).toEqual({ 201: 1, 422: 1 });
});

it('lets a product change the case of its own SKU', async () => {
  const { sku } = await readBody(
    store.patch(`/products/${product.id}`, { sku: 'glv-é' }),
  );

  expect(sku).toBe('glv-é');
});

it('keeps a product of an existing pair editable', async () => {
  const { id } = await createTestProduct(store);
  await queryDatabase("UPDATE products SET sku = 'glv-é' WHERE id = $1", [id]);

  const response = await store.patch(`/products/${id}`, { price: '90' });

  expect(response.body).toMatchObject({ sku: 'glv-é', price: '90.00' });
});
