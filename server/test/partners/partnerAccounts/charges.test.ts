import { beforeEach, describe, expect, it } from 'vitest';
import { createTestClinic } from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import { getCairoInstant } from '../../support/clinicRecords.js';
import {
  createTestLabCase,
  createTestPartner,
} from '../../support/labCases.js';
import { listNotifications } from '../../support/notifications.js';
import {
  createDeliveredCase,
  createTestAdjustment,
  getAccountBalance,
  getAccountPath,
  getAccountStatement,
  listAccounts,
  postAdjustment,
  setCasePrice,
} from '../../support/partnerAccounts.js';
import { createTestPriceRequest, QUOTE } from '../../support/priceRequests.js';
import { clock } from '../../support/server.js';
import {
  createTestOrder,
  createTestProduct,
  createTestStore,
  moveOrder,
} from '../../support/storeRecords.js';

const IN_MARCH = getCairoInstant('10:00', '2027-03-01');

let clinic;
let lab;

beforeEach(async () => {
  clinic = await createTestClinic();
  lab = await createTestPartner();
});

describe('a case', () => {
  it('is charged on delivery', async () => {
    const { id } = await createDeliveredCase(clinic, lab, '1200');

    expect((await getAccountStatement(clinic, lab)).entries).toMatchObject([
      {
        type: 'case',
        date: '2027-02-01',
        amount: '1200.00',
        labCase: { id, patientName: 'Mona Hassan' },
      },
    ]);
  });

  it('is not charged before delivery', async () => {
    await setCasePrice(lab, await createTestLabCase(clinic, lab), '1200');

    expect(await getAccountBalance(clinic, lab)).toBe('0.00');
  });

  it('has no entry when its price is zero', async () => {
    await createDeliveredCase(clinic, lab, '0');

    expect(await getAccountStatement(clinic, lab)).toMatchObject({
      entries: [],
      unpricedCases: [],
    });
  });

  it('is listed as unpriced when it is delivered without a price', async () => {
    const { id } = await createDeliveredCase(clinic, lab, null);

    expect(await getAccountStatement(lab, clinic)).toMatchObject({
      entries: [],
      unpricedCases: [{ id }],
    });
  });

  it('is charged on the date of its first price when that follows delivery', async () => {
    const labCase = await createDeliveredCase(clinic, lab, null);
    clock.setTime(IN_MARCH);

    await setCasePrice(lab, labCase, '1200');

    expect(await getAccountStatement(clinic, lab, '2027-03')).toMatchObject({
      openingBalance: '0.00',
      entries: [{ type: 'case', amount: '1200.00' }],
      unpricedCases: [],
    });
  });

  it.each([
    ['1500', '300.00'],
    ['1000', '-200.00'],
    [null, '-1200.00'],
  ])(
    'gets a dated adjustment when its price changes from 1200 to %s',
    async (price, amount) => {
      const labCase = await createDeliveredCase(clinic, lab, '1200');
      clock.setTime(IN_MARCH);

      await setCasePrice(lab, labCase, price);

      expect(await getAccountStatement(clinic, lab, '2027-03')).toMatchObject({
        openingBalance: '1200.00',
        entries: [{ type: 'price_change', date: '2027-03-01', amount }],
      });
    },
  );

  it('is charged in the currency that its lab chose while it was unpriced', async () => {
    const labCase = await createDeliveredCase(clinic, lab, null);
    await readBody(lab.patch('', { currency: 'KWD' }));

    await setCasePrice(lab, labCase, '12.125');

    expect(await listAccounts(clinic)).toMatchObject([
      { currency: 'KWD', balance: '12.125' },
    ]);
  });
});

describe('an order', () => {
  it('is charged in the currency that its store chose before quoting', async () => {
    const store = await createTestStore();
    const { id } = await createTestPriceRequest(clinic, store);
    await readBody(store.patch('', { currency: 'KWD' }));
    await readBody(store.patch(`/price-requests/${id}`, QUOTE));
    const { orderId } = await readBody(
      clinic.post(`/price-requests/${id}/accept`),
    );

    await moveOrder(store, { id: orderId }, [
      'confirmed',
      'shipped',
      'delivered',
    ]);

    expect(await listAccounts(clinic)).toMatchObject([
      { currency: 'KWD', balance: '1200.000' },
    ]);
  });

  it.each([
    [['confirmed', 'shipped'], '0.00'],
    [['confirmed', 'shipped', 'delivered'], '200.00'],
  ])('that has been %j leaves a balance of %s', async (statuses, balance) => {
    const store = await createTestStore();
    const order = await createTestOrder(clinic, [
      await createTestProduct(store),
      2,
    ]);

    await moveOrder(store, order, statuses);

    expect(await getAccountBalance(store, clinic)).toBe(balance);
  });
});

describe('an adjustment', () => {
  beforeEach(async () => {
    await createTestLabCase(clinic, lab);
  });

  it('notifies the clinic', async () => {
    await createTestAdjustment(lab, clinic, { type: 'credit' });

    expect(await listNotifications(clinic.user)).toMatchObject([
      {
        code: 'account_credit_added',
        recordId: lab.id,
        params: { amount: '3000.00' },
      },
    ]);
  });

  it('can be corrected from a charge to a credit', async () => {
    const { id } = await createTestAdjustment(lab, clinic);

    await lab.patch(`${getAccountPath(clinic)}/adjustments/${id}`, {
      type: 'credit',
    });

    expect(await getAccountBalance(clinic, lab)).toBe('-3000.00');
  });

  it('can be deleted', async () => {
    const { id } = await createTestAdjustment(lab, clinic);

    await lab.delete(`${getAccountPath(clinic)}/adjustments/${id}`);

    expect(await getAccountBalance(clinic, lab)).toBe('0.00');
  });

  it("fixes the provider's currency", async () => {
    await createTestAdjustment(lab, clinic);

    expect((await lab.patch('', { currency: 'USD' })).body.code).toBe(
      'currency_fixed',
    );
  });

  it('returns 403 to the clinic', async () => {
    expect((await postAdjustment(clinic, lab)).status).toBe(403);
  });

  it('returns 404 for a clinic that has sent the lab nothing', async () => {
    expect((await postAdjustment(lab, await createTestClinic())).status).toBe(
      404,
    );
  });

  it('returns 422 for a future date', async () => {
    const { body } = await postAdjustment(lab, clinic, { date: '2027-02-02' });

    expect(body.errors).toEqual([{ field: 'date', code: 'in_future' }]);
  });

  it("returns 404 for the deletion of a case's charge", async () => {
    await createDeliveredCase(clinic, lab, '1200');
    const { entries } = await getAccountStatement(lab, clinic);

    const response = await lab.delete(
      `${getAccountPath(clinic)}/adjustments/${entries[0].id}`,
    );

    expect(response.status).toBe(404);
  });
});
