import { extractText } from 'unpdf';
import { beforeEach, expect, it } from 'vitest';
import { createTestClinic } from '../../support/accounts.js';
import {
  createDraftInvoice,
  createIssuedInvoice,
  createTestPatient,
} from '../../support/clinicRecords.js';
import {
  createInvoiceWithPayment,
  createTestRefund,
  downloadDocument,
  putInstalments,
} from '../../support/money.js';

let clinic;

beforeEach(async () => {
  clinic = await createTestClinic();
});

/** Returns the text of each page. */
async function readPages(member, invoice, locale = 'en') {
  const pdf = await downloadDocument(member, `/invoices/${invoice.id}/pdf`, {
    locale,
  });
  return (await extractText(new Uint8Array(pdf))).text;
}

it('is titled as an invoice, and not as a tax invoice', async () => {
  const [page] = await readPages(clinic, await createIssuedInvoice(clinic));

  expect(page).toContain('Invoice 1');
  expect(page).not.toMatch(/tax/i);
});

it('marks a draft', async () => {
  const [page] = await readPages(clinic, await createDraftInvoice(clinic));

  expect(page).toContain('Draft invoice');
});

it('lists payments and refunds', async () => {
  const invoice = await createInvoiceWithPayment(clinic, { paid: '130' });
  await createTestRefund(clinic, invoice, { amount: '30' });

  const [page] = await readPages(clinic, invoice);

  expect(page).toContain(
    '1 February 2027 Cash 130.00\n1 February 2027 Refund · Cash -30.00',
  );
});

it('lists instalments with the amount due of each', async () => {
  const invoice = await createInvoiceWithPayment(clinic, {
    total: '300',
    paid: '130',
  });
  await putInstalments(clinic, invoice, ['100', '200']);

  const [page] = await readPages(clinic, invoice);

  expect(page).toContain(
    '1 January 2027 Paid 100.00 0.00\n1 February 2027 Partly paid 200.00 170.00',
  );
});

it.each([
  ['TND', '75', 'TND 75.000'],
  ['IQD', '25000', 'IQD 25,000'],
])('prints %s %s as %s', async (currency, total, expectedText) => {
  const owner = await createTestClinic({ currency });

  const [page] = await readPages(
    owner,
    await createIssuedInvoice(owner, { total }),
  );

  expect(page).toContain(`Total ${expectedText}\n`);
});

it('keeps the digits of a tooth number in order within Arabic text', async () => {
  const lines = [{ description: 'علاج عصب السن 36', qty: 1, unitPrice: '100' }];

  const [page] = await readPages(
    clinic,
    await createIssuedInvoice(clinic, { lines }),
    'ar',
  );

  expect(page).toContain('36');
});

it('prints a name whose script the main font lacks', async () => {
  const patient = await createTestPatient(clinic, { name: 'Ирина Петрова' });

  const [page] = await readPages(
    clinic,
    await createIssuedInvoice(clinic, { patientId: patient.id }),
  );

  expect(page).toContain('Ирина Петрова');
});

it('continues a long invoice on the next page, below the column titles', async () => {
  const lines = Array.from({ length: 40 }, (_, index) => ({
    description: `Item ${index + 1}`,
    qty: 1,
    unitPrice: '10',
  }));

  const pages = await readPages(
    clinic,
    await createIssuedInvoice(clinic, { lines }),
  );

  expect(pages[1]).toMatch(/^Treatment or item.*Item 40/s);
});

it("returns 404 for another clinic's invoice", async () => {
  const { id } = await createIssuedInvoice(await createTestClinic());

  expect((await clinic.get(`/invoices/${id}/pdf`)).status).toBe(404);
});
