import type { PlanItem } from '../../services/api/generated';
import { i18n } from '../../utils/language/i18n';
import { getRemainder } from '../../utils/money';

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

/** Returns the price less the item's share of an accepted estimate's discount. */
export function getNetPrice({ price, discount }: PlanItem): string {
  return getRemainder(price, discount).toFixed();
}

/** The server gives the line the item's dentist. */
export function getInvoiceLine(item: PlanItem) {
  return {
    planItemId: item.id,
    planItemVersion: item.version,
    description: formatLineDescription(item),
    qty: 1,
    unitPrice: getNetPrice(item),
  };
}
