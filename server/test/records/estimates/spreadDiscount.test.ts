import Big from 'big.js';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { spreadDiscount } from '../../../src/records/estimates/estimateAmounts.js';
import { sumAmounts } from '../../../src/shared/money.js';

const SEED = 18;

const splitArbitrary = fc
  .record({
    priceUnits: fc.array(fc.integer({ min: 0, max: 10 ** 12 }), {
      minLength: 1,
      maxLength: 20,
    }),
    percent: fc.integer({ min: 0, max: 100 }),
    fractionDigits: fc.constantFrom(0, 2, 3),
  })
  .map(({ priceUnits, percent, fractionDigits }) => {
    const unit = new Big(1).div(10 ** fractionDigits);
    const prices = priceUnits.map(units =>
      unit.times(units).toFixed(fractionDigits),
    );
    const discount = sumAmounts(prices)
      .times(percent)
      .div(100)
      .toFixed(fractionDigits);
    return {
      prices,
      discount,
      shares: spreadDiscount(discount, prices, fractionDigits),
    };
  });

it.each([
  ['100.00', ['600.00', '400.00'], 2, ['60.00', '40.00']],
  ['100.00', ['500.00', '500.00', '500.00'], 2, ['33.34', '33.33', '33.33']],
  ['1.000', ['10.000', '20.000'], 3, ['0.333', '0.667']],
  ['1', ['0', '5', '5'], 0, ['0', '1', '0']],
  ['0.00', ['0.00'], 2, ['0.00']],
])('spreads %s over %j', (discount, prices, fractionDigits, expectedShares) => {
  expect(spreadDiscount(discount, prices, fractionDigits)).toEqual(
    expectedShares,
  );
});

it('returns shares that add up to the discount', () => {
  fc.assert(
    fc.property(splitArbitrary, ({ shares, discount }) =>
      sumAmounts(shares).eq(discount),
    ),
    { seed: SEED },
  );
});

it('returns no share above its price', () => {
  fc.assert(
    fc.property(splitArbitrary, ({ shares, prices }) =>
      shares.every((share, index) => new Big(share).lte(prices[index])),
    ),
    { seed: SEED },
  );
});
