import { expect, it } from 'vitest';
import { migrateDatabase } from '../../src/db/migrateDatabase.js';
import { createMemberClient, signInUser } from '../support/accounts.js';
import { moveLabCase } from '../support/labCases.js';
import { getAccountStatement } from '../support/partnerAccounts.js';
import { queryDatabase } from '../support/server.js';
import { moveOrder } from '../support/storeRecords.js';
import { createReleasedDatabase, databaseUrl } from './releasedDatabase.js';

await createReleasedDatabase();
// In release 0.2.0, a case or a price request kept its currency when its provider chose another.
const [labCase] = await queryDatabase(
  "UPDATE lab_cases SET currency = 'USD' RETURNING id, provider_org_id",
);
const [order] = await queryDatabase(
  "UPDATE orders SET currency = 'BHD' RETURNING id, store_id, clinic_id",
);
await queryDatabase(`
  UPDATE price_requests SET currency = 'USD', quote_price = NULL, lead_days = NULL;
  INSERT INTO lab_cases (clinic_id, provider_org_id, patient_id, kind, number, teeth, instructions, due_date, currency, fraction_digits, created_at)
  SELECT clinic_id, provider_org_id, patient_id, kind, 1000, teeth, instructions, due_date, currency, fraction_digits, created_at FROM lab_cases`);
await migrateDatabase(databaseUrl);
const owner = await signInUser({ destination: '+201000000001' });
const clinic = createMemberClient(order.clinic_id, owner);

it.each([
  ['lab_cases', 'price'],
  ['price_requests', 'quote_price'],
])(
  "gives the %s without a %s their provider's currency",
  async (tableName, priceColumn) => {
    expect(
      await queryDatabase(
        `SELECT currency FROM ${tableName} WHERE ${priceColumn} IS NULL`,
      ),
    ).toEqual([{ currency: 'EGP' }]);
  },
);

it('delivers a case that is priced in a former currency without an entry', async () => {
  const lab = createMemberClient(labCase.provider_org_id, owner);

  await moveLabCase(lab, labCase, 'delivered');

  expect(await getAccountStatement(clinic, lab)).toMatchObject({
    entries: [],
    unpricedCases: [],
  });
});

it('delivers an order in a former currency without an entry', async () => {
  const store = createMemberClient(order.store_id, owner);

  await moveOrder(store, order, ['confirmed', 'shipped', 'delivered']);

  expect(await getAccountStatement(clinic, store)).toMatchObject({
    entries: [],
  });
});
