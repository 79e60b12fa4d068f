import { beforeEach, expect, it } from 'vitest';
import { addTestMember, createTestClinic } from '../../support/accounts.js';
import {
  createIssuedInvoice,
  getCairoInstant,
} from '../../support/clinicRecords.js';
import {
  createInvoiceWithPayment,
  createTestRefund,
  getInvoice,
  listMoneyAuditEntries,
} from '../../support/money.js';
import { clock } from '../../support/server.js';

const NEXT_MIDNIGHT = getCairoInstant('00:00', '2027-02-02');

let clinic;
let frontDesk;
let invoice;
let paymentPath;

beforeEach(async () => {
  clinic = await createTestClinic();
  frontDesk = await addTestMember(clinic, 'frontdesk');
  invoice = await createInvoiceWithPayment(clinic, {
    total: '300',
    paid: '300',
  });
  paymentPath = `/invoices/${invoice.id}/payments/${invoice.payments[0].id}`;
});

it('lets the front desk correct a payment on the day it was recorded', async () => {
  await frontDesk.patch(paymentPath, { amount: '30', method: 'card' });

  expect(await getInvoice(clinic, invoice)).toMatchObject({
    status: 'partly_paid',
    payments: [{ amount: '30.00', method: 'card' }],
  });
});

it('lets the front desk delete a payment on the day it was recorded', async () => {
  await frontDesk.delete(paymentPath);

  expect(await getInvoice(clinic, invoice)).toMatchObject({
    status: 'issued',
    paidTotal: '0.00',
  });
});

it.each(['patch', 'delete'])(
  "returns 403 to the front desk's %s on the next day",
  async method => {
    clock.setTime(NEXT_MIDNIGHT);

    expect(
      (await frontDesk[method](paymentPath, { amount: '30' })).status,
    ).toBe(403);
  },
);

it('lets the owner correct a payment on a later day', async () => {
  clock.setTime(NEXT_MIDNIGHT);

  const response = await clinic.patch(paymentPath, { amount: '30' });

  expect(response.body).toMatchObject({
    amount: '30.00',
    paidAt: invoice.payments[0].paidAt,
  });
});

it('returns 403 when the front desk moves a payment to an earlier day', async () => {
  const response = await frontDesk.patch(paymentPath, {
    paidAt: getCairoInstant('23:00', '2027-01-31'),
  });

  expect(response.status).toBe(403);
});

it('returns 422 when a payment is moved to the future', async () => {
  const response = await clinic.patch(paymentPath, { paidAt: NEXT_MIDNIGHT });

  expect(response.body.errors).toEqual([
    { field: 'paidAt', code: 'in_future' },
  ]);
});

it('returns 422 when a payment that has been refunded is deleted', async () => {
  await createTestRefund(clinic, invoice);

  const response = await clinic.delete(paymentPath);

  expect(response.body.errors[0].code).toBe('refunds_exceed_payments');
});

it("returns 404 for another clinic's payment", async () => {
  const otherClinic = await createTestClinic();
  const otherInvoice = await createIssuedInvoice(otherClinic);

  const response = await otherClinic.delete(
    `/invoices/${otherInvoice.id}/payments/${invoice.payments[0].id}`,
  );

  expect(response.status).toBe(404);
});

it('writes the old and new amounts of a correction to the audit log', async () => {
  await frontDesk.patch(paymentPath, { amount: '30' });

  expect(await listMoneyAuditEntries(clinic)).toMatchObject([
    {
      action: 'payment_corrected',
      actorUserId: frontDesk.user.id,
      oldAmount: '300.00',
      newAmount: '30.00',
    },
  ]);
});

it('writes a deletion to the audit log', async () => {
  await frontDesk.delete(paymentPath);

  expect(await listMoneyAuditEntries(clinic)).toMatchObject([
    { action: 'payment_deleted', oldAmount: '300.00' },
  ]);
});
