import { screen, waitFor } from '@testing-library/react-native';
import { createCacheCipher } from '../src/services/offline/cacheCipher';
import { migrateStoredState } from '../src/shared/redux/storageMigrations';
import { patient } from './support/fixtures/patients';
import { daySchedule } from './support/fixtures/schedule';
import releasedStorage from './support/fixtures/storageVersion2.json';
import {
  listCacheRowKeys,
  openPatient,
  restartOffline,
  setNetworkConnected,
  waitForSync,
} from './support/offline';
import {
  device,
  fillField,
  pressButton,
  renderApp,
  renderSignedInApp,
  selectTab,
  server,
} from './support/renderApp';

async function openSchedule() {
  await selectTab('Schedule');
  await waitFor(() => expect(listCacheRowKeys()).not.toEqual([]));
}

function encryptValue(value) {
  return createCacheCipher(device.cacheKeyStorage).encryptValue(value);
}

// storageVersion2.json is what release 0.2.0 stored, with its responses decrypted. Never adapt it to a later API.
const { slices, items, responsesByKey } = releasedStorage;
const SCHEDULE_KEY = '/organisations/clinic-1/appointments?2027-02-01';

async function storeState(version, entries) {
  const state = {
    ...slices,
    offlineCache: { entries },
    _persist: { version, rehydrated: true },
  };
  const serializedSlices = Object.entries(state).map(([name, slice]) => [
    name,
    JSON.stringify(slice),
  ]);
  await device.tokenStorage.writeSecret('token-1');
  await device.storage.setItem(
    'persist:root',
    JSON.stringify(Object.fromEntries(serializedSlices)),
  );
}

async function storeVersion1State(key, response) {
  const ciphertext = await encryptValue(response);
  await storeState(1, [{ key, savedAt: Date.now(), ciphertext }]);
}

async function storeVersion2State() {
  const savedAt = Date.now() - 60_000;
  const entries = [];
  for (const [key, response] of Object.entries(responsesByKey)) {
    const ciphertext = await encryptValue(response);
    await device.storage.setItem(`offlineCache:${savedAt}:${key}`, ciphertext);
    entries.push({ key, savedAt, ciphertextLength: ciphertext.length });
  }
  for (const [key, value] of Object.entries(items)) {
    await device.storage.setItem(key, value);
  }
  await storeState(2, entries);
}

it('opens the session and the cache that version 1 stored', async () => {
  await storeVersion1State(SCHEDULE_KEY, responsesByKey[SCHEDULE_KEY]);
  server.stop();
  device.network.setConnected(false);

  renderApp();
  await selectTab('Schedule');

  expect(await screen.findByText('Mona Hassan')).toBeVisible();
});

it('drops the responses that version 2 stored without allowedActions', async () => {
  const keptKeys = [
    SCHEDULE_KEY,
    '/organisations/clinic-1/appointments/appointment-1/note?',
  ];
  const outdatedKeys = [
    '/organisations/clinic-1/appointments/appointment-1?',
    '/organisations/clinic-1/patients/patient-1/plan-items?',
    '/me/appointments?100',
    '/me/booking-requests?100&requested',
  ];
  const entries = [...keptKeys, ...outdatedKeys].map(key => ({ key }));

  const { offlineCache } = await migrateStoredState(
    { _persist: { version: 2 }, offlineCache: { entries } },
    { storage: device.storage },
  );

  expect(offlineCache.entries.map(entry => entry.key)).toEqual(keptKeys);
});

describe('the storage of version 2', () => {
  beforeEach(storeVersion2State);

  it('keeps its schedule', async () => {
    await setNetworkConnected(false);
    renderApp();

    await selectTab('Schedule');

    expect(await screen.findByText('Mona Hassan')).toBeVisible();
  });

  it('keeps its patient list searchable offline', async () => {
    await setNetworkConnected(false);
    renderApp();
    await selectTab('Patients');
    await screen.findByText('Mona Hassan');

    await fillField('Name, phone or file no.', 'soren');

    await waitFor(() =>
      expect(screen.queryByText('Mona Hassan')).not.toBeOnTheScreen(),
    );
    expect(screen.getByText('Søren Holm')).toBeVisible();
  });

  it('keeps its opened records', async () => {
    await setNetworkConnected(false);
    renderApp();

    await openPatient(patient, /^Health/);

    expect(await screen.findByText('Warfarin')).toBeVisible();
  });

  it('has its patient list replaced by the first synchronisation', async () => {
    const launchTime = Date.now();
    renderApp();
    await waitForSync(launchTime);
    await restartOffline();

    await selectTab('Patients');

    expect(await screen.findByText('أحمد علي')).toBeVisible();
    expect(screen.queryByText('Søren Holm')).toBeNull();
  });
});

it('deletes the cache rows when the session ends', async () => {
  await renderSignedInApp();
  await openSchedule();
  server.setFailure('getDaySchedule', { status: 401, code: 'unauthorized' });

  await pressButton('Next week');

  await waitFor(() => expect(listCacheRowKeys()).toEqual([]));
});

it('encrypts an unchanged value again under a new key', async () => {
  const cipher = createCacheCipher(device.cacheKeyStorage);
  await cipher.encryptValue(daySchedule);
  await cipher.deleteKey();

  const ciphertext = await cipher.encryptValue(daySchedule);

  expect(await cipher.decryptValue(ciphertext)).toEqual(daySchedule);
});

it('deletes a row that has no entry at launch', async () => {
  await device.storage.setItem('offlineCache:1:/me/bookings?', 'ciphertext');

  renderApp();

  await waitFor(() => expect(listCacheRowKeys()).toEqual([]));
});
