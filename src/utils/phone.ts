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

/** Formats an E.164 number, and returns other text, such as an email address, unchanged. */
export function formatPhoneNumber(phone: string): string {
  return isolateLtr(
    parsePhoneNumberFromString(phone, {
      extract: false,
    })?.formatInternational() ?? phone,
  );
}
