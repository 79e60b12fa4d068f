import Big from 'big.js';
import { DateTime } from 'luxon';
import type { Locale } from '../../shared/schemas.js';

export const PDF_AMOUNT_COLUMN = { width: 100, isNumeric: true };

interface RegionSettings {
  currency: string;
  fractionDigits: number;
  timeZone: string;
}

export interface PdfFormat {
  /** Example: `4,250.00`. Every amount has its decimals, so that a column's digits line up. */
  formatAmount(amount: Big.BigSource): string;
  /** Example: `EGP 4,250.00`. */
  formatMoney(amount: Big.BigSource): string;
  /** Takes a date or an instant. Example: `1 February 2027`. */
  formatDate(isoText: string): string;
}

function findArabicSymbol(currency: string): string | undefined {
  return new Intl.NumberFormat('ar', { style: 'currency', currency })
    .formatToParts(0)
    .find(
      ({ type, value }) =>
        type === 'currency' && /\p{Script=Arabic}/u.test(value),
    )
    ?.value.replace(/\.$/, '');
}

export function createPdfFormat(
  { currency, fractionDigits, timeZone }: RegionSettings,
  locale: Locale,
): PdfFormat {
  const arabicSymbol = locale === 'ar' && findArabicSymbol(currency);

  function formatAmount(amount: Big.BigSource): string {
    return new Big(amount)
      .toFixed(fractionDigits)
      .replace(/\d+/, digits => BigInt(digits).toLocaleString('en'));
  }

  return {
    formatAmount,
    formatMoney: amount =>
      arabicSymbol
        ? `${formatAmount(amount)} ${arabicSymbol}`
        : `${currency} ${formatAmount(amount)}`,
    formatDate: isoText =>
      DateTime.fromISO(isoText, {
        zone: timeZone,
        locale,
        numberingSystem: 'latn',
      }).toFormat('d MMMM yyyy'),
  };
}
