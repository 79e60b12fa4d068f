import { screen } from '@testing-library/react-native';
import { invoice } from './support/fixtures/money';
import { planItem } from './support/fixtures/patients';
import { appointment, today } from './support/fixtures/schedule';
import {
  dispatchEvent,
  fillField,
  pressButton,
  renderSignedInApp,
  server,
  START_TIME,
} from './support/renderApp';

it('opens the appointment that is marked attended on Today', async () => {
  server.setResponse('getToday', {
    ...today,
    nextAppointment: { ...appointment, arrivedAt: START_TIME },
  });
  await renderSignedInApp();

  await pressButton('Mark attended');

  expect(
    await screen.findByRole('button', { name: 'Take payment' }),
  ).toBeVisible();
});

describe('Take payment with a done plan item', () => {
  const ITEM_NAME = /^Root canal, tooth 36/;

  async function openPaymentSheet(reason = 'Check-up') {
    server.setResponse('getAppointment', { ...appointment, reason });
    server.setResponse('takeAppointmentPayment', invoice);
    server.setResponse('listPlanItems', {
      items: [
        { ...planItem, status: 'done' },
        { ...planItem, id: 'planned', tooth: 11 },
        {
          ...planItem,
          id: 'invoiced',
          tooth: 12,
          status: 'done',
          invoiceId: 'invoice-1',
          allowedActions: ['edit'],
        },
      ],
      nextCursor: null,
    });
    await renderSignedInApp();
    await pressButton(/^Next patient/);
    await pressButton('Take payment');
  }

  async function toggleItem() {
    await dispatchEvent(
      await screen.findByRole('checkbox', { name: ITEM_NAME }),
      'press',
    );
  }

  async function submitLines() {
    await pressButton('Record payment');
    await screen.findByText('Payment recorded');
    return server.getRequests('takeAppointmentPayment')[0].body.lines;
  }

  it('offers no planned or invoiced item', async () => {
    await openPaymentSheet();

    expect(await screen.findByRole('checkbox')).toHaveAccessibleName(ITEM_NAME);
  });

  it('replaces a reason that has no price', async () => {
    await openPaymentSheet();

    await toggleItem();

    expect(await submitLines()).toMatchObject([
      { planItemId: planItem.id, unitPrice: '2500.00' },
    ]);
  });

  it('replaces a priced reason for the same procedure', async () => {
    await openPaymentSheet('Root canal');
    await screen.findByDisplayValue('2500');

    await toggleItem();

    expect(await submitLines()).toMatchObject([{ planItemId: planItem.id }]);
  });

  it('keeps a priced reason for other work', async () => {
    await openPaymentSheet();
    await fillField('Price', '400');

    await toggleItem();

    expect(await submitLines()).toMatchObject([
      { description: 'Check-up', unitPrice: '400' },
      { planItemId: planItem.id },
    ]);
  });

  it('restores the reason when the only line is unticked', async () => {
    await openPaymentSheet();
    await toggleItem();

    await toggleItem();

    expect(screen.getByLabelText('Treatment or item')).toHaveDisplayValue(
      'Check-up',
    );
  });
});
