import { beforeEach, describe, expect, it } from 'vitest';
import { addTestMember, createTestClinic } from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import {
  createIssuedInvoice,
  createTestAppointment,
  createTestPatient,
  createTestPayment,
  getCairoInstant,
} from '../../support/clinicRecords.js';
import { FAMILY_PHONE, putInstalments } from '../../support/money.js';
import {
  createTestPlanItem,
  createTestPriceListItem,
  invoicePlanItem,
} from '../../support/patientRecords.js';
import { clock, START_TIME } from '../../support/server.js';

const LAST_MONTH = getCairoInstant('10:00', '2027-01-10');

let clinic;
let patient;

beforeEach(async () => {
  clinic = await createTestClinic();
  patient = await createTestPatient(clinic, { phone: FAMILY_PHONE });
  await createTestPriceListItem(clinic, {
    procedure: 'Root canal',
    price: '2500',
  });
});

async function getOffer(reason) {
  const { id } = await createTestAppointment(clinic, {
    patientId: patient.id,
    reason,
  });
  return readBody(clinic.get(`/appointments/${id}/checkout`));
}

async function getAccountDues() {
  const { dues } = await readBody(
    clinic.get(`/patients/${patient.id}/checkout`),
  );
  return dues;
}

describe("the appointment's reason", () => {
  it('is selected with its listed price', async () => {
    expect((await getOffer('root canal')).suggestedLines).toMatchObject([
      { price: '2500.00', isSelected: true },
    ]);
  });

  it('is selected without a price when there is nothing else to pay', async () => {
    expect((await getOffer('Toothache')).suggestedLines).toMatchObject([
      { price: null, isSelected: true },
    ]);
  });

  it('is replaced by a plan item for the same procedure', async () => {
    const item = await createTestPlanItem(clinic, patient, {
      procedure: 'Root canal',
    });

    expect((await getOffer('Root canal')).suggestedLines).toMatchObject([
      { planItemId: item.id, isSelected: true },
    ]);
  });
});

describe('a done plan item', () => {
  it("is selected in place of an unpriced reason when it was done on the visit's day", async () => {
    const item = await createTestPlanItem(clinic, patient, { status: 'done' });

    expect((await getOffer('Toothache')).suggestedLines).toMatchObject([
      { procedure: 'Toothache', isSelected: false },
      { planItemId: item.id, isSelected: true },
    ]);
  });

  it('is offered unselected when it was done earlier', async () => {
    clock.setTime(LAST_MONTH);
    const item = await createTestPlanItem(clinic, patient, { status: 'done' });
    clock.setTime(START_TIME);

    expect((await getOffer('Toothache')).suggestedLines[1]).toMatchObject({
      planItemId: item.id,
      isSelected: false,
    });
  });

  it("names the dentist who did it, who need not be the visit's", async () => {
    const dentist = await addTestMember(clinic, 'dentist');
    await createTestPlanItem(dentist, patient, { status: 'done' });

    expect((await getOffer('Toothache')).suggestedLines).toMatchObject([
      { performerName: null },
      { performerName: 'Dr. Salma Nour' },
    ]);
  });

  it('is not offered once it is on an invoice', async () => {
    await invoicePlanItem(
      clinic,
      await createTestPlanItem(clinic, patient, { status: 'done' }),
    );

    expect((await getOffer('Toothache')).suggestedLines).toMatchObject([
      { planItemId: null },
    ]);
  });
});

describe('a root canal that was invoiced from the plan', () => {
  let invoice;

  beforeEach(async () => {
    const item = await createTestPlanItem(clinic, patient, {
      procedure: 'Root canal',
      price: '2500',
    });
    invoice = await invoicePlanItem(clinic, item);
  });

  it('offers the 70 that is still due, and is not billed again', async () => {
    await clinic.post(`/invoices/${invoice.id}/issue`);
    await createTestPayment(clinic, invoice, { amount: '2430' });

    expect(await getOffer('Root canal')).toMatchObject({
      suggestedLines: [{ isInvoiced: true, isSelected: false }],
      dues: [{ invoiceId: invoice.id, amount: '70.00', isSelected: true }],
    });
  });

  it('is named while it is a draft', async () => {
    expect((await getOffer('Root canal')).draftInvoiceId).toBe(invoice.id);
  });
});

describe('instalments due in January, February and March', () => {
  let invoice;

  beforeEach(async () => {
    invoice = await createIssuedInvoice(clinic, { patientId: patient.id });
    await putInstalments(clinic, invoice, ['100', '100', '100']);
  });

  it('are selected up to today', async () => {
    expect(await getAccountDues()).toMatchObject([
      { instalmentNumber: 1, instalmentCount: 3, isSelected: true },
      { instalmentNumber: 2, instalmentCount: 3, isSelected: true },
    ]);
  });

  it("select March's when there is nothing else to pay", async () => {
    await createTestPayment(clinic, invoice, { amount: '200' });

    expect(await getAccountDues()).toMatchObject([
      { instalmentNumber: 3, isSelected: true },
    ]);
  });

  it("leave March's unselected beside the work of a visit", async () => {
    await createTestPayment(clinic, invoice, { amount: '200' });

    expect((await getOffer('Root canal')).dues).toMatchObject([
      { instalmentNumber: 3, isSelected: false },
    ]);
  });
});

it('offers the dues of a patient with the same phone number, unselected', async () => {
  const relative = await createTestPatient(clinic, {
    name: 'Laila Saleh',
    phone: FAMILY_PHONE,
  });
  await createIssuedInvoice(clinic, { patientId: relative.id });

  expect(await getAccountDues()).toMatchObject([
    { patientName: 'Laila Saleh', isSelected: false },
  ]);
});

it("offers nothing of another clinic's patient with the same phone number", async () => {
  const otherClinic = await createTestClinic();
  const { id: patientId } = await createTestPatient(otherClinic, {
    phone: FAMILY_PHONE,
  });
  await createIssuedInvoice(otherClinic, { patientId });

  expect(await getAccountDues()).toEqual([]);
});
