// The model below restates the money rules in integer piastres, independently of the server's code.
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createTestClinic } from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import {
  createIssuedInvoice,
  createTestPatient,
  getCairoInstant,
} from '../../support/clinicRecords.js';
import {
  getInvoice,
  getMonthlyReport,
  postRefund,
  putInstalments,
} from '../../support/money.js';
import { clock, START_TIME } from '../../support/server.js';

const LAST_MONTH = getCairoInstant('12:00', '2027-01-31');

function formatAmount(piastres) {
  return (piastres / 100).toFixed(2);
}

function sumBy(items, getValue) {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

function sumPayments(payments) {
  return sumBy(payments, payment => payment.amount);
}

function getTotal(invoice) {
  return invoice.subtotal - invoice.discount;
}

function getAmountDue(invoice) {
  return invoice.isVoid ? 0 : getTotal(invoice) - sumPayments(invoice.payments);
}

function getStatus(invoice) {
  if (invoice.isVoid) {
    return 'void';
  }
  if (getAmountDue(invoice) <= 0) {
    return 'paid';
  }
  return sumPayments(invoice.payments) > 0 ? 'partly_paid' : 'issued';
}

/** Applies `changes` to the model unless net payments would be negative, and returns whether it did. */
function changePayments(invoice, changes) {
  const lastMonthsPayments = changes.payments.filter(
    payment => payment.paidAt === LAST_MONTH,
  );
  const isAllowed =
    sumPayments(changes.payments) >= 0 && sumPayments(lastMonthsPayments) >= 0;
  if (isAllowed) {
    Object.assign(invoice, changes);
  }
  return isAllowed;
}

// Each action sends one request, updates the model, and checks that both accept it or both refuse it.
const ACTIONS = {
  async addPayment(clinic, invoice, { amount, paidAt }) {
    const { ok, body } = await clinic.post(`/invoices/${invoice.id}/payments`, {
      amount: formatAmount(amount),
      method: 'cash',
      paidAt,
    });
    const payments = [
      ...invoice.payments,
      { id: body.id, amount, paidAt, addedDiscount: 0 },
    ];
    expect(ok).toBe(!invoice.isVoid && changePayments(invoice, { payments }));
  },

  async addRefund(clinic, invoice, { amount, paidAt, stillOwed }) {
    const { ok, body } = await postRefund(clinic, invoice, {
      amount: formatAmount(amount),
      paidAt,
      stillOwed,
    });
    const credit = Math.max(0, -getAmountDue(invoice));
    const addedDiscount =
      stillOwed || invoice.isVoid ? 0 : Math.max(0, amount - credit);
    const payments = [
      ...invoice.payments,
      { id: body.id, amount: -amount, paidAt, addedDiscount },
    ];
    expect(ok).toBe(
      changePayments(invoice, {
        payments,
        discount: invoice.discount + addedDiscount,
      }),
    );
  },

  async correctFirstPayment(clinic, invoice, { amount, paidAt }) {
    const payment = invoice.payments.find(candidate => candidate.amount > 0);
    if (payment) {
      const { ok } = await clinic.patch(
        `/invoices/${invoice.id}/payments/${payment.id}`,
        { amount: formatAmount(amount), paidAt },
      );
      const payments = invoice.payments.map(other =>
        other === payment ? { ...payment, amount, paidAt } : other,
      );
      expect(ok).toBe(changePayments(invoice, { payments }));
    }
  },

  async deleteLastPayment(clinic, invoice) {
    const payment = invoice.payments.at(-1);
    if (payment) {
      const collection = payment.amount < 0 ? 'refunds' : 'payments';
      const { ok } = await clinic.delete(
        `/invoices/${invoice.id}/${collection}/${payment.id}`,
      );
      const discount = Math.max(0, invoice.discount - payment.addedDiscount);
      expect(ok).toBe(
        changePayments(invoice, {
          payments: invoice.payments.slice(0, -1),
          discount,
        }),
      );
    }
  },

  async correctInvoice(clinic, invoice, { amount }) {
    const lines = [
      { description: 'Filling', qty: 1, unitPrice: formatAmount(amount) },
    ];
    const { ok } = await clinic.patch(`/invoices/${invoice.id}`, {
      lines,
      discount: '0',
    });
    expect(ok).toBe(!invoice.isVoid);
    if (ok) {
      Object.assign(invoice, { subtotal: amount, discount: 0 });
    }
  },

  async voidInvoice(clinic, invoice) {
    const { ok } = await clinic.post(`/invoices/${invoice.id}/void`);
    expect(ok).toBe(!invoice.isVoid);
    invoice.isVoid = true;
  },
};

const stepArbitrary = fc.record({
  action: fc.oneof(
    fc.constantFrom('addPayment', 'addRefund'),
    fc.constantFrom(...Object.keys(ACTIONS)),
  ),
  invoiceIndex: fc.nat(1),
  // Round amounts reach the boundaries, where payments equal the total or a refund equals the payments.
  amount: fc.oneof(
    fc.constantFrom(10_000, 20_000, 30_000),
    fc.integer({ min: 1, max: 20_000 }),
  ),
  paidAt: fc.constantFrom(LAST_MONTH, START_TIME),
  stillOwed: fc.boolean(),
});

async function createModelledInvoice(clinic, patient) {
  const invoice = await createIssuedInvoice(clinic, {
    patientId: patient.id,
    total: '300',
  });
  await readBody(putInstalments(clinic, invoice, ['100', '100', '100']));
  return {
    id: invoice.id,
    subtotal: 30_000,
    discount: 0,
    payments: [],
    isVoid: false,
    hasInstalments: true,
  };
}

async function assertInvoiceMatches(clinic, invoice) {
  const { instalments, ...actual } = await getInvoice(clinic, invoice);
  expect(actual).toMatchObject({
    status: getStatus(invoice),
    total: formatAmount(getTotal(invoice)),
    paidTotal: formatAmount(sumPayments(invoice.payments)),
  });
  expect([
    sumBy(instalments, ({ amount }) => Math.round(amount * 100)),
    sumBy(instalments, ({ amountDue }) => Math.round(amountDue * 100)),
  ]).toEqual(
    invoice.hasInstalments
      ? [getTotal(invoice), Math.max(0, getAmountDue(invoice))]
      : [0, 0],
  );
}

async function assertTotalsMatch(clinic, patient, invoices) {
  const payments = invoices.flatMap(invoice => invoice.payments);
  const [income, lastMonthsIncome] = [START_TIME, LAST_MONTH].map(paidAt =>
    formatAmount(
      sumPayments(payments.filter(payment => payment.paidAt === paidAt)),
    ),
  );
  expect({
    patient: await readBody(clinic.get(`/patients/${patient.id}`)),
    today: await readBody(clinic.get('/today')),
    day: await readBody(clinic.get('/reports/daily')),
    month: await getMonthlyReport(clinic, '2027-02'),
    lastMonth: await getMonthlyReport(clinic, '2027-01'),
  }).toMatchObject({
    patient: { balance: formatAmount(sumBy(invoices, getAmountDue)) },
    today: { todayIncome: income, monthIncome: income },
    day: { income },
    month: {
      income,
      outstanding: formatAmount(
        sumBy(invoices, invoice => Math.max(0, getAmountDue(invoice))),
      ),
    },
    lastMonth: { income: lastMonthsIncome },
  });
}

it('keeps status, balance, Today and the reports in agreement after any payments, corrections, refunds and voids', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: 1, maxLength: 24, size: 'max' }),
      async steps => {
        clock.setTime(LAST_MONTH);
        const clinic = await createTestClinic();
        const patient = await createTestPatient(clinic);
        const invoices = [
          await createModelledInvoice(clinic, patient),
          await createModelledInvoice(clinic, patient),
        ];
        clock.setTime(START_TIME);

        for (const { action, invoiceIndex, ...input } of steps) {
          const invoice = invoices[invoiceIndex];
          await ACTIONS[action](clinic, invoice, input);
          invoice.hasInstalments &&= !invoice.isVoid && getTotal(invoice) > 0;
          await assertInvoiceMatches(clinic, invoice);
        }

        await assertTotalsMatch(clinic, patient, invoices);
      },
    ),
    { seed: 20270201, numRuns: 20 },
  );
});
