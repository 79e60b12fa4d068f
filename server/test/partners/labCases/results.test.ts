import { beforeEach, expect, it } from 'vitest';
import { createTestClinic } from '../../support/accounts.js';
import { readBody, sendConcurrently } from '../../support/client.js';
import { uploadTestFile } from '../../support/files.js';
import {
  createTestLabCase,
  createTestPartner,
  getLabCase,
} from '../../support/labCases.js';
import { listNotificationCodes } from '../../support/notifications.js';
import { clock } from '../../support/server.js';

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
  await readBody(lab.post(`${casePath}/results`, { fileId: file.id }));
  return file;
}

function saveResults() {
  return readBody(clinic.post(`${casePath}/save-results`));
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

it('notifies the clinic of a second result that follows at once', async () => {
  await returnResult();

  await returnResult('report.png');

  expect(await listNotificationCodes(clinic.user)).toEqual([
    'case_results_added',
    'case_results_added',
  ]);
});

it.each([
  [1, 1],
  [3, 2],
])(
  'for two results %i minutes apart adds %i events to the timeline',
  async (minutes, expectedCount) => {
    await returnResult();
    clock.advanceTime({ minutes });

    await returnResult('report.png');

    const { events } = await getLabCase(clinic, labCase);
    expect(events.filter(({ type }) => type === 'results_added')).toHaveLength(
      expectedCount,
    );
  },
);

it('notifies the clinic of a removed result', async () => {
  const file = await returnResult();

  await readBody(lab.delete(`${casePath}/results/${file.id}`));

  expect(await listNotificationCodes(clinic.user)).toContain(
    'case_result_removed',
  );
});

it("returns 422 for another organisation's file", async () => {
  const file = await uploadTestFile(clinic);

  const response = await lab.post(`${casePath}/results`, { fileId: file.id });

  expect(response.body.errors).toMatchObject([{ field: 'fileId' }]);
});

it('returns 403 when the clinic removes a result', async () => {
  const file = await returnResult();

  const response = await clinic.delete(`${casePath}/results/${file.id}`);

  expect(response.status).toBe(403);
});

it('saves a result to the health file once for concurrent requests', async () => {
  await returnResult();

  await sendConcurrently(5, saveResults);

  expect(await listHealthFiles()).toMatchObject([{ name: 'scan.png' }]);
});

it('keeps the saved copy when the provider removes the result', async () => {
  const file = await returnResult();
  await saveResults();

  await readBody(lab.delete(`${casePath}/results/${file.id}`));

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
