// The whole patient list is stored page by page, so that it can be searched offline.
// `listPath` is `/organisations/{organisationId}/patients`.
import { selectCacheEntries } from '../../shared/redux/offlineCacheSlice';
import type { AppThunk } from '../../shared/redux/store';
import { listPhoneSpellings } from '../../utils/phone';
import { matchesSearch } from '../../utils/text';
import type {
  ListPatientsApiResponse as PatientPage,
  Patient,
} from '../api/generated';
import {
  readCacheEntry,
  writeCacheEntry,
  type CachedValue,
} from './cacheEntries';

const PAGE_SIZE = 100;
const MAX_PAGE_COUNT = 100;
const REFRESH_INTERVAL_MS = 60 * 60_000;

function getPageKey(listPath: string, pageIndex: number): string {
  return `${listPath}?page=${pageIndex}`;
}

function readPages(listPath: string): AppThunk<CachedValue<PatientPage>[]> {
  return async dispatch => {
    const pages: CachedValue<PatientPage>[] = [];
    while (pages.at(-1)?.value.nextCursor !== null) {
      const page = await dispatch(
        readCacheEntry<PatientPage>(getPageKey(listPath, pages.length)),
      );
      if (!page) {
        break;
      }
      pages.push(page);
    }
    return pages;
  };
}

/** Reads the records opened after `since`, which include patients added or edited since then. */
function readOpenedPatients(
  listPath: string,
  since: number,
): AppThunk<Patient[]> {
  return async (dispatch, getState) => {
    const recordKeyPattern = new RegExp(`^${listPath}/[^/]+$`);
    const entries = selectCacheEntries(getState()).filter(
      ({ key, savedAt }) => savedAt > since && recordKeyPattern.test(key),
    );
    const records = await Promise.all(
      entries.map(({ key }) => dispatch(readCacheEntry<Patient>(key))),
    );
    return records.flatMap(record => record?.value ?? []);
  };
}

export function refreshPatientDirectory(listPath: string): AppThunk {
  return async (dispatch, getState, { httpClient }) => {
    const userId = getState().session.account?.id;
    const completionKey = `${listPath}?complete`;
    const completion = await dispatch(readCacheEntry(completionKey));
    if (completion && Date.now() - completion.savedAt < REFRESH_INTERVAL_MS) {
      return;
    }
    let cursor: string | null | undefined;
    for (
      let pageIndex = 0;
      pageIndex < MAX_PAGE_COUNT && cursor !== null;
      pageIndex += 1
    ) {
      const page: PatientPage = (
        await httpClient.get<PatientPage>(listPath, {
          params: { cursor, limit: PAGE_SIZE },
        })
      ).data;
      await dispatch(
        writeCacheEntry(getPageKey(listPath, pageIndex), page, userId),
      );
      cursor = page.nextCursor;
    }
    await dispatch(writeCacheEntry(completionKey, true, userId));
  };
}

function matchesPatient(
  { name, fileNumber, phone }: Patient,
  query: string,
): boolean {
  return matchesSearch(
    [name, fileNumber, ...(phone ? listPhoneSpellings(phone) : [])].join(' '),
    query,
  );
}

export function searchPatientDirectory(
  listPath: string,
  query: string,
): AppThunk<CachedValue<PatientPage> | undefined> {
  return async dispatch => {
    const pages = await dispatch(readPages(listPath));
    const savedAt = pages.at(-1)?.savedAt;
    if (savedAt === undefined) {
      return undefined;
    }
    const patients = [
      ...pages.flatMap(page => page.value.items),
      ...(await dispatch(readOpenedPatients(listPath, savedAt))),
    ];
    const patientsById = new Map(
      patients.map(patient => [patient.id, patient]),
    );
    const items = [...patientsById.values()].filter(
      patient => !patient.archived && matchesPatient(patient, query),
    );
    // With part of the list missing, no match does not mean that the patient has no file.
    const isComplete = pages.at(-1)?.value.nextCursor === null;
    return items.length > 0 || isComplete
      ? { value: { items, nextCursor: null }, savedAt }
      : undefined;
  };
}
