import { createOrganisation } from './support/api';
import {
  createOrder,
  createProduct,
  createStore,
  openSuppliersSegment,
} from './support/storeRecords';
import { expect, test } from './support/test';

async function fillCart(app, store, qty) {
  await app.pressButton('New order');
  await app.fillField('Search by name or city', store.name);
  await app.pressButton(new RegExp(`^${store.name}`));
  await app.pressButton('Add Nitrile gloves');
  await app.fillField('Quantity of Nitrile gloves', String(qty));
  await app.pressButton('View cart');
}

test('acceptance 7: confirming an order of 3 with a stock of 2 is refused with a stock message', async ({
  openApp,
}) => {
  const store = await createStore();
  await createProduct(store, { stock: 2 });
  const clinicApp = await openApp();
  await openSuppliersSegment(clinicApp, await createOrganisation(), 'Orders');
  await fillCart(clinicApp, store, 3);
  await clinicApp.pressButton(/^Place order/);
  await expect(clinicApp.getText('Order #1001')).toBeVisible();
  const storeApp = await openApp();
  await storeApp.signIn(store.user);

  await storeApp.pressButton('Confirm order');

  await expect(
    storeApp.getText(
      'Not enough stock of Nitrile gloves (3 ordered, 2 in stock).',
    ),
  ).toBeVisible();
  await storeApp.selectTab('Products');
  await expect(storeApp.getText('Only 2 left')).toBeVisible();
});

test('the clinic follows an order that the store restocks for, confirms, ships and delivers', async ({
  openApp,
}) => {
  const store = await createStore();
  const clinic = await createOrganisation();
  await createOrder(clinic, await createProduct(store, { stock: 2 }), 3);
  const clinicApp = await openApp();
  await openSuppliersSegment(clinicApp, clinic, 'Orders');
  const storeApp = await openApp();
  await storeApp.signIn(store.user);
  await storeApp.pressButton(/^Nile Smile Clinic/);

  await storeApp.pressButton('Add stock');
  await storeApp.fillField('Units received', '5');
  await storeApp.pressButton('Add');
  await storeApp.pressButton('Confirm order');
  await storeApp.pressButton('Mark shipped');
  await storeApp.pressButton('Mark delivered');

  await expect(clinicApp.getText('Delivered')).toBeVisible();
});

test('a price raised while the cart is open must be accepted before the order is placed', async ({
  app,
}) => {
  const store = await createStore();
  const product = await createProduct(store);
  await openSuppliersSegment(app, await createOrganisation(), 'Orders');
  const cartPrices = app.page.waitForResponse(/[?&]ids=/);
  await fillCart(app, store, 2);
  await cartPrices;
  await store.patch(`/products/${product.id}`, { price: '120' });

  await app.pressButton(/^Place order/);

  await expect(
    app.getText('The price changed from EGP 100 to EGP 120.'),
  ).toBeVisible();
  await app.pressButton('Accept changes');
  await app.pressButton(/^Place order/);
  await expect(app.getText('Order #1001')).toBeVisible();
  await expect(app.getText('EGP 240')).toBeVisible();
});

test('a clinic finishes the shipped order of a deleted store', async ({
  app,
}) => {
  const store = await createStore();
  const clinic = await createOrganisation();
  const order = await createOrder(clinic, await createProduct(store), 4);
  await store.patch(`/orders/${order.id}`, { status: 'confirmed' });
  await store.patch(`/orders/${order.id}`, { status: 'shipped' });
  await store.post('/deletion', { name: store.name });
  await openSuppliersSegment(app, clinic, 'Orders');
  await app.pressButton(new RegExp(`^${store.name}`));

  await app.pressButton('Mark delivered');

  await expect
    .poll(() => clinic.get(`/orders/${order.id}`))
    .toMatchObject({ status: 'delivered' });
});

test('a clinic repeats an earlier order', async ({ app }) => {
  const store = await createStore();
  const clinic = await createOrganisation();
  const order = await createOrder(clinic, await createProduct(store), 4);
  await store.patch(`/orders/${order.id}`, { status: 'confirmed' });
  await openSuppliersSegment(app, clinic, 'Orders');
  await app.pressButton(new RegExp(`^${store.name}`));

  await app.pressButton('Order again');
  await app.pressButton(/^Place order/);

  await expect(app.getText('Order #1002')).toBeVisible();
  await expect(app.getText('EGP 400')).toBeVisible();
});

test("a clinic's cancellation leads the store from its notification to the reason", async ({
  openApp,
}) => {
  const store = await createStore();
  const clinic = await createOrganisation();
  await createOrder(clinic, await createProduct(store), 4);
  const storeApp = await openApp();
  await storeApp.signIn(store.user);
  const clinicApp = await openApp();
  await openSuppliersSegment(clinicApp, clinic, 'Orders');
  await clinicApp.pressButton(new RegExp(`^${store.name}`));

  await clinicApp.pressButton('More actions');
  await clinicApp.pressButton('Cancel order');
  await clinicApp.fillField('Reason (optional)', 'Wrong size');
  await clinicApp.pressButton('Cancel order');

  await storeApp.getText('Nile Smile Clinic cancelled order #1001.').click();
  await expect(storeApp.getText('Wrong size')).toBeVisible();
});

test("a store enters and confirms a customer's order", async ({ app }) => {
  const store = await createStore();
  const product = await createProduct(store);
  await store.post('/customers', { name: 'Giza Care', phone: '01005550102' });
  await app.signIn(store.user);

  await app.pressButton('New order');
  await app.pressButton('Customer: Choose');
  await app.pressButton(/Giza Care/);
  await app.pressButton('Add a product');
  await app.pressButton(/^Nitrile gloves/);
  await app.fillField('Quantity of Nitrile gloves', '3');
  await app.pressButton('Save · EGP 300');
  await expect(app.getText('Order #1001')).toBeVisible();
  await app.pressButton('Confirm order');

  await expect
    .poll(() => store.get(`/products/${product.id}`))
    .toMatchObject({ stock: 7 });
});
