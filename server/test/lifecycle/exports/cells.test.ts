import { expect, it } from 'vitest';
import { createTestClinic } from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import {
  createIssuedInvoice,
  createTestAppointment,
  createTestPatient,
  createTestPayment,
} from '../../support/clinicRecords.js';
import { downloadExport, exportTable } from '../../support/exports.js';
import { createTestRefund } from '../../support/money.js';

it('starts a CSV file with a byte order mark', async () => {
  const archive = await downloadExport(await createTestClinic());

  expect(archive['patients.csv'].toString('hex', 0, 3)).toBe('efbbbf');
});

it.each([
  ['محمد', 'محمد'],
  ['=1+1', '\t=1+1'],
  ['+1', '\t+1'],
  ['-1', '\t-1'],
  ['@SUM(A1)', '\t@SUM(A1)'],
  ['007', '\t007'],
  ['Mona;=1+1', 'Mona;\t=1+1'],
])('writes the name %j as the text %j', async (name, expectedCell) => {
  const clinic = await createTestClinic();
  await createTestPatient(clinic, { name });

  expect(await exportTable(clinic, 'patients')).toMatchObject([
    { name: expectedCell },
  ]);
});

it.each([
  ['TND', '75', '75.000'],
  ['IQD', '25000', '25000'],
])('writes %s %s as the API does', async (currency, total, expectedTotal) => {
  const clinic = await createTestClinic({ currency });
  const invoice = await createIssuedInvoice(clinic, { total });

  const [row] = await exportTable(clinic, 'invoices');

  expect([row.total, invoice.total]).toEqual([expectedTotal, expectedTotal]);
});

it('writes a refund as a negative number', async () => {
  const clinic = await createTestClinic();
  const invoice = await createIssuedInvoice(clinic);
  await createTestPayment(clinic, invoice, { amount: '300' });
  await createTestRefund(clinic, invoice, { amount: '100' });

  expect(await exportTable(clinic, 'payments')).toContainEqual(
    expect.objectContaining({ amount: '-100.00' }),
  );
});

it("writes times in the organisation's time zone", async () => {
  const clinic = await createTestClinic({ timeZone: 'Asia/Karachi' });
  await createTestAppointment(clinic, { start: '2027-02-02T06:00:00Z' });

  expect(await exportTable(clinic, 'appointments')).toMatchObject([
    { starts_at: '2027-02-02 11:00:00' },
  ]);
});

it('writes "None" for no known allergies, and nothing for lists that nobody has filled in', async () => {
  const clinic = await createTestClinic();
  const patient = await createTestPatient(clinic);
  await readBody(
    clinic.patch(`/patients/${patient.id}/health-file`, {
      version: 0,
      allergies: [],
    }),
  );

  expect(await exportTable(clinic, 'health_files')).toMatchObject([
    { allergies: 'None', conditions: '', medications: '' },
  ]);
});
