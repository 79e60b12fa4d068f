import { beforeEach, describe, expect, it } from 'vitest';
import { createTestClinic } from '../../support/accounts.js';
import {
  countStatuses,
  readBody,
  sendConcurrently,
} from '../../support/client.js';
import { listNotificationCodes } from '../../support/notifications.js';
import { clock, runJob } from '../../support/server.js';
import {
  createTestGroupBuy,
  createTestProduct,
  createTestStore,
  getGroupBuy,
  GROUP_BUY_DEADLINE,
  joinGroupBuy,
  listOrders,
  postClose,
  postJoin,
} from '../../support/storeRecords.js';

let store, clinic, groupBuy;

beforeEach(async () => {
  store = await createTestStore();
  clinic = await createTestClinic();
  groupBuy = await createTestGroupBuy(store, await createTestProduct(store), {
    unitPrice: '80',
    minQty: 10,
  });
  await joinGroupBuy(clinic, groupBuy, 6);
});

function runExpiryJobAtDeadline() {
  clock.setTime(GROUP_BUY_DEADLINE);
  return runJob('endExpiredGroupBuys');
}

async function reachMinimum() {
  await joinGroupBuy(await createTestClinic(), groupBuy, 4);
}

describe.each([
  ['at the deadline', runExpiryJobAtDeadline],
  ['when the store closes it', () => readBody(postClose(store, groupBuy))],
])('%s', (_, endGroupBuy) => {
  describe('a reached group buy', () => {
    beforeEach(async () => {
      await reachMinimum();
      await endGroupBuy();
    });

    it("is closed and links to the clinic's order", async () => {
      const [order] = await listOrders(clinic);

      expect(await getGroupBuy(clinic, groupBuy)).toMatchObject({
        status: 'closed',
        ownOrderId: order.id,
      });
    });

    it('gives the clinic one order at the group price', async () => {
      expect(await listOrders(clinic)).toMatchObject([
        {
          status: 'new',
          groupBuyId: groupBuy.id,
          total: '480.00',
          lines: [{ qty: 6, unitPrice: '80.00' }],
        },
      ]);
    });

    it('notifies the clinic', async () => {
      expect(await listNotificationCodes(clinic.user)).toEqual([
        'group_buy_closed',
        'group_buy_reached',
      ]);
    });
  });

  describe('an open group buy', () => {
    beforeEach(async () => {
      await endGroupBuy();
    });

    it('fails without creating an order', async () => {
      expect(await getGroupBuy(clinic, groupBuy)).toMatchObject({
        status: 'failed',
      });
      expect(await listOrders(store)).toEqual([]);
    });

    it('notifies the clinic', async () => {
      expect(await listNotificationCodes(clinic.user)).toEqual([
        'group_buy_failed',
      ]);
    });

    it('returns 409 for a later join', async () => {
      const response = await postJoin(clinic, groupBuy, 10);

      expect(response.body.code).toBe('group_buy_ended');
    });
  });
});

it('leaves a group buy open when the job runs before its deadline', async () => {
  await runJob('endExpiredGroupBuys');

  expect(await getGroupBuy(store, groupBuy)).toMatchObject({ status: 'open' });
});

it('notifies the store of the orders created at the deadline', async () => {
  await reachMinimum();

  await runExpiryJobAtDeadline();

  expect(await listNotificationCodes(store.user)).toContain(
    'group_buy_orders_created',
  );
});

it.each([
  ['active', 0],
  ['ended', 1],
])(
  'after the deadline, phase %s lists %i group buys',
  async (phase, expectedCount) => {
    await runExpiryJobAtDeadline();

    const response = await store.get('/group-buys', { phase });

    expect(response.body.items).toHaveLength(expectedCount);
  },
);

describe('concurrent endings of a reached group buy', () => {
  beforeEach(reachMinimum);

  it('accept one of 10 close requests', async () => {
    const responses = await sendConcurrently(10, () =>
      postClose(store, groupBuy),
    );

    expect(countStatuses(responses)).toEqual({ 200: 1, 409: 9 });
  });

  it('create the orders once when jobs race with close requests', async () => {
    await sendConcurrently(10, index =>
      index % 2 === 0 ? runExpiryJobAtDeadline() : postClose(store, groupBuy),
    );

    const orders = await listOrders(store);
    expect(orders.map(order => order.number).sort()).toEqual([1001, 1002]);
  });

  it('create an order for each join that was accepted during the close', async () => {
    const joiners = await sendConcurrently(8, () => createTestClinic());

    const responses = await sendConcurrently(8, index =>
      index === 4
        ? postClose(store, groupBuy)
        : postJoin(joiners[index], groupBuy, 1),
    );

    const acceptedJoins = responses.filter(({ status }) => status === 201);
    expect(await listOrders(store)).toHaveLength(2 + acceptedJoins.length);
  });
});
