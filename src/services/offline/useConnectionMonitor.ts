import { useEffect } from 'react';
import { useDevice } from '../../contexts/DeviceContext';
import { useForegroundListener } from '../../shared/hooks/useForegroundListener';
import {
  connectionFailed,
  connectionRestored,
  selectIsOffline,
} from '../../shared/redux/connectionSlice';
import { useAppDispatch, useAppSelector } from '../../shared/redux/hooks';
import { selectAccount } from '../../shared/redux/sessionSlice';
import type { AppThunk } from '../../shared/redux/store';
import { api } from '../api/generated';
import { sendDeferredRequests } from './deferredRequests';

const PROBE_INTERVAL_MS = 3000;

function probeServer(): AppThunk {
  return async (dispatch, getState) => {
    if (!selectIsOffline(getState())) {
      return;
    }
    const { isSuccess } = await dispatch(
      api.endpoints.getHealth.initiate(undefined, {
        subscribe: false,
        forceRefetch: true,
      }),
    );
    if (isSuccess && selectIsOffline(getState())) {
      dispatch(connectionRestored());
    }
  };
}

/**
 * Probes the server while offline, and sends the deferred requests while online. The phone's
 * network events are only hints: one can be missed, and iOS sends none in the background.
 */
export function useConnectionMonitor(): void {
  const dispatch = useAppDispatch();
  const { network } = useDevice();
  const isOffline = useAppSelector(selectIsOffline);
  const userId = useAppSelector(selectAccount)?.id;

  useEffect(
    () =>
      network.subscribe(isConnected =>
        isConnected ? dispatch(probeServer()) : dispatch(connectionFailed()),
      ),
    [dispatch, network],
  );

  useForegroundListener(() =>
    dispatch(isOffline ? probeServer() : sendDeferredRequests()),
  );

  useEffect(() => {
    if (!isOffline) {
      dispatch(sendDeferredRequests());
      return undefined;
    }
    const timer = setInterval(() => dispatch(probeServer()), PROBE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [dispatch, isOffline, userId]);
}
