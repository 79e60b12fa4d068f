import { deleteExpiredChanges } from '../changes/deleteChanges.js';
import { deleteExpiredIdempotencyKeys } from '../http/idempotency.js';
import { deleteExpiredRateLimitCounters } from '../http/rateLimits.js';
import type { Job } from '../jobs/job.js';
import { deleteExpiredCodesAndAttempts } from './auth/codes.repository.js';
import { deleteExpiredSessions } from './auth/sessions.repository.js';
import { deleteExpiredInvitations } from './invitations/invitations.repository.js';

export const deleteExpiredRecordsJob: Job = {
  name: 'deleteExpiredRecords',
  cron: '17 * * * *',
  async run(context) {
    await deleteExpiredIdempotencyKeys(context);
    await deleteExpiredChanges(context);
    await deleteExpiredRateLimitCounters(context);
    await deleteExpiredCodesAndAttempts(context.db, context.now);
    await deleteExpiredSessions(context.db, context.now);
    await deleteExpiredInvitations(context.db, context.now);
  },
};
