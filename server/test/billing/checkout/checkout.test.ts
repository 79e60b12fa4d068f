import { beforeEach, describe, expect, it } from 'vitest';
import { addTestMember, createTestClinic } from '../../support/accounts.js';
import { createAcceptedEstimate, patchPlanItem } from '../../support/charts.js';
import { readBody } from '../../support/client.js';
import {
  createIssuedInvoice,
  createTestAppointment,
  createTestPatient,
  getCairoInstant,
} from '../../support/clinicRecords.js';
import {
  createTestDeposit,
  getInvoice,
  getPatientAccount,
  listAmountsDue,
  postCheckout,
  postPatientPayment,
  putInstalments,
} from '../../support/money.js';
import { createTestPlanItem } from '../../support/patientRecords.js';
import { clock, START_TIME } from '../../support/server.js';

const lines = [{ description: 'Composite filling', qty: 1, unitPrice: '900' }];

let clinic;
let appointment;
let patientId;

beforeEach(async () => {
  clinic = await createTestClinic();
  appointment = await createTestAppointment(clinic);
  patientId = appointment.patientId;
});

function checkOut(fields = {}, member = clinic) {
  return postCheckout(member, patientId, {
    appointmentId: appointment.id,
    ...fields,
  });
}

async function getCheckoutInvoice(fields) {
  const { invoiceId } = await readBody(checkOut({ lines, ...fields }));
  return getInvoice(clinic, { id: invoiceId });
}

function getAppointment() {
  return readBody(clinic.get(`/appointments/${appointment.id}`));
}

function buildCash(amount) {
  return [{ method: 'cash', amount }];
}

it("issues and pays an invoice of the appointment's dentist", async () => {
  expect(
    await getCheckoutInvoice({ payments: buildCash('900') }),
  ).toMatchObject({
    status: 'paid',
    dentistUserId: clinic.user.id,
  });
});

it.each([
  ['a payment', { lines, payments: buildCash('900') }],
  ['pay later', { lines }],
  ['no charge', {}],
])('finishes the visit with %s', async (_name, fields) => {
  await checkOut(fields);

  expect(await getAppointment()).toMatchObject({
    status: 'attended',
    checkedOutAt: START_TIME,
  });
});

it('leaves a missed visit a no-show', async () => {
  await clinic.patch(`/appointments/${appointment.id}`, { status: 'no_show' });

  await readBody(checkOut({ lines }));

  expect((await getAppointment()).status).toBe('no_show');
});

it.each([
  ['cancelled', { status: 'cancelled' }],
  ['moved to tomorrow', { start: getCairoInstant('10:00', '2027-02-02') }],
])('returns 409 for an appointment that was %s', async (_name, changes) => {
  await clinic.patch(`/appointments/${appointment.id}`, changes);

  expect((await checkOut({ lines })).body.code).toBe('illegal_transition');
});

it("returns 404 for another patient's appointment", async () => {
  const otherPatient = await createTestPatient(clinic);

  const response = await postCheckout(clinic, otherPatient.id, {
    appointmentId: appointment.id,
  });

  expect(response.status).toBe(404);
});

it('returns 409 when the visit is invoiced a second time', async () => {
  await checkOut({ lines });

  expect((await checkOut({ lines })).body.code).toBe(
    'appointment_already_invoiced',
  );
});

it('returns 409 after a colleague has finished the visit with no charge', async () => {
  const frontDesk = await addTestMember(clinic, 'frontdesk');
  const { version } = await getPatientAccount(frontDesk, patientId);
  await checkOut({ version });

  expect((await checkOut({ lines, version }, frontDesk)).body.code).toBe(
    'stale_version',
  );
});

describe('a line with the version of its plan item', () => {
  let item;
  let fields;

  beforeEach(async () => {
    item = await createTestPlanItem(clinic, { id: patientId });
    fields = {
      lines: [
        { ...lines[0], planItemId: item.id, planItemVersion: item.version },
      ],
    };
  });

  it('is billed while the item is unchanged', async () => {
    expect((await checkOut(fields)).status).toBe(201);
  });

  it('gets 409 after an estimate has discounted the item', async () => {
    await createAcceptedEstimate(clinic, [item], { discountPercent: '10' });

    expect((await checkOut(fields)).body.code).toBe('stale_version');
  });

  it('gets 409 after the item has been cancelled', async () => {
    await readBody(patchPlanItem(clinic, item, { status: 'cancelled' }));

    expect((await checkOut(fields)).body.code).toBe('stale_version');
  });
});

