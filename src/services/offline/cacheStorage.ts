// Each ciphertext is a storage row of its own, so that storing one does not rewrite the others.
// A row is written before the persisted state refers to it, and deleted after that state no longer does.
import { createListenerMiddleware, type Middleware } from '@reduxjs/toolkit';
import { REHYDRATE } from 'redux-persist';
import { v4 as generateUuid } from 'uuid';
import type { CacheEntry } from '../../shared/redux/offlineCacheSlice';
import type { ClinicCopy } from '../../shared/redux/offlineCopiesSlice';
import type { KeyValueStorage } from '../device/storage';

const ROW_KEY_PREFIX = 'offlineCache:';

interface CacheState {
  offlineCache: { entries: CacheEntry[] };
  offlineCopies: Record<string, ClinicCopy>;
}

/** Includes `savedAt`, so that a new response does not overwrite the row of the entry that it replaces. */
export function getRowKey({
  key,
  savedAt,
}: Pick<CacheEntry, 'key' | 'savedAt'>): string {
  return `${ROW_KEY_PREFIX}${savedAt}:${key}`;
}

export function generateRowKey(): string {
  return ROW_KEY_PREFIX + generateUuid();
}

function listUsedRowKeys({
  offlineCache,
  offlineCopies,
}: CacheState): string[] {
  const parts = Object.values(offlineCopies)
    .flatMap(copy => [copy.days, copy.patients, copy.directory])
    .flatMap(partsByKey => Object.values(partsByKey));
  return [
    ...offlineCache.entries.map(getRowKey),
    ...parts.map(part => part.rowKey),
  ];
}

function filterUnusedRowKeys(keys: string[], state: CacheState): string[] {
  const usedKeys = new Set(listUsedRowKeys(state));
  return keys.filter(
    key => key.startsWith(ROW_KEY_PREFIX) && !usedKeys.has(key),
  );
}

/** Deletes the rows that the state stops referring to and, at launch, those that an interrupted write left. */
export function createRowCleanupMiddleware(
  storage: KeyValueStorage,
  flushStorage: () => Promise<unknown>,
): Middleware {
  async function deleteUnusedRows(keys: string[], state: CacheState) {
    await Promise.all(
      filterUnusedRowKeys(keys, state).map(key => storage.removeItem(key)),
    );
  }

  const listeners = createListenerMiddleware<CacheState>();
  listeners.startListening({
    type: REHYDRATE,
    async effect(_action, { getState }) {
      const storedKeys = await storage.getAllKeys();
      await flushStorage();
      await deleteUnusedRows(storedKeys, getState());
    },
  });
  listeners.startListening({
    predicate: (_action, state, previousState) =>
      state.offlineCache !== previousState.offlineCache ||
      state.offlineCopies !== previousState.offlineCopies,
    async effect(_action, { getState, getOriginalState }) {
      const releasedKeys = filterUnusedRowKeys(
        listUsedRowKeys(getOriginalState()),
        getState(),
      );
      if (releasedKeys.length > 0) {
        await flushStorage();
        await deleteUnusedRows(releasedKeys, getState());
      }
    },
  });
  return listeners.middleware;
}
