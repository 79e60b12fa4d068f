import { randomUUID } from 'node:crypto';
import { cp, stat, writeFile } from 'node:fs/promises';
import type { UserContext } from '../../context.js';
import { InvalidFieldError, requireFound } from '../../http/errors.js';
import { detectContentType } from './contentType.js';
import { normalizeFileName } from './fileName.js';
import { findFile, insertFile } from './files.repository.js';
import type { FileOwner, FileSummary } from './files.schemas.js';
import {
  createFileDirectory,
  getFileDirectory,
  getFilePath,
  removeFileDirectory,
} from './fileStorage.js';
import { writeImageVariants } from './imageVariants.js';
import { receiveUpload, type UploadExchange } from './receiveUpload.js';
import { FileTooLargeError, MAX_IMAGE_SIZE } from './sizeLimits.js';

/** Inserts the row only once the content is complete, and removes the content on failure. */
async function createFile(
  context: UserContext,
  owner: FileOwner,
  writeContent: (fileId: string) => Promise<FileSummary>,
): Promise<FileSummary> {
  const fileId = randomUUID();
  await createFileDirectory(context, fileId);
  try {
    return await insertFile(context.db, owner, {
      ...(await writeContent(fileId)),
      uploadedByUserId: context.userId,
      createdAt: context.now,
    });
  } catch (error) {
    await removeFileDirectory(context, fileId);
    throw error;
  }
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

export function uploadFile(
  context: UserContext,
  owner: FileOwner,
  exchange: UploadExchange,
): Promise<FileSummary> {
  return createFile(context, owner, async id => {
    const path = getFilePath(context, id, 'original');
    return processOriginal(context, id, await receiveUpload(exchange, path));
  });
}

/** Stores content from memory as an upload would be stored. */
export function storeFile(
  context: UserContext,
  owner: FileOwner,
  { name, content }: { name: string; content: Buffer },
): Promise<FileSummary> {
  return createFile(context, owner, async id => {
    await writeFile(getFilePath(context, id, 'original'), content);
    return processOriginal(context, id, name);
  });
}

/** Gives `owner` a copy that outlives the source. The caller checks access to the source. */
export async function copyFile(
  context: UserContext,
  owner: FileOwner,
  sourceFileId: string,
): Promise<FileSummary> {
  const source = requireFound(await findFile(context.db, sourceFileId), 'file');
  return createFile(context, owner, async id => {
    await cp(
      getFileDirectory(context, source.id),
      getFileDirectory(context, id),
      { recursive: true },
    );
    return { ...source, id };
  });
}
