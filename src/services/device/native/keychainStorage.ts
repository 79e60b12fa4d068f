import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { SecretStorage } from '../storage';

export function createKeychainStorage(service: string): SecretStorage {
  // Every request reads the token, and a keychain read takes milliseconds.
  let cachedSecret: string | null | undefined;

  return {
    async readSecret() {
      if (cachedSecret === undefined) {
        const credentials = await getGenericPassword({ service });
        cachedSecret = credentials ? credentials.password : null;
      }
      return cachedSecret;
    },
    async writeSecret(secret) {
      const result = await setGenericPassword(service, secret, {
        service,
        // Readable by background work, and left out of backups.
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!result) {
        throw new Error(
          `the keychain refused to store the secret of service ${service}`,
        );
      }
      cachedSecret = secret;
    },
    async deleteSecret() {
      cachedSecret = null;
      await resetGenericPassword({ service });
    },
  };
}
