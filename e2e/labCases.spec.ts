import { createOrganisation } from './support/api';
import {
  createAppointment,
  createPatient,
  getCairoDate,
} from './support/clinicRecords';
import { chooseFile, PNG_FILE, uploadFile } from './support/files';
import {
  createLabCase,
  createPartner,
  createReferral,
  deliverLabCase,
  openSuppliers,
} from './support/labCases';
import { expect, test } from './support/test';

let clinic;

test.beforeEach(async () => {
  clinic = await createOrganisation();
});

test('sends a case with a photo from Patient Detail', async ({ app }) => {
  const lab = await createPartner({ name: 'Sphinx Crown Studio' });
  await createPatient(clinic);
  await app.signIn(clinic.user);
  await app.selectTab('Patients');
  await app.pressButton(/^Mona Hassan/);
  await app.selectTab('Cases');

  await app.pressButton('Send a case');
  await app.pressButton('Dental lab: Choose');
  await app.fillField('Search by name or city', 'sphinx');
  await app.pressButton(/^Sphinx Crown Studio/);
  await app.pickDateTime('Due date', getCairoDate(5));
  await app.pressButton('Work type: Choose');
  await app.pressButton('Bridge');
  await app.pressButton('Add files');
  await chooseFile(app.page);
  await expect(app.getControl('button', 'Remove x-ray.png')).toBeVisible();
  await app.pressButton('Send');

  await expect(app.getText('Case #1001')).toBeVisible();
  const { items } = await lab.get('/lab-cases');
  expect(items).toMatchObject([
    { patientName: 'Mona Hassan', workType: 'bridge', fileCount: 1 },
  ]);
});

test('tracks the case of a lab that has not joined', async ({ app }) => {
  await createPatient(clinic);
  await openSuppliers(app, clinic);

  await app.pressButton('Send a case');
  await app.selectPatient('Mona Hassan');
  await app.getControl('checkbox', 'The lab is not on Cuspline').click();
  await app.fillField('Lab name', 'El Amal Lab');
  await app.fillField('Instructions', 'Lower Hawley retainer.');
  await app.pressButton('Save');
  await app.pressButton('Start work');

  await expect(app.getLabelled('In work')).toBeVisible();
});

test('edits a received case', async ({ app }) => {
  await createLabCase(clinic, await createPartner());
  await openSuppliers(app, clinic);
  await app.pressButton(/Zirconia crown/);

  await app.pressButton('More actions');
  await app.pressButton('Edit case');
  await app.fillField('Shade', 'B1');
  await app.pressButton('Save');

  await expect(app.getText('B1')).toBeVisible();
});

test('withdraws a received case', async ({ app }) => {
  await createLabCase(clinic, await createPartner());
  await openSuppliers(app, clinic);
  await app.pressButton(/Zirconia crown/);

  await app.pressButton('More actions');
  await app.pressButton('Withdraw case');
  await app.confirmDialog('Withdraw case');

  await expect(
    app.getText('No lab cases or imaging referrals yet.'),
  ).toBeVisible();
});

test('requests a remake of a delivered case', async ({ app }) => {
  const lab = await createPartner();
  await deliverLabCase(lab, await createLabCase(clinic, lab));
  await openSuppliers(app, clinic);
  await app.pressButton(/Zirconia crown/);

  await app.pressButton('More actions');
  await app.pressButton('Request a remake');
  await app.selectChip('Delta Dental Lab');
  await app.pickDateTime('Due date', getCairoDate(5));
  await app.pressButton('Send');

  await expect(app.getControl('button', 'Remake of #1001')).toBeVisible();
});

test("sends a deleted lab's case to another lab with its attachment", async ({
  app,
}) => {
  const deletedLab = await createPartner();
  const newLab = await createPartner({ name: 'Giza Ceramics' });
  const file = await uploadFile(clinic);
  await createLabCase(clinic, deletedLab, { attachmentFileIds: [file.id] });
  await deletedLab.post('/deletion', { name: 'Delta Dental Lab' });
  await openSuppliers(app, clinic);
  await app.pressButton(/Zirconia crown/);

  await app.pressButton('Send to another lab');
  await app.pressButton('Dental lab: Choose');
  await app.fillField('Search by name or city', 'giza ceramics');
  await app.pressButton(/^Giza Ceramics/);
  await app.pickDateTime('Due date', getCairoDate(5));
  await app.pressButton('Send');

  await expect(app.getControl('button', 'Remake of #1001')).toBeVisible();
  const { items } = await newLab.get('/lab-cases');
  expect(await newLab.get(`/lab-cases/${items[0].id}`)).toMatchObject({
    attachments: [{ name: PNG_FILE.name }],
  });
});

test('shows undelivered lab work on an appointment', async ({ app }) => {
  const { patientId } = await createAppointment(clinic);
  await createLabCase(clinic, await createPartner(), { patientId });
  await app.signIn(clinic.user);
  await app.selectTab('More');
  await app.pressButton('My Bookings');

  await app.pressButton(/Mona Hassan/);

  await expect(app.getText('At the lab: Received')).toBeVisible();
});

test('deleting a patient names their open case and cancels it', async ({
  app,
}) => {
  const lab = await createPartner();
  const { id } = await createLabCase(clinic, lab);
  await app.signIn(clinic.user);
  await app.selectTab('Patients');
  await app.pressButton(/^Mona Hassan/);

  await app.pressButton('More actions');
  await app.pressButton('Delete patient');
  await expect(app.page.getByRole('alertdialog')).toContainText(
    '#1001 · Zirconia crown · Delta Dental Lab',
  );
  await app.confirmDialog('Delete');

  await expect
    .poll(() => lab.get(`/lab-cases/${id}`))
    .toMatchObject({ status: 'cancelled' });
});

test('requests a retake of a delivered referral', async ({ app }) => {
  const centre = await createPartner({
    type: 'imaging',
    name: 'Horus Imaging',
  });
  await deliverLabCase(centre, await createReferral(clinic, centre));
  await openSuppliers(app, clinic);
  await app.pressButton(/Panoramic X-ray/);

  await app.pressButton('More actions');
  await app.pressButton('Request a retake');
  await app.selectChip('Horus Imaging');
  await app.pickDateTime('Due date', getCairoDate(5));
  await app.pressButton('Send');

  await expect(app.getControl('button', 'Retake of #1001')).toBeVisible();
});
