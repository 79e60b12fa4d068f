import { I18nManager } from 'react-native';
import RNRestart from 'react-native-restart';
import type { Lifecycle } from '../lifecycle';
import type { KeyValueStorage } from '../storage';
import NativeUptime from './specs/NativeUptime';

/** Holds a direction from just before the restart that applies it until the next launch. */
const PENDING_DIRECTION_KEY = 'pendingLayoutDirection';

export function createLifecycle(storage: KeyValueStorage): Lifecycle {
  return {
    // On both platforms performance.now() stops while the phone sleeps.
    getUptimeMs: () => NativeUptime.getUptimeMs(),
    restart: () => RNRestart.restart(),
    async setLayoutDirection(direction) {
      const isRtl = direction === 'rtl';
      // allowRTL(false) keeps English left to right on a phone set to Arabic.
      I18nManager.allowRTL(isRtl);
      I18nManager.forceRTL(isRtl);

      const pendingDirection = await storage.getItem(PENDING_DIRECTION_KEY);
      // When a restart has just failed to apply `direction`, another one could loop.
      if (I18nManager.isRTL !== isRtl && pendingDirection !== direction) {
        await storage.setItem(PENDING_DIRECTION_KEY, direction);
        RNRestart.restart();
      } else if (pendingDirection) {
        await storage.removeItem(PENDING_DIRECTION_KEY);
      }
    },
  };
}
