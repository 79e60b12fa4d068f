import { normalizeDigits } from './digits';

const COMBINING_MARKS =
  /[\u0300-\u036f]|[\u0610-\u061a]|[\u064b-\u065f]|\u0670/g;
const SEPARATORS = /[\s\u0085\u0640\u2010-\u2015\u2212+().,'’`-]/g;
// Unicode's Default_Ignorable_Code_Point class.
const IGNORABLE_CHARACTERS =
  /[\u00ad\u061c\u115f\u1160\u200b-\u200f\u202a-\u202e\u2060-\u206f\u3164\ufeff\uffa0\ufff0-\ufff8]|[\u17b4-\u17b5]|[\u180b-\u180f]|[\ufe00-\ufe0f]|[\u{1bca0}-\u{1bca3}\u{1d173}-\u{1d17a}\u{e0000}-\u{e0fff}]/gu;
const BASE_LETTERS: Record<string, string> = {
  ى: 'ي',
  ی: 'ي',
  ة: 'ه',
  ک: 'ك',
  ٱ: 'ا',
  ı: 'i',
  ø: 'o',
  ł: 'l',
  đ: 'd',
};
const LETTER_VARIANTS = new RegExp(Object.keys(BASE_LETTERS).join('|'), 'g');

/** Equal for two spellings of one name. It must agree with the server's SQL function `build_search_key`. */
export function buildSearchKey(text: string): string {
  return normalizeDigits(text.normalize('NFKD').toLowerCase())
    .replace(COMBINING_MARKS, '')
    .replace(SEPARATORS, '')
    .replace(IGNORABLE_CHARACTERS, '')
    .replace(LETTER_VARIANTS, letter => BASE_LETTERS[letter] ?? letter);
}

export function listWordKeys(query: string): string[] {
  return query.split(/\s+/).map(buildSearchKey);
}
