import { beforeEach, expect, it } from 'vitest';
import { createTestClinic } from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import { exportTable } from '../../support/exports.js';
import { listItems } from '../../support/patientView.js';
import {
  createTestProduct,
  createTestStore,
} from '../../support/storeRecords.js';

let clinic;
let store;
let gloves;

beforeEach(async () => {
  clinic = await createTestClinic();
  store = await createTestStore();
  gloves = await createTestProduct(store, { category: 'Protection' });
  await createTestProduct(store, {
    name: 'Face masks',
    category: 'Protection',
  });
  await createTestProduct(store, { name: 'Alginate', category: 'impression' });
  await createTestProduct(store, { name: 'Burs' });
});

it('lists each category once, in alphabetical order', async () => {
  expect(
    await listItems(clinic, `/partners/${store.id}/product-categories`),
  ).toEqual([{ name: 'impression' }, { name: 'Protection' }]);
});

it('filters the catalogue by category', async () => {
  const products = await listItems(clinic, `/partners/${store.id}/products`, {
    category: 'Protection',
  });

  expect(products.map(({ name }) => name)).toEqual([
    'Face masks',
    'Nitrile gloves',
  ]);
});

it('stores a blank category as none', async () => {
  const { category } = await readBody(
    store.patch(`/products/${gloves.id}`, { category: ' ' }),
  );

  expect(category).toBeNull();
});

it('exports the category', async () => {
  const [firstRow] = await exportTable(store, 'products');

  expect(firstRow).toMatchObject({ name: 'Alginate', category: 'impression' });
});
