import { expect, it, onTestFinished } from 'vitest';
import { assertCurrentSchema } from '../../src/db/assertCurrentSchema.js';
import { dependencies } from '../support/server.js';

/** Returns a connection that has run `statement` in a transaction, which rolls back after the test. */
async function connectWithChange(statement) {
  const client = await dependencies.pool.connect();
  onTestFinished(() => client.query('ROLLBACK').then(() => client.release()));
  await client.query(`BEGIN; ${statement}`);
  return client;
}

it('accepts a migrated database', async () => {
  await expect(assertCurrentSchema(dependencies.pool)).resolves.toBeUndefined();
});

it.each([
  ['an unmigrated database', 'DROP TABLE migrations', 'Run "npm run migrate"'],
  [
    'an older database',
    'DELETE FROM migrations WHERE id = (SELECT max(id) FROM migrations)',
    'Run "npm run migrate"',
  ],
  [
    'a newer database',
    "INSERT INTO migrations (name, run_on) VALUES ('9999_later', now())",
    'of a later release',
  ],
])('rejects %s', async (_title, statement, expectedMessage) => {
  const client = await connectWithChange(statement);

  await expect(assertCurrentSchema(client)).rejects.toThrow(expectedMessage);
});
