import '../../isolation/support/inProcessParser.js';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  createTestImport,
  finishImport,
  importProducts,
} from '../../support/imports.js';
import { listItems } from '../../support/patientView.js';
import {
  createTestProduct,
  createTestStore,
} from '../../support/storeRecords.js';

const SHOP_EXPORT = [
  'Title,URL handle,Product category,SKU,Option1 name,Option1 value,Price,Inventory quantity,Product image URL',
  'Gloves,gloves,Supplies > Protection,GLV-M,Size,M,180,40,front.jpg',
  ',Gloves,,GLV-S,,S,175,12,',
  ',gloves,,,,,,,back.jpg',
  'Mirror,mirror,,MIR,Title,Default Title,60,5,',
];

let store;

beforeEach(async () => {
  store = await createTestStore();
});

it('imports each variant with the title and category of its handle', async () => {
  await importProducts(store, SHOP_EXPORT);

  expect(await listItems(store, '/products')).toMatchObject([
    { sku: 'GLV-M', name: 'Gloves (M)', category: 'Protection', stock: 40 },
    { sku: 'GLV-S', name: 'Gloves (S)', category: 'Protection', stock: 12 },
    { sku: 'MIR', name: 'Mirror', category: null, stock: 5 },
  ]);
});

it('reports no problem for a row that only adds a photo', async () => {
  const { preview } = await createTestImport(store, SHOP_EXPORT, {
    kind: 'products',
  });

  expect(preview.problemRowCount).toBe(0);
});

it('names the fields that have no column', async () => {
  const { preview } = await createTestImport(
    store,
    ['SKU,Name,Price,Shelf count', 'BIB,Bibs,10,30'],
    { kind: 'products' },
  );

  expect(preview.layout.missingFields).toEqual([
    'stock',
    'lowStockThreshold',
    'category',
  ]);
});

it('skips a SKU that differs from a saved one only by case', async () => {
  await createTestProduct(store, { sku: 'BIB' });

  const { preview } = await createTestImport(
    store,
    ['SKU,Name,Price', 'bib,Bibs,10'],
    { kind: 'products' },
  );

  expect(preview.firstProblems).toMatchObject([{ code: 'sku_case_differs' }]);
});

describe('a list without SKUs', () => {
  async function importWithGeneratedSkus(...lines) {
    const listImport = await createTestImport(store, ['Name,Price', ...lines], {
      kind: 'products',
      generatesSkus: true,
    });
    await finishImport(store, listImport);
  }

  it('is blocked until the user chooses to generate them', async () => {
    const { preview } = await createTestImport(
      store,
      ['Name,Price', 'Bibs,10'],
      { kind: 'products' },
    );

    expect(preview.layout.blocker).toBe('missing_column');
  });

  it('updates its products when it is imported again', async () => {
    await importWithGeneratedSkus('Bibs,10', 'Cups,5');

    await importWithGeneratedSkus('Cups,6', 'Bibs,12');

    expect(await listItems(store, '/products')).toMatchObject([
      { name: 'Bibs', price: '12.00' },
      { name: 'Cups', price: '6.00' },
    ]);
  });

  it('updates the product of the same name, which keeps its SKU', async () => {
    await createTestProduct(store, { sku: 'BIB', name: 'Bibs' });

    await importWithGeneratedSkus('Bibs,12');

    expect(await listItems(store, '/products')).toMatchObject([
      { sku: 'BIB', price: '12.00' },
    ]);
  });
});
