import { notifyMembers } from '../../accounts/index.js';
import type { MemberContext } from '../../context.js';
import { InvalidFieldError, requireFound } from '../../http/errors.js';
import { assertCurrentVersion } from '../../http/versions.js';
import { chargeDeliveredOrder } from '../charges/charges.service.js';
import { lockCustomer } from '../customers/customers.service.js';
import { resolvePartnerField } from '../partners/partners.service.js';
import { assertFieldsOmitted, requireField } from '../partners/partyFields.js';
import { lockProducts } from '../products/products.repository.js';
import { returnStock, takeStock } from '../products/stock.service.js';
import { assertExpectedPrice } from './expectedPrice.js';
import {
  assertOrderTransition,
  getOrderParty,
  listStockLines,
} from './orderRules.js';
import * as repository from './orders.repository.js';
import type {
  NewOrder,
  Order,
  OrderChanges,
  OrderLineValues,
} from './orders.schemas.js';

async function notifyOtherParty(
  context: MemberContext,
  order: Order,
): Promise<void> {
  const { id, name } = context.organisation;
  const recipientId = id === order.storeId ? order.clinicId : order.storeId;
  if (recipientId === null) {
    return;
  }
  await notifyMembers(context, recipientId, 'operations.manage', {
    code: `order_${order.status}`,
    recordId: order.id,
    params: { number: order.number, name },
  });
}

async function priceLines(
  { db }: MemberContext,
  storeId: string,
  lines: NewOrder['lines'],
): Promise<OrderLineValues[]> {
  const productIds = lines.map(line => line.productId);
  const products = await lockProducts(db, storeId, productIds);
  return lines.map(({ productId, qty, expectedUnitPrice }, index) => {
    const product = products.find(({ id }) => id === productId);
    if (!product) {
      throw new InvalidFieldError(
        `lines.${index}.productId`,
        'product_unavailable',
        `store ${storeId} has no product ${productId}`,
      );
    }
    const { sku, name, price } = product;
    assertExpectedPrice(name, price, expectedUnitPrice);
    return { productId, sku, name, qty, unitPrice: price };
  });
}

export async function getOrder(
  { db, organisation }: MemberContext,
  id: string,
): Promise<Order> {
  return requireFound(
    await repository.findOrder(db, organisation, id),
    'order',
  );
}

/** A clinic orders from a published store, and a store enters an order for its customer. */
async function resolveParties(context: MemberContext, input: NewOrder) {
  const { organisation } = context;
  if (organisation.type === 'store') {
    assertFieldsOmitted(
      input,
      ['storeId', 'cartKey'],
      'a store enters the order',
    );
    const customer = await lockCustomer(
      context,
      requireField(input, 'customerId'),
    );
    return { store: organisation, buyer: { customerId: customer.id } };
  }
  assertFieldsOmitted(input, ['customerId'], 'a clinic places the order');
  const store = await resolvePartnerField(
    context,
    'storeId',
    requireField(input, 'storeId'),
    'store',
  );
  return { store, buyer: { clinicId: organisation.id } };
}

/** Inserts the order and notifies its other party. */
export async function placeOrder(
  context: MemberContext,
  values: repository.OrderValues,
): Promise<Order> {
  const { id } = await repository.insertOrder(context.db, values, context.now);
  const order = await getOrder(context, id);
  await notifyOtherParty(context, order);
  return order;
}

/** Does not decrement the stock, because the store may restock before it confirms. */
export async function createOrder(
  context: MemberContext,
  input: NewOrder,
): Promise<Order> {
  const { db, organisation } = context;
  const { cartKey } = input;
  const placedOrder =
    cartKey && (await repository.findCartOrder(db, organisation, cartKey));
  if (placedOrder) {
    return placedOrder;
  }
  const { store, buyer } = await resolveParties(context, input);
  return placeOrder(context, {
    ...buyer,
    storeId: store.id,
    currency: store.currency,
    fractionDigits: store.fractionDigits,
    lines: await priceLines(context, store.id, input.lines),
    note: input.note ?? '',
    cartKey,
  });
}

export async function changeOrderStatus(
  context: MemberContext,
  id: string,
  { status, cancellationReason, version }: OrderChanges,
): Promise<Order> {
  const { db, now, organisation } = context;
  const party = getOrderParty(organisation);
  await repository.lockOrder(db, organisation, id);
  const order = await getOrder(context, id);
  assertOrderTransition(party, order, status);
  assertCurrentVersion(order, version);

  if (status === 'confirmed') {
    await takeStock(context, order.storeId, listStockLines(order));
  } else if (status === 'cancelled' && order.status === 'confirmed') {
    await returnStock(context, order.storeId, listStockLines(order));
  }
  await repository.updateStatus(
    db,
    id,
    status,
    now,
    status === 'cancelled'
      ? { party, reason: cancellationReason || null }
      : undefined,
  );
  if (status === 'delivered') {
    await chargeDeliveredOrder(context, id);
  }
  const updatedOrder = await getOrder(context, id);
  await notifyOtherParty(context, updatedOrder);
  return updatedOrder;
}
