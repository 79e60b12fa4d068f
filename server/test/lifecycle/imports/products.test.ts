import { expect, it } from 'vitest';
import { createTestImport, importProducts } from '../../support/imports.js';
import { listItems } from '../../support/patientView.js';
import {
  createTestProduct,
  createTestStore,
} from '../../support/storeRecords.js';

const MASKS = {
  sku: '0042',
  name: 'Face masks',
  price: '95.00',
  stock: 30,
  lowStockThreshold: 8,
};

async function createStoreWithMasks() {
  const store = await createTestStore();
  await createTestProduct(store, MASKS);
  return store;
}

it('adds a product, keeping the leading zeros of its SKU', async () => {
  const store = await createTestStore();

  await importProducts(store, [
    'Réf.;Désignation;Prix;Qté',
    '0042;Masques;1 095,50;30',
  ]);

  expect(await listItems(store, '/products')).toMatchObject([
    { sku: '0042', name: 'Masques', price: '1095.50', stock: 30 },
  ]);
});

it.each([
  ['absent columns', ['SKU,Price', '0042,99']],
  ['empty cells', ['SKU,Name,Price,Stock', '0042,,99,']],
  ['a bad value', ['SKU,Price,Stock', '0042,99,many']],
])('updates by SKU, changing nothing for %s', async (_title, lines) => {
  const store = await createStoreWithMasks();

  await importProducts(store, lines);

  expect(await listItems(store, '/products')).toMatchObject([
    { ...MASKS, price: '99.00' },
  ]);
});

it("leaves another store's product with the same SKU unchanged", async () => {
  const otherStore = await createStoreWithMasks();

  await importProducts(await createStoreWithMasks(), ['SKU,Price', '0042,99']);

  expect(await listItems(otherStore, '/products')).toMatchObject([MASKS]);
});

it.each([
  ['missing_sku', [',Bibs,10', 'CUP,Cups,5']],
  ['missing_name', ['BIB,,10']],
  ['missing_price', ['BIB,Bibs,']],
  ['invalid_amount', ['BIB,Bibs,ask']],
  ['duplicate_row', ['BIB,Bibs,10', 'BIB,Bibs,12']],
  ['sku_case_differs', ['BIB,Bibs,10', 'bib,Bibs,12']],
  ['sku_zeros_lost', ['42,Face masks,95']],
])('skips a row with %s', async (code, lines) => {
  const { preview } = await createTestImport(
    await createStoreWithMasks(),
    ['SKU,Name,Price', ...lines],
    {
      kind: 'products',
    },
  );

  expect(preview.firstProblems).toMatchObject([{ code, isRowSkipped: true }]);
});
