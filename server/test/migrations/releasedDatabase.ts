import { readFile } from 'node:fs/promises';
import { runner } from 'node-pg-migrate';
import { MIGRATION_OPTIONS } from '../../src/db/migrateDatabase.js';
import { dependencies, queryDatabase } from '../support/server.js';

const LAST_RELEASED_MIGRATION = 230;
export const databaseUrl = dependencies.config.DATABASE_URL;

export function applyMigrationsUpTo(migrationNumber) {
  return runner({
    ...MIGRATION_OPTIONS,
    databaseUrl,
    timestamp: true,
    count: migrationNumber,
  });
}

/** Replaces the test file's database with a filled one in the released schema. */
export async function createReleasedDatabase() {
  await queryDatabase('DROP SCHEMA public CASCADE; CREATE SCHEMA public');
  await applyMigrationsUpTo(LAST_RELEASED_MIGRATION);
  await queryDatabase(
    await readFile(new URL('rowsAt0230.sql', import.meta.url), 'utf8'),
  );
}
