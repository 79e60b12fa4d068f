import type { Context } from '../../context.js';
import { runInTransaction } from '../../db/runInTransaction.js';
import type { Job } from '../../jobs/job.js';
import { listDueUserIds } from './accountDeletion.repository.js';
import { eraseAccount, eraseOrganisation } from './erasure.service.js';
import { getRequestCutoff } from './gracePeriod.js';
import { listDueOrganisationIds } from './organisationDeletion.repository.js';

/** Gives each id its own transaction, so that one failure does not delay the other erasures. */
async function eraseEach(
  context: Context,
  ids: string[],
  erase: (transaction: Context, id: string) => Promise<void>,
): Promise<void> {
  const failedIds: string[] = [];
  for (const id of ids) {
    try {
      await runInTransaction(context, transaction => erase(transaction, id));
    } catch (error) {
      context.dependencies.logger.error({ err: error, id }, 'erasure failed');
      failedIds.push(id);
    }
  }
  if (failedIds.length > 0) {
    throw new Error(`erasure failed for ids ${failedIds.join(', ')}`);
  }
}

export const eraseAccountsJob: Job = {
  name: 'eraseAccounts',
  cron: '23 * * * *',
  async run(context) {
    const ids = await listDueUserIds(context.db, getRequestCutoff(context.now));
    await eraseEach(context, ids, eraseAccount);
  },
};

export const eraseOrganisationsJob: Job = {
  name: 'eraseOrganisations',
  cron: '29 * * * *',
  async run(context) {
    const ids = await listDueOrganisationIds(context.db, context.now);
    await eraseEach(context, ids, eraseOrganisation);
  },
};
