import { beforeEach, describe, expect, it } from 'vitest';
import { createTestClinic } from '../../support/accounts.js';
import {
  countStatuses,
  readBody,
  sendConcurrently,
} from '../../support/client.js';
import { createTestPartner } from '../../support/labCases.js';
import { listMoneyAuditEntries } from '../../support/money.js';
import { listNotificationCodes } from '../../support/notifications.js';
import {
  createAccountPayment,
  createDeliveredCase,
  getAccountBalance,
  getAccountPath,
  getAccountPaymentPath,
  getAccountStatement,
  listAccounts,
  listClinicExpenses,
  postPaymentAnswer,
} from '../../support/partnerAccounts.js';

let clinic;
let lab;

beforeEach(async () => {
  clinic = await createTestClinic();
  lab = await createTestPartner();
  await createDeliveredCase(clinic, lab, '3000');
});

describe('a payment that the clinic records', () => {
  let payment;

  beforeEach(async () => {
    payment = await createAccountPayment(clinic, lab);
  });

  it('is an expense at once', async () => {
    expect(await listClinicExpenses(clinic)).toMatchObject([
      {
        category: 'lab',
        amount: '1000.00',
        date: '2027-02-01',
        source: {
          type: 'partner_payment',
          payeeId: lab.id,
          payeeName: 'Delta Dental Lab',
        },
      },
    ]);
  });

  it("leaves the balance and awaits the lab's answer", async () => {
    expect(await listAccounts(lab)).toMatchObject([
      { balance: '3000.00', paymentToConfirmCount: 1 },
    ]);
  });

  it('notifies the lab', async () => {
    expect(await listNotificationCodes(lab.user)).toContain(
      'account_payment_recorded',
    );
  });

  it('lowers the balance once the lab confirms it', async () => {
    await postPaymentAnswer(lab, clinic, payment, 'confirm');

    expect(await getAccountBalance(clinic, lab)).toBe('2000.00');
  });

  it.each(['confirm', 'dispute'])(
    'returns 403 when the clinic tries to %s it',
    async answer => {
      expect(
        (await postPaymentAnswer(clinic, lab, payment, answer)).status,
      ).toBe(403);
    },
  );

  it.each(['patch', 'delete'])("returns 403 for the lab's %s", async method => {
    const response = await lab[method](getAccountPaymentPath(clinic, payment), {
      amount: '1',
    });

    expect(response.status).toBe(403);
  });

  it('updates its expense when it is corrected', async () => {
    await clinic.patch(getAccountPaymentPath(lab, payment), {
      amount: '900',
      date: '2027-01-30',
    });

    expect(await listClinicExpenses(clinic)).toMatchObject([
      { amount: '900.00', date: '2027-01-30' },
    ]);
  });

  it('needs a new confirmation after a correction', async () => {
    await readBody(postPaymentAnswer(lab, clinic, payment, 'confirm'));

    await clinic.patch(getAccountPaymentPath(lab, payment), { amount: '3000' });

    expect(await listAccounts(lab)).toMatchObject([
      { balance: '3000.00', paymentToConfirmCount: 1 },
    ]);
  });

  it('refuses the confirmation of an amount that has since been corrected', async () => {
    await readBody(
      clinic.patch(getAccountPaymentPath(lab, payment), { amount: '3000' }),
    );

    const { body } = await postPaymentAnswer(lab, clinic, payment, 'confirm', {
      version: payment.version,
    });

    expect(body.code).toBe('stale_version');
  });

  it('deletes its expense with an audit entry', async () => {
    await clinic.delete(getAccountPaymentPath(lab, payment));

    expect(await listClinicExpenses(clinic)).toEqual([]);
    expect(await listMoneyAuditEntries(clinic)).toMatchObject([
      { action: 'expense_deleted', oldAmount: '1000.00' },
    ]);
  });

  it.each(['patch', 'delete'])(
    'refuses a direct %s of its expense',
    async method => {
      const [expense] = await listClinicExpenses(clinic);

      const { body } = await clinic[method](`/expenses/${expense.id}`, {
        amount: '1',
      });

      expect(body.code).toBe('expense_has_source');
    },
  );
});

describe('a payment that the lab records', () => {
  let payment;

  beforeEach(async () => {
    payment = await createAccountPayment(lab, clinic);
  });

  it('lowers the balance at once', async () => {
    expect(await getAccountBalance(clinic, lab)).toBe('2000.00');
  });

  it('is no expense until the clinic confirms it', async () => {
    expect(await listClinicExpenses(clinic)).toEqual([]);
  });

  it('becomes one expense when five confirmations arrive at once', async () => {
    const responses = await sendConcurrently(5, () =>
      postPaymentAnswer(clinic, lab, payment, 'confirm'),
    );

    expect(countStatuses(responses)).toEqual({ 200: 1, 409: 4 });
    expect(await listClinicExpenses(clinic)).toMatchObject([
      { amount: '1000.00' },
    ]);
  });

  it('is offered to the clinic in a later month', async () => {
    const { items } = await readBody(
      clinic.get(`${getAccountPath(lab)}/payments`, { month: '2027-03' }),
    );

    expect(items).toMatchObject([
      { id: payment.id, allowedActions: ['confirm', 'dispute'] },
    ]);
  });

  it('changes no figure when it is disputed', async () => {
    const statement = await getAccountStatement(lab, clinic);

    await readBody(postPaymentAnswer(clinic, lab, payment, 'dispute'));

    expect(await getAccountStatement(lab, clinic)).toEqual(statement);
  });

  it('notifies the lab of a dispute', async () => {
    await postPaymentAnswer(clinic, lab, payment, 'dispute');

    expect(await listNotificationCodes(lab.user)).toContain(
      'account_payment_disputed',
    );
  });

  it('is no longer disputed after a correction', async () => {
    await readBody(
      postPaymentAnswer(clinic, lab, payment, 'dispute', {
        reason: 'We sent 1,500',
      }),
    );

    const { body } = await lab.patch(getAccountPaymentPath(clinic, payment), {
      amount: '1500',
    });

    expect(body).toMatchObject({ status: 'unconfirmed', disputeReason: '' });
  });

  it('cannot be disputed after its confirmation', async () => {
    await readBody(postPaymentAnswer(clinic, lab, payment, 'confirm'));

    const { body } = await postPaymentAnswer(clinic, lab, payment, 'dispute');

    expect(body.code).toBe('illegal_transition');
  });

  it('is no expense after a correction that the clinic has not confirmed', async () => {
    await readBody(postPaymentAnswer(clinic, lab, payment, 'confirm'));

    await lab.patch(getAccountPaymentPath(clinic, payment), { amount: '9000' });

    expect(await listClinicExpenses(clinic)).toEqual([]);
  });

  it.each(['patch', 'delete'])(
    "is audited at the clinic when the lab's %s removes its expense",
    async method => {
      await readBody(postPaymentAnswer(clinic, lab, payment, 'confirm'));

      await lab[method](getAccountPaymentPath(clinic, payment), {
        amount: '9000',
      });

      expect(await listMoneyAuditEntries(clinic)).toMatchObject([
        { action: 'expense_removed_by_partner', oldAmount: '1000.00' },
      ]);
    },
  );
});
