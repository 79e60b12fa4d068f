import { beforeEach, describe, expect, it } from 'vitest';
import { addTestMember, createTestClinic } from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import { getCairoInstant } from '../../support/clinicRecords.js';
import {
  collectForDentist,
  createTestPayout,
  getCommission,
  putTerms,
  setTestTerms,
} from '../../support/commissions.js';
import { createTestPartner } from '../../support/labCases.js';
import { listNotificationCodes } from '../../support/notifications.js';
import {
  createDeliveredCase,
  listClinicExpenses,
  setCasePrice,
} from '../../support/partnerAccounts.js';
import { clock, START_TIME } from '../../support/server.js';

const IN_JANUARY = getCairoInstant('23:30', '2027-01-31');

let clinic;
let dentist;

beforeEach(async () => {
  clinic = await createTestClinic();
  dentist = await addTestMember(clinic, 'dentist');
  await setTestTerms(clinic, dentist);
});

async function deliverCase(price, providerFields = {}, caseFields = {}) {
  const provider = await createTestPartner(providerFields);
  return createDeliveredCase(clinic, provider, price, {
    dentistUserId: dentist.user.id,
    ...caseFields,
  });
}

describe('with 26,000 collected, 4,800 of lab costs and 40%', () => {
  beforeEach(async () => {
    await collectForDentist(clinic, dentist, '26000');
    await deliverCase('4800');
  });

  it.each([
    ['before_percent', '8480.00'],
    ['after_percent', '5600.00'],
    ['none', '10400.00'],
  ])('the deduction %s earns %s', async (labCostDeduction, earned) => {
    await setTestTerms(clinic, dentist, { labCostDeduction });

    expect(await getCommission(clinic, dentist)).toMatchObject({
      collected: '26000.00',
      labCost: '4800.00',
      earned,
    });
  });

  it('a payout of 2,000 leaves 6,480 owed', async () => {
    await createTestPayout(clinic, dentist);

    expect(await getCommission(clinic, dentist)).toMatchObject({
      paidOut: '2000.00',
      balance: '6480.00',
    });
  });

  it('the balance is carried forward', async () => {
    await createTestPayout(clinic, dentist);

    expect(await getCommission(clinic, dentist, '2027-04')).toMatchObject({
      openingBalance: '6480.00',
      earned: '0.00',
      paidOut: '0.00',
      balance: '6480.00',
    });
  });
});

describe('terms', () => {
  it('leave earlier months alone', async () => {
    clock.setTime(IN_JANUARY);
    await collectForDentist(clinic, dentist, '1000');
    clock.setTime(START_TIME);
    await collectForDentist(clinic, dentist, '1000');

    await setTestTerms(clinic, dentist, {
      percent: '52.5',
      startMonth: '2027-02',
    });

    expect(await getCommission(clinic, dentist)).toMatchObject({
      openingBalance: '400.00',
      earned: '525.00',
    });
  });

  it('replace those that start later', async () => {
    await setTestTerms(clinic, dentist, {
      percent: '30',
      startMonth: '2026-12',
    });

    const { items } = await readBody(
      clinic.get(`/members/${dentist.user.id}/commission-terms`),
    );

    expect(items).toMatchObject([{ percent: '30', startMonth: '2026-12' }]);
  });

  it('notify the dentist', async () => {
    expect(await listNotificationCodes(dentist.user)).toContain(
      'commission_terms_set',
    );
  });

  it('return 422 for more than 100%', async () => {
    const { body } = await putTerms(clinic, dentist, { percent: '100.5' });

    expect(body.errors).toEqual([{ field: 'percent', code: 'too_big' }]);
  });

  it('return 404 for a member who treats no patients', async () => {
    const response = await putTerms(
      clinic,
      await addTestMember(clinic, 'staff'),
    );

    expect(response.status).toBe(404);
  });
});

describe('a lab cost', () => {
  it('counts in the month of delivery', async () => {
    clock.setTime(IN_JANUARY);

    await deliverCase('1000');

    expect(await getCommission(clinic, dentist)).toMatchObject({
      openingBalance: '-400.00',
      labCost: '0.00',
    });
  });

  it('excludes an imaging referral', async () => {
    await deliverCase('350', { type: 'imaging' }, { kind: 'imaging_referral' });

    expect((await getCommission(clinic, dentist)).labCost).toBe('0.00');
  });

  it('in another currency awaits its amount', async () => {
    await deliverCase('100', { currency: 'USD' });

    expect(await getCommission(clinic, dentist)).toMatchObject({
      labCost: '0.00',
      pendingCostMonth: '2027-02',
      labCosts: [
        { price: '100.00', currency: 'USD', amount: null, needsAmount: true },
      ],
    });
  });

  it('in another currency counts once the owner enters its amount', async () => {
    const { id } = await deliverCase('100', { currency: 'USD' });

    await readBody(clinic.put(`/lab-cases/${id}/cost`, { amount: '4950' }));

    expect(await getCommission(clinic, dentist)).toMatchObject({
      labCost: '4950.00',
      pendingCostMonth: null,
    });
  });

  it('in another currency refuses an amount for a price that has since changed', async () => {
    const lab = await createTestPartner({ currency: 'USD' });
    const labCase = await createDeliveredCase(clinic, lab, '100', {
      dentistUserId: dentist.user.id,
    });
    const [{ version }] = (await getCommission(clinic, dentist)).labCosts;
    await setCasePrice(lab, labCase, '150');

    const { body } = await clinic.put(`/lab-cases/${labCase.id}/cost`, {
      amount: '4950',
      version,
    });

    expect(body.code).toBe('stale_version');
  });

  it("takes no amount in the clinic's own currency", async () => {
    const { id } = await deliverCase('100');

    expect(
      (await clinic.put(`/lab-cases/${id}/cost`, { amount: '4950' })).status,
    ).toBe(422);
  });
});

describe('a payout', () => {
  let path;

  beforeEach(async () => {
    const { id } = await createTestPayout(clinic, dentist);
    path = `/members/${dentist.user.id}/payouts/${id}`;
  });

  it('is one expense', async () => {
    expect(await listClinicExpenses(clinic)).toMatchObject([
      {
        category: 'salaries',
        amount: '2000.00',
        source: { type: 'payout', payeeName: 'Dr. Salma Nour' },
      },
    ]);
  });

  it('notifies the dentist', async () => {
    expect(await listNotificationCodes(dentist.user)).toContain(
      'payout_recorded',
    );
  });

  it('updates its expense when it is corrected', async () => {
    await clinic.patch(path, { amount: '2500' });

    expect(await listClinicExpenses(clinic)).toMatchObject([
      { amount: '2500.00' },
    ]);
  });

  it('is deleted with its expense', async () => {
    await clinic.delete(path);

    expect(await listClinicExpenses(clinic)).toEqual([]);
  });

  it('refuses a direct change of its expense', async () => {
    const [expense] = await listClinicExpenses(clinic);

    const { body } = await clinic.patch(`/expenses/${expense.id}`, {
      amount: '1',
    });

    expect(body.code).toBe('expense_has_source');
  });

  it('can be recorded after the dentist has left', async () => {
    await readBody(dentist.post('/leave'));

    await createTestPayout(clinic, dentist, { amount: '500' });

    expect(await getCommission(clinic, dentist)).toMatchObject({
      isMember: false,
      paidOut: '2500.00',
    });
  });
});
