import { PermissionsAndroid, Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import { location } from '../../src/services/device/native/location';

jest.mock('react-native-geolocation-service', () => ({
  requestAuthorization: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

const mockStoredItems = new Map();

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: () => ({
    getItem: async key => mockStoredItems.get(key) ?? null,
    setItem: async (key, value) => mockStoredItems.set(key, value),
  }),
}));

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
  mockStoredItems.clear();
});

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

describe('a silent reading', () => {
  it('is undefined before the permission was requested', async () => {
    expect(await location.getLocationSilently()).toBeUndefined();
  });

  it('reports an earlier denial without asking again', async () => {
    Geolocation.requestAuthorization.mockResolvedValue('denied');
    Geolocation.getCurrentPosition.mockImplementation((_onSuccess, onError) =>
      onError({ code: 1 }),
    );
    await location.getCurrentLocation();

    expect(await location.getLocationSilently()).toEqual({ status: 'denied' });
    expect(Geolocation.requestAuthorization).toHaveBeenCalledTimes(1);
  });
});
