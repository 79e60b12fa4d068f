import { existsSync } from 'node:fs';
import { utimes } from 'node:fs/promises';
import { beforeEach, expect, it } from 'vitest';
import { createContext } from '../../../src/context.js';
import { prepareFileDirectory } from '../../../src/platform/files/files.service.js';
import {
  createTemporaryDirectory,
  getFileDirectory,
} from '../../../src/platform/files/fileStorage.js';
import { createTestClinic } from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import { createTestPatient } from '../../support/clinicRecords.js';
import {
  deleteOrganisation,
  filterStoredFileIds,
  runErasureJobs,
} from '../../support/deletion.js';
import { attachTestFile } from '../../support/patientRecords.js';
import {
  clock,
  dependencies,
  queryDatabase,
  runJob,
} from '../../support/server.js';

let clinic;
let patient;
let file;

async function isOnDisk({ id }) {
  return (await filterStoredFileIds([id])).length > 0;
}

function runDailyJobAfter(duration) {
  clock.advanceTime(duration);
  return runJob('removeOrphanedFileContent');
}

/** Returns a function that inserts the file's row again, as the restore of a dump does. */
async function dumpFileRow({ id }) {
  const [{ row }] = await queryDatabase(
    'SELECT to_json(files) AS row FROM files WHERE id = $1',
    [id],
  );
  return () =>
    queryDatabase(
      'INSERT INTO files SELECT * FROM json_populate_record(NULL::files, $1)',
      [row],
    );
}

function setModificationTime(path) {
  return utimes(path, clock.now(), clock.now());
}

beforeEach(async () => {
  clinic = await createTestClinic();
  patient = await createTestPatient(clinic);
  file = await attachTestFile(clinic, patient);
});

it.each([
  [30, true],
  [31, false],
])(
  'after %i days, a removed attachment is on disk: %s',
  async (days, expectedValue) => {
    await readBody(clinic.delete(file.path));

    await runDailyJobAfter({ days });

    expect(await isOnDisk(file)).toBe(expectedValue);
  },
);

it('serves a file again after the restore of a dump that predates its removal', async () => {
  const restoreRow = await dumpFileRow(file);
  await readBody(clinic.delete(file.path));
  await restoreRow();

  await prepareFileDirectory(createContext(dependencies));

  expect((await clinic.get(`/files/${file.id}`)).status).toBe(200);
});

it('serves a file again after the daily job ran on an older copy of the database', async () => {
  const context = createContext(dependencies);
  const restoreRow = await dumpFileRow(file);
  await setModificationTime(getFileDirectory(context, file.id));
  await queryDatabase(
    'DELETE FROM health_file_attachments WHERE file_id = $1',
    [file.id],
  );
  await queryDatabase('DELETE FROM files WHERE id = $1', [file.id]);
  await runDailyJobAfter({ days: 2 });
  await restoreRow();

  await prepareFileDirectory(context);

  expect((await clinic.get(`/files/${file.id}`)).status).toBe(200);
});

it("erases a deleted patient's attachment at once", async () => {
  await readBody(clinic.delete(`/patients/${patient.id}`));

  expect(await isOnDisk(file)).toBe(false);
});

it('erases a quarantined attachment with its patient', async () => {
  await readBody(clinic.delete(file.path));
  clock.advanceTime({ days: 3 });

  await readBody(clinic.delete(`/patients/${patient.id}`));

  expect(await isOnDisk(file)).toBe(false);
});

it('erases a quarantined attachment with its clinic', async () => {
  await readBody(clinic.delete(file.path));
  await deleteOrganisation(clinic);

  await runErasureJobs();

  expect(await isOnDisk(file)).toBe(false);
});

it('keeps a quarantined attachment when another clinic deletes a patient', async () => {
  await readBody(clinic.delete(file.path));
  const otherClinic = await createTestClinic();
  const otherPatient = await createTestPatient(otherClinic);

  await readBody(otherClinic.delete(`/patients/${otherPatient.id}`));

  expect(await isOnDisk(file)).toBe(true);
});

it('removes a temporary directory that a crash left behind', async () => {
  const path = await createTemporaryDirectory(createContext(dependencies));
  await setModificationTime(path);

  await runDailyJobAfter({ hours: 25 });

  expect(existsSync(path)).toBe(false);
});
