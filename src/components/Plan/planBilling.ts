import type { InvoiceLine, PlanItem } from '../../services/api/generated';
import { i18n } from '../../utils/language/i18n';

export function isBillable({ allowedActions }: PlanItem): boolean {
  return allowedActions.includes('invoice');
}

export function getInvoiceLine({
  id,
  tooth,
  procedure,
  price,
}: PlanItem): InvoiceLine {
  return {
    planItemId: id,
    description:
      tooth === null
        ? procedure
        : i18n.t('plans.invoiceLine', { procedure, tooth }),
    qty: 1,
    unitPrice: price,
  };
}
