import {
  isSupportedCountry,
  parsePhoneNumberFromString,
  parsePhoneNumberWithError,
} from 'libphonenumber-js';
import { InvalidFieldError } from '../http/errors.js';
import { normalizeDigits } from './digits.js';
import { removeIgnorableCharacters } from './text.js';

const HOTLINE = /^[1-9]\d{3,5}$/;

/** Returns the E.164 form of `text`, reading a national number in `country`. */
export function normalizePhoneNumber(
  text: string,
  country?: string,
): string | undefined {
  const defaultCountry =
    country && isSupportedCountry(country) ? country : undefined;
  const phoneNumber = parsePhoneNumberFromString(
    normalizeDigits(removeIgnorableCharacters(text)).trim().replace(/^00/, '+'),
    {
      defaultCountry,
      extract: false,
    },
  );
  return phoneNumber?.isValid() ? phoneNumber.number : undefined;
}

/** Returns null for a blank field, and throws a 422 for a number that is not valid. */
export function parseOptionalPhoneField(
  field: string,
  text: string | null | undefined,
  country: string,
): string | null {
  if (!text || removeIgnorableCharacters(text).trim() === '') {
    return null;
  }
  const phone = normalizePhoneNumber(text, country);
  if (!phone) {
    throw new InvalidFieldError(
      field,
      'invalid_phone',
      `${field} is not a valid phone number for country ${country}`,
    );
  }
  return phone;
}

/** Returns the digits of an E.164 number as dialled inside its country. */
export function getNationalDigits(phone: string): string {
  return parsePhoneNumberWithError(phone).formatNational().replace(/\D/g, '');
}

/** `parseOptionalPhoneField` that also accepts a short hotline such as 19123, which is stored as its digits. */
export function parseOrganisationPhoneField(
  field: string,
  text: string | null | undefined,
  country: string,
): string | null {
  const digits = normalizeDigits(removeIgnorableCharacters(text ?? '')).replace(
    /\s/g,
    '',
  );
  return HOTLINE.test(digits)
    ? digits
    : parseOptionalPhoneField(field, text, country);
}

/** Formats an E.164 number, and returns a hotline unchanged. */
export function formatPhoneNumber(phone: string): string {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}
