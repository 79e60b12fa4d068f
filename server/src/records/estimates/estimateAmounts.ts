import Big from 'big.js';
import { InvalidFieldError } from '../../http/errors.js';
import { parseAmountField, sumAmounts } from '../../shared/money.js';
import type { EstimateAmounts, EstimateDiscount } from './estimates.schemas.js';

export function calculateEstimateAmounts(
  prices: string[],
  { discount, discountPercent }: EstimateDiscount,
  fractionDigits: number,
): EstimateAmounts {
  const subtotal = sumAmounts(prices).toFixed(fractionDigits);
  if (discountPercent === undefined) {
    const amount = parseAmountField(
      'discount',
      discount ?? '0',
      fractionDigits,
    );
    if (new Big(amount).gt(subtotal)) {
      throw new InvalidFieldError(
        'discount',
        'exceeds_subtotal',
        `discount must not exceed ${subtotal}, received ${amount}`,
      );
    }
    return { subtotal, discount: amount, discountPercent: null };
  }
  if (discount !== undefined) {
    throw new InvalidFieldError(
      'discountPercent',
      'invalid',
      'discountPercent cannot be combined with discount',
    );
  }
  return {
    subtotal,
    discount: new Big(subtotal)
      .times(discountPercent)
      .div(100)
      .toFixed(fractionDigits, Big.roundHalfUp),
    discountPercent: new Big(discountPercent).toFixed(),
  };
}

/**
 * Splits `discount` in proportion to `prices` by the largest remainder method, so that the shares
 * add up to it exactly and none exceeds its price. On a tie, the earlier price is rounded up.
 */
export function spreadDiscount(
  discount: string,
  prices: string[],
  fractionDigits: number,
): string[] {
  const unitsPerAmount = 10 ** fractionDigits;
  const countUnits = (amount: Big.BigSource) =>
    BigInt(new Big(amount).times(unitsPerAmount).toFixed(0));
  // Items that are all free have no discount, and 1 avoids a division by zero.
  const subtotalUnits = countUnits(sumAmounts(prices)) || 1n;
  const shares = prices.map(price => {
    const product = countUnits(discount) * countUnits(price);
    return {
      units: product / subtotalUnits,
      remainder: product % subtotalUnits,
    };
  });
  const leftoverUnits = shares.reduce(
    (rest, { units }) => rest - units,
    countUnits(discount),
  );
  const roundedUpShares = [...shares]
    .sort((first, second) => Number(second.remainder - first.remainder))
    .slice(0, Number(leftoverUnits));
  for (const share of roundedUpShares) {
    share.units += 1n;
  }
  return shares.map(({ units }) =>
    new Big(String(units)).div(unitsPerAmount).toFixed(fractionDigits),
  );
}
