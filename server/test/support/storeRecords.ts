import { createTestOrganisation } from './accounts.js';
import { readBody } from './client.js';

/** One week after START_TIME. */
export const GROUP_BUY_DEADLINE = '2027-02-08T07:00:00.000Z';

let productCount = 0;

export function createTestStore(fields = {}) {
  return createTestOrganisation({
    type: 'store',
    name: 'Cairo Dental Supply',
    published: true,
    ...fields,
  });
}

export function postProduct(store, fields = {}) {
  productCount += 1;
  return store.post('/products', {
    sku: `SKU-${productCount}`,
    name: 'Nitrile gloves',
    price: '100',
    stock: 10,
    ...fields,
  });
}

export function createTestProduct(store, fields = {}) {
  return readBody(postProduct(store, fields));
}

export async function getStock(store, product) {
  const { stock } = await readBody(store.get(`/products/${product.id}`));
  return stock;
}

/** Each line is `[product, qty]`. */
export function postOrder(clinic, ...lines) {
  return clinic.post('/orders', {
    storeId: lines[0][0].storeId,
    lines: lines.map(([product, qty]) => ({ productId: product.id, qty })),
  });
}

export function createTestOrder(clinic, ...lines) {
  return readBody(postOrder(clinic, ...lines));
}

export function patchOrderStatus(member, order, status) {
  return member.patch(`/orders/${order.id}`, { status });
}

export async function moveOrder(member, order, statuses) {
  for (const status of statuses) {
    await readBody(patchOrderStatus(member, order, status));
  }
}

export async function listOrders(member, query = {}) {
  const { items } = await readBody(member.get('/orders', query));
  return items;
}

export function postGroupBuy(store, product, fields = {}) {
  return store.post('/group-buys', {
    productId: product.id,
    unitPrice: '80',
    minQty: 10,
    deadline: GROUP_BUY_DEADLINE,
    ...fields,
  });
}

export function createTestGroupBuy(store, product, fields = {}) {
  return readBody(postGroupBuy(store, product, fields));
}

export function getGroupBuy(member, groupBuy) {
  return readBody(member.get(`/group-buys/${groupBuy.id}`));
}

export function postJoin(clinic, groupBuy, qty) {
  return clinic.post(`/group-buys/${groupBuy.id}/joins`, { qty });
}

export function joinGroupBuy(clinic, groupBuy, qty) {
  return readBody(postJoin(clinic, groupBuy, qty));
}

export function postClose(store, groupBuy) {
  return store.post(`/group-buys/${groupBuy.id}/close`);
}
