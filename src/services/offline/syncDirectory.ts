// The directory is stored in chunks of adjacent ids. A change rewrites one chunk, and
// no row approaches AsyncStorage's limit of 2 MB on Android, whatever the clinic's size.
import type { AxiosRequestConfig } from 'axios';
import type { ClinicCopy } from '../../shared/redux/offlineCopiesSlice';
import type { AppThunk } from '../../shared/redux/store';
import { buildApiPath } from '../api/buildApiPath';
import type { DirectoryPage } from '../api/generated';
import { listOpenedPatientIds, listPatientRemovals } from './cachedResponses';
import { readPart, updateParts, type PartChanges } from './copyParts';
import {
  compareText,
  convertToSearchable,
  type SearchablePatient,
} from './searchDirectory';

const MAX_CHUNK_SIZE = 500;
const FIRST_LOWER_BOUND = '';

type Chunks = PartChanges<SearchablePatient[]>['changedParts'];

/** Halves `patients`, which are ordered by id, until each chunk fits. */
function splitChunk(lowerBound: string, patients: SearchablePatient[]): Chunks {
  const middleIndex = Math.floor(patients.length / 2);
  const middlePatient = patients[middleIndex];
  if (!middlePatient || patients.length <= MAX_CHUNK_SIZE) {
    return [{ key: lowerBound, content: patients }];
  }
  return [
    ...splitChunk(lowerBound, patients.slice(0, middleIndex)),
    ...splitChunk(middlePatient.id, patients.slice(middleIndex)),
  ];
}

function buildChangedChunks(
  copy: ClinicCopy,
  page: DirectoryPage,
): AppThunk<Chunks> {
  return async dispatch => {
    const parts = page.isReset ? {} : copy.directory;
    const lowerBounds = [
      ...new Set([FIRST_LOWER_BOUND, ...Object.keys(parts)]),
    ].sort();
    const changedIds = new Set([
      ...page.patients.map(({ id }) => id),
      ...page.deletedIds,
    ]);
    const chunks: Chunks = [];
    for (const [index, lowerBound] of lowerBounds.entries()) {
      const upperBound = lowerBounds[index + 1];
      const isInChunk = (id: string) =>
        id >= lowerBound && (upperBound === undefined || id < upperBound);
      if (![...changedIds].some(isInChunk)) {
        continue;
      }
      const storedPatients = await dispatch(
        readPart<SearchablePatient[]>(copy, parts[lowerBound]),
      );
      const patients = [
        ...(storedPatients ?? []).filter(({ id }) => !changedIds.has(id)),
        ...page.patients
          .filter(({ id }) => isInChunk(id))
          .map(convertToSearchable),
      ].sort((first, second) => compareText(first.id, second.id));
      chunks.push(...splitChunk(lowerBound, patients));
    }
    return chunks;
  };
}

function storeDirectoryPage(
  copy: ClinicCopy,
  page: DirectoryPage,
): AppThunk<ClinicCopy> {
  return async (dispatch, getState) => {
    const { isReset, deletedIds, hasNextPage } = page;
    if (deletedIds.length > 0) {
      const openedIds = listOpenedPatientIds(getState(), copy.clinicId).filter(
        id => deletedIds.includes(id),
      );
      listPatientRemovals(copy.clinicId, openedIds).forEach(action =>
        dispatch(action),
      );
    }
    const changes = {
      changedParts: await dispatch(buildChangedChunks(copy, page)),
      removedKeys: isReset ? Object.keys(copy.directory) : [],
    };
    return dispatch(
      updateParts(copy, 'directory', changes, {
        directoryCursor: page.cursor,
        isDirectoryComplete: !hasNextPage,
      }),
    );
  };
}

/** Stores each page with its cursor, so that an interrupted download resumes. Returns the new copy. */
export function syncDirectory(
  startCopy: ClinicCopy,
  config: AxiosRequestConfig,
): AppThunk<ClinicCopy> {
  return async (dispatch, _getState, { httpClient }) => {
    let copy = startCopy;
    do {
      const path = buildApiPath('getPatientDirectory', {
        organisationId: copy.clinicId,
        cursor: copy.directoryCursor,
      });
      const { data: page } = await httpClient.get<DirectoryPage>(path, config);
      copy = await dispatch(storeDirectoryPage(copy, page));
    } while (!copy.isDirectoryComplete);
    return copy;
  };
}
