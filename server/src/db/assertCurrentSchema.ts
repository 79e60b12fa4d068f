import { readdir } from 'node:fs/promises';
import { basename } from 'node:path';
import { ConfigError } from '../config.js';
import { MIGRATION_OPTIONS } from './migrateDatabase.js';
import { queryRow, sql, type Database } from './query.js';
import { queryColumn } from './queryColumn.js';

async function listAppliedMigrations(db: Database): Promise<string[]> {
  const { hasTable } = await queryRow<{ hasTable: boolean }>(
    db,
    sql`SELECT to_regclass('migrations') IS NOT NULL AS has_table`,
  );
  return hasTable
    ? queryColumn(db, sql`SELECT name FROM migrations ORDER BY name`)
    : [];
}

/** Throws a ConfigError unless the database has exactly the migrations of this release. */
export async function assertCurrentSchema(db: Database): Promise<void> {
  const expectedNames = (await readdir(MIGRATION_OPTIONS.dir))
    .filter(fileName => fileName.endsWith('.sql'))
    .map(fileName => basename(fileName, '.sql'));
  const appliedNames = await listAppliedMigrations(db);

  const unknownName = appliedNames.find(name => !expectedNames.includes(name));
  if (unknownName) {
    throw new ConfigError(
      `DATABASE_URL: the database has the migration ${unknownName} of a later release. Start that release, or restore a backup.`,
    );
  }
  const pendingName = expectedNames.find(name => !appliedNames.includes(name));
  if (pendingName) {
    throw new ConfigError(
      `DATABASE_URL: the database lacks the migration ${pendingName}. Run "npm run migrate".`,
    );
  }
}
