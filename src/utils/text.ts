import { normalizeDigits } from './digits';
import { getLayoutDirection } from './language/i18n';

const TITLE_PREFIX = /^(dr|prof|د|دكتور|دكتورة)[./]?$/i;

function isRtl(): boolean {
  return getLayoutDirection() === 'rtl';
}

/** Keeps a phone number or a signed amount in its own order inside right-to-left text. */
export function isolateLtr(text: string): string {
  return isRtl() ? `\u2066${text}\u2069` : text;
}

/** Joins the non-empty parts with a dot. Each part keeps its own direction. */
export function joinDetails(
  ...parts: (string | null | undefined | false)[]
): string {
  const directionMark = isRtl() ? '\u200f' : '\u200e';
  const presentParts = parts.filter(Boolean);
  const hasMixedDirections =
    isRtl() || /[\u0600-\u06ff]/.test(presentParts.join(''));
  return presentParts.join(hasMixedDirections ? `${directionMark} · ` : ' · ');
}

export function getInitials(name: string): string {
  const words = name
    .split(/\s+/)
    .filter(word => word && !TITLE_PREFIX.test(word));
  const initials = words.map(word => [...word][0]?.toUpperCase());
  // Two Arabic initials would join and read as a word.
  return initials.slice(0, /[\u0600-\u06ff]/.test(name) ? 1 : 2).join('');
}

/** Shortens "Dr. Karim Adel" to "Dr. Karim", unless another of `allNames` would shorten to the same. */
export function shortenName(name: string, allNames: string[]): string {
  function getShortForm(fullName: string): string {
    const words = fullName.split(/\s+/);
    return words.slice(0, TITLE_PREFIX.test(words[0] ?? '') ? 2 : 1).join(' ');
  }
  const shortForm = getShortForm(name);
  return allNames.filter(other => getShortForm(other) === shortForm).length > 1
    ? name
    : shortForm;
}

function normalizeSearchText(text: string): string {
  return normalizeDigits(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|[\u064b-\u065f]|[\u0640+().,'’-]/g, '')
    .replace(/[ىی]/g, 'ي')
    .replace(/ة/g, 'ه');
}

/** Returns whether every word of `query` occurs in `text`, whatever the case, accents or letter variants. */
export function matchesSearch(text: string, query: string): boolean {
  const searchText = normalizeSearchText(text);
  return normalizeSearchText(query)
    .split(/\s+/)
    .every(word => searchText.includes(word));
}
