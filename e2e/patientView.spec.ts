import { createOrganisation, createUser } from './support/api';
import {
  createAppointment,
  createIssuedInvoice,
  createPatient,
  getCairoDate,
} from './support/clinicRecords';
import {
  BIRTH_DATE,
  createDependant,
  createLinkedUser,
  signInAsPatient,
} from './support/patientView';
import { expect, test } from './support/test';

let clinic;

test.beforeEach(async () => {
  clinic = await createOrganisation();
});

async function openInvitationSheet(app) {
  await app.signIn(clinic.user);
  await app.selectTab('Patients');
  await app.pressButton(/^Mona Hassan/);
  await app.pressButton('More actions');
  await app.pressButton('Invite to app');
}

async function openMyRecord(app, user) {
  await signInAsPatient(app, user);
  await app.selectTab('Family');
  await app.pressButton(/^Nile Smile Clinic/);
}

test('a patient sees their visit after entering the code that the clinic created', async ({
  openApp,
}) => {
  await createAppointment(clinic, {
    patientId: (await createPatient(clinic)).id,
  });
  const clinicApp = await openApp();
  const patientApp = await openApp();

  await openInvitationSheet(clinicApp);
  await clinicApp.pressButton('Invite to app');
  await clinicApp.pickDateTime('Birth date', BIRTH_DATE);
  await clinicApp.pressButton('Save and create code');
  const code = await clinicApp
    .getText(/^[A-Z2-7]{5}-[A-Z2-7]{5}$/)
    .textContent();
  await signInAsPatient(patientApp, await createUser('Mona Hassan'));
  await patientApp.pressButton('Enter a clinic code');
  await patientApp.fillField('Code from the clinic', code);

  await patientApp.pickDateTime("Patient's birth date", BIRTH_DATE);
  await patientApp.pressButton('Continue');
  await patientApp.pressButton('Link to clinic');

  await expect(patientApp.getText(/day, 10:00$/)).toBeVisible();
});

test("My Visit shows the clinic's time on a phone in another time zone", async ({
  openApp,
}) => {
  const karachiClinic = await createOrganisation({
    country: 'PK',
    timeZone: 'Asia/Karachi',
  });
  const user = await createLinkedUser(karachiClinic);
  await createAppointment(karachiClinic, {
    patientId: user.patientId,
    start: `${getCairoDate(2)}T06:00:00Z`,
  });
  const app = await openApp({ timezoneId: 'Europe/London' });

  await signInAsPatient(app, user);

  await expect(app.getText(/day, 11:00$/)).toBeVisible();
});

test.describe('a linked patient', () => {
  let user;

  test.beforeEach(async () => {
    user = await createLinkedUser(clinic);
    await createAppointment(clinic, { patientId: user.patientId });
  });

  test('confirms attendance', async ({ app }) => {
    await signInAsPatient(app, user);

    await app.pressButton('Confirm attendance');

    await expect(app.getText('Confirmed')).toBeVisible();
  });

  test('cancels a visit', async ({ app }) => {
    await signInAsPatient(app, user);

    await app.pressButton('Cancel visit');
    await app.confirmDialog('Cancel visit');

    await expect(app.getText('No upcoming visits.')).toBeVisible();
  });

  test('adds a family member', async ({ app }) => {
    await signInAsPatient(app, user);
    await app.selectTab('Family');

    await app.pressButton('Add family member');
    await app.fillField('Full name', 'Adam Hassan');
    await app.pickDateTime('Birth date', '2016-09-03');
    await app.selectChip('Son');
    await app.pressButton('Save');

    await expect(app.getText(/^Son · \d+ years$/)).toBeVisible();
  });

  test('removes a family member', async ({ app }) => {
    await createDependant(user);
    await signInAsPatient(app, user);
    await app.selectTab('Family');

    await app.pressButton('More actions');
    await app.pressButton('Remove from family');
    await app.confirmDialog('Remove');

    await expect(app.getText('Laila Hassan')).toBeHidden();
  });

  test('shares an invoice as a PDF', async ({ app }) => {
    await createIssuedInvoice(clinic, '300', user.patientId);
    await openMyRecord(app, user);
    await app.selectTab('Invoices');
    const downloadPromise = app.page.waitForEvent('download');

    await app.pressButton('Share invoice 1 as a PDF');

    expect((await downloadPromise).suggestedFilename()).toBe('invoice-1.pdf');
  });

  test('ends the link', async ({ app }) => {
    await openMyRecord(app, user);

    await app.pressButton('More actions');
    await app.pressButton('End link');
    await app.confirmDialog('End link');
    await app.selectTab('My Visit');

    await expect(app.getText(/^Ask your clinic to invite you/)).toBeVisible();
  });

  test('loses the open health file when the clinic ends the link', async ({
    openApp,
  }) => {
    await clinic.patch(`/patients/${user.patientId}/health-file`, {
      version: 0,
      conditions: ['Asthma'],
    });
    const patientApp = await openApp();
    const clinicApp = await openApp();
    await openMyRecord(patientApp, user);
    await patientApp.selectTab('Health File');
    await expect(patientApp.getText('Asthma')).toBeVisible();
    await openInvitationSheet(clinicApp);

    await clinicApp.pressButton('End the link of Mona Hassan');
    await clinicApp.confirmDialog('End link');

    await expect(patientApp.getText('Asthma')).toBeHidden();
  });
});
