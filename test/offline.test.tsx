import { act, screen, waitFor } from '@testing-library/react-native';
import {
  entryStored,
  MAX_CACHE_LENGTH,
  offlineCacheSlice,
} from '../src/shared/redux/offlineCacheSlice';
import { buildAccount, buildMembership } from './support/fixtures/accounts';
import { patient } from './support/fixtures/patients';
import { myAppointment } from './support/fixtures/patientView';
import {
  device,
  fillField,
  pickDateTime,
  pressButton,
  renderApp,
  renderSignedInApp,
  selectTab,
  server,
} from './support/renderApp';

const otherPatient = {
  ...patient,
  id: 'patient-2',
  name: 'أحمد علي',
  phone: '+201009998887',
  fileNumber: '1002',
};

function listStoredKeys() {
  const { offlineCache } = JSON.parse(device.storage.items.get('persist:root'));
  return JSON.parse(offlineCache).entries.map(entry => entry.key);
}

async function restartApp() {
  await screen.unmountAsync();
  renderApp();
}

async function restartWithoutNetwork() {
  device.network.setConnected(false);
  await restartApp();
}

describe('with a filled cache', () => {
  beforeEach(async () => {
    server.setResponse('listPatients', ({ query }) =>
      query.cursor
        ? { items: [otherPatient], nextCursor: null }
        : { items: [patient], nextCursor: 'cursor-1' },
    );
    await renderSignedInApp();
    await screen.findByText('Mona Hassan');
    await act(() => jest.advanceTimersByTimeAsync(5000));
    await waitFor(() =>
      expect(listStoredKeys()).toContain(
        '/organisations/clinic-1/patients?complete',
      ),
    );
  });

  it('shows the schedule 7 days ahead after a cold start offline, with its time', async () => {
    await restartWithoutNetwork();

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
    await restartWithoutNetwork();

    await selectTab('Schedule');
    await pickDateTime('Go to date', '2027-02-09');

    expect(await screen.findByText('Not available offline')).toBeVisible();
  });

  it.each(['احمد على', '0100 999'])(
    'finds a cached patient by %s',
    async query => {
      await restartWithoutNetwork();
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
    await restartWithoutNetwork();

    await selectTab('Patients');

    expect(await screen.findByText(/^Last updated Mon 1 Feb/)).toBeVisible();
  });

  it('does not show a record that was never opened', async () => {
    await restartWithoutNetwork();
    await selectTab('Patients');

    await pressButton(/^Mona Hassan/);

    expect(await screen.findByText('Not available offline')).toBeVisible();
  });

  it('shows a record that was opened before', async () => {
    await pressButton('Open file');
    await screen.findByText('No visits yet.');
    await waitFor(() => expect(listStoredKeys().join()).toContain('/visits'));
    await restartWithoutNetwork();
    await selectTab('Patients');

    await pressButton(/^Mona Hassan/);

    expect(await screen.findByText('No visits yet.')).toBeVisible();
  });

  it('does not use entries older than 8 days', async () => {
    jest.setSystemTime(new Date('2027-02-09T08:00:00Z'));
    await restartWithoutNetwork();

    await selectTab('Patients');

    expect(await screen.findByText('Not available offline')).toBeVisible();
  });

  it('blocks a write', async () => {
    act(() => device.network.setConnected(false));

    await pressButton('Mark arrived');

    await waitFor(() =>
      expect(screen.getAllByText('No connection')).toHaveLength(2),
    );
    expect(server.getRequests('updateAppointment')).toEqual([]);
  });

  it('refreshes on reconnect', async () => {
    server.setResponse('getHealth', { status: 'ok' });
    server.setFailure('getToday', 'disconnect');
    await restartWithoutNetwork();
    await screen.findByText('Not available offline');
    server.clearFailure('getToday');

    act(() => device.network.setConnected(true));

    expect(await screen.findByText('4,250')).toBeVisible();
  });

  it('stores neither patient text nor the token in AsyncStorage', () => {
    const storedText = [...device.storage.items].join();

    expect(storedText).not.toMatch(/Mona|أحمد|Check-up|1112223334|token-1/);
  });

  it('clears the cache and its key on 401', async () => {
    server.setFailure('getAccount', { status: 401, code: 'unauthorized' });

    await restartApp();

    await waitFor(() => expect(listStoredKeys()).toEqual([]));
    expect(await device.cacheKeyStorage.readSecret()).toBeNull();
  });

  it.each([
    ['membership', buildAccount()],
    ['role', buildAccount(buildMembership('frontdesk'))],
  ])(
    "clears the clinic's entries when the %s ends",
    async (_description, account) => {
      server.setResponse('getAccount', account);

      await restartApp();

      await waitFor(() =>
        expect(listStoredKeys().join()).not.toMatch(/clinic-1|bookings/),
      );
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

    await restartWithoutNetwork();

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

    await restartWithoutNetwork();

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
