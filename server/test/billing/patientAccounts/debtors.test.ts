import { beforeEach, expect, it } from 'vitest';
import { addTestMember, createTestClinic } from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import {
  createIssuedInvoice,
  createTestPatient,
  createTestPayment,
  getCairoInstant,
} from '../../support/clinicRecords.js';
import { listItems } from '../../support/patientView.js';
import { clock, START_TIME } from '../../support/server.js';

let clinic;

async function createDebt(name, total) {
  const { id: patientId } = await createTestPatient(clinic, { name });
  return createIssuedInvoice(clinic, { patientId, total });
}

beforeEach(async () => {
  clinic = await createTestClinic();
  clock.setTime(getCairoInstant('10:00', '2027-01-31'));
  await createDebt('Omar Saleh', '900');
  clock.setTime(START_TIME);
  await createDebt('Hany Samir', '4500');
  await createTestPayment(clinic, await createDebt('Lina Farouk', '100'));
});

it("lists the largest debt first, and counts today's as not overdue", async () => {
  expect(await listItems(clinic, '/debtors')).toMatchObject([
    { patientName: 'Hany Samir', amountDue: '4500.00', overdueAmount: '0.00' },
    { patientName: 'Omar Saleh', amountDue: '900.00', overdueAmount: '900.00' },
  ]);
});

it.each([
  ['amount', 'Omar Saleh'],
  ['age', 'Hany Samir'],
])('continues the order by %s on the next page', async (sort, patientName) => {
  const { nextCursor: cursor } = await readBody(
    clinic.get('/debtors', { sort, limit: 1 }),
  );

  expect(await listItems(clinic, '/debtors', { sort, cursor })).toMatchObject([
    { patientName },
  ]);
});

it.each([
  ['frontdesk', ['4500.00', null, '900.00']],
  ['dentist', [undefined, undefined, undefined]],
])(
  'gives the role %s the amounts %j in the patient list',
  async (role, expectedAmounts) => {
    const patients = await listItems(
      await addTestMember(clinic, role),
      '/patients',
    );

    expect(patients.map(patient => patient.amountDue)).toEqual(expectedAmounts);
  },
);
