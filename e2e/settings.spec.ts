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

async function openAccountDeletionDialog(app, user) {
  await openSettings(app, user);
  await app.pressButton('Delete account');
  await app.pressButton('Delete my account');
}

test('the confirmation of an account deletion names the clinic that it includes', async ({
  app,
}) => {
  const { user } = await createOrganisation();

  await openAccountDeletionDialog(app, user);

  await expect(app.getText(/together with Nile Smile Clinic/)).toBeVisible();
});

test('a user who deletes their account is signed out with the date of erasure', async ({
  app,
}) => {
  const { user } = await createOrganisation();
  await openAccountDeletionDialog(app, user);

  await app.confirmDialog('Delete');

  await expect(
    app.getText(/^Your account will be erased on \d+ \w+ \d{4}\./),
  ).toBeVisible();
  await expect(app.getControl('button', 'Send code')).toBeVisible();
});

test('signing in cancels an account deletion', async ({ app }) => {
  const { user } = await createOrganisation();
  await user.post('/me/deletion');

  await app.signIn(user);

  await expect(
    app.getText('Welcome back. Your account deletion is cancelled.'),
  ).toBeVisible();
  await expect(app.getText('Nile Smile Clinic')).toBeVisible();
});

/** Returns the first of an owner's two clinics, Nile Smile Clinic, which has the patient Mona Hassan. */
async function createTwoClinics() {
  const clinic = await createOrganisation();
  await createOrganisation({ owner: clinic.user, name: 'Maadi Dental' });
  await clinic.post('/patients', { name: 'Mona Hassan' });
  return clinic;
}

async function addReceptionist(clinic) {
  const user = await createUser('Reem Fawzy');
  await addMember(clinic, 'frontdesk', user);
  return user;
}

function deleteClinic(clinic) {
  return clinic.post('/deletion', { name: 'Nile Smile Clinic' });
}

async function submitOrganisationDeletion(app, typedName) {
  await app.pressButton(/^Delete organisation/);
  await app.fillField('Type its name to confirm', typedName);
  await app.pressButton('Delete organisation');
}

test('deleting a clinic requires its full name', async ({ app }) => {
  const { user } = await createOrganisation();
  await openSettings(app, user);

  await submitOrganisationDeletion(app, 'Nile Smile');

  await expect(
    app.getText("This is not the organisation's name."),
  ).toBeVisible();
});

test('deleting a clinic switches its owner to their other clinic', async ({
  app,
}) => {
  const { user } = await createTwoClinics();
  await openSettings(app, user);

  await submitOrganisationDeletion(app, 'Nile Smile Clinic');

  await expect(app.getText('Maadi Dental')).toBeVisible();
});

test("deleting a clinic hides its patients in a member's open app", async ({
  app,
}) => {
  const clinic = await createTwoClinics();
  await app.signIn(await addReceptionist(clinic));
  await app.selectTab('Patients');
  await expect(app.getText('Mona Hassan')).toBeVisible();

  await deleteClinic(clinic);

  await expect(app.getText('Mona Hassan')).toBeHidden();
});

test("restoring a clinic shows its patients in a member's open app", async ({
  app,
  openApp,
}) => {
  const clinic = await createTwoClinics();
  const frontDeskApp = await openApp();
  await frontDeskApp.signIn(await addReceptionist(clinic));
  await frontDeskApp.selectTab('Patients');
  await expect(frontDeskApp.getText('Mona Hassan')).toBeVisible();
  await deleteClinic(clinic);
  await expect(frontDeskApp.getText('Mona Hassan')).toBeHidden();
  await openSettings(app, clinic.user);

  await app.pressButton('Restore');
  await app.confirmDialog('Restore');

  await frontDeskApp.selectTab('Patients');
  await expect(frontDeskApp.getText('Mona Hassan')).toBeVisible();
});
