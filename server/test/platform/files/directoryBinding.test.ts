import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { claimFileDirectory } from '../../../dev/claimFileDirectory.js';
import { createContext } from '../../../src/context.js';
import { prepareFileDirectory } from '../../../src/platform/files/files.service.js';
import { getStoragePath } from '../../../src/platform/files/fileStorage.js';
import { anonymousClient, createTestClinic } from '../../support/accounts.js';
import { postFile, uploadTestFile } from '../../support/files.js';
import { dependencies, queryDatabase, runJob } from '../../support/server.js';

// Lets a test make one write fail. Permissions cannot, because the tests may run as root.
vi.mock('node:fs/promises', async importOriginal => {
  const original = await importOriginal();
  return {
    ...original,
    mkdir: vi.fn(original.mkdir),
    writeFile: vi.fn(original.writeFile),
  };
});

const MISMATCH_MESSAGE =
  'FILE_DIRECTORY: is not mounted, or belongs to another database';
const UNAVAILABLE = { status: 503, code: 'file_storage_unavailable' };

const { FILE_DIRECTORY } = dependencies.config;
const context = createContext(dependencies);
const clinic = await createTestClinic();
let file;

/** Leaves the database as a newly migrated one is: with a new id, unbound. */
function resetBinding() {
  return queryDatabase(
    'UPDATE file_directory_binding SET id = DEFAULT, is_bound = DEFAULT',
  );
}

async function replaceWithEmptyDatabase() {
  await queryDatabase('DELETE FROM files');
  await resetBinding();
}

function removeDirectoryId() {
  return rm(getStoragePath(context, 'database-id'));
}

async function unmountDirectory() {
  const movedDirectory = `${FILE_DIRECTORY}-unmounted`;
  await rename(FILE_DIRECTORY, movedDirectory);
  await mkdir(FILE_DIRECTORY);
  onTestFinished(() => rm(movedDirectory, { recursive: true }));
}

beforeEach(async () => {
  await rm(FILE_DIRECTORY, { recursive: true });
  await replaceWithEmptyDatabase();
  await prepareFileDirectory(context);
  file = await uploadTestFile(clinic);
});

describe('the start', () => {
  it('binds the directory of an upgraded database', async () => {
    await removeDirectoryId();
    await resetBinding();

    await prepareFileDirectory(context);

    expect((await anonymousClient.get('/health')).status).toBe(200);
  });

  it("fails with another database's directory", async () => {
    await replaceWithEmptyDatabase();

    await expect(prepareFileDirectory(context)).rejects.toThrow(
      MISMATCH_MESSAGE,
    );
  });

  it('fails with an empty database and an unbound directory that holds files', async () => {
    await removeDirectoryId();
    await replaceWithEmptyDatabase();

    await expect(prepareFileDirectory(context)).rejects.toThrow(
      MISMATCH_MESSAGE,
    );
  });

  it('fails with an unmounted directory', async () => {
    await unmountDirectory();

    await expect(prepareFileDirectory(context)).rejects.toThrow(
      MISMATCH_MESSAGE,
    );
  });

  it('fails with an upgraded database and an unmounted directory', async () => {
    await resetBinding();
    await unmountDirectory();

    await expect(prepareFileDirectory(context)).rejects.toThrow(
      MISMATCH_MESSAGE,
    );
  });
});

describe('the development server', () => {
  it('binds its own directory again after its database was dropped', async () => {
    await removeDirectoryId();
    await claimFileDirectory(context);
    await replaceWithEmptyDatabase();

    await claimFileDirectory(context);

    expect((await anonymousClient.get('/health')).status).toBe(200);
  });

  it("does not claim a production server's directory", async () => {
    await replaceWithEmptyDatabase();

    await expect(claimFileDirectory(context)).rejects.toThrow(MISMATCH_MESSAGE);
  });
});

it.each([
  ['the health check', () => anonymousClient.get('/health')],
  ['an upload', () => postFile(clinic)],
  ['a download', () => clinic.get(`/files/${file.id}`)],
  ['an export', () => clinic.get('/export')],
  ['an export summary', () => clinic.get('/export/summary')],
])(
  'returns 503 for %s once the directory is unmounted',
  async (_title, sendRequest) => {
    await unmountDirectory();

    const response = await sendRequest();

    expect(response.body).toMatchObject(UNAVAILABLE);
  },
);

it.each([
  ['the health check', writeFile, () => anonymousClient.get('/health')],
  ['an upload', mkdir, () => postFile(clinic)],
])(
  'returns 503 for %s when the directory is read-only',
  async (_title, writeOperation, sendRequest) => {
    writeOperation.mockRejectedValueOnce(
      Object.assign(new Error(), { code: 'EROFS' }),
    );

    const response = await sendRequest();

    expect(response.body).toMatchObject(UNAVAILABLE);
  },
);

it('fails the daily job when the database is replaced after the start', async () => {
  await replaceWithEmptyDatabase();

  await expect(runJob('removeOrphanedFileContent')).rejects.toMatchObject(
    UNAVAILABLE,
  );
});
