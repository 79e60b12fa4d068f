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

const viewer = await signInUser();

beforeEach(unpublishAllOrganisations);

/** Follows `nextCursor` to the end of the list. */
async function listNames(query = {}, user = viewer) {
  const { items, nextCursor: cursor } = await readBody(
    user.get('/explore/organisations', query),
  );
  return [
    ...items.map(listing => listing.name),
    ...(cursor ? await listNames({ ...query, cursor }, user) : []),
  ];
}

it('omits an unpublished organisation', async () => {
  await createListedOrganisation('Published');
  await createListedOrganisation('Unpublished', { published: false });

  expect(await listNames()).toEqual(['Published']);
});

it('lists the names that start with the query first, across pages', async () => {
  await createListedOrganisation('Al Nour Dental');
  await createListedOrganisation('Adel Al-Nour');

  expect(await listNames({ query: 'alnour', limit: 1 })).toEqual([
    'Al Nour Dental',
    'Adel Al-Nour',
  ]);
});

it("defaults to the user's country", async () => {
  await createListedOrganisation('Cairo Clinic');
  await createListedOrganisation('Amman Clinic', { country: 'JO' });
  const user = await signInUser();
  await readBody(user.patch('/me', { country: 'JO' }));

  expect(await listNames({}, user)).toEqual(['Amman Clinic']);
});

it.each([
  ['country', { country: 'JO' }, { country: 'JO' }],
  ['type', { type: 'lab' }, { type: 'lab' }],
  ['part of the name', {}, { query: 'XPECT' }],
  ['city', { city: 'Aswan' }, { query: 'aswan' }],
  ['city in another spelling', { city: 'الإسكندرية' }, { query: 'اسكندريه' }],
])('filters by %s', async (_description, fields, query) => {
  await createListedOrganisation('Expected', fields);
  await createListedOrganisation('Other');

  expect(await listNames(query)).toEqual(['Expected']);
});

it('pages in name order', async () => {
  for (const name of ['beta', 'Gamma', 'Alpha', 'beta']) {
    await createListedOrganisation(name);
  }

  expect(await listNames({ limit: 2 })).toEqual([
    'Alpha',
    'beta',
    'beta',
    'Gamma',
  ]);
});

describe('with a position', () => {
  it('pages by distance, with organisations without coordinates last', async () => {
    await createListedOrganisation('No pin');
    await createListedOrganisation('Alexandria', ALEXANDRIA);
    await createListedOrganisation('Giza', GIZA);

    expect(await listNames({ ...CAIRO, limit: 1 })).toEqual([
      'Giza',
      'Alexandria',
      'No pin',
    ]);
  });

  it('lists each of several equally distant organisations once', async () => {
    const names = ['A', 'B', 'C', 'D', 'E'];
    for (const name of names) {
      await createListedOrganisation(name, GIZA);
    }

    expect((await listNames({ ...CAIRO, limit: 2 })).sort()).toEqual(names);
  });

  it('returns the great-circle distance', async () => {
    await createListedOrganisation('One degree north', { lat: 31, lng: 31 });

    const { items } = await readBody(
      viewer.get('/explore/organisations', { lat: 30, lng: 31 }),
    );

    expect(items[0].distanceKm).toBeCloseTo(111.2, 1);
  });

  it.each([
    ['the antipode', { lat: -CAIRO.lat, lng: CAIRO.lng - 180 }],
    ['a subnormal longitude', { lat: 89.9999, lng: 1e-320 }],
  ])('accepts %s', async (_description, position) => {
    await createListedOrganisation('Cairo', CAIRO);

    expect(await listNames(position)).toEqual(['Cairo']);
  });
});

it('lists only the organisations inside the bounds', async () => {
  await createListedOrganisation('Giza', GIZA);
  await createListedOrganisation('Alexandria', ALEXANDRIA);

  expect(await listNames({ south: 29, north: 31, west: 31, east: 32 })).toEqual(
    ['Giza'],
  );
});

it.each([
  ['lat without lng', { lat: 30 }],
  ['lat out of range', { lat: 91, lng: 0 }],
  ['incomplete bounds', { south: 29, north: 31 }],
  ['a malformed cursor', { ...CAIRO, cursor: 'abc' }],
])('returns 422 for %s', async (_description, query) => {
  const response = await viewer.get('/explore/organisations', query);

  expect(response.status).toBe(422);
});
