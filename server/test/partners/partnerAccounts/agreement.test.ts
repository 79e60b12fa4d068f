import Big from 'big.js';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { sumAmounts } from '../../../src/shared/money.js';
import { getLocalDate } from '../../../src/shared/time.js';
import { createTestClinic } from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import { getCairoInstant } from '../../support/clinicRecords.js';
import {
  createTestLabCase,
  createTestPartner,
} from '../../support/labCases.js';
import {
  createAccountPayment,
  createDeliveredCase,
  createTestAdjustment,
  getAccountBalance,
  getAccountPaymentPath,
  getAccountStatement,
  listClinicExpenses,
  postPaymentAnswer,
  setCasePrice,
} from '../../support/partnerAccounts.js';
import { clock } from '../../support/server.js';

const MONTHS = ['2027-01', '2027-02', '2027-03'];

/** Noon in Cairo is the evening before in the lab's time zone. */
const LAB_TIME_ZONE = 'Pacific/Pago_Pago';

// Each action sends its requests, and applies the rules to `model` without reading any figure from the server.
const ACTIONS = {
  async deliverCase({ clinic, lab, model }, { amount, flag }) {
    const price = flag ? amount : null;
    const { id } = await createDeliveredCase(clinic, lab, price);
    model.cases.push({ id, price });
  },
  async changePrice({ lab, model }, { amount, index }) {
    const labCase = model.cases[index % model.cases.length];
    if (labCase) {
      labCase.price = index % 5 === 0 ? null : amount;
      await setCasePrice(lab, labCase, labCase.price);
    }
  },
  async addAdjustment({ clinic, lab, model }, { amount, flag, date }) {
    await createTestAdjustment(lab, clinic, {
      type: flag ? 'charge' : 'credit',
      amount,
      date,
    });
    model.adjustments.push(flag ? amount : `-${amount}`);
  },
  async recordPayment({ clinic, lab, model }, { amount, flag, date }) {
    const [author, other] = flag ? [clinic, lab] : [lab, clinic];
    const { id } = await createAccountPayment(author, other, { amount, date });
    model.payments.push({ id, amount, author, other, acceptedBy: [author] });
  },
  async answerPayment({ model }, { index, flag }) {
    const payment = model.payments[index % model.payments.length];
    if (payment) {
      const { author, other } = payment;
      await postPaymentAnswer(
        other,
        author,
        payment,
        flag ? 'dispute' : 'confirm',
      );
      payment.acceptedBy = flag ? payment.acceptedBy : [author, other];
    }
  },
  async correctPayment({ model }, { index, amount }) {
    const payment = model.payments[index % model.payments.length];
    if (payment && payment.amount !== amount) {
      await readBody(
        payment.author.patch(getAccountPaymentPath(payment.other, payment), {
          amount,
        }),
      );
      Object.assign(payment, { amount, acceptedBy: [payment.author] });
    }
  },
  async deletePayment({ model }, { index }) {
    const [payment] = model.payments.splice(index % 4, 1);
    if (payment) {
      await readBody(
        payment.author.delete(getAccountPaymentPath(payment.other, payment)),
      );
    }
  },
};

const stepArbitrary = fc.record({
  action: fc.constantFrom(
    'recordPayment',
    'answerPayment',
    ...Object.keys(ACTIONS),
  ),
  index: fc.nat(59),
  amount: fc
    .integer({ min: 1, max: 500_000 })
    .map(piastres => (piastres / 100).toFixed(2)),
  flag: fc.boolean(),
  isBackdated: fc.boolean(),
});

function sumAcceptedPayments({ payments }, party) {
  return sumAmounts(
    payments
      .filter(({ acceptedBy }) => acceptedBy.includes(party))
      .map(({ amount }) => amount),
  );
}

async function assertStatementsAgree({ clinic, lab, model }) {
  let balance = '0.00';
  for (const month of MONTHS) {
    const statement = await getAccountStatement(clinic, lab, month);
    expect(await getAccountStatement(lab, clinic, month)).toEqual(statement);
    expect(statement.openingBalance).toBe(balance);
    balance = new Big(balance)
      .plus(statement.chargeTotal)
      .minus(statement.creditTotal)
      .minus(statement.paymentTotal)
      .toFixed(2);
    expect(statement.closingBalance).toBe(balance);
  }
  const charged = sumAmounts([
    ...model.cases.map(({ price }) => price ?? 0),
    ...model.adjustments,
  ]);
  expect(balance).toBe(
    charged.minus(sumAcceptedPayments(model, lab)).toFixed(2),
  );
  expect(await getAccountBalance(lab, clinic)).toBe(balance);
}

async function assertExpensesMatch({ clinic, model }) {
  const expenses = await listClinicExpenses(clinic);
  expect(sumAmounts(expenses.map(({ amount }) => amount)).toFixed(2)).toBe(
    sumAcceptedPayments(model, clinic).toFixed(2),
  );
}

it("keeps both parties' statements equal, and in agreement with the work, the payments and the expenses", async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: 12, maxLength: 20 }),
      async steps => {
        clock.setTime(getCairoInstant('12:00'));
        const state = {
          clinic: await createTestClinic(),
          lab: await createTestPartner({ timeZone: LAB_TIME_ZONE }),
          model: { cases: [], adjustments: [], payments: [] },
        };
        await createTestLabCase(state.clinic, state.lab);
        for (const { action, isBackdated, ...input } of steps) {
          const date = isBackdated
            ? '2027-01-15'
            : getLocalDate(clock.now(), LAB_TIME_ZONE);

          await ACTIONS[action](state, { ...input, date });

          await assertStatementsAgree(state);
          await assertExpensesMatch(state);
          clock.advanceTime({ days: 2 });
        }
      },
    ),
    { seed: 20270201, numRuns: 8, endOnFailure: true },
  );
});
