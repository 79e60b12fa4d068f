import { screen } from '@testing-library/react-native';
import {
  patientAccount,
  payment,
  statementEntry,
} from './support/fixtures/money';
import { patient } from './support/fixtures/patients';
import { openPatientDetail } from './support/patientDetail';
import {
  dispatchEvent,
  fillField,
  pressButton,
  renderSignedInApp,
  selectTab,
  server,
} from './support/renderApp';
import { waitForRequestBody } from './support/waitForRequestBody';

it("shows what is owed on the patient's row", async () => {
  server.setResponse('listPatients', {
    items: [{ ...patient, amountDue: '400.00' }],
    nextCursor: null,
  });
  await renderSignedInApp();

  await selectTab('Patients');

  expect(await screen.findByText('Owes 400')).toBeVisible();
});

it('sends only the changed amount when a payment is corrected from the statement', async () => {
  server.setResponse('updatePatientPayment', payment);
  await openPatientDetail('Invoices');
  await dispatchEvent(
    await screen.findByRole('tab', { name: 'Statement' }),
    'press',
  );
  await pressButton(/^Cash payment/);
  await pressButton('Correct');
  await fillField('Amount', '10');

  await pressButton('Save correction');

  expect(await waitForRequestBody('updatePatientPayment')).toEqual({
    amount: '10',
    version: 1,
  });
});

it('shows no deposit figure for a patient without a deposit', async () => {
  await openPatientDetail('Invoices');

  await screen.findByLabelText(/^Paid so far: /);
  expect(screen.queryByLabelText(/^Deposit: /)).toBeNull();
});

it('hides Take a deposit from a dentist', async () => {
  await openPatientDetail('Visits', 'dentist');

  await pressButton('More actions');

  await screen.findByRole('button', { name: /^Edit/ });
  expect(screen.queryByText('Take a deposit')).toBeNull();
});

describe('a deposit that was paid by card', () => {
  beforeEach(() => {
    server.setResponse('getPatientAccount', {
      ...patientAccount,
      deposit: '5000.00',
    });
    server.setResponse('getPatientStatement', {
      items: [{ ...statementEntry, type: 'deposit', method: 'card' }],
      nextCursor: null,
    });
  });

  it('is refunded to the card by default', async () => {
    server.setResponse('createPatientRefund', payment);
    await openPatientDetail('Invoices');
    await pressButton('Refund');
    await fillField('Reason', 'Moved abroad');

    await pressButton('Record refund');

    expect(await waitForRequestBody('createPatientRefund')).toEqual({
      amount: '5000.00',
      method: 'card',
      reason: 'Moved abroad',
      version: 4,
    });
  });

  it('cannot be refunded by the front desk', async () => {
    await openPatientDetail('Invoices', 'frontdesk');

    await screen.findByLabelText('Deposit: 5,000');
    expect(screen.queryByRole('button', { name: 'Refund' })).toBeNull();
  });
});
