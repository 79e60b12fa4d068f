import { screen } from '@testing-library/react-native';
import { buildAccount, buildMembership } from './support/fixtures/accounts';
import { invoice, payment } from './support/fixtures/money';
import {
  dispatchEvent,
  fillField,
  pickDateTime,
  pressButton,
  renderSignedInApp,
  selectTab,
  server,
} from './support/renderApp';
import { waitForRequestBody } from './support/waitForRequestBody';

async function openInvoice(role = 'owner') {
  await renderSignedInApp({ account: buildAccount(buildMembership(role)) });
  await selectTab('Money');
  await pressButton(/Invoice 7/);
  await screen.findByText('Payments');
}

async function selectMenuItem(name) {
  await pressButton('More actions');
  await pressButton(new RegExp(name));
}

it('opens an unpaid invoice with the amount due', async () => {
  await openInvoice();

  expect(screen.getByLabelText('To pay (EGP): 200')).toBeVisible();
});

describe('an overpayment', () => {
  it('is not sent when the user declines the credit', async () => {
    await openInvoice();
    await pressButton('Add payment');
    await fillField('Amount', '250');
    await pressButton('Record payment');

    await pressButton('Change the amount');

    await screen.findByRole('button', {
      name: 'Record payment',
      disabled: false,
    });
    expect(server.getRequests('createPayment')).toEqual([]);
  });

  it('is not suspected when a payment whose response was lost is retried', async () => {
    await openInvoice();
    await pressButton('Add payment');
    server.setFailure('createPayment', 'disconnect');
    server.setResponse('getInvoice', {
      ...invoice,
      status: 'paid',
      paidTotal: '300.00',
      amountDue: '0.00',
      patientBalance: '0.00',
    });
    await pressButton('Record payment');
    await screen.findAllByText('Paid', { includeHiddenElements: true });
    server.clearFailure('createPayment');

    await pressButton('Retry');

    expect(await screen.findByText('Payment recorded')).toBeVisible();
  });
});

describe('the date of a payment', () => {
  beforeEach(async () => {
    await openInvoice();
    await pressButton('Add payment');
  });

  it("is left to the server's clock for today", async () => {
    await pressButton('Record payment');

    expect(await waitForRequestBody('createPayment')).toEqual({
      amount: '200.00',
      method: 'cash',
      version: 2,
    });
  });

  it("is noon in the clinic's time zone for an earlier day", async () => {
    await pickDateTime('Date', '2027-01-25');

    await pressButton('Record payment');

    expect((await waitForRequestBody('createPayment')).paidAt).toBe(
      '2027-01-25T10:00:00.000Z',
    );
  });
});

describe('the front desk', () => {
  it("can correct today's payment", async () => {
    await openInvoice('frontdesk');

    await pressButton(/Cash/);

    expect(await screen.findByText('Correct payment')).toBeVisible();
  });

  it("cannot open an earlier day's payment", async () => {
    const paidAt = '2027-01-31T21:59:00.000Z';
    server.setResponse('getInvoice', {
      ...invoice,
      payments: [{ ...payment, paidAt, recordedAt: paidAt }],
    });

    await openInvoice('frontdesk');

    expect(screen.queryByRole('button', { name: /Cash/ })).toBeNull();
  });

  it('is not offered a refund', async () => {
    server.setResponse('getInvoice', {
      ...invoice,
      allowedActions: ['edit', 'pay', 'correctPayment', 'void'],
    });
    await openInvoice('frontdesk');

    await pressButton('More actions');

    await screen.findByText('Void invoice');
    expect(screen.queryByText('Record refund')).toBeNull();
  });
});

it('sends the version and the plan items with a correction', async () => {
  await openInvoice();
  await selectMenuItem('Correct invoice');
  await fillField('Price', '350');

  await pressButton('Save correction');

  expect(await waitForRequestBody('updateInvoice')).toMatchObject({
    version: 2,
    lines: [
      { unitPrice: '350', planItemId: 'plan-item-1', dentistUserId: 'user-1' },
    ],
  });
});

