import { screen } from '@testing-library/react-native';
import { buildAccount, buildMembership } from './support/fixtures/accounts';
import { product } from './support/fixtures/store';
import {
  fillField,
  pressButton,
  renderSignedInApp,
  selectTab,
  server,
} from './support/renderApp';

async function saveProduct() {
  await pressButton('Save');
  await screen.findByText('Product saved');
  return server.getRequests('updateProduct').at(-1).body;
}

beforeEach(async () => {
  server.setResponse('getOrderCounts', { new: 0, confirmed: 0, shipped: 0 });
  server.setResponse('listOrders', { items: [], nextCursor: null });
  server.setResponse('listProducts', { items: [product], nextCursor: null });
  server.setResponse('getProduct', product);
  server.setResponse('updateProduct', product);
  await renderSignedInApp({
    account: buildAccount(
      buildMembership('owner', { id: product.storeId, type: 'store' }),
    ),
  });
  await selectTab('Products');
  await pressButton(/^Nitrile gloves/);
});

it('sends no stock when only the price was edited', async () => {
  await fillField('Price', '120');

  const body = await saveProduct();

  expect(body).not.toHaveProperty('stock');
});

it('sends an edited stock with the count that it replaces', async () => {
  await fillField('Stock', '25');

  const body = await saveProduct();

  expect(body).toMatchObject({ stock: 25, expectedStock: 10 });
});

it('replaces a stock that changed meanwhile only after showing it', async () => {
  server.setFailure('updateProduct', {
    status: 409,
    code: 'stock_changed',
    params: { stock: 7 },
  });
  await fillField('Stock', '25');
  server.setResponse('getProduct', { ...product, stock: 7 });
  await pressButton('Save');
  await screen.findByText('7');
  server.clearFailure('updateProduct');

  const body = await saveProduct();

  expect(body).toMatchObject({ stock: 25, expectedStock: 7 });
});

it('closes an edited form without asking once its product is deleted', async () => {
  server.setResponse('deleteProduct', null);
  await fillField('Price', '90');
  await pressButton('More actions');
  await pressButton('Delete product');

  await pressButton('Delete');

  expect(await screen.findByText('New product')).toBeVisible();
  expect(screen.queryByText('Discard your changes?')).toBeNull();
});
