import { expect, it } from 'vitest';
import { migrateDatabase } from '../../src/db/migrateDatabase.js';
import { createMemberClient, signInUser } from '../support/accounts.js';
import { readBody } from '../support/client.js';
import { queryDatabase } from '../support/server.js';
import { createReleasedDatabase, databaseUrl } from './releasedDatabase.js';

it('lists on Today only the visits from the day of the upgrade on', async () => {
  await createReleasedDatabase();
  const visits = await queryDatabase(`
    INSERT INTO appointments (clinic_id, patient_id, starts_at, duration_min, ends_at, reason, prep_notes, status, arrived_at)
    SELECT clinic_id, patient_id, start, 30, start + interval '30 minutes', reason, '', status, start
    FROM (
      SELECT clinic_id, patients.id AS patient_id FROM patients JOIN organisations ON organisations.id = clinic_id
      WHERE organisations.name = 'Nile Smile Clinic' LIMIT 1
    ) patient,
    (VALUES ('Before', now() - interval '25 hours'), ('Upgrade day', now())) days (reason, start),
    unnest(ARRAY['confirmed', 'attended']) status
    RETURNING id, clinic_id`);

  await migrateDatabase(databaseUrl);

  const owner = await signInUser({ destination: '+201000000001' });
  const today = await readBody(
    createMemberClient(visits[0].clinic_id, owner).get('/today'),
  );
  expect(
    [...today.waitingAppointments, ...today.checkoutAppointments]
      .filter(({ id }) => visits.some(visit => visit.id === id))
      .map(visit => visit.reason),
  ).toEqual(['Upgrade day', 'Upgrade day']);
});
