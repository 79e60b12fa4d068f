import { beforeEach, describe, expect, it } from 'vitest';
import { addTestMember, createTestClinic } from '../../support/accounts.js';
import {
  createTestAppointment,
  createTestPatient,
  getCairoInstant,
  postAppointment,
} from '../../support/clinicRecords.js';
import { START_TIME } from '../../support/server.js';

let clinic;

beforeEach(async () => {
  clinic = await createTestClinic();
});

it('returns a start with an offset in UTC', async () => {
  const appointment = await createTestAppointment(clinic, {
    start: '2027-02-02T11:00:00+05:00',
  });

  expect(appointment.start).toBe('2027-02-02T06:00:00.000Z');
});

it.each([4, 481])(
  'returns 422 for a duration of %i minutes',
  async durationMin => {
    const response = await postAppointment(clinic, { durationMin });

    expect(response.body.errors).toMatchObject([{ field: 'durationMin' }]);
  },
);

it('returns 422 for a member who does not treat patients', async () => {
  const frontDesk = await addTestMember(clinic, 'frontdesk');

  const response = await postAppointment(clinic, {
    dentistUserId: frontDesk.user.id,
  });

  expect(response.body.errors).toEqual([
    { field: 'dentistUserId', code: 'not_a_dentist' },
  ]);
});

it("returns 404 for another clinic's patient", async () => {
  const patient = await createTestPatient(await createTestClinic());

  const response = await postAppointment(clinic, { patientId: patient.id });

  expect(response.status).toBe(404);
});

it('keeps the status confirmed when the patient arrives', async () => {
  const { id } = await createTestAppointment(clinic);

  const response = await clinic.patch(`/appointments/${id}`, { arrived: true });

  expect(response.body).toMatchObject({
    status: 'confirmed',
    arrivedAt: START_TIME,
  });
});

it('keeps arrivedAt when the appointment moves within its day', async () => {
  const { id } = await createTestAppointment(clinic);
  await clinic.patch(`/appointments/${id}`, { arrived: true });

  const response = await clinic.patch(`/appointments/${id}`, {
    start: getCairoInstant('16:00'),
  });

  expect(response.body.arrivedAt).toBe(START_TIME);
});

describe.each(['no_show', 'cancelled'])(
  'moving a visit with the status %s',
  status => {
    const start = getCairoInstant('10:00', '2027-02-02');
    let path;

    beforeEach(async () => {
      path = `/appointments/${(await createTestAppointment(clinic)).id}`;
      await clinic.patch(path, { status });
    });

    it('books it', async () => {
      expect((await clinic.patch(path, { start })).body.status).toBe(
        'confirmed',
      );
    });

    it('returns 409 when the new time is taken', async () => {
      await createTestAppointment(clinic, { start });

      expect((await clinic.patch(path, { start })).body.code).toBe(
        'appointment_conflict',
      );
    });
  },
);

it('corrects a no-show to cancelled', async () => {
  const { id } = await createTestAppointment(clinic);
  await clinic.patch(`/appointments/${id}`, { status: 'no_show' });

  const response = await clinic.patch(`/appointments/${id}`, {
    status: 'cancelled',
  });

  expect(response.body.status).toBe('cancelled');
});

it('clears arrivedAt when the appointment moves to another day', async () => {
  const { id } = await createTestAppointment(clinic);
  await clinic.patch(`/appointments/${id}`, { arrived: true });

  const response = await clinic.patch(`/appointments/${id}`, {
    start: getCairoInstant('10:00', '2027-02-02'),
  });

  expect(response.body.arrivedAt).toBeNull();
});

it('returns 409 when a cancelled appointment is marked attended', async () => {
  const { id } = await createTestAppointment(clinic);
  await clinic.patch(`/appointments/${id}`, { status: 'cancelled' });

  const response = await clinic.patch(`/appointments/${id}`, {
    status: 'attended',
  });

  expect(response.body).toMatchObject({
    status: 409,
    code: 'illegal_transition',
  });
});

it('changes only the fields of a PATCH', async () => {
  const appointment = await createTestAppointment(clinic);

  const response = await clinic.patch(`/appointments/${appointment.id}`, {
    prepNotes: 'Bring the X-ray.',
  });

  expect(response.body).toEqual({
    ...appointment,
    prepNotes: 'Bring the X-ray.',
    version: 2,
  });
});

it("removes a deleted appointment from the patient's visits", async () => {
  const { id, patientId } = await createTestAppointment(clinic);

  await clinic.delete(`/appointments/${id}`);

  expect(
    (await clinic.get(`/patients/${patientId}/visits`)).body.items,
  ).toEqual([]);
});
