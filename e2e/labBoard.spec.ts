import { createOrganisation } from './support/api';
import { getCairoDate } from './support/clinicRecords';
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
