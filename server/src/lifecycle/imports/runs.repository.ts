import {
  executeStatement,
  queryOptionalRow,
  sql,
  type Database,
  type Sql,
} from '../../db/query.js';
import { queryColumn } from '../../db/queryColumn.js';
import type { ImportPreview, ImportRun } from './imports.schemas.js';

export const RUN_IMPORT_JOB_NAME = 'runImport';

const MAX_ATTEMPT_COUNT = 3;

// Workers see the job when the transaction commits. The queue does not retry it: restartStalledRuns does.
const ENQUEUE_RUNS = sql`
  SELECT graphile_worker.add_job(${RUN_IMPORT_JOB_NAME}, json_build_object('id', id, 'runId', run_id), max_attempts => 1)
  FROM runs WHERE status = 'running'`;

function buildCurrentRunCondition({ id, runId }: ImportRun): Sql {
  return sql`id = ${id} AND run_id = ${runId} AND status = 'running'`;
}

export async function hasRunningImport(
  db: Database,
  organisationId: string,
): Promise<boolean> {
  const rowCount = await executeStatement(
    db,
    sql`SELECT FROM imports WHERE organisation_id = ${organisationId} AND status = 'running'`,
  );
  return rowCount > 0;
}

export async function startRun(
  db: Database,
  id: string,
  userId: string,
  { now, expiresAt }: { now: Date; expiresAt: Date },
): Promise<void> {
  await executeStatement(
    db,
    sql`
      WITH runs AS (
        UPDATE imports SET
          status = 'running', progress = 0, started_by_user_id = ${userId}, run_id = gen_random_uuid(),
          attempt_count = 1, heartbeat_at = ${now}, expires_at = ${expiresAt}
        WHERE id = ${id}
        RETURNING id, run_id, status
      ) ${ENQUEUE_RUNS}`,
  );
}

export async function restartStalledRuns(
  db: Database,
  heartbeatBefore: Date,
  now: Date,
): Promise<void> {
  await executeStatement(
    db,
    sql`
      WITH runs AS (
        UPDATE imports SET
          status = CASE WHEN attempt_count < ${MAX_ATTEMPT_COUNT} THEN 'running' ELSE 'failed' END,
          progress = 0, run_id = gen_random_uuid(), attempt_count = attempt_count + 1, heartbeat_at = ${now}
        WHERE status = 'running' AND heartbeat_at < ${heartbeatBefore}
        RETURNING id, run_id, status
      ) ${ENQUEUE_RUNS}`,
  );
}

/** Returns undefined when another run has replaced `run`, or its organisation is deleted. */
export function findCurrentRun(
  db: Database,
  run: ImportRun,
): Promise<{ organisationId: string; userId: string } | undefined> {
  return queryOptionalRow(
    db,
    sql`
      SELECT organisation_id, started_by_user_id AS user_id FROM imports
      WHERE ${buildCurrentRunCondition(run)} AND NOT (SELECT deleted FROM organisations WHERE id = organisation_id)`,
  );
}

export async function recordHeartbeat(
  db: Database,
  run: ImportRun,
  progress: number,
  now: Date,
): Promise<void> {
  await executeStatement(
    db,
    sql`UPDATE imports SET progress = ${progress}, heartbeat_at = ${now} WHERE ${buildCurrentRunCondition(run)}`,
  );
}

/** Throws when another run has replaced `run`, so that the transaction rolls back. */
export async function markCompleted(
  db: Database,
  run: ImportRun,
  result: ImportPreview,
): Promise<void> {
  const rowCount = await executeStatement(
    db,
    sql`
      UPDATE imports SET status = 'completed', progress = 1, file_id = NULL, preview = ${result}
      WHERE ${buildCurrentRunCondition(run)}`,
  );
  if (rowCount === 0) {
    throw new Error(`run ${run.runId} of import ${run.id} has been replaced`);
  }
}

export async function markFailed(db: Database, run: ImportRun): Promise<void> {
  await executeStatement(
    db,
    sql`UPDATE imports SET status = 'failed' WHERE ${buildCurrentRunCondition(run)}`,
  );
}

export function listStalledOrganisationIds(
  db: Database,
  heartbeatBefore: Date,
): Promise<string[]> {
  return queryColumn(
    db,
    sql`SELECT organisation_id FROM imports WHERE status = 'running' AND heartbeat_at < ${heartbeatBefore}`,
  );
}
