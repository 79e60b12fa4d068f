import {
  Logger,
  parseCronItems,
  run,
  type Runner,
  type TaskList,
} from 'graphile-worker';
import { createContext, type Dependencies } from '../context.js';
import type { Job } from './job.js';

export function startJobRunner(
  jobs: Job[],
  dependencies: Dependencies,
): Promise<Runner> {
  const taskList: TaskList = {};
  for (const job of jobs) {
    taskList[job.name] = payload =>
      job.run(createContext(dependencies), payload);
  }
  const cronItems = jobs.flatMap(({ name, cron }) =>
    cron ? [{ task: name, match: cron }] : [],
  );

  return run({
    connectionString: dependencies.config.DATABASE_URL,
    concurrency: 2,
    maxPoolSize: 3,
    noHandleSignals: true,
    taskList,
    parsedCronItems: parseCronItems(cronItems),
    logger: new Logger(() => (level, message) => {
      dependencies.logger[level === 'error' ? 'error' : 'debug'](message);
    }),
  });
}
