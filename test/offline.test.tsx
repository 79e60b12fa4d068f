import { screen, waitFor } from '@testing-library/react-native';
import {
  entryStored,
  MAX_CACHE_LENGTH,
  offlineCacheSlice,
} from '../src/shared/redux/offlineCacheSlice';
import { buildAccount, buildMembership } from './support/fixtures/accounts';
import { bookedPatient, unbookedPatient } from './support/fixtures/offline';
import { patientDetail } from './support/fixtures/patients';
import { myAppointment } from './support/fixtures/patientView';
import {
  listStoredKeys,
  openPatient,
  readStoredSlice,
  renderSyncedApp,
  restartApp,
  restartOffline,
  setNetworkConnected,
} from './support/offline';
import {
  device,
  fillField,
  pickDateTime,
  pressButton,
  renderSignedInApp,
  selectTab,
  server,
} from './support/renderApp';

describe('with a synchronised copy', () => {
  beforeEach(renderSyncedApp);

  it('shows the schedule 7 days ahead after a cold start offline, with its time', async () => {
    await restartOffline();

    await selectTab('Schedule');
    await pickDateTime('Go to date', '2027-02-08');

    expect(await screen.findByText('Mona Hassan')).toBeVisible();
    expect(screen.getByText(/^Last updated Mon 1 Feb, 09:0\d$/)).toBeVisible();
  });

  it('leads from Today to the cached schedule', async () => {
    server.stop();
    await restartApp();

    await pressButton('Open the saved schedule');

    expect(await screen.findByText('Mona Hassan')).toBeVisible();
  });

  it('uses the cache when the server is unreachable', async () => {
    server.stop();
    await restartApp();

    await selectTab('Patients');

    expect(await screen.findByText('أحمد علي')).toBeVisible();
    expect(screen.getByText('No connection')).toBeVisible();
  });

  it('does not show a day outside the cache as empty', async () => {
    await restartOffline();

    await selectTab('Schedule');
    await pickDateTime('Go to date', '2027-02-09');

    expect(await screen.findByText('Not available offline')).toBeVisible();
  });

  it.each(['احمد على', '0100 999'])(
    'finds a cached patient by %s',
    async query => {
      await restartOffline();
      await selectTab('Patients');
      await screen.findByText('Mona Hassan');

      await fillField('Name, phone or file no.', query);

      await waitFor(() =>
        expect(screen.queryByText('Mona Hassan')).not.toBeOnTheScreen(),
      );
      expect(screen.getByText('أحمد علي')).toBeVisible();
    },
  );

  it('gives the patient list the time when it was stored', async () => {
    jest.setSystemTime(new Date('2027-02-02T10:00:00Z'));
    await restartOffline();

    await selectTab('Patients');

    expect(await screen.findByText(/^Last updated Mon 1 Feb/)).toBeVisible();
  });

  it.each([
    ['allergy', 'Visits', 'Allergies: Penicillin'],
    ['health file', 'Health File', 'Asthma'],
    ['plan', 'Plans', 'Root canal'],
    ['findings', 'Plans', 'Bridge'],
    ['chart', 'Plans', 'Tooth chart'],
  ])(
    'shows the %s of a booked patient who was never opened',
    async (_description, tabName, expectedText) => {
      await restartOffline();

      await openPatient(bookedPatient, tabName);

      expect(await screen.findByText(expectedText)).toBeVisible();
    },
  );

  it("opens a booked patient's visit of next month, with its plan and the previous note", async () => {
    await restartOffline();
    await openPatient(bookedPatient);

    await pressButton(/Crown fitting/);

    expect(await screen.findByText('Bring the night guard')).toBeVisible();
    expect(screen.getByRole('checkbox', { name: /Root canal/ })).toBeVisible();
    expect(screen.getByText('Prepared 47')).toBeVisible();
  });

  it('does not show an unbooked patient who was never opened', async () => {
    await restartOffline();

    await openPatient(unbookedPatient);

    expect(await screen.findByText('Not available offline')).toBeVisible();
  });

  it('shows an unbooked patient who was opened before', async () => {
    server.setResponse('listPatients', {
      items: [unbookedPatient],
      nextCursor: null,
    });
    server.setResponse('getPatient', { ...patientDetail, ...unbookedPatient });
    await openPatient(unbookedPatient);
    await waitFor(() => expect(listStoredKeys().join()).toContain('/visits'));
    await restartOffline();

    await openPatient(unbookedPatient);

    expect(await screen.findByText('No visits yet.')).toBeVisible();
  });

  it('does not use entries older than 8 days', async () => {
    jest.setSystemTime(new Date('2027-02-09T08:00:00Z'));
    await restartOffline();

    await selectTab('Patients');

    expect(await screen.findByText('Not available offline')).toBeVisible();
  });

  it('blocks a write', async () => {
    await setNetworkConnected(false);

    await pressButton('Arrived');

    await waitFor(() =>
      expect(screen.getAllByText('No connection')).toHaveLength(2),
    );
    expect(server.getRequests('updateAppointment')).toEqual([]);
  });

  it('says "No connection", not "This is required", on the Book sheet', async () => {
    await restartOffline();
    await selectTab('Schedule');
    await pressButton('Book Dr. Karim Adel at 11:00');

    await pressButton('Save');

    await screen.findByRole('button', { name: 'Retry' });
    expect(screen.getByText('No connection')).toBeVisible();
    expect(screen.queryByText(/^This is required/)).toBeNull();
  });

  it('stores neither patient text nor the token in AsyncStorage', () => {
    const storedText = [...device.storage.items].join();

    expect(storedText).not.toMatch(/Mona|أحمد|Check-up|1112223334|token-1/);
  });

  it('clears the cache and its key on 401', async () => {
    server.setFailure('getAccount', { status: 401, code: 'unauthorized' });

    await restartApp();

    await waitFor(() => expect(listStoredKeys()).toEqual([]));
    expect(readStoredSlice('offlineCopies')).toEqual({});
    expect(await device.cacheKeyStorage.readSecret()).toBeNull();
  });

  it.each([
    ['membership', buildAccount()],
    ['role', buildAccount(buildMembership('frontdesk'))],
  ])(
    "clears the clinic's entries when the %s ends",
    async (_description, account) => {
      server.setResponse('getAccount', account);
      // A synchronisation would store the copy of the new role.
      server.setFailure('pollNotifications', 'timeout');

      await restartApp();

      await waitFor(() =>
        expect(listStoredKeys().join()).not.toMatch(/clinic-1|bookings/),
      );
      expect(readStoredSlice('offlineCopies')).toEqual({});
    },
  );
});

