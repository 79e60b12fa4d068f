// The database and FILE_DIRECTORY store the same id. With another database every stored file would
// look unused, and with an unmounted directory uploads would go to the wrong disk.
import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { ConfigError } from '../../config.js';
import type { Context } from '../../context.js';
import { runInTransaction } from '../../db/runInTransaction.js';
import { HttpError } from '../../http/errors.js';
import {
  getBinding,
  lockBinding,
  markBound,
} from './directoryBinding.repository.js';
import { listSampleFileIds } from './files.repository.js';
import {
  getStoragePath,
  hasFileContent,
  readStoredFileIds,
} from './fileStorage.js';
import { ignoreMissingPath } from './ignoreMissingPath.js';

const ID_FILE_NAME = 'database-id';
const SAMPLE_SIZE = 100;
const STORAGE_ERROR_CODES = [
  'EACCES',
  'EDQUOT',
  'EIO',
  'ENOSPC',
  'ENOTDIR',
  'EPERM',
  'EROFS',
  'ESTALE',
];

class StorageUnavailableError extends HttpError {
  constructor(reason: string) {
    super(503, 'file_storage_unavailable', `FILE_DIRECTORY ${reason}`);
  }
}

/** A `catch` handler that turns a failure of the disk, such as a full or read-only one, into a 503. */
export function rethrowStorageError(error: NodeJS.ErrnoException): never {
  throw STORAGE_ERROR_CODES.includes(error.code ?? '')
    ? new StorageUnavailableError(`cannot be used: ${error.code}`)
    : error;
}

export async function readDirectoryId(
  context: Context,
): Promise<string | undefined> {
  const text = await readFile(
    getStoragePath(context, ID_FILE_NAME),
    'utf8',
  ).catch(ignoreMissingPath);
  return text?.trim();
}

/** Gives the directory the id of the database, whatever the directory holds. */
export async function writeDirectoryId(context: Context): Promise<void> {
  const { id } = await getBinding(context.db);
  await mkdir(getStoragePath(context), { recursive: true, mode: 0o700 });
  await writeFile(getStoragePath(context, ID_FILE_NAME), `${id}\n`, {
    flush: true,
  });
}

async function isDirectoryEmpty(context: Context): Promise<boolean> {
  for await (const fileIds of readStoredFileIds(context)) {
    if (fileIds.length > 0) {
      return false;
    }
  }
  return true;
}

/** Returns true when the directory and the database have a file in common, or neither has any. */
async function hasMatchingFiles(context: Context): Promise<boolean> {
  const fileIds = await listSampleFileIds(context.db, SAMPLE_SIZE);
  if (fileIds.length === 0) {
    return isDirectoryEmpty(context);
  }
  const results = await Promise.all(
    fileIds.map(id => hasFileContent(context, id)),
  );
  return results.includes(true);
}

/** Binds the directory on the first start. Throws a ConfigError when it does not belong to the database. */
export function bindFileDirectory(context: Context): Promise<void> {
  return runInTransaction(context, async transaction => {
    const { id, isBound } = await lockBinding(transaction.db);
    const directoryId = await readDirectoryId(context);
    if (!directoryId && !isBound && (await hasMatchingFiles(transaction))) {
      await writeDirectoryId(transaction);
    } else if (directoryId !== id) {
      throw new ConfigError(
        `FILE_DIRECTORY: is not mounted, or belongs to another database than DATABASE_URL. ` +
          `Expected the id ${id} in ${getStoragePath(context, ID_FILE_NAME)}, found ${directoryId || 'none'}.`,
      );
    }
    await markBound(transaction.db);
  });
}

/** Throws a 503 when the directory was unmounted, or the database replaced, after the start. */
export async function assertDirectoryBound(context: Context): Promise<void> {
  const { id } = await getBinding(context.db);
  if ((await readDirectoryId(context).catch(rethrowStorageError)) !== id) {
    throw new StorageUnavailableError(
      'is not mounted, or belongs to another database',
    );
  }
}

/** Throws a 503 unless the directory is bound and a file can be written to it. */
export async function assertDirectoryWritable(context: Context): Promise<void> {
  await assertDirectoryBound(context);
  const path = getStoragePath(context, `write-check-${randomUUID()}`);
  await writeFile(path, 'ok')
    .finally(() => rm(path, { force: true }))
    .catch(rethrowStorageError);
}
