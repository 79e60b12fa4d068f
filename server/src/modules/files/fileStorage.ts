// A file's variants are stored as FILE_DIRECTORY/<first two characters of id>/<id>/<variant>.
import { mkdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Context } from '../../context.js';
import type { FileVariant } from './files.schemas.js';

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

export function removeFileDirectory(
  context: Context,
  fileId: string,
): Promise<void> {
  return rm(getFileDirectory(context, fileId), {
    recursive: true,
    force: true,
  });
}
