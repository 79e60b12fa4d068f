import { beforeEach, expect, it } from 'vitest';
import { addTestMember, createTestClinic } from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import { createTestPayment } from '../../support/clinicRecords.js';
import {
  collectForDentist,
  createSharedInvoice,
  createTestPayout,
  setTestTerms,
} from '../../support/commissions.js';
import { createDeliveredCase } from '../../support/partnerAccounts.js';

let clinic;
let dentist;

beforeEach(async () => {
  clinic = await createTestClinic();
  dentist = await addTestMember(clinic, 'dentist');
  await setTestTerms(clinic, dentist);
});

async function listMyEarnings(member) {
  const { items } = await readBody(
    member.user.get('/me/earnings', { month: '2027-02' }),
  );
  return items;
}

function getMyEarnings(member) {
  return readBody(member.user.get(`/me/earnings/${clinic.id}`));
}

it("lists each clinic's figures in its currency", async () => {
  const otherClinic = await createTestClinic({
    name: 'Salmiya Dental',
    currency: 'KWD',
  });
  await addTestMember(otherClinic, 'dentist', dentist.user);
  await setTestTerms(otherClinic, dentist, { percent: '35' });
  await collectForDentist(clinic, dentist, '1000');
  await collectForDentist(otherClinic, dentist, '10.010');

  expect(await listMyEarnings(dentist)).toMatchObject([
    { clinicName: 'Nile Smile Clinic', currency: 'EGP', balance: '400.00' },
    { clinicName: 'Salmiya Dental', currency: 'KWD', balance: '3.504' },
  ]);
});

it("shows only the dentist's own lines of a shared invoice", async () => {
  const invoice = await createSharedInvoice(clinic, [
    [clinic, '700'],
    [dentist, '300'],
  ]);
  await createTestPayment(clinic, invoice, { amount: '1000' });
  await collectForDentist(clinic, clinic, '500');

  expect((await getMyEarnings(dentist)).collections).toMatchObject([
    {
      amount: '300.00',
      description: 'Treatment 2',
      patientName: 'Mona Hassan',
    },
  ]);
});

it("omits another dentist's payouts", async () => {
  await createTestPayout(clinic, clinic);

  expect(await getMyEarnings(dentist)).toMatchObject({
    paidOut: '0.00',
    payouts: [],
  });
});

it('returns 404 to a dentist without terms', async () => {
  const colleague = await addTestMember(clinic, 'dentist');

  expect((await colleague.user.get(`/me/earnings/${clinic.id}`)).status).toBe(
    404,
  );
});

it('shows no collected money of a month before the first terms', async () => {
  const colleague = await addTestMember(clinic, 'dentist');
  await setTestTerms(clinic, colleague, { startMonth: '2027-03' });
  await collectForDentist(clinic, colleague, '500');

  expect(await getMyEarnings(colleague)).toMatchObject({
    terms: null,
    collected: '0.00',
    collections: [],
  });
});

it('sets hasEarnings for the dentist and paysCommission for the owner', async () => {
  expect(await readBody(dentist.user.get('/me'))).toMatchObject({
    hasEarnings: true,
    memberships: [{ paysCommission: false }],
  });
  expect(await readBody(clinic.user.get('/me'))).toMatchObject({
    hasEarnings: false,
    memberships: [{ paysCommission: true }],
  });
});

it("keeps the totals after leaving, without patients' names", async () => {
  await collectForDentist(clinic, dentist, '1000');
  await createDeliveredCase(clinic, undefined, '200', {
    dentistUserId: dentist.user.id,
  });

  await readBody(dentist.post('/leave'));

  const earnings = await getMyEarnings(dentist);
  expect(earnings).toMatchObject({
    isMember: false,
    collected: '1000.00',
    labCost: '200.00',
    balance: '320.00',
  });
  expect(JSON.stringify(earnings)).not.toMatch(/Mona|Filling/);
});
