import { I18nManager } from 'react-native';
import RNRestart from 'react-native-restart';
import type { Lifecycle } from '../lifecycle';
import NativeUptime from './specs/NativeUptime';

// React Native provides this global, but its types omit it.
declare const performance: { now(): number };

export const lifecycle: Lifecycle = {
  // performance.now() counts sleep on iOS but not on Android, which has a module for it.
  getUptimeMs: () => NativeUptime?.getUptimeMs() ?? performance.now(),
  restart: () => RNRestart.restart(),
  setLayoutDirection(direction) {
    const isRtl = direction === 'rtl';
    // allowRTL(false) keeps English left to right on a phone set to Arabic.
    I18nManager.allowRTL(isRtl);
    I18nManager.forceRTL(isRtl);
    if (I18nManager.isRTL !== isRtl) {
      RNRestart.restart();
    }
  },
};
