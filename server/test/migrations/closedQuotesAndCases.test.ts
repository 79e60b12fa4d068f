import { expect, it } from 'vitest';
import { migrateDatabase } from '../../src/db/migrateDatabase.js';
import { queryDatabase } from '../support/server.js';
import { createReleasedDatabase, databaseUrl } from './releasedDatabase.js';

await createReleasedDatabase();
await queryDatabase(`
  INSERT INTO price_requests (
    comparison_id, from_clinic_id, to_org_id, quote_price, lead_days, currency, fraction_digits, outcome, created_at
  )
  SELECT comparison_id, from_clinic_id, (SELECT store_id FROM products), 900, 2, 'KWD', 3, 'accepted', created_at
  FROM price_requests;
  UPDATE lab_cases SET patient_id = NULL, status = 'in_work', delivered_at = NULL`);
await migrateDatabase(databaseUrl);

it('declines the other quotes of a comparison that has an accepted one', async () => {
  expect(
    await queryDatabase('SELECT outcome FROM price_requests ORDER BY outcome'),
  ).toEqual([{ outcome: 'accepted' }, { outcome: 'declined' }]);
});

it('cancels the open case of a deleted patient', async () => {
  expect(await queryDatabase('SELECT DISTINCT status FROM lab_cases')).toEqual([
    { status: 'cancelled' },
  ]);
});
