import { beforeEach, describe, expect, it } from 'vitest';
import { addTestMember, createTestClinic } from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import {
  createDraftInvoice,
  createIssuedInvoice,
  createTestPayment,
  getCairoInstant,
} from '../../support/clinicRecords.js';
import {
  createInvoiceWithPayment,
  createTestExpense,
  createTestRefund,
  getMonthlyReport,
} from '../../support/money.js';
import { clock } from '../../support/server.js';

const END_OF_JANUARY = getCairoInstant('23:59', '2027-01-31');
const START_OF_FEBRUARY = getCairoInstant('00:00', '2027-02-01');

let clinic;

beforeEach(async () => {
  clinic = await createTestClinic();
});

describe('the monthly report', () => {
  it('is zero for a new clinic', async () => {
    expect(await getMonthlyReport(clinic)).toMatchObject({
      income: '0.00',
      expenses: '0.00',
      net: '0.00',
      outstanding: '0.00',
    });
  });

  it('subtracts the expenses from the income', async () => {
    await createInvoiceWithPayment(clinic, { paid: '100' });
    await createTestExpense(clinic, { amount: '130' });

    expect((await getMonthlyReport(clinic)).net).toBe('-30.00');
  });

  it('counts a refund in its own month', async () => {
    clock.setTime(END_OF_JANUARY);
    const invoice = await createInvoiceWithPayment(clinic, { paid: '300' });
    clock.setTime(getCairoInstant('10:00', '2027-02-02'));

    await createTestRefund(clinic, invoice, { amount: '100' });

    expect((await getMonthlyReport(clinic, '2027-01')).income).toBe('300.00');
    expect((await getMonthlyReport(clinic, '2027-02')).income).toBe('-100.00');
  });

  it('keeps the payments of a void invoice in the income', async () => {
    const invoice = await createInvoiceWithPayment(clinic, { paid: '100' });

    await clinic.post(`/invoices/${invoice.id}/void`);

    expect((await getMonthlyReport(clinic)).income).toBe('100.00');
  });

  it("charts six months of the clinic's time zone", async () => {
    clock.setTime(START_OF_FEBRUARY);
    await createInvoiceWithPayment(clinic, { paid: '100' });
    await createTestExpense(clinic, { amount: '40', date: '2026-09-30' });

    const { months } = await getMonthlyReport(clinic);

    expect(months.map(Object.values)).toEqual([
      ['2026-09', '0.00', '40.00'],
      ['2026-10', '0.00', '0.00'],
      ['2026-11', '0.00', '0.00'],
      ['2026-12', '0.00', '0.00'],
      ['2027-01', '0.00', '0.00'],
      ['2027-02', '100.00', '0.00'],
    ]);
  });

  it('groups the income by dentist', async () => {
    await createInvoiceWithPayment(clinic, {
      paid: '100',
      dentistUserId: clinic.user.id,
    });
    await createInvoiceWithPayment(clinic, { paid: '200' });

    expect((await getMonthlyReport(clinic)).incomeByDentist).toMatchObject([
      { dentistName: 'Dr. Karim Adel', amount: '100.00' },
      { dentistName: null, amount: '200.00' },
    ]);
  });

  it('groups the expenses by category, largest first', async () => {
    await createTestExpense(clinic, { category: 'lab', amount: '70' });
    await createTestExpense(clinic, { category: 'rent', amount: '50' });
    await createTestExpense(clinic, { category: 'rent', amount: '30' });

    expect((await getMonthlyReport(clinic)).expensesByCategory).toEqual([
      { category: 'rent', amount: '80.00' },
      { category: 'lab', amount: '70.00' },
    ]);
  });

  it.each(['2027-13', '2027-2', '0000-01'])(
    'returns 422 for the month %s',
    async month => {
      expect((await clinic.get('/reports/monthly', { month })).status).toBe(
        422,
      );
    },
  );

  it('returns 403 to a dentist', async () => {
    const dentist = await addTestMember(clinic, 'dentist');

    expect((await dentist.get('/reports/monthly')).status).toBe(403);
  });
});

describe('the outstanding amount', () => {
  let invoice;

  beforeEach(async () => {
    clock.setTime(END_OF_JANUARY);
    invoice = await createInvoiceWithPayment(clinic, {
      total: '300',
      paid: '100',
    });
    clock.setTime(START_OF_FEBRUARY);
  });

  async function getOutstandingByMonth() {
    return {
      january: (await getMonthlyReport(clinic, '2027-01')).outstanding,
      february: (await getMonthlyReport(clinic, '2027-02')).outstanding,
    };
  }

  it('counts neither drafts nor credit', async () => {
    await createDraftInvoice(clinic);
    await createInvoiceWithPayment(clinic, { total: '10', paid: '90' });

    expect((await getOutstandingByMonth()).february).toBe('200.00');
  });

  it('counts an invoice from the month of its issue', async () => {
    await createIssuedInvoice(clinic, { total: '50' });

    expect(await getOutstandingByMonth()).toEqual({
      january: '200.00',
      february: '250.00',
    });
  });

  it('decreases in the month of a payment', async () => {
    await createTestPayment(clinic, invoice, { amount: '200' });

    expect(await getOutstandingByMonth()).toEqual({
      january: '200.00',
      february: '0.00',
    });
  });

  it('decreases in the month in which an invoice is voided', async () => {
    await clinic.post(`/invoices/${invoice.id}/void`);

    expect(await getOutstandingByMonth()).toEqual({
      january: '200.00',
      february: '0.00',
    });
  });

  it('is not changed by the discount of a refund', async () => {
    await createTestRefund(clinic, invoice, { amount: '100' });

    expect(await getOutstandingByMonth()).toEqual({
      january: '200.00',
      february: '200.00',
    });
  });
});

describe('the day view', () => {
  beforeEach(async () => {
    const invoice = await createIssuedInvoice(clinic, { total: '900' });
    await createTestPayment(clinic, invoice, {
      amount: '500',
      paidAt: END_OF_JANUARY,
    });
    await createTestPayment(clinic, invoice, {
      amount: '100',
      paidAt: START_OF_FEBRUARY,
    });
    await createTestPayment(clinic, invoice, {
      amount: '200',
      method: 'card',
      paidAt: getCairoInstant('08:00'),
    });
    await createTestRefund(clinic, invoice, { amount: '30' });
  });

  it('nets the payments and refunds of each method', async () => {
    expect(await readBody(clinic.get('/reports/daily'))).toEqual({
      date: '2027-02-01',
      income: '270.00',
      incomeByMethod: [
        { method: 'cash', amount: '70.00' },
        { method: 'card', amount: '200.00' },
        { method: 'transfer', amount: '0.00' },
      ],
    });
  });

  it('lists the payments of the day, latest first', async () => {
    const { items } = await readBody(
      clinic.get('/payments', { date: '2027-02-01' }),
    );

    expect(items.map(payment => payment.amount)).toEqual([
      '-30.00',
      '200.00',
      '100.00',
    ]);
  });
});
