import { beforeEach, describe, expect, it } from 'vitest';
import { addTestMember, createTestClinic } from '../../support/accounts.js';
import {
  countStatuses,
  readBody,
  sendConcurrently,
} from '../../support/client.js';
import {
  createTestPayment,
  getCairoInstant,
} from '../../support/clinicRecords.js';
import {
  createInvoiceWithPayment,
  createTestRefund,
  getInvoice,
  getPatientAccount,
  listMoneyAuditEntries,
  postRefund,
} from '../../support/money.js';

let clinic;
let invoice;

beforeEach(async () => {
  clinic = await createTestClinic();
  invoice = await createInvoiceWithPayment(clinic, {
    total: '300',
    paid: '300',
  });
});

describe('a new refund', () => {
  it('is a negative payment with a reason', async () => {
    const refund = await createTestRefund(clinic, invoice, {
      amount: '100',
      reason: 'Goodwill',
    });

    expect(refund).toMatchObject({ amount: '-100.00', reason: 'Goodwill' });
  });

  it('is written off, so that it creates no debt', async () => {
    await createTestRefund(clinic, invoice, { amount: '100' });

    expect(await getInvoice(clinic, invoice)).toMatchObject({
      writeOffTotal: '100.00',
      amountDue: '0.00',
      status: 'paid',
    });
  });

  it.each([
    ['299', false],
    ['300', true],
  ])('of %s sets isRefunded to %s', async (amount, isRefunded) => {
    await createTestRefund(clinic, invoice, { amount });

    expect(await getInvoice(clinic, invoice)).toMatchObject({ isRefunded });
  });

  it('becomes due again when it is still owed', async () => {
    await createTestRefund(clinic, invoice, { amount: '100', stillOwed: true });

    expect(await getInvoice(clinic, invoice)).toMatchObject({
      writeOffTotal: '0.00',
      amountDue: '100.00',
      status: 'partly_paid',
    });
  });

  it.each([
    ['30', '0.00'],
    ['80', '30.00'],
  ])(
    'of %s is deducted from a credit of 50 first',
    async (amount, expectedWriteOff) => {
      await createTestPayment(clinic, invoice, { amount: '50' });

      await createTestRefund(clinic, invoice, { amount });

      expect((await getInvoice(clinic, invoice)).writeOffTotal).toBe(
        expectedWriteOff,
      );
    },
  );

  it('leaves the total of a void invoice unchanged', async () => {
    await clinic.post(`/invoices/${invoice.id}/void`);

    await createTestRefund(clinic, invoice, { amount: '300' });

    expect(await getInvoice(clinic, invoice)).toMatchObject({
      total: '300.00',
      paidTotal: '0.00',
    });
  });

  it('returns 422 when it exceeds the payments', async () => {
    const response = await postRefund(clinic, invoice, { amount: '300.01' });

    expect(response.body.errors).toEqual([
      { field: 'amount', code: 'refunds_exceed_payments' },
    ]);
  });

  it('returns 422 when it is dated before the day of the payment', async () => {
    const response = await postRefund(clinic, invoice, {
      paidAt: getCairoInstant('12:00', '2027-01-31'),
    });

    expect(response.body.errors).toEqual([
      { field: 'paidAt', code: 'refund_before_payment' },
    ]);
  });

  it('cannot exceed the payments together with concurrent refunds', async () => {
    const responses = await sendConcurrently(5, () =>
      postRefund(clinic, invoice, { amount: '100' }),
    );

    expect(countStatuses(responses)).toEqual({ 201: 3, 422: 2 });
  });

  it('returns 403 to the front desk', async () => {
    const frontDesk = await addTestMember(clinic, 'frontdesk');

    expect((await postRefund(frontDesk, invoice)).status).toBe(403);
  });

  it('is written to the audit log', async () => {
    await createTestRefund(clinic, invoice, { amount: '100' });

    expect(await listMoneyAuditEntries(clinic)).toMatchObject([
      { action: 'payment_refunded', newAmount: '-100.00' },
    ]);
  });
});

describe('a mistyped refund', () => {
  let refund;
  let refundPath;

  beforeEach(async () => {
    refund = await createTestRefund(clinic, invoice, { amount: '100' });
    refundPath = `/invoices/${invoice.id}/refunds/${refund.id}`;
  });

  it('changes the write-off with its amount', async () => {
    await clinic.patch(refundPath, { amount: '10' });

    expect(await getInvoice(clinic, invoice)).toMatchObject({
      writeOffTotal: '10.00',
      paidTotal: '290.00',
    });
  });

  it('keeps the write-off when only its reason changes', async () => {
    await createTestPayment(clinic, invoice, { amount: '500' });

    await clinic.patch(refundPath, { reason: 'Goodwill' });

    expect((await getInvoice(clinic, invoice)).writeOffTotal).toBe('100.00');
  });

  it('is deleted together with its write-off', async () => {
    await clinic.delete(refundPath);

    expect(await getInvoice(clinic, invoice)).toMatchObject({
      writeOffTotal: '0.00',
      paidTotal: '300.00',
    });
  });

  it('cannot be deleted by the front desk through the route for payments', async () => {
    const frontDesk = await addTestMember(clinic, 'frontdesk');

    const response = await frontDesk.delete(
      `/invoices/${invoice.id}/payments/${refund.id}`,
    );

    expect(response.status).toBe(404);
  });
});

describe('with a credit of 50', () => {
  beforeEach(async () => {
    await createTestPayment(clinic, invoice, { amount: '50' });
  });

  async function getHeldAmounts() {
    const { paidTotal, patientId } = await getInvoice(clinic, invoice);
    const { credit } = await getPatientAccount(clinic, patientId);
    return { paidTotal, credit };
  }

  it('a refund on a void invoice takes the credit first', async () => {
    await readBody(clinic.post(`/invoices/${invoice.id}/void`));

    await createTestRefund(clinic, invoice, { amount: '80' });

    expect(await getHeldAmounts()).toEqual({
      paidTotal: '270.00',
      credit: '0.00',
    });
  });

  it("voiding with a refund returns only the invoice's payments", async () => {
    await readBody(
      clinic.post(`/invoices/${invoice.id}/void`, {
        refund: { method: 'cash', reason: 'Wrong patient' },
      }),
    );

    expect(await getHeldAmounts()).toEqual({
      paidTotal: '0.00',
      credit: '50.00',
    });
  });

  it('a second refund of the same credit gets 409', async () => {
    const { version } = await getInvoice(clinic, invoice);
    const fields = { amount: '50', expectedCredit: '50', version };
    await createTestRefund(clinic, invoice, fields);

    const response = await postRefund(clinic, invoice, fields);

    expect(response.body.code).toBe('stale_version');
  });
});
