import Big from 'big.js';

/** Limits `amount` to the range from zero to `maximum`. */
export function clampAmount(amount: Big, maximum: Big.BigSource): Big {
  if (amount.lt(0)) {
    return new Big(0);
  }
  return amount.gt(maximum) ? new Big(maximum) : amount;
}
