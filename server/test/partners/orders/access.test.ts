import { describe, expect, it } from 'vitest';
import {
  addTestMember,
  createTestClinic,
  createTestOrganisation,
} from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import { listNotificationCodes } from '../../support/notifications.js';
import {
  createTestGroupBuy,
  createTestOrder,
  createTestProduct,
  createTestStore,
  joinGroupBuy,
  patchOrderStatus,
  postClose,
  postGroupBuy,
  postJoin,
  postOrder,
} from '../../support/storeRecords.js';

const store = await createTestStore();
const clinic = await createTestClinic();
const dentist = await addTestMember(clinic, 'dentist');
const product = await createTestProduct(store);
const order = await createTestOrder(clinic, [product, 1]);
const closedGroupBuy = await createTestGroupBuy(store, product);
await joinGroupBuy(clinic, closedGroupBuy, 10);
await readBody(postClose(store, closedGroupBuy));

const otherStore = await createTestStore();
const otherClinic = await createTestClinic();
const lab = await createTestOrganisation({ type: 'lab' });

describe.each([
  ['another store', otherStore],
  ['another clinic', otherClinic],
])('%s', (_, otherOrganisation) => {
  it.each(['/orders', '/group-buys'])('has an empty list at %s', async path => {
    const response = await otherOrganisation.get(path);

    expect(response.body.items).toEqual([]);
  });

  it.each([
    ['reading the order', () => otherOrganisation.get(`/orders/${order.id}`)],
    [
      'cancelling the order',
      () => patchOrderStatus(otherOrganisation, order, 'cancelled'),
    ],
    [
      'reading the closed group buy',
      () => otherOrganisation.get(`/group-buys/${closedGroupBuy.id}`),
    ],
  ])('gets 404 for %s', async (_action, sendRequest) => {
    const response = await sendRequest();

    expect(response.status).toBe(404);
  });
});

describe("another store, on the store's own routes,", () => {
  const productPath = `/products/${product.id}`;
  const groupBuyPath = `/group-buys/${closedGroupBuy.id}`;

  it('lists none of the products', async () => {
    const response = await otherStore.get('/products');

    expect(response.body.items).toEqual([]);
  });

  it.each([
    ['reading the product', () => otherStore.get(productPath)],
    [
      'editing the product',
      () => otherStore.patch(productPath, { price: '1' }),
    ],
    [
      'restocking the product',
      () => otherStore.post(`${productPath}/restock`, { qty: 1 }),
    ],
    ['deleting the product', () => otherStore.delete(productPath)],
    ['offering the product', () => postGroupBuy(otherStore, product)],
    ['listing the joins', () => otherStore.get(`${groupBuyPath}/joins`)],
    [
      'editing the group buy',
      () => otherStore.patch(groupBuyPath, { minQty: 1 }),
    ],
    ['closing the group buy', () => postClose(otherStore, closedGroupBuy)],
    ['deleting the group buy', () => otherStore.delete(groupBuyPath)],
  ])('gets 404 for %s', async (_, sendRequest) => {
    const response = await sendRequest();

    expect(response.status).toBe(404);
  });
});

it.each(['/products', '/orders', '/group-buys'])(
  'returns 403 to a lab at %s',
  async path => {
    const response = await lab.get(path);

    expect(response.status).toBe(403);
  },
);

it.each([
  ['is unpublished', { published: false }],
  ['is in another country', { country: 'JO' }],
])(
  'returns 404 for joining the group buy of a store that %s',
  async (_, fields) => {
    const hiddenStore = await createTestStore(fields);
    const groupBuy = await createTestGroupBuy(
      hiddenStore,
      await createTestProduct(hiddenStore),
    );

    const response = await postJoin(clinic, groupBuy, 1);

    expect(response.status).toBe(404);
  },
);

it.each([
  ['frontdesk', 201],
  ['dentist', 403],
  ['staff', 403],
])(
  "responds to an order from a clinic's %s with %i",
  async (role, expectedStatus) => {
    const member = await addTestMember(clinic, role);

    const response = await postOrder(member, [product, 1]);

    expect(response.status).toBe(expectedStatus);
  },
);

it('sends no group buy notification to a dentist', async () => {
  const codes = await listNotificationCodes(dentist.user);

  expect(codes).not.toContain('group_buy_closed');
});
