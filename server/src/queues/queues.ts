// Each kind of work that can exhaust an instance has a queue, in which no tenant gets more than its share.
import type { Context } from '../context.js';
import { FairQueue, type ReleaseSlot } from './FairQueue.js';

export function createQueues() {
  return {
    // The running totals of `transactions` and `lockWaits` leave connections of the pool free for reads.
    transactions: new FairQueue({
      running: { total: 10, perTenant: 7 },
      waiting: { total: 2000, perTenant: 200 },
      waitTimeoutMs: 10_000,
    }),
    lockWaits: new FairQueue({
      running: { total: 3, perTenant: 2 },
      waiting: { total: 500, perTenant: 50 },
      waitTimeoutMs: 8000,
    }),
    // A slot lasts until the download ends.
    exports: new FairQueue({
      running: { total: 4, perTenant: 1 },
      waiting: { total: 20, perTenant: 1 },
      waitTimeoutMs: 10_000,
    }),
    reports: new FairQueue({
      running: { total: 2, perTenant: 1 },
      waiting: { total: 50, perTenant: 4 },
      waitTimeoutMs: 10_000,
    }),
    pdfs: new FairQueue({
      running: { total: 2, perTenant: 1 },
      waiting: { total: 100, perTenant: 8 },
      waitTimeoutMs: 30_000,
    }),
    importPreviews: new FairQueue({
      running: { total: 2, perTenant: 1 },
      waiting: { total: 20, perTenant: 1 },
      waitTimeoutMs: 30_000,
    }),
    // Decoding uses libuv's four threads, so the two image queues leave one for file reads and writes.
    images: new FairQueue({
      running: { total: 2, perTenant: 1 },
      waiting: { total: 200, perTenant: 24 },
      waitTimeoutMs: 30_000,
    }),
    largeImages: new FairQueue({
      running: { total: 1, perTenant: 1 },
      waiting: { total: 50, perTenant: 8 },
      waitTimeoutMs: 30_000,
    }),
  };
}

export type Queues = ReturnType<typeof createQueues>;
export type QueueName = keyof Queues;

/** A job has no tenant and takes no slot, because the number of job workers bounds it. */
export async function acquireQueueSlot(
  { dependencies, tenantId, signal }: Context,
  queueName: QueueName,
): Promise<ReleaseSlot> {
  return tenantId === undefined
    ? () => undefined
    : dependencies.queues[queueName].acquireSlot(tenantId, signal);
}

export async function runInQueue<Result>(
  context: Context,
  queueName: QueueName,
  work: () => Promise<Result>,
): Promise<Result> {
  const releaseSlot = await acquireQueueSlot(context, queueName);
  try {
    return await work();
  } finally {
    releaseSlot();
  }
}
