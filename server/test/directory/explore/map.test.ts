import { beforeEach, describe, expect, it } from 'vitest';
import { signInUser } from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import {
  ALEXANDRIA,
  CAIRO,
  createListedOrganisation,
  GIZA,
  unpublishAllOrganisations,
} from '../../support/explore.js';

const EGYPT_BOUNDS = { south: 22, north: 32, west: 25, east: 36 };
const CAIRO_BOUNDS = { south: 29.98, north: 30.08, west: 31.18, east: 31.28 };

const viewer = await signInUser();

beforeEach(unpublishAllOrganisations);

async function listClusters(query) {
  const { items } = await readBody(viewer.get('/explore/clusters', query));
  return items;
}

describe('clusters', () => {
  it('cover only the requested bounds', async () => {
    await createListedOrganisation('Cairo', CAIRO);
    await createListedOrganisation('Alexandria', ALEXANDRIA);

    expect(await listClusters(CAIRO_BOUNDS)).toMatchObject([
      { name: 'Cairo', organisationCount: 1, ...CAIRO },
    ]);
  });

  it('omit an unpublished organisation', async () => {
    await createListedOrganisation('Cairo', { ...CAIRO, published: false });

    expect(await listClusters(CAIRO_BOUNDS)).toEqual([]);
  });

  it.each([
    ['merge neighbours on a map of the country', EGYPT_BOUNDS, [2]],
    ['separate neighbours on a map of the city', CAIRO_BOUNDS, [1, 1]],
  ])('%s', async (_description, bounds, expectedCounts) => {
    await createListedOrganisation('Cairo', CAIRO);
    await createListedOrganisation('Giza', GIZA);

    const clusters = await listClusters(bounds);

    expect(clusters.map(cluster => cluster.organisationCount)).toEqual(
      expectedCounts,
    );
  });

  it('merge neighbours on either side of a grid line', async () => {
    await createListedOrganisation('North', { lat: 30.01, lng: 31 });
    await createListedOrganisation('South', { lat: 29.99, lng: 31 });

    expect(await listClusters(EGYPT_BOUNDS)).toMatchObject([
      { organisationCount: 2, bounds: { south: 29.99, north: 30.01 } },
    ]);
  });

  it('cover both sides of the antimeridian', async () => {
    for (const lng of [170, 179, -179]) {
      await createListedOrganisation('Fiji', { country: 'FJ', lat: -17, lng });
    }

    const clusters = await listClusters({
      country: 'FJ',
      south: -20,
      north: -15,
      west: 178,
      east: -178,
    });

    expect(new Set(clusters.map(({ lng }) => lng))).toEqual(
      new Set([179, -179]),
    );
  });

  it('accept bounds of zero size', async () => {
    await createListedOrganisation('Corner', { lat: 30, lng: 31 });

    expect(
      await listClusters({ south: 30, north: 30, west: 31, east: 31 }),
    ).toHaveLength(1);
  });
});

describe('bounds', () => {
  it('enclose the published organisations', async () => {
    await createListedOrganisation('Cairo', CAIRO);
    await createListedOrganisation('Giza', GIZA);
    await createListedOrganisation('Hidden', {
      ...ALEXANDRIA,
      published: false,
    });

    expect(await readBody(viewer.get('/explore/bounds'))).toEqual({
      bounds: {
        south: GIZA.lat,
        north: CAIRO.lat,
        west: GIZA.lng,
        east: CAIRO.lng,
      },
    });
  });

  it('are null when no organisation has coordinates', async () => {
    await createListedOrganisation('No pin');

    expect(await readBody(viewer.get('/explore/bounds'))).toEqual({
      bounds: null,
    });
  });
});
