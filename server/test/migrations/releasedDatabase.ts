import { readFile } from 'node:fs/promises';
import { runner } from 'node-pg-migrate';
import { MIGRATION_OPTIONS } from '../../src/db/migrateDatabase.js';
import { dependencies, queryDatabase } from '../support/server.js';

const LAST_MIGRATION_BY_RELEASE = { '0.1.0': 230, '0.2.0': 330 };
export const databaseUrl = dependencies.config.DATABASE_URL;

function applyMigrationsUpTo(migrationNumber) {
  return runner({
    ...MIGRATION_OPTIONS,
    databaseUrl,
    timestamp: true,
    count: migrationNumber,
  });
}

/** Replaces the test file's database with a filled one in the schema of the first release. */
export async function createFirstReleaseDatabase() {
  await queryDatabase('DROP SCHEMA public CASCADE; CREATE SCHEMA public');
  await applyMigrationsUpTo(LAST_MIGRATION_BY_RELEASE['0.1.0']);
  await queryDatabase(
    await readFile(new URL('rowsAt0230.sql', import.meta.url), 'utf8'),
  );
}

/** Replaces the test file's database with a filled one in the schema of the latest release. */
export async function createReleasedDatabase() {
  await createFirstReleaseDatabase();
  await applyMigrationsUpTo(LAST_MIGRATION_BY_RELEASE['0.2.0']);
}
