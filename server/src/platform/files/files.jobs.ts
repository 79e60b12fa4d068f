import type { Context } from '../../context.js';
import { runInTransaction } from '../../db/runInTransaction.js';
import type { Job } from '../../jobs/job.js';
import { addTime } from '../../shared/time.js';
import { assertDirectoryBound } from './directoryBinding.service.js';
import {
  listExistingFileIds,
  listUnreferencedFileIds,
} from './files.repository.js';
import { deleteFiles } from './files.service.js';
import {
  getFileDirectory,
  isModifiedBefore,
  readStoredFileIds,
  removeOldTemporaryDirectories,
} from './fileStorage.js';
import {
  quarantineFile,
  removeExpiredQuarantine,
  restoreQuarantinedFiles,
} from './quarantine.service.js';

const RETENTION_HOURS = 24;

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

/** Quarantines the content that has no row in `files`, as after a crash or with an older copy of the database. */
async function quarantineOrphanedFiles(context: Context): Promise<void> {
  const { db, dependencies } = context;
  let fileCount = 0;
  for await (const storedIds of readStoredFileIds(context)) {
    const existingIds = new Set(await listExistingFileIds(db, storedIds));
    for (const fileId of storedIds.filter(id => !existingIds.has(id))) {
      // A recent directory may belong to an upload in progress.
      if (
        await isModifiedBefore(
          getFileDirectory(context, fileId),
          getCutoff(context),
        )
      ) {
        await quarantineFile(context, fileId);
        fileCount += 1;
      }
    }
  }
  if (fileCount > 0) {
    dependencies.logger.warn(
      { fileCount },
      'quarantined files that have no row',
    );
  }
}

export const removeOrphanedFileContentJob: Job = {
  name: 'removeOrphanedFileContent',
  cron: '53 1 * * *',
  async run(context) {
    await assertDirectoryBound(context);
    await quarantineOrphanedFiles(context);
    await restoreQuarantinedFiles(context);
    await removeExpiredQuarantine(context);
    await removeOldTemporaryDirectories(context, getCutoff(context));
  },
};
