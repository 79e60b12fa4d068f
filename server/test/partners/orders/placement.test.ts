import { beforeEach, describe, expect, it } from 'vitest';
import { createTestClinic } from '../../support/accounts.js';
import { readBody, sendConcurrently } from '../../support/client.js';
import { listNotifications } from '../../support/notifications.js';
import { clock } from '../../support/server.js';
import {
  createTestOrder,
  createTestProduct,
  createTestStore,
  listOrders,
  postOrder,
} from '../../support/storeRecords.js';

let clinic, store, product;

beforeEach(async () => {
  clinic = await createTestClinic();
  store = await createTestStore();
  product = await createTestProduct(store, { price: '100' });
});

function postOrderWithLine(fields) {
  return clinic.post('/orders', {
    storeId: store.id,
    lines: [{ productId: product.id, qty: 1, ...fields }],
  });
}

it("prices an order in the store's currency", async () => {
  const dinarStore = await createTestStore({ currency: 'KWD' });
  const burs = await createTestProduct(dinarStore, { price: '1.125' });
  const masks = await createTestProduct(dinarStore, { price: '2' });

  const order = await createTestOrder(clinic, [burs, 2], [masks, 1]);

  expect(order).toMatchObject({ currency: 'KWD', total: '4.250' });
});

it('ignores a unitPrice in the request', async () => {
  const response = await postOrderWithLine({ unitPrice: '1' });

  expect(response.body.total).toBe('100.00');
});

it("keeps an order's prices when the product's price changes", async () => {
  await createTestOrder(clinic, [product, 2]);

  await readBody(store.patch(`/products/${product.id}`, { price: '120' }));

  expect(await listOrders(clinic)).toMatchObject([
    { total: '200.00', lines: [{ unitPrice: '100.00' }] },
  ]);
});

it('returns 409 and names the product when its price differs from expectedUnitPrice', async () => {
  const response = await postOrderWithLine({ expectedUnitPrice: '90' });

  expect(response.body).toMatchObject({
    code: 'price_changed',
    params: { name: 'Nitrile gloves' },
  });
});

it('compares expectedUnitPrice by value', async () => {
  const response = await postOrderWithLine({ expectedUnitPrice: '100.0' });

  expect(response.status).toBe(201);
});

it("returns 422 for another store's product", async () => {
  const foreignProduct = await createTestProduct(await createTestStore());

  const response = await postOrder(clinic, [product, 1], [foreignProduct, 1]);

  expect(response.body.errors).toEqual([
    { field: 'lines.1.productId', code: 'product_unavailable' },
  ]);
});

it('returns 422 when a product is on two lines', async () => {
  const response = await postOrder(clinic, [product, 6], [product, 6]);

  expect(response.body.errors).toMatchObject([{ field: 'lines' }]);
});

it.each([0, -1, 1.5, 10_000])('returns 422 for the qty %s', async qty => {
  const response = await postOrder(clinic, [product, qty]);

  expect(response.body.errors).toMatchObject([{ field: 'lines.0.qty' }]);
});

it('returns 422 for an unpublished store', async () => {
  const hiddenStore = await createTestStore({ published: false });

  const response = await postOrder(clinic, [
    await createTestProduct(hiddenStore),
    1,
  ]);

  expect(response.body.errors).toMatchObject([{ field: 'storeId' }]);
});

it('notifies the store', async () => {
  const order = await createTestOrder(clinic, [product, 1]);

  expect(await listNotifications(store.user)).toMatchObject([
    {
      code: 'order_new',
      recordId: order.id,
      params: { number: 1001, name: 'Nile Smile Clinic' },
    },
  ]);
});

it('numbers concurrent orders without gaps or duplicates', async () => {
  const orders = await sendConcurrently(4, () =>
    createTestOrder(clinic, [product, 1]),
  );

  expect(orders.map(order => order.number).sort()).toEqual([
    1001, 1002, 1003, 1004,
  ]);
});

it('pages through orders from the latest', async () => {
  const earlierOrder = await createTestOrder(clinic, [product, 1]);
  clock.advanceTime({ minutes: 1 });
  await createTestOrder(clinic, [product, 1]);

  const { nextCursor } = await readBody(store.get('/orders', { limit: 1 }));

  expect(await listOrders(store, { cursor: nextCursor })).toMatchObject([
    { id: earlierOrder.id },
  ]);
});

it("shows a line's stock to the store only", async () => {
  await createTestOrder(clinic, [product, 1]);

  expect(await listOrders(store)).toMatchObject([{ lines: [{ stock: 10 }] }]);
  expect(await listOrders(clinic)).toMatchObject([
    { lines: [{ stock: null }] },
  ]);
});

describe('a cartKey', () => {
  function postCart(buyer, cartKey = 'cart-1') {
    return buyer.post('/orders', {
      storeId: store.id,
      lines: [{ productId: product.id, qty: 1 }],
      cartKey,
    });
  }

  it('returns its first order a week later', async () => {
    const order = await readBody(postCart(clinic));
    clock.advanceTime({ days: 7 });

    expect(await readBody(postCart(clinic))).toEqual(order);
  });

  it('places one order for concurrent requests', async () => {
    await sendConcurrently(5, () => postCart(clinic));

    expect(await listOrders(store)).toHaveLength(1);
  });

  it('finds its order', async () => {
    const order = await readBody(postCart(clinic));
    await postCart(clinic, 'cart-2');

    expect(await listOrders(clinic, { cartKey: 'cart-1' })).toEqual([order]);
  });

  it("does not match another clinic's order", async () => {
    await postCart(await createTestClinic());

    expect(await readBody(postCart(clinic))).toMatchObject({
      clinicId: clinic.id,
    });
  });
});
