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
export const RUN_LARGE_IMPORT_JOB_NAME = 'runLargeImport';

const MAX_ATTEMPT_COUNT = 3;
const LARGE_ROW_COUNT = 5000;

/** Workers see the job when the transaction commits. The queue does not retry it: restartStalledRuns does. */
function buildEnqueueRuns(requestId: string): Sql {
  return sql`
    SELECT graphile_worker.add_job(
      CASE WHEN (preview ->> 'newCount')::integer + (preview ->> 'existingCount')::integer
          + (preview ->> 'skippedCount')::integer + coalesce((preview ->> 'combinedCount')::integer, 0) > ${LARGE_ROW_COUNT}
        THEN ${RUN_LARGE_IMPORT_JOB_NAME} ELSE ${RUN_IMPORT_JOB_NAME} END,
      json_build_object('id', id, 'runId', run_id, 'requestId', ${requestId}::text),
      max_attempts => 1, job_key => run_id::text
    )
    FROM runs WHERE status = 'running'`;
}

/** A run whose job still waits for a worker has no heartbeat, and is not stalled. */
function buildStalledCondition(heartbeatBefore: Date): Sql {
  return sql`
    status = 'running' AND heartbeat_at < ${heartbeatBefore}
    AND NOT EXISTS (SELECT FROM graphile_worker.jobs WHERE key = run_id::text AND attempts = 0)`;
}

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
  { userId, requestId }: { userId: string; requestId: string },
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
        RETURNING id, run_id, status, preview
      ) ${buildEnqueueRuns(requestId)}`,
  );
}

export async function restartStalledRuns(
  db: Database,
  heartbeatBefore: Date,
  { now, requestId }: { now: Date; requestId: string },
): Promise<void> {
  await executeStatement(
    db,
    sql`
      WITH runs AS (
        UPDATE imports SET
          status = CASE WHEN attempt_count < ${MAX_ATTEMPT_COUNT} THEN 'running' ELSE 'failed' END,
          progress = 0, run_id = gen_random_uuid(), attempt_count = attempt_count + 1, heartbeat_at = ${now}
        WHERE ${buildStalledCondition(heartbeatBefore)}
        RETURNING id, run_id, status, preview
      ) ${buildEnqueueRuns(requestId)}`,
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
    sql`SELECT organisation_id FROM imports WHERE ${buildStalledCondition(heartbeatBefore)}`,
  );
}
