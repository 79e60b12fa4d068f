import { createOrganisation } from './support/api';
import {
  createAppointment,
  createIssuedInvoice,
  createPatient,
} from './support/clinicRecords';
import { expect, test } from './support/test';

test("acceptance 4: paying 100 of 300 shows partly paid and adds 100 to today's income", async ({
  app,
}) => {
  const clinic = await createOrganisation();
  await createIssuedInvoice(clinic, '300');
  await app.signIn(clinic.user);
  await app.selectTab('Money');
  await app.pressButton(/^Mona Hassan/);

  await app.pressButton('Add payment');
  await app.fillField('Amount', '100');
  await app.pressButton('Record payment');

  await expect(app.getText('Partly paid')).toBeVisible();
  await app.pressButton('Back');
  await app.selectTab('Today');
  await expect(app.getLabelled('Income today (EGP): 100')).toBeVisible();
});

test('drafts and issues an invoice with a discount', async ({ app }) => {
  const clinic = await createOrganisation();
  await createPatient(clinic);
  await app.signIn(clinic.user);
  await app.selectTab('Money');

  await app.pressButton('New invoice');
  await app.selectPatient('Mona Hassan');
  await app.fillField('Treatment or item', 'Crown');
  await app.fillField('Quantity', '2');
  await app.fillField('Price', '4,000');
  await app.fillField('Discount', '500');
  await app.pressButton('Save draft');
  await app.pressButton('Issue invoice');

  await expect(app.getControl('heading', 'Invoice 1')).toBeVisible();
  await expect(app.getText('EGP 7,500')).toBeVisible();
});

test('takes payment for the appointment shown on Today', async ({ app }) => {
  const clinic = await createOrganisation();
  await createAppointment(clinic, { start: new Date().toISOString() });
  await app.signIn(clinic.user);

  await app.pressButton(/^Next patient/);
  await app.pressButton('Take payment');
  await app.fillField('Price', '400');
  await app.pressButton('Record payment');
  await app.pressButton('Back');

  await expect(app.getLabelled('Income today (EGP): 400')).toBeVisible();
});

test('bills a done plan item when taking payment', async ({ app }) => {
  const clinic = await createOrganisation();
  const { patientId } = await createAppointment(clinic, {
    start: new Date().toISOString(),
  });
  await clinic.post(`/patients/${patientId}/plan-items`, {
    procedure: 'Filling',
    tooth: 36,
    price: '900',
    status: 'done',
  });
  await app.signIn(clinic.user);
  await app.pressButton(/^Next patient/);

  await app.pressButton('Take payment');
  await app.getControl('checkbox', /^Filling, tooth 36/).click();
  await app.pressButton('Record payment');

  await app.pressButton('Open file');
  await app.selectTab('Plans');
  await expect(
    app.getControl('button', 'Open the invoice for Filling'),
  ).toBeVisible();
});
