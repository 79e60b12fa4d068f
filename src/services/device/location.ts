export interface Coordinates {
  lat: number;
  lng: number;
}

export type LocationResult =
  | { status: 'granted'; coordinates: Coordinates }
  | { status: 'denied' | 'unavailable' };

export interface LocationService {
  /** Asks for the permission on first use. */
  getCurrentLocation(): Promise<LocationResult>;
  /** Shows no dialog. Returns undefined when the app has never asked for the permission. */
  getLocationSilently(): Promise<LocationResult | undefined>;
}
