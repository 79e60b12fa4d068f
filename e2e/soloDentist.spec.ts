import { createOrganisation } from './support/api';
import { createAppointment } from './support/clinicRecords';
import { expect, test } from './support/test';

test.beforeEach(async ({ app }) => {
  const clinic = await createOrganisation();
  await createAppointment(clinic, { start: new Date().toISOString() });
  await clinic.post('/price-list-items', {
    procedure: 'Check-up',
    price: '400',
  });
  await app.signIn(clinic.user);
});

test('each daily task of a dentist who works alone takes three or four taps', async ({
  app,
}) => {
  const writeNote = await app.countTaps(async () => {
    await app.pressButton(/^Next patient/);
    await app.pressButton('Add note');
    await app.fillField('Note', 'No new caries');
    await app.pressButton('Save');
    await expect(app.getControl('button', 'Edit note')).toBeVisible();
  });
  await app.pressButton('Back');
  const addPatient = await app.countTaps(async () => {
    await app.selectTab('Patients');
    await app.pressButton('New patient');
    await app.fillField('Full name', 'Omar Saleh');
    await app.pressButton('Add patient');
    await expect(app.getControl('heading', 'Omar Saleh')).toBeVisible();
  });
  await app.pressButton('Back');
  await app.selectTab('Schedule');
  const bookNextWeek = await app.countTaps(async () => {
    await app.pressButton('Next week');
    await app.pressButton('Book Dr. Karim Adel at 11:00');
    await app.selectPatient('Omar Saleh');
    await app.pressButton('Save');
    await expect(app.getText('Appointment booked')).toBeVisible();
  });

  expect({ writeNote, addPatient, bookNextWeek }).toEqual({
    writeNote: 3,
    addPatient: 3,
    bookNextWeek: 4,
  });
});

test('no screen from Today to the receipt mentions a deposit, commission or a lab', async ({
  app,
}) => {
  for (const name of [/^Next patient/, 'Checkout', 'Take 400', 'Done']) {
    await expect(app.getControl('button', name)).toBeVisible();
    await expect(app.getText(/deposit|commission|\blab\b/i)).toBeHidden();
    await app.pressButton(name);
  }
});
