import type { Order } from '../../../services/api/generated';

const STEPS = [
  { action: 'confirm', status: 'confirmed' },
  { action: 'ship', status: 'shipped' },
  { action: 'deliver', status: 'delivered' },
] as const;

/** Returns the status to which the user may advance the order. */
export function findNextOrderStatus({ allowedActions }: Order) {
  return STEPS.find(step => allowedActions.includes(step.action))?.status;
}
