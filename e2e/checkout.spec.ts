import { addMember, createOrganisation, createUser } from './support/api';
import {
  createAppointment,
  createIssuedInvoice,
  getCairoDate,
} from './support/clinicRecords';
import { expect, test } from './support/test';

let clinic;
let appointment;
let patientPath;

test.beforeEach(async () => {
  clinic = await createOrganisation();
  appointment = await createAppointment(clinic, {
    start: new Date().toISOString(),
  });
  patientPath = `/patients/${appointment.patientId}`;
});

function createCheckUpPrice() {
  return clinic.post('/price-list-items', {
    procedure: 'Check-up',
    price: '400',
  });
}

/** Starts on Today, and taps each button once. */
async function tapFromToday(app, buttonNames) {
  await app.signIn(clinic.user);
  for (const name of buttonNames) {
    await app.pressButton(name);
  }
}

test.describe('three taps from Today', () => {
  async function checkOutInThreeTaps(app, lastButtonName) {
    await tapFromToday(app, [/^Next patient/, 'Checkout', lastButtonName]);
    await expect(app.getText('Visit finished')).toBeVisible();
    return clinic.get(`${patientPath}/account`);
  }

  test('take cash for a plain visit', async ({ app }) => {
    await createCheckUpPrice();

    expect(await checkOutInThreeTaps(app, 'Take 400')).toMatchObject({
      paidTotal: '400.00',
      amountDue: '0.00',
    });
  });

  test('leave a visit to be paid later', async ({ app }) => {
    await createCheckUpPrice();

    expect(await checkOutInThreeTaps(app, 'Pay later')).toMatchObject({
      paidTotal: '0.00',
      amountDue: '400.00',
    });
  });

  test('collect an instalment', async ({ app }) => {
    const { id } = await createIssuedInvoice(
      clinic,
      '9000',
      appointment.patientId,
    );
    await clinic.put(`/invoices/${id}/instalments`, {
      instalments: [-9, 21].map(dayOffset => ({
        dueDate: getCairoDate(dayOffset),
        amount: '4500',
      })),
    });

    expect(await checkOutInThreeTaps(app, 'Take 4,500')).toMatchObject({
      amountDue: '4500.00',
      overdueAmount: '0.00',
    });
  });
});

test('takes a typed price, and shares the receipt', async ({ app }) => {
  await tapFromToday(app, [/^Next patient/, 'Checkout']);

  await app.fillField('Price', '350');
  await app.pressButton('Take 350');
  await app.pressButton(/^Share receipt/);

  expect(await app.captureSharedFileName('English')).toBe('receipt-1.pdf');
});

test('bills a plan item that the dentist marks done while the checkout is open', async ({
  app,
}) => {
  const dentist = await addMember(
    clinic,
    'dentist',
    await createUser('Dr. Salma Nour'),
  );
  await tapFromToday(app, [/^Next patient/, 'Checkout']);
  await expect(app.getLabelled('Price')).toBeVisible();
  await dentist.post(`${patientPath}/plan-items`, {
    procedure: 'Filling',
    tooth: 36,
    price: '900',
    status: 'done',
  });

  await app.pressButton('Take 900');
  await app.pressButton('Done');

  await app.selectTab('Patients');
  await app.pressButton(/^Mona Hassan/);
  await app.selectTab('Plans');
  await expect(
    app.getControl('button', 'Open the invoice for Filling'),
  ).toBeVisible();
});

test('bills the discounted price when an estimate is accepted unseen during the checkout', async ({
  app,
}) => {
  const item = await clinic.post(`${patientPath}/plan-items`, {
    procedure: 'Filling',
    tooth: 36,
    price: '900',
    status: 'done',
  });
  const estimate = await clinic.post(`${patientPath}/estimates`, {
    planItemIds: [item.id],
    discount: '90',
  });
  await app.suspendChangeFeed();
  await tapFromToday(app, [
    /^Next patient/,
    'Checkout',
    /^Change the price of Filling/,
  ]);
  await clinic.post(`${patientPath}/estimates/${estimate.id}/accept`, {});
  await app.pressButton('Take 900');

  await app.pressButton('Take 810');

  await expect(app.getText('Visit finished')).toBeVisible();
  expect(await clinic.get(`${patientPath}/account`)).toMatchObject({
    paidTotal: '810.00',
    amountDue: '0.00',
  });
});

test.describe("a debtor's account", () => {
  test.beforeEach(async ({ app }) => {
    await createIssuedInvoice(clinic, '14000', appointment.patientId);
    await app.signIn(clinic.user);
    await app.selectTab('Money');
    await app.selectTab('Debtors');
    await app.pressButton(/^Mona Hassan Due today/);
  });

  test('takes a deposit, which then covers part of the invoice', async ({
    app,
  }) => {
    await app.pressButton('More actions');
    await app.pressButton('Take a deposit');
    await app.fillField('Amount', '5000');
    await app.pressButton('Record deposit');
    await expect(app.getControl('heading', 'Receipt 1')).toBeVisible();
    await app.pressButton('Close');

    await app.pressButton(/^Filling/);
    await app.pressButton('Use the deposit');
    await app.confirmDialog('Use the deposit');
    await app.pressButton('Back');

    await expect(app.getLabelled('Owes (EGP): 9,000')).toBeVisible();
  });

  test('takes a part payment, and shares the statement', async ({ app }) => {
    await app.pressButton('Take payment');
    await app.fillField('Paid now', '4000');
    await app.pressButton('Take 4,000');
    await app.pressButton('Done');

    await app.selectTab('Statement');
    await expect(app.getText('Owes 10,000')).toBeVisible();
    await app.pressButton('Share');

    expect(await app.captureSharedFileName('العربية')).toBe(
      `statement-${getCairoDate(0)}.pdf`,
    );
  });
});
