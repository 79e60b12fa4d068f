import type { InvoiceLine, PlanItem } from '../../services/api/generated';
import { i18n } from '../../utils/language/i18n';

export function isBillable({ allowedActions }: PlanItem): boolean {
  return allowedActions.includes('invoice');
}

export function formatLineDescription({
  procedure,
  tooth,
}: Pick<PlanItem, 'procedure' | 'tooth'>): string {
  return tooth === null
    ? procedure
    : i18n.t('plans.invoiceLine', { procedure, tooth });
}

export function getInvoiceLine(item: PlanItem): InvoiceLine {
  return {
    planItemId: item.id,
    description: formatLineDescription(item),
    qty: 1,
    unitPrice: item.price,
  };
}
