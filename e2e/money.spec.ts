import { addMember, createOrganisation, createUser } from './support/api';
import {
  createIssuedInvoice,
  createPatient,
  getCairoDate,
} from './support/clinicRecords';
import { expect, test } from './support/test';

let clinic;

test.beforeEach(async () => {
  clinic = await createOrganisation();
});

async function openSection(app, section, user = clinic.user) {
  await app.signIn(user);
  await app.selectTab('Money');
  await app.selectTab(section);
}

async function openInvoice(app) {
  await openSection(app, 'Invoices');
  await app.pressButton(/^Mona Hassan/);
}

async function selectMenuItem(app, name) {
  await app.pressButton('More actions');
  await app.pressButton(name);
}

async function createPaidInvoice(total) {
  const invoice = await createIssuedInvoice(clinic, total);
  await clinic.post(`/invoices/${invoice.id}/payments`, {
    amount: total,
    method: 'cash',
  });
}

test('acceptance 5: instalments summing to 250 on a 300 invoice show a validation error', async ({
  app,
}) => {
  await createIssuedInvoice(clinic, '300');
  await openInvoice(app);
  await app.pressButton('Instalments');

  await app.fillField('Instalment 3', '50');
  await app.pressButton('Save');

  await expect(
    app.getText(
      'The instalments add up to EGP 250, but the invoice total is EGP 300.',
    ),
  ).toBeVisible();
});

test('takes a plan to an invoice, instalments, a payment and the report', async ({
  app,
}) => {
  await createPatient(clinic);
  await app.signIn(clinic.user);
  await app.selectTab('Patients');
  await app.pressButton(/Mona Hassan/);
  await app.selectTab('Plans');

  await app.pressButton(/^Tooth 36/);
  await app.fillField('Procedure', 'Root canal');
  await app.fillField('Price', '2500');
  await app.pressButton('Save');
  await app.getControl('checkbox', /^Root canal/).click();
  await app.pressButton('Invoice 1 item');
  await app.pressButton('Issue invoice');
  await app.pressButton('Instalments');
  await app.fillField('Number of parts', '4');
  await app.pressButton('Save');
  await app.pressButton('Add payment');
  await app.pressButton('Record payment');
  await app.pressButton('Back');
  await app.pressButton('Back');
  await app.selectTab('Today');
  await app.pressButton(/^This month/);

  await expect(app.getLabelled('Income: 625')).toBeVisible();
  await expect(app.getLabelled('Outstanding: 1,875')).toBeVisible();
});

test("shows a colleague's correction instead of overwriting it", async ({
  app,
}) => {
  const { id, version } = await createIssuedInvoice(clinic, '300');
  await openInvoice(app);
  await selectMenuItem(app, 'Correct invoice');
  await app.fillField('Discount', '20');
  await clinic.patch(`/invoices/${id}`, { version, discount: '50' });

  await app.pressButton('Save correction');

  await expect(app.getText('Changed meanwhile to')).toBeVisible();
  expect((await clinic.get(`/invoices/${id}`)).discount).toBe('50.00');
});

test('replaces the instalments in the same save as a correction', async ({
  app,
}) => {
  const { id } = await createIssuedInvoice(clinic, '300');
  await clinic.put(`/invoices/${id}/instalments`, {
    instalments: [{ dueDate: getCairoDate(7), amount: '300' }],
  });
  await openInvoice(app);
  await selectMenuItem(app, 'Correct invoice');

  await app.fillField('Price', '500');
  await app.getControl('checkbox', /^Set the instalments myself/).click();
  await app.fillField('Number of parts', '2');
  await app.pressButton('Save correction');

  await expect(app.getText('EGP 250')).toBeVisible();
});

test('refunds part of a payment that is still owed', async ({ app }) => {
  await createPaidInvoice('300');
  await openInvoice(app);
  await selectMenuItem(app, 'Record refund');

  await app.fillField('Amount', '100');
  await app.fillField('Reason', 'Will pay by card instead');
  await app.getControl('checkbox', /^Still owed/).click();
  await app.pressButton('Record refund');

  await expect(app.getText('EGP −100')).toBeVisible();
  await expect(app.getText('Partly paid')).toBeVisible();
});

test('writes off a debt', async ({ app }) => {
  await createIssuedInvoice(clinic, '300');
  await openInvoice(app);
  await selectMenuItem(app, 'Write off a debt');

  await app.fillField('Reason', 'Hardship');
  await app.pressButton('Write off');
  await app.pressButton('Back');
  await app.selectTab('Debtors');

  await expect(app.getText('Nobody owes the clinic anything.')).toBeVisible();
});

test('the front desk corrects a payment found while counting the cash', async ({
  app,
}) => {
  const frontDesk = await addMember(
    clinic,
    'frontdesk',
    await createUser('Reem Fawzy'),
  );
  await createPaidInvoice('300');
  await openSection(app, 'Report', frontDesk.user);
  await app.pressButton(/^Daily takings/);

  await app.pressButton(/^Mona Hassan/);
  await app.pressButton(/^Cash/);
  await app.fillField('Amount', '30');
  await app.pressButton('Save correction');
  await app.pressButton('Back');

  await expect(app.getLabelled('Income (EGP): 30')).toBeVisible();
});

test('deletes a mistyped payment', async ({ app }) => {
  await createPaidInvoice('300');
  await openInvoice(app);

  await app.pressButton(/^Cash/);
  await app.pressButton('Delete payment');
  await app.confirmDialog('Delete');

  await expect(app.getText('Issued')).toBeVisible();
});

test('reports an expense under a new category', async ({ app }) => {
  await openSection(app, 'Expenses');

  await app.pressButton('Add expense');
  await app.fillField('Amount', '120');
  await app.selectChip('New category');
  await app.fillField('Category name', 'Laundry');
  await app.pressButton('Save');
  await app.selectTab('Report');

  await expect(app.getLabelled('Net: −120')).toBeVisible();
  await expect(app.getText('Laundry')).toBeVisible();
});

test.describe('an expense', () => {
  test.beforeEach(async ({ app }) => {
    await clinic.post('/expenses', {
      category: 'rent',
      amount: '4000',
      date: getCairoDate(0),
    });
    await openSection(app, 'Expenses');
    await app.pressButton(/^Rent/);
  });

  test('can be edited', async ({ app }) => {
    await app.fillField('Amount', '4500');
    await app.pressButton('Save');

    await expect(app.getText('EGP 4,500')).toBeVisible();
  });

  test('can be deleted', async ({ app }) => {
    await app.pressButton('Delete expense');
    await app.confirmDialog('Delete');

    await expect(app.getText(/^No expenses yet/)).toBeVisible();
  });
});

test('shares an invoice as an Arabic PDF', async ({ app }) => {
  await createPaidInvoice('300');
  await openInvoice(app);
  await app.pressButton('Share as PDF');

  expect(await app.captureSharedFileName('العربية')).toBe('invoice-1.pdf');
});

test('shares the report as a workbook', async ({ app }) => {
  await openSection(app, 'Report');

  expect(await app.captureSharedFileName('Share report')).toMatch(
    /^report-\d{4}-\d\d\.xlsx$/,
  );
});
