import { deleteExpiredIdempotencyKeys } from '../http/idempotency.js';
import { deleteExpiredRateLimitCounters } from '../http/rateLimits.js';
import { deleteExpiredCodesAndAttempts } from '../modules/auth/codes.repository.js';
import { deleteExpiredSessions } from '../modules/auth/sessions.repository.js';
import { deleteExpiredInvitations } from '../modules/invitations/invitations.repository.js';
import type { Job } from './job.js';

export const deleteExpiredRecordsJob: Job = {
  name: 'deleteExpiredRecords',
  cron: '17 * * * *',
  async run(context) {
    await deleteExpiredIdempotencyKeys(context);
    await deleteExpiredRateLimitCounters(context);
    await deleteExpiredCodesAndAttempts(context.db, context.now);
    await deleteExpiredSessions(context.db, context.now);
    await deleteExpiredInvitations(context.db, context.now);
  },
};
