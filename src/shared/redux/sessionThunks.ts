import { api, type VerifyCodeApiResponse } from '../../services/api/generated';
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

/** Ends the session on this phone even when the server cannot be reached to revoke the token. */
export function signOut(): AppThunk {
  return async dispatch => {
    await dispatch(api.endpoints.signOut.initiate({}));
    await dispatch(endSession());
  };
}
