import { expect, it } from 'vitest';
import { manifests } from '../../../src/domains.js';
import {
  createTestClinic,
  createTestOrganisation,
} from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import {
  createIssuedInvoice,
  createTestPatient,
} from '../../support/clinicRecords.js';
import {
  createTestAcademy,
  createTestCourse,
  enrolNewUsers,
} from '../../support/courses.js';
import {
  downloadExport,
  exportTable,
  readTable,
} from '../../support/exports.js';
import { queryDatabase } from '../../support/server.js';
import {
  createTestGroupBuy,
  createTestOrder,
  createTestProduct,
  createTestStore,
  joinGroupBuy,
} from '../../support/storeRecords.js';

const FILE_NAMES = {
  audit_entries: 'audit_log',
  dentist_profiles: 'dentist_profile',
  organisations: 'organisation',
  price_comparisons: 'price_requests',
  price_list_items: 'price_list',
  sessions: 'devices',
  users: 'account',
};
const EXEMPT_TABLES = manifests.flatMap(manifest =>
  Object.keys(manifest.exportExemptions ?? {}),
);

it('has a CSV file for each table that no manifest lists as exempt', async () => {
  const members = await Promise.all(
    ['clinic', 'lab', 'store', 'academy'].map(type =>
      createTestOrganisation({ type }),
    ),
  );

  const archives = await Promise.all(
    [...members, members[0].user].map(downloadExport),
  );

  const paths = archives.flatMap(Object.keys);
  const tables = await queryDatabase(
    "SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public'",
  );
  expect(
    tables.filter(
      ({ name }) =>
        !EXEMPT_TABLES.includes(name) &&
        !paths.includes(`${FILE_NAMES[name] ?? name}.csv`),
    ),
  ).toEqual([]);
});

it("omits other organisations' records", async () => {
  await createIssuedInvoice(await createTestClinic());

  const archive = await downloadExport(await createTestClinic());

  const tableNames = Object.keys(archive).map(path => path.replace('.csv', ''));
  expect(
    tableNames.filter(name => readTable(archive, name).length > 0),
  ).toEqual(['organisation', 'members', 'audit_log']);
});

it('includes an order in the exports of both parties', async () => {
  const clinic = await createTestClinic();
  const store = await createTestStore();
  await createTestOrder(clinic, [await createTestProduct(store), 2]);

  const lines = await Promise.all(
    [clinic, store].map(member => exportTable(member, 'order_lines')),
  );

  expect(lines).toMatchObject([[{ qty: '2' }], [{ qty: '2' }]]);
});

it("includes only the clinic's own join of a group buy", async () => {
  const store = await createTestStore();
  const groupBuy = await createTestGroupBuy(
    store,
    await createTestProduct(store),
  );
  const clinic = await createTestClinic();
  await joinGroupBuy(clinic, groupBuy, 2);
  await joinGroupBuy(await createTestClinic(), groupBuy, 3);

  expect(await exportTable(clinic, 'group_buy_joins')).toMatchObject([
    { qty: '2' },
  ]);
});

it("lists an academy's enrolments", async () => {
  const academy = await createTestAcademy();
  await enrolNewUsers(await createTestCourse(academy), 1);

  expect(await exportTable(academy, 'enrolments')).toMatchObject([
    { status: 'enrolled' },
  ]);
});

it('counts the records and files in the summary', async () => {
  const clinic = await createTestClinic();
  const { recordCount } = await readBody(clinic.get('/export/summary'));
  await createTestPatient(clinic);

  expect(await readBody(clinic.get('/export/summary'))).toMatchObject({
    recordCount: recordCount + 1,
    fileCount: 0,
  });
});
