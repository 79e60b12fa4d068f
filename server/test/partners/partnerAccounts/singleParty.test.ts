import { beforeEach, describe, expect, it } from 'vitest';
import { addTestMember, createTestClinic } from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import {
  createCustomerCase,
  createCustomerOrder,
  createTestCustomer,
} from '../../support/customers.js';
import {
  deleteOrganisation,
  listTablesContaining,
  runErasureJobs,
} from '../../support/deletion.js';
import {
  createTestLabCase,
  createTestPartner,
  moveLabCase,
} from '../../support/labCases.js';
import {
  createAccountPayment,
  createDeliveredCase,
  createTestAdjustment,
  getAccountBalance,
  getAccountStatement,
  listAccounts,
  listClinicExpenses,
  postPaymentAnswer,
  setCasePrice,
} from '../../support/partnerAccounts.js';
import { clock, START_TIME } from '../../support/server.js';
import {
  createTestProduct,
  createTestStore,
  moveOrder,
} from '../../support/storeRecords.js';

let clinic;
let lab;

beforeEach(async () => {
  clinic = await createTestClinic();
  lab = await createTestPartner();
});

describe('a lab that has not joined', () => {
  let labCase;
  let externalLab;

  beforeEach(async () => {
    labCase = await createDeliveredCase(clinic, undefined, '3000');
    const [account] = await listAccounts(clinic);
    externalLab = { id: account.partnerId };
  });

  it('has one account for all spellings of its name', async () => {
    await createDeliveredCase(clinic, undefined, '300', {
      externalProviderName: 'elamal LAB',
    });

    expect(await listAccounts(clinic)).toMatchObject([
      { partnerName: 'El Amal Lab', balance: '3300.00' },
    ]);
  });

  it("needs no confirmation of the clinic's payment", async () => {
    await createAccountPayment(clinic, externalLab);

    expect(await getAccountBalance(clinic, externalLab)).toBe('2000.00');
    expect(await listClinicExpenses(clinic)).toMatchObject([
      { source: { payeeName: 'El Amal Lab' } },
    ]);
  });

  it('lets the clinic add an opening balance', async () => {
    await createTestAdjustment(clinic, externalLab, { amount: '500' });

    expect(await getAccountBalance(clinic, externalLab)).toBe('3500.00');
  });

  it("passes a case's charge to the corrected name", async () => {
    await readBody(
      clinic.patch(`/lab-cases/${labCase.id}`, {
        externalProviderName: 'El Nour Lab',
      }),
    );

    expect(await listAccounts(clinic)).toMatchObject([
      { partnerName: 'El Nour Lab', balance: '3000.00' },
    ]);
  });

  it('is no longer listed once its only case is deleted', async () => {
    await readBody(clinic.delete(`/lab-cases/${labCase.id}`));

    expect(await listAccounts(clinic)).toEqual([]);
  });

  it.each(['patch', 'delete'])(
    "keeps its charge against a dentist's %s of the case",
    async method => {
      const dentist = await addTestMember(clinic, 'dentist');

      const { status } = await dentist[method](`/lab-cases/${labCase.id}`, {
        price: '0',
      });

      expect(status).toBe(403);
    },
  );

  it('is charged the first price that a dentist enters after delivery', async () => {
    const dentist = await addTestMember(clinic, 'dentist');
    const unpricedCase = await createDeliveredCase(dentist, undefined, null);

    await setCasePrice(dentist, unpricedCase, '300');

    expect(await getAccountBalance(clinic, externalLab)).toBe('3300.00');
  });

  it('is erased with the clinic', async () => {
    await readBody(
      clinic.patch(`/lab-cases/${labCase.id}`, {
        externalProviderName: 'Erased Ortho Lab',
      }),
    );
    await deleteOrganisation(clinic);

    await runErasureJobs();

    expect(await listTablesContaining('Erased Ortho Lab')).toEqual([]);
  });
});

describe('a customer', () => {
  let customer;

  beforeEach(async () => {
    customer = await createTestCustomer(lab);
  });

  it('is charged for a delivered case', async () => {
    const labCase = await createCustomerCase(lab, customer);
    await setCasePrice(lab, labCase, '1200');

    await moveLabCase(lab, labCase, 'delivered');

    expect((await getAccountStatement(lab, customer)).entries).toMatchObject([
      { amount: '1200.00', labCase: { patientName: 'Yara Adel' } },
    ]);
  });

  it('is charged for a delivered order', async () => {
    const store = await createTestStore();
    const buyer = await createTestCustomer(store);
    const order = await createCustomerOrder(store, buyer, [
      await createTestProduct(store),
      2,
    ]);

    await moveOrder(store, order, ['confirmed', 'shipped', 'delivered']);

    expect(await getAccountBalance(store, buyer)).toBe('200.00');
  });

  it("needs no confirmation of the lab's payment", async () => {
    const payment = await createAccountPayment(lab, customer);

    expect(payment).toMatchObject({
      status: 'confirmed',
      allowedActions: ['edit', 'delete'],
    });
  });

  it('cannot be deleted while their account has an entry', async () => {
    await createTestAdjustment(lab, customer);

    const { body } = await lab.delete(`/customers/${customer.id}`);

    expect(body.code).toBe('customer_in_use');
  });
});

describe('after the erasure of one party', () => {
  let payment;

  beforeEach(async () => {
    await createDeliveredCase(clinic, lab, '3000');
    await createTestAdjustment(lab, clinic, {
      type: 'credit',
      amount: '500',
      reason: 'Remake for Mona',
    });
    payment = await createAccountPayment(clinic, lab);
  });

  async function eraseParty(party) {
    await deleteOrganisation(party);
    await runErasureJobs();
    clock.setTime(START_TIME);
  }

  it("the lab keeps the statement, without the patient's name", async () => {
    await readBody(postPaymentAnswer(lab, clinic, payment, 'confirm'));

    await eraseParty(clinic);

    const statement = await getAccountStatement(lab, clinic);
    expect(statement).toMatchObject({
      paymentTotal: '1000.00',
      closingBalance: '1500.00',
    });
    expect(JSON.stringify(statement)).not.toContain('Mona Hassan');
  });

  it("the clinic keeps the statement, without the lab's text", async () => {
    await eraseParty(lab);

    const statement = await getAccountStatement(clinic, lab);
    expect(statement.closingBalance).toBe('2500.00');
    expect(JSON.stringify(statement)).not.toContain('Remake for Mona');
  });

  it('the clinic confirms its own payment, which stays one expense', async () => {
    await eraseParty(lab);

    await readBody(postPaymentAnswer(clinic, lab, payment, 'confirm'));

    expect(await getAccountBalance(clinic, lab)).toBe('1500.00');
    expect(await listClinicExpenses(clinic)).toHaveLength(1);
  });

  it('the clinic cannot dispute its own payment', async () => {
    await eraseParty(lab);

    const { status } = await postPaymentAnswer(clinic, lab, payment, 'dispute');

    expect(status).toBe(403);
  });

  it('an account without entries is no longer listed', async () => {
    const otherLab = await createTestPartner();
    await createTestLabCase(clinic, otherLab);

    await eraseParty(otherLab);

    expect(await listAccounts(clinic)).toMatchObject([{ partnerId: lab.id }]);
  });

  it("the other party's erasure deletes the account", async () => {
    const [account] = await listAccounts(lab);
    await eraseParty(lab);

    await eraseParty(clinic);

    expect(await listTablesContaining(account.id)).toEqual([]);
  });
});
