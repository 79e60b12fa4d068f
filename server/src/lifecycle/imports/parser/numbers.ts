import Big from 'big.js';
import { MAX_STOCK } from '../recordLimits.js';
import { amountInputSchema } from '../../../shared/schemas.js';
import type { DecimalSeparator, Layout } from '../imports.schemas.js';
import { getCellText, getNumericText, InvalidValue } from './cells.js';
import { isCurrencyLabel } from './currencyLabels.js';
import type { Cell, ValueFormat } from './types.js';

// Digits are grouped in threes, or in twos before the last three as in India.
const NUMBER_PATTERNS: Record<DecimalSeparator, RegExp> = {
  point:
    /^(\d*|[1-9]\d{0,2}(?:[, '’٬]\d{2,3})*[, '’٬]\d{3})(?:\.(\d+))?(e[+-]?\d{1,2})?$/i,
  comma: /^(\d*|[1-9]\d{0,2}(?:[. '’٬]\d{3})+)(?:,(\d+))?(e[+-]?\d{1,2})?$/i,
};
// A separator before the first digit belongs to the number, unless it ends an abbreviation.
const AFFIXED_NUMBER = /^(\D*?)((?:(?<!\p{L})[.,])?\d(?:.*\d)?)(\D*)$/u;
const SIGN = /[-+()]/g;
// A spreadsheet keeps 15 significant digits; further digits are floating-point error.
const SIGNIFICANT_DIGIT_COUNT = 15;

export type NumberFormat = Pick<
  ValueFormat,
  'organisation' | 'decimalSeparator'
>;

function readNumber(
  cell: Cell,
  separator: DecimalSeparator,
  currency: string,
): Big | undefined {
  if (typeof cell === 'number') {
    return new Big(cell).prec(SIGNIFICANT_DIGIT_COUNT);
  }
  const [, prefix = '', digits, suffix = ''] =
    AFFIXED_NUMBER.exec(getNumericText(cell)) ?? [];
  const label = (prefix + suffix).replace(SIGN, '').trim();
  if (!digits || (label && !isCurrencyLabel(label, currency))) {
    return undefined;
  }
  // The Arabic decimal separator, which has been converted to a point, is never a group separator.
  const pattern = NUMBER_PATTERNS[cell.includes('٫') ? 'point' : separator];
  const [, integer, fraction = '0', exponent = ''] = pattern.exec(digits) ?? [];
  if (integer === undefined) {
    return undefined;
  }
  const sign = /[-(]/.test(prefix) || suffix.includes('-') ? '-' : '';
  return new Big(`${sign}${integer.replace(/\D/g, '')}.${fraction}${exponent}`);
}

/** The file's decimal separator applies only to an ambiguous value. */
function parseNumber(
  cell: Cell,
  { organisation, decimalSeparator = 'point' }: NumberFormat,
): Big | undefined {
  const otherSeparator = decimalSeparator === 'point' ? 'comma' : 'point';
  return (
    readNumber(cell, decimalSeparator, organisation.currency) ??
    readNumber(cell, otherSeparator, organisation.currency)
  );
}

/** Returns the amount with the organisation's number of fraction digits. */
export function parseAmount(
  cell: Cell,
  format: NumberFormat,
): string | InvalidValue {
  const number = parseNumber(cell, format);
  if (!number) {
    return new InvalidValue('invalid_amount');
  }
  if (number.lt(0)) {
    return new InvalidValue('negative_amount');
  }
  const amount = number.abs().toFixed(format.organisation.fractionDigits);
  if (!number.eq(amount)) {
    return new InvalidValue('too_many_fraction_digits');
  }
  return amountInputSchema.safeParse(amount).success
    ? amount
    : new InvalidValue('invalid_amount');
}

export function parseCount(
  cell: Cell,
  format: NumberFormat,
): number | InvalidValue {
  const count = parseNumber(cell, format)?.toNumber() ?? NaN;
  return Number.isInteger(count) && count >= 0 && count <= MAX_STOCK
    ? count
    : new InvalidValue('invalid_count');
}

/** Returns the decimal separator when `cells` determine exactly one, and an example of an ambiguous number. */
export function inferDecimalSeparator(
  cells: Cell[],
  currency: string,
): Pick<Layout, 'decimalSeparator' | 'ambiguousNumber'> {
  const provenSeparators = new Set<DecimalSeparator>();
  let ambiguousNumber: Layout['ambiguousNumber'];
  for (const cell of new Set(cells)) {
    const point = readNumber(cell, 'point', currency)?.toFixed();
    const comma = readNumber(cell, 'comma', currency)?.toFixed();
    if (point && comma) {
      if (point !== comma) {
        ambiguousNumber ??= { text: getCellText(cell), point, comma };
      }
    } else if (point || comma) {
      provenSeparators.add(point ? 'point' : 'comma');
    }
  }
  return {
    decimalSeparator:
      provenSeparators.size === 1 ? [...provenSeparators][0] : undefined,
    ambiguousNumber,
  };
}
