import { beforeEach, expect, it } from 'vitest';
import { createTestClinic } from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import {
  createTestAppointment,
  getCairoInstant,
} from '../../support/clinicRecords.js';

let clinic;
let appointment;
let storedParts;

function compareDays(parts = [], startDate = '2027-02-01') {
  const digests = parts.map(({ key, digest }) => `${key}:${digest}`).join();
  return readBody(clinic.get('/offline-days', { startDate, digests }));
}

beforeEach(async () => {
  clinic = await createTestClinic();
  appointment = await createTestAppointment(clinic, {
    start: getCairoInstant('10:00', '2027-02-08'),
  });
  ({ changedParts: storedParts } = await compareDays());
});

it('returns the start date and the 7 days after it', () => {
  expect(storedParts.map(part => part.key)).toEqual(
    [1, 2, 3, 4, 5, 6, 7, 8].map(day => `2027-02-0${day}`),
  );
});

it("returns a day as the schedule's route does", async () => {
  const schedule = await readBody(
    clinic.get('/appointments', { date: '2027-02-08' }),
  );

  expect(storedParts.at(-1).content).toEqual(schedule);
});

it('returns nothing while nothing changes', async () => {
  expect(await compareDays(storedParts)).toEqual({
    changedParts: [],
    removedKeys: [],
  });
});

it('returns both days of a moved appointment, and no other', async () => {
  const start = getCairoInstant('10:00', '2027-02-02');
  await readBody(clinic.patch(`/appointments/${appointment.id}`, { start }));

  const { changedParts } = await compareDays(storedParts);

  expect(changedParts).toMatchObject([
    { key: '2027-02-02', content: { items: [{ id: appointment.id }] } },
    { key: '2027-02-08', content: { items: [] } },
  ]);
});

it('replaces the first day with a new last one when the date advances', async () => {
  expect(await compareDays(storedParts, '2027-02-02')).toMatchObject({
    changedParts: [{ key: '2027-02-09' }],
    removedKeys: ['2027-02-01'],
  });
});
