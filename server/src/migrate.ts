import dotenv from 'dotenv';
import { parseDatabaseUrl, runEntryPoint } from './config.js';
import { migrateDatabase } from './db/migrateDatabase.js';

await runEntryPoint(async () => {
  dotenv.config({ quiet: true });
  const migrationNames = await migrateDatabase(parseDatabaseUrl(process.env));
  console.log(
    [`Applied ${migrationNames.length} migrations.`, ...migrationNames].join(
      '\n',
    ),
  );
});
