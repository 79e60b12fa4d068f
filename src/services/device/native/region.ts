import { getCountry, getLocales, getTimeZone } from 'react-native-localize';
import type { DeviceRegion } from '../DeviceServices';

export function getDeviceRegion(): DeviceRegion {
  return {
    country: getCountry(),
    languageCode: getLocales()[0]?.languageCode ?? 'en',
    timeZone: getTimeZone(),
  };
}
