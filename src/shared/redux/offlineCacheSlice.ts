import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const MAX_ENTRY_AGE_MS = 8 * 24 * 60 * 60_000;
// This also bounds the list of entries, which is one AsyncStorage row; Android cannot read a row over about 2 MB.
export const MAX_CACHE_LENGTH = 1_500_000;
const ENTRY_OVERHEAD_LENGTH = 70;

export interface CacheEntry {
  /** Starts with the request's path. It is stored in clear, so it holds only ids and dates. */
  key: string;
  savedAt: number;
  ciphertextLength: number;
}

/** `entries` is ordered from the newest to the oldest. */
const initialState: { entries: CacheEntry[] } = { entries: [] };

function keepWithinSizeLimit(entries: CacheEntry[]): CacheEntry[] {
  let totalLength = 0;
  return entries.filter(({ key, ciphertextLength }) => {
    totalLength += key.length + ciphertextLength + ENTRY_OVERHEAD_LENGTH;
    return totalLength <= MAX_CACHE_LENGTH;
  });
}

export const offlineCacheSlice = createSlice({
  name: 'offlineCache',
  initialState,
  reducers: {
    entryStored(state, { payload: entry }: PayloadAction<CacheEntry>) {
      state.entries = keepWithinSizeLimit([
        entry,
        ...state.entries.filter(({ key }) => key !== entry.key),
      ]);
    },
    entriesRemoved(
      state,
      { payload }: PayloadAction<{ keyPrefix: string; savedBefore?: number }>,
    ) {
      const { keyPrefix, savedBefore = Infinity } = payload;
      state.entries = state.entries.filter(
        ({ key, savedAt }) =>
          !(key.startsWith(keyPrefix) && savedAt < savedBefore),
      );
    },
    expiredEntriesRemoved(state, { payload }: PayloadAction<{ now: number }>) {
      state.entries = state.entries.filter(
        ({ savedAt }) => payload.now - savedAt < MAX_ENTRY_AGE_MS,
      );
    },
    cacheCleared: () => initialState,
  },
  selectors: {
    selectCacheEntries: state => state.entries,
  },
});

export const {
  entryStored,
  entriesRemoved,
  expiredEntriesRemoved,
  cacheCleared,
} = offlineCacheSlice.actions;
export const { selectCacheEntries } = offlineCacheSlice.selectors;
