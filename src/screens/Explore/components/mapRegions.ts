import type { MapBounds } from '../../../services/api/generated';
import type { MapRegion } from '../../../services/device/mapView';

// Leaves room for the markers at the edge of the bounds.
const MARGIN_FACTOR = 1.5;
// About 50 m.
const BUILDING_SPAN_DEGREES = 0.0005;

function wrapLongitude(lng: number): number {
  return Math.abs(lng) > 180 ? lng - Math.sign(lng) * 360 : lng;
}

/** `west` is greater than `east` when the region crosses the antimeridian. */
export function getRegionBounds({
  lat,
  lng,
  latDelta,
  lngDelta,
}: MapRegion): MapBounds {
  return {
    south: Math.max(lat - latDelta / 2, -90),
    north: Math.min(lat + latDelta / 2, 90),
    west: lngDelta < 360 ? wrapLongitude(lng - lngDelta / 2) : -180,
    east: lngDelta < 360 ? wrapLongitude(lng + lngDelta / 2) : 180,
  };
}

export function getEnclosingRegion(
  { south, north, west, east }: MapBounds,
  minSpanDegrees: number,
): MapRegion {
  function addMargin(span: number, maxSpan: number): number {
    return Math.min(Math.max(span * MARGIN_FACTOR, minSpanDegrees), maxSpan);
  }

  return {
    lat: (south + north) / 2,
    lng: (west + east) / 2,
    latDelta: addMargin(north - south, 170),
    lngDelta: addMargin(east - west, 350),
  };
}

/** Returns whether the bounds are too small for zooming to separate the pins inside them. */
export function isOneBuilding({
  south,
  north,
  west,
  east,
}: MapBounds): boolean {
  return Math.max(north - south, east - west) <= BUILDING_SPAN_DEGREES;
}

/** Centres one building at the current scale, and zooms in at least twofold on anything larger. */
export function getClusterRegion(
  bounds: MapBounds,
  visibleRegion: MapRegion,
): MapRegion {
  const { lat, lng, latDelta, lngDelta } = getEnclosingRegion(
    bounds,
    BUILDING_SPAN_DEGREES,
  );
  if (isOneBuilding(bounds)) {
    return { ...visibleRegion, lat, lng };
  }
  return {
    lat,
    lng,
    latDelta: Math.min(latDelta, visibleRegion.latDelta / 2),
    lngDelta: Math.min(lngDelta, visibleRegion.lngDelta / 2),
  };
}
