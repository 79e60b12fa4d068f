import { screen } from '@testing-library/react-native';
import { openAppointment } from './support/appointments';
import {
  checkout,
  checkoutDue,
  patientAccount,
  suggestedLine,
} from './support/fixtures/money';
import { patientDetail } from './support/fixtures/patients';
import { appointment, today, todayVisit } from './support/fixtures/schedule';
import { holdLongPoll } from './support/longPoll';
import {
  dispatchEvent,
  fillField,
  pressButton,
  renderSignedInApp,
  server,
} from './support/renderApp';
import { waitForRequestBody } from './support/waitForRequestBody';

async function openCheckout(fields = {}) {
  server.setResponse('getAppointmentCheckout', { ...checkout, ...fields });
  await openAppointment();
  await pressButton('Checkout');
}

async function pressControl(role, name) {
  await dispatchEvent(await screen.findByRole(role, { name }), 'press');
}

/** Presses a submit button after a colleague has changed the offer to one with `fields`. */
async function submitStaleCheckout(buttonName, fields) {
  server.setFailure('createCheckout', { status: 409, code: 'stale_version' });
  server.setResponse('getAppointmentCheckout', { ...checkout, ...fields });
  await pressButton(buttonName);
  await screen.findByText(/^Not saved yet/);
  server.clearFailure('createCheckout');
}

it("opens from a finished visit's row on Today", async () => {
  server.setResponse('getAppointmentCheckout', checkout);
  server.setResponse('getToday', {
    ...today,
    nextAppointment: null,
    checkoutAppointments: [
      { ...todayVisit, status: 'attended', overdueAmount: '0.00' },
    ],
  });
  await renderSignedInApp();

  await pressButton('Checkout');

  expect(await screen.findByRole('button', { name: 'Take 400' })).toBeVisible();
});

it('shows on the appointment what the patient owes', async () => {
  await openAppointment({ patient: { ...patientDetail, balance: '4500.00' } });

  expect(await screen.findByText('Owes EGP 4,500')).toBeVisible();
});

it("names the dentist who did a line's work", async () => {
  await openCheckout({
    suggestedLines: [{ ...suggestedLine, performerName: 'Dr. Hany Fouad' }],
  });

  expect(await screen.findByText(/Dr. Hany Fouad/)).toBeVisible();
});

it("adds an overdue instalment to today's work", async () => {
  await openCheckout({ dues: [checkoutDue] });

  await pressButton('Take 4,900');

  expect(await waitForRequestBody('createCheckout')).toEqual({
    version: 4,
    appointmentId: appointment.id,
    lines: [
      {
        description: 'Check-up',
        qty: 1,
        unitPrice: '400.00',
        planItemId: null,
      },
    ],
    dues: [{ invoiceId: 'invoice-1', instalmentNumber: 2 }],
    familyAccounts: [],
    payments: [{ method: 'cash', amount: '4900' }],
  });
});

it('sends the account version of a relative whose due is ticked', async () => {
  await openCheckout({
    dues: [
      {
        ...checkoutDue,
        patientId: 'patient-2',
        patientName: 'Laila Hassan',
        accountVersion: 9,
        isSelected: false,
      },
    ],
  });
  await pressControl('checkbox', /^Laila Hassan/);

  await pressButton('Take 4,900');

  expect((await waitForRequestBody('createCheckout')).familyAccounts).toEqual([
    { patientId: 'patient-2', version: 9 },
  ]);
});

it('takes a discount as a percentage', async () => {
  await openCheckout();
  await pressButton('Add a discount');
  await pressControl('tab', 'Percentage');
  await fillField('Discount', '10');

  await pressButton('Take 360');

  expect((await waitForRequestBody('createCheckout')).discountPercent).toBe(
    '10',
  );
});

it('gives a second method what the first leaves to pay', async () => {
  await openCheckout();
  await fillField('Paid now', '150');
  await pressButton('Split');

  await pressButton('Take 400');

  expect((await waitForRequestBody('createCheckout')).payments).toEqual([
    { method: 'cash', amount: '150' },
    { method: 'card', amount: '250' },
  ]);
});

