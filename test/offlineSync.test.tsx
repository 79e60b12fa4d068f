import { act, screen, waitFor } from '@testing-library/react-native';
import { createCacheCipher } from '../src/services/offline/cacheCipher';
import {
  bookedPatient,
  buildDirectoryPage,
  unbookedPatient,
} from './support/fixtures/offline';
import { patientDetail } from './support/fixtures/patients';
import {
  listCacheRowKeys,
  listStoredKeys,
  openPatient,
  publishChanges,
  readStoredSlice,
  renderSyncedApp,
  restartApp,
  restartOffline,
  setNetworkConnected,
  waitForSync,
} from './support/offline';
import {
  device,
  pickDateTime,
  renderSignedInApp,
  selectTab,
  server,
} from './support/renderApp';

function countSyncRequests() {
  return {
    days: server.getRequests('getOfflineDays').length,
    patients: server.getRequests('getOfflinePatients').length,
    directory: server.getRequests('getPatientDirectory').length,
  };
}

function getLastQuery(operationId) {
  return server.getRequests(operationId).at(-1).query;
}

function decryptRows(rowKeys = listCacheRowKeys()) {
  const cipher = createCacheCipher(device.cacheKeyStorage);
  return Promise.all(
    rowKeys.map(key => cipher.decryptValue(device.storage.items.get(key))),
  );
}

function listDirectoryRowKeys() {
  const { directory } = readStoredSlice('offlineCopies')['clinic-1'];
  return Object.values(directory).map(part => part.rowKey);
}

describe('after the first synchronisation', () => {
  beforeEach(renderSyncedApp);

  it('requests only the changes at the next launch', async () => {
    const launchTime = Date.now();

    await restartApp();

    await waitForSync(launchTime);
    expect(getLastQuery('getPatientDirectory').cursor).toBe(
      'directory-cursor-1',
    );
    expect(getLastQuery('getOfflinePatients').digests).toBe('pa:digest-1');
  });

  it('sends one request for a burst of changes to health files', async () => {
    await publishChanges({ resource: 'healthFiles', ids: ['patient-1'] });

    await waitForSync(
      await publishChanges({ resource: 'healthFiles', ids: ['patient-2'] }),
    );

    expect(countSyncRequests()).toEqual({ days: 1, patients: 2, directory: 1 });
    expect(getLastQuery('getOfflinePatients').changedIds).toBe(
      'patient-1,patient-2',
    );
  });

  it('sends no request for a change to other data', async () => {
    await waitForSync(await publishChanges({ resource: 'orders', ids: null }));

    expect(countSyncRequests()).toEqual({ days: 1, patients: 1, directory: 1 });
  });

  it('does not start a second run while the first is waiting', async () => {
    server.setFailure('getOfflineDays', 'timeout');
    await publishChanges({ resource: 'workingHours', ids: null });
    await waitFor(() => expect(countSyncRequests().days).toBe(2));

    await publishChanges({ resource: 'healthFiles', ids: null });
    await publishChanges();
    await act(() => jest.advanceTimersByTimeAsync(5000));
    await publishChanges();

    expect(countSyncRequests().patients).toBe(1);
  });

  it('compares everything after a run has failed', async () => {
    server.setFailure('getOfflinePatients', 'disconnect');
    await publishChanges({ resource: 'healthFiles', ids: ['patient-1'] });
    await waitFor(() => expect(countSyncRequests().patients).toBe(2));
    server.clearFailure('getOfflinePatients');

    await waitForSync(await publishChanges());

    expect(countSyncRequests()).toEqual({ days: 2, patients: 3, directory: 2 });
    expect(getLastQuery('getOfflinePatients').changedIds).toBeUndefined();
  });

  it('drops the stored schedule of a later day when an appointment changes', async () => {
    await selectTab('Schedule');
    await pickDateTime('Go to date', '2027-02-20');
    await waitFor(() => expect(listStoredKeys().join()).toContain('02-20'));
    await pickDateTime('Go to date', '2027-02-01');
    await act(() => jest.advanceTimersByTimeAsync(1000));

    await waitForSync(
      await publishChanges({ resource: 'appointments', ids: null }),
    );

    expect(listStoredKeys().join()).not.toContain('02-20');
  });

  it('downloads the copy again when one of its rows is unreadable', async () => {
    await device.storage.setItem(listDirectoryRowKeys()[0], 'corrupt');
    await restartOffline();
    await selectTab('Patients');
    await waitFor(() => expect(readStoredSlice('offlineCopies')).toEqual({}));

    await setNetworkConnected(true);

    await waitForSync();
    expect(await decryptRows(listDirectoryRowKeys())).toMatchObject([
      [{ id: 'patient-1' }, { id: 'patient-2' }],
    ]);
  });
});

describe('an opened patient who is not booked', () => {
  beforeEach(async () => {
    server.setResponse('listPatients', {
      items: [unbookedPatient],
      nextCursor: null,
    });
    server.setResponse('getPatient', { ...patientDetail, ...unbookedPatient });
    await renderSyncedApp();
    await openPatient(unbookedPatient);
    await screen.findByText('No visits yet.');
    const launchTime = Date.now();
    await restartApp();
    await waitForSync(launchTime);
  });

  it('is synchronised with the booked ones', () => {
    expect(getLastQuery('getOfflinePatients').openedPatientIds).toBe(
      'patient-2',
    );
  });

  it('is in no storage row after a colleague has deleted them', async () => {
    server.setResponse(
      'getPatientDirectory',
      buildDirectoryPage({ deletedIds: ['patient-2'] }),
    );

    await waitForSync(
      await publishChanges({ resource: 'patients', ids: ['patient-2'] }),
    );

    const storedText = JSON.stringify(await decryptRows());
    expect(storedText).toContain(bookedPatient.name);
    expect(storedText).not.toContain(unbookedPatient.name);
  });
});

describe('a directory of several pages', () => {
  const patients = Array.from({ length: 1200 }, (_, index) => ({
    ...bookedPatient,
    id: `patient-${1000 + index}`,
  }));
  const renamedPatient = { ...patients[700], name: 'Mona Adel' };
  const pagesByCursor = {
    start: {
      isReset: true,
      patients: patients.slice(0, 600),
      cursor: 'middle',
      hasNextPage: true,
    },
    middle: { patients: patients.slice(600), cursor: 'end' },
    end: { patients: [renamedPatient], cursor: 'end' },
  };

  beforeEach(async () => {
    server.setResponse('getPatientDirectory', ({ query }) =>
      buildDirectoryPage(pagesByCursor[query.cursor ?? 'start']),
    );
    await renderSignedInApp();
    await waitForSync();
  });

  it('stores each patient once, in rows of at most 500', async () => {
    const chunks = await decryptRows(listDirectoryRowKeys());

    expect(chunks.flat()).toMatchObject(patients.map(({ id }) => ({ id })));
    expect(chunks.filter(chunk => chunk.length > 500)).toEqual([]);
  });

  it('rewrites one row for one change', async () => {
    const previousKeys = listDirectoryRowKeys();

    await waitForSync(
      await publishChanges({ resource: 'patients', ids: null }),
    );

    const newKeys = listDirectoryRowKeys().filter(
      key => !previousKeys.includes(key),
    );
    expect(await decryptRows(newKeys)).toEqual([
      expect.arrayContaining([expect.objectContaining({ name: 'Mona Adel' })]),
    ]);
  });
});
