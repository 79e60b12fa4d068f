import { createOrganisation } from './support/api';
import { createAppointment } from './support/clinicRecords';
import { expect, test } from './support/test';

const UNUSED_FEATURE_PATTERN = /deposit|commission|earnings|\blab\b/i;

let clinic;
let appointment;

test.beforeEach(async ({ app }) => {
  clinic = await createOrganisation();
  appointment = await createAppointment(clinic, {
    start: new Date().toISOString(),
  });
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

test('taking payment for a visit takes three taps', async ({ app }) => {
  const tapCount = await app.countTaps(async () => {
    await app.pressButton(/^Next patient/);
    await app.pressButton('Checkout');
    await app.pressButton('Take 400');
    await expect(app.getControl('button', 'Done')).toBeVisible();
  });

  expect(tapCount).toBe(3);
});

test('Done returns from a payment to Today', async ({ app }) => {
  await app.pressButton(/^Next patient/);
  await app.pressButton('Checkout');
  await app.pressButton('Take 400');

  await app.pressButton('Done');

  await expect(app.getControl('tab', 'Today')).toBeVisible();
});

test('no screen from Today to the receipt mentions a deposit, commission or a lab', async ({
  app,
}) => {
  for (const name of [/^Next patient/, 'Checkout', 'Take 400', 'Done']) {
    await expect(app.getControl('button', name)).toBeVisible();
    await expect(app.getText(UNUSED_FEATURE_PATTERN)).toBeHidden();
    await app.pressButton(name);
  }
});

test("a patient's account mentions no deposit, commission or lab", async ({
  app,
}) => {
  await app.selectTab('Patients');
  await app.pressButton(/^Mona Hassan/);

  await app.selectTab('Invoices');

  await expect(app.getControl('button', 'Take payment')).toBeVisible();
  await expect(app.getText(UNUSED_FEATURE_PATTERN)).toBeHidden();
});

test.describe('a planned crown', () => {
  test.beforeEach(async ({ app }) => {
    await clinic.post(`/patients/${appointment.patientId}/plan-items`, {
      tooth: 47,
      procedure: 'Zirconia crown',
      mark: 'crown',
      price: '4000',
    });
    await app.selectTab('Patients');
    await app.pressButton(/^Mona Hassan/);
    await app.selectTab('Plans');
    await app.pressButton(/Zirconia crown/);
    await expect(app.getControl('button', 'Save')).toBeVisible();
  });

  test('mentions no lab on its row or its sheet', async ({ app }) => {
    await expect(app.getText(UNUSED_FEATURE_PATTERN)).toBeHidden();
  });

  test("opens the case form from its sheet's menu", async ({ app }) => {
    await app.pressButton('More actions');
    await app.pressButton('Send to a lab');

    await expect(app.getControl('heading', 'Send a case')).toBeVisible();
  });
});
