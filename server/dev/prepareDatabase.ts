import { runEntryPoint } from '../src/config.js';
import { migrateDatabase } from '../src/db/migrateDatabase.js';
import { loadDevConfig } from './config.js';
import { createDatabaseIfMissing } from './databases.js';

await runEntryPoint(async () => {
  const { DATABASE_URL } = loadDevConfig();
  await createDatabaseIfMissing(DATABASE_URL);
  await migrateDatabase(DATABASE_URL);
});
