// The demo network has records of every type, so it also covers the tables that are added later.
import { beforeAll, expect, it } from 'vitest';
import { seedDemo } from '../../../dev/seed/seedDemo.js';
import { addTime } from '../../../src/shared/time.js';
import { createMemberClient, signInUser } from '../../support/accounts.js';
import {
  deleteOrganisation,
  filterStoredFileIds,
  listOwnedFileIds,
  listTablesContaining,
  runErasureJobs,
} from '../../support/deletion.js';
import { runTestTransaction } from '../../support/notifications.js';
import { clock, queryDatabase } from '../../support/server.js';

const SEED_TIMEOUT_MS = 120_000;
const ORGANISATION_NAMES = [
  'Nile Smile Clinic',
  'Delta Dental Lab',
  'Cairo Dental Supply',
  'Cairo Dental Academy',
];
const SHARED_TABLES = [
  'organisations',
  'lab_cases',
  'price_requests',
  'orders',
  'order_lines',
  'group_buys',
  'group_buy_joins',
  'partner_accounts',
];

const organisations = {};
const fileIds = [];

async function findDemoOrganisation(name) {
  const [organisation] = await queryDatabase(
    `SELECT organisations.id, address, users.phone AS "ownerPhone"
     FROM organisations
     JOIN memberships ON organisation_id = organisations.id AND role = 'owner'
     JOIN users ON users.id = user_id
     WHERE name = $1`,
    [name],
  );
  return organisation;
}

beforeAll(async () => {
  clock.setTime(new Date());
  await runTestTransaction(seedDemo);
  for (const name of ORGANISATION_NAMES) {
    const organisation = await findDemoOrganisation(name);
    organisations[name] = organisation;
    fileIds.push(...(await listOwnedFileIds(organisation.id)));
    const owner = await signInUser({ destination: organisation.ownerPhone });
    await deleteOrganisation(createMemberClient(organisation.id, owner));
  }
  await runErasureJobs(addTime(clock.now(), { days: 30 }));
}, SEED_TIMEOUT_MS);

it.each(ORGANISATION_NAMES)(
  'leaves the id of %s only in records that partners share',
  async name => {
    const tables = await listTablesContaining(organisations[name].id);

    expect(tables.filter(table => !SHARED_TABLES.includes(table))).toEqual([]);
  },
);

it.each(ORGANISATION_NAMES)(
  'removes the name and address of %s from every table',
  async name => {
    expect(await listTablesContaining(name)).toEqual([]);
    expect(await listTablesContaining(organisations[name].address)).toEqual([]);
  },
);

it.each(['Lina Farouk', 'فاطمة إبراهيم', '+201110000', 'penicillin'])(
  'removes the patient data "%s" from every table',
  async text => {
    expect(await listTablesContaining(text)).toEqual([]);
  },
);

it('removes their files from the file directory', async () => {
  expect(fileIds).not.toEqual([]);
  expect(await filterStoredFileIds(fileIds)).toEqual([]);
});

it("keeps another clinic's patients", async () => {
  expect(await listTablesContaining('Rana Khalil')).toContain('patients');
});
