import type { MemberContext } from '../../context.js';
import {
  canWriteRecords,
  listAllowedActions,
} from '../../http/allowedActions.js';
import { ConflictError } from '../../http/errors.js';
import { hasPermission } from '../../http/permissions.js';
import type { PlanItem } from './plans.schemas.js';

function isInvoiced({ invoiceId }: PlanItem): boolean {
  return invoiceId !== null;
}

export function isBillable(item: PlanItem): boolean {
  return !isInvoiced(item) && item.status !== 'cancelled';
}

export function assertNotInvoiced(item: PlanItem): void {
  if (isInvoiced(item)) {
    throw new ConflictError(
      'plan_item_on_invoice',
      `plan item ${item.id} is on invoice ${item.invoiceId}`,
    );
  }
}

export function addPlanItemActions(context: MemberContext, item: PlanItem) {
  const canWrite = canWriteRecords(context);
  const canBill = hasPermission(context.role, 'clinic', 'money.manage');
  const allowedActions = listAllowedActions({
    edit: canWrite,
    reprice: canWrite && !isInvoiced(item),
    cancel: canWrite && !isInvoiced(item),
    delete: canWrite && !isInvoiced(item),
    invoice: canBill && isBillable(item),
    estimate: canWrite && isBillable(item),
    sendToLab: canWrite && item.status !== 'cancelled' && item.labCase === null,
  });
  return { ...item, allowedActions };
}
