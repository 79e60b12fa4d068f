// These requests bypass RTK Query, which would keep megabytes of responses in the store.
import type { AxiosRequestConfig } from 'axios';
import { entriesRemoved } from '../../shared/redux/offlineCacheSlice';
import {
  copyStored,
  createEmptyCopy,
  selectClinicCopy,
  type ClinicCopy,
} from '../../shared/redux/offlineCopiesSlice';
import type { AppThunk, RootState } from '../../shared/redux/store';
import { getLocalDate } from '../../utils/dates';
import { buildApiPath } from '../api/buildApiPath';
import type { Organisation } from '../api/generated';
import { listOpenedPatientIds } from './cachedResponses';
import { getClinicPath } from './clinicPaths';
import { assertCurrentCopy, updateParts, type PartChanges } from './copyParts';
import {
  isOutdated,
  listChangedIds,
  type PendingChanges,
} from './pendingChanges';
import { syncDirectory } from './syncDirectory';

// A first download is a few hundred kilobytes.
const REQUEST_TIMEOUT_MS = 120_000;
// With 256 digests, these keep the URL under the 8 KB that proxies accept.
const MAX_OPENED_ID_COUNT = 50;
const MAX_CHANGED_ID_COUNT = 20;

function syncParts(
  copy: ClinicCopy,
  collection: 'days' | 'patients',
  path: string,
  config: AxiosRequestConfig,
): AppThunk<ClinicCopy> {
  return async (dispatch, _getState, { httpClient }) => {
    const digests = Object.entries(copy[collection])
      .map(([key, { digest }]) => `${key}:${digest}`)
      .join();
    const { data } = await httpClient.get<PartChanges>(path, {
      ...config,
      params: { digests },
    });
    return dispatch(updateParts(copy, collection, data));
  };
}

function getPatientIdParams(
  state: RootState,
  clinicId: string,
  pending: PendingChanges,
) {
  const changedIds = listChangedIds(pending, 'getOfflinePatients');
  return {
    openedPatientIds: listOpenedPatientIds(state, clinicId)
      .slice(0, MAX_OPENED_ID_COUNT)
      .join(),
    changedIds:
      changedIds && changedIds.length <= MAX_CHANGED_ID_COUNT
        ? changedIds.join()
        : undefined,
  };
}

/** Requests only the collections that `feedChanges` affect, or all of them for a new copy and on a new day. */
export function syncClinic(
  { id: organisationId, timeZone }: Organisation,
  feedChanges: PendingChanges,
  signal: AbortSignal,
): AppThunk {
  return async (dispatch, getState) => {
    const { receivedAt } = feedChanges;
    const config = { signal, timeout: REQUEST_TIMEOUT_MS };
    const startDate = getLocalDate(receivedAt, timeZone);
    const storedCopy = selectClinicCopy(getState(), organisationId);
    const isSyncedToday =
      storedCopy && getLocalDate(storedCopy.syncedAt, timeZone) === startDate;
    const pending = isSyncedToday
      ? feedChanges
      : { ...feedChanges, needsRefetch: true };
    let copy = storedCopy ?? createEmptyCopy(organisationId, receivedAt);
    dispatch(copyStored(copy));

    if (isOutdated(pending, 'getOfflineDays')) {
      const path = buildApiPath('getOfflineDays', {
        organisationId,
        startDate,
      });
      copy = await dispatch(syncParts(copy, 'days', path, config));
      // The change can also affect the stored schedule of a day outside the copy.
      dispatch(
        entriesRemoved({
          keyPrefix: `${getClinicPath(organisationId)}/appointments?`,
          savedBefore: receivedAt,
        }),
      );
    }
    if (isOutdated(pending, 'getOfflinePatients')) {
      const path = buildApiPath('getOfflinePatients', {
        organisationId,
        startDate,
        ...getPatientIdParams(getState(), organisationId, pending),
      });
      copy = await dispatch(syncParts(copy, 'patients', path, config));
    }
    if (isOutdated(pending, 'getPatientDirectory')) {
      copy = await dispatch(syncDirectory(copy, config));
    }
    assertCurrentCopy(getState(), copy);
    dispatch(copyStored({ ...copy, syncedAt: receivedAt }));
  };
}
