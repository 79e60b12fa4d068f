import { Platform } from 'react-native';
import { useDevice } from '../../contexts/DeviceContext';
import type { Organisation } from '../../services/api/generated';
import type { Coordinates } from '../../services/device/location';
import { useLinks } from './useLinks';

type Destination = Pick<Organisation, 'address' | 'city' | 'lat' | 'lng'>;

function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat},${lng}`;
}

function buildDirectionsUrl(destination: string, origin?: Coordinates): string {
  const [baseUrl, originParameter] =
    Platform.OS === 'ios'
      ? ['https://maps.apple.com/?daddr=', 'saddr']
      : ['https://www.google.com/maps/dir/?api=1&destination=', 'origin'];
  const url = baseUrl + encodeURIComponent(destination);
  return origin
    ? `${url}&${originParameter}=${encodeURIComponent(formatCoordinates(origin))}`
    : url;
}

/** Opens a route in the system maps app. Only this call asks for the location permission. */
export function useDirections(): (destination: Destination) => Promise<void> {
  const { location } = useDevice();
  const { openUrl } = useLinks();

  return async ({ address, city, lat, lng }) => {
    const addressUrl = buildDirectionsUrl(`${address}, ${city}`);
    if (lat === null || lng === null) {
      return openUrl(addressUrl);
    }
    const result = await location.getCurrentLocation();
    if (result.status === 'denied') {
      return openUrl(addressUrl);
    }
    const origin = result.status === 'granted' ? result.coordinates : undefined;
    return openUrl(buildDirectionsUrl(formatCoordinates({ lat, lng }), origin));
  };
}
