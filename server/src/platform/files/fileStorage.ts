// A file's variants are stored as FILE_DIRECTORY/<first two characters of id>/<id>/<variant>.
import { mkdir, readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import type { Context } from '../../context.js';
import type { FileVariant } from './files.schemas.js';

const BLOCK_SIZE = 4096;

export function getFileDirectory(
  { dependencies }: Context,
  fileId: string,
): string {
  return join(dependencies.config.FILE_DIRECTORY, fileId.slice(0, 2), fileId);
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
  return rm(getFileDirectory(context, fileId), {
    recursive: true,
    force: true,
  });
}
