import { mkdir, readdir, stat } from 'node:fs/promises';
import { join } from 'node:path';
import type { Context } from '../../context.js';
import { runInTransaction } from '../../db/runInTransaction.js';
import type { Job } from '../../jobs/job.js';
import { idSchema } from '../../shared/schemas.js';
import { addTime } from '../../shared/time.js';
import {
  listExistingFileIds,
  listUnreferencedFileIds,
} from './files.repository.js';
import { deleteFiles } from './files.service.js';
import { getFileDirectory, removeFileDirectory } from './fileStorage.js';

const RETENTION_HOURS = 24;
const SHARD_NAME = /^[0-9a-f]{2}$/;

function getCutoff({ now }: Context): Date {
  return addTime(now, { hours: -RETENTION_HOURS });
}

export const deleteUnreferencedFilesJob: Job = {
  name: 'deleteUnreferencedFiles',
  cron: '43 * * * *',
  async run(context) {
    const ids = await listUnreferencedFileIds(context.db, getCutoff(context));
    await runInTransaction(context, transaction =>
      deleteFiles(transaction, ids),
    );
  },
};

async function removeOrphanedDirectories(
  context: Context,
  shardDirectory: string,
): Promise<void> {
  const names = await readdir(shardDirectory);
  const storedIds = names.filter(name => idSchema.safeParse(name).success);
  const existingIds = new Set(await listExistingFileIds(context.db, storedIds));
  for (const fileId of storedIds.filter(id => !existingIds.has(id))) {
    // A recent directory may belong to an upload in progress.
    const { mtime } = await stat(getFileDirectory(context, fileId));
    if (mtime < getCutoff(context)) {
      await removeFileDirectory(context, fileId);
    }
  }
}

/** Removes the file content that has no row in `files`, as after a crash or a rolled-back transaction. */
export const removeOrphanedFileContentJob: Job = {
  name: 'removeOrphanedFileContent',
  cron: '53 1 * * *',
  async run(context) {
    const rootDirectory = context.dependencies.config.FILE_DIRECTORY;
    await mkdir(rootDirectory, { recursive: true });
    const names = await readdir(rootDirectory);
    for (const shardName of names.filter(name => SHARD_NAME.test(name))) {
      await removeOrphanedDirectories(context, join(rootDirectory, shardName));
    }
  },
};
