import Big from 'big.js';
import { normalizeDigits } from './digits';
import { isolateLtr } from './text';

/** An organisation, or any record that carries its currency. */
export interface CurrencyFormat {
  currency: string;
  fractionDigits: number;
}

function groupDigits(amount: Big.BigSource, fractionDigits: number): string {
  return new Big(amount)
    .toFixed(fractionDigits)
    .replace(/\d+/, integerPart =>
      integerPart.replace(/\B(?=(\d{3})+$)/g, ','),
    );
}

/** Example: `4,250.00`. */
export function formatAmount(
  amount: Big.BigSource,
  { fractionDigits }: CurrencyFormat,
): string {
  return isolateLtr(groupDigits(amount, fractionDigits));
}

/** Example: `EGP 4,250.00`. */
export function formatMoney(
  amount: Big.BigSource,
  { currency, fractionDigits }: CurrencyFormat,
): string {
  return isolateLtr(`${currency}\u00a0${groupDigits(amount, fractionDigits)}`);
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