describe('My Visit', () => {
  beforeEach(async () => {
    server.setResponse('listMyAppointments', {
      items: [myAppointment],
      nextCursor: null,
    });
    await renderSignedInApp({
      account: buildAccount(),
      workspaceId: 'patient',
    });
    await screen.findByText('Confirm attendance');
    await waitFor(() =>
      expect(listStoredKeys().join()).toContain('/me/appointments'),
    );
  });

  it('is readable after a cold start offline', async () => {
    server.stop();

    await restartOffline();

    expect(await screen.findByText('Confirm attendance')).toBeVisible();
  });

  it('loses the visits of a link that the clinic has ended', async () => {
    server.setResponse('listMyAppointments', { items: [], nextCursor: null });
    await restartApp();
    await screen.findByLabelText('My Visit');
    await waitFor(() =>
      expect(screen.queryAllByLabelText('Loading')).toHaveLength(0),
    );
    server.stop();

    await restartOffline();

    await screen.findAllByText(/^Last updated/);
    expect(screen.queryByText('Confirm attendance')).toBeNull();
  });
});

it('drops the oldest entry at the size limit', () => {
  const ciphertextLength = MAX_CACHE_LENGTH * 0.4;
  const actions = ['first', 'second', 'third'].map(key =>
    entryStored({ key, savedAt: 0, ciphertextLength }),
  );

  const { entries } = actions.reduce(offlineCacheSlice.reducer, undefined);

  expect(entries.map(entry => entry.key)).toEqual(['third', 'second']);
});
