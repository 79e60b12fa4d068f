import fc from 'fast-check';
import { beforeEach, describe, expect, it } from 'vitest';
import { sumAmounts } from '../../../src/shared/money.js';
import { addTestMember, createTestClinic } from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import {
  createIssuedInvoice,
  createTestPatient,
  createTestPayment,
  getCairoInstant,
} from '../../support/clinicRecords.js';
import {
  collectForDentist,
  createSharedInvoice,
  getCommission,
  getCommissions,
  setTestTerms,
} from '../../support/commissions.js';
import {
  createTestDeposit,
  createTestRefund,
  getMonthlyReport,
  postPatientPayment,
  postRefund,
} from '../../support/money.js';
import {
  clock,
  queryDatabase,
  runJob,
  START_TIME,
} from '../../support/server.js';

const IN_JANUARY = getCairoInstant('23:30', '2027-01-31');

let clinic;
let dentist;

beforeEach(async () => {
  clinic = await createTestClinic();
  dentist = await addTestMember(clinic, 'dentist');
  await setTestTerms(clinic, dentist);
});

async function getCollectedByMonth() {
  return {
    january: (await getCommission(clinic, dentist, '2027-01')).collected,
    february: (await getCommission(clinic, dentist, '2027-02')).collected,
  };
}

describe('a payment of 100 on lines of 300, 200 and 100', () => {
  beforeEach(async () => {
    const invoice = await createSharedInvoice(clinic, [
      [dentist, '300'],
      [clinic, '200'],
      [null, '100'],
    ]);
    await createTestPayment(clinic, invoice, { amount: '100' });
  });

  it('is shared by their value', async () => {
    expect(await getCommissions(clinic)).toMatchObject({
      items: [
        { dentistName: 'Dr. Karim Adel', collected: '33.33' },
        { dentistName: 'Dr. Salma Nour', collected: '50.00' },
      ],
      unassignedCollected: '16.67',
    });
  });

  it('has the same shares in the monthly report', async () => {
    expect((await getMonthlyReport(clinic)).incomeByDentist).toMatchObject([
      { dentistName: 'Dr. Salma Nour', amount: '50.00' },
      { dentistName: 'Dr. Karim Adel', amount: '33.33' },
      { dentistName: null, amount: '16.67' },
    ]);
  });
});

describe('an invoice that was paid in January', () => {
  let invoice;

  beforeEach(async () => {
    clock.setTime(IN_JANUARY);
    invoice = await collectForDentist(clinic, dentist, '300');
    clock.setTime(START_TIME);
  });

  it('loses a refund in its own month', async () => {
    await createTestRefund(clinic, invoice, { amount: '100' });

    expect(await getCollectedByMonth()).toEqual({
      january: '300.00',
      february: '-100.00',
    });
  });

  it('loses its payments in the month of their release', async () => {
    await readBody(
      clinic.post(`/invoices/${invoice.id}/void`, { releasePayments: true }),
    );

    expect(await getCollectedByMonth()).toEqual({
      january: '300.00',
      february: '-300.00',
    });
  });

  it('keeps its dentist when it is corrected to zero', async () => {
    await readBody(
      clinic.patch(`/invoices/${invoice.id}`, {
        lines: [{ description: 'Filling', qty: 1, unitPrice: '0' }],
      }),
    );

    expect(await getCollectedByMonth()).toEqual({
      january: '300.00',
      february: '-300.00',
    });
  });
});

it('counts a deposit when it is applied', async () => {
  clock.setTime(IN_JANUARY);
  const invoice = await createIssuedInvoice(clinic, {
    dentistUserId: dentist.user.id,
  });
  await createTestDeposit(clinic, invoice.patientId, '100');
  clock.setTime(START_TIME);

  await readBody(clinic.post(`/invoices/${invoice.id}/apply-deposit`));

  expect(await getCollectedByMonth()).toEqual({
    january: '0.00',
    february: '100.00',
  });
});

const ACTIONS = {
  pay: (owner, { id }, amount) =>
    owner.post(`/invoices/${id}/payments`, { amount, method: 'cash' }),
  backdatePayment: (owner, { id }, amount) =>
    owner.post(`/invoices/${id}/payments`, {
      amount,
      method: 'cash',
      paidAt: IN_JANUARY,
    }),
  refund: (owner, invoice, amount) => postRefund(owner, invoice, { amount }),
  takeDeposit: (owner, { patientId }, amount) =>
    postPatientPayment(owner, patientId, { amount, isDeposit: true }),
  applyDeposit: (owner, { id }) => owner.post(`/invoices/${id}/apply-deposit`),
  discount: (owner, { id }, discount) =>
    owner.patch(`/invoices/${id}`, { discount }),
  release: (owner, { id }) =>
    owner.post(`/invoices/${id}/void`, { releasePayments: true }),
};

const amountArbitrary = fc
  .noBias(fc.integer({ min: 1, max: 20_000 }))
  .map(piastres => (piastres / 100).toFixed(2));

/** Index 2 selects no dentist. */
const dentistIndexArbitrary = fc.nat(2);

const invoiceArbitrary = fc.record({
  dentistIndex: dentistIndexArbitrary,
  lines: fc.array(fc.tuple(dentistIndexArbitrary, amountArbitrary), {
    minLength: 1,
    maxLength: 5,
  }),
});

const stepArbitrary = fc.record({
  action: fc.constantFrom('pay', 'backdatePayment', ...Object.keys(ACTIONS)),
  invoiceIndex: fc.nat(2),
  amount: amountArbitrary,
});

async function sumAllocations(owner, month) {
  const [{ total }] = await queryDatabase(
    `SELECT round(coalesce(sum(amount), 0), 2) AS total FROM allocations
     WHERE clinic_id = $1 AND to_char(allocated_at AT TIME ZONE 'Africa/Cairo', 'YYYY-MM') = $2`,
    [owner.id, month],
  );
  return total;
}

async function sumCollected(owner, month) {
  const { items, unassignedCollected } = await getCommissions(owner, month);
  return sumAmounts([
    unassignedCollected,
    ...items.map(item => item.collected),
  ]).toFixed(2);
}

it("sums the dentists' collected amounts and the unassigned rest to the clinic's allocations", async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(invoiceArbitrary, { minLength: 3, maxLength: 3 }),
      fc.array(stepArbitrary, { minLength: 8, maxLength: 16 }),
      async (invoiceInputs, steps) => {
        clock.setTime(IN_JANUARY);
        const owner = await createTestClinic();
        const dentists = [owner, await addTestMember(owner, 'dentist')];
        await setTestTerms(owner, dentists[1]);
        const { id: patientId } = await createTestPatient(owner);
        const invoices = [];
        for (const { dentistIndex, lines } of invoiceInputs) {
          const shares = lines.map(([index, price]) => [
            dentists[index],
            price,
          ]);
          invoices.push(
            await createSharedInvoice(owner, shares, {
              patientId,
              dentistUserId: dentists[dentistIndex]?.user.id,
            }),
          );
        }
        clock.setTime(START_TIME);
        for (const { action, invoiceIndex, amount } of steps) {
          await runJob('storeCommissionMonths');

          const { status } = await ACTIONS[action](
            owner,
            invoices[invoiceIndex],
            amount,
          );

          expect(status).toBeOneOf([200, 201, 409, 422]);
          for (const month of ['2027-01', '2027-02']) {
            expect(await sumCollected(owner, month)).toBe(
              await sumAllocations(owner, month),
            );
          }
        }
      },
    ),
    { seed: 20270201, numRuns: 10, endOnFailure: true },
  );
});
