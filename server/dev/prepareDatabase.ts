import { runEntryPoint } from '../src/config.js';
import { createContext } from '../src/context.js';
import { migrateDatabase } from '../src/db/migrateDatabase.js';
import { claimFileDirectory } from './claimFileDirectory.js';
import { loadDevConfig } from './config.js';
import { createDatabaseIfMissing } from './databases.js';
import { createDevDependencies } from './dependencies.js';

await runEntryPoint(async () => {
  const config = loadDevConfig();
  await createDatabaseIfMissing(config.DATABASE_URL);
  await migrateDatabase(config.DATABASE_URL);
  const dependencies = createDevDependencies(config);
  await claimFileDirectory(createContext(dependencies));
  await dependencies.pool.end();
});
