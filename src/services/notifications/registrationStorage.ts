// Kept outside the store, because the background task runs without one.
import { v4 as generateUuid } from 'uuid';
import type { Locale } from '../api/generated';
import type { KeyValueStorage } from '../device/storage';

const REGISTRATION_KEY = 'pushRegistration';
const TOKEN_KEY = 'pushToken';

export interface Registration {
  deviceId: string;
  /** The position after the last notification that this phone has shown. */
  cursor: string;
  language: Locale;
}

let lastUpdate: Promise<unknown> = Promise.resolve();

export async function readRegistration(
  storage: KeyValueStorage,
): Promise<Registration | null> {
  return JSON.parse((await storage.getItem(REGISTRATION_KEY)) ?? 'null');
}

/** Returns the previous value. Updates run one at a time, as the long poll and a background fetch can overlap. */
export function updateRegistration(
  storage: KeyValueStorage,
  getNextValue: (previous: Registration | null) => Registration | null,
): Promise<Registration | null> {
  async function applyUpdate() {
    const previous = await readRegistration(storage);
    await storage.setItem(
      REGISTRATION_KEY,
      JSON.stringify(getNextValue(previous)),
    );
    return previous;
  }
  const update = lastUpdate.then(applyUpdate, applyUpdate);
  lastUpdate = update;
  return update;
}

/** Returns the random token that identifies this installation. */
export async function getPushToken(storage: KeyValueStorage): Promise<string> {
  const token = (await storage.getItem(TOKEN_KEY)) ?? generateUuid();
  await storage.setItem(TOKEN_KEY, token);
  return token;
}
