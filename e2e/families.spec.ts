import { createOrganisation, createUser } from './support/api';
import {
  createPatient,
  getCairoDate,
  getCairoInstant,
} from './support/clinicRecords';
import {
  createDependant,
  createReturningUser,
  signInAsPatient,
} from './support/patientView';
import { expect, test } from './support/test';

test('a parent requests visits for three children in 9 taps, and the clinic accepts in one', async ({
  openApp,
}) => {
  const clinic = await createOrganisation();
  const mother = await createReturningUser(clinic);
  const omar = { name: 'Omar Hassan', birthDate: '2014-06-01' };
  await createDependant(mother, omar);
  await createDependant(mother, {
    name: 'Ali Hassan',
    birthDate: '2016-09-03',
  });
  await createDependant(mother);
  const omarRecord = await createPatient(clinic, {
    ...omar,
    name: 'Omar Ahmed Hassan',
    phone: mother.phone,
  });
  const [clinicApp, app] = [await openApp(), await openApp()];
  await clinicApp.signIn(clinic.user);
  await signInAsPatient(app, mother);

  const tapCount = await app.countTaps(async () => {
    await app.selectTab('Book Again');
    for (const name of ['Omar', 'Ali', 'Laila']) {
      await app.getControl('checkbox', name).click();
    }
    await app.selectChip('Check-up');
    await app.pickDateTime('Preferred date', getCairoDate(3));
    await app.pressButton('Send request');
  });
  await clinicApp.pressButton('Accept');

  // The test types the day that a phone's calendar takes one tap for.
  expect(tapCount + 1).toBe(9);
  await expect(
    app.getText(/^Omar Hassan and 2 more at Nile Smile Clinic/),
  ).toBeVisible();
  const { items } = await clinic.get(`/appointments?date=${getCairoDate(3)}`);
  expect(items).toMatchObject([
    { patientId: omarRecord.id, start: getCairoInstant(3, '09:00') },
    { patientName: 'Ali Hassan', start: getCairoInstant(3, '09:30') },
    { patientName: 'Laila Hassan', start: getCairoInstant(3, '10:00') },
  ]);
});

test('someone finds a clinic in Explore and gets a first visit', async ({
  openApp,
}) => {
  const clinic = await createOrganisation({
    name: 'Petra Dental',
    country: 'JO',
    address: '8 Rainbow Street, Jabal Amman',
    published: true,
  });
  const clinicApp = await openApp();
  await clinicApp.signIn(clinic.user);
  await clinicApp.selectTab('More');
  await clinicApp.pressButton('Clinic Profile');
  await clinicApp.getLabelled('Accept new patients').click();
  await expect(clinicApp.getText('Saved')).toBeVisible();
  const app = await openApp({ locale: 'en-JO' });
  await signInAsPatient(app, await createUser('Nadia Fouad'));

  await app.selectTab('Explore');
  await app.fillField('Name, area or skill', 'rainbow');
  await app.pressButton(/^Petra Dental/);
  await app.pressButton('Request a visit');
  await app.selectChip('Toothache');
  await app.pickDateTime('Preferred date', getCairoDate(3));
  await app.pressButton('Send request');
  await expect(clinicApp.getText('New patient')).toBeVisible();
  await clinicApp.pressButton('Accept');

  await expect(app.getControl('button', 'Confirm attendance')).toBeVisible();
});
