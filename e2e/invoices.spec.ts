import { addMember, createOrganisation, createUser } from './support/api';
import { createIssuedInvoice, createPatient } from './support/clinicRecords';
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

test('issues an invoice without a draft', async ({ app }) => {
  const clinic = await createOrganisation();
  await createPatient(clinic);
  await app.signIn(clinic.user);
  await app.selectTab('Money');

  await app.pressButton('New invoice');
  await app.selectPatient('Mona Hassan');
  await app.fillField('Treatment or item', 'Crown');
  await app.fillField('Price', '4000');
  await app.pressButton('Issue invoice');

  await expect(app.getControl('heading', 'Invoice 1')).toBeVisible();
});

test('refuses the second of two phones that each pay an invoice in full', async ({
  openApp,
}) => {
  const clinic = await createOrganisation();
  const frontDesk = await addMember(
    clinic,
    'frontdesk',
    await createUser('Reem Fawzy'),
  );
  const invoice = await createIssuedInvoice(clinic, '300');
  const [ownerApp, deskApp] = await Promise.all(
    [clinic, frontDesk].map(async ({ user }) => {
      const app = await openApp();
      await app.signIn(user);
      await app.selectTab('Money');
      await app.pressButton(/^Mona Hassan/);
      await app.pressButton('Add payment');
      return app;
    }),
  );
  await ownerApp.pressButton('Record payment');
  await expect(ownerApp.getText('Payment recorded')).toBeVisible();

  await deskApp.pressButton('Record payment');

  await expect(
    deskApp.getText('EGP 0 is still due on this invoice.'),
  ).toBeVisible();
  expect((await clinic.get(`/invoices/${invoice.id}`)).payments).toHaveLength(
    1,
  );
});
