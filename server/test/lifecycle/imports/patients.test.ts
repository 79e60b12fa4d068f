import { describe, expect, it } from 'vitest';
import { BATCH_SIZE } from '../../../src/lifecycle/imports/batches.js';
import { createTestClinic } from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import {
  createIssuedInvoice,
  createTestPatient,
} from '../../support/clinicRecords.js';
import { createTestImport, importPatients } from '../../support/imports.js';
import { getInvoice, getMonthlyReport } from '../../support/money.js';
import { listItems } from '../../support/patientView.js';
import { queryDatabase } from '../../support/server.js';

const HEADER = 'Name,Phone,Birth date,File no';

async function previewRows(clinic, ...lines) {
  const { preview } = await createTestImport(clinic, [HEADER, ...lines]);
  return preview;
}

describe('matching', () => {
  it('adds nothing when a file is imported twice', async () => {
    const clinic = await createTestClinic();
    const lines = [
      HEADER,
      'Mona,01001234567,,1',
      'Omar,,,',
      'Omar,,1990-01-01,',
      'Hany,12,,1',
    ];
    await importPatients(clinic, lines);

    await importPatients(clinic, lines);

    expect(await listItems(clinic, '/patients')).toHaveLength(4);
  });

  it('matches each of 100 patients of the same name by the birth date', async () => {
    const clinic = await createTestClinic();
    const lines = Array.from(
      { length: 100 },
      (_, index) => `Omar,,${1920 + index}-01-01,`,
    );
    await importPatients(clinic, [HEADER, ...lines]);

    const preview = await previewRows(clinic, ...lines);

    expect(preview).toMatchObject({ newCount: 0, existingCount: 100 });
  });

  it('creates separate patients for three relatives with one phone number', async () => {
    const clinic = await createTestClinic();
    await createTestPatient(clinic, { name: 'Mona', phone: '01001234567' });

    await importPatients(clinic, [
      HEADER,
      'Laila,01001234567,,',
      'Adam,01001234567,,',
    ]);

    expect(await listItems(clinic, '/patients')).toHaveLength(3);
  });

  it('recognises another spelling of a name with the same phone', async () => {
    const clinic = await createTestClinic();
    await createTestPatient(clinic, { name: 'أحمد علي', phone: '01001234567' });

    const preview = await previewRows(clinic, 'احمد على,1001234567,,');

    expect(preview).toMatchObject({ newCount: 0, existingCount: 1 });
  });

  it('recognises a name and file number after the phone has changed', async () => {
    const clinic = await createTestClinic();
    await createTestPatient(clinic, {
      name: 'Mona',
      phone: '01001234567',
      fileNumber: '7',
    });

    const preview = await previewRows(clinic, 'Mona,01117654321,,7');

    expect(preview).toMatchObject({ newCount: 0, existingCount: 1 });
  });

  it('creates separate patients for equal names and phones with different birth dates', async () => {
    const preview = await previewRows(
      await createTestClinic(),
      'Omar,01001234567,1960-01-01,',
      'Omar,01001234567,2015-01-01,',
    );

    expect(preview.newCount).toBe(2);
  });

  it('reports a row that shares only its name with a patient', async () => {
    const clinic = await createTestClinic();
    await createTestPatient(clinic, { name: 'Mona', phone: null });

    const preview = await previewRows(clinic, 'Mona,01001234567,,');

    expect(preview.firstProblems).toMatchObject([
      { code: 'same_name', isRowSkipped: true },
    ]);
  });

  it('reports a row that repeats an earlier one', async () => {
    const preview = await previewRows(
      await createTestClinic(),
      'Mona,01001234567,,',
      'MONA,1001234567,,',
    );

    expect(preview.firstProblems).toMatchObject([
      { rowNumber: 3, code: 'duplicate_row' },
    ]);
  });

  it('omits a file number that belongs to another patient', async () => {
    const clinic = await createTestClinic();
    await createTestPatient(clinic, { name: 'Mona', fileNumber: '7' });

    const preview = await previewRows(clinic, 'Omar,,,7');

    expect(preview).toMatchObject({
      firstRows: [{ isNew: true, values: { fileNumber: null } }],
      firstProblems: [{ code: 'file_number_taken', columnName: 'File no' }],
    });
  });
});

describe('an imported patient', () => {
  it('is found by the national form of the phone', async () => {
    const clinic = await createTestClinic();

    await importPatients(clinic, [HEADER, 'Mona,+966501234567,,']);

    expect(
      await listItems(clinic, '/patients', { query: '0501234567' }),
    ).toHaveLength(1);
  });

  it('has the allergies in the health file', async () => {
    const clinic = await createTestClinic();

    await importPatients(clinic, ['Name,Allergies', 'Mona,Penicillin; Latex']);

    const [{ id }] = await listItems(clinic, '/patients');
    const { allergies } = await readBody(
      clinic.get(`/patients/${id}/health-file`),
    );
    expect(allergies).toEqual(['Penicillin', 'Latex']);
  });
});

describe('opening balances', () => {
  const LIST = ['Name,Balance', 'Mona,300.5', 'Omar,0'];
  const WITH_BALANCE = { mapping: { name: 0, balance: 1 } };

  it('are not imported unless the user maps the column', async () => {
    const clinic = await createTestClinic();

    await importPatients(clinic, LIST);

    expect(await listItems(clinic, '/invoices')).toEqual([]);
  });

  it('become issued invoices', async () => {
    const clinic = await createTestClinic();

    await importPatients(clinic, LIST, WITH_BALANCE);

    const [invoice] = await listItems(clinic, '/invoices');
    expect(await getInvoice(clinic, invoice)).toMatchObject({
      patientName: 'Mona',
      status: 'issued',
      amountDue: '300.50',
      paidTotal: '0.00',
      lines: [{ description: 'Opening balance', qty: 1, unitPrice: '300.50' }],
    });
  });

  it('are invoiced once when the file is imported twice', async () => {
    const clinic = await createTestClinic();
    await importPatients(clinic, LIST, WITH_BALANCE);

    await importPatients(clinic, LIST, WITH_BALANCE);

    expect(await listItems(clinic, '/invoices')).toHaveLength(1);
  });

  it('are outstanding and add no income', async () => {
    const clinic = await createTestClinic();

    await importPatients(clinic, LIST, WITH_BALANCE);

    expect(await getMonthlyReport(clinic)).toMatchObject({
      income: '0.00',
      outstanding: '300.50',
    });
  });

  it("continue the clinic's invoice numbers without a gap", async () => {
    const clinic = await createTestClinic();
    const lines = Array.from(
      { length: BATCH_SIZE + 1 },
      (_, index) => `Mona ${index},10`,
    );

    await createIssuedInvoice(clinic);
    await importPatients(clinic, ['Name,Balance', ...lines], WITH_BALANCE);
    await createIssuedInvoice(clinic);

    const rows = await queryDatabase(
      'SELECT number FROM invoices WHERE clinic_id = $1 ORDER BY number',
      [clinic.id],
    );
    expect(rows).toEqual(
      Array.from({ length: lines.length + 2 }, (_, index) => ({
        number: index + 1,
      })),
    );
  });
});
