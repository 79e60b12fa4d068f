export const MAX_STOCK = 1_000_000;
export const MAX_ORDER_QTY = 9999;
export const MAX_ORDER_LINE_COUNT = 100;
