// The rules of the server's listPatients. e2e/offlineSearch.spec.ts compares the two.
import { normalizeDigits } from '../../utils/digits';
import { buildSearchKey, listWordKeys } from '../../utils/searchKey';
import type { DirectoryPatient } from '../api/generated';

type StoredPatient = Omit<DirectoryPatient, 'nationalPhone'>;

export interface SearchablePatient extends StoredPatient {
  /** Equals the server's `search_text` column. It is stored, so that a search normalises only its query. */
  searchText: string;
}

export function buildSearchText(
  { name, fileNumber, formerFileNumbers }: StoredPatient,
  phoneKeys: string[],
): string {
  const texts = [name].concat(fileNumber ?? [], formerFileNumbers ?? []);
  return [...texts.map(buildSearchKey), ...phoneKeys].join(' ');
}

export function convertToSearchable({
  nationalPhone,
  ...patient
}: DirectoryPatient): SearchablePatient {
  const phoneKeys = patient.phone
    ? [patient.phone.replace('+', '00'), nationalPhone ?? '']
    : [];
  return {
    ...patient,
    // Most patients have none, and undefined is not stored.
    formerFileNumbers: patient.formerFileNumbers ?? undefined,
    searchText: buildSearchText(patient, phoneKeys),
  };
}

/** Orders by code unit, as the server's "C" collation does; `localeCompare` would not. */
export function compareText(first: string, second: string): number {
  return first < second ? -1 : Number(first > second);
}

export function sortDirectory(
  patients: SearchablePatient[],
): SearchablePatient[] {
  return [...patients].sort(
    (first, second) =>
      compareText(first.searchText, second.searchText) ||
      compareText(first.id, second.id),
  );
}

/** Lists first the names that start with `query` and the file number that equals it, and then the other matches. */
export function searchDirectory(
  sortedPatients: SearchablePatient[],
  query: string,
): SearchablePatient[] {
  const prefix = buildSearchKey(query);
  const wordKeys = listWordKeys(query);
  const fileNumber = normalizeDigits(query.trim());
  const fileNumbers = /\d/.test(fileNumber)
    ? [fileNumber, fileNumber.toUpperCase()]
    : [];

  const firstMatches: SearchablePatient[] = [];
  const otherMatches: SearchablePatient[] = [];
  for (const patient of sortedPatients) {
    const { searchText } = patient;
    if (
      searchText.startsWith(prefix) ||
      fileNumbers.includes(patient.fileNumber ?? '') ||
      patient.formerFileNumbers?.some(number => fileNumbers.includes(number))
    ) {
      firstMatches.push(patient);
    } else if (wordKeys.every(key => searchText.includes(key))) {
      otherMatches.push(patient);
    }
  }
  return firstMatches.concat(otherMatches);
}
