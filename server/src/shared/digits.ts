const DECIMAL_DIGIT = /\p{Nd}/u;
const NON_ASCII_DIGITS = /(?![0-9])\p{Nd}/gu;

/** Unicode encodes each script's digits as a run from 0 to 9, and some runs are adjacent. */
function getDigitValue(digit: string): number {
  const codePoint = digit.codePointAt(0) ?? 0;
  let firstCodePoint = codePoint;
  while (DECIMAL_DIGIT.test(String.fromCodePoint(firstCodePoint - 1))) {
    firstCodePoint -= 1;
  }
  return (codePoint - firstCodePoint) % 10;
}

/** Converts the digits of any script and the Arabic decimal separator to ASCII, and removes invisible direction marks. */
export function normalizeDigits(text: string): string {
  return text
    .replace(NON_ASCII_DIGITS, digit => String(getDigitValue(digit)))
    .replace(/٫/g, '.')
    .replace(/\p{Cf}/gu, '');
}
