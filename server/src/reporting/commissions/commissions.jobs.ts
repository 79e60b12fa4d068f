import type { Job } from '../../jobs/job.js';
import { listClinicsWithTerms } from './commissionDentists.repository.js';
import { storePastMonths } from './monthTotals.service.js';

export const storeCommissionMonthsJob: Job = {
  name: 'storeCommissionMonths',
  cron: '*/15 * * * *',
  async run(context) {
    for (const clinic of await listClinicsWithTerms(context.db)) {
      await storePastMonths(context, clinic);
    }
  },
};
