// A list of texts in one spreadsheet cell, such as a patient's allergies.

import type { Locale } from '../../shared/schemas.js';

function buildAnswerPattern(answers: string[]): RegExp {
  return new RegExp(`^(${answers.join('|')})\\.?$`, 'i');
}

const EMPTY_LIST = buildAnswerPattern([
  'none( known)?',
  'no( known)?( drug)?( allerg(y|ies))?',
  'n',
  'nil',
  'nkd?a',
  'false',
  '0',
  'aucune?( allergie)?( connue)?',
  'non',
  'faux',
  'n[ée]ant',
  'ras',
  'لا',
  'لأ',
  'لا ?[يت]وجد( حساسي[ةه])?',
  'لا ?ش[يى]ء',
  'بدون',
  '(م|ما ?)فيش( حساسي[ةه])?',
  'ما ?في',
]);
/** The words for "yes", which report an entry without naming it, by the language of the placeholder entry. */
const AFFIRMATIONS: [Locale, RegExp][] = [
  [
    'en',
    buildAnswerPattern([
      'yes',
      'y',
      'true',
      '1',
      'x',
      'positive',
      'oui',
      'vrai',
    ]),
  ],
  ['ar', buildAnswerPattern(['نعم', '[اأ]يو[ةها]', '[يت]وجد( حساسي[ةه])?'])],
];
const SEPARATOR_OR_QUOTE = /[,;،؛|\n"]/;
const ENTRY = /\s*(?:"((?:[^"]|"")+)"(?=\s*(?:[,;،؛|\n]|$))|([^,;،؛|\n]+))/g;

/** Returns undefined unless `text` only says "yes". */
export function findAffirmationLocale(text: string): Locale | undefined {
  return AFFIRMATIONS.find(([, pattern]) => pattern.test(text))?.[0];
}

export function formatListCell(entries: string[]): string {
  const quotedEntries = entries.map(entry =>
    SEPARATOR_OR_QUOTE.test(entry) ||
    EMPTY_LIST.test(entry) ||
    findAffirmationLocale(entry)
      ? `"${entry.replaceAll('"', '""')}"`
      : entry,
  );
  return quotedEntries.join('; ') || 'None';
}

export function parseListCell(text: string): string[] {
  if (EMPTY_LIST.test(text)) {
    return [];
  }
  return Array.from(
    text.matchAll(ENTRY),
    ([, quotedEntry, plainEntry = '']) =>
      quotedEntry?.replaceAll('""', '"') ?? plainEntry.trim(),
  ).filter(Boolean);
}
