import { beforeEach, describe, expect, it } from 'vitest';
import { createTestClinic } from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import {
  createIssuedInvoice,
  createTestPayment,
  getCairoInstant,
} from '../../support/clinicRecords.js';
import {
  createInvoiceWithPayment,
  createTestRefund,
  getInvoice,
  getMonthlyReport,
  postWriteOff,
  putInstalments,
} from '../../support/money.js';
import { clock, START_TIME } from '../../support/server.js';

let clinic;

beforeEach(async () => {
  clinic = await createTestClinic();
});

describe('three instalments of 100, the first paid', () => {
  let invoice;

  beforeEach(async () => {
    invoice = await createInvoiceWithPayment(clinic, {
      total: '300',
      paid: '100',
    });
    await putInstalments(clinic, invoice, ['100', '100', '100']);
  });

  async function listInstalments() {
    const { instalments } = await getInvoice(clinic, invoice);
    return instalments.map(({ amount, amountDue }) => [amount, amountDue]);
  }

  it("have a refund's write-off deducted from the paid instalment", async () => {
    await createTestRefund(clinic, invoice, { amount: '30' });

    expect(await listInstalments()).toEqual([
      ['70.00', '0.00'],
      ['100.00', '100.00'],
      ['100.00', '100.00'],
    ]);
  });

  it('are restored when that refund is deleted', async () => {
    const expectedInstalments = await listInstalments();
    const refund = await createTestRefund(clinic, invoice, { amount: '30' });

    await clinic.delete(`/invoices/${invoice.id}/refunds/${refund.id}`);

    expect(await listInstalments()).toEqual(expectedInstalments);
  });

  it('have any other write-off deducted from the last instalments', async () => {
    await postWriteOff(clinic, invoice, '130');

    expect(await listInstalments()).toEqual([
      ['100.00', '0.00'],
      ['70.00', '70.00'],
    ]);
  });

  it('are restored when that write-off is deleted', async () => {
    const expectedInstalments = await listInstalments();
    const writeOff = await readBody(postWriteOff(clinic, invoice, '130'));

    await clinic.delete(`/invoices/${invoice.id}/write-offs/${writeOff.id}`);

    expect(await listInstalments()).toEqual(expectedInstalments);
  });

  it('return 422 for a write-off above the amount due', async () => {
    const response = await postWriteOff(clinic, invoice, '200.01');

    expect(response.body.errors).toEqual([
      { field: 'amount', code: 'exceeds_amount_due' },
    ]);
  });
});

it("reduces a refund's write-off when the refunded line is removed", async () => {
  const crown = { description: 'Crown', qty: 1, unitPrice: '200' };
  const filling = { description: 'Filling', qty: 1, unitPrice: '100' };
  const invoice = await createIssuedInvoice(clinic, {
    lines: [crown, filling],
  });
  await createTestPayment(clinic, invoice, { amount: '300' });
  await createTestRefund(clinic, invoice, { amount: '100' });

  const response = await clinic.patch(`/invoices/${invoice.id}`, {
    lines: [crown],
  });

  expect(response.body).toMatchObject({
    total: '200.00',
    paidTotal: '200.00',
    writeOffs: [],
  });
});

it("keeps a written-off amount in an earlier month's outstanding", async () => {
  clock.setTime(getCairoInstant('10:00', '2027-01-10'));
  const invoice = await createIssuedInvoice(clinic, { total: '300' });
  clock.setTime(START_TIME);

  await postWriteOff(clinic, invoice, '300');

  expect((await getMonthlyReport(clinic, '2027-01')).outstanding).toBe(
    '300.00',
  );
});
