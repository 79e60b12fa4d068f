import { once } from 'node:events';
import { readdir, utimes } from 'node:fs/promises';
import { request } from 'node:http';
import { basename, dirname, join } from 'node:path';
import { json } from 'node:stream/consumers';
import { describe, expect, it } from 'vitest';
import { createContext } from '../../../src/context.js';
import { removeFileDirectory } from '../../../src/platform/files/fileStorage.js';
import { createTestClinic } from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import { createTestPatient } from '../../support/clinicRecords.js';
import { createImage, postFile, uploadTestFile } from '../../support/files.js';
import {
  clock,
  dependencies,
  queryDatabase,
  runJob,
  server,
} from '../../support/server.js';

const MEGABYTE = 1024 * 1024;
const { FILE_DIRECTORY } = dependencies.config;

const clinic = await createTestClinic();

/** Omits the quarantine. */
async function listStoredFileIds() {
  const paths = await readdir(FILE_DIRECTORY, { recursive: true });
  return paths
    .filter(
      path => basename(path) === 'original' && !path.startsWith('quarantine'),
    )
    .map(path => basename(dirname(path)));
}

async function createPaddedImage(size) {
  return Buffer.concat([await createImage().jpeg().toBuffer()], size);
}

/** Sends an upload up to the file's first byte, and leaves the rest to the caller. */
function startUpload() {
  const upload = request({
    host: '127.0.0.1',
    port: server.address().port,
    method: 'POST',
    path: '/me/files',
    headers: {
      Authorization: `Bearer ${clinic.user.token}`,
      'Content-Type': 'multipart/form-data; boundary=boundary',
    },
  });
  upload.write(
    '--boundary\r\nContent-Disposition: form-data; name="file"; filename="scan.zip"\r\n\r\n',
  );
  return upload;
}

describe('limits', () => {
  it('accepts an image of exactly 25 MB', async () => {
    const response = await postFile(clinic, {
      content: await createPaddedImage(25 * MEGABYTE),
    });

    expect(response.status).toBe(201);
  });

  it('returns 413 for a larger image, whatever its name', async () => {
    const response = await postFile(clinic, {
      name: 'scan.zip',
      content: await createPaddedImage(25 * MEGABYTE + 1),
    });

    expect(response.body).toMatchObject({
      status: 413,
      code: 'file_too_large',
      params: { maxMegabytes: 25 },
    });
  });

  it.each([
    [0, { size: 300 * MEGABYTE }],
    [1, { status: 413, params: { maxMegabytes: 300 } }],
  ])(
    'responds to 300 MB plus %i bytes with %j',
    async (extraByteCount, expectedBody) => {
      const upload = startUpload();
      const chunk = Buffer.alloc(MEGABYTE);
      for (let index = 0; index < 300; index += 1) {
        upload.write(chunk);
      }
      upload.write(Buffer.alloc(extraByteCount));

      const [response] = await once(
        upload.end('\r\n--boundary--\r\n'),
        'response',
      );

      expect(await json(response)).toMatchObject(expectedBody);
    },
  );

  it('returns 422 for an empty file', async () => {
    const response = await postFile(clinic, { content: Buffer.alloc(0) });

    expect(response.body.errors).toEqual([
      { field: 'file', code: 'empty_file' },
    ]);
  });

  it('returns 422 for a body without a file', async () => {
    const response = await clinic.post('/files', {});

    expect(response.body.errors).toEqual([{ field: 'file', code: 'required' }]);
  });

  it('returns 400 for a form without its closing boundary', async () => {
    const [response] = await once(startUpload().end('content'), 'response');

    expect(await json(response)).toMatchObject({ status: 400 });
  });
});

describe('removal', () => {
  it('stores nothing from an aborted upload', async () => {
    const previousIds = await listStoredFileIds();
    const upload = startUpload();
    upload.write(Buffer.alloc(MEGABYTE));
    await expect
      .poll(listStoredFileIds, { timeout: 5000 })
      .toHaveLength(previousIds.length + 1);

    await once(upload.destroy(), 'error');

    await expect
      .poll(listStoredFileIds, { timeout: 5000 })
      .toEqual(previousIds);
  });

  it.each([
    [23, true],
    [25, false],
  ])(
    'after %i hours, an unattached file is stored: %s',
    async (hours, isStored) => {
      const file = await uploadTestFile(clinic);
      clock.advanceTime({ hours });

      await runJob('deleteUnreferencedFiles');

      expect((await listStoredFileIds()).includes(file.id)).toBe(isStored);
    },
  );

  it('keeps an old file that a record refers to', async () => {
    const file = await uploadTestFile(clinic);
    await clinic.post('/photos', { fileId: file.id });
    clock.advanceTime({ hours: 25 });

    await runJob('deleteUnreferencedFiles');

    expect(await listStoredFileIds()).toContain(file.id);
  });

  it('deletes a file as soon as it is detached', async () => {
    const file = await uploadTestFile(clinic);
    await clinic.post('/photos', { fileId: file.id });

    await clinic.delete(`/photos/${file.id}`);

    expect(await listStoredFileIds()).not.toContain(file.id);
  });

  it('keeps a detached file that another record refers to', async () => {
    const file = await uploadTestFile(clinic);
    const patient = await createTestPatient(clinic);
    await clinic.post('/photos', { fileId: file.id });
    await readBody(
      clinic.post(`/patients/${patient.id}/health-file/files`, {
        fileId: file.id,
      }),
    );

    await readBody(clinic.delete(`/photos/${file.id}`));

    expect(await listStoredFileIds()).toContain(file.id);
  });

  it('returns 404 for a row whose content has been removed', async () => {
    const file = await uploadTestFile(clinic);
    await removeFileDirectory(createContext(dependencies), file.id);

    const response = await clinic.get(`/files/${file.id}`);

    expect(response.status).toBe(404);
  });

  it('removes old content only when it has no row', async () => {
    const files = [await uploadTestFile(clinic), await uploadTestFile(clinic)];
    for (const { id } of files) {
      await utimes(
        join(FILE_DIRECTORY, id.slice(0, 2), id),
        clock.now(),
        clock.now(),
      );
    }
    await queryDatabase('DELETE FROM files WHERE id = $1', [files[0].id]);
    clock.advanceTime({ hours: 25 });

    await runJob('removeOrphanedFileContent');

    const storedIds = await listStoredFileIds();
    expect(files.map(file => storedIds.includes(file.id))).toEqual([
      false,
      true,
    ]);
  });
});
