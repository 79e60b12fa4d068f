import { addMember, createOrganisation, createUser } from './support/api';
import { createAppointment, createPatient } from './support/clinicRecords';
import { PNG_FILE, chooseFile } from './support/files';
import { expect, test } from './support/test';

let clinic;
let patient;

test.beforeEach(async () => {
  clinic = await createOrganisation();
  patient = await createPatient(clinic);
});

async function openPatient(app, patientsTabName = 'Patients') {
  await app.selectTab(patientsTabName);
  await app.pressButton(/^Mona Hassan/);
}

async function openPatientTab(app, tabName) {
  await app.signIn(clinic.user);
  await openPatient(app);
  await app.selectTab(tabName);
}

async function getButtonX(app, name) {
  const { x } = await app.getControl('button', name).boundingBox();
  return x;
}

test('plans a procedure from the price list', async ({ app }) => {
  await app.signIn(clinic.user);
  await app.selectTab('More');
  await app.pressButton('Price list');
  await app.pressButton('Add procedure');
  await app.fillField('Procedure', 'Extraction');
  await app.fillField('Price', '500');
  await app.pressButton('Save');
  await app.pressButton('Back');
  await openPatient(app);
  await app.selectTab('Plans');

  await app.pressButton(/Lower right · Third molar/);
  await app.pressButton('Price list');
  await app.pressButton(/^Extraction/);
  await app.pressButton('Save');

  await expect(app.getControl('button', /^48 Extraction.*500/)).toBeVisible();
});

test("draws tooth 48 on the viewer's left in English", async ({ app }) => {
  await openPatientTab(app, 'Plans');

  expect(await getButtonX(app, /^Tooth 48 · Lower right/)).toBeLessThan(
    await getButtonX(app, /^Tooth 41/),
  );
});

test("draws tooth 48 on the viewer's left in Arabic", async ({ app }) => {
  await app.signIn(clinic.user);
  await app.selectTab('More');
  await app.pressButton('Settings');
  await app.pressButton(/^Language/);
  await app.pressButton('العربية');
  await openPatient(app, 'المرضى');

  await app.selectTab('الخطط');

  expect(await getButtonX(app, /^السن 48.*سفلي أيمن/)).toBeLessThan(
    await getButtonX(app, /^السن 41/),
  );
});

test('turns selected plan items into an invoice that the patient owes', async ({
  app,
}) => {
  for (const [tooth, status] of [
    [16, 'done'],
    [24, 'planned'],
    [36, 'planned'],
  ]) {
    await clinic.post(`/patients/${patient.id}/plan-items`, {
      tooth,
      procedure: 'Filling',
      price: '900',
      status,
    });
  }
  await openPatientTab(app, 'Plans');

  await app.getControl('checkbox', 'Filling · Tooth 16').click();
  await app.getControl('checkbox', 'Filling · Tooth 24').click();
  await app.pressButton('Invoice 2 items');
  await app.pressButton('Issue invoice');
  await app.pressButton('Back');

  await expect(app.getText('Owes EGP 1,800')).toBeVisible();
});

test("keeps a colleague's simultaneous change to the health file", async ({
  app,
}) => {
  const dentist = await addMember(
    clinic,
    'dentist',
    await createUser('Dr. Salma Nour'),
  );
  await openPatientTab(app, 'Health File');
  await app.pressButton('Edit health file');
  await app.fillField('Allergies', 'Latex');
  await dentist.patch(`/patients/${patient.id}/health-file`, {
    version: 0,
    allergies: ['Penicillin'],
  });

  await app.pressButton('Save');
  await expect(app.getText(/Dr. Salma Nour changed this while/)).toBeVisible();
  await expect(app.getControl('button', 'Remove Penicillin')).toBeVisible();
  await app.pressButton('Save');

  await expect(app.getText('Allergies: Penicillin, Latex')).toBeVisible();
});

test('adds an X-ray to the health file', async ({ app }) => {
  await openPatientTab(app, 'Health File');

  await app.pressButton('Add file');
  await chooseFile(app.page);

  await expect(app.getControl('button', PNG_FILE.name)).toBeVisible();
});

test("shows a dentist's note under its visit", async ({ app }) => {
  await createAppointment(clinic, { patientId: patient.id });
  await openPatientTab(app, 'Visits');

  await app.pressButton(/Check-up/);
  await app.pressButton('Add note');
  await app.fillField('Note', 'No new caries');
  await app.pressButton('Save');
  await app.pressButton('Back');

  await expect(
    app.getControl('button', /Check-up.*No new caries/),
  ).toBeVisible();
});

test('moves an archived patient to the Archived list', async ({ app }) => {
  await openPatientTab(app, 'Visits');

  await app.pressButton('More actions');
  await app.pressButton('Archive patient');
  await app.confirmDialog('Archive patient');
  await app.pressButton('Back');
  await app.selectChip('Archived');

  await expect(
    app.getControl('button', /^Mona Hassan.*Archived/),
  ).toBeVisible();
});

test('restores an archived patient', async ({ app }) => {
  await clinic.patch(`/patients/${patient.id}`, { archived: true });
  await app.signIn(clinic.user);
  await app.selectTab('Patients');
  await app.selectChip('Archived');
  await app.pressButton(/^Mona Hassan/);

  await app.pressButton('Restore');
  await app.pressButton('Back');

  await expect(app.getText('No archived patients.')).toBeVisible();
});

test('deletes a patient', async ({ app }) => {
  await openPatientTab(app, 'Visits');

  await app.pressButton('More actions');
  await app.pressButton('Delete patient');
  await app.confirmDialog('Delete');

  await expect(app.getText('No patients yet.')).toBeVisible();
});
