import { getRegionBounds } from '../../src/screens/Explore/components/mapRegions';

it.each([
  [
    'crosses the antimeridian',
    { lng: 179, lngDelta: 4 },
    { west: 177, east: -179 },
  ],
  [
    'has a negative span',
    { lng: 179, lngDelta: -356 },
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
