// The content of a file without a row stays in the quarantine for 30 days, and returns when a restored
// database has its row. Erasing a patient, an account or an organisation bypasses the quarantine.
import { mkdir, rename } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Context } from '../../context.js';
import { dateSchema, idSchema } from '../../shared/schemas.js';
import { addTime, getLocalDate } from '../../shared/time.js';
import { listExistingFileIds } from './files.repository.js';
import {
  getFileDirectory,
  getStoragePath,
  listDirectory,
  removeDirectory,
} from './fileStorage.js';
import { ignoreMissingPath } from './ignoreMissingPath.js';

const RETENTION_DAYS = 30;

function getQuarantinePath(context: Context, ...segments: string[]): string {
  return getStoragePath(context, 'quarantine', ...segments);
}

async function listQuarantineDates(context: Context): Promise<string[]> {
  const names = await listDirectory(getQuarantinePath(context));
  return names.filter(name => dateSchema.safeParse(name).success);
}

/** Does nothing when `source` is missing, as when another instance has moved it. */
async function moveFileDirectory(
  source: string,
  target: string,
): Promise<void> {
  await mkdir(dirname(target), { recursive: true, mode: 0o700 });
  await rename(source, target).catch((error: NodeJS.ErrnoException) =>
    // A backup holds both directories when the file was moved while it ran. Their content is equal.
    error.code === 'ENOTEMPTY' || error.code === 'EEXIST'
      ? removeDirectory(source)
      : ignoreMissingPath(error),
  );
}

/** A backup lists FILE_DIRECTORY once, and would miss a quarantine that is created while it runs. */
export async function createQuarantine(context: Context): Promise<void> {
  await mkdir(getQuarantinePath(context), { recursive: true, mode: 0o700 });
}

export function quarantineFile(
  context: Context,
  fileId: string,
  ownerId = 'unknown',
): Promise<void> {
  return moveFileDirectory(
    getFileDirectory(context, fileId),
    getQuarantinePath(
      context,
      getLocalDate(context.now, 'UTC'),
      ownerId,
      fileId,
    ),
  );
}

/** Moves back each quarantined file that has a row. */
export async function restoreQuarantinedFiles(context: Context): Promise<void> {
  const { db, dependencies } = context;
  for (const date of await listQuarantineDates(context)) {
    const files: { id: string; path: string }[] = [];
    for (const ownerId of await listDirectory(
      getQuarantinePath(context, date),
    )) {
      const directory = getQuarantinePath(context, date, ownerId);
      for (const name of await listDirectory(directory)) {
        if (idSchema.safeParse(name).success) {
          files.push({ id: name, path: join(directory, name) });
        }
      }
    }
    const existingIds = new Set(
      await listExistingFileIds(
        db,
        files.map(file => file.id),
      ),
    );
    for (const { id, path } of files.filter(file => existingIds.has(file.id))) {
      await moveFileDirectory(path, getFileDirectory(context, id));
    }
    if (existingIds.size > 0) {
      dependencies.logger.warn(
        { date, fileCount: existingIds.size },
        'restored files from the quarantine',
      );
    }
  }
}

export async function removeExpiredQuarantine(context: Context): Promise<void> {
  const cutoffDate = getLocalDate(
    addTime(context.now, { days: -RETENTION_DAYS }),
    'UTC',
  );
  for (const date of await listQuarantineDates(context)) {
    if (date < cutoffDate) {
      await removeDirectory(getQuarantinePath(context, date));
      context.dependencies.logger.info(
        { date },
        'removed the quarantined files of one day',
      );
    }
  }
}

/** After the commit, removes the quarantined files of an organisation or a user, including those that the transaction has deleted so far. */
export function eraseQuarantinedFiles(context: Context, ownerId: string): void {
  context.afterCommit(async () => {
    for (const date of await listQuarantineDates(context)) {
      await removeDirectory(getQuarantinePath(context, date, ownerId));
    }
  });
}