describe('voiding a paid invoice', () => {
  beforeEach(async () => {
    await openInvoice();
    await selectMenuItem('Void invoice');
  });

  async function selectOutcome(name) {
    await dispatchEvent(await screen.findByRole('radio', { name }), 'press');
  }

  it('needs an answer about the money', async () => {
    await pressButton('Void invoice');

    expect(await screen.findByText('This is required.')).toBeVisible();
  });

  it.each([
    ['Make it credit', true],
    ['Keep it', false],
  ])('sends "%s" as releasePayments %s', async (outcome, releasePayments) => {
    await selectOutcome(outcome);

    await pressButton('Void invoice');

    expect(await waitForRequestBody('voidInvoice')).toEqual({
      version: 2,
      releasePayments,
    });
  });

  it('sends a refund in the same request', async () => {
    await selectOutcome('Refund it');
    await fillField('Reason', 'Wrong patient');

    await pressButton('Void invoice');

    expect((await waitForRequestBody('voidInvoice')).refund).toEqual({
      method: 'cash',
      reason: 'Wrong patient',
    });
  });
});

it("defaults a refund to the payment's method", async () => {
  server.setResponse('getInvoice', {
    ...invoice,
    payments: [{ ...payment, method: 'transfer' }],
  });
  await openInvoice();

  await selectMenuItem('Record refund');

  expect(await screen.findByRole('radio', { name: 'Transfer' })).toBeChecked();
});

it('sends the credit that the user saw with a refund', async () => {
  server.setResponse('getInvoice', { ...invoice, patientBalance: '-50.00' });
  await openInvoice();
  await selectMenuItem('Record refund');
  await fillField('Reason', 'Overpaid');

  await pressButton('Record refund');

  expect((await waitForRequestBody('createRefund')).expectedCredit).toBe('50');
});

it('reads "Refunded" on a fully refunded invoice', async () => {
  server.setResponse('getInvoice', {
    ...invoice,
    status: 'paid',
    isRefunded: true,
  });

  await openInvoice();

  expect(screen.getByText('Refunded')).toBeVisible();
});

it('splits only what is still due after a down payment', async () => {
  await openInvoice();
  await pressButton('Instalments');
  await fillField('Number of parts', '4');
  await pickDateTime('First due on', '2027-03-10');
  await dispatchEvent(
    screen.getByRole('checkbox', { name: /^Split only/ }),
    'press',
  );

  await pressButton('Save');

  expect((await waitForRequestBody('replaceInstalments')).instalments).toEqual([
    { dueDate: '2027-02-01', amount: '100.00' },
    { dueDate: '2027-03-10', amount: '50.00' },
    { dueDate: '2027-04-10', amount: '50.00' },
    { dueDate: '2027-05-10', amount: '50.00' },
    { dueDate: '2027-06-10', amount: '50.00' },
  ]);
});

it('hides the actions of a draft that a colleague deleted', async () => {
  server.setResponse('getInvoice', {
    ...invoice,
    status: 'draft',
    allowedActions: ['edit', 'issue', 'delete'],
  });
  await openInvoice();
  for (const operationId of ['issueInvoice', 'getInvoice']) {
    server.setFailure(operationId, { status: 404, code: 'not_found' });
  }

  await pressButton('Issue invoice');

  await screen.findByText('This draft invoice has been deleted.');
  expect(screen.queryByRole('button', { name: 'Share as PDF' })).toBeNull();
});

it('explains why a clinic without dentists cannot name one on an invoice', async () => {
  server.setResponse('listMembers', { items: [], nextCursor: null });
  await renderSignedInApp();
  await selectTab('Money');

  await pressButton('New invoice');

  expect(await screen.findByText(/first add one under Team/)).toBeVisible();
});

it('shows the error of a value that has no field above Save', async () => {
  server.setFailure('updateInvoice', {
    status: 422,
    code: 'validation_failed',
    errors: [{ field: 'lines', code: 'too_long' }],
  });
  await openInvoice();
  await selectMenuItem('Correct invoice');

  await pressButton('Save correction');

  expect(await screen.findByText('This is too long.')).toBeVisible();
  expect(screen.queryByText('Check the fields marked in red.')).toBeNull();
});
