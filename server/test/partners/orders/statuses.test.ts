import { beforeEach, describe, expect, it } from 'vitest';
import { createTestClinic } from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import { listNotificationCodes } from '../../support/notifications.js';
import { clock } from '../../support/server.js';
import {
  createTestOrder,
  createTestProduct,
  createTestStore,
  listOrders,
  moveOrder,
  patchOrderStatus,
} from '../../support/storeRecords.js';

let clinic, store, product, order;

beforeEach(async () => {
  clinic = await createTestClinic();
  store = await createTestStore();
  product = await createTestProduct(store);
  order = await createTestOrder(clinic, [product, 1]);
});

describe('the store', () => {
  it('notifies the clinic of each step', async () => {
    await moveOrder(store, order, ['confirmed', 'shipped', 'delivered']);

    expect(await listNotificationCodes(clinic.user)).toEqual([
      'order_delivered',
      'order_shipped',
      'order_confirmed',
    ]);
  });

  it('records the time of a step', async () => {
    clock.setTime('2027-02-02T09:00:00.000Z');

    const response = await patchOrderStatus(store, order, 'confirmed');

    expect(response.body.confirmedAt).toBe('2027-02-02T09:00:00.000Z');
  });

  it.each([
    ['shipped', []],
    ['delivered', ['confirmed']],
    ['new', ['confirmed']],
    ['cancelled', ['confirmed', 'shipped']],
    ['confirmed', ['cancelled']],
  ])('gets 409 for %s after the steps %j', async (status, steps) => {
    await moveOrder(store, order, steps);

    const response = await patchOrderStatus(store, order, status);

    expect(response.body.code).toBe('illegal_transition');
  });

  it('gives the clinic its reason for cancelling', async () => {
    const changes = { status: 'cancelled', cancellationReason: 'Recalled' };

    await readBody(store.patch(`/orders/${order.id}`, changes));

    expect(await listOrders(clinic)).toMatchObject([
      { ...changes, cancelledBy: 'store' },
    ]);
  });

  describe('with a new and a confirmed order', () => {
    beforeEach(async () => {
      await createTestOrder(clinic, [product, 1]);
      await moveOrder(store, order, ['confirmed']);
    });

    it('counts them by status', async () => {
      const response = await store.get('/order-counts');

      expect(response.body).toEqual({ new: 1, confirmed: 1, shipped: 0 });
    });

    it('filters them by status', async () => {
      expect(await listOrders(store, { status: 'confirmed' })).toMatchObject([
        { id: order.id },
      ]);
    });
  });
});

describe('the clinic', () => {
  it('cancels a new order', async () => {
    const response = await patchOrderStatus(clinic, order, 'cancelled');

    expect(response.body).toMatchObject({
      status: 'cancelled',
      cancelledBy: 'clinic',
    });
  });

  it('notifies the store when it cancels', async () => {
    await moveOrder(clinic, order, ['cancelled']);

    expect(await listNotificationCodes(store.user)).toEqual([
      'order_cancelled',
      'order_new',
    ]);
  });

  it('gets 409 for cancelling a confirmed order', async () => {
    await moveOrder(store, order, ['confirmed']);

    const response = await patchOrderStatus(clinic, order, 'cancelled');

    expect(response.status).toBe(409);
  });

  it('gets 403 for confirming', async () => {
    const response = await patchOrderStatus(clinic, order, 'confirmed');

    expect(response.status).toBe(403);
  });
});
