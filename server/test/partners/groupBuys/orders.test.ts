import { beforeEach, expect, it } from 'vitest';
import { createTestClinic } from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import { listItems } from '../../support/patientView.js';
import {
  createTestGroupBuy,
  createTestProduct,
  createTestStore,
  joinGroupBuy,
  patchOrderStatus,
  postClose,
} from '../../support/storeRecords.js';

let clinic;
let store;
let order;

beforeEach(async () => {
  clinic = await createTestClinic();
  store = await createTestStore();
  const groupBuy = await createTestGroupBuy(
    store,
    await createTestProduct(store),
  );
  await joinGroupBuy(clinic, groupBuy, 10);
  await readBody(postClose(store, groupBuy));
  [order] = await listItems(clinic, '/orders');
});

it('does not offer the clinic to cancel its order', () => {
  expect(order.allowedActions).toEqual([]);
});

it('returns 403 when the clinic cancels its order', async () => {
  const response = await patchOrderStatus(clinic, order, 'cancelled');

  expect(response.status).toBe(403);
});

it('lets the store cancel the order', async () => {
  const response = await patchOrderStatus(store, order, 'cancelled');

  expect(response.body.status).toBe('cancelled');
});
