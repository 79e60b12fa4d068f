import type { LocationService } from '../../src/services/device/location';

export const location: LocationService = {
  getCurrentLocation: () =>
    new Promise(resolve => {
      navigator.geolocation.getCurrentPosition(
        ({ coords: { latitude: lat, longitude: lng } }) =>
          resolve({ status: 'granted', coordinates: { lat, lng } }),
        error =>
          resolve({
            status:
              error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable',
          }),
      );
    }),
  async getLocationSilently() {
    const { state } = await navigator.permissions.query({
      name: 'geolocation',
    });
    return state === 'prompt' ? undefined : location.getCurrentLocation();
  },
};
