import { expect, it } from 'vitest';
import { migrateDatabase } from '../../src/db/migrateDatabase.js';
import { queryDatabase } from '../support/server.js';
import { createReleasedDatabase, databaseUrl } from './releasedDatabase.js';

await createReleasedDatabase();
await queryDatabase(`
  INSERT INTO notifications (user_id, code, record_id, params, created_at)
  SELECT user_id, 'case_withdrawn', gen_random_uuid(), jsonb_build_object('partnerName', name), created_at
  FROM notifications, unnest(ARRAY['Nile Smile Clinic', 'Former Name']) AS name`);
await migrateDatabase(databaseUrl);

function listNamedOrganisations(partnerName) {
  return queryDatabase(
    `SELECT name FROM notifications LEFT JOIN organisations ON organisations.id = named_organisation_id
     WHERE params ->> 'partnerName' = $1`,
    [partnerName],
  );
}

it("links a withdrawn case's notification to the organisation that it names", async () => {
  expect(await listNamedOrganisations('Nile Smile Clinic')).toEqual([
    { name: 'Nile Smile Clinic' },
  ]);
});

it("deletes a withdrawn case's notification when no organisation has its name", async () => {
  expect(await listNamedOrganisations('Former Name')).toEqual([]);
});
