import type { Context } from '../context.js';

/**
 * Calls `work` with a copy of `context` whose `db` is one transaction. After
 * the commit it runs the `afterCommit` callbacks, whose failures are only logged.
 */
export async function runInTransaction<WorkContext extends Context, Result>(
  context: WorkContext,
  work: (context: WorkContext) => Promise<Result>,
): Promise<Result> {
  const { pool, logger } = context.dependencies;
  if (context.db !== pool) {
    throw new Error(
      'runInTransaction cannot be nested: context.db is already a transaction',
    );
  }
  const callbacks: (() => Promise<void>)[] = [];
  const afterCommit: Context['afterCommit'] = callback => {
    callbacks.push(callback);
  };

  const client = await pool.connect();
  let result: Result;
  let isConnectionBroken = false;
  try {
    await client.query('BEGIN');
    result = await work({ ...context, db: client, afterCommit });
    await client.query('COMMIT');
  } catch (error) {
    await client.query('ROLLBACK').catch(() => {
      isConnectionBroken = true;
    });
    throw error;
  } finally {
    client.release(isConnectionBroken);
  }

  for (const callback of callbacks) {
    await callback().catch((error: unknown) =>
      logger.error({ err: error }, 'afterCommit callback failed'),
    );
  }
  return result;
}
