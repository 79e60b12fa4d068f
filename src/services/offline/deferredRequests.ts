// The two requests that wait for a connection: the audit of an offline read, and a sign-out.
import { connectionFailed } from '../../shared/redux/connectionSlice';
import {
  readDequeued,
  selectOfflineReads,
} from '../../shared/redux/offlineReadsSlice';
import type { AppThunk } from '../../shared/redux/store';
import { buildApiPath } from '../api/buildApiPath';
import type { RecordHealthFileReadApiArg } from '../api/generated';
import { convertToApiError, isServerUnavailable } from '../axios/apiError';
import type { SecretStorage } from '../device/storage';

interface Session {
  userId: string;
  token: string;
}

function getRequestConfig({ token }: Session) {
  return { headers: { Authorization: `Bearer ${token}` } };
}

/** Returns a rejection handler that rethrows unless the response has one of `statuses`. */
function ignoreStatuses(...statuses: number[]) {
  return (error: unknown): void => {
    if (!statuses.includes(convertToApiError(error).status ?? 0)) {
      throw error;
    }
  };
}

async function readEndedSessions(storage: SecretStorage): Promise<Session[]> {
  return JSON.parse((await storage.readSecret()) ?? '[]');
}

async function removeEndedSession(
  storage: SecretStorage,
  { token }: Session,
): Promise<void> {
  const sessions = (await readEndedSessions(storage)).filter(
    session => session.token !== token,
  );
  await (sessions.length > 0
    ? storage.writeSecret(JSON.stringify(sessions))
    : storage.deleteSecret());
}

function readCurrentSession(): AppThunk<Session | undefined> {
  return async (_dispatch, getState, { device }) => {
    const userId = getState().session.account?.id;
    const token = await device.tokenStorage.readSecret();
    return userId && token ? { userId, token } : undefined;
  };
}

function reportOfflineReads(session: Session): AppThunk {
  return async (dispatch, getState, { httpClient }) => {
    const reads = selectOfflineReads(getState()).filter(
      read => read.userId === session.userId,
    );
    for (const read of reads) {
      const path = buildApiPath('recordHealthFileRead', {
        organisationId: read.clinicId,
        id: read.patientId,
      });
      const body: RecordHealthFileReadApiArg['body'] = {
        readAt: new Date(read.readAt).toISOString(),
      };
      // A retry would get the same refusal.
      await httpClient
        .post(path, body, getRequestConfig(session))
        .catch(ignoreStatuses(403, 404, 422));
      dispatch(readDequeued(read));
    }
  };
}

function revokeSession(session: Session): AppThunk {
  return async (dispatch, _getState, { httpClient }) => {
    await dispatch(reportOfflineReads(session));
    await httpClient.post(
      buildApiPath('signOut', {}),
      undefined,
      getRequestConfig(session),
    );
  };
}

/** Keeps the current token in the keychain until `sendDeferredRequests` has revoked it. */
export function queueSessionRevocation(): AppThunk {
  return async (dispatch, _getState, { device: { endedSessionStorage } }) => {
    const session = await dispatch(readCurrentSession());
    if (session) {
      const sessions = await readEndedSessions(endedSessionStorage);
      await endedSessionStorage.writeSecret(
        JSON.stringify([...sessions, session]),
      );
    }
  };
}

/** Never rejects. A request that fails stays queued for the next call. */
export function sendDeferredRequests(): AppThunk {
  return async (dispatch, _getState, { device: { endedSessionStorage } }) => {
    try {
      for (const session of await readEndedSessions(endedSessionStorage)) {
        // A 401 means that the session has ended on the server already.
        await dispatch(revokeSession(session)).catch(ignoreStatuses(401));
        await removeEndedSession(endedSessionStorage, session);
      }
      const currentSession = await dispatch(readCurrentSession());
      if (currentSession) {
        await dispatch(reportOfflineReads(currentSession));
      }
    } catch (error) {
      if (isServerUnavailable(convertToApiError(error))) {
        dispatch(connectionFailed());
      }
    }
  };
}
