import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { PATIENT_WORKSPACE_ID } from '../src/shared/redux/sessionSlice';
import { buildAccount } from './support/fixtures/accounts';
import { myAppointment, patientClinic } from './support/fixtures/patientView';
import {
  device,
  dispatchEvent,
  fillField,
  pickDateTime,
  pressButton,
  renderSignedInApp,
  selectTab,
  server,
} from './support/renderApp';

function renderPatientView() {
  return renderSignedInApp({
    account: buildAccount(),
    workspaceId: PATIENT_WORKSPACE_ID,
  });
}

function renderMyVisit(...appointments) {
  server.setResponse('listMyAppointments', {
    items: appointments,
    nextCursor: null,
  });
  return renderPatientView();
}

function expectOpenedUrl(url) {
  return waitFor(() => expect(device.links.openUrl).toHaveBeenCalledWith(url));
}

describe('My Visit', () => {
  it('explains how to get a code when no clinic is linked', async () => {
    await renderPatientView();

    expect(
      await screen.findByText(/^Ask your clinic to invite you/),
    ).toBeVisible();
  });

  it('shows 06:00Z as 11:00 for a clinic in Karachi on a phone in London', async () => {
    device.region.timeZone = 'Europe/London';

    await renderMyVisit({
      ...myAppointment,
      start: '2027-02-02T06:00:00.000Z',
      clinic: { ...patientClinic, timeZone: 'Asia/Karachi' },
    });

    expect(await screen.findByText('Tuesday, 11:00')).toBeVisible();
  });

  it('shows the preparation notes', async () => {
    await renderMyVisit({ ...myAppointment, prepNotes: 'Bring your X-ray.' });

    expect(await screen.findByText('Bring your X-ray.')).toBeVisible();
  });

  it('skips a cancelled appointment when it picks the next visit', async () => {
    const cancelled = {
      ...myAppointment,
      id: 'appointment-2',
      start: '2027-02-02T08:00:00.000Z',
      status: 'cancelled',
    };

    await renderMyVisit(cancelled, myAppointment);

    expect(
      await screen.findByText('Your next visit · in 2 days'),
    ).toBeVisible();
  });

  it.each([
    [null, 'Your other visits'],
    ['dependant-1', 'Family appointments'],
  ])(
    'titles a later visit with dependantId %s "%s"',
    async (dependantId, expectedTitle) => {
      await renderMyVisit(myAppointment, {
        ...myAppointment,
        id: 'appointment-2',
        dependantId,
      });

      expect(await screen.findByText(expectedTitle)).toBeVisible();
    },
  );

  it('offers no cancellation once the visit has started', async () => {
    await renderMyVisit({
      ...myAppointment,
      start: '2027-02-01T06:50:00.000Z',
    });

    await screen.findByText('Directions');

    expect(screen.queryByText('Cancel visit')).toBeNull();
  });

  it('keeps the visit when the requests could not be loaded', async () => {
    server.setFailure('listMyBookingRequests', { status: 500 });

    await renderMyVisit(myAppointment);

    await screen.findByText('Your booking requests could not be loaded.');
    expect(screen.getByText('Confirm attendance')).toBeVisible();
  });

  it('calls the clinic', async () => {
    await renderMyVisit(myAppointment);

    await pressButton('Call');

    await expectOpenedUrl('tel:+20227350001');
  });
});

