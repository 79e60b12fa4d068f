import {
  entryStored,
  MAX_ENTRY_AGE_MS,
  selectCacheEntries,
} from '../../shared/redux/offlineCacheSlice';
import type { AppThunk } from '../../shared/redux/store';

export interface CachedValue<Value = unknown> {
  value: Value;
  savedAt: number;
}

/** `userId` is the user who made the request. Nothing is stored once they have signed out. */
export function writeCacheEntry(
  key: string,
  value: unknown,
  userId: string | undefined,
): AppThunk {
  return async (dispatch, getState, { cacheCipher }) => {
    const ciphertext = await cacheCipher.encryptValue(value);
    if (userId !== undefined && getState().session.account?.id === userId) {
      dispatch(entryStored({ key, savedAt: Date.now(), ciphertext }));
    }
  };
}

export function readCacheEntry<Value>(
  key: string,
): AppThunk<CachedValue<Value> | undefined> {
  return async (_dispatch, getState, { cacheCipher }) => {
    const entry = selectCacheEntries(getState()).find(
      candidate => candidate.key === key,
    );
    if (!entry || Date.now() - entry.savedAt >= MAX_ENTRY_AGE_MS) {
      return undefined;
    }
    const value = await cacheCipher.decryptValue(entry.ciphertext);
    return value === undefined
      ? undefined
      : { value: value as Value, savedAt: entry.savedAt };
  };
}
