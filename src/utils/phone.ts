import {
  parsePhoneNumberFromString,
  type CountryCode,
} from 'libphonenumber-js';
import { normalizeDigits } from './digits';
import { isolateLtr } from './text';

/** Returns the E.164 form of `text`, reading a national number in `country`. */
export function normalizePhoneNumber(
  text: string,
  country?: CountryCode,
): string | undefined {
  const input = normalizeDigits(text).trim().replace(/^00/, '+');
  const phoneNumber = parsePhoneNumberFromString(input, {
    defaultCountry: country,
    extract: false,
  });
  return phoneNumber?.isValid() ? phoneNumber.number : undefined;
}

/** An organisation's number can be a short hotline such as 19123, which has no E.164 form and no WhatsApp. */
export function isHotline(phone: string): boolean {
  return /^[1-9]\d{3,5}$/.test(phone);
}

/** Formats an E.164 number so that it stays on one line, and returns other text, such as an email address, unchanged. */
export function formatPhoneNumber(phone: string): string {
  const phoneNumber = parsePhoneNumberFromString(phone, { extract: false });
  return isolateLtr(
    phoneNumber?.formatInternational().replace(/ /g, '\u00a0') ?? phone,
  );
}

/**
 * Lists the digit strings that find an E.164 number: with the prefix 00, and with a 0
 * in place of a calling code of one, two or three digits. Parsing each number would be slow.
 */
export function listPhoneSearchKeys(phone: string): string[] {
  const digits = phone.slice(1);
  return [
    `00${digits}`,
    ...[1, 2, 3].map(codeLength => `0${digits.slice(codeLength)}`),
  ];
}
