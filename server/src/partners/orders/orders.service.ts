import { notifyMembers } from '../../accounts/index.js';
import type { MemberContext } from '../../context.js';
import { InvalidFieldError, requireFound } from '../../http/errors.js';
import { assertCurrentVersion } from '../../http/versions.js';
import { resolvePartnerField } from '../partners/partners.service.js';
import { lockProducts } from '../products/products.repository.js';
import { returnStock, takeStock } from '../products/stock.service.js';
import { assertExpectedPrice } from './expectedPrice.js';
import { assertOrderTransition, getOrderParty } from './orderRules.js';
import * as repository from './orders.repository.js';
import type {
  NewOrder,
  Order,
  OrderChanges,
  OrderLineValues,
} from './orders.schemas.js';

function notifyOtherParty(context: MemberContext, order: Order): Promise<void> {
  const { id, name } = context.organisation;
  const recipientId = id === order.storeId ? order.clinicId : order.storeId;
  return notifyMembers(context, recipientId, 'operations.manage', {
    code: `order_${order.status}`,
    recordId: order.id,
    params: { number: order.number, name },
  });
}

async function priceLines(
  { db }: MemberContext,
  { storeId, lines }: NewOrder,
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

/** Does not decrement the stock, because the store may restock before it confirms. */
export async function createOrder(
  context: MemberContext,
  input: NewOrder,
): Promise<Order> {
  const { db, now, organisation } = context;
  const { cartKey } = input;
  const placedOrder =
    cartKey && (await repository.findCartOrder(db, organisation, cartKey));
  if (placedOrder) {
    return placedOrder;
  }
  const store = await resolvePartnerField(
    context,
    'storeId',
    input.storeId,
    'store',
  );
  const values = {
    storeId: store.id,
    clinicId: organisation.id,
    groupBuyId: null,
    currency: store.currency,
    fractionDigits: store.fractionDigits,
    lines: await priceLines(context, input),
    note: input.note ?? '',
    cartKey,
  };
  const { id } = await repository.insertOrder(db, values, now);
  const order = await getOrder(context, id);
  await notifyOtherParty(context, order);
  return order;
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
    await takeStock(context, order.storeId, order.lines);
  } else if (status === 'cancelled' && order.status === 'confirmed') {
    await returnStock(context, order.storeId, order.lines);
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
  const updatedOrder = await getOrder(context, id);
  await notifyOtherParty(context, updatedOrder);
  return updatedOrder;
}
