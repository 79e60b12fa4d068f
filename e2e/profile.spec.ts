import { addMember, createOrganisation, createUser } from './support/api';
import { chooseFile, uploadFile } from './support/files';
import { expect, test } from './support/test';

async function openMoreEntry(app, clinic, title) {
  await app.signIn(clinic.user);
  await app.selectTab('More');
  await app.pressButton(title);
}

test('an owner completes and publishes the clinic profile', async ({ app }) => {
  const clinic = await createOrganisation();
  await openMoreEntry(app, clinic, 'Clinic Profile');

  await app.pressButton('Edit details');
  await app.fillField('Name', 'Zamalek Family Dentistry');
  await app.fillField('Description (optional)', 'Open late on weekdays.');
  await app.pressButton('Save');
  await app.pressButton('Add photos');
  await chooseFile(app.page);
  await app.getControl('switch', 'Published in Explore').click();

  await expect(app.getControl('switch', 'Published in Explore')).toBeChecked();
  expect(await clinic.get('')).toMatchObject({
    name: 'Zamalek Family Dentistry',
    description: 'Open late on weekdays.',
    photos: [{ name: 'x-ray.png' }],
  });
});

test('an owner removes a photo', async ({ app }) => {
  const clinic = await createOrganisation();
  await clinic.post('/photos', { fileId: (await uploadFile(clinic)).id });
  await openMoreEntry(app, clinic, 'Clinic Profile');

  await app.pressButton('Photo 1');
  await app.pressButton('Remove photo');
  await app.confirmDialog('Remove');

  await expect(app.getText(/^Add up to 9 photos/)).toBeVisible();
});

test('an owner finds a role change in the audit log', async ({ app }) => {
  const clinic = await createOrganisation();
  const { user } = await addMember(
    clinic,
    'staff',
    await createUser('Reem Fawzy'),
  );
  await clinic.patch(`/members/${user.id}`, { role: 'frontdesk' });

  await openMoreEntry(app, clinic, 'Audit log');

  await expect(app.getText('Membership changed')).toBeVisible();
  await expect(app.getText('Reem Fawzy')).toBeVisible();
  await expect(app.getText('Front desk')).toBeVisible();
});
