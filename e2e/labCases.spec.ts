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
  deliverLabCase,
  openSuppliers,
} from './support/labCases';
import { expect, test } from './support/test';

let clinic;

test.beforeEach(async () => {
  clinic = await createOrganisation();
});

test('acceptance 6: a lab starts work, and the clinic sees the new status and a notification', async ({
  app,
  openApp,
}) => {
  const lab = await createPartner();
  await createLabCase(clinic, lab);
  await openSuppliers(app, clinic);
  await expect(
    app.getControl('button', /Zirconia crown.*Received/),
  ).toBeVisible();
  const labApp = await openApp();
  await labApp.signIn(lab.user);

  await labApp.pressButton('Start work');

  await expect(
    app.getText('Delta Dental Lab started work on #1001 · Mona Hassan'),
  ).toBeVisible();
  await expect(
    app.getControl('button', /Zirconia crown.*In work/),
  ).toBeVisible();
  await expect(labApp.getControl('tab', 'In work 1')).toBeVisible();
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

test("shows the clinic a lab's comment as it is sent", async ({
  app,
  openApp,
}) => {
  const lab = await createPartner();
  await createLabCase(clinic, lab);
  await openSuppliers(app, clinic);
  await app.pressButton(/Zirconia crown/);
  const labApp = await openApp();
  await labApp.signIn(lab.user);
  await labApp.pressButton(/Zirconia crown/);

  await labApp.pressButton('Add a comment');
  await labApp.fillField('Comment', 'Which shade?');
  await labApp.pressButton('Send');

  await expect(app.getText('Which shade?')).toBeVisible();
});

test("saves an imaging centre's result to the health file", async ({
  app,
  openApp,
}) => {
  const centre = await createPartner({
    type: 'imaging',
    name: 'Horus Imaging',
  });
  const { patientId } = await createLabCase(clinic, centre, {
    kind: 'imaging_referral',
    studyType: 'panoramic',
    workType: null,
    material: null,
  });
  const centreApp = await openApp();
  await centreApp.signIn(centre.user);
  await centreApp.pressButton(/Panoramic X-ray/);
  await centreApp.pressButton('Add results');
  await chooseFile(centreApp.page);
  await openSuppliers(app, clinic);
  await app.pressButton(/Panoramic X-ray/);

  await app.pressButton('Save to health file');

  await expect(app.getText("Saved in the patient's health file")).toBeVisible();
  const { files } = await clinic.get(`/patients/${patientId}/health-file`);
  expect(files).toHaveLength(1);
});

test("adds a lab's price to the clinic's account", async ({ app }) => {
  const lab = await createPartner();
  await deliverLabCase(lab, await createLabCase(clinic, lab));
  await app.signIn(lab.user);
  await app.selectTab('Delivered 1');
  await app.pressButton(/Zirconia crown/);

  await app.pressButton('Set price');
  await app.fillField('Price', '1800');
  await app.pressButton('Save');
  await app.pressButton('Back');
  await app.selectTab('Accounts');

  await expect(app.getLabelled('Owed to you (EGP): 1,800')).toBeVisible();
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

test('a lab finds a delivered case by its number', async ({ app }) => {
  const lab = await createPartner();
  await deliverLabCase(lab, await createLabCase(clinic, lab));
  await createLabCase(clinic, lab, { workType: 'bridge' });
  await app.signIn(lab.user);
  await app.pressButton('Find a case');
  await expect(
    app.getControl('button', /Zirconia bridge.*Received/),
  ).toBeVisible();

  await app.fillField('Case number, clinic or patient', '1001');

  await expect(app.getControl('button', /Zirconia bridge/)).toBeHidden();
  await expect(
    app.getControl('button', /Zirconia crown.*Delivered/),
  ).toBeVisible();
});

test("a lab starts work on all of one clinic's cases at once", async ({
  app,
}) => {
  const lab = await createPartner();
  await createLabCase(clinic, lab);
  await createLabCase(clinic, lab);
  await createLabCase(await createOrganisation({ name: 'Maadi Dental' }), lab);
  await app.signIn(lab.user);

  await app.pressButton('All clinics');
  await app.pressButton('Nile Smile Clinic');
  await expect(app.getControl('button', /^Maadi Dental/)).toBeHidden();
  await app.pressButton('Select');
  await app.pressButton('Select all');
  await app.pressButton('Start work (2)');

  await expect(app.getText('2 cases moved')).toBeVisible();
  expect(await lab.get('/lab-case-counts')).toMatchObject({
    received: 1,
    inWork: 2,
  });
});

test('a lab enters a case for a new customer at its listed price', async ({
  app,
}) => {
  const lab = await createPartner();
  await app.signIn(lab.user);
  await app.selectTab('More');
  await app.pressButton('Price List');
  await app.pressButton('Add a price');
  await app.pressButton('Work type: Choose');
  await app.pressButton('Bridge');
  await app.selectChip('Per case');
  await app.fillField('Price', '900');
  await app.pressButton('Save');
  await expect(app.getText('EGP 900')).toBeVisible();
  await app.pressButton('Back');
  await app.selectTab('Cases');

  await app.pressButton('New case');
  await app.pressButton('Customer: Choose');
  await app.pressButton('New customer');
  await app.fillField('Name', 'Shubra Smiles');
  await app.fillField('Phone', '01005550101');
  await app.pressButton('Save');
  await app.pressButton('Work type: Choose');
  await app.pressButton('Bridge');
  await app.pickDateTime('Due date', getCairoDate(5));
  await app.pressButton('Save · EGP 900');

  await expect(app.getText('Case #1001')).toBeVisible();
  const { items } = await lab.get('/lab-cases');
  expect(items).toMatchObject([
    { clinicName: 'Shubra Smiles', price: '900.00' },
  ]);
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

test('a failed upload stops showing progress', async ({ app }) => {
  const lab = await createPartner();
  await createLabCase(clinic, lab);
  await app.signIn(lab.user);
  await app.pressButton(/Zirconia crown/);
  await app.pressButton('Add results');
  await app.page.route('**/files', route => route.fulfill({ status: 500 }));

  await chooseFile(app.page);

  await expect(app.getControl('button', 'Retry')).toBeVisible();
  await expect(app.getText('Uploading')).toBeHidden();
  await expect(app.page.getByRole('progressbar')).toBeHidden();
});
