import {
  createOrganisation,
  createUser,
  generatePhoneNumber,
} from './support/api';
import { expect, test } from './support/test';

test('acceptance 1: a new phone user creates a clinic and sees an empty Today', async ({
  app,
}) => {
  await app.signIn({ phone: generatePhoneNumber() });
  await app.fillField('Your name', 'Dr. Karim Adel');
  await app.pressButton('Continue');

  await app.pressButton(/^Clinic/);
  await app.fillField('Name', 'Nile Smile Clinic');
  await app.fillField('City', 'Cairo');
  await app.fillField('Address', '12 El Nasr Street');
  await app.getControl('application', 'Map pin').click();
  await app.pressButton('Create');

  await expect(app.getText('No appointments')).toBeVisible();
  await expect(app.getLabelled('Income today (EGP): 0')).toBeVisible();
});

test('an invited dentist joins from Role Setup', async ({ app, openApp }) => {
  const clinic = await createOrganisation();
  const dentist = await createUser('Dr. Salma Nour');
  await app.signIn(clinic.user);
  await app.selectTab('More');
  await app.pressButton('Team');
  await app.pressButton('Invite');
  await app.fillField('Mobile number', dentist.phone);
  await app.pressButton('Invite and share');
  await expect(app.getText('Waiting for an answer')).toBeVisible();

  const dentistApp = await openApp();
  await dentistApp.signIn(dentist);
  await dentistApp.pressButton('Accept');

  await expect(dentistApp.getControl('tab', 'My Bookings')).toBeVisible();
});

test('the header switches between organisations', async ({ app }) => {
  const clinic = await createOrganisation();
  await createOrganisation({
    owner: clinic.user,
    name: 'Tunis Dental',
    currency: 'TND',
  });
  await app.signIn(clinic.user);

  await app.pressButton(/Switch organisation$/);
  await app.pressButton(/^Tunis Dental/);

  await expect(app.getLabelled('Income today (TND): 0')).toBeVisible();
});

test('choosing Arabic keeps the session and mirrors the tabs', async ({
  app,
}) => {
  await app.signIn((await createOrganisation()).user);
  await app.selectTab('More');
  await app.pressButton('Settings');

  await app.pressButton(/^Language/);
  await app.pressButton('العربية');

  // The tabs show again once the app has restarted.
  const firstTab = await app.getControl('tab', 'اليوم').boundingBox();
  const lastTab = await app.getControl('tab', 'المزيد').boundingBox();
  expect(firstTab.x).toBeGreaterThan(lastTab.x);
});
