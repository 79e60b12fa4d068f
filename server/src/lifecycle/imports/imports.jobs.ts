import {
  getOrganisation,
  getUser,
  recordAuditEntry,
} from '../../accounts/index.js';
import { publishChange } from '../../changes/publishChange.js';
import type { Resource } from '../../changes/resources.js';
import type { Context } from '../../context.js';
import type { Database } from '../../db/query.js';
import { runInTransaction } from '../../db/runInTransaction.js';
import type { Job } from '../../jobs/job.js';
import { eraseFiles } from '../../platform/index.js';
import { addTime } from '../../shared/time.js';
import {
  deleteExpiredImports,
  type StoredImport,
} from './imports.repository.js';
import { importRunSchema, type ImportRun } from './imports.schemas.js';
import { getSource, getStoredImport } from './imports.service.js';
import { buildPreview, type SaveContext } from './plan.js';
import { planImport } from './planImport.js';
import { replaceProblems } from './problems.service.js';
import * as repository from './runs.repository.js';

const HEARTBEAT_INTERVAL_MS = 500;
const STALL_TIMEOUT_SECONDS = 30;

const IMPORTED_RESOURCES: Record<StoredImport['kind'], Resource[]> = {
  patients: ['patients', 'healthFiles', 'invoices', 'patientAccounts'],
  products: ['products'],
};

/** Runs `update` in a transaction of its own, so that clients see it before the import commits. */
function updateRun(
  context: Context,
  organisationId: string,
  update: (db: Database) => Promise<void>,
): Promise<void> {
  return runInTransaction(context, async transaction => {
    await update(transaction.db);
    await publishChange(transaction, {
      resources: ['imports'],
      organisationId,
    });
  });
}

function startHeartbeat(
  context: Context,
  organisationId: string,
  run: ImportRun,
) {
  const { clock, logger } = context.dependencies;
  let progress = 0;
  let isSending = false;

  function sendHeartbeat(): void {
    // Blocked heartbeats would each hold a connection.
    if (isSending) {
      return;
    }
    isSending = true;
    updateRun(context, organisationId, db =>
      repository.recordHeartbeat(db, run, progress, clock.now()),
    )
      .finally(() => {
        isSending = false;
      })
      .catch((error: unknown) =>
        logger.warn({ err: error }, 'import heartbeat failed'),
      );
  }

  sendHeartbeat();
  const timer = setInterval(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
  return {
    reportProgress(savedCount: number, totalCount: number) {
      progress = savedCount / totalCount;
    },
    stopHeartbeat: () => clearInterval(timer),
  };
}

async function runImport(context: SaveContext, run: ImportRun): Promise<void> {
  const stored = await getStoredImport(context, run.id);
  const source = getSource(stored);
  // The plan is computed again, because records may have changed since the preview.
  const plan = await planImport(context, source, stored.options);

  await runInTransaction(context, async transaction => {
    await replaceProblems(transaction, run.id, plan);
    await plan.saveRows(transaction);
    await repository.markCompleted(transaction.db, run, buildPreview(plan));
    await eraseFiles(transaction, [source.fileId]);
    await recordAuditEntry(transaction, {
      organisationId: context.organisation.id,
      action: 'records_imported',
    });
    await publishChange(transaction, {
      resources: ['imports', ...IMPORTED_RESOURCES[stored.kind]],
      organisationId: context.organisation.id,
    });
  });
}

export const runImportJob: Job = {
  name: repository.RUN_IMPORT_JOB_NAME,
  hasOwnWorker: true,
  async run(context, payload) {
    const { db, dependencies } = context;
    const run = importRunSchema.parse(payload);
    const currentRun = await repository.findCurrentRun(db, run);
    if (!currentRun) {
      return;
    }
    const { organisationId, userId } = currentRun;
    const organisation = await getOrganisation(context, organisationId);
    const { locale } = await getUser(context, userId);
    const { reportProgress, stopHeartbeat } = startHeartbeat(
      context,
      organisationId,
      run,
    );
    try {
      await runImport(
        { ...context, organisation, userId, locale, reportProgress },
        run,
      );
    } catch (error) {
      dependencies.logger.error({ err: error }, 'import failed');
      await updateRun(context, organisationId, client =>
        repository.markFailed(client, run),
      );
    } finally {
      stopHeartbeat();
    }
  },
};

/** Large imports run one at a time, which bounds their memory and leaves a worker for the small ones. */
export const runLargeImportJob: Job = {
  ...runImportJob,
  name: repository.RUN_LARGE_IMPORT_JOB_NAME,
};

export const cleanUpImportsJob: Job = {
  name: 'cleanUpImports',
  cron: '* * * * *',
  run: context =>
    runInTransaction(context, async transaction => {
      const { db, now } = transaction;
      await eraseFiles(transaction, await deleteExpiredImports(db, now));
      // An instance that is killed leaves its import running, with nothing saved.
      const cutoff = addTime(now, { seconds: -STALL_TIMEOUT_SECONDS });
      for (const organisationId of await repository.listStalledOrganisationIds(
        db,
        cutoff,
      )) {
        await publishChange(transaction, {
          resources: ['imports'],
          organisationId,
        });
      }
      await repository.restartStalledRuns(db, cutoff, transaction);
    }),
};
