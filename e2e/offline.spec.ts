import { addMember, createOrganisation, createUser } from './support/api';
import {
  createAppointment,
  createPatient,
  getCairoDate,
  getCairoInstant,
} from './support/clinicRecords';
import {
  disconnectApp,
  reconnectApp,
  runAndWaitForSync,
} from './support/offline';
import { expect, test } from './support/test';

let clinic;
let colleague;
let appointment;

test.beforeEach(async ({ app }) => {
  clinic = await createOrganisation();
  colleague = await addMember(
    clinic,
    'owner',
    await createUser('Dr. Salma Nour'),
  );
  appointment = await createAppointment(clinic, {
    start: getCairoInstant(6, '10:00'),
  });
  await runAndWaitForSync(app, clinic, () => app.signIn(clinic.user));
});

async function listHealthFileReaders() {
  const { items } = await clinic.get('/audit-log');
  return items
    .filter(entry => entry.action === 'health_file_read')
    .map(entry => entry.actorName);
}

test('shows a visit offline on the day that a colleague moved it to', async ({
  app,
}) => {
  await runAndWaitForSync(app, clinic, () =>
    colleague.patch(`/appointments/${appointment.id}`, {
      start: getCairoInstant(1, '10:00'),
    }),
  );
  await disconnectApp(app);

  await app.selectTab('Schedule');
  await app.pickDateTime('Go to date', getCairoDate(1));

  await expect(app.getControl('button', /^Mona Hassan · 10:00/)).toBeVisible();
});

test('finds offline, by "soren", a Søren whom a colleague added', async ({
  app,
}) => {
  await runAndWaitForSync(app, clinic, () =>
    createPatient(colleague, { name: 'Søren Holm' }),
  );
  await disconnectApp(app);
  await app.selectTab('Patients');
  await expect(app.getText('Mona Hassan')).toBeVisible();

  await app.fillField('Name, phone or file no.', 'soren');

  await expect(app.getText('Mona Hassan')).toBeHidden();
  await expect(app.getText('Søren Holm')).toBeVisible();
});

test('does not list offline a patient whom a colleague deleted', async ({
  app,
}) => {
  await runAndWaitForSync(app, clinic, () =>
    createPatient(colleague, { name: 'Omar Saleh' }),
  );
  await runAndWaitForSync(app, clinic, () =>
    colleague.delete(`/patients/${appointment.patientId}`),
  );
  await disconnectApp(app);

  await app.selectTab('Patients');

  await expect(app.getText('Omar Saleh')).toBeVisible();
  await expect(app.getText('Mona Hassan')).toBeHidden();
});

test("opens a booked patient's health file offline, and audits that on reconnection", async ({
  app,
}) => {
  await runAndWaitForSync(app, clinic, () =>
    colleague.patch(`/patients/${appointment.patientId}/health-file`, {
      version: 0,
      allergies: ['Penicillin'],
      conditions: ['Asthma'],
    }),
  );
  await disconnectApp(app);
  await app.selectTab('Patients');
  await app.pressButton(/^Mona Hassan/);
  await expect(app.getText('Allergies: Penicillin')).toBeVisible();
  await app.selectTab('Health File');
  await expect(app.getText('Asthma')).toBeVisible();
  expect(await listHealthFileReaders()).toEqual([]);

  await reconnectApp(app);

  await expect.poll(listHealthFileReaders).toEqual(['Dr. Karim Adel']);
});

test('ends the session on the server after an offline sign-out', async ({
  app,
}) => {
  const countSessions = async () =>
    (await clinic.user.get('/me/devices')).items.length;
  const previousCount = await countSessions();
  await disconnectApp(app);
  await app.selectTab('More');
  await app.pressButton('Settings');
  await app.pressButton('Sign out');
  await app.confirmDialog('Sign out');
  await expect(app.getText('Sign out')).toBeHidden();

  await reconnectApp(app);

  await expect.poll(countSessions).toBe(previousCount - 1);
});
