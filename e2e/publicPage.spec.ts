import { addMember, createOrganisation, createUser } from './support/api';
import { chooseFile } from './support/files';
import { expect, test } from './support/test';

async function openEditor(app) {
  const dentist = await createUser('Dr. Hala Samy');
  await addMember(await createOrganisation(), 'dentist', dentist);
  await app.signIn(dentist);
  await app.selectTab('Public Page');
}

async function addPhoto(app, label) {
  await app.pressButton(`${label}: Add photo`);
  await chooseFile(app.page);
  await expect(
    app.getControl('button', `${label}: Change photo`),
  ).toBeVisible();
}

async function togglePublishing(app, expectedMessage) {
  await app.getControl('switch', /^Publish my page/).click();
  await expect(app.getText(expectedMessage)).toBeVisible();
}

function readPageUrl(app) {
  return app.getText(/^http.*\/d\//).innerText();
}

test('acceptance 12: a published page shows photo, bio and skills without sign-in or JavaScript', async ({
  app,
  openApp,
}) => {
  await openEditor(app);
  await app.pressButton('Edit');
  await addPhoto(app, 'Your photo');
  await app.fillField('About you', 'Gentle care for children.');
  await app.fillField('Skills', 'Fissure sealants');
  await app.pressButton('Add');
  await app.pressButton('Save');
  await expect(app.getText('75%')).toBeVisible();
  await togglePublishing(app, 'Your page is published');
  const { page } = await openApp({ javaScriptEnabled: false });

  await page.goto(await readPageUrl(app));

  const photo = page.getByRole('img', { name: 'Dr. Hala Samy' });
  await expect(photo).toBeVisible();
  await expect(photo).not.toHaveJSProperty('naturalWidth', 0);
  await expect(page.getByText('Gentle care for children.')).toBeVisible();
  await expect(page.getByText('Fissure sealants')).toBeVisible();
});

test('previews a before and after case before publishing', async ({ app }) => {
  await openEditor(app);
  await app.pressButton('Add a case');
  await addPhoto(app, 'Before');
  await addPhoto(app, 'After');
  await app.fillField('Caption', 'Two veneers');
  await app.getText('The patient agreed to publishing these photos').click();
  await app.pressButton('Save');
  await expect(app.getText('Consent confirmed')).toBeVisible();

  await app.pressButton('Preview');

  await expect(
    app.page.frameLocator('iframe').getByText('Two veneers'),
  ).toBeVisible();
});

test('unpublishing makes the address return 404', async ({ app, request }) => {
  await openEditor(app);
  await togglePublishing(app, 'Your page is published');
  await expect(app.getText('Published')).toBeVisible();

  await togglePublishing(app, 'Your page is hidden');

  const response = await request.get(await readPageUrl(app));
  expect(response.status()).toBe(404);
});
