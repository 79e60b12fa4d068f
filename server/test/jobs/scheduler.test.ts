import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { queueDueJobs } from '../../src/jobs/scheduler.js';
import { executeJob } from '../../src/jobs/startJobRunner.js';
import { sendConcurrently } from '../support/client.js';
import { dependencies, queryDatabase } from '../support/server.js';

const DAY_MS = 24 * 60 * 60_000;
// Yearly, so that no real occurrence passes during a test.
const JOB = { name: 'testJob', cron: '0 0 1 1 *' };

function runSchedulerOnce() {
  return queueDueJobs(dependencies.pool, [JOB]);
}

function setNextRun(intervalFromNow) {
  return queryDatabase(
    'UPDATE job_schedules SET next_run_at = now() + $1::interval',
    [intervalFromNow],
  );
}

function listQueuedJobs() {
  return queryDatabase('SELECT id FROM graphile_worker.jobs');
}

beforeEach(async () => {
  await queryDatabase(`
    DELETE FROM job_schedules;
    SELECT graphile_worker.complete_jobs(ARRAY(SELECT id FROM graphile_worker.jobs))`);
  await runSchedulerOnce();
});

afterEach(() => {
  vi.useRealTimers();
});

it('stores the next occurrence in UTC', async () => {
  expect(await queryDatabase('SELECT next_run_at FROM job_schedules')).toEqual([
    { next_run_at: `${new Date().getUTCFullYear() + 1}-01-01T00:00:00.000Z` },
  ]);
});

it('queues a due job once over several instances', async () => {
  await setNextRun('-1 minute');

  await sendConcurrently(4, runSchedulerOnce);

  expect(await listQueuedJobs()).toHaveLength(1);
});

it('changes nothing on an instance whose clock is ahead', async () => {
  const schedules = await queryDatabase('TABLE job_schedules');
  vi.setSystemTime(Date.now() + 400 * DAY_MS);

  await runSchedulerOnce();

  expect(await listQueuedJobs()).toEqual([]);
  expect(await queryDatabase('TABLE job_schedules')).toEqual(schedules);
});

it("resumes after the database's clock was set back", async () => {
  await setNextRun('3 years');

  await runSchedulerOnce();

  expect(await listQueuedJobs()).toHaveLength(1);
});

it("gives a job the database's time on an instance whose clock is a day ahead", async () => {
  const run = vi.fn();
  const actualTime = Date.now();
  vi.setSystemTime(actualTime + DAY_MS);

  await executeJob({ ...JOB, run }, dependencies, {});

  const [{ now }] = run.mock.lastCall;
  expect(Math.abs(now - actualTime)).toBeLessThan(DAY_MS / 24);
});

it('runs a job under the id of the request that queued it', async () => {
  const run = vi.fn();

  await executeJob({ ...JOB, run }, dependencies, { requestId: 'request-1' });

  expect(run.mock.lastCall[0].requestId).toBe('request-1');
});
