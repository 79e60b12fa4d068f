import { beforeEach, describe, expect, it } from 'vitest';
import { createTestClinic } from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import { createTestPartner } from '../../support/labCases.js';
import {
  createAccountPayment,
  createDeliveredCase,
  getAccountPaymentPath,
  listClinicExpenses,
  postAccountPayment,
  postPaymentAnswer,
} from '../../support/partnerAccounts.js';

describe("a payment in another currency than the clinic's", () => {
  let clinic;
  let foreignLab;

  beforeEach(async () => {
    clinic = await createTestClinic();
    foreignLab = await createTestPartner({ currency: 'USD' });
    await createDeliveredCase(clinic, foreignLab, '100');
  });

  it("needs the expense's amount", async () => {
    const { body } = await postAccountPayment(clinic, foreignLab);

    expect(body.errors).toEqual([{ field: 'expenseAmount', code: 'required' }]);
  });

  it('becomes an expense of the entered amount', async () => {
    await createAccountPayment(clinic, foreignLab, {
      amount: '100',
      expenseAmount: '4950',
    });

    expect(await listClinicExpenses(clinic)).toMatchObject([
      { amount: '4950.00' },
    ]);
  });

  it('hides that amount from the lab', async () => {
    const payment = await createAccountPayment(clinic, foreignLab, {
      expenseAmount: '4950',
    });

    const { body } = await postPaymentAnswer(
      foreignLab,
      clinic,
      payment,
      'confirm',
    );

    expect(body.expenseAmount).toBeNull();
  });

  it('stays confirmed when the clinic corrects that amount', async () => {
    const payment = await createAccountPayment(foreignLab, clinic);
    await readBody(
      postPaymentAnswer(clinic, foreignLab, payment, 'confirm', {
        expenseAmount: '495',
      }),
    );

    const { body } = await clinic.patch(
      getAccountPaymentPath(foreignLab, payment),
      { expenseAmount: '4950' },
    );

    expect(body).toMatchObject({
      status: 'confirmed',
      expenseAmount: '4950.00',
    });
  });

  it('refuses a second correction of that amount from the same version', async () => {
    const payment = await createAccountPayment(clinic, foreignLab, {
      expenseAmount: '495',
    });
    const path = getAccountPaymentPath(foreignLab, payment);
    const { version } = payment;
    await readBody(clinic.patch(path, { expenseAmount: '4950', version }));

    const { body } = await clinic.patch(path, {
      expenseAmount: '5000',
      version,
    });

    expect(body.code).toBe('stale_version');
  });
});
