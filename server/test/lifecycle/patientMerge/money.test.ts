import { beforeEach, describe, expect, it } from 'vitest';
import { createTestClinic } from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import {
  createIssuedInvoice,
  createTestPatient,
} from '../../support/clinicRecords.js';
import {
  createInvoiceWithPayment,
  createTestDeposit,
  getMonthlyReport,
  getPatientAccount,
  postPatientPayment,
} from '../../support/money.js';
import { mergeTestPatients } from '../../support/patientMerge.js';
import { clock, START_TIME } from '../../support/server.js';

let clinic;
let patient;
let duplicate;

beforeEach(async () => {
  clinic = await createTestClinic();
  patient = await createTestPatient(clinic);
  duplicate = await createTestPatient(clinic);
});

describe('with dues on both files and a deposit', () => {
  beforeEach(async () => {
    for (const { id } of [patient, duplicate]) {
      await createInvoiceWithPayment(clinic, {
        patientId: id,
        total: '300',
        paid: '100',
      });
    }
    await createTestDeposit(clinic, duplicate.id, '50');
  });

  it('adds the accounts together', async () => {
    await mergeTestPatients(clinic, patient, duplicate);

    expect(await getPatientAccount(clinic, patient.id)).toMatchObject({
      amountDue: '400.00',
      deposit: '50.00',
    });
  });

  it('leaves the monthly report unchanged', async () => {
    const expectedReport = await getMonthlyReport(clinic);

    await mergeTestPatients(clinic, patient, duplicate);

    expect(await getMonthlyReport(clinic)).toEqual(expectedReport);
  });
});

describe("with last month's dues on one file and credit on the other", () => {
  beforeEach(async () => {
    clock.setTime('2027-01-10T10:00:00Z');
    await createIssuedInvoice(clinic, { patientId: patient.id, total: '300' });
    await readBody(postPatientPayment(clinic, duplicate.id, { amount: '100' }));
    clock.setTime(START_TIME);
  });

  it('covers the dues with the credit', async () => {
    await mergeTestPatients(clinic, patient, duplicate);

    expect(await getPatientAccount(clinic, patient.id)).toMatchObject({
      amountDue: '200.00',
      credit: '0.00',
    });
  });

  it("lowers this month's Outstanding by the credit, and changes nothing else in its report", async () => {
    const report = await getMonthlyReport(clinic);

    await mergeTestPatients(clinic, patient, duplicate);

    expect(await getMonthlyReport(clinic)).toEqual({
      ...report,
      outstanding: '200.00',
    });
  });

  it("leaves last month's report unchanged", async () => {
    const expectedReport = await getMonthlyReport(clinic, '2027-01');

    await mergeTestPatients(clinic, patient, duplicate);

    expect(await getMonthlyReport(clinic, '2027-01')).toEqual(expectedReport);
  });
});
