import { screen, within } from '@testing-library/react-native';
import { bookingRequest } from './support/fixtures/patientView';
import { today } from './support/fixtures/schedule';
import { pressButton, renderSignedInApp, server } from './support/renderApp';

async function renderRequest(fields) {
  server.setResponse('listBookingRequests', {
    items: [{ ...bookingRequest, ...fields }],
    nextCursor: null,
  });
  await renderSignedInApp();
  await pressButton(/Booking requests/);
  await screen.findByText('Toothache');
}

it("shows the pending count on the Today tab from Today's one request", async () => {
  server.setResponse('getToday', { ...today, pendingRequestCount: 3 });

  await renderSignedInApp();

  await screen.findByText('Booking requests');
  expect(
    within(screen.getByLabelText('Today')).getAllByText('3')[0],
  ).toBeVisible();
  expect(server.getRequests('getToday')).toHaveLength(1);
});

it('marks a proposal that differs from the chosen time', async () => {
  await renderRequest({ preferredStart: '2027-02-03T12:00:00.000Z' });

  expect(screen.getByText('Proposed instead')).toBeVisible();
});

it('offers no Accept without a proposal', async () => {
  await renderRequest({ proposedSlot: null });

  expect(screen.queryByRole('button', { name: 'Accept' })).toBeNull();
});

it('warns before Accept creates a second record with the same name', async () => {
  await renderRequest({ isLinked: false, patientId: null, hasNamesake: true });

  expect(screen.getByText(/^A file with this name exists/)).toBeVisible();
});

it('explains that a request was already answered', async () => {
  server.setFailure('acceptBookingRequest', {
    status: 409,
    code: 'illegal_transition',
  });
  await renderRequest({});

  await pressButton('Accept');

  expect(await screen.findByText(/^Its status has changed/)).toBeVisible();
});
