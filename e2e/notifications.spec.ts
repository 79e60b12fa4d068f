import { addMember, createOrganisation, createUser } from './support/api';
import {
  createAppointment,
  getCairoDate,
  getCairoInstant,
} from './support/clinicRecords';
import { createLinkedUser, signInAsPatient } from './support/patientView';
import { expect, test } from './support/test';

let clinic;
let patientUser;
let appointment;

test.beforeEach(async () => {
  clinic = await createOrganisation();
  patientUser = await createLinkedUser(clinic);
  appointment = await createAppointment(clinic, {
    patientId: patientUser.patientId,
  });
});

function postPatientAction(action) {
  return patientUser.post(`/me/appointments/${appointment.id}/${action}`);
}

test('a patient opens a moved appointment from its banner', async ({ app }) => {
  await signInAsPatient(app, patientUser);

  await clinic.patch(`/appointments/${appointment.id}`, {
    start: getCairoInstant(3, '14:30'),
  });
  await app.pressButton(/^Appointment moved/);

  await expect(app.getControl('button', 'Back')).toBeVisible();
  await expect(app.getText(/14:30/)).toBeVisible();
});

test('the inbox opens a cancellation in its clinic from the patient view', async ({
  app,
}) => {
  await postPatientAction('cancel');
  await app.signIn(clinic.user);
  await app.pressButton(/Nile Smile Clinic/);
  await app.pressButton(/^Patient view/);

  await app.pressButton('Notifications, 1 unread');
  await app.pressButton(/^A patient cancelled/);

  await expect(app.getControl('button', 'Rebook')).toBeVisible();
});

test('reading the inbox on one phone clears the bell on another', async ({
  app,
  openApp,
}) => {
  await postPatientAction('cancel');
  const otherApp = await openApp();
  await otherApp.signIn(clinic.user);
  await expect(
    otherApp.getControl('button', 'Notifications, 1 unread'),
  ).toBeVisible();
  await app.signIn(clinic.user);

  await app.pressButton('Notifications, 1 unread');
  await app.pressButton('Mark all as read');

  await expect(otherApp.getControl('button', 'Notifications')).toBeVisible();
});

test("the open schedule shows a patient's confirmation", async ({ app }) => {
  await app.signIn(clinic.user);
  await app.selectTab('Schedule');
  await app.pickDateTime('Go to date', getCairoDate(1));
  await expect(app.getControl('button', /^Mona Hassan · 10:00/)).toBeVisible();

  await postPatientAction('confirm');

  await expect(
    app.getControl('button', /^Mona Hassan.*Confirmed by the patient$/),
  ).toBeVisible();
});

test("a removed member's open app leaves the clinic", async ({ app }) => {
  const { user } = await addMember(
    clinic,
    'staff',
    await createUser('Hossam Attia'),
  );
  await app.signIn(user);
  await app.selectTab('Patients');
  await expect(app.getText('Mona Hassan')).toBeVisible();

  await clinic.delete(`/members/${user.id}`);

  await expect(
    app.getControl('button', /^Continue as a patient/),
  ).toBeVisible();
});

test('a removed member is told why the clinic is gone', async ({ app }) => {
  const { user } = await addMember(clinic, 'frontdesk', await createUser());
  await app.signIn(user);
  await expect(app.getText('Booking requests')).toBeVisible();

  await clinic.delete(`/members/${user.id}`);

  await expect(app.getText('How will you use Cuspline?')).toBeVisible();
  await app.pressButton(/^Notifications/);
  await expect(
    app.getText(/^You no longer have access to Nile Smile Clinic/),
  ).toBeVisible();
});
