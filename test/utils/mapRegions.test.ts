import {
  getClusterRegion,
  getRegionBounds,
} from '../../src/screens/Explore/components/mapRegions';

it.each([
  [
    'crosses the antimeridian',
    { lng: 179, lngDelta: 4 },
    { west: 177, east: -179 },
  ],
  [
    'is wider than the world',
    { lng: 31, lngDelta: 400 },
    { west: -180, east: 180 },
  ],
  ['extends over a pole', { lat: 80, latDelta: 40 }, { south: 60, north: 90 }],
])(
  'gives valid bounds to a region that %s',
  (_description, fields, expectedBounds) => {
    const region = { lat: 0, lng: 0, latDelta: 1, lngDelta: 1, ...fields };

    expect(getRegionBounds(region)).toMatchObject(expectedBounds);
  },
);

describe("a cluster's region", () => {
  const visibleRegion = { lat: 30, lng: 30, latDelta: 4, lngDelta: 4 };

  it('halves the span when the cluster fills the map', () => {
    const bounds = { south: 28, north: 32, west: 28, east: 32 };

    expect(getClusterRegion(bounds, visibleRegion)).toMatchObject({
      latDelta: 2,
      lngDelta: 2,
    });
  });

  it('centres one building without zooming', () => {
    const bounds = { south: 31, north: 31, west: 29, east: 29 };

    expect(getClusterRegion(bounds, visibleRegion)).toEqual({
      ...visibleRegion,
      lat: 31,
      lng: 29,
    });
  });
});
