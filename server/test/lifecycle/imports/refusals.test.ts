import { expect, it } from 'vitest';
import {
  MAX_IMPORT_FILE_SIZE,
  MAX_ROW_COUNT,
} from '../../../src/lifecycle/imports/limits.js';
import { addTestMember, createTestClinic } from '../../support/accounts.js';
import { PDF_CONTENT, uploadTestFile } from '../../support/files.js';
import { PATIENT_LIST, postImport } from '../../support/imports.js';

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
    PATIENT_LIST,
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

  expect((await postImport(dentist, PATIENT_LIST)).status).toBe(403);
});
