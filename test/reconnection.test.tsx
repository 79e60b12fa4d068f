import { screen, waitFor } from '@testing-library/react-native';
import { bookedPatient } from './support/fixtures/offline';
import {
  openPatient,
  readStoredSlice,
  renderSyncedApp,
  restartApp,
  restartOffline,
  setNetworkConnected,
} from './support/offline';
import { device, pressButton, selectTab, server } from './support/renderApp';

async function readHealthFile() {
  await openPatient(bookedPatient, 'Health File');
  await screen.findByText('Asthma');
}

async function signOut() {
  await selectTab('More');
  await pressButton('Settings');
  await pressButton('Sign out');
  await screen.findByText(/^You will need a new code/);
  await pressButton('Sign out');
  await waitFor(() => expect(readStoredSlice('session').account).toBeNull());
}

function waitForRevocation() {
  return waitFor(async () =>
    expect(await device.endedSessionStorage.readSecret()).toBeNull(),
  );
}

beforeEach(async () => {
  await renderSyncedApp();
  await restartOffline();
  await screen.findByText('Not available offline');
});

it('refreshes the screen when the network returns', async () => {
  await setNetworkConnected(true);

  expect(await screen.findByText('4,250')).toBeVisible();
});

it('reconnects although the phone still reports no network', async () => {
  server.setReachable(true);

  expect(await screen.findByText('4,250')).toBeVisible();
  expect(screen.queryByText('No connection')).toBeNull();
});

it('reports an offline read of a health file with its time, after a restart', async () => {
  await readHealthFile();
  jest.setSystemTime(new Date('2027-02-02T10:00:00Z'));
  await restartApp();

  await setNetworkConnected(true);

  await waitFor(() => expect(readStoredSlice('offlineReads')).toEqual([]));
  expect(server.getRequests('recordHealthFileRead')).toMatchObject([
    {
      path: '/organisations/clinic-1/patients/patient-1/health-file/reads',
      body: { readAt: expect.stringMatching(/^2027-02-01T07:/) },
    },
  ]);
});

it('revokes the token of an offline sign-out, after a restart', async () => {
  await signOut();
  await restartApp();

  await setNetworkConnected(true);

  await waitForRevocation();
  expect(server.getRequests('signOut')).toMatchObject([
    { headers: { authorization: 'Bearer token-1' } },
  ]);
});

it('discards the token of a session that the server has ended already', async () => {
  await signOut();
  server.setFailure('signOut', { status: 401, code: 'unauthorized' });

  await setNetworkConnected(true);

  await waitForRevocation();
  expect(server.getRequests('signOut')).toHaveLength(1);
});

it("reports a session's offline reads before it revokes the token", async () => {
  await readHealthFile();
  await restartApp();
  await signOut();

  await setNetworkConnected(true);

  await waitForRevocation();
  const operationIds = server.requests.map(request => request.operationId);
  expect(operationIds.slice(-2)).toEqual(['recordHealthFileRead', 'signOut']);
});
