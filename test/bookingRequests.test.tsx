import { screen, within } from '@testing-library/react-native';
import { bookingRequest } from './support/fixtures/patientView';
import { today } from './support/fixtures/schedule';
import {
  device,
  dispatchEvent,
  pressButton,
  renderSignedInApp,
  server,
} from './support/renderApp';
import { waitForRequestBody } from './support/waitForRequestBody';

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

it('names the matching file, and says that it is archived and booked', async () => {
  await renderRequest({
    isLinked: false,
    patientName: 'Omar Ahmed Saleh',
    archived: true,
    bookedVisits: [
      {
        id: 'appointment-9',
        patientId: 'patient-2',
        start: '2027-02-04T08:00:00.000Z',
        durationMin: 30,
      },
    ],
  });

  expect(
    screen.getByText('Accept books on the file of Omar Ahmed Saleh.'),
  ).toBeVisible();
  expect(screen.getByText('Archived')).toBeVisible();
  expect(screen.getByText('Thu 4 Feb, 10:00')).toBeVisible();
});

it.each([
  [/Ali Saleh/, 'patient-3'],
  ['Create a new file', null],
])(
  'asks for the file on Accept, and sends the answer %s as %s',
  async (buttonName, patientId) => {
    server.setFailure('acceptBookingRequest', { status: 500 });
    await renderRequest({
      isLinked: false,
      patientId: null,
      hasNamesake: true,
      candidatePatients: [
        {
          id: 'patient-3',
          name: 'Ali Saleh',
          birthDate: '2014-06-01',
          age: 12,
          phone: null,
          fileNumber: null,
          archived: false,
          bookedVisits: [],
        },
      ],
    });
    await pressButton('Accept');

    await pressButton(buttonName);

    expect(await waitForRequestBody('acceptBookingRequest')).toMatchObject({
      patientId,
    });
  },
);

it('calls the patient from an expired request', async () => {
  await renderRequest({});
  server.setResponse('listBookingRequests', {
    items: [{ ...bookingRequest, status: 'expired' }],
    nextCursor: null,
  });
  await dispatchEvent(screen.getByText('Closed'), 'press');

  await pressButton('Call Omar Saleh');

  expect(device.links.openUrl).toHaveBeenCalledWith('tel:+201112223335');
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