it('writes nothing when a payment is invalid', async () => {
  await checkOut({ lines, payments: buildCash('0.001') });

  expect(await getAppointment()).toMatchObject({
    status: 'confirmed',
    invoiceId: null,
    checkedOutAt: null,
  });
});

it('returns 422 without a visit, lines or money', async () => {
  expect((await postCheckout(clinic, patientId)).body.errors).toEqual([
    { field: 'payments', code: 'not_positive' },
  ]);
});

describe('a discount', () => {
  it.each([
    [{ discount: '100' }, '800.00'],
    [{ discountPercent: '10' }, '810.00'],
    [{ discountPercent: '33.335' }, '599.98'],
  ])('of %o leaves a total of %s', async (fields, expectedTotal) => {
    expect((await getCheckoutInvoice(fields)).total).toBe(expectedTotal);
  });

  it.each([
    { discountPercent: '101' },
    { discount: '1', discountPercent: '1' },
  ])('of %o gets 422', async fields => {
    expect((await checkOut({ lines, ...fields })).body.errors).toMatchObject([
      { field: 'discountPercent' },
    ]);
  });
});

it('records two methods under one receipt number', async () => {
  const payments = [
    { method: 'card', amount: '500.00' },
    { method: 'cash', amount: '400.00' },
  ];

  const response = await checkOut({ lines, payments });

  expect(response.body.payments).toMatchObject(
    payments.map(payment => ({ ...payment, receiptNumber: 1 })),
  );
});

describe("an overdue 4,500 and today's 900", () => {
  let overdueInvoice;

  beforeEach(async () => {
    clock.setTime(getCairoInstant('10:00', '2027-01-10'));
    overdueInvoice = await createIssuedInvoice(clinic, {
      patientId,
      total: '4500',
    });
    clock.setTime(START_TIME);
  });

  it("leave 400 due on today's invoice after 5,000", async () => {
    const invoice = await getCheckoutInvoice({
      dues: [{ invoiceId: overdueInvoice.id }],
      payments: buildCash('5000'),
    });

    expect(await listAmountsDue(clinic, [overdueInvoice, invoice])).toEqual([
      '0.00',
      '400.00',
    ]);
  });

  it('leave the overdue amount when it is not selected', async () => {
    const invoice = await getCheckoutInvoice({ payments: buildCash('900') });

    expect(await listAmountsDue(clinic, [overdueInvoice, invoice])).toEqual([
      '4500.00',
      '0.00',
    ]);
  });
});

it("covers only the selected instalment of an invoice before today's work", async () => {
  const plan = await createIssuedInvoice(clinic, { patientId });
  await putInstalments(clinic, plan, ['100', '100', '100']);

  const invoice = await getCheckoutInvoice({
    dues: [{ invoiceId: plan.id, instalmentNumber: 1 }],
    payments: buildCash('1000'),
  });

  expect(await listAmountsDue(clinic, [plan, invoice])).toEqual([
    '200.00',
    '0.00',
  ]);
});

it("uses the patient's credit before the payment", async () => {
  await postPatientPayment(clinic, patientId, { amount: '500' });

  const response = await checkOut({ lines, payments: buildCash('400') });

  expect(response.body.account).toMatchObject({
    amountDue: '0.00',
    credit: '0.00',
  });
});

describe('a deposit', () => {
  it('covers the amount that is applied', async () => {
    await createTestDeposit(clinic, patientId, '5000');

    const response = await checkOut({ lines, depositAmount: '900' });

    expect(response.body.account).toMatchObject({
      amountDue: '0.00',
      deposit: '4100.00',
    });
  });

  it.each([
    ['500', 'exceeds_deposit'],
    ['5000', 'exceeds_amount_due'],
  ])('of %s gives %s when 901 is applied', async (deposit, code) => {
    await createTestDeposit(clinic, patientId, deposit);

    const response = await checkOut({ lines, depositAmount: '901' });

    expect(response.body.errors).toEqual([{ field: 'depositAmount', code }]);
  });
});
