import { beforeEach, describe, expect, it } from 'vitest';
import { createTestClinic } from '../../support/accounts.js';
import {
  countStatuses,
  readBody,
  sendConcurrently,
} from '../../support/client.js';
import {
  createTestOrder,
  createTestProduct,
  createTestStore,
  getStock,
  listOrders,
  moveOrder,
  patchOrderStatus,
} from '../../support/storeRecords.js';

let clinic, store, gloves;

beforeEach(async () => {
  clinic = await createTestClinic();
  store = await createTestStore();
  gloves = await createTestProduct(store, { stock: 10 });
});

it('decrements the stock when an order is confirmed', async () => {
  const order = await createTestOrder(clinic, [gloves, 10]);

  await moveOrder(store, order, ['confirmed']);

  expect(await getStock(store, gloves)).toBe(0);
});

it('does not change the stock when a new order is cancelled', async () => {
  const order = await createTestOrder(clinic, [gloves, 3]);

  await moveOrder(store, order, ['cancelled']);

  expect(await getStock(store, gloves)).toBe(10);
});

describe('confirming an order with one line above its stock', () => {
  let response;

  beforeEach(async () => {
    const burs = await createTestProduct(store, { name: 'Burs', stock: 2 });
    const order = await createTestOrder(clinic, [gloves, 1], [burs, 3]);
    response = await patchOrderStatus(store, order, 'confirmed');
  });

  it('returns 409 with the product, the quantity and the stock', () => {
    expect(response.body).toMatchObject({
      status: 409,
      code: 'insufficient_stock',
      params: { name: 'Burs', qty: 3, stock: 2 },
    });
  });

  it('does not decrement the stock of the other line', async () => {
    expect(await getStock(store, gloves)).toBe(10);
  });
});

describe('an order with a deleted product', () => {
  let burs, order;

  beforeEach(async () => {
    burs = await createTestProduct(store, { name: 'Burs' });
    order = await createTestOrder(clinic, [gloves, 1], [burs, 1]);
  });

  it('cannot be confirmed', async () => {
    await readBody(store.delete(`/products/${burs.id}`));

    const response = await patchOrderStatus(store, order, 'confirmed');

    expect(response.body.params).toEqual({ name: 'Burs', qty: 1, stock: 0 });
  });

  it('restores the stock of its other line when it is cancelled', async () => {
    await moveOrder(store, order, ['confirmed']);
    await readBody(store.delete(`/products/${burs.id}`));

    await moveOrder(store, order, ['cancelled']);

    expect(await getStock(store, gloves)).toBe(10);
  });
});

describe('concurrent requests', () => {
  function confirmAll(orders) {
    return Promise.all(
      orders.map(order => patchOrderStatus(store, order, 'confirmed')),
    );
  }

  it('confirm only as many of 20 orders as the stock covers', async () => {
    const orders = await sendConcurrently(20, () =>
      createTestOrder(clinic, [gloves, 3]),
    );

    const responses = await confirmAll(orders);

    expect(countStatuses(responses)).toEqual({ 200: 3, 409: 17 });
    expect(await getStock(store, gloves)).toBe(1);
  });

  it('do not deadlock on orders that list their products in opposite orders', async () => {
    const burs = await createTestProduct(store, { stock: 10 });
    const orders = await sendConcurrently(10, index =>
      index % 2 === 0
        ? createTestOrder(clinic, [gloves, 1], [burs, 1])
        : createTestOrder(clinic, [burs, 1], [gloves, 1]),
    );

    const responses = await confirmAll(orders);

    expect(countStatuses(responses)).toEqual({ 200: 10 });
  });

  it('decrement the stock of one order once', async () => {
    const order = await createTestOrder(clinic, [gloves, 3]);

    await sendConcurrently(10, () =>
      patchOrderStatus(store, order, 'confirmed'),
    );

    expect(await getStock(store, gloves)).toBe(7);
  });

  it('restore the stock of a confirmed order once', async () => {
    const order = await createTestOrder(clinic, [gloves, 3]);
    await moveOrder(store, order, ['confirmed']);

    await sendConcurrently(10, () =>
      patchOrderStatus(store, order, 'cancelled'),
    );

    expect(await getStock(store, gloves)).toBe(10);
  });

  it("let either the store's confirmation or the clinic's cancellation of each order succeed", async () => {
    const orders = await sendConcurrently(10, () =>
      createTestOrder(clinic, [gloves, 1]),
    );

    const responses = await Promise.all(
      orders.flatMap(order => [
        patchOrderStatus(store, order, 'confirmed'),
        patchOrderStatus(clinic, order, 'cancelled'),
      ]),
    );

    const confirmedOrders = await listOrders(store, { status: 'confirmed' });
    expect(countStatuses(responses)).toEqual({ 200: 10, 409: 10 });
    expect(await getStock(store, gloves)).toBe(10 - confirmedOrders.length);
  });
});
