import Big from 'big.js';
import fc from 'fast-check';
import { i18n } from '../../src/utils/language/i18n';
import { formatAmount, formatMoney, parseAmount } from '../../src/utils/money';

it.each([
  ['١٢٫٥', '12.5'],
  ['12,5', '12.5'],
  ['.5', '0.5'],
  ['1,250', '1250'],
  ['1,250.50', '1250.5'],
  ['1.250,50', '1250.5'],
  ['1 250', '1250'],
  ['١٬٢٥٠', '1250'],
])('reads %s as %s', (text, expectedAmount) => {
  expect(parseAmount(text, 2)).toEqual({ amount: expectedAmount });
});

it.each([
  ['1.250', 2, 'ambiguous_amount'],
  ['1,250', 3, 'ambiguous_amount'],
  ['0.125', 2, 'too_many_fraction_digits'],
  ['12.5', 0, 'too_many_fraction_digits'],
  ['-5', 2, 'invalid_amount'],
  ['1,2,3', 2, 'invalid_amount'],
  ['.', 2, 'invalid_amount'],
])(
  'rejects %s with %i fraction digits as %s',
  (text, fractionDigits, errorCode) => {
    expect(parseAmount(text, fractionDigits)).toEqual({ errorCode });
  },
);

it.each([
  ['TND', 3, '75.5', '75.500'],
  ['IQD', 0, '25000', '25,000'],
  ['EGP', 2, '-1800.5', '−1,800.50'],
])(
  'formats %s with %i fraction digits',
  (currency, fractionDigits, amount, expectedText) => {
    expect(formatMoney(amount, { currency, fractionDigits })).toBe(
      `${currency}\u00a0${expectedText}`,
    );
  },
);

it('formats a whole amount without decimals', () => {
  expect(formatAmount('1800.00', { currency: 'EGP', fractionDigits: 2 })).toBe(
    '1,800',
  );
});

describe('in Arabic', () => {
  beforeEach(() => i18n.changeLanguage('ar'));
  afterEach(() => i18n.changeLanguage('en'));

  it.each([
    ['EGP', '\u2066900\u2069\u00a0ج.م'],
    ['USD', '\u2066USD\u00a0900\u2069'],
  ])('formats %s with its Arabic symbol, if any', (currency, expectedText) => {
    expect(formatMoney('900', { currency, fractionDigits: 2 })).toBe(
      expectedText,
    );
  });
});

it('reads back every amount that it formats', () => {
  const property = fc.property(
    fc.nat(),
    fc.constantFrom(0, 2, 3),
    (minorUnits, fractionDigits) => {
      const amount = new Big(minorUnits).div(10 ** fractionDigits).toFixed();

      expect(
        parseAmount(
          formatAmount(amount, { currency: 'XXX', fractionDigits }),
          fractionDigits,
        ),
      ).toEqual({ amount });
    },
  );

  fc.assert(property, { seed: 1 });
});
