import { beforeEach, describe, expect, it } from 'vitest';
import { addTestMember, createTestClinic } from '../../support/accounts.js';
import { collectChanges } from '../../support/changes.js';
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
  getPatientAccount,
} from '../../support/money.js';
import { clock } from '../../support/server.js';

let clinic;
let invoice;
let invoicePath;
let paymentPath;

beforeEach(async () => {
  clinic = await createTestClinic();
  invoice = await createInvoiceWithPayment(clinic, { total: '300' });
  invoicePath = `/invoices/${invoice.id}`;
  paymentPath = `${invoicePath}/payments/${invoice.payments[0].id}`;
});

async function getCredit() {
  return (await getPatientAccount(clinic, invoice.patientId)).credit;
}

describe('a refund of 100 that was written off', () => {
  let refundPath;

  beforeEach(async () => {
    refundPath = `${invoicePath}/refunds/${(await createTestRefund(clinic, invoice)).id}`;
  });

  it('gives its new reason to the write-off', async () => {
    await clinic.patch(refundPath, { reason: 'Goodwill' });

    expect((await getInvoice(clinic, invoice)).writeOffs).toMatchObject([
      { reason: 'Goodwill' },
    ]);
  });

  it('loses the write-off when it becomes still owed', async () => {
    await clinic.patch(refundPath, { stillOwed: true });

    expect((await getInvoice(clinic, invoice)).amountDue).toBe('100.00');
  });

  it('takes no later credit when it is lowered', async () => {
    await createTestPayment(clinic, invoice, { amount: '500' });

    await readBody(clinic.patch(refundPath, { amount: '90' }));

    expect(await getCredit()).toBe('500.00');
  });

  it('does not restore a write-off that lower lines used up', async () => {
    await clinic.patch(invoicePath, {
      lines: [{ description: 'Crown', qty: 1, unitPrice: '200' }],
    });

    await clinic.patch(refundPath, { amount: '90' });

    expect(await getCredit()).toBe('10.00');
  });

  it('becomes credit when it is deleted from a void invoice whose payments were released', async () => {
    await clinic.post(`${invoicePath}/void`, { releasePayments: true });

    await clinic.delete(refundPath);

    expect(await getCredit()).toBe('300.00');
  });

  it("adds nothing to its month's outstanding when it is corrected after a later void", async () => {
    clock.setTime(getCairoInstant('10:00', '2027-03-01'));
    await clinic.post(`${invoicePath}/void`);

    await readBody(clinic.patch(refundPath, { amount: '10' }));

    expect((await getMonthlyReport(clinic, '2027-02')).outstanding).toBe(
      '0.00',
    );
  });
});

it('lowers a payment whose excess has been refunded', async () => {
  await clinic.patch(paymentPath, { amount: '350' });
  await createTestRefund(clinic, invoice, { amount: '50' });

  await clinic.patch(paymentPath, { amount: '330' });

  expect((await getInvoice(clinic, invoice)).amountDue).toBe('20.00');
});

it("corrects an earlier month's outstanding when a released payment is lowered", async () => {
  clock.setTime(getCairoInstant('10:00', '2027-03-01'));
  await clinic.post(`${invoicePath}/void`, { releasePayments: true });

  await clinic.patch(paymentPath, { amount: '200' });

  expect((await getMonthlyReport(clinic, '2027-02')).outstanding).toBe(
    '100.00',
  );
});

it('keeps an increase on a void invoice, even above its total', async () => {
  await clinic.post(`${invoicePath}/void`);

  await clinic.patch(paymentPath, { amount: '400' });

  expect(await getInvoice(clinic, invoice)).toMatchObject({
    paidTotal: '400.00',
    patientBalance: '0.00',
  });
});

describe("a deleted patient's payment", () => {
  function deletePatient() {
    return readBody(clinic.delete(`/patients/${invoice.patientId}`));
  }

  it('can be corrected on the void invoice that keeps it', async () => {
    await clinic.post(`${invoicePath}/void`);
    await deletePatient();

    const response = await clinic.patch(paymentPath, { amount: '400' });

    expect(response.body).toMatchObject({
      patientId: null,
      allocations: [{ amount: '400.00' }],
    });
  });

  it('cannot become credit again', async () => {
    await clinic.post(`${invoicePath}/void`, { releasePayments: true });
    const refund = await createTestRefund(clinic, invoice, { amount: '300' });
    await deletePatient();

    const response = await clinic.delete(`${invoicePath}/refunds/${refund.id}`);

    expect(response.body.code).toBe('credit_without_patient');
  });
});

it('reports every invoice as changed when a payment reaches a second one', async () => {
  const colleague = await addTestMember(clinic, 'frontdesk');
  await createIssuedInvoice(clinic, { patientId: invoice.patientId });

  const changes = await collectChanges(colleague.user, () =>
    clinic.patch(paymentPath, { amount: '400' }),
  );

  expect(changes).toEqual({
    invoices: null,
    patientAccounts: [invoice.patientId],
  });
});
