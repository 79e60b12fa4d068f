// Importing this module gives each test a change feed that answers, which starts the synchronisation.
import { act, screen, waitFor } from '@testing-library/react-native';
import {
  device,
  dispatchEvent,
  pressButton,
  renderApp,
  renderSignedInApp,
  selectTab,
  server,
} from './renderApp';

let answerWaitingPoll;

function buildBatch(fields) {
  return {
    items: [],
    nextCursor: '0',
    unreadCount: 0,
    changes: [],
    needsRefetch: false,
    nextChangeCursor: 'change-cursor-1',
    ...fields,
  };
}

beforeEach(() => {
  answerWaitingPoll = undefined;
  server.setResponse('getHealth', { status: 'ok' });
  server.setResponse('pollNotifications', ({ query }) =>
    query.waitSeconds === '0'
      ? buildBatch({ needsRefetch: !query.changeCursor })
      : new Promise(resolve => (answerWaitingPoll = resolve)),
  );
});

export function readStoredSlice(name) {
  return JSON.parse(JSON.parse(device.storage.items.get('persist:root'))[name]);
}

export function listStoredKeys() {
  return readStoredSlice('offlineCache').entries.map(entry => entry.key);
}

export function listCacheRowKeys() {
  return [...device.storage.items.keys()].filter(key =>
    key.startsWith('offlineCache:'),
  );
}

/** Waits until the stored copy is complete, and was current at or after `startTime`. */
export function waitForSync(startTime = 0) {
  return waitFor(() => {
    const copy = readStoredSlice('offlineCopies')['clinic-1'];
    expect(copy.isDirectoryComplete).toBe(true);
    expect(copy.syncedAt).toBeGreaterThanOrEqual(startTime);
  });
}

export async function renderSyncedApp() {
  await renderSignedInApp();
  await waitForSync();
  // The short lists are stored last.
  await waitFor(() => expect(listStoredKeys().join()).toContain('/members'));
}

/** Answers the waiting poll with `changes`, and returns the time of that answer. */
export async function publishChanges(...changes) {
  await waitFor(() => expect(answerWaitingPoll).toBeDefined());
  answerWaitingPoll(buildBatch({ changes }));
  answerWaitingPoll = undefined;
  return Date.now();
}

export async function restartApp() {
  await screen.unmountAsync();
  renderApp();
}

export function setNetworkConnected(isConnected) {
  server.setReachable(isConnected);
  return act(async () => device.network.setConnected(isConnected));
}

export async function restartOffline() {
  await screen.unmountAsync();
  await setNetworkConnected(false);
  renderApp();
}

export async function openPatient({ fileNumber }, tabName = undefined) {
  await selectTab('Patients');
  await pressButton(new RegExp(`File ${fileNumber}`));
  if (tabName) {
    await dispatchEvent(
      await screen.findByRole('tab', { name: tabName }),
      'press',
    );
  }
}
