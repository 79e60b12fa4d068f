import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { PermissionsAndroid, Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import type { LocationResult, LocationService } from '../location';

const PERMISSION_DENIED_CODE = 1;
const WAS_REQUESTED_KEY = 'wasLocationRequested';

// A silent reading cannot tell a denial from a permission that was never requested.
const permissionStorage = createAsyncStorage('permissions');

async function requestPermission(): Promise<boolean> {
  if (Platform.OS === 'ios') {
    return (await Geolocation.requestAuthorization('whenInUse')) === 'granted';
  }
  // Android 12 and later lets the user grant only the approximate location.
  const results = await PermissionsAndroid.requestMultiple([
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.ACCESS_COARSE_LOCATION',
  ]);
  return Object.values(results).includes('granted');
}

function readPosition(options: {
  showLocationDialog: boolean;
}): Promise<LocationResult> {
  return new Promise(resolve => {
    Geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({
          status: 'granted',
          coordinates: { lat: coords.latitude, lng: coords.longitude },
        }),
      ({ code }) =>
        resolve({
          status: code === PERMISSION_DENIED_CODE ? 'denied' : 'unavailable',
        }),
      {
        ...options,
        enableHighAccuracy: true,
        timeout: 15_000,
        maximumAge: 60_000,
      },
    );
  });
}

export const location: LocationService = {
  async getCurrentLocation() {
    const isGranted = await requestPermission();
    await permissionStorage.setItem(WAS_REQUESTED_KEY, 'true');
    return isGranted
      ? readPosition({ showLocationDialog: true })
      : { status: 'denied' };
  },
  async getLocationSilently() {
    const wasRequested = await permissionStorage.getItem(WAS_REQUESTED_KEY);
    return wasRequested
      ? readPosition({ showLocationDialog: false })
      : undefined;
  },
};
