// Each entry's ciphertext is a storage row of its own, so that storing one response does not rewrite the others.
import { createListenerMiddleware, type Middleware } from '@reduxjs/toolkit';
import {
  selectCacheEntries,
  type CacheEntry,
} from '../../shared/redux/offlineCacheSlice';
import type { KeyValueStorage } from '../device/storage';

const ROW_KEY_PREFIX = 'offlineCache:';

interface CacheState {
  offlineCache: { entries: CacheEntry[] };
}

/** Includes `savedAt`, so that an entry whose row failed to save cannot read an older row as new. */
export function getRowKey({
  key,
  savedAt,
}: Pick<CacheEntry, 'key' | 'savedAt'>): string {
  return `${ROW_KEY_PREFIX}${savedAt}:${key}`;
}

/** Deletes the rows that no entry refers to, after each change of the entries. */
export function createRowCleanupMiddleware(
  storage: KeyValueStorage,
): Middleware {
  const listeners = createListenerMiddleware<CacheState>();
  listeners.startListening({
    predicate: (_action, state, previousState) =>
      selectCacheEntries(state) !== selectCacheEntries(previousState),
    async effect(_action, { getState }) {
      const storedKeys = await storage.getAllKeys();
      const usedKeys = new Set(selectCacheEntries(getState()).map(getRowKey));
      await Promise.all(
        storedKeys
          .filter(key => key.startsWith(ROW_KEY_PREFIX) && !usedKeys.has(key))
          .map(key => storage.removeItem(key)),
      );
    },
  });
  return listeners.middleware;
}
