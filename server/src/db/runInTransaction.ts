// A transaction that waits for a lock holds a connection, so writes that are blocked by one long
// transaction, such as an import, could take the whole pool. A request's transaction therefore runs
// with a short lock timeout first. If that expires, it rolls back and runs again in the queue
// `lockWaits`, which has few connections and a long lock timeout.
import type { Context } from '../context.js';
import { runInQueue } from '../queues/queues.js';
import { isDeadlock, isLockTimeout } from './lockErrors.js';
import { sendStatement } from './sendStatement.js';

export const SHORT_LOCK_TIMEOUT_MS = 50;
// Together with the wait timeout of `lockWaits`, this is below the app's request timeout of 15 seconds.
const LONG_LOCK_TIMEOUT_MS = 5000;
const MAX_DEADLOCK_RETRY_COUNT = 3;

type Work<WorkContext, Result> = (context: WorkContext) => Promise<Result>;

type Callback = () => Promise<void>;

interface Commit<Result> {
  result: Result;
  callbacks: Callback[];
}

async function runCallbacks(
  { dependencies }: Context,
  callbacks: Callback[],
): Promise<void> {
  for (const callback of callbacks) {
    await callback().catch((error: unknown) =>
      dependencies.logger.error({ err: error }, 'transaction callback failed'),
    );
  }
}

async function commitWork<WorkContext extends Context, Result>(
  context: WorkContext,
  work: Work<WorkContext, Result>,
  lockTimeoutMs?: number,
): Promise<Commit<Result>> {
  const { pool } = context.dependencies;
  if (context.db !== pool) {
    throw new Error(
      'runInTransaction cannot be nested: context.db is already a transaction',
    );
  }
  const commitCallbacks: Callback[] = [];
  let rollbackCallbacks: Callback[] = [];

  const client = await pool.connect();
  let isConnectionBroken = false;
  try {
    await sendStatement(client, {
      text: lockTimeoutMs
        ? `BEGIN; SET LOCAL lock_timeout = ${lockTimeoutMs}`
        : 'BEGIN',
    });
    const result = await work({
      ...context,
      db: client,
      afterCommit: callback => commitCallbacks.push(callback),
      onRollback: callback => rollbackCallbacks.push(callback),
    });
    // A COMMIT whose response is lost may have succeeded.
    rollbackCallbacks = [];
    await sendStatement(client, { text: 'COMMIT' });
    return { result, callbacks: commitCallbacks };
  } catch (error) {
    await sendStatement(client, { text: 'ROLLBACK' }).catch(() => {
      isConnectionBroken = true;
    });
    await runCallbacks(context, rollbackCallbacks);
    throw error;
  } finally {
    client.release(isConnectionBroken);
  }
}

async function commitWithRetries<WorkContext extends Context, Result>(
  context: WorkContext,
  work: Work<WorkContext, Result>,
  lockTimeoutMs?: number,
): Promise<Commit<Result>> {
  for (let retryCount = 0; ; retryCount += 1) {
    try {
      return await commitWork(context, work, lockTimeoutMs);
    } catch (error) {
      if (!isDeadlock(error) || retryCount === MAX_DEADLOCK_RETRY_COUNT) {
        throw error;
      }
      context.dependencies.logger.warn(
        { err: error },
        'retrying a deadlocked transaction',
      );
    }
  }
}

async function commitInQueues<WorkContext extends Context, Result>(
  context: WorkContext,
  work: Work<WorkContext, Result>,
): Promise<Commit<Result>> {
  try {
    return await runInQueue(context, 'transactions', () =>
      commitWithRetries(context, work, SHORT_LOCK_TIMEOUT_MS),
    );
  } catch (error) {
    if (!isLockTimeout(error)) {
      throw error;
    }
    return runInQueue(context, 'lockWaits', () =>
      commitWithRetries(context, work, LONG_LOCK_TIMEOUT_MS),
    );
  }
}

async function finishCommit<Result>(
  context: Context,
  { result, callbacks }: Commit<Result>,
): Promise<Result> {
  await runCallbacks(context, callbacks);
  return result;
}

/** `runInTransaction` without its queues, for a job or for slow work that holds a slot of another queue. */
export async function runInLongTransaction<WorkContext extends Context, Result>(
  context: WorkContext,
  work: Work<WorkContext, Result>,
): Promise<Result> {
  return finishCommit(context, await commitWithRetries(context, work));
}

/**
 * Calls `work` with a copy of `context` whose `db` is one transaction. After a deadlock or a lock
 * timeout `work` is called again, so any effect outside the database belongs in `afterCommit`,
 * or is undone in `onRollback`. Failures of those callbacks are only logged.
 */
export async function runInTransaction<WorkContext extends Context, Result>(
  context: WorkContext,
  work: Work<WorkContext, Result>,
): Promise<Result> {
  return context.tenantId === undefined
    ? runInLongTransaction(context, work)
    : finishCommit(context, await commitInQueues(context, work));
}
