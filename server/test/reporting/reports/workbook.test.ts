import readExcelFile from 'read-excel-file/node';
import { expect, it } from 'vitest';
import { createTestClinic } from '../../support/accounts.js';
import { createTestPatient } from '../../support/clinicRecords.js';
import {
  createInvoiceWithPayment,
  createTestExpense,
  downloadDocument,
} from '../../support/money.js';

/** Returns the rows of each sheet, by its name. */
async function readWorkbook(clinic, locale = 'en') {
  const sheets = await readExcelFile(
    await downloadDocument(clinic, '/reports/monthly/xlsx', {
      month: '2027-02',
      locale,
    }),
  );
  return Object.fromEntries(sheets.map(({ sheet, data }) => [sheet, data]));
}

function getColumn([titles, ...rows], title) {
  return rows.map(row => row[titles.indexOf(title)]);
}

it('holds the totals of the month as numbers', async () => {
  const clinic = await createTestClinic();
  await createInvoiceWithPayment(clinic, { total: '300', paid: '100' });
  await createTestExpense(clinic, { amount: '30.5' });

  const { Summary } = await readWorkbook(clinic);

  expect(Object.fromEntries(Summary)).toMatchObject({
    Income: 100,
    Expenses: 30.5,
    Net: 69.5,
    Outstanding: 200,
  });
});

it.each(['محمد', '=1+1', '007', '<b>A & B</b>'])(
  'holds the name %s as text',
  async name => {
    const clinic = await createTestClinic();
    const patient = await createTestPatient(clinic, { name });
    await createInvoiceWithPayment(clinic, { patientId: patient.id });

    const { Payments } = await readWorkbook(clinic);

    expect(getColumn(Payments, 'Patient')).toEqual([name]);
  },
);

it('holds a note that looks like a formula as text', async () => {
  const clinic = await createTestClinic();
  await createTestExpense(clinic, { note: '=SUM(A1:A9)' });

  const { Expenses } = await readWorkbook(clinic);

  expect(getColumn(Expenses, 'Note')).toEqual(['=SUM(A1:A9)']);
});

it.each([
  ['TND', 75],
  ['IQD', 25000],
])('holds %s %d unscaled', async (currency, amount) => {
  const clinic = await createTestClinic({ currency });
  await createInvoiceWithPayment(clinic, { total: String(amount) });

  const { Payments } = await readWorkbook(clinic);

  expect(getColumn(Payments, 'Amount')).toEqual([amount]);
});

it("writes a payment's time in the clinic's time zone", async () => {
  const clinic = await createTestClinic();
  await createInvoiceWithPayment(clinic);

  const { Payments } = await readWorkbook(clinic);

  expect(getColumn(Payments, 'Date')).toEqual([new Date('2027-02-01T09:00Z')]);
});

it('names its sheets in Arabic', async () => {
  const workbook = await readWorkbook(await createTestClinic(), 'ar');

  expect(Object.keys(workbook)).toEqual(['الملخص', 'الدفعات', 'المصروفات']);
});
