import { ActivityIndicator } from 'react-native';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { FakeMapView } from './FakeMapView';
import { FakePager } from './FakePager';
import { createFakeNetwork } from './network';
import { createFakeSecretStorage, createFakeStorage } from './storage';
import { createFakeFileServices } from './fileServices';
import { createFakeNotificationServices } from './notificationServices';
import { createFakeWebViewServices } from './webViewServices';

export function createFakeDevice(apiUrl) {
  return {
    apiUrl,
    region: { country: 'EG', languageCode: 'en', timeZone: 'Africa/Cairo' },
    storage: createFakeStorage(),
    tokenStorage: createFakeSecretStorage(),
    endedSessionStorage: createFakeSecretStorage(),
    cacheKeyStorage: createFakeSecretStorage(),
    biometrics: {
      isEnrolled: jest.fn().mockResolvedValue(true),
      authenticateUser: jest.fn().mockResolvedValue(true),
    },
    network: createFakeNetwork(),
    lifecycle: {
      getUptimeMs: () => performance.now(),
      restart: jest.fn(),
      setLayoutDirection: jest.fn().mockResolvedValue(undefined),
    },
    links: {
      openUrl: jest.fn().mockResolvedValue(undefined),
      openSystemSettings: jest.fn().mockResolvedValue(undefined),
      shareText: jest.fn().mockResolvedValue(undefined),
    },
    location: {
      getLocationSilently: jest.fn().mockResolvedValue(undefined),
      getCurrentLocation: jest.fn().mockResolvedValue({ status: 'denied' }),
    },
    DateTimePicker: FakeDateTimePicker,
    Pager: FakePager,
    Spinner: ActivityIndicator,
    MapView: FakeMapView,
    ...createFakeFileServices(),
    ...createFakeNotificationServices(),
    ...createFakeWebViewServices(),
  };
}
