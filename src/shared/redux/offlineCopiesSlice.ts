import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  cacheCleared,
  expiredEntriesRemoved,
  MAX_ENTRY_AGE_MS,
} from './offlineCacheSlice';

/** Refers to one encrypted storage row. */
export interface CopyPart {
  rowKey: string;
  /** The server's digest of the content. */
  digest?: string;
}

export type CopyParts = Record<string, CopyPart>;

/** The index of a clinic's synchronised data. It is stored in clear, so it holds only ids and dates. */
export interface ClinicCopy {
  clinicId: string;
  /** Every part was current at this time, in epoch milliseconds. */
  syncedAt: number;
  /** A `DaySchedule` for each date. */
  days: CopyParts;
  /** An `OfflinePatient[]` for each pair of characters that starts a patient's id. */
  patients: CopyParts;
  /** A `SearchablePatient[]` for each range of ids, by the range's lower bound. */
  directory: CopyParts;
  directoryCursor?: string;
  isDirectoryComplete: boolean;
}

/** By clinic id. */
const initialState: Record<string, ClinicCopy> = {};

export function createEmptyCopy(
  clinicId: string,
  syncedAt: number,
): ClinicCopy {
  return {
    clinicId,
    syncedAt,
    days: {},
    patients: {},
    directory: {},
    isDirectoryComplete: false,
  };
}

export const offlineCopiesSlice = createSlice({
  name: 'offlineCopies',
  initialState,
  reducers: {
    copyStored(state, { payload: copy }: PayloadAction<ClinicCopy>) {
      state[copy.clinicId] = copy;
    },
    copyRemoved(state, { payload }: PayloadAction<{ clinicId: string }>) {
      delete state[payload.clinicId];
    },
  },
  extraReducers: builder => {
    builder.addCase(cacheCleared, () => initialState);
    builder.addCase(expiredEntriesRemoved, (state, { payload }) => {
      for (const { clinicId, syncedAt } of Object.values(state)) {
        if (payload.now - syncedAt >= MAX_ENTRY_AGE_MS) {
          delete state[clinicId];
        }
      }
    });
  },
  selectors: {
    selectClinicCopy: (state, clinicId: string) => state[clinicId],
  },
});

export const { copyStored, copyRemoved } = offlineCopiesSlice.actions;
export const { selectClinicCopy } = offlineCopiesSlice.selectors;
