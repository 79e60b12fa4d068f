import type { Job } from '../../jobs/job.js';
import { deleteExpiredLinkCodes } from './linkCodes.repository.js';

export const deleteExpiredLinkCodesJob: Job = {
  name: 'deleteExpiredLinkCodes',
  cron: '23 3 * * *',
  run: ({ db, now }) => deleteExpiredLinkCodes(db, now),
};
