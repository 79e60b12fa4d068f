import { existsSync } from 'node:fs';
import { beforeEach, expect, it } from 'vitest';
import { createContext } from '../../../src/context.js';
import { getFileDirectory } from '../../../src/platform/files/fileStorage.js';
import { addTestMember, createTestClinic } from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import { createTestPatient } from '../../support/clinicRecords.js';
import { uploadTestFile } from '../../support/files.js';
import {
  attachTestFile,
  listPatientAuditEntries,
  patchHealthFile,
} from '../../support/patientRecords.js';
import { dependencies } from '../../support/server.js';

let clinic;
let patient;
let file;

beforeEach(async () => {
  clinic = await createTestClinic();
  patient = await createTestPatient(clinic);
  file = await attachTestFile(clinic, patient);
});

function postAttachment(fileId) {
  return clinic.post(`/patients/${patient.id}/health-file/files`, { fileId });
}

function isFileOnDisk() {
  return existsSync(getFileDirectory(createContext(dependencies), file.id));
}

it('lists a file once when it is attached twice', async () => {
  const response = await postAttachment(file.id);

  expect(response.body.files).toMatchObject([{ id: file.id, isImage: true }]);
});

it('does not make an edit in progress stale', async () => {
  const response = await patchHealthFile(clinic, patient, {
    version: 0,
    allergies: [],
  });

  expect(response.status).toBe(200);
});

it('serves a thumbnail to staff', async () => {
  const staff = await addTestMember(clinic, 'staff');

  const response = await staff.get(file.path, { variant: 'thumbnail' });

  expect(response.type).toBe('image/jpeg');
});

it('audits a download as a read of the health file', async () => {
  const staff = await addTestMember(clinic, 'staff');

  await readBody(staff.get(file.path));

  const [latestEntry] = await listPatientAuditEntries(clinic, patient);
  expect(latestEntry).toMatchObject({
    action: 'health_file_read',
    actorUserId: staff.user.id,
  });
});

it("returns 422 for another clinic's upload", async () => {
  const otherFile = await uploadTestFile(await createTestClinic());

  const response = await postAttachment(otherFile.id);

  expect(response.body.errors).toEqual([
    { field: 'fileId', code: 'file_not_found' },
  ]);
});

it.each(['get', 'delete'])(
  'returns 404 for a %s by another clinic',
  async method => {
    const otherClinic = await createTestClinic();

    const response = await otherClinic[method](file.path);

    expect(response.status).toBe(404);
  },
);

it('removes a deleted file from the disk', async () => {
  await readBody(clinic.delete(file.path));

  expect(isFileOnDisk()).toBe(false);
});

it("removes a deleted patient's file from the disk", async () => {
  await readBody(clinic.delete(`/patients/${patient.id}`));

  expect(isFileOnDisk()).toBe(false);
});

it("keeps a file that is in another patient's health file too", async () => {
  const sibling = await createTestPatient(clinic);
  await readBody(
    clinic.post(`/patients/${sibling.id}/health-file/files`, {
      fileId: file.id,
    }),
  );

  await readBody(clinic.delete(file.path));

  expect(isFileOnDisk()).toBe(true);
});
