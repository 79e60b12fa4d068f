import { beforeEach, describe, expect, it } from 'vitest';
import { createTestClinic } from '../../support/accounts.js';
import { readBody, sendConcurrently } from '../../support/client.js';
import { createTestPartner } from '../../support/labCases.js';
import { readPdfText } from '../../support/money.js';
import {
  createAccountPayment,
  createDeliveredCase,
  createTestAdjustment,
  getAccountPath,
  getAccountStatement,
  listAccounts,
} from '../../support/partnerAccounts.js';

let clinic;
let lab;

beforeEach(async () => {
  clinic = await createTestClinic();
  lab = await createTestPartner();
});

it('gives 3,000 opening + 12 x 1,200 - 1,200 credit - 10,000 paid = 6,200', async () => {
  await sendConcurrently(12, () => createDeliveredCase(clinic, lab, '1200'));
  await createTestAdjustment(lab, clinic, {
    amount: '3000',
    date: '2027-01-31',
  });
  await createTestAdjustment(lab, clinic, { type: 'credit', amount: '1200' });
  await createAccountPayment(lab, clinic, { amount: '10000' });

  expect(await getAccountStatement(clinic, lab)).toMatchObject({
    openingBalance: '3000.00',
    chargeTotal: '14400.00',
    creditTotal: '1200.00',
    paymentTotal: '10000.00',
    closingBalance: '6200.00',
  });
});

it("uses the month of the provider's time zone", async () => {
  await readBody(lab.patch('', { timeZone: 'America/Los_Angeles' }));

  await createDeliveredCase(clinic, lab, '1200');

  expect(
    (await getAccountStatement(clinic, lab, '2027-01')).entries,
  ).toMatchObject([{ date: '2027-01-31' }]);
});

it('keeps the charge of a deleted patient, without the name', async () => {
  const { patientId } = await createDeliveredCase(clinic, lab, '1200');

  await readBody(clinic.delete(`/patients/${patientId}`));

  expect((await getAccountStatement(lab, clinic)).entries).toMatchObject([
    { amount: '1200.00', labCase: { patientName: null } },
  ]);
});

it('gives both parties the same PDF', async () => {
  await createDeliveredCase(clinic, lab, '1200', {
    workType: 'crown',
    material: 'zirconia',
  });

  const clinicText = await readPdfText(
    clinic,
    `${getAccountPath(lab)}/statement/pdf`,
  );
  const labText = await readPdfText(
    lab,
    `${getAccountPath(clinic)}/statement/pdf`,
  );

  expect(clinicText).toMatch(
    /Delta Dental Lab.*Nile Smile Clinic.*Zirconia crown.*Closing balance\s+EGP 1,200.00/s,
  );
  expect(labText).toBe(clinicText);
});

describe('the list of accounts', () => {
  it('gives the lab the balance of each clinic, largest first', async () => {
    await createDeliveredCase(clinic, lab, '700');
    await createDeliveredCase(
      await createTestClinic({ name: 'Maadi Dental' }),
      lab,
      '1250.50',
    );

    expect(await listAccounts(lab)).toMatchObject([
      { partnerName: 'Maadi Dental', balance: '1250.50' },
      { partnerId: clinic.id, balance: '700.00' },
    ]);
  });

  it('gives the clinic only its own balance', async () => {
    await createDeliveredCase(clinic, lab, '1000');
    await createDeliveredCase(await createTestClinic(), lab, '700');

    expect(await listAccounts(clinic)).toMatchObject([
      { partnerId: lab.id, balance: '1000.00' },
    ]);
  });

  it("keeps each balance in its provider's currency", async () => {
    await createDeliveredCase(clinic, lab, '1000');
    await createDeliveredCase(
      clinic,
      await createTestPartner({ currency: 'KWD' }),
      '12.5',
    );

    expect(await listAccounts(clinic)).toMatchObject([
      { currency: 'EGP', balance: '1000.00' },
      { currency: 'KWD', balance: '12.500' },
    ]);
  });

  it('counts the delivered cases that have no price', async () => {
    await createDeliveredCase(clinic, lab, null);

    expect(await listAccounts(lab)).toMatchObject([
      { balance: '0.00', unpricedCaseCount: 1 },
    ]);
  });
});
