import { normalizeDigits } from '../shared/digits.js';
import { empty, join, sql, type Sql } from './query.js';

export function splitSearchWords(query = ''): string[] {
  return query.split(/\s+/).filter(Boolean);
}

/** Returns the number in a query such as `#1042`. A longer number, or one with a leading zero, is a phone number. */
export function parseRecordNumber(query: string): string | undefined {
  return /^#?([1-9]\d{0,6})$/.exec(normalizeDigits(query))?.[1];
}

export function buildNormalizedQuery(query: string): Sql {
  return sql`normalize_search_text(${splitSearchWords(query).join(' ')})`;
}

/** Returns whether a trigram index can find `query`. */
export function hasTrigram(query: string): boolean {
  return /[\p{LC}\p{Lo}\p{Nd}]{3}/u.test(query);
}

/**
 * Returns `AND` conditions that match when every word of `query` occurs in
 * `searchColumn`, a column generated with `normalize_search_text`.
 */
export function buildSearchConditions(
  searchColumn: Sql,
  query: string | undefined,
): Sql {
  // The subquery normalises each word once instead of once per row.
  const conditions = splitSearchWords(query).map(
    word =>
      sql`AND strpos(${searchColumn}, (SELECT normalize_search_text(${word}))) > 0`,
  );
  return conditions.length > 0 ? join(conditions, ' ') : empty;
}
