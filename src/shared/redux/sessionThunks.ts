import { api, type VerifyCodeApiResponse } from '../../services/api/generated';
import {
  queueSessionRevocation,
  sendDeferredRequests,
} from '../../services/offline/deferredRequests';
import { selectIsOffline } from './connectionSlice';
import { cacheCleared } from './offlineCacheSlice';
import { sessionEnded, sessionStarted } from './sessionSlice';
import type { AppThunk } from './store';

export function startSession({ token, user }: VerifyCodeApiResponse): AppThunk {
  return async (dispatch, _getState, { device }) => {
    await device.tokenStorage.writeSecret(token);
    dispatch(sessionStarted(user));
  };
}

/** Removes the session and its data from this phone. */
export function endSession(): AppThunk {
  return async (dispatch, getState, { device, cacheCipher }) => {
    if (getState().session.account === null) {
      return;
    }
    dispatch(sessionEnded());
    dispatch(cacheCleared());
    await Promise.all([
      device.tokenStorage.deleteSecret(),
      cacheCipher.deleteKey(),
    ]);
    dispatch(api.util.resetApiState());
  };
}

/** Ends the session on this phone at once, and on the server as soon as it can be reached. */
export function signOut(): AppThunk {
  return async (dispatch, getState) => {
    try {
      await dispatch(queueSessionRevocation());
      if (!selectIsOffline(getState())) {
        await dispatch(sendDeferredRequests());
      }
    } finally {
      await dispatch(endSession());
    }
  };
}
