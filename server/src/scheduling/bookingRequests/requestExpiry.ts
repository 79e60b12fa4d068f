import { publishChange } from '../../changes/publishChange.js';
import type { Context } from '../../context.js';
import { runInTransaction } from '../../db/runInTransaction.js';
import type { Job } from '../../jobs/job.js';
import { notifyRequester } from './requestNotifications.js';
import { expireOverdueRequests } from './requestRemoval.repository.js';

/** With `userId`, expires only that user's requests. */
export async function expireBookingRequests(
  context: Context,
  userId?: string,
): Promise<void> {
  const requests = await expireOverdueRequests(context.db, context.now, userId);
  for (const request of requests) {
    await notifyRequester(
      context,
      request.movedAppointmentId
        ? 'move_request_expired'
        : 'booking_request_expired',
      request.id,
    );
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
