import type { ComponentType } from 'react';
import type { Biometrics } from './biometrics';
import type { DateTimePickerProps } from './dateTimePicker';
import type { Lifecycle } from './lifecycle';
import type { Links } from './links';
import type { LocationService } from './location';
import type { MapViewProps } from './mapView';
import type { Network } from './network';
import type { PagerProps } from './pager';
import type { KeyValueStorage, SecretStorage } from './storage';
import type { FileServices } from './fileServices';
import type { NotificationServices } from './notificationServices';
import type { WebViewServices } from './webViewServices';

export interface DeviceRegion {
  country: string;
  languageCode: string;
  timeZone: string;
}

export interface SpinnerProps {
  size: number;
  color: string;
}

/** Everything that needs native code. An entry point passes it to `<App>`. */
export interface DeviceServices
  extends FileServices, NotificationServices, WebViewServices {
  apiUrl: string;
  region: DeviceRegion;
  storage: KeyValueStorage;
  tokenStorage: SecretStorage;
  /** The tokens of sign-outs that have not reached the server. */
  endedSessionStorage: SecretStorage;
  cacheKeyStorage: SecretStorage;
  biometrics: Biometrics;
  network: Network;
  lifecycle: Lifecycle;
  links: Links;
  location: LocationService;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  Pager: ComponentType<PagerProps>;
  Spinner: ComponentType<SpinnerProps>;
  /** Undefined in an Android build without a maps key. */
  MapView: ComponentType<MapViewProps> | undefined;
}
