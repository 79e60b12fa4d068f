import { publishChange } from '../../changes/publishChange.js';
import type { Context } from '../../context.js';
import { runInTransaction } from '../../db/runInTransaction.js';
import type { Job } from '../../jobs/job.js';
import { expireOverdueRequests } from './bookingRequests.repository.js';
import { notifyClosure } from './requestNotifications.js';

/** With `userId`, expires only that user's requests. */
export async function expireBookingRequests(
  context: Context,
  userId?: string,
): Promise<void> {
  const requests = await expireOverdueRequests(context.db, context.now, userId);
  for (const request of requests) {
    await notifyClosure(context, 'booking_request_expired', request);
    await publishChange(context, {
      resources: ['bookingRequests'],
      recordId: request.id,
    });
  }
}

export const expireBookingRequestsJob: Job = {
  name: 'expireBookingRequests',
  cron: '* * * * *',
  run: context =>
    runInTransaction(context, transaction =>
      expireBookingRequests(transaction),
    ),
};
