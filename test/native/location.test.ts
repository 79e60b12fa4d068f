import { PermissionsAndroid, Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import { location } from '../../src/services/device/native/location';

jest.mock('react-native-geolocation-service', () => ({
  requestAuthorization: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

afterEach(() => jest.restoreAllMocks());

it('reports a denied permission on iOS', async () => {
  Geolocation.requestAuthorization.mockResolvedValue('denied');

  expect(await location.getCurrentLocation()).toEqual({ status: 'denied' });
});

it('reports a failed reading as unavailable', async () => {
  Geolocation.requestAuthorization.mockResolvedValue('granted');
  Geolocation.getCurrentPosition.mockImplementation((_onSuccess, onError) =>
    onError({ code: 3 }),
  );

  expect(await location.getCurrentLocation()).toEqual({
    status: 'unavailable',
  });
});

it('accepts the approximate location on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({
    'android.permission.ACCESS_FINE_LOCATION': 'denied',
    'android.permission.ACCESS_COARSE_LOCATION': 'granted',
  });
  Geolocation.getCurrentPosition.mockImplementation(onSuccess =>
    onSuccess({ coords: { latitude: 30, longitude: 31 } }),
  );

  expect(await location.getCurrentLocation()).toEqual({
    status: 'granted',
    coordinates: { lat: 30, lng: 31 },
  });
});
