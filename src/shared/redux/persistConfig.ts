import type { PersistedState } from 'redux-persist';
import type { KeyValueStorage } from '../../services/device/storage';
import { getRowKey } from '../../services/offline/cacheStorage';
import { cartsSlice } from './cartsSlice';
import { offlineCacheSlice, type CacheEntry } from './offlineCacheSlice';
import { preferencesSlice } from './preferencesSlice';
import { sessionSlice } from './sessionSlice';

type StateWithEntries<Entry> = NonNullable<PersistedState> & {
  offlineCache: { entries: Entry[] };
};

type Version1State = StateWithEntries<{
  key: string;
  savedAt: number;
  ciphertext: string;
}>;

/** Moves the offline cache's ciphertexts from the state to their own rows. */
async function migrateToVersion2(
  state: Version1State,
  storage: KeyValueStorage,
): Promise<StateWithEntries<CacheEntry>> {
  const { entries } = state.offlineCache;
  // A row that fails to save is a cache miss, whereas a rejection would sign the user out.
  await Promise.allSettled(
    entries.map(entry => storage.setItem(getRowKey(entry), entry.ciphertext)),
  );
  return {
    ...state,
    offlineCache: {
      entries: entries.map(({ ciphertext, ...entry }) => ({
        ...entry,
        ciphertextLength: ciphertext.length,
      })),
    },
  };
}

export function createPersistConfig(storage: KeyValueStorage) {
  return {
    key: 'root',
    version: 2,
    storage,
    whitelist: [
      cartsSlice.name,
      offlineCacheSlice.name,
      preferencesSlice.name,
      sessionSlice.name,
    ],
    // The default timeout would start the app signed out when storage is slow.
    timeout: 0,
    migrate: async (state: PersistedState): Promise<PersistedState> =>
      state?._persist.version === 1
        ? migrateToVersion2(state as Version1State, storage)
        : state,
  };
}
