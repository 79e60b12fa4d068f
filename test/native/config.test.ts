import { Platform } from 'react-native';
import {
  getApiUrl,
  hasMapProvider,
} from '../../src/services/device/native/config';

jest.mock('react-native-config', () => ({ API_URL: 'http://localhost:3000' }));

afterEach(() => jest.restoreAllMocks());

it('accepts an HTTP address in a debug build', () => {
  expect(getApiUrl()).toBe('http://localhost:3000');
});

it('refuses an HTTP address in a release build', () => {
  jest.replaceProperty(globalThis, '__DEV__', false);

  expect(getApiUrl).toThrow('must start with https://');
});

it('has no map on Android without a key', () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  expect(hasMapProvider()).toBe(false);
});
