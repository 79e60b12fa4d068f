import { expect, it } from 'vitest';
import { manifests } from '../../../src/domains.js';
import {
  eraseAccount,
  eraseOrganisation,
} from '../../../src/lifecycle/deletion/erasure.service.js';
import { createTestClinic, signInUser } from '../../support/accounts.js';
import {
  COMPLETION_TIME,
  deleteAccount,
  deleteOrganisation,
} from '../../support/deletion.js';
import { runTestTransaction } from '../../support/notifications.js';
import { clock, queryDatabase, START_TIME } from '../../support/server.js';

const EXEMPT_TABLES = manifests.flatMap(manifest =>
  Object.keys(manifest.erasureExemptions ?? {}),
);

/** Returns the tables that `erase` has a statement for, whether or not it matches a row. */
function listWrittenTables(erase) {
  clock.setTime(COMPLETION_TIME);
  return runTestTransaction(async transaction => {
    await erase(transaction);
    const { rows } = await transaction.db.query(`
      SELECT relation::regclass::text AS name FROM pg_locks
      WHERE pid = pg_backend_pid() AND mode = 'RowExclusiveLock'`);
    return rows.map(row => row.name);
  });
}

/** Returns the tables that are not in `writtenTables`, and that no foreign key cascades to from one of them. */
async function listUnerasedTables(writtenTables) {
  // The rows of organisations and users are anonymised in place, so nothing cascades from them.
  const rows = await queryDatabase(
    `
      WITH RECURSIVE erased (id) AS (
        SELECT unnest($1::regclass[])
        UNION
        SELECT conrelid FROM pg_constraint JOIN erased ON confrelid = erased.id
        WHERE confdeltype = 'c' AND confrelid NOT IN ('organisations'::regclass, 'users'::regclass)
      )
      SELECT relname AS name, ARRAY(SELECT confrelid::regclass::text FROM pg_constraint WHERE conrelid = pg_class.oid AND confdeltype = 'c') AS owners
      FROM pg_class
      WHERE relnamespace = 'public'::regnamespace AND relkind = 'r' AND oid NOT IN (SELECT id FROM erased)`,
    [writtenTables],
  );
  return rows.filter(table => !EXEMPT_TABLES.includes(table.name));
}

async function eraseNewOrganisation() {
  const clinic = await createTestClinic();
  await deleteOrganisation(clinic);
  return listWrittenTables(context => eraseOrganisation(context, clinic.id));
}

async function eraseNewAccount() {
  clock.setTime(START_TIME);
  const user = await signInUser();
  await deleteAccount(user);
  return listWrittenTables(context => eraseAccount(context, user.id));
}

const organisationTables = await eraseNewOrganisation();
const accountTables = await eraseNewAccount();

it('erases each table that no manifest lists as exempt', async () => {
  expect(
    await listUnerasedTables([...organisationTables, ...accountTables]),
  ).toEqual([]);
});

it.each([
  ['organisations', organisationTables],
  ['users', accountTables],
])(
  'erases each table that belongs to %s with its owner',
  async (owner, writtenTables) => {
    const tables = await listUnerasedTables(writtenTables);

    expect(tables.filter(table => table.owners.includes(owner))).toEqual([]);
  },
);
