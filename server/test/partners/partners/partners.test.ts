import { beforeEach, expect, it } from 'vitest';
import { createTestClinic } from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import {
  createTestLabCase,
  createTestPartner,
} from '../../support/labCases.js';
import { createTestPriceRequest } from '../../support/priceRequests.js';
import { clock } from '../../support/server.js';

const deltaLab = await createTestPartner({ name: 'Delta Lab' });
const store = await createTestPartner({
  type: 'store',
  name: 'Zenith Supplies',
});
const imagingCentre = await createTestPartner({
  type: 'imaging',
  name: 'Horus Imaging',
  city: 'Giza',
});
const unpublishedLab = await createTestPartner({
  name: 'Unpublished Lab',
  published: false,
});
const foreignLab = await createTestPartner({
  name: 'Amman Lab',
  country: 'JO',
});
await createTestPartner({ name: 'Apex Lab' });
await createTestPartner({ type: 'academy', name: 'Cairo Academy' });

let clinic;

beforeEach(async () => {
  clinic = await createTestClinic({ published: true });
});

async function listPartnerNames(query = {}) {
  const { items } = await readBody(clinic.get('/partners', query));
  return items.map(partner => partner.name);
}

it("lists the published partners of the clinic's country by name", async () => {
  expect(await listPartnerNames()).toEqual([
    'Apex Lab',
    'Delta Lab',
    'Horus Imaging',
    'Zenith Supplies',
  ]);
});

it('filters by type', async () => {
  expect(await listPartnerNames({ type: 'lab' })).toEqual([
    'Apex Lab',
    'Delta Lab',
  ]);
});

it('searches by city', async () => {
  expect(await listPartnerNames({ query: 'giza' })).toEqual(['Horus Imaging']);
});

it('lists recent partners first, latest first', async () => {
  await createTestLabCase(clinic, deltaLab);
  clock.advanceTime({ minutes: 1 });
  await createTestPriceRequest(clinic, imagingCentre);

  expect(await listPartnerNames()).toEqual([
    'Horus Imaging',
    'Delta Lab',
    'Apex Lab',
    'Zenith Supplies',
  ]);
});

it('omits a recent partner that does not match the query', async () => {
  await createTestLabCase(clinic, deltaLab);

  expect(await listPartnerNames({ query: 'apexlab' })).toEqual(['Apex Lab']);
});

it('counts a store as recent after an order', async () => {
  const product = await readBody(
    store.post('/products', {
      sku: 'G-1',
      name: 'Gloves',
      price: '190',
      stock: 5,
    }),
  );
  await readBody(
    clinic.post('/orders', {
      storeId: store.id,
      lines: [{ productId: product.id, qty: 1 }],
    }),
  );

  const { items } = await readBody(clinic.get('/partners'));

  expect(items[0]).toMatchObject({ id: store.id, isRecent: true });
});

it('continues from the recent partners to the others on the next page', async () => {
  await createTestLabCase(clinic, deltaLab);
  const { nextCursor } = await readBody(clinic.get('/partners', { limit: 1 }));

  expect(await listPartnerNames({ cursor: nextCursor })).toEqual([
    'Apex Lab',
    'Horus Imaging',
    'Zenith Supplies',
  ]);
});

it('returns a published partner by id', async () => {
  const partner = await readBody(clinic.get(`/partners/${deltaLab.id}`));

  expect(partner).toMatchObject({ type: 'lab', name: 'Delta Lab' });
});

it.each([
  ['an unpublished partner', unpublishedLab],
  ['a partner in another country', foreignLab],
])('returns 404 for %s', async (_description, partner) => {
  const response = await clinic.get(`/partners/${partner.id}`);

  expect(response.status).toBe(404);
});
