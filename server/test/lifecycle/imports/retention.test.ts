import { expect, it } from 'vitest';
import { createTestClinic } from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import {
  filterStoredFileIds,
  listOwnedFileIds,
  listTablesContaining,
} from '../../support/deletion.js';
import { PDF_CONTENT } from '../../support/files.js';
import {
  cleanUpAfter,
  createTestImport,
  finishImport,
  importPatients,
  PATIENT_LIST,
  postImport,
} from '../../support/imports.js';
import { listItems } from '../../support/patientView.js';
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

it("keeps no copy of a completed import's file in the quarantine", async () => {
  const clinic = await createTestClinic();
  const listImport = await createTestImport(clinic, PATIENT_LIST);
  const fileIds = await listOwnedFileIds(clinic.id);

  await finishImport(clinic, listImport);

  expect(await filterStoredFileIds(fileIds)).toEqual([]);
});

it.each([
  ['name', 'Widad Barakat'],
  ['rejected phone number', 'ask her son'],
])(
  "removes a deleted patient's %s from a completed import",
  async (_title, text) => {
    const clinic = await createTestClinic();
    await importPatients(clinic, [
      'Name,Phone',
      'Widad Barakat,12 ask her son',
    ]);
    const [patient] = await listItems(clinic, '/patients');

    await readBody(clinic.delete(`/patients/${patient.id}`));

    expect(await listTablesContaining(text)).toEqual([]);
  },
);
