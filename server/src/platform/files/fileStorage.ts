// The layout of FILE_DIRECTORY:
//   <first two characters of id>/<id>/<variant>   a stored file
//   database-id                                   see directoryBinding.service.ts
//   quarantine/<date>/<owner id>/<id>/<variant>   see quarantine.service.ts
//   temporary/<random name>/                      the work files of a request
import { mkdir, mkdtemp, readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import type { Context } from '../../context.js';
import { idSchema } from '../../shared/schemas.js';
import type { FileVariant } from './files.schemas.js';
import { ignoreMissingPath } from './ignoreMissingPath.js';

const BLOCK_SIZE = 4096;
const SHARD_NAME = /^[0-9a-f]{2}$/;
const TEMPORARY_DIRECTORY_NAME = 'temporary';

export function getStoragePath(
  { dependencies }: Context,
  ...segments: string[]
): string {
  return join(dependencies.config.FILE_DIRECTORY, ...segments);
}

/** A missing directory counts as empty. */
export async function listDirectory(path: string): Promise<string[]> {
  return (await readdir(path).catch(ignoreMissingPath)) ?? [];
}

export async function isModifiedBefore(
  path: string,
  cutoff: Date,
): Promise<boolean> {
  const stats = await stat(path).catch(ignoreMissingPath);
  return stats !== undefined && stats.mtime < cutoff;
}

export function removeDirectory(path: string): Promise<void> {
  return rm(path, { recursive: true, force: true });
}

export function getFileDirectory(context: Context, fileId: string): string {
  return getStoragePath(context, fileId.slice(0, 2), fileId);
}

export function getFilePath(
  context: Context,
  fileId: string,
  variant: FileVariant,
): string {
  return join(getFileDirectory(context, fileId), variant);
}

export async function createFileDirectory(
  context: Context,
  fileId: string,
): Promise<void> {
  await mkdir(getFileDirectory(context, fileId), {
    recursive: true,
    mode: 0o700,
  });
}

/** Returns the bytes of the file's directory and its variants, each in whole blocks. */
export async function measureDiskSize(
  context: Context,
  fileId: string,
): Promise<number> {
  const directory = getFileDirectory(context, fileId);
  let blockCount = 1;
  for (const name of await readdir(directory)) {
    const { size } = await stat(join(directory, name));
    blockCount += Math.ceil(size / BLOCK_SIZE);
  }
  return blockCount * BLOCK_SIZE;
}

export function removeFileDirectory(
  context: Context,
  fileId: string,
): Promise<void> {
  return removeDirectory(getFileDirectory(context, fileId));
}

export async function hasFileContent(
  context: Context,
  fileId: string,
): Promise<boolean> {
  const path = getFilePath(context, fileId, 'original');
  return (await stat(path).catch(ignoreMissingPath)) !== undefined;
}

/** Yields the ids of the files on disk, one shard at a time. */
export async function* readStoredFileIds(
  context: Context,
): AsyncGenerator<string[]> {
  const names = await listDirectory(getStoragePath(context));
  for (const shardName of names.filter(name => SHARD_NAME.test(name))) {
    const fileNames = await listDirectory(getStoragePath(context, shardName));
    yield fileNames.filter(name => idSchema.safeParse(name).success);
  }
}

/** Returns the path of a new directory. If the caller does not remove it, as after a crash, a daily job does. */
export async function createTemporaryDirectory(
  context: Context,
): Promise<string> {
  const parentDirectory = getStoragePath(context, TEMPORARY_DIRECTORY_NAME);
  await mkdir(parentDirectory, { recursive: true, mode: 0o700 });
  return mkdtemp(join(parentDirectory, 'request-'));
}

export async function removeOldTemporaryDirectories(
  context: Context,
  cutoff: Date,
): Promise<void> {
  const parentDirectory = getStoragePath(context, TEMPORARY_DIRECTORY_NAME);
  for (const name of await listDirectory(parentDirectory)) {
    const path = join(parentDirectory, name);
    if (await isModifiedBefore(path, cutoff)) {
      await removeDirectory(path);
    }
  }
}
