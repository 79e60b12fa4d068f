import { beforeEach, describe, expect, it } from 'vitest';
import { createTestClinic } from '../support/accounts.js';
import { getAllowedActions, readBody } from '../support/client.js';
import {
  createTestLabCase,
  createTestPartner,
  moveLabCase,
} from '../support/labCases.js';
import { createQuotedPriceRequest } from '../support/priceRequests.js';
import { clock } from '../support/server.js';
import {
  createTestGroupBuy,
  createTestOrder,
  createTestProduct,
  createTestStore,
  joinGroupBuy,
  moveOrder,
} from '../support/storeRecords.js';

let clinic;

beforeEach(async () => {
  clinic = await createTestClinic();
});

it.each([
  ['received', ['edit', 'withdraw'], ['startWork']],
  ['in_work', [], ['markReady']],
  ['ready', ['tryIn', 'remake'], ['deliver']],
  ['delivered', ['tryIn', 'remake'], []],
])(
  'a %s case allows its clinic %j and its lab %j',
  async (status, clinicActions, labActions) => {
    const lab = await createTestPartner();
    const labCase = await createTestLabCase(clinic, lab);
    const path = `/lab-cases/${labCase.id}`;

    await moveLabCase(lab, labCase, status);

    expect(await getAllowedActions(clinic, path)).toEqual([
      ...clinicActions,
      'saveResults',
      'comment',
      'setDentist',
    ]);
    expect(await getAllowedActions(lab, path)).toEqual([
      ...labActions,
      'setPrice',
      'returnResults',
      'comment',
      'setTechnician',
    ]);
  },
);

it('lets the clinic answer a quote, and the lab revise it', async () => {
  const lab = await createTestPartner();

  const request = await createQuotedPriceRequest(clinic, lab);

  expect(request.allowedActions).toEqual(['quote']);
  expect(
    await readBody(clinic.get(`/price-comparisons/${request.comparisonId}`)),
  ).toMatchObject({
    allowedActions: ['delete'],
    requests: [{ allowedActions: ['accept', 'decline'] }],
  });
});

it.each([
  [[], ['cancel'], ['confirm', 'cancel']],
  [['confirmed'], [], ['ship', 'cancel']],
  [['confirmed', 'shipped'], [], ['deliver']],
  [['cancelled'], [], []],
])(
  'an order after %j allows its clinic %j and its store %j',
  async (statuses, clinicActions, storeActions) => {
    const store = await createTestStore();
    const order = await createTestOrder(clinic, [
      await createTestProduct(store),
      1,
    ]);

    await moveOrder(store, order, statuses);

    expect(await getAllowedActions(clinic, `/orders/${order.id}`)).toEqual(
      clinicActions,
    );
    expect(await getAllowedActions(store, `/orders/${order.id}`)).toEqual(
      storeActions,
    );
  },
);

describe('a group buy', () => {
  let store;
  let groupBuy;
  let path;

  beforeEach(async () => {
    store = await createTestStore();
    groupBuy = await createTestGroupBuy(store, await createTestProduct(store));
    path = `/group-buys/${groupBuy.id}`;
  });

  it('can be joined by a clinic and changed by its store', async () => {
    expect(await getAllowedActions(clinic, path)).toEqual(['join']);
    expect(groupBuy.allowedActions).toEqual(['edit', 'delete', 'close']);
  });

  it.each([
    [9, ['changeQty', 'withdraw']],
    [10, []],
  ])(
    'after a join of %i out of 10 allows the clinic %j',
    async (qty, expectedActions) => {
      const { allowedActions } = await joinGroupBuy(clinic, groupBuy, qty);

      expect(allowedActions).toEqual(expectedActions);
    },
  );

  it('cannot be joined after its deadline, while its status is still open', async () => {
    clock.advanceTime({ days: 8 });

    expect(await getAllowedActions(clinic, path)).toEqual([]);
  });
});
