import type { Context, MemberContext, UserContext } from '../../context.js';
import { BinaryResponse } from '../../http/BinaryResponse.js';
import {
  InvalidFieldError,
  NotFoundError,
  requireFound,
} from '../../http/errors.js';
import {
  assertDirectoryBound,
  bindFileDirectory,
} from './directoryBinding.service.js';
import * as repository from './files.repository.js';
import type { FileOwner, FileSummary, FileVariant } from './files.schemas.js';
import { getFilePath, removeFileDirectory } from './fileStorage.js';
import { openIfExists } from './openIfExists.js';
import {
  createQuarantine,
  eraseQuarantinedFiles,
  quarantineFile,
  restoreQuarantinedFiles,
} from './quarantine.service.js';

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
  const content = await openIfExists(getFilePath(context, file.id, variant));
  if (!content) {
    await assertDirectoryBound(context);
    throw new NotFoundError('file');
  }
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
 * removing the references. The content moves to the quarantine after the commit.
 */
export async function deleteFiles(
  context: Context,
  fileIds: string[],
): Promise<void> {
  if (fileIds.length === 0) {
    return;
  }
  const deletedFiles = await repository.deleteUnreferencedFiles(
    context.db,
    fileIds,
  );
  for (const { id, ownerId } of deletedFiles) {
    context.afterCommit(() => quarantineFile(context, id, ownerId));
  }
}

/** `deleteFiles` without the quarantine. */
export async function eraseFiles(
  context: Context,
  fileIds: string[],
): Promise<void> {
  for (const { id } of await repository.deleteUnreferencedFiles(
    context.db,
    fileIds,
  )) {
    context.afterCommit(() => removeFileDirectory(context, id));
  }
}

/**
 * Erases the files of an organisation or a user, once its records are erased. A file stays while
 * another party's record refers to it, as a clinic's case does to a lab's result.
 */
export async function eraseOwnedFiles(
  context: Context,
  ownerId: string,
): Promise<void> {
  for (const fileId of await repository.deleteUnreferencedOwnedFiles(
    context.db,
    ownerId,
  )) {
    context.afterCommit(() => removeFileDirectory(context, fileId));
  }
  eraseQuarantinedFiles(context, ownerId);
}

/** The quarantine does not record a file's patient, so this erases all of the clinic's quarantined files. */
export async function erasePatientFiles(context: MemberContext): Promise<void> {
  eraseQuarantinedFiles(context, context.organisation.id);
}

/** Runs at the start of the server, and throws a ConfigError when the directory does not belong to the database. */
export async function prepareFileDirectory(context: Context): Promise<void> {
  await bindFileDirectory(context);
  await createQuarantine(context);
  await restoreQuarantinedFiles(context);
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
