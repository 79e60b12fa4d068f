import {
  connectionFailed,
  connectionRestored,
  selectIsOffline,
  type ResponseMeta,
} from '../../shared/redux/connectionSlice';
import { entriesRemoved } from '../../shared/redux/offlineCacheSlice';
import type { AppThunk } from '../../shared/redux/store';
import {
  convertToApiError,
  isAccessLost,
  isServerUnavailable,
  type ApiError,
} from '../axios/apiError';
import { findCachedResponse, storeResponse } from '../offline/cachedResponses';
import type { ApiRequest } from './apiRequest';

export type ApiResult =
  | { data: unknown; error?: undefined; meta?: ResponseMeta }
  | { error: ApiError };

// These operations read a spreadsheet of up to 100,000 rows, or check every stored file, before they answer.
const LONG_TIMEOUTS_MS: Record<string, number> = {
  createImport: 120_000,
  updateImport: 120_000,
  getOrganisationExportSummary: 120_000,
};

function sendToServer({ body, ...request }: ApiRequest): AppThunk<ApiResult> {
  return async (dispatch, _getState, { httpClient }) => {
    try {
      const { data } = await httpClient.request<unknown>({
        ...request,
        data: body,
        timeout: LONG_TIMEOUTS_MS[request.operationId],
      });
      return { data };
    } catch (cause) {
      const error = convertToApiError(cause);
      if (isServerUnavailable(error) && !request.signal.aborted) {
        dispatch(connectionFailed());
      }
      return { error };
    }
  };
}

function readFromCache(request: ApiRequest): AppThunk<ApiResult | undefined> {
  return async dispatch => {
    const cached = await dispatch(findCachedResponse(request));
    return cached && { data: cached.value, meta: { savedAt: cached.savedAt } };
  };
}

function sendRead(request: ApiRequest): AppThunk<ApiResult> {
  return async (dispatch, getState) => {
    // While offline, the cache answers at once instead of after a timeout.
    const immediateResult =
      selectIsOffline(getState()) && (await dispatch(readFromCache(request)));
    if (immediateResult) {
      return immediateResult;
    }

    const userId = getState().session.account?.id;
    const result = await dispatch(sendToServer(request));
    const { error } = result;
    if (!error) {
      // A failure to store the copy must not fail the read.
      await dispatch(storeResponse(request, result.data, userId)).catch(
        console.error,
      );
    } else if (isAccessLost(error)) {
      dispatch(entriesRemoved({ keyPrefix: request.url }));
    } else if (isServerUnavailable(error)) {
      const code = error.code === 'unreachable' ? 'not_cached' : error.code;
      return (
        (await dispatch(readFromCache(request))) ?? {
          error: { ...error, code },
        }
      );
    }
    return result;
  };
}

function sendWrite(request: ApiRequest): AppThunk<ApiResult> {
  return async (dispatch, getState) => {
    const result = await dispatch(sendToServer(request));
    // The refetch after a write must not be answered by the cache, which lacks that write.
    if (!result.error && selectIsOffline(getState())) {
      dispatch(connectionRestored());
    }
    return result;
  };
}

export function sendRequest(request: ApiRequest): AppThunk<ApiResult> {
  // The generated client names every method except GET.
  return request.method === undefined ? sendRead(request) : sendWrite(request);
}
