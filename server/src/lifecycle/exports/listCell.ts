// A list of texts in one spreadsheet cell, such as a patient's allergies.

const EMPTY_LIST =
  /^(none( known)?|no( known)?( drug)?( allergies)?|nil|nkd?a|false|0|aucune?( allergie)?( connue)?|non|n[ée]ant|ras|لا|لا ?[يت]وجد( حساسية)?|لا شيء|بدون)\.?$/i;
const SEPARATOR_OR_QUOTE = /[,;،؛|\n"]/;
const ENTRY = /\s*(?:"((?:[^"]|"")+)"(?=\s*(?:[,;،؛|\n]|$))|([^,;،؛|\n]+))/g;

export function formatListCell(entries: string[]): string {
  const quotedEntries = entries.map(entry =>
    SEPARATOR_OR_QUOTE.test(entry) || EMPTY_LIST.test(entry)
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
