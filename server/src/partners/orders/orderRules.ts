import type { OrganisationSettings } from '../../accounts/index.js';
import { listAllowedActions } from '../../http/allowedActions.js';
import { assertTransition, ForbiddenError } from '../../http/errors.js';
import type { Order, OrderParty, OrderStatus } from './orders.schemas.js';

const TRANSITIONS: Record<OrderParty, Record<OrderStatus, OrderStatus[]>> = {
  store: {
    new: ['confirmed', 'cancelled'],
    confirmed: ['shipped', 'cancelled'],
    shipped: ['delivered'],
    delivered: [],
    cancelled: [],
  },
  clinic: {
    new: ['cancelled'],
    confirmed: [],
    shipped: ['delivered'],
    delivered: [],
    cancelled: [],
  },
};

/**
 * The other clinics of a group buy depend on each of its orders, so only the store cancels one.
 * A deleted store cannot finish an order that it had shipped, so the clinic does.
 */
function canClinicSetStatus(order: Order, status: OrderStatus): boolean {
  return (
    (status === 'cancelled' && order.groupBuyId === null) ||
    (status === 'delivered' && order.store.deleted)
  );
}

/** The line of a quote names no product, so it moves no stock. */
export function listStockLines({
  priceRequestId,
  lines,
}: Order): Order['lines'] {
  return priceRequestId === null ? lines : [];
}

export function getOrderParty({ type }: OrganisationSettings): OrderParty {
  return type === 'store' ? 'store' : 'clinic';
}

export function assertOrderTransition(
  party: OrderParty,
  order: Order,
  status: OrderStatus,
): void {
  if (party === 'clinic' && !canClinicSetStatus(order, status)) {
    throw new ForbiddenError(`only the store can set status ${status}`);
  }
  assertTransition(TRANSITIONS[party], order.status, status);
}

/** Every member who can read an order can act on it, so only their party matters. */
export function addOrderActions(viewer: OrganisationSettings, order: Order) {
  const party = getOrderParty(viewer);
  const nextStatuses = TRANSITIONS[party][order.status].filter(
    status => party === 'store' || canClinicSetStatus(order, status),
  );
  const allowedActions = listAllowedActions({
    confirm: nextStatuses.includes('confirmed'),
    ship: nextStatuses.includes('shipped'),
    deliver: nextStatuses.includes('delivered'),
    cancel: nextStatuses.includes('cancelled'),
  });
  return { ...order, allowedActions };
}
