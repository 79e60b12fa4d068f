import {
  addMember,
  captureCode,
  createOrganisation,
  createUser,
  generatePhoneNumber,
} from './support/api';
import { expect, test } from './support/test';

async function openSettings(app, user) {
  await app.signIn(user);
  await app.selectTab('More');
  await app.pressButton('Settings');
}

test('a user changes their name', async ({ app }) => {
  const { user } = await createOrganisation();
  await openSettings(app, user);

  await app.pressButton(/^Name and country/);
  await app.fillField('Your name', 'Dr. Karim Mansour');
  await app.pressButton('Save');

  await expect(app.getText('Dr. Karim Mansour · Egypt')).toBeVisible();
});

test('a user changes their number and signs in with the new one', async ({
  app,
  openApp,
}) => {
  const { user } = await createOrganisation();
  const phone = generatePhoneNumber();
  await openSettings(app, user);

  await app.pressButton(/^Mobile number/);
  await app.fillField('Mobile number', phone);
  const code = await captureCode(phone, () => app.pressButton('Send code'));
  await app.fillField('6-digit code', code);
  await expect(app.getText('Mobile number saved')).toBeVisible();

  const secondApp = await openApp();
  await secondApp.signIn({ phone });
  await expect(secondApp.getText('Nile Smile Clinic')).toBeVisible();
});

test('a user signs another device out', async ({ app }) => {
  const { user } = await createOrganisation();
  await openSettings(app, user);
  await app.pressButton('Signed-in devices');
  await expect(app.getText('Unknown device')).toBeVisible();

  await app.pressButton('Sign out');
  await app.confirmDialog('Sign out');

  await expect(app.getText('Unknown device')).toBeHidden();
  await expect(user.get('/me')).rejects.toThrow('returned 401');
});

test('a user deletes their account, and cancels that by signing in', async ({
  app,
}) => {
  const { user } = await createOrganisation();
  await openSettings(app, user);

  await app.pressButton('Delete account');
  await app.pressButton('Delete my account');
  await expect(app.getText(/together with Nile Smile Clinic/)).toBeVisible();
  await app.confirmDialog('Delete');
  await expect(
    app.getText(/^Your account will be erased on \d+ \w+ \d{4}\./),
  ).toBeVisible();
  await expect(app.getControl('button', 'Send code')).toBeVisible();

  await app.signIn(user);
  await expect(
    app.getText('Welcome back. Your account deletion is cancelled.'),
  ).toBeVisible();
  await expect(app.getText('Nile Smile Clinic')).toBeVisible();
});

test('an owner deletes a clinic under its open apps, and restores it', async ({
  app,
  openApp,
}) => {
  const clinic = await createOrganisation();
  await createOrganisation({ owner: clinic.user, name: 'Maadi Dental' });
  const { user: receptionist } = await addMember(
    clinic,
    'frontdesk',
    await createUser('Reem Fawzy'),
  );
  await clinic.post('/patients', { name: 'Mona Hassan' });
  const frontDeskApp = await openApp();
  await frontDeskApp.signIn(receptionist);
  await frontDeskApp.selectTab('Patients');
  await expect(frontDeskApp.getText('Mona Hassan')).toBeVisible();
  await openSettings(app, clinic.user);

  await app.pressButton(/^Delete organisation/);
  await app.fillField('Type its name to confirm', 'Nile Smile');
  await app.pressButton('Delete organisation');
  await expect(
    app.getText("This is not the organisation's name."),
  ).toBeVisible();
  await app.fillField('Type its name to confirm', 'Nile Smile Clinic');
  await app.pressButton('Delete organisation');
  await expect(app.getText('Maadi Dental')).toBeVisible();
  await expect(frontDeskApp.getText('Mona Hassan')).toBeHidden();

  await app.selectTab('More');
  await app.pressButton('Settings');
  await app.pressButton('Restore');
  await app.confirmDialog('Restore');

  await frontDeskApp.selectTab('Patients');
  await expect(frontDeskApp.getText('Mona Hassan')).toBeVisible();
});
