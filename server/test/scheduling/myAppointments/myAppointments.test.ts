import { beforeEach, expect, it } from 'vitest';
import { createTestClinic, signInUser } from '../../support/accounts.js';
import {
  createTestAppointment,
  getCairoInstant,
} from '../../support/clinicRecords.js';
import { listNotificationCodes } from '../../support/notifications.js';
import {
  createLinkablePatient,
  linkGuardian,
  linkOwnAccount,
  listItems,
  unlinkAccount,
} from '../../support/patientView.js';
import { clock } from '../../support/server.js';

let clinic;
let patient;
let user;
let appointment;

beforeEach(async () => {
  clinic = await createTestClinic();
  patient = await createLinkablePatient(clinic);
  user = await linkOwnAccount(clinic, patient);
  appointment = await createTestAppointment(clinic, {
    patientId: patient.id,
    prepNotes: 'Bring your X-ray.',
  });
});

it("lists the linked record's appointments and no other patient's", async () => {
  await createTestAppointment(clinic, { start: getCairoInstant('11:00') });

  expect(await listItems(user, '/me/appointments')).toMatchObject([
    {
      id: appointment.id,
      prepNotes: 'Bring your X-ray.',
      clinic: { timeZone: 'Africa/Cairo' },
    },
  ]);
});

it("names a guardian's dependant", async () => {
  const guardian = await linkGuardian(clinic, patient);

  expect(await listItems(guardian, '/me/appointments')).toMatchObject([
    { dependantName: 'Laila Hassan' },
  ]);
});

it('continues from a cursor', async () => {
  const later = await createTestAppointment(clinic, {
    patientId: patient.id,
    start: getCairoInstant('11:00'),
  });
  const { body } = await user.get('/me/appointments', { limit: 1 });

  expect(
    await listItems(user, '/me/appointments', { cursor: body.nextCursor }),
  ).toMatchObject([{ id: later.id }]);
});

it('omits an appointment that has ended', async () => {
  clock.setTime(getCairoInstant('10:30'));

  expect(await listItems(user, '/me/appointments')).toEqual([]);
});

it('lists nothing after the link has ended', async () => {
  await unlinkAccount(clinic, user.link);

  expect(await listItems(user, '/me/appointments')).toEqual([]);
});

it('shows a confirmation of attendance to the clinic', async () => {
  await user.post(`/me/appointments/${appointment.id}/confirm`);

  expect(
    (await clinic.get(`/appointments/${appointment.id}`)).body.patientConfirmed,
  ).toBe(true);
});

it('cancels an appointment and notifies the clinic', async () => {
  const response = await user.post(`/me/appointments/${appointment.id}/cancel`);

  expect(response.body.status).toBe('cancelled');
  expect(await listNotificationCodes(clinic.user)).toEqual([
    'appointment_cancelled_by_patient',
  ]);
});

it.each([
  ['get', ''],
  ['post', '/confirm'],
  ['post', '/cancel'],
])('returns 404 to an unlinked user for %s {id}%s', async (method, suffix) => {
  const otherUser = await signInUser();

  expect(
    (await otherUser[method](`/me/appointments/${appointment.id}${suffix}`))
      .status,
  ).toBe(404);
});
