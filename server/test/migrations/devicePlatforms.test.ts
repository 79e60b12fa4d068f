import { expect, it } from 'vitest';
import { migrateDatabase } from '../../src/db/migrateDatabase.js';
import { queryDatabase } from '../support/server.js';
import { createReleasedDatabase, databaseUrl } from './releasedDatabase.js';

it("deletes a web device's registration and keeps its session", async () => {
  await createReleasedDatabase();
  const [device] = await queryDatabase(
    "UPDATE devices SET platform = 'web' RETURNING session_id",
  );

  await migrateDatabase(databaseUrl);

  expect(
    await queryDatabase(
      'SELECT platform FROM sessions LEFT JOIN devices ON session_id = id WHERE id = $1',
      [device.session_id],
    ),
  ).toEqual([{ platform: null }]);
});
