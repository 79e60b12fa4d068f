import { act, screen } from '@testing-library/react-native';
import { bookingRequest } from './support/fixtures/patientView';
import {
  appointment,
  followUp,
  today,
  todayVisit,
} from './support/fixtures/schedule';
import {
  catalogueProduct,
  deliveredOrder,
  store,
} from './support/fixtures/store';
import {
  dispatchEvent,
  pressButton,
  renderSignedInApp,
  selectTab,
  server,
} from './support/renderApp';
import { renderSuppliersSegment } from './support/suppliers';

const SLOWEST_DOUBLE_TAP_MS = 500;

function setItems(operationId, ...items) {
  server.setResponse(operationId, { items, nextCursor: null });
}

function getButton(name) {
  return screen.getByRole('button', { name });
}

/** Presses `name`, waits for `resultText`, and advances the clock to the second press of a double tap. */
async function startDoubleTap(name, resultText) {
  await pressButton(name);
  const secondPressTime = Date.now() + SLOWEST_DOUBLE_TAP_MS;
  // Each attempt of findByText advances the fake clock by `interval` milliseconds.
  await screen.findByText(resultText, {}, { interval: 1 });
  await act(async () =>
    jest.advanceTimersByTime(Math.max(secondPressTime - Date.now(), 0)),
  );
}

it('cannot decline the next booking request', async () => {
  setItems('listBookingRequests', bookingRequest);
  server.setResponse('declineBookingRequest', () => {
    setItems('listBookingRequests', {
      ...bookingRequest,
      id: 'request-2',
      reason: 'Broken filling',
    });
    return bookingRequest;
  });
  await renderSignedInApp();
  await pressButton(/Booking requests/);

  await startDoubleTap('Decline', 'Broken filling');

  expect(getButton('Decline')).toBeDisabled();
});

it('cannot call the next patient in Follow-ups', async () => {
  server.setResponse('updateAppointment', () => {
    setItems('listFollowUps', {
      ...followUp,
      id: 'appointment-2',
      patientName: 'Laila Hassan',
    });
    return appointment;
  });
  await renderSignedInApp();
  await selectTab('More');
  await pressButton(/Follow-ups/);
  await pressButton('More actions');

  await startDoubleTap('Will attend', 'Laila Hassan');

  expect(getButton('Call')).toBeDisabled();
});

describe('on Arrived', () => {
  beforeEach(async () => {
    const arrivedAppointment = { ...appointment, arrivedAt: appointment.start };
    server.setResponse('updateAppointment', () => {
      server.setResponse('getToday', {
        ...today,
        nextAppointment: null,
        waitingAppointments: [{ ...todayVisit, ...arrivedAppointment }],
      });
      return arrivedAppointment;
    });
    await renderSignedInApp();
    await startDoubleTap('Arrived', 'Call in');
  });

  it('cannot call the patient in', () => {
    expect(getButton('Call in')).toBeDisabled();
  });

  it('leaves navigation enabled', () => {
    expect(getButton(/Booking requests/)).toBeEnabled();
  });

  it('enables the next step 100 ms later', async () => {
    await act(async () => jest.advanceTimersByTime(100));

    expect(getButton('Call in')).toBeEnabled();
  });
});

describe('in a cart', () => {
  beforeEach(async () => {
    setItems('listOrders', deliveredOrder);
    setItems('listCatalogueProducts', catalogueProduct);
    server.setResponse('getPartner', store);
    await renderSuppliersSegment('Orders');
  });

  it('cannot place the order after Accept changes', async () => {
    setItems('listCatalogueProducts', { ...catalogueProduct, price: '120.00' });
    await pressButton('Order again');

    await startDoubleTap('Accept changes', /^Place order/);

    expect(getButton(/^Place order/)).toBeDisabled();
  });

  it('cannot submit the form that the first press opened', async () => {
    await startDoubleTap('Order again', /^Place order/);

    expect(getButton(/^Place order/)).toBeDisabled();
  });

  it('cannot answer the confirmation that the first press opened', async () => {
    await pressButton('Order again');

    await startDoubleTap('Empty cart', /^Every product will be removed/);

    expect(getButton('Empty cart')).toBeDisabled();
  });

  it('counts both presses of a stepper', async () => {
    await pressButton('Order again');
    await pressButton('Add Nitrile gloves');

    await dispatchEvent(getButton('Add Nitrile gloves'), 'press');

    expect(
      screen.getByLabelText('Quantity of Nitrile gloves'),
    ).toHaveDisplayValue('4');
  });
});
