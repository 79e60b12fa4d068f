import { useEffect, useState } from 'react';
import { useDevice } from '../../contexts/DeviceContext';
import { useForegroundListener } from '../../shared/hooks/useForegroundListener';

const HAS_ASKED_KEY = 'hasAskedForNotifications';

/** `isGranted` is undefined until it has been read. */
export function useNotificationPermission() {
  const { systemNotifications, links } = useDevice();
  const [isGranted, setIsGranted] = useState<boolean>();
  useEffect(() => {
    systemNotifications.hasPermission().then(setIsGranted);
  }, [systemNotifications]);
  useForegroundListener(() =>
    systemNotifications.hasPermission().then(setIsGranted),
  );

  /** Opens the system settings when the system's prompt does not grant the permission. */
  async function enableNotifications() {
    if (await systemNotifications.requestPermission()) {
      setIsGranted(true);
    } else {
      await links.openSystemSettings();
    }
  }

  return { isGranted, enableNotifications };
}

/** Shows the system's prompt once per installation. */
export function useFirstPermissionRequest(): void {
  const { systemNotifications, storage } = useDevice();
  useEffect(() => {
    async function requestPermissionOnce() {
      if ((await storage.getItem(HAS_ASKED_KEY)) === null) {
        await storage.setItem(HAS_ASKED_KEY, 'true');
        await systemNotifications.requestPermission();
      }
    }
    requestPermissionOnce();
  }, [systemNotifications, storage]);
}
