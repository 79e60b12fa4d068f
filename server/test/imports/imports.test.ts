import { describe, expect, it } from 'vitest';
import {
  MAX_IMPORT_FILE_SIZE,
  MAX_ROW_COUNT,
} from '../../src/modules/imports/limits.js';
import { addTestMember, createTestClinic } from '../support/accounts.js';
import {
  countStatuses,
  readBody,
  sendConcurrently,
} from '../support/client.js';
import { PDF_CONTENT, uploadTestFile } from '../support/files.js';
import {
  createTestImport,
  finishImport,
  getImport,
  getRun,
  importPatients,
  postImport,
  postStart,
} from '../support/imports.js';
import { buildWorkbook } from '../support/parser.js';
import { listItems } from '../support/patientView.js';
import { clock, queryDatabase, runJob } from '../support/server.js';

const LIST = ['Name,Phone', 'Mona Hassan,01001234567', 'Omar Saleh,=1+1'];
const AMBIGUOUS_LIST = ['Name,DOB', 'Mona Hassan,05/06/1990'];

function listFiles({ id }) {
  return queryDatabase('SELECT id FROM files WHERE organisation_id = $1', [id]);
}

async function startTestImport(clinic) {
  const listImport = await createTestImport(clinic, LIST);
  await readBody(postStart(clinic, listImport));
  return listImport;
}

function cleanUpAfter(duration) {
  clock.advanceTime(duration);
  return runJob('cleanUpImports');
}

describe('the preview', () => {
  it('shows the first rows, the counts and the problems', async () => {
    const { preview } = await createTestImport(await createTestClinic(), LIST);

    expect(preview).toMatchObject({
      layout: { mapping: { name: 0, phone: 1 } },
      newCount: 2,
      existingCount: 0,
      problemRowCount: 1,
      firstRows: [
        { values: { phone: '+201001234567' } },
        { values: { phone: null } },
      ],
      firstProblems: [
        { rowNumber: 3, columnName: 'Phone', code: 'invalid_phone' },
      ],
    });
  });

  it('saves nothing', async () => {
    const clinic = await createTestClinic();

    await createTestImport(clinic, LIST);

    expect(await listItems(clinic, '/patients')).toEqual([]);
  });

  it('recognises a workbook by its content', async () => {
    const workbook = await buildWorkbook({
      Patients: [['Name'], ['Mona Hassan']],
    });

    const { preview } = await createTestImport(
      await createTestClinic(),
      workbook,
    );

    expect(preview.newCount).toBe(1);
  });

  it('returns 422 for a mapping to a column that the file lacks', async () => {
    const clinic = await createTestClinic();
    const { id } = await createTestImport(clinic, LIST);

    const response = await clinic.patch(`/imports/${id}`, {
      mapping: { name: 2 },
    });

    expect(response.body.errors).toEqual([
      { field: 'mapping.name', code: 'invalid' },
    ]);
  });
});

describe('refusals', () => {
  it.each([
    ['a header without rows', ['Name,Phone'], 'import_no_rows'],
    ['a PDF document', PDF_CONTENT, 'import_unreadable'],
  ])('returns 422 for %s', async (_title, content, code) => {
    const response = await postImport(await createTestClinic(), content);

    expect(response.body.errors).toEqual([{ field: 'fileId', code }]);
  });

  it('returns 413 for one row more than the limit', async () => {
    const lines = ['Name', ...Array(MAX_ROW_COUNT + 1).fill('Mona')];

    const response = await postImport(await createTestClinic(), lines);

    expect(response.body).toMatchObject({
      status: 413,
      code: 'import_too_many_rows',
    });
  });

  it('returns 413 for one byte more than the limit', async () => {
    const content = Buffer.alloc(MAX_IMPORT_FILE_SIZE + 1, 'a');

    const response = await postImport(await createTestClinic(), content);

    expect(response.body).toMatchObject({
      status: 413,
      params: { maxMegabytes: 20 },
    });
  });

  it('returns 422 when a clinic imports products', async () => {
    const response = await postImport(
      await createTestClinic(),
      LIST,
      'products',
    );

    expect(response.body.errors).toEqual([{ field: 'kind', code: 'invalid' }]);
  });

  it("returns 422 for another organisation's file", async () => {
    const file = await uploadTestFile(await createTestClinic());
    const clinic = await createTestClinic();

    const response = await clinic.post('/imports', {
      kind: 'patients',
      fileId: file.id,
    });

    expect(response.body.errors).toEqual([
      { field: 'fileId', code: 'file_not_found' },
    ]);
  });

  it('returns 403 for a dentist', async () => {
    const dentist = await addTestMember(await createTestClinic(), 'dentist');

    expect((await postImport(dentist, LIST)).status).toBe(403);
  });
});

