import Big from 'big.js';
import { normalizeDigits } from './digits';
import { getLanguage } from './language/i18n';
import { isolateLtr } from './text';

/** An organisation, or any record that carries its currency. */
export interface CurrencyFormat {
  currency: string;
  fractionDigits: number;
}

/** Lets an AmountField take a percentage. */
export const PERCENT_FORMAT: CurrencyFormat = {
  currency: '%',
  fractionDigits: 2,
};

// From CLDR. The table gives the same text on both platforms, whose Intl data differ.
const ARABIC_CURRENCY_SYMBOLS: Record<string, string> = {
  AED: 'د.إ',
  BHD: 'د.ب',
  DZD: 'د.ج',
  EGP: 'ج.م',
  IQD: 'د.ع',
  JOD: 'د.أ',
  KWD: 'د.ك',
  LBP: 'ل.ل',
  LYD: 'د.ل',
  MAD: 'د.م',
  MRU: 'أ.م',
  OMR: 'ر.ع',
  QAR: 'ر.ق',
  SAR: 'ر.س',
  SDG: 'ج.س',
  SYP: 'ل.س',
  TND: 'د.ت',
  YER: 'ر.ي',
};

/** Returns the currency's code or, in Arabic, its Arabic symbol if it has one. */
export function getCurrencySymbol(currency: string): string {
  return (
    (getLanguage() === 'ar' && ARABIC_CURRENCY_SYMBOLS[currency]) || currency
  );
}

/** Example: `400` for `400.00`, while `12.50` stays as it is. */
export function removeZeroFraction(amount: string): string {
  return amount.replace(/\.0+$/, '');
}

function groupDigits(amount: Big.BigSource, fractionDigits: number): string {
  return removeZeroFraction(new Big(amount).toFixed(fractionDigits))
    .replace('-', '−')
    .replace(/\d+/, integerPart =>
      integerPart.replace(/\B(?=(\d{3})+$)/g, ','),
    );
}

/** Example: `4,250`, or `4,250.50`. */
export function formatAmount(
  amount: Big.BigSource,
  { fractionDigits }: CurrencyFormat,
): string {
  return isolateLtr(groupDigits(amount, fractionDigits));
}

/** Example: `EGP 4,250`. An Arabic symbol follows the amount. */
export function formatMoney(
  amount: Big.BigSource,
  { currency, fractionDigits }: CurrencyFormat,
): string {
  const symbol = getCurrencySymbol(currency);
  const digits = groupDigits(amount, fractionDigits);
  return symbol === currency
    ? isolateLtr(`${currency}\u00a0${digits}`)
    : `${isolateLtr(digits)}\u00a0${symbol}`;
}

/** Returns what is left of `amount` after `deduction`, and zero in place of a negative result. */
export function getRemainder(
  amount: Big.BigSource,
  deduction: Big.BigSource,
): Big {
  const remainder = new Big(amount).minus(deduction);
  return remainder.gt(0) ? remainder : new Big(0);
}

export function getLesserAmount(
  first: Big.BigSource,
  second: Big.BigSource,
): Big {
  return new Big(new Big(first).lt(second) ? first : second);
}

export function isPositiveAmount(amount: Big.BigSource): boolean {
  return new Big(amount).gt(0);
}

export function sumAmounts(amounts: Big.BigSource[]): Big {
  return amounts.reduce<Big>((sum, amount) => sum.plus(amount), new Big(0));
}

/** Returns one group for each currency, in the order of its first item. */
export function groupByCurrency<Item extends CurrencyFormat>(
  items: Item[],
): { currencyFormat: CurrencyFormat; items: Item[] }[] {
  const formatsByCurrency = new Map(items.map(item => [item.currency, item]));
  return [...formatsByCurrency.values()].map(currencyFormat => ({
    currencyFormat,
    items: items.filter(item => item.currency === currencyFormat.currency),
  }));
}

type ParsedAmount =
  | { amount: string; errorCode?: undefined }
  | {
      amount?: undefined;
      errorCode:
        'invalid_amount' | 'ambiguous_amount' | 'too_many_fraction_digits';
    };

const POINT_NOTATION = /^(\d*|[1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/; // 1,250.50
const COMMA_NOTATION = /^(\d*|[1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/; // 1.250,50

/** Reads an amount as people type it, and returns it as a decimal string. */
export function parseAmount(
  text: string,
  fractionDigits: number,
): ParsedAmount {
  const input = normalizeDigits(text)
    .replace(/[\s٬]/g, '')
    .replace(/٫/g, '.')
    .replace(/،/g, ',');
  // The app writes 1,250.500. Where the other notation gives an equally usable reading, it asks.
  const ambiguousPattern =
    fractionDigits < 3 ? /^[1-9]\d{0,2}\.\d{3}$/ : /^[1-9]\d{0,2},\d{3}$/;
  if (ambiguousPattern.test(input)) {
    return { errorCode: 'ambiguous_amount' };
  }
  const match = POINT_NOTATION.exec(input) ?? COMMA_NOTATION.exec(input);
  if (!match || !/\d/.test(input)) {
    return { errorCode: 'invalid_amount' };
  }
  const [, integerPart = '', fractionPart = ''] = match;
  const amount = new Big(`0${integerPart.replace(/\D/g, '')}.${fractionPart}0`);
  return amount.round(fractionDigits).eq(amount)
    ? { amount: amount.toFixed() }
    : { errorCode: 'too_many_fraction_digits' };
}

/** For running totals: the value of an amount field, or zero while it is blank or invalid. */
export function readAmountOrZero(
  text: string,
  { fractionDigits }: CurrencyFormat,
): Big {
  return new Big(parseAmount(text, fractionDigits).amount ?? 0);
}
