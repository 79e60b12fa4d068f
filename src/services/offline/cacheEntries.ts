import {
  entryStored,
  MAX_ENTRY_AGE_MS,
  selectCacheEntries,
} from '../../shared/redux/offlineCacheSlice';
import type { AppThunk } from '../../shared/redux/store';
import { getRowKey } from './cacheStorage';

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
  return async (dispatch, getState, { cacheCipher, device }) => {
    const isSignedIn = () =>
      userId !== undefined && getState().session.account?.id === userId;
    if (!isSignedIn()) {
      return;
    }
    const ciphertext = await cacheCipher.encryptValue(value);
    const entry = {
      key,
      savedAt: Date.now(),
      ciphertextLength: ciphertext.length,
    };
    await device.storage.setItem(getRowKey(entry), ciphertext);
    if (isSignedIn()) {
      dispatch(entryStored(entry));
    } else {
      await device.storage.removeItem(getRowKey(entry));
    }
  };
}

export function readCacheEntry<Value>(
  key: string,
): AppThunk<CachedValue<Value> | undefined> {
  return async (_dispatch, getState, { cacheCipher, device }) => {
    const entry = selectCacheEntries(getState()).find(
      candidate => candidate.key === key,
    );
    if (!entry || Date.now() - entry.savedAt >= MAX_ENTRY_AGE_MS) {
      return undefined;
    }
    const ciphertext = await device.storage.getItem(getRowKey(entry));
    if (ciphertext === null) {
      return undefined;
    }
    const value = await cacheCipher.decryptValue(ciphertext);
    return value === undefined
      ? undefined
      : { value: value as Value, savedAt: entry.savedAt };
  };
}
