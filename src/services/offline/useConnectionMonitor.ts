import { useEffect } from 'react';
import { useDevice } from '../../contexts/DeviceContext';
import {
  networkChanged,
  selectHasNetwork,
  selectIsOffline,
  serverReached,
} from '../../shared/redux/connectionSlice';
import { useAppDispatch, useAppSelector } from '../../shared/redux/hooks';
import type { AppThunk } from '../../shared/redux/store';
import { refreshServerData } from '../api/cacheTags';
import { api } from '../api/generated';

const PROBE_INTERVAL_MS = 3000;

function probeServer(): AppThunk {
  return async dispatch => {
    const { isSuccess } = await dispatch(
      api.endpoints.getHealth.initiate(undefined, {
        subscribe: false,
        forceRefetch: true,
      }),
    );
    if (isSuccess) {
      dispatch(serverReached());
      dispatch(refreshServerData());
    }
  };
}

/** Follows the phone's network, and refreshes everything once the server answers again. */
export function useConnectionMonitor(): void {
  const dispatch = useAppDispatch();
  const { network } = useDevice();
  const shouldProbe = useAppSelector(
    state => selectIsOffline(state) && selectHasNetwork(state),
  );

  useEffect(
    () =>
      network.subscribe(isConnected => dispatch(networkChanged(isConnected))),
    [dispatch, network],
  );

  useEffect(() => {
    if (!shouldProbe) {
      return undefined;
    }
    const timer = setInterval(() => dispatch(probeServer()), PROBE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [dispatch, shouldProbe]);
}
