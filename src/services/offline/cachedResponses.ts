import { entriesRemoved } from '../../shared/redux/offlineCacheSlice';
import type { AppThunk } from '../../shared/redux/store';
import type { ApiRequest, OperationId } from '../api/apiRequest';
import {
  readCacheEntry,
  writeCacheEntry,
  type CachedValue,
} from './cacheEntries';
import { searchPatientDirectory } from './patientDirectory';

/** The reads that work offline. None takes text that users type, since keys are stored in clear. */
const CACHED_OPERATIONS: string[] = [
  'getDaySchedule',
  'getAppointment',
  'listMyBookings',
  'getPatient',
  'listVisits',
  'getVisitNote',
  'listPlanItems',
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

export function findCachedResponse(
  request: ApiRequest,
): AppThunk<CachedValue | undefined> {
  // The directory holds no archived patients.
  if (
    request.operationId === 'listPatients' &&
    request.params?.status !== 'archived'
  ) {
    return searchPatientDirectory(
      request.url,
      String(request.params?.query ?? ''),
    );
  }
  return readCacheEntry(getCacheKey(request));
}
