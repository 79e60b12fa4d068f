import { I18nManager } from 'react-native';
import RNRestart from 'react-native-restart';
import type { Lifecycle } from '../lifecycle';

export const lifecycle: Lifecycle = {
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
