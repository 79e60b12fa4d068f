import { readdir, rm } from 'node:fs/promises';
import { beforeAll, describe, expect, it } from 'vitest';
import { createContext } from '../../../src/context.js';
import { getFileDirectory } from '../../../src/platform/files/fileStorage.js';
import { createTestClinic } from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import { createTestPatient } from '../../support/clinicRecords.js';
import {
  downloadExport,
  exportTable,
  readTable,
} from '../../support/exports.js';
import { PDF_CONTENT, uploadTestFile } from '../../support/files.js';
import { attachTestFile } from '../../support/patientRecords.js';
import { dependencies } from '../../support/server.js';

const REPORT = { name: 'تقرير.pdf', content: PDF_CONTENT };

it('includes an attached file at the path that files.csv gives', async () => {
  const clinic = await createTestClinic();
  await attachTestFile(clinic, await createTestPatient(clinic), REPORT);

  const archive = await downloadExport(clinic);

  const [{ path }] = readTable(archive, 'files');
  expect(archive[path]).toEqual(PDF_CONTENT);
});

it('omits an upload that no record refers to', async () => {
  const clinic = await createTestClinic();
  await uploadTestFile(clinic, REPORT);

  expect(await exportTable(clinic, 'files')).toEqual([]);
});

describe('with a file whose content is missing', () => {
  let clinic;
  let file;

  beforeAll(async () => {
    clinic = await createTestClinic();
    const patient = await createTestPatient(clinic);
    await attachTestFile(clinic, patient);
    file = await attachTestFile(clinic, patient, REPORT);
    await rm(getFileDirectory(createContext(dependencies), file.id), {
      recursive: true,
    });
  });

  it('lists it in missing_files.csv', async () => {
    expect(await exportTable(clinic, 'missing_files')).toEqual([
      { path: `files/${file.id}/${REPORT.name}` },
    ]);
  });

  it('names it in the summary', async () => {
    expect(await readBody(clinic.get('/export/summary'))).toMatchObject({
      fileCount: 2,
      missingFileCount: 1,
      missingFileNames: [REPORT.name],
    });
  });
});

it('leaves no CSV file on the server', async () => {
  await downloadExport(await createTestClinic());

  const paths = await readdir(dependencies.config.FILE_DIRECTORY, {
    recursive: true,
  });
  expect(paths.filter(path => path.endsWith('.csv'))).toEqual([]);
});
