import type {
  Order,
  OrderLine,
  OrderStatus,
} from '../../services/api/generated';

export const NEXT_ORDER_STATUSES = {
  new: 'confirmed',
  confirmed: 'shipped',
  shipped: 'delivered',
  delivered: undefined,
  cancelled: undefined,
} as const satisfies Record<OrderStatus, OrderStatus | undefined>;

/** The store takes each step. Once it is deleted, the clinic finishes an order that was already shipped. */
export function canAdvanceOrder(order: Order, isStore: boolean): boolean {
  return isStore
    ? NEXT_ORDER_STATUSES[order.status] !== undefined
    : order.status === 'shipped' && order.store.deleted;
}

export function canCancelOrder({ status }: Order, isStore: boolean): boolean {
  return status === 'new' || (isStore && status === 'confirmed');
}

/** Whether the line keeps the store from confirming. Always false for the clinic, which gets no stock counts. */
export function isShortOfStock(order: Order, line: OrderLine): boolean {
  return order.status === 'new' && line.stock !== null && line.stock < line.qty;
}
