import { expect, it } from 'vitest';
import { createTestClinic } from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import { PDF_CONTENT } from '../../support/files.js';
import {
  cleanUpAfter,
  createTestImport,
  importPatients,
  PATIENT_LIST,
  postImport,
} from '../../support/imports.js';
import { clock, queryDatabase } from '../../support/server.js';

function listFiles({ id }) {
  return queryDatabase('SELECT id FROM files WHERE organisation_id = $1', [id]);
}

it('deletes the file when the import completes', async () => {
  const clinic = await createTestClinic();

  await importPatients(clinic, PATIENT_LIST);

  expect(await listFiles(clinic)).toEqual([]);
});

it('deletes a refused file immediately', async () => {
  const clinic = await createTestClinic();

  await postImport(clinic, PDF_CONTENT);

  expect(await listFiles(clinic)).toEqual([]);
});

it('deletes the file with its import', async () => {
  const clinic = await createTestClinic();
  const { id } = await createTestImport(clinic, PATIENT_LIST);

  await readBody(clinic.delete(`/imports/${id}`));

  expect(await listFiles(clinic)).toEqual([]);
});

it('deletes the file and the problems of an abandoned import after two hours', async () => {
  const clinic = await createTestClinic();
  const { id } = await createTestImport(clinic, PATIENT_LIST);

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
  const { id } = await createTestImport(clinic, PATIENT_LIST);

  clock.advanceTime({ hours: 2 });

  expect((await clinic.get(`/imports/${id}/problems`)).status).toBe(404);
});
