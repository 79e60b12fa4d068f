import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { managedNonce, randomBytes } from '@noble/ciphers/utils.js';
import { fromByteArray, toByteArray } from 'base64-js';
import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate';
import type { SecretStorage } from '../device/storage';

export interface CacheCipher {
  encryptValue(value: unknown): Promise<string>;
  /** Resolves to undefined when `ciphertext` was written under another key, as after a phone restore. */
  decryptValue(ciphertext: string): Promise<unknown>;
  deleteKey(): Promise<void>;
}

async function readOrCreateKey(keyStorage: SecretStorage): Promise<Uint8Array> {
  const storedKey = await keyStorage.readSecret();
  if (storedKey) {
    return toByteArray(storedKey);
  }
  const key = randomBytes(32);
  await keyStorage.writeSecret(fromByteArray(key));
  return key;
}

/** Compresses and encrypts JSON values with a key that stays in the keychain. */
export function createCacheCipher(keyStorage: SecretStorage): CacheCipher {
  // Shared, so that simultaneous first writes do not each create a key.
  let keyPromise: Promise<Uint8Array> | undefined;
  // A polled response is usually unchanged, and compressing a busy day again would interrupt scrolling.
  let lastResult: { json: string; ciphertext: string } | undefined;

  async function createCipher() {
    keyPromise ??= readOrCreateKey(keyStorage);
    return managedNonce(xchacha20poly1305)(await keyPromise);
  }

  return {
    async encryptValue(value) {
      const cipher = await createCipher();
      const json = JSON.stringify(value);
      if (lastResult?.json !== json) {
        const ciphertext = fromByteArray(
          cipher.encrypt(deflateSync(strToU8(json))),
        );
        lastResult = { json, ciphertext };
      }
      return lastResult.ciphertext;
    },
    async decryptValue(ciphertext) {
      const cipher = await createCipher();
      try {
        return JSON.parse(
          strFromU8(inflateSync(cipher.decrypt(toByteArray(ciphertext)))),
        );
      } catch {
        return undefined;
      }
    },
    async deleteKey() {
      await keyStorage.deleteSecret();
      keyPromise = undefined;
      lastResult = undefined;
    },
  };
}
