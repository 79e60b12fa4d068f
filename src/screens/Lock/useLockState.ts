import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useDevice } from '../../contexts/DeviceContext';

const LOCK_DELAY_MS = 5 * 60_000;

/** Locks on launch and after five minutes in the background, while `isEnabled`. */
export function useLockState(isEnabled: boolean) {
  const { lifecycle } = useDevice();
  const [isLocked, setIsLocked] = useState(isEnabled);
  // Background fetch can launch the app without showing it.
  const [isForeground, setIsForeground] = useState(
    AppState.currentState !== 'background',
  );

  if (isLocked && !isEnabled) {
    setIsLocked(false);
  }

  useEffect(() => {
    let backgroundSinceMs: number | undefined;
    const subscription = AppState.addEventListener('change', state => {
      setIsForeground(state === 'active');
      if (state !== 'active') {
        backgroundSinceMs ??= lifecycle.getUptimeMs();
        return;
      }
      if (
        backgroundSinceMs !== undefined &&
        lifecycle.getUptimeMs() - backgroundSinceMs >= LOCK_DELAY_MS
      ) {
        setIsLocked(true);
      }
      backgroundSinceMs = undefined;
    });
    // On iOS the app starts before its scene, so it can become active between the first render and this effect.
    setIsForeground(AppState.currentState !== 'background');
    return () => subscription.remove();
  }, [lifecycle]);

  return { isLocked, isForeground, unlock: () => setIsLocked(false) };
}
