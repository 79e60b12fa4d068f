import { readdir } from 'node:fs/promises';
import { basename } from 'node:path';
import { expect, vi } from 'vitest';
import { SHORT_LOCK_TIMEOUT_MS } from '../../src/db/runInTransaction.js';
import { decryptText } from '../../src/shared/encryption.js';
import { anonymousClient, requestCode } from './accounts.js';
import { readBody } from './client.js';
import { runTestTransaction } from './notifications.js';
import { clock, dependencies, queryDatabase, runJob } from './server.js';

/** 30 days after START_TIME. */
export const COMPLETION_TIME = '2027-03-03T07:00:00.000Z';
export const LAST_UNDO_TIME = '2027-03-03T06:59:59.999Z';

export function deleteAccount(user) {
  return readBody(user.post('/me/deletion'));
}

export async function deleteOrganisation(owner) {
  const { name } = await readBody(owner.get(''));
  return readBody(owner.post('/deletion', { name }));
}

export function postRestore({ id, user }) {
  return user.post(`/me/deleted-organisations/${id}/restore`);
}

/** Returns the body of the verification response. */
export async function signInAgain({ destination }) {
  const code = await requestCode(destination);
  return readBody(anonymousClient.post('/auth/verify', { destination, code }));
}

export async function runErasureJobs(instant = COMPLETION_TIME) {
  clock.setTime(instant);
  await runJob('eraseAccounts');
  await runJob('eraseOrganisations');
}

async function decryptStoredResponses() {
  const rows = await queryDatabase(
    'SELECT response_body FROM idempotency_keys WHERE response_body IS NOT NULL',
  );
  return rows
    .map(row => decryptText({ dependencies }, row.response_body))
    .join();
}

/** Returns the names of the tables, in any schema, in which any column contains `text`. */
export async function listTablesContaining(text) {
  const tables = await queryDatabase(`
    SELECT format('%I.%I', schemaname, tablename)::regclass::text AS name
    FROM pg_tables WHERE schemaname NOT IN ('pg_catalog', 'information_schema')`);
  const searches = tables.map(
    ({ name }) =>
      `SELECT '${name}' AS name FROM ${name} stored WHERE strpos(lower(to_jsonb(stored)::text), lower($1)) > 0`,
  );
  const responseSearch = `SELECT 'idempotency_keys' WHERE strpos(lower($2), lower($1)) > 0`;
  const matches = await queryDatabase(
    `${[...searches, responseSearch].join(' UNION ')} ORDER BY name`,
    [text, await decryptStoredResponses()],
  );
  return matches.map(table => table.name);
}

/** Returns those of `fileIds` that have content in the file directory. */
export async function filterStoredFileIds(fileIds) {
  const paths = await readdir(dependencies.config.FILE_DIRECTORY, {
    recursive: true,
  });
  const storedNames = paths.map(path => basename(path));
  return fileIds.filter(id => storedNames.includes(id));
}

export async function listOwnedFileIds(ownerId) {
  const files = await queryDatabase(
    'SELECT id FROM files WHERE $1 IN (organisation_id, user_id)',
    [ownerId],
  );
  return files.map(file => file.id);
}

/** Ignores a request's first attempt, which waits only for SHORT_LOCK_TIMEOUT_MS. */
export function waitForLockWaits(expectedCount = 1) {
  return vi.waitFor(
    async () =>
      expect(
        await queryDatabase(
          `SELECT FROM pg_locks JOIN pg_stat_activity USING (pid)
           WHERE datname = current_database() AND waitstart < now() - $1 * interval '1 ms'`,
          [2 * SHORT_LOCK_TIMEOUT_MS],
        ),
      ).toHaveLength(expectedCount),
    { timeout: 20_000 },
  );
}

/**
 * Runs `work` in a transaction, calls `startBlockedOperation`, and commits once that operation waits for a lock.
 * Returns the result of the blocked operation.
 */
export async function runBlockingTransaction(work, startBlockedOperation) {
  let blockedOperation;
  await runTestTransaction(async transaction => {
    await work(transaction);
    blockedOperation = startBlockedOperation();
    await waitForLockWaits();
  });
  return blockedOperation;
}
