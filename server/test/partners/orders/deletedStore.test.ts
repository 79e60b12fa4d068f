import { beforeEach, expect, it } from 'vitest';
import { createTestClinic } from '../../support/accounts.js';
import { deleteOrganisation } from '../../support/deletion.js';
import {
  createTestOrder,
  createTestProduct,
  createTestStore,
  moveOrder,
  patchOrderStatus,
} from '../../support/storeRecords.js';

let clinic;
let store;
let shippedOrder;

beforeEach(async () => {
  clinic = await createTestClinic();
  store = await createTestStore();
  shippedOrder = await createTestOrder(clinic, [
    await createTestProduct(store),
    1,
  ]);
  await moveOrder(store, shippedOrder, ['confirmed', 'shipped']);
});

it("lets the clinic mark a deleted store's shipped order as delivered", async () => {
  await deleteOrganisation(store);

  const response = await patchOrderStatus(clinic, shippedOrder, 'delivered');

  expect(response.body).toMatchObject({
    status: 'delivered',
    store: { deleted: true },
  });
});

it('returns 403 to the clinic for that step while the store exists', async () => {
  const response = await patchOrderStatus(clinic, shippedOrder, 'delivered');

  expect(response.status).toBe(403);
});
