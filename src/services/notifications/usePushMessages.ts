import { useEffect, useEffectEvent, useState } from 'react';
import { useDevice } from '../../contexts/DeviceContext';
import { useForegroundListener } from '../../shared/hooks/useForegroundListener';
import { selectIsOffline } from '../../shared/redux/connectionSlice';
import { useAppDispatch, useAppSelector } from '../../shared/redux/hooks';
import { selectAccount } from '../../shared/redux/sessionSlice';
import type { NotificationBatch } from '../api/generated';
import { useOfflineSync } from '../offline/useOfflineSync';
import { clearDeliveryState } from './backgroundDelivery';
import { PushGateway } from './PushGateway';

/** Keeps the long poll open while a user is signed in and the server is reachable. */
export function usePushMessages(
  onMessage: (batch: NotificationBatch) => void,
): void {
  const dispatch = useAppDispatch();
  const device = useDevice();
  const userId = useAppSelector(selectAccount)?.id;
  const isOffline = useAppSelector(selectIsOffline);
  const [gateway] = useState(() =>
    dispatch(
      (_dispatch, _getState, { httpClient }) =>
        new PushGateway(httpClient, device),
    ),
  );
  const syncOfflineData = useOfflineSync(userId);
  const handleMessage = useEffectEvent((batch: NotificationBatch) => {
    syncOfflineData(batch);
    onMessage(batch);
  });
  // The system can drop the socket of a suspended app without an error, so each return starts a new poll.
  const [foregroundCount, setForegroundCount] = useState(0);
  useForegroundListener(() => setForegroundCount(foregroundCount + 1));

  useEffect(() => {
    if (userId === undefined || isOffline) {
      return undefined;
    }
    return gateway.onMessage(batch => handleMessage(batch));
  }, [gateway, userId, isOffline, foregroundCount]);

  useEffect(() => {
    if (userId === undefined) {
      clearDeliveryState(device);
    }
  }, [device, userId]);
}
