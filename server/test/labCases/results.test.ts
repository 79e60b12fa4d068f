import { beforeEach, expect, it } from 'vitest';
import { createTestClinic } from '../support/accounts.js';
import { readBody, sendConcurrently } from '../support/client.js';
import { uploadTestFile } from '../support/files.js';
import {
  createTestLabCase,
  createTestPartner,
  getLabCase,
} from '../support/labCases.js';
import { listNotificationCodes } from '../support/notifications.js';

let clinic;
let lab;
let labCase;
let casePath;

beforeEach(async () => {
  clinic = await createTestClinic();
  lab = await createTestPartner();
  labCase = await createTestLabCase(clinic, lab);
  casePath = `/lab-cases/${labCase.id}`;
});

async function returnResult(name = 'scan.png') {
  const file = await uploadTestFile(lab, { name });
  await readBody(lab.put(`${casePath}/results`, { fileIds: [file.id] }));
  return file;
}

function saveResults() {
  return readBody(clinic.post(`${casePath}/results/save`));
}

async function listHealthFiles() {
  const { files } = await readBody(
    clinic.get(`/patients/${labCase.patientId}/health-file`),
  );
  return files;
}

it('shows the clinic a result as unsaved', async () => {
  const file = await returnResult();

  expect(await getLabCase(clinic, labCase)).toMatchObject({
    results: [file],
    hasUnsavedResults: true,
  });
});

it('notifies the clinic of a result', async () => {
  await returnResult();

  expect(await listNotificationCodes(clinic.user)).toEqual([
    'case_results_added',
  ]);
});

it('returns 403 when the clinic sets results', async () => {
  const response = await clinic.put(`${casePath}/results`, { fileIds: [] });

  expect(response.status).toBe(403);
});

it('saves a result to the health file once for simultaneous requests', async () => {
  await returnResult();

  await sendConcurrently(5, saveResults);

  expect(await listHealthFiles()).toMatchObject([{ name: 'scan.png' }]);
});

it('keeps the saved copy when the provider removes the result', async () => {
  await returnResult();
  await saveResults();

  await readBody(lab.put(`${casePath}/results`, { fileIds: [] }));

  expect(await listHealthFiles()).toHaveLength(1);
});

it('offers a result again after its copy is removed from the health file', async () => {
  await returnResult();
  await saveResults();
  const [copy] = await listHealthFiles();

  await readBody(
    clinic.delete(
      `/patients/${labCase.patientId}/health-file/files/${copy.id}`,
    ),
  );

  expect(await getLabCase(clinic, labCase)).toMatchObject({
    hasUnsavedResults: true,
  });
});
