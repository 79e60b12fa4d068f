import { randomUUID } from 'node:crypto';
import { cp, stat, writeFile } from 'node:fs/promises';
import type { UserContext } from '../../context.js';
import { runInTransaction } from '../../db/runInTransaction.js';
import { InvalidFieldError, requireFound } from '../../http/errors.js';
import { detectContentType } from './contentType.js';
import {
  assertDirectoryBound,
  rethrowStorageError,
} from './directoryBinding.service.js';
import { normalizeFileName } from './fileName.js';
import { findFile, insertFile } from './files.repository.js';
import type { FileOwner, FileSummary } from './files.schemas.js';
import {
  createFileDirectory,
  getFileDirectory,
  getFilePath,
  measureDiskSize,
  removeFileDirectory,
} from './fileStorage.js';
import { writeImageVariants } from './imageVariants.js';
import {
  getDeclaredSize,
  receiveUpload,
  type UploadExchange,
} from './receiveUpload.js';
import { FileTooLargeError, MAX_IMAGE_SIZE } from './sizeLimits.js';
import { assertStorageAvailable } from './storageLimits.service.js';
import { lockStorageUsage } from './storageUsage.repository.js';

/** Calls `work` with the id of a new, empty directory, and removes the directory if it fails. */
async function runWithNewDirectory(
  context: UserContext,
  work: (fileId: string) => Promise<FileSummary>,
): Promise<FileSummary> {
  const fileId = randomUUID();
  await assertDirectoryBound(context);
  await createFileDirectory(context, fileId).catch(rethrowStorageError);
  try {
    return await work(fileId).catch(rethrowStorageError);
  } catch (error) {
    await removeFileDirectory(context, fileId);
    throw error;
  }
}

/** Call it in a transaction, once the file's content is complete. */
async function insertWithinLimits(
  context: UserContext,
  owner: FileOwner,
  file: FileSummary,
): Promise<FileSummary> {
  const { db, userId, now } = context;
  const diskSize = await measureDiskSize(context, file.id);
  await lockStorageUsage(db, userId, owner);
  await assertStorageAvailable(context, owner, diskSize);
  return insertFile(db, owner, {
    ...file,
    overheadSize: diskSize - file.size,
    uploadedByUserId: userId,
    createdAt: now,
  });
}

async function processOriginal(
  context: UserContext,
  id: string,
  clientName: string,
): Promise<FileSummary> {
  const path = getFilePath(context, id, 'original');
  const { size } = await stat(path);
  if (size === 0) {
    throw new InvalidFieldError('file', 'empty_file', 'file has 0 bytes');
  }
  const contentType = await detectContentType(path);
  if (contentType.startsWith('image/') && size > MAX_IMAGE_SIZE) {
    throw new FileTooLargeError(MAX_IMAGE_SIZE);
  }
  const isImage = await writeImageVariants(context, id, contentType);
  return {
    id,
    name: normalizeFileName(clientName),
    contentType,
    size,
    isImage,
  };
}

/** Rejects an upload whose Content-Length exceeds a storage limit, before reading the body. */
export async function uploadFile(
  context: UserContext,
  owner: FileOwner,
  exchange: UploadExchange,
): Promise<FileSummary> {
  const declaredSize = getDeclaredSize(exchange.request);
  await assertStorageAvailable(context, owner, declaredSize);
  return runWithNewDirectory(context, async id => {
    const name = await receiveUpload(
      exchange,
      getFilePath(context, id, 'original'),
    );
    const file = await processOriginal(context, id, name);
    return runInTransaction(context, transaction =>
      insertWithinLimits(transaction, owner, file),
    );
  });
}

/** Stores content from memory as an upload would be stored. Call it in a transaction. */
export function storeFile(
  context: UserContext,
  owner: FileOwner,
  { name, content }: { name: string; content: Buffer },
): Promise<FileSummary> {
  return runWithNewDirectory(context, async id => {
    context.onRollback(() => removeFileDirectory(context, id));
    await writeFile(getFilePath(context, id, 'original'), content);
    const file = await processOriginal(context, id, name);
    return insertWithinLimits(context, owner, file);
  });
}

/**
 * Copies a file to `owner`; deleting the source keeps the copy. Call it in a transaction, after
 * checking access to the source.
 */
export async function copyFile(
  context: UserContext,
  owner: FileOwner,
  sourceFileId: string,
): Promise<FileSummary> {
  const source = requireFound(await findFile(context.db, sourceFileId), 'file');
  return runWithNewDirectory(context, async id => {
    context.onRollback(() => removeFileDirectory(context, id));
    await cp(
      getFileDirectory(context, source.id),
      getFileDirectory(context, id),
      { recursive: true },
    );
    return insertWithinLimits(context, owner, { ...source, id });
  });
}
