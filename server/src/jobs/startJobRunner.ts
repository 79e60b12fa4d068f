import { randomUUID } from 'node:crypto';
import { Logger, run, type Runner, type TaskList } from 'graphile-worker';
import type { Pool } from 'pg';
import { z } from 'zod';
import { createContext, type Dependencies } from '../context.js';
import { isDatabaseUnavailable } from '../db/isDatabaseUnavailable.js';
import { createPool } from '../db/pool.js';
import { QUERY_TIMEOUT_MS } from '../db/sendStatement.js';
import { createDatabaseClock } from './databaseClock.js';
import type { Job } from './job.js';
import { runScheduler } from './scheduler.js';

const SHARED_WORKER_COUNT = 2;

const payloadSchema = z.object({ requestId: z.string() });

interface JobRunner {
  /** Finishes the running jobs, then closes the runner's database connections. */
  stop(): Promise<void>;
}

/**
 * graphile-worker does not await the statement that records a job's outcome, so
 * an outage during a job would end the process. Any other rejection still does.
 */
function handleOutageRejections({ logger }: Dependencies): void {
  process.on('unhandledRejection', error => {
    if (!isDatabaseUnavailable(error)) {
      throw error;
    }
    logger.error({ err: error }, 'a background statement failed');
  });
}

/**
 * Runs `job` by the database's clock, under the id of the request that queued it, if any. Hides a
 * failure's message from graphile-worker, which would log and store it unredacted.
 */
export async function executeJob(
  job: Job,
  dependencies: Dependencies,
  payload: unknown,
): Promise<void> {
  const { pool, logger } = dependencies;
  const requestId =
    payloadSchema.safeParse(payload).data?.requestId ?? randomUUID();
  try {
    const clock = await createDatabaseClock(pool);
    await job.run(
      createContext({ ...dependencies, clock }, requestId),
      payload,
    );
  } catch (error) {
    logger.error({ requestId, err: error, job: job.name }, 'job failed');
    throw new Error(`job ${job.name} failed`, { cause: error });
  }
}

function startWorkers(
  dependencies: Dependencies,
  pgPool: Pool,
  jobs: Job[],
  concurrency: number,
): Promise<Runner> {
  const taskList: TaskList = {};
  for (const job of jobs) {
    taskList[job.name] = payload => executeJob(job, dependencies, payload);
  }
  return run({
    pgPool,
    concurrency,
    noHandleSignals: true,
    taskList,
    parsedCronItems: [],
    logger: new Logger(() => (level, message) => {
      dependencies.logger[level === 'error' ? 'error' : 'debug'](message);
    }),
  });
}

export async function startJobRunner(
  jobs: Job[],
  dependencies: Dependencies,
): Promise<JobRunner> {
  const { config, logger } = dependencies;
  const workerGroups = [
    {
      jobs: jobs.filter(job => !job.hasOwnWorker),
      concurrency: SHARED_WORKER_COUNT,
    },
    ...jobs
      .filter(job => job.hasOwnWorker)
      .map(job => ({ jobs: [job], concurrency: 1 })),
  ];

  handleOutageRejections(dependencies);
  const pgPool = createPool(config.DATABASE_URL, logger, {
    // Each group keeps one connection for LISTEN.
    max: workerGroups.length + 2,
    // graphile-worker expects pg's default type parsers.
    types: undefined,
    query_timeout: QUERY_TIMEOUT_MS,
  });
  const runners: Runner[] = [];
  for (const group of workerGroups) {
    runners.push(
      await startWorkers(dependencies, pgPool, group.jobs, group.concurrency),
    );
  }
  const controller = new AbortController();
  const scheduler = runScheduler(dependencies, jobs, controller.signal);

  return {
    async stop() {
      controller.abort();
      await Promise.all([scheduler, ...runners.map(runner => runner.stop())]);
      await pgPool.end();
    },
  };
}
