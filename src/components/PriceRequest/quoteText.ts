import type { PriceRequest } from '../../services/api/generated';
import { i18n } from '../../utils/language/i18n';
import { formatMoney } from '../../utils/money';
import { joinDetails } from '../../utils/text';

/** Returns undefined for a request without a quote. */
export function formatQuotePrice(request: PriceRequest): string | undefined {
  return request.quotePrice === null
    ? undefined
    : formatMoney(request.quotePrice, request);
}

/** Returns undefined for a request without a quote. */
export function formatLeadTime({ leadDays }: PriceRequest): string | undefined {
  if (leadDays === null) {
    return undefined;
  }
  return leadDays === 0
    ? i18n.t('priceRequests.sameDay')
    : i18n.t('priceRequests.dayCount', { count: leadDays });
}

/** Example: `EGP 1,200.00 · 5 days`. */
export function formatQuote(request: PriceRequest): string {
  return joinDetails(formatQuotePrice(request), formatLeadTime(request));
}
