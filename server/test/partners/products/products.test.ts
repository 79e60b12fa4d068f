import { beforeEach, describe, expect, it } from 'vitest';
import { addTestMember, createTestClinic } from '../../support/accounts.js';
import { readBody, sendConcurrently } from '../../support/client.js';
import {
  createTestGroupBuy,
  createTestOrder,
  createTestProduct,
  createTestStore,
  getGroupBuy,
  getStock,
  listOrders,
  moveOrder,
  postClose,
  postProduct,
} from '../../support/storeRecords.js';

let store;

beforeEach(async () => {
  store = await createTestStore();
});

async function listNames(query) {
  const { items } = await readBody(store.get('/products', query));
  return items.map(product => product.name);
}

describe('a new product', () => {
  it('can be created by staff', async () => {
    const response = await postProduct(await addTestMember(store, 'staff'));

    expect(response.body).toMatchObject({ price: '100.00', stock: 10 });
  });

  it('gets ASCII digits and single spaces in its SKU', async () => {
    const product = await createTestProduct(store, { sku: 'GLV  ٠٠٧' });

    expect(product.sku).toBe('GLV 007');
  });

  it('returns 422 and names the product that has the SKU', async () => {
    await createTestProduct(store, { sku: '007', name: 'Face masks' });

    const response = await postProduct(store, { sku: '007' });

    expect(response.body).toMatchObject({
      errors: [{ field: 'sku', code: 'sku_taken' }],
      params: { name: 'Face masks' },
    });
  });

  it('may use the SKU of another store', async () => {
    await createTestProduct(await createTestStore(), { sku: '007' });

    const response = await postProduct(store, { sku: '007' });

    expect(response.status).toBe(201);
  });

  it.each([
    ['stock', -1],
    ['stock', 1.5],
    ['price', '1.005'],
    ['sku', ' '],
  ])('returns 422 for the %s "%s"', async (field, value) => {
    const response = await postProduct(store, { [field]: value });

    expect(response.body.errors).toMatchObject([{ field }]);
  });
});

describe('the product list', () => {
  beforeEach(async () => {
    await createTestProduct(store, { name: 'Gloves', sku: 'GL-20', stock: 6 });
    await createTestProduct(store, { name: 'Burs', stock: 5 });
    await createTestProduct(store, { name: 'إبر تخدير', stock: 0 });
  });

  it.each([
    ['GLOV', 'Gloves'],
    ['gl20', 'Gloves'],
    ['ابر', 'إبر تخدير'],
  ])('finds "%s"', async (query, expectedName) => {
    expect(await listNames({ query })).toEqual([expectedName]);
  });

  it("filters by each product's low-stock threshold", async () => {
    await createTestProduct(store, {
      name: 'Masks',
      stock: 40,
      lowStockThreshold: 50,
    });

    expect(await listNames({ stockLevel: 'low' })).toEqual([
      'Burs',
      'Masks',
      'إبر تخدير',
    ]);
  });

  it('filters the products that are out of stock', async () => {
    expect(await listNames({ stockLevel: 'out' })).toEqual(['إبر تخدير']);
  });

  it('continues after the cursor', async () => {
    const { nextCursor } = await readBody(store.get('/products', { limit: 2 }));

    expect(await listNames({ cursor: nextCursor })).toEqual(['إبر تخدير']);
  });
});

describe('a product whose stock an order lowered from 10 to 7', () => {
  let clinic, product, path;

  beforeEach(async () => {
    clinic = await createTestClinic();
    product = await createTestProduct(store, { sku: 'GL-20', stock: 10 });
    path = `/products/${product.id}`;
    const order = await createTestOrder(clinic, [product, 3]);
    await moveOrder(store, order, ['confirmed']);
  });

  it('keeps that stock when its name is edited', async () => {
    const response = await store.patch(path, { name: 'Latex gloves' });

    expect(response.body).toMatchObject({ name: 'Latex gloves', stock: 7 });
  });

  it('returns 409 for a stock edit that expects the earlier count', async () => {
    const response = await store.patch(path, { stock: 12, expectedStock: 10 });

    expect(response.body).toMatchObject({
      code: 'stock_changed',
      params: { stock: 7 },
    });
  });

  it('returns 422 for a stock edit without expectedStock', async () => {
    const response = await store.patch(path, { stock: 12 });

    expect(response.body.errors).toEqual([
      { field: 'expectedStock', code: 'required' },
    ]);
  });

  it('accepts a stock edit that expects the current count', async () => {
    const response = await store.patch(path, { stock: 12, expectedStock: 7 });

    expect(response.body.stock).toBe(12);
  });

  it('adds each of 10 concurrent restocks', async () => {
    await sendConcurrently(10, () => store.post(`${path}/restock`, { qty: 2 }));

    expect(await getStock(store, product)).toBe(27);
  });

  it('returns 422 for a restock above the stock limit', async () => {
    const response = await store.post(`${path}/restock`, { qty: 1_000_000 });

    expect(response.body.errors).toEqual([{ field: 'qty', code: 'too_big' }]);
  });

  it('leaves the order intact when it is deleted', async () => {
    await readBody(store.delete(path));

    expect(await listOrders(clinic)).toMatchObject([
      {
        total: '300.00',
        lines: [
          { sku: 'GL-20', name: 'Nitrile gloves', qty: 3, unitPrice: '100.00' },
        ],
      },
    ]);
  });
});

describe('deleting the product of a group buy', () => {
  let product, groupBuy;

  beforeEach(async () => {
    product = await createTestProduct(store);
    groupBuy = await createTestGroupBuy(store, product);
  });

  it('returns 409 while the group buy is open', async () => {
    const response = await store.delete(`/products/${product.id}`);

    expect(response.body.code).toBe('product_in_group_buy');
  });

  it('keeps the product name on an ended group buy', async () => {
    await readBody(postClose(store, groupBuy));

    await readBody(store.delete(`/products/${product.id}`));

    expect(await getGroupBuy(store, groupBuy)).toMatchObject({
      productId: null,
      productName: 'Nitrile gloves',
    });
  });
});
