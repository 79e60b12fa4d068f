import { beforeEach, expect, it } from 'vitest';
import { addTestMember, createTestClinic } from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import { getCairoInstant } from '../../support/clinicRecords.js';
import {
  getCommission,
  getCommissions,
  setTestTerms,
} from '../../support/commissions.js';
import { createTestPartner } from '../../support/labCases.js';
import { createInvoiceWithPayment } from '../../support/money.js';
import { runTestTransaction } from '../../support/notifications.js';
import { createDeliveredCase } from '../../support/partnerAccounts.js';
import {
  clock,
  queryDatabase,
  runJob,
  START_TIME,
} from '../../support/server.js';

const IN_JANUARY = getCairoInstant('23:30', '2027-01-31');

let clinic;
let dentist;
let lab;
let invoice;
let labCase;

async function countStoredMonths() {
  const rows = await queryDatabase(
    'SELECT FROM commission_months WHERE clinic_id = $1',
    [clinic.id],
  );
  return rows.length;
}

// January has 1,000 collected and a lab cost of 200, which earns 320.
beforeEach(async () => {
  clock.setTime(IN_JANUARY);
  clinic = await createTestClinic();
  dentist = await addTestMember(clinic, 'dentist');
  lab = await createTestPartner({ currency: 'USD' });
  await setTestTerms(clinic, dentist);
  invoice = await createInvoiceWithPayment(clinic, {
    total: '2000',
    paid: '1000',
    dentistUserId: dentist.user.id,
  });
  labCase = await createDeliveredCase(clinic, lab, '4', {
    dentistUserId: dentist.user.id,
  });
  await readBody(
    clinic.put(`/lab-cases/${labCase.id}/cost`, { amount: '200' }),
  );
  clock.setTime(START_TIME);
});

it('stores a past month without changing any figure', async () => {
  const commissions = await getCommissions(clinic, '2027-01');

  await runJob('storeCommissionMonths');

  expect(await countStoredMonths()).toBe(1);
  expect(await getCommissions(clinic, '2027-01')).toEqual(commissions);
});

it.each([
  [
    'a backdated payment',
    '720.00',
    () =>
      clinic.post(`/invoices/${invoice.id}/payments`, {
        amount: '1000',
        method: 'cash',
        paidAt: IN_JANUARY,
      }),
  ],
  [
    'a deleted payment',
    '-80.00',
    () =>
      clinic.delete(
        `/invoices/${invoice.id}/payments/${invoice.payments[0].id}`,
      ),
  ],
  [
    'another dentist on the invoice',
    '-80.00',
    () =>
      clinic.patch(`/invoices/${invoice.id}`, {
        dentistUserId: clinic.user.id,
      }),
  ],
  [
    'another dentist on the line',
    '-80.00',
    () =>
      clinic.patch(`/invoices/${invoice.id}`, {
        lines: [{ ...invoice.lines[0], dentistUserId: clinic.user.id }],
      }),
  ],
  [
    'a waived price',
    '400.00',
    () => lab.patch(`/lab-cases/${labCase.id}`, { price: '0' }),
  ],
  [
    'a corrected lab cost',
    '200.00',
    () => clinic.put(`/lab-cases/${labCase.id}/cost`, { amount: '500' }),
  ],
  [
    'a time zone in which it was February',
    '0.00',
    () => clinic.patch('', { timeZone: 'Asia/Dubai' }),
  ],
])(
  'after %s, carries %s forward from a stored month',
  async (_change, openingBalance, sendChange) => {
    await runJob('storeCommissionMonths');

    await readBody(sendChange());

    expect(await getCommission(clinic, dentist)).toMatchObject({
      openingBalance,
    });
  },
);

it('stores no month while a write to its data is uncommitted', async () => {
  await runTestTransaction(async ({ db }) => {
    await db.query(
      'UPDATE invoice_lines SET dentist_user_id = $2 WHERE invoice_id = $1',
      [invoice.id, clinic.user.id],
    );

    await runJob('storeCommissionMonths');
  });

  expect(await countStoredMonths()).toBe(0);
});
