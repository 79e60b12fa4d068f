// Schedules jobs by the database's clock. graphile-worker's crontab uses each instance's clock, so one
// instance that ran ahead would record future occurrences as done for all of them.
import { setTimeout } from 'node:timers/promises';
import { Cron } from 'croner';
import type { Dependencies } from '../context.js';
import { executeStatement, sql, type Database } from '../db/query.js';
import { createDatabaseClock } from './databaseClock.js';
import type { Job } from './job.js';

const MINUTE_MS = 60_000;
const RETRY_DELAY_MS = 5000;

/** Queues each due job once over all instances, also if its occurrence passed while none was running. */
export async function queueDueJobs(db: Database, jobs: Job[]): Promise<void> {
  const now = (await createDatabaseClock(db)).now();
  const schedules = jobs.flatMap(({ name, cron }) =>
    cron
      ? { name, nextRunAt: new Cron(cron, { utcOffset: 0 }).nextRun(now) }
      : [],
  );
  // A stored occurrence that is later than the next one means that the database's clock was set back.
  await executeStatement(
    db,
    sql`
      WITH upcoming (name, next_run_at) AS (
        SELECT * FROM unnest(
          ${schedules.map(schedule => schedule.name)}::text[],
          ${schedules.map(schedule => schedule.nextRunAt)}::timestamptz[]
        )
      ), inserted AS (
        INSERT INTO job_schedules (name, next_run_at) SELECT * FROM upcoming ON CONFLICT DO NOTHING
      ), due AS (
        UPDATE job_schedules stored SET next_run_at = upcoming.next_run_at
        FROM upcoming
        WHERE stored.name = upcoming.name AND upcoming.next_run_at > now()
          AND (stored.next_run_at <= now() OR stored.next_run_at > upcoming.next_run_at)
        RETURNING stored.name
      )
      SELECT graphile_worker.add_job(name) FROM due`,
  );
}

/** Calls `queueDueJobs` at the start of each minute until `signal` is aborted. */
export async function runScheduler(
  { pool, logger }: Dependencies,
  jobs: Job[],
  signal: AbortSignal,
): Promise<void> {
  while (!signal.aborted) {
    let delayMs = RETRY_DELAY_MS;
    try {
      const startTime = (await createDatabaseClock(pool)).now();
      await queueDueJobs(pool, jobs);
      delayMs = MINUTE_MS - (startTime.getTime() % MINUTE_MS);
    } catch (error) {
      logger.error({ err: error }, 'scheduling jobs failed');
    }
    // The timer rejects only when `signal` is aborted, which ends the loop.
    await setTimeout(delayMs, undefined, { signal }).catch(() => undefined);
  }
}
