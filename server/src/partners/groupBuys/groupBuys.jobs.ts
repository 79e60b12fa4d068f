import { runInTransaction } from '../../db/runInTransaction.js';
import type { Job } from '../../jobs/job.js';
import { endExpiredGroupBuy } from './ending.service.js';
import { listExpiredGroupBuys } from './groupBuys.repository.js';

export const endExpiredGroupBuysJob: Job = {
  name: 'endExpiredGroupBuys',
  cron: '* * * * *',
  async run(context) {
    for (const { id } of await listExpiredGroupBuys(context.db, context.now)) {
      await runInTransaction(context, transaction =>
        endExpiredGroupBuy(transaction, id),
      );
    }
  },
};
