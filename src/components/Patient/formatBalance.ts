import Big from 'big.js';
import { i18n } from '../../utils/language/i18n';
import { formatMoney, type CurrencyFormat } from '../../utils/money';

/** Example: `Owes EGP 400`. A negative `balance` is credit. */
export function formatBalance(
  balance: string,
  currencyFormat: CurrencyFormat,
): string {
  const value = new Big(balance);
  if (value.eq(0)) {
    return i18n.t('patients.balance.settled');
  }
  const amount = formatMoney(value.abs(), currencyFormat);
  return value.gt(0)
    ? i18n.t('patients.balance.owed', { amount })
    : i18n.t('patients.balance.credit', { amount });
}
