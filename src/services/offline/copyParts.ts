import { CanceledError } from 'axios';
import {
  copyRemoved,
  copyStored,
  selectClinicCopy,
  type ClinicCopy,
  type CopyPart,
} from '../../shared/redux/offlineCopiesSlice';
import type { AppThunk, RootState } from '../../shared/redux/store';
import { generateRowKey } from './cacheStorage';

export interface PartChanges<Content = unknown> {
  changedParts: { key: string; digest?: string; content: Content }[];
  removedKeys: string[];
}

// A part never changes, and its decrypted content is released when the state drops it.
const decryptedContents = new WeakMap<CopyPart, unknown>();

function isCurrentCopy(state: RootState, copy: ClinicCopy): boolean {
  return selectClinicCopy(state, copy.clinicId) === copy;
}

/** Ends a synchronisation whose copy was removed meanwhile, as by a sign-out or a change of role. */
export function assertCurrentCopy(state: RootState, copy: ClinicCopy): void {
  if (!isCurrentCopy(state, copy)) {
    throw new CanceledError(
      `the copy of clinic ${copy.clinicId} was replaced during its synchronisation`,
    );
  }
}

export function isDecrypted(part: CopyPart): boolean {
  return decryptedContents.has(part);
}

/** An unreadable row removes the whole copy, because the server would not send its content again otherwise. */
export function readPart<Content>(
  copy: ClinicCopy,
  part: CopyPart | undefined,
): AppThunk<Content | undefined> {
  return async (dispatch, getState, { cacheCipher, device }) => {
    if (!part) {
      return undefined;
    }
    if (!isDecrypted(part)) {
      const ciphertext = await device.storage.getItem(part.rowKey);
      const content =
        ciphertext && (await cacheCipher.decryptValue(ciphertext));
      if (content) {
        decryptedContents.set(part, content);
      } else if (isCurrentCopy(getState(), copy)) {
        dispatch(copyRemoved({ clinicId: copy.clinicId }));
      }
    }
    return decryptedContents.get(part) as Content | undefined;
  };
}

/** Applies `changes` to one collection, together with `fields` or not at all. Returns the new copy. */
export function updateParts(
  copy: ClinicCopy,
  collection: 'days' | 'patients' | 'directory',
  { changedParts, removedKeys }: PartChanges,
  fields: Partial<ClinicCopy> = {},
): AppThunk<ClinicCopy> {
  return async (dispatch, getState, { cacheCipher, device: { storage } }) => {
    const parts = { ...copy[collection] };
    for (const key of removedKeys) {
      delete parts[key];
    }
    const newRowKeys: string[] = [];
    try {
      for (const { key, digest, content } of changedParts) {
        assertCurrentCopy(getState(), copy);
        const rowKey = generateRowKey();
        await storage.setItem(rowKey, await cacheCipher.encryptValue(content));
        newRowKeys.push(rowKey);
        parts[key] = { rowKey, digest };
      }
      assertCurrentCopy(getState(), copy);
    } catch (error) {
      await Promise.all(newRowKeys.map(rowKey => storage.removeItem(rowKey)));
      throw error;
    }
    const newCopy = { ...copy, ...fields, [collection]: parts };
    dispatch(copyStored(newCopy));
    return newCopy;
  };
}
