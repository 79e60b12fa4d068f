import { isSupportedCountry } from 'libphonenumber-js';
import { z } from 'zod';
import type { FieldErrorCode } from '../http/errorCodes.js';
import { normalizeDigits } from './digits.js';

// PostgreSQL rejects NUL in text, and unpaired surrogates in json.
const UNSTORABLE_CHARACTER = /[\0\p{Surrogate}]/u;
const VISIBLE_CHARACTER = /[^\s\p{Cc}\p{Cf}]/u;
const MAX_BYTES_PER_CHARACTER = 4;

export const idSchema = z.guid().toLowerCase();

export const idParamsSchema = z.object({ id: idSchema });

/** Trimmed text that may be empty. */
export function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine(
      text => !UNSTORABLE_CHARACTER.test(text),
      'must not contain NUL or unpaired surrogates',
    );
}

/** Search indexes and cursors hold decomposed text, in which one ligature can be 18 letters. */
function getDecomposedSize(text: string): number {
  return Buffer.byteLength(text.normalize('NFKD'));
}

/** Trimmed text with at least one visible character. Text of only direction marks counts as empty. */
export function createRequiredTextSchema(maxLength: number) {
  return createTextSchema(maxLength)
    .min(1, { abort: true })
    .refine(text => VISIBLE_CHARACTER.test(text), {
      error: 'must contain a visible character',
      params: { code: 'required' satisfies FieldErrorCode },
    })
    .refine(
      text => getDecomposedSize(text) <= maxLength * MAX_BYTES_PER_CHARACTER,
      {
        error: 'must not decompose into much longer text',
        params: { code: 'too_long' satisfies FieldErrorCode },
        when: ({ issues }) => issues.length === 0,
      },
    );
}

export const nameSchema = createRequiredTextSchema(120);

export const phoneInputSchema = createTextSchema(40);

export const searchQuerySchema = createTextSchema(100).overwrite(query =>
  query.replace(/\p{Default_Ignorable_Code_Point}/gu, '').trim(),
);

/** The sort key of a cursor over a text column. */
export const textSortKeySchema = z
  .string()
  .refine(text => !UNSTORABLE_CHARACTER.test(text));

export const localeSchema = z.enum(['en', 'ar']).meta({ id: 'Locale' });

export type Locale = z.output<typeof localeSchema>;

export const countrySchema = z
  .string()
  .length(2)
  .toUpperCase()
  .refine(
    (country): boolean => isSupportedCountry(country),
    'must be an ISO 3166-1 alpha-2 code',
  );

function hasSupportedYear(value: string): boolean {
  return value >= '1900' && value < '2200';
}

export const dateSchema = z.iso
  .date()
  .refine(hasSupportedYear, 'year must be between 1900 and 2199');

export const monthSchema = z
  .string()
  .max(7)
  .regex(/^\d{4}-(0[1-9]|1[0-2])$/, 'must be YYYY-MM')
  .refine(hasSupportedYear, 'year must be between 1900 and 2199');

/** Accepts any offset and yields the instant in UTC, so that instants compare as strings. */
export const instantSchema = z.iso
  .datetime({ offset: true, abort: true })
  .max(40)
  .overwrite(value => new Date(value).toISOString())
  .refine(hasSupportedYear, 'year must be between 1900 and 2199');

/** A decimal string that is not negative. Services scale it with `parseAmountField`. */
export const amountInputSchema = z
  .string()
  .max(30)
  .trim()
  .overwrite(normalizeDigits)
  .regex(
    /^\d{1,12}(\.\d{1,6})?$/,
    'must be a decimal string with at most 12 integer digits',
  );

export const positiveAmountInputSchema = amountInputSchema.refine(
  amount => Number(amount) !== 0,
  {
    error: 'must be greater than 0',
    params: { code: 'not_positive' satisfies FieldErrorCode },
  },
);

/** A decimal string with the organisation's number of fraction digits. */
export const amountSchema = z.string().regex(/^-?\d+(\.\d+)?$/);
