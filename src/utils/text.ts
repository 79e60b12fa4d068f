import { getLayoutDirection } from './language/i18n';
import { buildSearchKey, listWordKeys } from './searchKey';

const ARABIC_LETTER = /[\u0600-\u06ff]/;
const TITLE_PREFIX = /^(dr|prof|أ|د|أ\.د|(ال)?دكتورة?)[./]?$/i;
const COMPOUND_NAME_PREFIX =
  /^(abd([eu]l)?|abo?u|[ae]l|bin|عبد|[أا]بو|آل|بن)$/i;
const COMPOUND_NAME_SUFFIX = /^(الدين|الله)$/;

function isRtl(): boolean {
  return getLayoutDirection() === 'rtl';
}

/** Returns the direction of the first Arabic or Latin letter of `text`. */
export function getTextDirection(text: string): 'ltr' | 'rtl' {
  const [firstLetter = ''] = /[a-z\u0621-\u064a]/i.exec(text) ?? [];
  return ARABIC_LETTER.test(firstLetter) ? 'rtl' : 'ltr';
}

/** Keeps a phone number or a signed amount in its own order inside right-to-left text. */
export function isolateLtr(text: string): string {
  return isRtl() ? `\u2066${text}\u2069` : text;
}

/** Returns whether `text` has only the other language's script. A direction mark, as `joinDetails` adds, counts as a letter. */
export function isForeignText(text: string): boolean {
  const hasArabic = ARABIC_LETTER.test(text) || text.includes('\u200f');
  const hasLatin = /[a-z]/i.test(text) || text.includes('\u200e');
  return isRtl() ? hasLatin && !hasArabic : hasArabic && !hasLatin;
}

/**
 * Isolates text in the other language's script when a digit or punctuation at one
 * end would move to the wrong side, as in "12 El Nasr Street" on an Arabic screen.
 * A line break ends an isolate, so each line gets its own.
 */
export function isolateForeignText(text: string): string {
  return text.replace(/.+/g, line =>
    isForeignText(line) && /^\d|[.!?]$/.test(line)
      ? `\u2068${line}\u2069`
      : line,
  );
}

/** Joins the non-empty parts with a dot, in the reading order of the app's language. */
export function joinDetails(
  ...parts: (string | null | undefined | false)[]
): string {
  const texts = parts.flatMap(part => (part ? isolateForeignText(part) : []));
  if (isRtl()) {
    return texts.join('\u200f · ');
  }
  return texts.join(ARABIC_LETTER.test(texts.join()) ? '\u200e · ' : ' · ');
}

export function getInitials(name: string): string {
  const words = name
    .split(/\s+/)
    .filter(word => word && !TITLE_PREFIX.test(word));
  const initials = words.map(word => [...word][0]?.toUpperCase());
  // Two Arabic initials would join and read as a word.
  return initials.slice(0, ARABIC_LETTER.test(name) ? 1 : 2).join('');
}

/** Splits a name into the parts that can stand alone: a title stays with the first, and "عبد الرحمن" is one. */
function splitName(name: string): string[] {
  const words = name.trim().split(/\s+/);
  const parts: string[] = [];
  for (const [index, word] of words.entries()) {
    const previousWord = words[index - 1];
    const isContinuation =
      previousWord !== undefined &&
      (TITLE_PREFIX.test(previousWord) ||
        COMPOUND_NAME_PREFIX.test(previousWord) ||
        COMPOUND_NAME_SUFFIX.test(word));
    parts.push(isContinuation ? `${parts.pop()} ${word}` : word);
  }
  return parts;
}

/** Shortens "Dr. Karim Adel Fahmy" to "Dr. Karim", or to as many parts as tell it from the rest of `allNames`. */
export function shortenName(name: string, allNames: string[]): string {
  const parts = splitName(name);
  let similarNames = allNames.filter(other => other !== name).map(splitName);
  for (const [index, part] of parts.entries()) {
    similarNames = similarNames.filter(other => other[index] === part);
    if (similarNames.length === 0) {
      return parts.slice(0, index + 1).join(' ');
    }
  }
  return name;
}

/** Returns whether every word of `query` occurs in `text`, whatever the case, accents, spaces or letter variants. */
export function matchesSearch(text: string, query: string): boolean {
  const textKey = buildSearchKey(text);
  return listWordKeys(query).every(wordKey => textKey.includes(wordKey));
}
