import Big from 'big.js';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { sumAmounts } from '../../../src/shared/money.js';
import { createTestClinic } from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import {
  createIssuedInvoice,
  createTestPatient,
  getCairoInstant,
} from '../../support/clinicRecords.js';
import {
  buildFamilyPayment,
  FAMILY_PHONE,
  getInvoice,
  getMonthlyReport,
  getPatientAccount,
  postCheckout,
  postPatientPayment,
  postPatientRefund,
  postRefund,
  postWriteOff,
  putInstalments,
} from '../../support/money.js';
import { listItems } from '../../support/patientView.js';
import { clock, START_TIME } from '../../support/server.js';

// The property sends about 3,000 requests.
const TIMEOUT_MS = 240_000;
const LAST_MONTH = getCairoInstant('12:00', '2027-01-31');

function sumValues(items, getValue) {
  return sumAmounts(items.map(getValue)).toFixed(2);
}

function listPatientIds(invoices) {
  return [...new Set(invoices.map(invoice => invoice.patientId))];
}

function getPaymentPath({ id, patientId, amount }) {
  return `/patients/${patientId}/${amount < 0 ? 'refunds' : 'payments'}/${id}`;
}

// Each action sends one request. `payment` is one of the earlier payments and refunds, if there is any.
const ACTIONS = {
  payInvoice: (clinic, { invoice, amount, paidAt }) =>
    clinic.post(`/invoices/${invoice.id}/payments`, {
      amount,
      paidAt,
      method: 'cash',
    }),
  payAccount: (clinic, { invoice, amount, paidAt, flag }) =>
    postPatientPayment(clinic, invoice.patientId, {
      amount,
      paidAt,
      isDeposit: flag,
    }),
  checkOutFamily: (clinic, { invoice, invoices, amount, flag }) =>
    postCheckout(clinic, invoice.patientId, {
      ...buildFamilyPayment(invoices, amount),
      ...(flag && {
        lines: [{ description: 'Scaling', qty: 1, unitPrice: '70' }],
        payments: [
          { method: 'cash', amount },
          { method: 'card', amount: '150' },
        ],
      }),
    }),
  refundInvoice: (clinic, { invoice, amount, paidAt, flag }) =>
    postRefund(clinic, invoice, { amount, paidAt, stillOwed: flag }),
  refundAccount: (clinic, { invoice, amount }) =>
    postPatientRefund(clinic, invoice.patientId, amount),
  applyDeposit: (clinic, { invoice }) =>
    clinic.post(`/invoices/${invoice.id}/apply-deposit`),
  writeOff: (clinic, { invoice, amount }) =>
    postWriteOff(clinic, invoice, amount),
  correctPayment: (clinic, { payment, amount, paidAt }) =>
    payment && clinic.patch(getPaymentPath(payment), { amount, paidAt }),
  deletePayment: (clinic, { payment }) =>
    payment && clinic.delete(getPaymentPath(payment)),
  correctInvoice: (clinic, { invoice, amount }) =>
    clinic.patch(`/invoices/${invoice.id}`, {
      lines: [{ description: 'Filling', qty: 2, unitPrice: amount }],
    }),
  voidInvoice: (clinic, { invoice, flag }) =>
    clinic.post(`/invoices/${invoice.id}/void`, { releasePayments: flag }),
};

const stepArbitrary = fc.record({
  action: fc.oneof(
    fc.constantFrom(
      'payInvoice',
      'payAccount',
      'checkOutFamily',
      'refundInvoice',
    ),
    { weight: 2, arbitrary: fc.constantFrom(...Object.keys(ACTIONS)) },
  ),
  index: fc.nat(59),
  // Round amounts reach the boundaries, where payments equal a total or a refund equals the payments.
  amount: fc.oneof(
    fc.constantFrom('100', '200', '300'),
    fc
      .integer({ min: 1, max: 20_000 })
      .map(piastres => (piastres / 100).toFixed(2)),
  ),
  paidAt: fc.constantFrom(LAST_MONTH, START_TIME),
  flag: fc.boolean(),
});

/** Gives each of two patients of one family one invoice with instalments and one without. */
async function createInvoices(clinic) {
  const invoices = [];
  for (const { id: patientId } of [
    await createTestPatient(clinic, { phone: FAMILY_PHONE }),
    await createTestPatient(clinic, { phone: FAMILY_PHONE }),
  ]) {
    invoices.push(
      await createIssuedInvoice(clinic, { patientId, total: '300' }),
    );
    await readBody(
      putInstalments(clinic, invoices.at(-1), ['100', '100', '100']),
    );
    invoices.push(
      await createIssuedInvoice(clinic, { patientId, total: '100' }),
    );
  }
  return invoices;
}

