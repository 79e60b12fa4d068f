import type { Context, UserContext } from '../../context.js';
import { BinaryResponse } from '../../http/BinaryResponse.js';
import {
  InvalidFieldError,
  NotFoundError,
  requireFound,
} from '../../http/errors.js';
import * as repository from './files.repository.js';
import type { FileOwner, FileSummary, FileVariant } from './files.schemas.js';
import { getFilePath, removeFileDirectory } from './fileStorage.js';
import { openIfExists } from './openIfExists.js';

interface AttachmentRule {
  /** The request field that a 422 names. */
  field: string;
  imagesOnly?: boolean;
}

export function listPhotoFileIds(
  record: { photoFileId: string | null } | undefined,
): string[] {
  return record?.photoFileId ? [record.photoFileId] : [];
}

/** Throws a 422 unless `owner` owns every file. Call it in the transaction that attaches them. */
export async function assertFilesAttachable(
  { db }: Context,
  owner: FileOwner,
  fileIds: string[],
  { field, imagesOnly = false }: AttachmentRule,
): Promise<void> {
  if (fileIds.length === 0) {
    return;
  }
  const files = await repository.lockOwnedFiles(db, owner, fileIds);
  if (files.length < new Set(fileIds).size) {
    throw new InvalidFieldError(
      field,
      'file_not_found',
      `${field} refers to a file that does not exist or has another owner`,
    );
  }
  if (imagesOnly && !files.every(file => file.isImage)) {
    throw new InvalidFieldError(
      field,
      'not_an_image',
      `${field} refers to a file that is not a decodable raster image`,
    );
  }
}

/** Streams a file. The caller must have checked access to it. */
export async function createFileResponse(
  context: Context,
  fileId: string,
  variant: FileVariant,
): Promise<BinaryResponse> {
  const file = await getFile(context, fileId);
  if (variant !== 'original' && !file.isImage) {
    throw new NotFoundError(variant);
  }
  // The content is missing when the file was deleted during this request, or during a backup that was restored.
  const content = requireFound(
    await openIfExists(getFilePath(context, file.id, variant)),
    'file',
  );
  const { size } = await content.stat();
  const isInline = file.isImage || file.contentType === 'application/pdf';
  return new BinaryResponse({
    contentType: variant === 'original' ? file.contentType : 'image/jpeg',
    body: content.createReadStream(),
    fileName: isInline ? undefined : file.name,
    headers: { 'Content-Length': String(size) },
  });
}

/** Serves a file to the user who uploaded it, so that a form can show it before any record refers to it. */
export async function createUploadedFileResponse(
  context: UserContext,
  owner: FileOwner,
  fileId: string,
  variant: FileVariant,
): Promise<BinaryResponse> {
  const file = requireFound(
    await findUploadedFile(context, owner, fileId),
    'file',
  );
  return createFileResponse(context, file.id, variant);
}

/**
 * Deletes the files, except those that a record still refers to. Call it in a transaction, after
 * removing the references. The content is removed from disk after the commit.
 */
export async function deleteFiles(
  context: Context,
  fileIds: string[],
): Promise<void> {
  if (fileIds.length === 0) {
    return;
  }
  const deletedIds = await repository.deleteUnreferencedFiles(
    context.db,
    fileIds,
  );
  for (const fileId of deletedIds) {
    context.afterCommit(() => removeFileDirectory(context, fileId));
  }
}

/** Deletes every file of an organisation or a user. The content is removed from disk after the commit. */
export async function eraseOwnedFiles(
  context: Context,
  ownerId: string,
): Promise<void> {
  for (const fileId of await repository.deleteOwnedFiles(context.db, ownerId)) {
    context.afterCommit(() => removeFileDirectory(context, fileId));
  }
}

export async function getFile(
  { db }: Context,
  fileId: string,
): Promise<FileSummary> {
  return requireFound(await repository.findFile(db, fileId), 'file');
}

export function findUploadedFile(
  { db, userId }: UserContext,
  owner: FileOwner,
  fileId: string,
): Promise<FileSummary | undefined> {
  return repository.findUploadedFile(db, owner, userId, fileId);
}
