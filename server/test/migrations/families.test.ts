import { beforeAll, expect, it } from 'vitest';
import { migrateDatabase } from '../../src/db/migrateDatabase.js';
import { queryDatabase } from '../support/server.js';
import { createReleasedDatabase, databaseUrl } from './releasedDatabase.js';

beforeAll(async () => {
  await createReleasedDatabase();
  await queryDatabase(`
    UPDATE booking_requests SET dependant_id = (SELECT id FROM dependants WHERE user_id = booking_requests.user_id);
    UPDATE dependants SET name = 'Laila Hassan';
    UPDATE notifications SET code = 'booking_request_declined', record_id = (SELECT id FROM booking_requests);
    INSERT INTO dentist_profiles SELECT user_id, 'no-clinic', '', '{}', NULL, true FROM dependants`);
  await migrateDatabase(databaseUrl);
});

it("adds the family member's name to the notification of an answer", async () => {
  expect(await queryDatabase('SELECT params FROM notifications')).toEqual([
    { params: { clinicName: 'Nile Smile Clinic', personName: 'Laila Hassan' } },
  ]);
});

it('unpublishes only the page of a dentist without a clinic', async () => {
  expect(
    await queryDatabase(
      'SELECT slug, published FROM dentist_profiles ORDER BY slug',
    ),
  ).toEqual([
    { slug: 'karim-adel', published: true },
    { slug: 'no-clinic', published: false },
  ]);
});

it("gives each enrolment its course's fee", async () => {
  expect(
    await queryDatabase('SELECT DISTINCT agreed_fee FROM enrolments'),
  ).toEqual([{ agreed_fee: '150.00' }]);
});
