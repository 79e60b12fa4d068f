import { normalizeDigits } from './digits';

const COMBINING_MARKS =
  /[\u0300-\u036f]|[\u0610-\u061a]|[\u064b-\u065f]|\u0670/g;
const SEPARATORS = /[\s\u0085\u0640\u2010-\u2015\u2212+().,'’`-]/g;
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
    .replace(LETTER_VARIANTS, letter => BASE_LETTERS[letter] ?? letter);
}

export function listWordKeys(query: string): string[] {
  return query.split(/\s+/).map(buildSearchKey);
}
