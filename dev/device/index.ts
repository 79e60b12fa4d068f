import type { DeviceServices } from '../../src/services/device/DeviceServices';
import { biometrics } from './biometrics';
import { lifecycle } from './lifecycle';
import { links } from './links';
import { location } from './location';
import { network } from './network';
import { PreviewDateTimePicker } from './PreviewDateTimePicker';
import { PreviewMapView } from './PreviewMapView';
import { PreviewPager } from './PreviewPager';
import { PreviewSpinner } from './PreviewSpinner';
import { createSecretStorage, storage } from './storage';
import { fileServices } from './fileServices';
import { notificationServices } from './notificationServices';
import { webViewServices } from './webViewServices';

const browserLocale = new Intl.Locale(navigator.language).maximize();

export const previewDevice: DeviceServices = {
  apiUrl: '/api',
  region: {
    country: browserLocale.region ?? 'EG',
    languageCode: browserLocale.language,
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  },
  storage,
  tokenStorage: createSecretStorage('token'),
  endedSessionStorage: createSecretStorage('endedSessions'),
  cacheKeyStorage: createSecretStorage('cacheKey'),
  biometrics,
  network,
  lifecycle,
  links,
  location,
  DateTimePicker: PreviewDateTimePicker,
  Pager: PreviewPager,
  Spinner: PreviewSpinner,
  MapView: PreviewMapView,
  ...fileServices,
  ...notificationServices,
  ...webViewServices,
};
