import { beforeEach, expect, it } from 'vitest';
import { migrateDatabase } from '../../src/db/migrateDatabase.js';
import { sendConcurrently } from '../support/client.js';
import { createReleasedDatabase, databaseUrl } from './releasedDatabase.js';

beforeEach(createReleasedDatabase);

it('applies the migrations in one of two concurrent runs', async () => {
  const runs = await sendConcurrently(2, () => migrateDatabase(databaseUrl));

  expect(runs.filter(names => names.length > 0)).toHaveLength(1);
});
