import { randomUUID } from 'node:crypto';
import { createOrganisation } from './api';

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

/** Tests share one database, so the name is unique and a clinic can search for it. */
export async function createStore(fields = {}) {
  const name = `Dental Supply ${randomUUID().slice(0, 8)}`;
  const store = await createOrganisation({
    type: 'store',
    name,
    published: true,
    ...fields,
  });
  return { ...store, name };
}

export function createProduct(store, fields = {}) {
  return store.post('/products', {
    sku: 'GLV-M',
    name: 'Nitrile gloves',
    price: '100',
    stock: 10,
    ...fields,
  });
}

export function createOrder(clinic, product, qty) {
  return clinic.post('/orders', {
    storeId: product.storeId,
    lines: [{ productId: product.id, qty }],
  });
}

export function createGroupBuy(store, product) {
  return store.post('/group-buys', {
    productId: product.id,
    unitPrice: '80',
    minQty: 10,
    deadline: new Date(Date.now() + WEEK_MS).toISOString(),
  });
}

export async function openSuppliersSegment(app, clinic, segment) {
  await app.signIn(clinic.user);
  await app.selectTab('More');
  await app.pressButton('Suppliers & Labs');
  await app.selectTab(segment);
}
