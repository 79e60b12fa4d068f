// All tests share one database, so each one here lists a country of its own.
import { createOrganisation, createUser } from './support/api';
import { expect, test } from './support/test';

function createListing(name, country, fields = {}) {
  return createOrganisation({ name, country, published: true, ...fields });
}

async function openExplore(app, user) {
  await app.signIn(user);
  await app.pressButton(/^Continue as a patient/);
  await app.selectTab('Explore');
}

/** Playwright can grant a permission but not deny one. */
async function denyLocation({ page }) {
  const session = await page.context().newCDPSession(page);
  const { targetInfo } = await session.send('Target.getTargetInfo');
  await session.send('Browser.setPermission', {
    browserContextId: targetInfo.browserContextId,
    permission: { name: 'geolocation' },
    setting: 'denied',
  });
}

test("acceptance 11: with location denied, Explore lists the profile country's organisations", async ({
  openApp,
}) => {
  await createListing('Doha Dental', 'QA');
  await createListing('Muscat Smiles', 'OM');
  const user = await createUser('Mona Hassan');
  await user.patch('/me', { country: 'OM' });
  const app = await openApp({ locale: 'en-QA' });
  await denyLocation(app);

  await openExplore(app, user);

  await expect(app.getText('Muscat Smiles')).toBeVisible();
  await expect(app.getText('Doha Dental')).toBeHidden();
});

test('sorts by distance after Near me', async ({ openApp }) => {
  await createListing('Distant Clinic', 'BH', { lat: 26.2, lng: 50.5 });
  await createListing('Nearby Clinic', 'BH', { lat: 26.01, lng: 50.5 });
  const app = await openApp({
    locale: 'en-BH',
    geolocation: { latitude: 26, longitude: 50.5 },
  });
  await openExplore(app, await createUser('Mona Hassan'));
  await expect(app.getText('Distant Clinic')).toBeVisible();
  await app.page.context().grantPermissions(['geolocation']);

  await app.pressButton('Near me');

  // The list positions its rows absolutely, so their order in the DOM is arbitrary.
  const nearbyBox = await app.page
    .getByRole('button', { name: /Nearby Clinic.*1\.1 km$/ })
    .boundingBox();
  const distantBox = await app.page
    .getByRole('button', { name: /Distant Clinic.*22 km$/ })
    .boundingBox();
  expect(nearbyBox.y).toBeLessThan(distantBox.y);
});

test('searches a country that it remembers after a restart', async ({
  app,
}) => {
  await createListing('Atlas Clinic', 'MA', { city: 'Rabat' });
  await createListing('Medina Clinic', 'MA', { city: 'Fès' });
  await openExplore(app, await createUser('Mona Hassan'));
  await app.pressButton('Country: Egypt');
  await app.fillField('Search', 'Moro');
  await app.getText('Morocco').click();
  await expect(app.getText('Atlas Clinic')).toBeVisible();
  await app.page.reload();
  await app.selectTab('Explore');
  await expect(app.getText('Atlas Clinic')).toBeVisible();

  await app.fillField('Name, area or skill', 'fes');

  await expect(app.getText('Atlas Clinic')).toBeHidden();
  await expect(app.getText('Medina Clinic')).toBeVisible();
});

test('opens an organisation from its pin on the map', async ({ openApp }) => {
  await createListing('Cedar Clinic', 'LB', {
    lat: 33.89,
    lng: 35.5,
  });
  const app = await openApp({ locale: 'en-LB' });
  await openExplore(app, await createUser('Mona Hassan'));
  await app.selectTab('Map');

  await app.pressButton('Cedar Clinic');
  await app.getText('Cedar Clinic').click();

  await expect(app.getControl('button', 'Directions')).toBeVisible();
});

test('starts a price request to a lab found in Explore', async ({
  openApp,
}) => {
  await createListing('Carthage Lab', 'TN', { type: 'lab' });
  const clinic = await createOrganisation({ country: 'TN' });
  const app = await openApp({ locale: 'en-TN' });
  await app.signIn(clinic.user);
  await app.selectTab('More');
  await app.pressButton('Explore');
  await app.getText('Carthage Lab').click();

  await app.pressButton('Ask for a price');

  await expect(app.getControl('button', 'Remove Carthage Lab')).toBeVisible();
});
