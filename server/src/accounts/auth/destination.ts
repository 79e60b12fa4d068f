import { z } from 'zod';
import { InvalidFieldError } from '../../http/errors.js';
import { normalizePhoneNumber } from '../../shared/phone.js';

export function isEmailAddress(destination: string): boolean {
  return destination.includes('@');
}

export function parseEmailDestination(text: string): string {
  const email = text.replace(/\p{Cf}/gu, '').toLowerCase();
  if (!z.regexes.email.test(email)) {
    throw new InvalidFieldError(
      'destination',
      'invalid_email',
      'destination is not a valid email address',
    );
  }
  return email;
}

export function parsePhoneDestination(
  text: string,
  country: string | undefined,
): string {
  const phone = normalizePhoneNumber(text, country);
  if (!phone) {
    throw new InvalidFieldError(
      'destination',
      'invalid_phone',
      'destination is not a valid phone number',
    );
  }
  return phone;
}

/** Returns the canonical form of a destination: an E.164 number or a lower-case email address. */
export function parseDestination(
  text: string,
  country: string | undefined,
): string {
  return isEmailAddress(text)
    ? parseEmailDestination(text)
    : parsePhoneDestination(text, country);
}
