import { beforeEach, describe, expect, it } from 'vitest';
import { createTestClinic } from '../../support/accounts.js';
import { countStatuses, sendConcurrently } from '../../support/client.js';
import {
  createDraftInvoice,
  createIssuedInvoice,
  createTestPayment,
  postInvoice,
} from '../../support/clinicRecords.js';

let clinic;

beforeEach(async () => {
  clinic = await createTestClinic();
});

describe('amounts', () => {
  it('totals the lines less the discount', async () => {
    const lines = [
      { description: 'Filling', qty: 3, unitPrice: '0.1' },
      { description: 'Scaling', qty: 1, unitPrice: '١٢٫٥' },
    ];

    const invoice = await createDraftInvoice(clinic, { lines, discount: '2' });

    expect(invoice).toMatchObject({
      subtotal: '12.80',
      discount: '2.00',
      total: '10.80',
    });
  });

  it.each([
    ['TND', '75', '75.000'],
    ['IQD', '25000', '25000'],
  ])('stores %s %s as %s', async (currency, total, expectedTotal) => {
    const invoice = await createDraftInvoice(
      await createTestClinic({ currency }),
      { total },
    );

    expect(invoice.total).toBe(expectedTotal);
  });

  it('returns 422 instead of rounding a price', async () => {
    const response = await postInvoice(clinic, { total: '1.005' });

    expect(response.body.errors).toEqual([
      { field: 'lines.0.unitPrice', code: 'too_many_fraction_digits' },
    ]);
  });

  it('returns 422 for a discount above the subtotal', async () => {
    const response = await postInvoice(clinic, {
      total: '300',
      discount: '301',
    });

    expect(response.body.errors).toEqual([
      { field: 'discount', code: 'exceeds_subtotal' },
    ]);
  });

  it('keeps the discount when only the lines of a draft change', async () => {
    const { id } = await createDraftInvoice(clinic, { discount: '50' });

    const response = await clinic.patch(`/invoices/${id}`, {
      lines: [{ description: 'Crown', qty: 2, unitPrice: '400' }],
    });

    expect(response.body.total).toBe('750.00');
  });
});

describe('numbers', () => {
  it('has no gaps after concurrent issues', async () => {
    const invoices = await sendConcurrently(9, () =>
      createIssuedInvoice(clinic),
    );

    expect(invoices.map(invoice => invoice.number).sort()).toEqual([
      ...'123456789',
    ]);
  });

  it('assigns no number to a deleted draft', async () => {
    const draft = await createDraftInvoice(clinic);
    await clinic.delete(`/invoices/${draft.id}`);

    expect((await createIssuedInvoice(clinic)).number).toBe('1');
  });

  it('issues a draft once', async () => {
    const { id } = await createDraftInvoice(clinic);

    const responses = await sendConcurrently(3, () =>
      clinic.post(`/invoices/${id}/issue`),
    );

    expect(countStatuses(responses)).toEqual({ 200: 1, 409: 2 });
  });
});

describe('status', () => {
  it.each([
    ['300', 'issued'],
    ['0', 'paid'],
  ])(
    'gives an issued invoice of %s the status %s',
    async (total, expectedStatus) => {
      expect((await createIssuedInvoice(clinic, { total })).status).toBe(
        expectedStatus,
      );
    },
  );

  it.each([
    ['100', 'partly_paid'],
    ['300', 'paid'],
    ['350', 'paid'],
  ])(
    'gives an invoice of 300 with a payment of %s the status %s',
    async (amount, expectedStatus) => {
      const invoice = await createIssuedInvoice(clinic, { total: '300' });

      await createTestPayment(clinic, invoice, { amount });

      expect((await clinic.get(`/invoices/${invoice.id}`)).body.status).toBe(
        expectedStatus,
      );
    },
  );

  it('returns 409 when an issued invoice is deleted', async () => {
    const { id } = await createIssuedInvoice(clinic);

    expect((await clinic.delete(`/invoices/${id}`)).status).toBe(409);
  });

  it('keeps the number and payments of a void invoice', async () => {
    const invoice = await createIssuedInvoice(clinic);
    await createTestPayment(clinic, invoice, { amount: '100' });

    const response = await clinic.post(`/invoices/${invoice.id}/void`);

    expect(response.body).toMatchObject({
      status: 'void',
      number: '1',
      payments: [{ amount: '100.00' }],
    });
  });
});
