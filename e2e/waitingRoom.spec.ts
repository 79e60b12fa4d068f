import { addMember, createOrganisation, createUser } from './support/api';
import { createAppointment, createPatient } from './support/clinicRecords';
import { expect, test } from './support/test';

let clinic;

test.beforeEach(async () => {
  clinic = await createOrganisation();
});

test('a walk-in for a named dentist takes four taps plus the name, and notifies the dentist', async ({
  app,
  openApp,
}) => {
  const dentist = await addMember(
    clinic,
    'dentist',
    await createUser('Dr. Salma Nour'),
  );
  await createPatient(clinic);
  const dentistApp = await openApp();
  await dentistApp.signIn(dentist.user);
  await app.signIn(clinic.user);

  const tapCount = await app.countTaps(async () => {
    await app.pressButton('Walk-in');
    await app.selectPatient('Mona Hassan');
    await app.selectChip('Dr. Salma');
    await app.pressButton('Add to Waiting');
  });

  expect(tapCount).toBe(4);
  await expect(dentistApp.getText('Your patient has arrived')).toBeVisible();
  await expect(app.getText('Waiting · 1')).toBeVisible();
});

test('a walk-in of a new patient takes four taps plus the name', async ({
  app,
}) => {
  await app.signIn(clinic.user);

  const tapCount = await app.countTaps(async () => {
    await app.pressButton('Walk-in');
    await app.fillField('Name, phone or file no.', 'Ziad Shawky');
    await expect(app.getText('No patient matches your search.')).toBeVisible();
    await app.pressButton('New');
    await app.pressButton('Add patient');
    await app.pressButton('Add to Waiting');
  });

  expect(tapCount).toBe(4);
  await expect(
    app.getControl('button', /^Ziad Shawky.*Walk-in · Dr. Karim$/),
  ).toBeVisible();
});

test('a visit passes through Waiting, In the chair and To pay with one tap each', async ({
  app,
}) => {
  await createAppointment(clinic, { start: new Date().toISOString() });
  await clinic.post('/price-list-items', {
    procedure: 'Check-up',
    price: '400',
  });
  await app.signIn(clinic.user);

  for (const name of [
    'Arrived',
    'Call in',
    'Finish',
    'Checkout',
    'Take 400',
    'Done',
  ]) {
    await app.pressButton(name);
  }

  await expect(app.getLabelled('Income today (EGP): 400')).toBeVisible();
  await expect(app.getText('Mona Hassan')).toBeHidden();
});
