import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { request } from 'node:http';
import { beforeEach, expect, it } from 'vitest';
import { addTestMember, createTestClinic } from '../../support/accounts.js';
import {
  countStatuses,
  readBody,
  sendConcurrently,
} from '../../support/client.js';
import { createImage, postFile, uploadTestFile } from '../../support/files.js';
import {
  createTestLabCase,
  createTestPartner,
} from '../../support/labCases.js';
import { clock, dependencies, runJob, server } from '../../support/server.js';

const { config } = dependencies;
// The limits allow two scans per user, and three per organisation.
config.STORAGE_GB_PER_USER = 0.001;
config.STORAGE_GB_PER_ORGANISATION = 0.0014;
const SCAN = { name: 'scan.stl', content: Buffer.alloc(450_000) };

let clinic;

beforeEach(async () => {
  clinic = await createTestClinic();
});

function uploadScans(client, scanCount) {
  return sendConcurrently(scanCount, () => uploadTestFile(client, SCAN));
}

async function fillClinicStorage() {
  await uploadScans(await addTestMember(clinic, 'dentist'), 2);
  await uploadScans(clinic, 1);
}

async function countStoredOriginals() {
  const paths = await readdir(config.FILE_DIRECTORY, { recursive: true });
  return paths.filter(path => path.endsWith('original')).length;
}

it("returns 409 with the limit when a user's storage is full", async () => {
  await uploadScans(clinic.user, 2);

  const response = await postFile(clinic.user, SCAN);

  expect(response.body).toMatchObject({
    status: 409,
    code: 'user_storage_full',
    params: { maxGigabytes: 0.001 },
  });
});

it("returns 409 with the limit when an organisation's storage is full", async () => {
  await fillClinicStorage();

  const response = await postFile(clinic, SCAN);

  expect(response.body).toMatchObject({
    status: 409,
    code: 'organisation_storage_full',
    params: { maxGigabytes: 0.0014 },
  });
});

it("applies a user's limit to their uploads to a new organisation", async () => {
  await uploadScans(clinic, 2);
  const newClinic = await createTestClinic({ owner: clinic.user });

  const response = await postFile(newClinic, SCAN);

  expect(response.body.code).toBe('user_storage_full');
});

it('accepts two of eight concurrent uploads by one user', async () => {
  const responses = await sendConcurrently(8, () => postFile(clinic, SCAN));

  expect(countStatuses(responses)).toEqual({ 201: 2, 409: 6 });
});

it('accepts three of six concurrent uploads by different members', async () => {
  const members = await sendConcurrently(6, () =>
    addTestMember(clinic, 'dentist'),
  );

  const responses = await Promise.all(
    members.map(member => postFile(member, SCAN)),
  );

  expect(countStatuses(responses)).toEqual({ 201: 3, 409: 3 });
});

it('keeps no content of a refused upload', async () => {
  const initialCount = await countStoredOriginals();

  await sendConcurrently(8, () => postFile(clinic, SCAN));

  expect(await countStoredOriginals()).toBe(initialCount + 2);
});

it('refuses an upload by its Content-Length before the body is sent', async () => {
  const upload = request(`http://127.0.0.1:${server.address().port}/me/files`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${clinic.user.token}`,
      'Content-Type': 'multipart/form-data; boundary=part',
      'Content-Length': 2_000_000,
    },
    signal: AbortSignal.timeout(20_000),
  });

  upload.flushHeaders();
  const [response] = await once(upload, 'response');
  upload.destroy();

  expect(response.statusCode).toBe(409);
});

it('counts the photo and the thumbnail of an image', async () => {
  await uploadTestFile(clinic, { content: Buffer.alloc(1_040_000) });
  // About 200 bytes, from which a photo of 25 KB is made.
  const content = await createImage({ width: 2048, height: 2048 })
    .webp({ lossless: true })
    .toBuffer();

  const response = await postFile(clinic, { content });

  expect(response.body.code).toBe('user_storage_full');
});

it('frees the storage of deleted files', async () => {
  await uploadScans(clinic, 2);
  clock.advanceTime({ hours: 25 });
  await runJob('deleteUnreferencedFiles');

  const response = await postFile(clinic, SCAN);

  expect(response.status).toBe(201);
});

it("refuses to copy a lab's result into a full clinic", async () => {
  const lab = await createTestPartner();
  const { id } = await createTestLabCase(clinic, lab);
  const [scan] = await uploadScans(lab, 1);
  await readBody(lab.post(`/lab-cases/${id}/results`, { fileId: scan.id }));
  await fillClinicStorage();

  const response = await clinic.post(`/lab-cases/${id}/save-results`);

  expect(response.body.code).toBe('organisation_storage_full');
});
