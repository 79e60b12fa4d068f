import { beforeEach, expect, it, vi } from 'vitest';
import { migrateDatabase } from '../../src/db/migrateDatabase.js';
import { sendConcurrently } from '../support/client.js';
import { runTestTransaction } from '../support/notifications.js';
import { queryDatabase } from '../support/server.js';
import { createReleasedDatabase, databaseUrl } from './releasedDatabase.js';

beforeEach(createReleasedDatabase);

function waitForBlockedStatement() {
  return vi.waitUntil(
    async () => {
      const rows = await queryDatabase(
        "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
      );
      return rows.length > 0;
    },
    { timeout: 20_000 },
  );
}

it('does not deadlock with a transaction that reads the migrated tables in another order', async () => {
  let migration;

  await runTestTransaction(async ({ db }) => {
    await db.query('SELECT FROM courses');
    migration = migrateDatabase(databaseUrl);
    await waitForBlockedStatement();
    await db.query('SELECT FROM expenses');
  });

  expect(await migration).toContain('0240_amount_currencies');
});

it('applies the migrations in one of two concurrent runs', async () => {
  const runs = await sendConcurrently(2, () => migrateDatabase(databaseUrl));

  expect(runs.filter(names => names.length > 0)).toHaveLength(1);
});

it('does not wait for transactions when no migration is pending', async () => {
  await migrateDatabase(databaseUrl);

  const names = await runTestTransaction(async ({ db }) => {
    await db.query('SELECT FROM courses');
    return migrateDatabase(databaseUrl);
  });

  expect(names).toEqual([]);
});
