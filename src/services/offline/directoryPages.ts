import type {
  ClinicCopy,
  CopyParts,
} from '../../shared/redux/offlineCopiesSlice';
import type { AppThunk } from '../../shared/redux/store';
import type {
  ListPatientsApiArg,
  ListPatientsApiResponse,
} from '../api/generated';
import { readPart } from './copyParts';
import {
  searchDirectory,
  sortDirectory,
  type SearchablePatient,
} from './searchDirectory';

const DEFAULT_PAGE_SIZE = 100;
const OFFSET_CURSOR = /^offset:(\d+)$/;

const sortedDirectories = new WeakMap<CopyParts, SearchablePatient[]>();

/** The cursor of a page that the copy has answered. */
export function buildOffsetCursor(offset: number): string {
  return `offset:${offset}`;
}

function readSortedDirectory(
  copy: ClinicCopy,
): AppThunk<SearchablePatient[] | undefined> {
  return async dispatch => {
    if (!sortedDirectories.has(copy.directory)) {
      const chunks = await Promise.all(
        Object.values(copy.directory).map(part =>
          dispatch(readPart<SearchablePatient[]>(copy, part)),
        ),
      );
      if (chunks.every(chunk => chunk !== undefined)) {
        sortedDirectories.set(copy.directory, sortDirectory(chunks.flat()));
      }
    }
    return sortedDirectories.get(copy.directory);
  };
}

/** Answers listPatients. Returns undefined for a cursor of the server, whose position is unknown. */
export function readDirectoryPage(
  copy: ClinicCopy,
  {
    query = '',
    status,
    cursor,
    limit = DEFAULT_PAGE_SIZE,
  }: Partial<ListPatientsApiArg>,
): AppThunk<ListPatientsApiResponse | undefined> {
  return async dispatch => {
    const offset = cursor ? OFFSET_CURSOR.exec(cursor)?.[1] : 0;
    const patients = await dispatch(readSortedDirectory(copy));
    if (!patients || offset === undefined) {
      return undefined;
    }
    const matches = searchDirectory(patients, query).filter(
      patient => patient.archived === (status === 'archived'),
    );
    // With part of the list missing, no match does not mean that the patient has no file.
    if (matches.length === 0 && !copy.isDirectoryComplete) {
      return undefined;
    }
    const endOffset = Number(offset) + limit;
    return {
      items: matches.slice(Number(offset), endOffset),
      nextCursor:
        endOffset < matches.length ? buildOffsetCursor(endOffset) : null,
    };
  };
}