it('uses only as much of the deposit as the credit leaves to pay', async () => {
  await openCheckout({
    account: { ...patientAccount, credit: '50.00', deposit: '5000.00' },
  });
  await pressControl('checkbox', /^Use the deposit/);

  await pressButton('Finish visit');

  expect(await waitForRequestBody('createCheckout')).toMatchObject({
    depositAmount: '350',
    payments: [],
  });
});

it('invoices only the plan items of a visit with no charge, with a full discount', async () => {
  await openCheckout({
    suggestedLines: [
      suggestedLine,
      {
        ...suggestedLine,
        planItemId: 'plan-item-1',
        procedure: 'Filling',
        tooth: 16,
      },
    ],
  });
  await pressButton('No charge');

  await pressButton('Finish visit');

  expect(await waitForRequestBody('createCheckout')).toMatchObject({
    lines: [{ description: 'Filling, tooth 16' }],
    discountPercent: '100',
    payments: [],
  });
});

it('asks before an excess becomes credit', async () => {
  await openCheckout();
  await fillField('Paid now', '450');

  await pressButton('Take 450');

  expect(await screen.findByText(/credit of EGP\s50/)).toBeVisible();
});

it('does not offer Pay later once an amount is typed', async () => {
  await openCheckout();

  await fillField('Paid now', '300');

  await screen.findByRole('button', { name: 'Take 300' });
  expect(screen.queryByRole('button', { name: 'Pay later' })).toBeNull();
});

it('takes no payment when Pay later is retried', async () => {
  await openCheckout();
  server.setFailure('createCheckout', 'disconnect');
  await pressButton('Pay later');
  await screen.findByRole('button', { name: 'Retry' });
  server.clearFailure('createCheckout');

  await pressButton('Retry');

  expect((await waitForRequestBody('createCheckout', 2)).payments).toEqual([]);
});

it("keeps the typed amount when a colleague's payment makes the checkout stale", async () => {
  await openCheckout({ dues: [checkoutDue] });
  await fillField('Paid now', '300');
  await submitStaleCheckout('Take 300', {
    account: { ...patientAccount, version: 5 },
  });

  await pressButton('Take 300');

  expect(await waitForRequestBody('createCheckout', 2)).toMatchObject({
    version: 5,
    dues: [],
    payments: [{ amount: '300' }],
  });
});

it('offers the discounted price when a colleague accepts an estimate during the checkout', async () => {
  const reportChange = holdLongPoll();
  await openCheckout();
  await fillField('Paid now', '300');
  server.setResponse('getAppointmentCheckout', {
    ...checkout,
    suggestedLines: [{ ...suggestedLine, price: '360.00' }],
  });
  reportChange('planItems');

  await pressButton('Start again');

  expect(await screen.findByRole('button', { name: 'Take 360' })).toBeVisible();
});

it('records a payment after Pay later was refused as stale', async () => {
  await openCheckout();
  await screen.findByRole('button', { name: 'Take 400' });
  await submitStaleCheckout('Pay later', {
    account: { ...patientAccount, amountDue: '4500.00', version: 5 },
    suggestedLines: [],
    dues: [{ ...checkoutDue, isSelected: false }],
  });
  await fillField('Paid now', '300');

  await pressButton('Take 300');

  expect((await waitForRequestBody('createCheckout', 2)).payments).toEqual([
    { method: 'cash', amount: '300' },
  ]);
});

it("bills an edited line once, at an accepted estimate's price, after a stale checkout", async () => {
  const line = { ...suggestedLine, planItemId: 'item-1', planItemVersion: 1 };
  await openCheckout({ suggestedLines: [line] });
  await pressButton(/^Change the price/);
  await fillField('Treatment or item', 'Filling');
  await submitStaleCheckout('Take 400', {
    suggestedLines: [{ ...line, planItemVersion: 2, price: '360.00' }],
  });

  await pressButton('Take 360');

  expect((await waitForRequestBody('createCheckout', 2)).lines).toMatchObject([
    { description: 'Filling', unitPrice: '360.00', planItemVersion: 2 },
  ]);
});
