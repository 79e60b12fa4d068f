import { normalizePhoneNumber } from '../../../shared/phone.js';
import { removeIgnorableCharacters } from '../../../shared/text.js';
import { getNumericText, InvalidValue } from './cells.js';
import type { Cell } from './types.js';

const EXPONENT_NOTATION = /^\+?(\d)(?:[.,](\d+))?E\+?(\d+)$/i;
const NUMBER_SEPARATOR =
  /:::|[/\\,;،؛|&]| (?:-|or|ou|أو|او|و) |(?<=\d{8})[ -](?=\+?\d{8})| (?=\+)/i;
// A number that starts with 0 or 1 is more likely a mistyped national one.
const INTERNATIONAL_WITHOUT_PLUS = /^[2-9]\d{10,14}$/;

/** A spreadsheet that converts a phone number to a numeric cell drops its leading 0 or +, and may add decimals. */
function restorePhoneNumber(text: string, country: string): string | undefined {
  const digits = text.trim().replace(/^(\d+)[.,]0+$/, '$1');
  return (
    normalizePhoneNumber(digits, country) ??
    (/^[1-9]/.test(digits)
      ? normalizePhoneNumber(`0${digits}`, country)
      : undefined) ??
    (INTERNATIONAL_WITHOUT_PLUS.test(digits)
      ? normalizePhoneNumber(`+${digits}`)
      : undefined)
  );
}

/** Returns the first valid number of the cell in E.164. */
export function parsePhone(cell: Cell, country: string): string | InvalidValue {
  let text = getNumericText(
    removeIgnorableCharacters(String(cell)).trim().replaceAll('\n', ';'),
  );
  const [, firstDigit, fraction = '', exponent] =
    EXPONENT_NOTATION.exec(text) ?? [];
  if (firstDigit) {
    if (fraction.length < Number(exponent)) {
      return new InvalidValue('number_rounded');
    }
    text = firstDigit + fraction.slice(0, Number(exponent));
  }
  for (const candidate of new Set([text, ...text.split(NUMBER_SEPARATOR)])) {
    const phone = restorePhoneNumber(candidate, country);
    if (phone) {
      return phone;
    }
  }
  return new InvalidValue('invalid_phone');
}
