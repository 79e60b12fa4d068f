import { beforeEach, expect, it } from 'vitest';
import { createTestClinic } from '../../support/accounts.js';
import { countStatuses, sendConcurrently } from '../../support/client.js';
import {
  createTestAppointment,
  getCairoInstant,
  postAppointment,
} from '../../support/clinicRecords.js';

let clinicA;
let clinicB;

beforeEach(async () => {
  clinicA = await createTestClinic();
  clinicB = await createTestClinic({
    owner: clinicA.user,
    name: 'Maadi Dental',
  });
});

it('returns 409 when the dentist has an overlapping appointment at another clinic', async () => {
  await createTestAppointment(clinicA);

  const response = await postAppointment(clinicB, {
    start: getCairoInstant('10:15'),
  });

  expect(response.body).toMatchObject({
    status: 409,
    code: 'appointment_conflict',
  });
});

it('puts no data of the other clinic in the 409', async () => {
  const { id, patientId, patientName, reason } =
    await createTestAppointment(clinicA);

  const response = await postAppointment(clinicB);

  expect(response.text).not.toMatch(
    new RegExp(
      [id, patientId, patientName, reason, clinicA.id, 'Nile'].join('|'),
    ),
  );
});

it('offers the first gap that fits the duration', async () => {
  await createTestAppointment(clinicA);
  await createTestAppointment(clinicB, { start: getCairoInstant('10:45') });

  const response = await postAppointment(clinicA);

  expect(response.body.params.nextFreeStart).toBe(getCairoInstant('11:15'));
});

it('accepts adjacent appointments', async () => {
  await createTestAppointment(clinicA);

  const response = await postAppointment(clinicA, {
    start: getCairoInstant('10:30'),
  });

  expect(response.status).toBe(201);
});

it('accepts one of 20 concurrent overlapping bookings at two clinics', async () => {
  const responses = await sendConcurrently(20, index =>
    postAppointment(index % 2 ? clinicA : clinicB, {
      start: getCairoInstant(`10:${10 + index}`),
    }),
  );

  expect(countStatuses(responses)).toEqual({ 201: 1, 409: 19 });
});

it('accepts one of several concurrent moves to the same time', async () => {
  const appointments = await sendConcurrently(5, index =>
    createTestAppointment(clinicA, {
      start: getCairoInstant(`${11 + index}:00`),
    }),
  );

  const responses = await Promise.all(
    appointments.map(({ id }) =>
      clinicA.patch(`/appointments/${id}`, { start: getCairoInstant('10:00') }),
    ),
  );

  expect(countStatuses(responses)).toEqual({ 200: 1, 409: 4 });
});

it('moves an appointment within its own time', async () => {
  const { id } = await createTestAppointment(clinicA);

  const response = await clinicA.patch(`/appointments/${id}`, {
    start: getCairoInstant('10:15'),
  });

  expect(response.body.start).toBe(getCairoInstant('10:15'));
});

it.each([
  ['attended', 409],
  ['cancelled', 201],
  ['no_show', 201],
])(
  'responds to a booking that overlaps a %s appointment with %i',
  async (status, expectedStatus) => {
    const { id } = await createTestAppointment(clinicA);
    await clinicA.patch(`/appointments/${id}`, { status });

    const response = await postAppointment(clinicA);

    expect(response.status).toBe(expectedStatus);
  },
);

it('returns 409 when a restored appointment would overlap another', async () => {
  const { id } = await createTestAppointment(clinicA);
  await clinicA.patch(`/appointments/${id}`, { status: 'cancelled' });
  await createTestAppointment(clinicB);

  const response = await clinicA.patch(`/appointments/${id}`, {
    status: 'confirmed',
  });

  expect(response.body.code).toBe('appointment_conflict');
});
