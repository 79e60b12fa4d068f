import { fileURLToPath } from 'node:url';
import { runMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';

export const MIGRATION_OPTIONS = {
  dir: fileURLToPath(new URL('../../migrations', import.meta.url)),
  direction: 'up',
  migrationsTable: 'migrations',
  advisoryLockMode: 'wait',
  singleTransaction: true,
  log: () => undefined,
} as const;

/** Applies the pending migrations in one transaction and returns their names. Concurrent calls wait for each other. */
export async function migrateDatabase(databaseUrl: string): Promise<string[]> {
  await runMigrations({ connectionString: databaseUrl });
  const migrations = await runner({ ...MIGRATION_OPTIONS, databaseUrl });
  return migrations.map(migration => migration.name);
}