describe('the job', () => {
  it('does not start while the date order is open', async () => {
    const clinic = await createTestClinic();

    const response = await postStart(
      clinic,
      await createTestImport(clinic, AMBIGUOUS_LIST),
    );

    expect(response.body).toMatchObject({
      status: 409,
      code: 'date_order_required',
    });
  });

  it('uses the date order that the user chose', async () => {
    const clinic = await createTestClinic();

    await importPatients(clinic, AMBIGUOUS_LIST, { dateOrder: 'month_first' });

    expect(await listItems(clinic, '/patients')).toMatchObject([
      { birthDate: '1990-05-06' },
    ]);
  });

  it('starts one of two imports at a time', async () => {
    const clinic = await createTestClinic();
    const imports = await sendConcurrently(2, () =>
      createTestImport(clinic, LIST),
    );

    const responses = await sendConcurrently(6, index =>
      postStart(clinic, imports[index % 2]),
    );

    expect(countStatuses(responses)).toEqual({ 202: 1, 409: 5 });
  });

  it('saves no row when its last statement fails', async () => {
    const clinic = await createTestClinic();
    const maxInteger = 2 ** 31 - 1;
    await queryDatabase('INSERT INTO invoice_counters VALUES ($1, $2)', [
      clinic.id,
      maxInteger,
    ]);

    const { status } = await importPatients(
      clinic,
      ['Name,Balance', 'Mona,300'],
      {
        mapping: { name: 0, balance: 1 },
      },
    );

    expect([status, await listItems(clinic, '/patients')]).toEqual([
      'failed',
      [],
    ]);
  });

  it('is recorded in the audit log', async () => {
    const clinic = await createTestClinic();

    await importPatients(clinic, LIST);

    expect(
      await listItems(clinic, '/audit-log', { category: 'data' }),
    ).toMatchObject([
      { action: 'records_imported', actorUserId: clinic.user.id },
    ]);
  });

  it('saves each row once when a silent run is replaced', async () => {
    const clinic = await createTestClinic();
    const listImport = await startTestImport(clinic);
    const silentRun = runJob('runImport', await getRun(listImport));

    await cleanUpAfter({ minutes: 1 });
    await Promise.all([
      silentRun,
      runJob('runImport', await getRun(listImport)),
    ]);

    expect(await listItems(clinic, '/patients')).toHaveLength(2);
  });

  describe('after three silent runs', () => {
    async function createFailedImport(clinic) {
      const listImport = await startTestImport(clinic);
      for (let runCount = 0; runCount < 3; runCount += 1) {
        await cleanUpAfter({ minutes: 1 });
      }
      return getImport(clinic, listImport);
    }

    it('fails', async () => {
      const { status } = await createFailedImport(await createTestClinic());

      expect(status).toBe('failed');
    });

    it('can be started again', async () => {
      const clinic = await createTestClinic();

      const { status } = await finishImport(
        clinic,
        await createFailedImport(clinic),
      );

      expect(status).toBe('completed');
    });
  });
});

describe('the problem report', () => {
  it('lists the row, column and cause after the import', async () => {
    const clinic = await createTestClinic();
    const { id } = await importPatients(clinic, LIST);

    const { text } = await clinic.get(`/imports/${id}/problems`);

    expect(text.trim().split('\r\n')).toEqual([
      'Row,Column,Value,Problem,Result',
      '3,Phone,"\t=1+1",This is not a valid phone number.,Value left out',
    ]);
  });

  it('is worded in the requested language', async () => {
    const clinic = await createTestClinic();
    const { id } = await createTestImport(clinic, LIST);

    const { text } = await clinic.get(`/imports/${id}/problems`, {
      locale: 'ar',
    });

    expect(text).toContain('رقم الهاتف غير صحيح.');
  });
});

describe('retention', () => {
  it('deletes the file when the import completes', async () => {
    const clinic = await createTestClinic();

    await importPatients(clinic, LIST);

    expect(await listFiles(clinic)).toEqual([]);
  });

  it('deletes a refused file at once', async () => {
    const clinic = await createTestClinic();

    await postImport(clinic, PDF_CONTENT);

    expect(await listFiles(clinic)).toEqual([]);
  });

  it('deletes the file with its import', async () => {
    const clinic = await createTestClinic();
    const { id } = await createTestImport(clinic, LIST);

    await readBody(clinic.delete(`/imports/${id}`));

    expect(await listFiles(clinic)).toEqual([]);
  });

  it('deletes the file and the problems of an abandoned import after two hours', async () => {
    const clinic = await createTestClinic();
    const { id } = await createTestImport(clinic, LIST);

    await cleanUpAfter({ hours: 2 });

    expect(await listFiles(clinic)).toEqual([]);
    expect(
      await queryDatabase('SELECT FROM import_problems WHERE import_id = $1', [
        id,
      ]),
    ).toEqual([]);
  });

  it('hides an expired import before the job has deleted it', async () => {
    const clinic = await createTestClinic();
    const { id } = await createTestImport(clinic, LIST);

    clock.advanceTime({ hours: 2 });

    expect((await clinic.get(`/imports/${id}/problems`)).status).toBe(404);
  });
});
