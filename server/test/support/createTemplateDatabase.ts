import { loadDevConfig } from '../../dev/config.js';
import {
  createDatabaseIfMissing,
  dropDatabase,
  generateDatabaseUrl,
} from '../../dev/databases.js';
import { runEntryPoint } from '../../src/config.js';
import { migrateDatabase } from '../../src/db/migrateDatabase.js';

/** Runs the migrations once. Each test file works on its own copy of the result. */
export default async function createTemplateDatabase(project) {
  const templateUrl = generateDatabaseUrl(
    loadDevConfig().DATABASE_URL,
    'cuspline_template',
  );
  await runEntryPoint(() => createDatabaseIfMissing(templateUrl));
  await migrateDatabase(templateUrl);
  project.provide('templateUrl', templateUrl);
  return () => dropDatabase(templateUrl);
}
