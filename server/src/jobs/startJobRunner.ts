import { Logger, parseCronItems, run, type TaskList } from 'graphile-worker';
import { createContext, type Dependencies } from '../context.js';
import { isDatabaseUnavailable } from '../db/isDatabaseUnavailable.js';
import { createPool } from '../db/pool.js';
import type { Job } from './job.js';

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

/** Hides a failure's message from graphile-worker, which would log and store it unredacted. */
async function runJob(
  job: Job,
  dependencies: Dependencies,
  payload: unknown,
): Promise<void> {
  try {
    await job.run(createContext(dependencies), payload);
  } catch (error) {
    dependencies.logger.error({ err: error, job: job.name }, 'job failed');
    throw new Error(`job ${job.name} failed`, { cause: error });
  }
}

export async function startJobRunner(
  jobs: Job[],
  dependencies: Dependencies,
): Promise<JobRunner> {
  const { config, logger } = dependencies;
  const taskList: TaskList = {};
  for (const job of jobs) {
    taskList[job.name] = payload => runJob(job, dependencies, payload);
  }
  const cronItems = jobs.flatMap(({ name, cron }) =>
    cron ? [{ task: name, match: cron }] : [],
  );

  handleOutageRejections(dependencies);
  // graphile-worker expects pg's default type parsers.
  const pgPool = createPool(config.DATABASE_URL, logger, {
    max: 3,
    types: undefined,
  });
  const runner = await run({
    pgPool,
    concurrency: 2,
    noHandleSignals: true,
    taskList,
    parsedCronItems: parseCronItems(cronItems),
    logger: new Logger(() => (level, message) => {
      logger[level === 'error' ? 'error' : 'debug'](message);
    }),
  });
  return {
    async stop() {
      await runner.stop();
      await pgPool.end();
    },
  };
}
