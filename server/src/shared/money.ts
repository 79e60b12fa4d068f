import Big from 'big.js';
import { InvalidFieldError } from '../http/errors.js';

export function getCurrencyFractionDigits(currency: string): number {
  const format = new Intl.NumberFormat('en', { style: 'currency', currency });
  return format.resolvedOptions().maximumFractionDigits ?? 2;
}

/**
 * Returns `amount` with exactly `fractionDigits` decimals, the form in which
 * amounts are stored. An amount that would need rounding gets a 422.
 */
export function parseAmountField(
  field: string,
  amount: string,
  fractionDigits: number,
): string {
  const scaledAmount = new Big(amount).toFixed(fractionDigits);
  if (!new Big(amount).eq(scaledAmount)) {
    throw new InvalidFieldError(
      field,
      'too_many_fraction_digits',
      `${field} must have at most ${fractionDigits} fraction digits, received ${amount}`,
      { fractionDigits },
    );
  }
  return scaledAmount;
}

export function sumAmounts(amounts: Big.BigSource[]): Big {
  return amounts.reduce<Big>((sum, amount) => sum.plus(amount), new Big(0));
}

/** Limits `amount` to the range from zero to `maximum`. */
export function clampAmount(amount: Big, maximum: Big.BigSource): Big {
  if (amount.lt(0)) {
    return new Big(0);
  }
  return amount.gt(maximum) ? new Big(maximum) : amount;
}
