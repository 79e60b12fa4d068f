import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createCacheCipher } from '../src/services/offline/cacheCipher';
import { buildAccount, buildMembership } from './support/fixtures/accounts';
import { daySchedule } from './support/fixtures/schedule';
import {
  device,
  pressButton,
  renderApp,
  renderSignedInApp,
  selectTab,
  server,
} from './support/renderApp';

function listCacheRowKeys() {
  return [...device.storage.items.keys()].filter(key =>
    key.startsWith('offlineCache:'),
  );
}

async function openSchedule() {
  await selectTab('Schedule');
  await waitFor(() => expect(listCacheRowKeys()).not.toEqual([]));
}

function returnToForeground() {
  for (const [, listener] of AppState.addEventListener.mock.calls) {
    listener('active');
  }
}

async function storeVersion1State(key, response) {
  const cipher = createCacheCipher(device.cacheKeyStorage);
  const ciphertext = await cipher.encryptValue(response);
  await device.tokenStorage.writeSecret('token-1');
  await device.storage.setItem(
    'persist:root',
    JSON.stringify({
      _persist: JSON.stringify({ version: 1, rehydrated: true }),
      session: JSON.stringify({
        account: buildAccount(buildMembership('owner')),
        workspaceId: null,
      }),
      offlineCache: JSON.stringify({
        entries: [{ key, savedAt: Date.now(), ciphertext }],
      }),
    }),
  );
}

it('opens the session and the cache that version 1 stored', async () => {
  await storeVersion1State(
    '/organisations/clinic-1/appointments?2027-02-01',
    daySchedule,
  );
  server.stop();
  device.network.setConnected(false);

  renderApp();
  await selectTab('Schedule');

  expect(await screen.findByText('Mona Hassan')).toBeVisible();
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

it('does not start a second prefetch while the first is running', async () => {
  AppState.addEventListener.mockClear();
  server.setFailure('listPatients', 'timeout');
  await renderSignedInApp();
  await screen.findByText('Mona Hassan');
  await act(() => jest.advanceTimersByTimeAsync(4000));
  await waitFor(() =>
    expect(server.getRequests('listPatients')).not.toEqual([]),
  );

  act(returnToForeground);
  await act(() => jest.advanceTimersByTimeAsync(5000));
  await openSchedule();
  await screen.findByRole('button', { name: /^Book Dr. Karim Adel at 09:00/ });

  expect(server.getRequests('listPatientLinks')).toHaveLength(1);
});
