import type { Order, OrderLine } from '../../services/api/generated';

/** Whether the line keeps the store from confirming. Always false for the clinic, which gets no stock counts. */
export function isShortOfStock(order: Order, line: OrderLine): boolean {
  return order.status === 'new' && line.stock !== null && line.stock < line.qty;
}
