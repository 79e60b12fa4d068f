import { chooseFile } from './support/files';
import { createProduct, createStore } from './support/storeRecords';
import { expect, test } from './support/test';

async function openProducts(app, store) {
  await app.signIn(store.user);
  await app.selectTab('Products');
}

test('a store adds a product with a photo', async ({ app }) => {
  const store = await createStore();
  await openProducts(app, store);

  await app.pressButton('New product');
  await app.pressButton('Photo: Add photo');
  await chooseFile(app.page);
  await expect(app.getLabelled('Photo: Change photo')).toBeVisible();
  await app.fillField('Name', 'Face masks');
  await app.fillField('SKU', '0042');
  await app.fillField('Price', '95');
  await app.fillField('Stock', '30');
  await app.pressButton('Save');

  await expect(app.getText('30 in stock')).toBeVisible();
  const { items } = await store.get('/products');
  expect(items).toMatchObject([
    { sku: '0042', price: '95.00', photoFileId: expect.any(String) },
  ]);
});

test('the low-stock filter hides a product with enough stock', async ({
  app,
}) => {
  const store = await createStore();
  await createProduct(store, { stock: 50 });
  await createProduct(store, { sku: 'MSK', name: 'Face masks', stock: 3 });
  await openProducts(app, store);
  await expect(app.getText('Nitrile gloves')).toBeVisible();

  await app.selectChip('Low stock');

  await expect(app.getText('Nitrile gloves')).toBeHidden();
  await expect(app.getText('Face masks')).toBeVisible();
});

test('a store deletes a product', async ({ app }) => {
  const store = await createStore();
  await createProduct(store);
  await openProducts(app, store);

  await app.pressButton(/^Nitrile gloves/);
  await app.pressButton('More actions');
  await app.pressButton('Delete product');
  await app.confirmDialog('Delete');

  await expect(
    app.getText('Add your products so that clinics can order them.'),
  ).toBeVisible();
});
