import { inputLimits } from '../../services/api/generatedConstraints';

export const MAX_ORDER_QTY = inputLimits.createOrder.lines.items.qty.maximum;
export const MAX_ORDER_LINE_COUNT = inputLimits.createOrder.lines.maxItems;