async function assertAccountBalances(clinic, patientId, invoices, payments) {
  const details = await Promise.all(
    invoices
      .filter(invoice => invoice.patientId === patientId)
      .map(invoice => getInvoice(clinic, invoice)),
  );
  const openInvoices = details.filter(invoice => invoice.status !== 'void');
  const { amountDue, credit, deposit } = await getPatientAccount(
    clinic,
    patientId,
  );

  expect(
    sumValues(
      payments.filter(payment => payment.patientId === patientId),
      payment => payment.amount,
    ),
  ).toBe(
    sumAmounts([
      ...details.map(invoice => invoice.paidTotal),
      credit,
      deposit,
    ]).toFixed(2),
  );
  expect(
    sumValues(openInvoices, invoice =>
      new Big(invoice.total).minus(invoice.paidTotal),
    ),
  ).toBe(amountDue);
  expect([amountDue, credit]).toContain('0.00');
  const entries = await listItems(clinic, `/patients/${patientId}/statement`);
  expect(entries.find(entry => entry.balance)?.balance ?? '0.00').toBe(
    new Big(amountDue).minus(credit).toFixed(2),
  );
  for (const invoice of openInvoices.filter(
    ({ instalments }) => instalments.length > 0,
  )) {
    expect(
      sumValues(invoice.instalments, instalment => instalment.amount),
    ).toBe(invoice.total);
    expect(
      sumValues(invoice.instalments, instalment => instalment.amountDue),
    ).toBe(invoice.amountDue);
  }
}

async function assertReportsAgree(clinic, invoices, payments) {
  const [income, lastMonthsIncome] = [START_TIME, LAST_MONTH].map(paidAt =>
    sumValues(
      payments.filter(payment => payment.paidAt === paidAt),
      payment => payment.amount,
    ),
  );

  const accounts = await Promise.all(
    listPatientIds(invoices).map(id => getPatientAccount(clinic, id)),
  );
  const month = await getMonthlyReport(clinic, '2027-02');

  expect(await readBody(clinic.get('/today'))).toMatchObject({
    todayIncome: income,
    monthIncome: income,
  });
  expect(await readBody(clinic.get('/reports/daily'))).toMatchObject({
    income,
  });
  expect(month).toMatchObject({
    income,
    outstanding: sumValues(accounts, account => account.amountDue),
  });
  expect(sumValues(month.incomeByDentist, dentist => dentist.amount)).toBe(
    income,
  );
  expect(await getMonthlyReport(clinic, '2027-01')).toMatchObject({
    income: lastMonthsIncome,
  });
}

it(
  'keeps payments equal to allocations plus credit plus deposits, and the reports in agreement',
  async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.array(stepArbitrary, { minLength: 1, maxLength: 30, size: 'max' }),
        async steps => {
          clock.setTime(LAST_MONTH);
          const clinic = await createTestClinic();
          const invoices = await createInvoices(clinic);
          const paymentsById = new Map();
          clock.setTime(START_TIME);

          for (const { action, index, ...input } of steps) {
            const invoice = invoices[index % invoices.length];
            const payment = [...paymentsById.values()][
              index % paymentsById.size
            ];
            const response = await ACTIONS[action](clinic, {
              ...input,
              invoice,
              invoices,
              payment,
            });
            expect([
              undefined,
              'validation_failed',
              'illegal_transition',
            ]).toContain(response?.body.code);
            if (response?.status === 204) {
              paymentsById.delete(payment.id);
            } else if (response?.body.method) {
              paymentsById.set(response.body.id, response.body);
            } else if (action === 'checkOutFamily') {
              const { invoiceId, payments } = response.body;
              payments.forEach(created =>
                paymentsById.set(created.id, created),
              );
              if (invoiceId) {
                invoices.push({ id: invoiceId, patientId: invoice.patientId });
              }
            }
            for (const patientId of listPatientIds(invoices)) {
              await assertAccountBalances(clinic, patientId, invoices, [
                ...paymentsById.values(),
              ]);
            }
          }
          await assertReportsAgree(clinic, invoices, [
            ...paymentsById.values(),
          ]);
        },
      ),
      { seed: 20270201, numRuns: 20, endOnFailure: true },
    );
  },
  TIMEOUT_MS,
);
