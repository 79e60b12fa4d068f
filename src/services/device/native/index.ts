import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { DeviceServices } from '../DeviceServices';
import { biometrics } from './biometrics';
import { getApiUrl, hasMapProvider } from './config';
import { createKeychainStorage } from './keychainStorage';
import { createLifecycle } from './lifecycle';
import { links } from './links';
import { location } from './location';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { NativeMapView } from './NativeMapView';
import { NativePager } from './NativePager';
import { NativeSpinner } from './NativeSpinner';
import { network } from './network';
import { getDeviceRegion } from './region';
import { createFileServices } from './fileServices';
import { createNotificationServices } from './notificationServices';
import { webViewServices } from './webViewServices';

/**
 * Call it once while the bundle loads, so that the notification handlers exist before a headless task starts.
 * An exported constant would not do that, because Metro's inline requires defer a module until its first use.
 */
export function createNativeDevice(): DeviceServices {
  const storage = createAsyncStorage('cuspline');
  return {
    apiUrl: getApiUrl(),
    region: getDeviceRegion(),
    storage,
    tokenStorage: createKeychainStorage('com.cuspline.app.token'),
    endedSessionStorage: createKeychainStorage(
      'com.cuspline.app.endedSessions',
    ),
    cacheKeyStorage: createKeychainStorage('com.cuspline.app.cacheKey'),
    biometrics,
    network,
    lifecycle: createLifecycle(storage),
    links,
    location,
    DateTimePicker: NativeDateTimePicker,
    Pager: NativePager,
    Spinner: NativeSpinner,
    MapView: hasMapProvider() ? NativeMapView : undefined,
    ...createFileServices(),
    ...createNotificationServices(),
    ...webViewServices,
  };
}
