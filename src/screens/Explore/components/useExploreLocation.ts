import { isSupportedCountry } from 'libphonenumber-js';
import { useEffect, useMemo, useState } from 'react';
import { useDevice } from '../../../contexts/DeviceContext';
import { useAccount } from '../../../contexts/SessionContext';
import type {
  Coordinates,
  LocationResult,
} from '../../../services/device/location';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import { exploreCountrySelected } from '../../../shared/redux/preferencesSlice';

export interface ExploreLocation {
  country: string;
  /** Set while results are sorted by distance. It is held in memory only. */
  position: Coordinates | undefined;
  /** Why the last "Near me" gave no position. */
  failure: 'denied' | 'unavailable' | undefined;
  selectCountry(country: string): void;
  requestPosition(): Promise<void>;
  clearPosition(): void;
  dismissFailure(): void;
}

/** Rounds to about 100 m, so that the exact position never leaves the phone. */
function roundCoordinates({ lat, lng }: Coordinates): Coordinates {
  return { lat: Number(lat.toFixed(3)), lng: Number(lng.toFixed(3)) };
}

export function useExploreLocation(): ExploreLocation {
  const { location, region } = useDevice();
  const account = useAccount();
  const dispatch = useAppDispatch();
  const selectedCountry = useAppSelector(
    state => state.preferences.exploreCountry,
  );
  const [result, setResult] = useState<LocationResult>();
  const [failure, setFailure] = useState<ExploreLocation['failure']>();
  const [usesPosition, setUsesPosition] = useState(true);

  // Follows the user's earlier answer; only "Near me" asks for the permission.
  useEffect(() => {
    location
      .getLocationSilently()
      .then(silentResult => setResult(current => current ?? silentResult));
  }, [location]);

  const position = useMemo(
    () =>
      usesPosition && result?.status === 'granted'
        ? roundCoordinates(result.coordinates)
        : undefined,
    [usesPosition, result],
  );
  const defaultCountry =
    result?.status !== 'denied' && isSupportedCountry(region.country)
      ? region.country
      : account.country;

  function clearPosition() {
    setUsesPosition(false);
    setFailure(undefined);
  }

  return {
    country: selectedCountry ?? defaultCountry,
    position,
    failure,
    clearPosition,
    dismissFailure: () => setFailure(undefined),
    selectCountry(country) {
      dispatch(exploreCountrySelected(country));
      clearPosition();
    },
    async requestPosition() {
      const nextResult = await location.getCurrentLocation();
      setResult(nextResult);
      setUsesPosition(true);
      setFailure(
        nextResult.status === 'granted' ? undefined : nextResult.status,
      );
    },
  };
}
