import { Platform } from 'react-native';
import type { NotificationServices } from '../notificationServices';
import { createSystemNotifications } from './systemNotifications';

function getIdentity(): NotificationServices['identity'] {
  if (Platform.OS === 'android') {
    const { Manufacturer, Model } = Platform.constants;
    return { platform: 'android', name: `${Manufacturer} ${Model}` };
  }
  const isPad = Platform.OS === 'ios' && Platform.isPad;
  return { platform: 'ios', name: isPad ? 'iPad' : 'iPhone' };
}

export function createNotificationServices(): NotificationServices {
  return {
    identity: getIdentity(),
    systemNotifications: createSystemNotifications(),
  };
}
