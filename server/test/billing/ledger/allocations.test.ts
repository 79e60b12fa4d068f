import { beforeEach, describe, expect, it } from 'vitest';
import { addTestMember, createTestClinic } from '../../support/accounts.js';
import { countStatuses, sendConcurrently } from '../../support/client.js';
import {
  createIssuedInvoice,
  createTestPatient,
  createTestPayment,
  getCairoInstant,
} from '../../support/clinicRecords.js';
import {
  createTestDeposit,
  getInvoice,
  getMonthlyReport,
  getPatientAccount,
  listAmountsDue,
  postPatientPayment,
  postPatientRefund,
  putInstalments,
} from '../../support/money.js';
import { clock, START_TIME } from '../../support/server.js';

let clinic;
let patientId;

beforeEach(async () => {
  clinic = await createTestClinic();
  patientId = (await createTestPatient(clinic)).id;
});

function issueInvoice(total) {
  return createIssuedInvoice(clinic, { patientId, total });
}

describe("a patient's payment", () => {
  it('covers the overdue invoice before that of today', async () => {
    clock.setTime(getCairoInstant('10:00', '2027-01-10'));
    const overdueInvoice = await issueInvoice('4500');
    clock.setTime(START_TIME);
    const invoice = await issueInvoice('900');

    await postPatientPayment(clinic, patientId, { amount: '5000' });

    expect(await listAmountsDue(clinic, [overdueInvoice, invoice])).toEqual([
      '0.00',
      '400.00',
    ]);
  });

  it("covers a new invoice before an older one's later instalment", async () => {
    const olderInvoice = await issueInvoice('300');
    await putInstalments(clinic, olderInvoice, ['100', '100', '100']);
    const invoice = await issueInvoice('50');

    await postPatientPayment(clinic, patientId, { amount: '250' });

    expect(await listAmountsDue(clinic, [olderInvoice, invoice])).toEqual([
      '100.00',
      '0.00',
    ]);
  });

  it('covers the invoices that it names first', async () => {
    const invoices = [await issueInvoice('300'), await issueInvoice('200')];

    await postPatientPayment(clinic, patientId, {
      amount: '250',
      allocations: [{ invoiceId: invoices[1].id, amount: '200' }],
    });

    expect(await listAmountsDue(clinic, invoices)).toEqual(['250.00', '0.00']);
  });

  it("returns 422 when it names another patient's invoice", async () => {
    const { id: invoiceId } = await createIssuedInvoice(clinic);

    const response = await postPatientPayment(clinic, patientId, {
      allocations: [{ invoiceId, amount: '100' }],
    });

    expect(response.body.errors).toEqual([
      { field: 'allocations.0.invoiceId', code: 'invalid' },
    ]);
  });
});

describe('a payment that covers two invoices', () => {
  let invoices;
  let payment;

  beforeEach(async () => {
    invoices = [await issueInvoice('450'), await issueInvoice('200')];
    payment = await createTestPayment(clinic, invoices[0], { amount: '500' });
  });

  it('leaves nothing outstanding once the rest is paid', async () => {
    await createTestPayment(clinic, invoices[1], { amount: '150' });

    expect((await getMonthlyReport(clinic)).outstanding).toBe('0.00');
  });

  it('shows on the second invoice', async () => {
    expect((await getInvoice(clinic, invoices[1])).payments).toEqual([payment]);
  });

  it('updates both when it is corrected', async () => {
    await clinic.patch(`/invoices/${invoices[1].id}/payments/${payment.id}`, {
      amount: '400',
    });

    expect(await listAmountsDue(clinic, invoices)).toEqual(['50.00', '200.00']);
  });

  it('updates both when it is deleted', async () => {
    await clinic.delete(`/patients/${patientId}/payments/${payment.id}`);

    expect(await listAmountsDue(clinic, invoices)).toEqual([
      '450.00',
      '200.00',
    ]);
  });
});

it('allocates credit to an invoice when it is issued', async () => {
  await createTestPayment(clinic, await issueInvoice('450'), { amount: '500' });

  expect(await issueInvoice('200')).toMatchObject({
    amountDue: '150.00',
    status: 'partly_paid',
  });
});

it('returns 409 to the second of two users who pay with the same invoice version', async () => {
  const members = [clinic, await addTestMember(clinic, 'frontdesk')];
  const { id, version } = await issueInvoice('300');

  const responses = await sendConcurrently(2, index =>
    members[index].post(`/invoices/${id}/payments`, {
      amount: '300',
      method: 'cash',
      version,
    }),
  );

  expect(countStatuses(responses)).toEqual({ 201: 1, 409: 1 });
});

describe("a January deposit, and March's invoice", () => {
  let invoice;

  beforeEach(async () => {
    clock.setTime(getCairoInstant('10:00', '2027-01-10'));
    await createTestDeposit(clinic, patientId, '5000');
    clock.setTime(getCairoInstant('10:00', '2027-03-10'));
    invoice = await issueInvoice('14000');
  });

  it('have no allocation until the deposit is applied', async () => {
    expect(await getPatientAccount(clinic, patientId)).toMatchObject({
      amountDue: '14000.00',
      deposit: '5000.00',
      credit: '0.00',
    });
  });

  it('leave the difference due', async () => {
    await clinic.post(`/invoices/${invoice.id}/apply-deposit`);

    expect(await getPatientAccount(clinic, patientId)).toMatchObject({
      amountDue: '9000.00',
      deposit: '0.00',
    });
  });

  it("add nothing to March's income", async () => {
    await clinic.post(`/invoices/${invoice.id}/apply-deposit`);

    expect((await getMonthlyReport(clinic, '2027-03')).income).toBe('0.00');
  });

  it('return 422 for an application above the deposit', async () => {
    const response = await clinic.post(
      `/invoices/${invoice.id}/apply-deposit`,
      { amount: '5001' },
    );

    expect(response.body.errors).toEqual([
      { field: 'amount', code: 'exceeds_deposit' },
    ]);
  });
});

it.each([
  [false, '0.00'],
  [true, '300.00'],
])(
  'voids a paid invoice with releasePayments %s and leaves a credit of %s',
  async (releasePayments, credit) => {
    const invoice = await issueInvoice('300');
    await createTestPayment(clinic, invoice, { amount: '300' });

    await clinic.post(`/invoices/${invoice.id}/void`, { releasePayments });

    expect(await getPatientAccount(clinic, patientId)).toMatchObject({
      credit,
    });
  },
);

describe('a patient with credit and a deposit', () => {
  beforeEach(async () => {
    await postPatientPayment(clinic, patientId, { amount: '50' });
    await createTestDeposit(clinic, patientId, '100');
  });

  it('is refunded the credit first', async () => {
    await postPatientRefund(clinic, patientId, '70');

    expect(await getPatientAccount(clinic, patientId)).toMatchObject({
      credit: '0.00',
      deposit: '80.00',
    });
  });

  it('cannot be refunded more than both', async () => {
    expect((await postPatientRefund(clinic, patientId, '150.01')).status).toBe(
      422,
    );
  });

  it('cannot be deleted', async () => {
    expect((await clinic.delete(`/patients/${patientId}`)).body.code).toBe(
      'patient_has_credit',
    );
  });

  it('can be deleted once both are refunded', async () => {
    await postPatientRefund(clinic, patientId, '150');

    expect((await clinic.delete(`/patients/${patientId}`)).status).toBe(204);
  });
});
