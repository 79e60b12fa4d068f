import { randomBytes } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { expect, it } from 'vitest';
import { createTestClinic } from '../../support/accounts.js';
import { createTestPatient } from '../../support/clinicRecords.js';
import { exportTable } from '../../support/exports.js';
import { attachTestFile } from '../../support/patientRecords.js';
import { dependencies, server } from '../../support/server.js';

// Larger than the socket buffers, so that backpressure pauses the archive.
const FILE_SIZE = 40 * 1024 * 1024;
const POLL_OPTIONS = { timeout: 20_000 };

async function listTemporaryFiles() {
  const paths = await readdir(dependencies.config.FILE_DIRECTORY, {
    recursive: true,
  });
  return paths.filter(path => path.endsWith('.csv'));
}

/** Returns the response once the server has written its last CSV file, without reading the body. */
async function startStalledDownload(clinic) {
  const file = { name: 'scan.bin', content: randomBytes(FILE_SIZE) };
  await attachTestFile(clinic, await createTestPatient(clinic), file);
  const response = await fetch(
    `http://127.0.0.1:${server.address().port}${clinic.basePath}/export`,
    {
      headers: { Authorization: `Bearer ${clinic.user.token}` },
    },
  );
  await expect
    .poll(listTemporaryFiles, POLL_OPTIONS)
    .toContainEqual(expect.stringMatching(/\/files\.csv$/));
  return response;
}

it('holds no database connection for a stalled download', async () => {
  const { pool } = dependencies;

  const response = await startStalledDownload(await createTestClinic());

  await expect
    .poll(() => pool.totalCount - pool.idleCount, POLL_OPTIONS)
    .toBe(0);
  await response.body.cancel();
});

it('removes its temporary files when the download is cancelled', async () => {
  const response = await startStalledDownload(await createTestClinic());

  await response.body.cancel();

  await expect.poll(listTemporaryFiles, POLL_OPTIONS).toEqual([]);
});

it("runs the clinic's next export once its download is cancelled", async () => {
  const clinic = await createTestClinic();
  const response = await startStalledDownload(clinic);

  await response.body.cancel();

  expect(await exportTable(clinic, 'patients')).toHaveLength(1);
});

it("runs another clinic's export during a stalled download", async () => {
  const response = await startStalledDownload(await createTestClinic());

  const rows = await exportTable(await createTestClinic(), 'organisation');

  expect(rows).toHaveLength(1);
  await response.body.cancel();
});
