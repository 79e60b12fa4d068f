import '../../isolation/support/inProcessParser.js';
import { beforeEach, describe, expect, it } from 'vitest';
import { createTestClinic } from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import {
  createIssuedInvoice,
  createTestPatient,
} from '../../support/clinicRecords.js';
import { createTestImport, importPatients } from '../../support/imports.js';
import { patchHealthFile } from '../../support/patientRecords.js';
import { listItems } from '../../support/patientView.js';

const PHONE = '01001234567';

let clinic;

beforeEach(async () => {
  clinic = await createTestClinic();
});

async function listPatientDetails() {
  const patients = await listItems(clinic, '/patients');
  return Promise.all(
    patients.map(({ id }) => readBody(clinic.get(`/patients/${id}`))),
  );
}

describe('repeated rows', () => {
  it.each([
    ['None', 'Sulfa', ['Sulfa']],
    ['Sulfa', 'None', ['Sulfa']],
    ['Latex; sulfa', 'Sulfa; Iodine', ['Latex', 'sulfa', 'Iodine']],
    ['', 'None', []],
  ])(
    'combine the allergies "%s" and "%s"',
    async (first, second, allergies) => {
      await importPatients(clinic, [
        'Name,Phone,Allergies',
        `Mona,${PHONE},${first}`,
        `Mona,${PHONE},${second}`,
      ]);

      expect(await listPatientDetails()).toMatchObject([{ allergies }]);
    },
  );

  it('fill empty values and keep the others', async () => {
    await importPatients(clinic, [
      'Name,Phone,Address,File no',
      `Mona,${PHONE},Giza,`,
      `Mona,${PHONE},Maadi,7`,
    ]);

    expect(await listPatientDetails()).toMatchObject([
      { address: 'Giza', fileNumber: '7' },
    ]);
  });

  it('are listed in the preview with their differences', async () => {
    const { preview } = await createTestImport(clinic, [
      'Name,Phone,Address,File no',
      `Mona,${PHONE},Giza,`,
      `Mona,${PHONE},Maadi,7`,
    ]);

    expect(preview).toMatchObject({
      newCount: 1,
      combinedCount: 1,
      skippedCount: 0,
      firstProblems: [
        { rowNumber: 3, code: 'combined_row', isRowSkipped: false },
        {
          rowNumber: 3,
          code: 'value_differs',
          columnName: 'Address',
          value: 'Maadi',
        },
      ],
    });
  });

  it('are separate patients once their birth dates differ', async () => {
    const { preview } = await createTestImport(clinic, [
      'Name,Phone,DOB',
      `Omar,${PHONE},`,
      `Omar,${PHONE},1960-01-01`,
      `Omar,${PHONE},2015-01-01`,
    ]);

    expect(preview.newCount).toBe(2);
  });
});

describe('a later import', () => {
  const BALANCE_LIST = ['Name,Phone,Balance', `Mona,${PHONE},300`];
  const WITH_BALANCE = { mapping: { name: 0, phone: 1, balance: 2 } };
  let patient;

  beforeEach(async () => {
    patient = await createTestPatient(clinic, {
      name: 'Mona',
      phone: PHONE,
      address: 'Giza',
      age: 36,
    });
  });

  it.each([
    [[], 'Sulfa', ['Sulfa']],
    [['Latex'], 'Sulfa', ['Latex', 'Sulfa']],
    [['Latex'], 'None', ['Latex']],
  ])(
    'adds to the allergies %j from "%s"',
    async (savedAllergies, cell, allergies) => {
      await readBody(
        patchHealthFile(clinic, patient, {
          allergies: savedAllergies,
          medications: ['Warfarin'],
        }),
      );

      await importPatients(clinic, [
        'Name,Phone,Allergies',
        `Mona,${PHONE},${cell}`,
      ]);

      expect(await listPatientDetails()).toMatchObject([
        { allergies, medications: ['Warfarin'] },
      ]);
    },
  );

  it('leaves the allergies unasked when it adds a condition', async () => {
    await readBody(
      patchHealthFile(clinic, patient, { conditions: ['Asthma'] }),
    );

    await importPatients(clinic, [
      'Name,Phone,Conditions',
      `Mona,${PHONE},Diabetes`,
    ]);

    expect(await listPatientDetails()).toMatchObject([
      { allergies: null, conditions: ['Asthma', 'Diabetes'] },
    ]);
  });

  it('fills empty values and keeps the others', async () => {
    await importPatients(clinic, [
      'Name,Phone,Address,DOB',
      `Mona,${PHONE},Maadi,1990-05-06`,
    ]);

    expect(await listPatientDetails()).toMatchObject([
      { address: 'Giza', birthDate: '1990-05-06' },
    ]);
  });

  it('previews the update and the differences', async () => {
    const { preview } = await createTestImport(clinic, [
      'Name,Phone,Address,Sex',
      `Mona,${PHONE},Maadi,F`,
    ]);

    expect(preview).toMatchObject({
      updatedCount: 1,
      firstProblems: [{ code: 'value_differs', value: 'Maadi' }],
    });
  });

  it("does not fill in another patient's file number", async () => {
    await createTestPatient(clinic, { name: 'Omar', fileNumber: '7' });

    const { preview } = await createTestImport(clinic, [
      'Name,Phone,File no',
      `Mona,${PHONE},7`,
    ]);

    expect(preview).toMatchObject({
      updatedCount: 0,
      firstProblems: [{ code: 'file_number_taken' }],
    });
  });

  it('reports the allergy of a row that shares only the name', async () => {
    const { preview } = await createTestImport(clinic, [
      'Name,Allergies',
      'Mona,Sulfa',
    ]);

    expect(preview.firstProblems).toMatchObject([
      { code: 'same_name' },
      { code: 'allergy_not_saved', value: 'Sulfa' },
    ]);
  });

  it.each([
    ['no payment', undefined, { amountDue: '300.00' }],
    ['credit', { isDeposit: false }, { amountDue: '200.00', credit: '0.00' }],
    [
      'a deposit',
      { isDeposit: true },
      { amountDue: '300.00', deposit: '100.00' },
    ],
  ])(
    'adds an opening balance for a patient with %s',
    async (_title, payment, expectedAccount) => {
      const path = `/patients/${patient.id}`;
      if (payment) {
        await readBody(
          clinic.post(`${path}/payments`, {
            amount: '100',
            method: 'cash',
            ...payment,
          }),
        );
      }

      await importPatients(clinic, BALANCE_LIST, WITH_BALANCE);

      expect(await readBody(clinic.get(`${path}/account`))).toMatchObject(
        expectedAccount,
      );
    },
  );

  it('reports the balance of a patient who has an invoice', async () => {
    await createIssuedInvoice(clinic, { patientId: patient.id, total: '50' });

    const { preview } = await importPatients(
      clinic,
      BALANCE_LIST,
      WITH_BALANCE,
    );

    expect(preview.firstProblems).toMatchObject([
      { code: 'value_differs', columnName: 'Balance' },
    ]);
    expect(await listItems(clinic, '/invoices')).toHaveLength(1);
  });
});
