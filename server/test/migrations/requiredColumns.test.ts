import { describe, expect, it } from 'vitest';
import { migrateDatabase } from '../../src/db/migrateDatabase.js';
import { queryDatabase } from '../support/server.js';
import { createReleasedDatabase, databaseUrl } from './releasedDatabase.js';

const NOT_NULL_VIOLATION = '23502';
const FOREIGN_KEY_VIOLATION = '23503';

const CURRENCIES_BY_TABLE = {
  expenses: 'EGP',
  price_list_items: 'EGP',
  plan_items: 'EGP',
  products: 'KWD',
  courses: 'USD',
};

await createReleasedDatabase();
// An instance of 0.1.0 inserted such rows while it ran on the schema of 0.2.0.
for (const tableName of Object.keys(CURRENCIES_BY_TABLE)) {
  await queryDatabase(`UPDATE ${tableName} SET amount_currency = NULL`);
}
await migrateDatabase(databaseUrl);

describe.each(Object.entries(CURRENCIES_BY_TABLE))(
  '%s.amount_currency',
  (tableName, currency) => {
    it("gets the organisation's currency where it was NULL", async () => {
      expect(
        await queryDatabase(
          `SELECT DISTINCT amount_currency FROM ${tableName}`,
        ),
      ).toEqual([{ amount_currency: currency }]);
    });

    it('rejects NULL', async () => {
      await expect(
        queryDatabase(`UPDATE ${tableName} SET amount_currency = NULL`),
      ).rejects.toMatchObject({ code: NOT_NULL_VIOLATION });
    });
  },
);

it("rejects a follow-up contact whose clinic_id is not its appointment's", async () => {
  await expect(
    queryDatabase(`
      INSERT INTO follow_up_contacts (clinic_id, appointment_id, kind, appointment_start, contacted_at)
      SELECT gen_random_uuid(), id, 'recall', starts_at, now() FROM appointments`),
  ).rejects.toMatchObject({ code: FOREIGN_KEY_VIOLATION });
});
