import { setTimeout } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { runMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import pg from 'pg';

export const MIGRATION_OPTIONS = {
  dir: fileURLToPath(new URL('../../migrations', import.meta.url)),
  direction: 'up',
  migrationsTable: 'migrations',
  advisoryLockMode: 'wait',
  singleTransaction: true,
  log: () => undefined,
} as const;

const MAX_LOCK_ATTEMPT_COUNT = 100;
const LOCK_RETRY_DELAY_MS = 2000;
// lock_not_available and deadlock_detected.
const LOCK_FAILURE_SQLSTATES = ['55P03', '40P01'];

const LOCK_ALL_TABLES = `
  DO $$
  DECLARE
    table_name regclass;
  BEGIN
    -- Below deadlock_timeout, so that this transaction gives way before PostgreSQL aborts a request.
    SET LOCAL lock_timeout = '250ms';
    -- Authentication reads sessions, so new requests wait here while the running ones finish.
    IF to_regclass('sessions') IS NOT NULL THEN
      LOCK TABLE sessions;
      PERFORM pg_sleep(0.5);
    END IF;
    FOR table_name IN
      SELECT format('%I.%I', schemaname, tablename) FROM pg_tables
      WHERE schemaname IN ('public', 'suspended') AND pg_has_role(tableowner, 'USAGE')
        -- A concurrent run reads this table while it holds the runner's advisory lock.
        AND tablename <> 'migrations'
    LOOP
      EXECUTE format('LOCK TABLE %s', table_name);
    END LOOP;
    SET LOCAL lock_timeout = DEFAULT;
  END;
  $$`;

/** Migrations that took their locks as they ran would deadlock with the requests of running instances. */
async function beginExclusiveTransaction(client: pg.Client): Promise<void> {
  for (let attempt = 0; attempt < MAX_LOCK_ATTEMPT_COUNT; attempt += 1) {
    try {
      await client.query(`BEGIN; ${LOCK_ALL_TABLES}`);
      return;
    } catch (error) {
      if (!(
        error instanceof pg.DatabaseError &&
        LOCK_FAILURE_SQLSTATES.includes(error.code ?? '')
      )) {
        throw error;
      }
      await client.query('ROLLBACK');
      await setTimeout(LOCK_RETRY_DELAY_MS);
    }
  }
  throw new Error(
    `no migration was applied: another transaction, such as a backup, held a table lock during all ${MAX_LOCK_ATTEMPT_COUNT} attempts`,
  );
}

/** Applies the pending migrations and returns their names. Concurrent calls wait for each other. */
export async function migrateDatabase(databaseUrl: string): Promise<string[]> {
  await runMigrations({ connectionString: databaseUrl });
  const dbClient = new pg.Client(databaseUrl);
  await dbClient.connect();
  try {
    const options = { ...MIGRATION_OPTIONS, dbClient };
    const pendingMigrations = await runner({ ...options, dryRun: true });
    if (pendingMigrations.length === 0) {
      return [];
    }
    // The runner continues this transaction, and commits it.
    await beginExclusiveTransaction(dbClient);
    const migrations = await runner(options);
    return migrations.map(migration => migration.name);
  } finally {
    await dbClient.end();
  }
}
