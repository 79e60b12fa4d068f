// The server of the end-to-end tests. Its database and files last as long as the process.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runEntryPoint } from '../src/config.js';
import { migrateDatabase } from '../src/db/migrateDatabase.js';
import { loadDevConfig } from './config.js';
import {
  createDatabaseIfMissing,
  dropDatabase,
  generateDatabaseUrl,
} from './databases.js';
import { runDevServer } from './runDevServer.js';

await runEntryPoint(async () => {
  const DATABASE_URL = generateDatabaseUrl(
    loadDevConfig().DATABASE_URL,
    'cuspline_e2e',
  );
  await createDatabaseIfMissing(DATABASE_URL);
  const FILE_DIRECTORY = await mkdtemp(join(tmpdir(), 'cuspline-files-'));
  try {
    await migrateDatabase(DATABASE_URL);
    await runDevServer(loadDevConfig({ DATABASE_URL, FILE_DIRECTORY }));
  } finally {
    await dropDatabase(DATABASE_URL);
    await rm(FILE_DIRECTORY, { recursive: true });
  }
});
