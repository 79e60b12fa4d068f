import { Platform } from 'react-native';
import Config from 'react-native-config';

export function getApiUrl(): string {
  if (!Config.API_URL) {
    throw new Error(
      'API_URL is not set: copy .env.example to .env and rebuild the app',
    );
  }
  if (!__DEV__ && !Config.API_URL.startsWith('https://')) {
    throw new Error(
      `API_URL must start with https:// in a release build, received ${Config.API_URL}`,
    );
  }
  return Config.API_URL;
}

/** Google Maps on Android crashes without a key; Apple Maps needs none. */
export function hasMapProvider(): boolean {
  return Platform.OS === 'ios' || Boolean(Config.GOOGLE_MAPS_API_KEY);
}
