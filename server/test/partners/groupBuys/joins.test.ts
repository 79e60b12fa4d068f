import { beforeEach, describe, expect, it } from 'vitest';
import { createTestClinic } from '../../support/accounts.js';
import { readBody, sendConcurrently } from '../../support/client.js';
import { listNotificationCodes } from '../../support/notifications.js';
import { clock, START_TIME } from '../../support/server.js';
import {
  createTestGroupBuy,
  createTestProduct,
  createTestStore,
  getGroupBuy,
  GROUP_BUY_DEADLINE,
  joinGroupBuy,
  postGroupBuy,
  postJoin,
} from '../../support/storeRecords.js';

let store, clinic, otherClinic, product, groupBuy, path;

beforeEach(async () => {
  store = await createTestStore();
  clinic = await createTestClinic();
  otherClinic = await createTestClinic({ name: 'Maadi Dental' });
  product = await createTestProduct(store);
  groupBuy = await createTestGroupBuy(store, product, { minQty: 10 });
  path = `/group-buys/${groupBuy.id}`;
});

it('returns 422 for a new group buy whose deadline is not in the future', async () => {
  const response = await postGroupBuy(store, product, { deadline: START_TIME });

  expect(response.body.errors).toEqual([
    { field: 'deadline', code: 'in_past' },
  ]);
});

describe('a group buy that nobody has joined', () => {
  it('accepts new terms', async () => {
    const response = await store.patch(path, { unitPrice: '75' });

    expect(response.body).toMatchObject({ unitPrice: '75.00', minQty: 10 });
  });

  it('can be deleted', async () => {
    await readBody(store.delete(path));

    const response = await store.get(path);
    expect(response.status).toBe(404);
  });

  it('returns 409 for a join that expects an earlier price', async () => {
    await readBody(store.patch(path, { unitPrice: '90' }));

    const response = await clinic.post(`${path}/joins`, {
      qty: 1,
      expectedUnitPrice: '80',
    });

    expect(response.body.code).toBe('price_changed');
  });

  it('returns 409 for a join at the deadline, before the job has run', async () => {
    clock.setTime(GROUP_BUY_DEADLINE);

    const response = await postJoin(clinic, groupBuy, 10);

    expect(response.body.code).toBe('group_buy_ended');
  });

  it('is reached once when 8 clinics join concurrently', async () => {
    const clinics = await sendConcurrently(8, () => createTestClinic());

    await Promise.all(clinics.map(joiner => joinGroupBuy(joiner, groupBuy, 2)));

    const codes = await listNotificationCodes(store.user);
    expect(codes.filter(code => code === 'group_buy_reached')).toHaveLength(1);
  });
});

describe('an open group buy that a clinic joined with 6 of 10', () => {
  beforeEach(async () => {
    await joinGroupBuy(clinic, groupBuy, 6);
  });

  it('has notified the store of the join', async () => {
    expect(await listNotificationCodes(store.user)).toEqual([
      'group_buy_joined',
    ]);
  });

  it.each([
    [3, 'open'],
    [4, 'reached'],
  ])(
    'after a second join of %i has the status %s',
    async (qty, expectedStatus) => {
      const { status } = await joinGroupBuy(otherClinic, groupBuy, qty);

      expect(status).toBe(expectedStatus);
    },
  );

  it("replaces the clinic's quantity when it joins again", async () => {
    expect(await joinGroupBuy(clinic, groupBuy, 7)).toMatchObject({
      status: 'open',
      joinedQty: 7,
      clinicCount: 1,
    });
  });

  it('lets the clinic withdraw', async () => {
    await readBody(clinic.delete(`${path}/joins`));

    expect(await getGroupBuy(clinic, groupBuy)).toMatchObject({
      joinedQty: 0,
      ownQty: null,
    });
  });

  it('returns 404 when another clinic withdraws', async () => {
    const response = await otherClinic.delete(`${path}/joins`);

    expect(response.status).toBe(404);
  });

  it('returns 409 for new terms', async () => {
    const response = await store.patch(path, { minQty: 20 });

    expect(response.body.code).toBe('group_buy_terms_fixed');
  });

  it('returns 409 for deletion', async () => {
    const response = await store.delete(path);

    expect(response.body.code).toBe('group_buy_terms_fixed');
  });
});

describe('a reached group buy', () => {
  beforeEach(async () => {
    await joinGroupBuy(clinic, groupBuy, 6);
    clock.advanceTime({ minutes: 1 });
    await joinGroupBuy(otherClinic, groupBuy, 4);
  });

  it('notifies a clinic that joined earlier', async () => {
    expect(await listNotificationCodes(clinic.user)).toEqual([
      'group_buy_reached',
    ]);
  });

  it('shows a clinic the totals and its own quantity', async () => {
    expect(await getGroupBuy(clinic, groupBuy)).toMatchObject({
      joinedQty: 10,
      clinicCount: 2,
      ownQty: 6,
    });
  });

  it('shows the store the joined clinics', async () => {
    const response = await store.get(`${path}/joins`);

    expect(response.body.items).toMatchObject([
      { clinicName: 'Nile Smile Clinic', qty: 6 },
      { clinicName: 'Maadi Dental', qty: 4 },
    ]);
  });

  it('returns 403 when a clinic lists the joined clinics', async () => {
    const response = await clinic.get(`${path}/joins`);

    expect(response.status).toBe(403);
  });

  it('accepts another clinic', async () => {
    expect(
      await joinGroupBuy(await createTestClinic(), groupBuy, 2),
    ).toMatchObject({
      status: 'reached',
      joinedQty: 12,
    });
  });

  it('returns 409 for a changed quantity', async () => {
    const response = await postJoin(clinic, groupBuy, 5);

    expect(response.body.code).toBe('group_buy_join_fixed');
  });

  it('returns 409 for a withdrawal', async () => {
    const response = await clinic.delete(`${path}/joins`);

    expect(response.body.code).toBe('group_buy_join_fixed');
  });
});
