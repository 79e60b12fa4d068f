import { beforeEach, expect, it } from 'vitest';
import { readBody } from '../../support/client.js';
import {
  createCustomerOrder,
  createTestCustomer,
} from '../../support/customers.js';
import { deleteOrganisation, postRestore } from '../../support/deletion.js';
import { exportTable } from '../../support/exports.js';
import { listItems } from '../../support/patientView.js';
import {
  createTestProduct,
  createTestStore,
  getStock,
  moveOrder,
} from '../../support/storeRecords.js';

let store;
let customer;
let product;
let order;

beforeEach(async () => {
  store = await createTestStore({ published: false });
  customer = await createTestCustomer(store);
  product = await createTestProduct(store);
  order = await createCustomerOrder(store, customer, [product, 3]);
});

it('names the customer and their phone number', () => {
  expect(order).toMatchObject({
    clinicId: null,
    clinic: { name: 'Dr. Hany Samir', phone: '+201005550101' },
    total: '300.00',
  });
});

it.each([
  [['confirmed', 'shipped', 'delivered'], 7],
  [['confirmed', 'cancelled'], 10],
])('after %j leaves a stock of %i', async (statuses, expectedStock) => {
  await moveOrder(store, order, statuses);

  expect(await getStock(store, product)).toBe(expectedStock);
});

it('prevents the deletion of its customer', async () => {
  const response = await store.delete(`/customers/${customer.id}`);

  expect(response.body.code).toBe('customer_in_use');
});

it('is exported with its customer', async () => {
  expect(await exportTable(store, 'orders')).toMatchObject([
    { clinic: '', customer: 'Dr. Hany Samir' },
  ]);
});

it('is still open when its deleted store is restored', async () => {
  await deleteOrganisation(store);

  await readBody(postRestore(store));

  expect(await listItems(store, '/orders')).toMatchObject([{ status: 'new' }]);
});