describe('Directions', () => {
  const GRANTED_LOCATION = {
    status: 'granted',
    coordinates: { lat: 30.1, lng: 31.2 },
  };

  afterEach(() => {
    jest.restoreAllMocks();
  });

  it('does not ask for the location before it is pressed', async () => {
    await renderMyVisit(myAppointment);

    await screen.findByText('Directions');

    expect(device.location.getCurrentLocation).not.toHaveBeenCalled();
  });

  it.each([
    [GRANTED_LOCATION, '29.97%2C31.28&saddr=30.1%2C31.2'],
    [{ status: 'unavailable' }, '29.97%2C31.28'],
    [{ status: 'denied' }, '12%20El%20Nasr%20Street%2C%20Cairo'],
  ])(
    'opens Apple Maps for the location result %j',
    async (locationResult, expectedQuery) => {
      device.location.getCurrentLocation.mockResolvedValue(locationResult);
      await renderMyVisit(myAppointment);

      await pressButton('Directions');

      await expectOpenedUrl(`https://maps.apple.com/?daddr=${expectedQuery}`);
    },
  );

  it('opens Google Maps on Android', async () => {
    device.location.getCurrentLocation.mockResolvedValue(GRANTED_LOCATION);
    await renderMyVisit(myAppointment);
    await screen.findByText('Directions');
    jest.replaceProperty(Platform, 'OS', 'android');

    await pressButton('Directions');

    await expectOpenedUrl(
      'https://www.google.com/maps/dir/?api=1&destination=29.97%2C31.28&origin=30.1%2C31.2',
    );
  });

  it('does not ask for the location when the clinic has no pin', async () => {
    await renderMyVisit({
      ...myAppointment,
      clinic: { ...patientClinic, lat: null, lng: null },
    });

    await pressButton('Directions');

    await expectOpenedUrl(expect.stringContaining('El%20Nasr'));
    expect(device.location.getCurrentLocation).not.toHaveBeenCalled();
  });
});

describe('Book Again', () => {
  it('explains that it needs a first visit', async () => {
    await renderPatientView();

    await selectTab('Book Again');

    expect(
      await screen.findByText(/^You can book here after your first visit/),
    ).toBeVisible();
  });

  it('says when the family could not be loaded', async () => {
    server.setResponse('listRebookableClinics', {
      items: [patientClinic],
      nextCursor: null,
    });
    server.setFailure('listDependants', { status: 500 });
    await renderPatientView();

    await selectTab('Book Again');

    expect(
      await screen.findByText('Your family members could not be loaded.'),
    ).toBeVisible();
  });

  describe('with a filled form', () => {
    beforeEach(async () => {
      server.setResponse('listRebookableClinics', {
        items: [patientClinic],
        nextCursor: null,
      });
      server.setResponse('listClinicFreeTimes', ({ query }) => ({
        items: [{ start: `${query.date}T09:00:00.000Z` }],
        nextCursor: null,
      }));
      await renderPatientView();
      await selectTab('Book Again');
      await fillField('Reason', 'Loose crown');
      await pickDateTime('Preferred date', '2027-02-03');
    });

    it('explains a refusal and keeps the form', async () => {
      server.setFailure('createBookingRequest', {
        status: 409,
        code: 'booking_request_pending',
      });

      await pressButton('Send request');

      expect(
        await screen.findByText(
          /^Someone you chose already has a request waiting/,
        ),
      ).toBeVisible();
      expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Loose crown');
    });

    it('points to a field error from above the button', async () => {
      server.setFailure('createBookingRequest', {
        status: 422,
        code: 'validation_failed',
        errors: [{ field: 'preferredStart', code: 'time_not_free' }],
      });

      await pressButton('Send request');

      expect(
        await screen.findByText('Check the fields marked in red.'),
      ).toBeVisible();
    });

    it('says when the free times could not be loaded', async () => {
      server.setFailure('listClinicFreeTimes', { status: 500 });

      await pickDateTime('Preferred date', '2027-02-04');

      expect(
        await screen.findByText(/^The free times could not be loaded/),
      ).toBeVisible();
    });

    it('drops the chosen time when the date changes', async () => {
      await dispatchEvent(
        await screen.findByRole('radio', { name: '11:00' }),
        'press',
      );

      await pickDateTime('Preferred date', '2027-02-04');

      expect(
        await screen.findByRole('radio', { name: 'Any time', checked: true }),
      ).toBeVisible();
    });
  });
});

it('gives the two queries of Family one time of last update offline', async () => {
  await renderPatientView();
  await selectTab('Family');
  await screen.findByText(/^Add your children/);

  await act(async () => device.network.setConnected(false));

  expect(await screen.findAllByText(/^Last updated/)).toHaveLength(1);
});
