import type { UserNotification } from '../../services/api/generated';
import { formatDate } from '../../utils/dates';
import { formatMoney } from '../../utils/money';

/** The `formatParams` of a notification whose `params` hold `amount`, `currency`, `fractionDigits` and `date`. */
export function formatDatedAmountParams({
  amount = 0,
  currency,
  fractionDigits,
  date,
}: UserNotification['params']): Record<string, string> {
  return {
    amount: formatMoney(amount, {
      currency: String(currency),
      fractionDigits: Number(fractionDigits),
    }),
    date: formatDate(String(date)),
  };
}
