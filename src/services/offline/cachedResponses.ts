import {
  entriesRemoved,
  selectCacheEntries,
} from '../../shared/redux/offlineCacheSlice';
import { readQueued } from '../../shared/redux/offlineReadsSlice';
import type { AppThunk, RootState } from '../../shared/redux/store';
import type { ApiRequest, OperationId } from '../api/apiRequest';
import {
  readCacheEntry,
  writeCacheEntry,
  type CachedValue,
} from './cacheEntries';
import { getClinicPath, parseClinicPath } from './clinicPaths';
import { findCopiedResponse } from './copiedResponses';

/** The reads whose responses are stored. None takes text that users type, since keys are stored in clear. */
const CACHED_OPERATIONS: string[] = [
  'getDaySchedule',
  'getAppointmentOverview',
  'listMembers',
  'listMyBookings',
  'getPatient',
  'listVisits',
  'listPlanItems',
  'getToothChart',
  'listToothFindings',
  'listEstimates',
  'listConsents',
  'getHealthFile',
  'listMyAppointments',
  'listMyBookingRequests',
  'listPatientLinks',
] satisfies OperationId[];

function getCacheKey({ url, params = {} }: ApiRequest): string {
  return `${url}?${Object.values(params)
    .filter(value => value !== undefined)
    .join('&')}`;
}

export function storeResponse(
  request: ApiRequest,
  data: unknown,
  userId: string | undefined,
): AppThunk {
  return async dispatch => {
    if (!CACHED_OPERATIONS.includes(request.operationId)) {
      return;
    }
    const { url, params } = request;
    const isFirstPage =
      params !== undefined && 'cursor' in params && params.cursor === undefined;
    if (isFirstPage) {
      dispatch(entriesRemoved({ keyPrefix: `${url}?` }));
    }
    await dispatch(writeCacheEntry(getCacheKey(request), data, userId));
  };
}

/** Resolves once the read is in storage, so that closing the app does not lose it. */
function queueHealthFileRead({ url }: ApiRequest): AppThunk {
  return async (dispatch, getState, { flushStorage }) => {
    const userId = getState().session.account?.id;
    const { clinicId, recordId: patientId } = parseClinicPath(url);
    if (userId !== undefined) {
      dispatch(readQueued({ userId, clinicId, patientId, readAt: Date.now() }));
      await flushStorage();
    }
  };
}

/** Answers from the stored response or from the clinic's copy, whichever is newer. */
export function findCachedResponse(
  request: ApiRequest,
): AppThunk<CachedValue | undefined> {
  return async dispatch => {
    const stored = await dispatch(readCacheEntry(getCacheKey(request)));
    const copied = await dispatch(findCopiedResponse(request));
    const response =
      (stored?.savedAt ?? 0) > (copied?.savedAt ?? 0) ? stored : copied;
    if (response && request.operationId === 'getHealthFile') {
      await dispatch(queueHealthFileRead(request));
    }
    return response;
  };
}

/** Lists the patients who have a stored response, the most recently opened first. */
export function listOpenedPatientIds(
  state: RootState,
  clinicId: string,
): string[] {
  const ids = selectCacheEntries(state)
    .map(({ key }) => parseClinicPath(key))
    .filter(
      path => path.clinicId === clinicId && path.collection === 'patients',
    )
    .map(path => path.recordId);
  return [...new Set(ids)];
}

/** Returns the actions that remove every stored response which can name one of `patientIds`. */
export function listPatientRemovals(clinicId: string, patientIds: string[]) {
  const clinicPath = getClinicPath(clinicId);
  return [
    ...patientIds.map(id => `${clinicPath}/patients/${id}`),
    `${clinicPath}/appointments`,
    '/me/bookings',
  ].map(keyPrefix => entriesRemoved({ keyPrefix }));
}
