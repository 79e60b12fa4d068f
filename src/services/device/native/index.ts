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
import { fileServices } from './fileServices';
import { notificationServices } from './notificationServices';
import { webViewServices } from './webViewServices';

const storage = createAsyncStorage('cuspline');

export const nativeDevice: DeviceServices = {
  apiUrl: getApiUrl(),
  region: getDeviceRegion(),
  storage,
  tokenStorage: createKeychainStorage('com.cuspline.app.token'),
  endedSessionStorage: createKeychainStorage('com.cuspline.app.endedSessions'),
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
  ...fileServices,
  ...notificationServices,
  ...webViewServices,
};
