import type {
  KeyValueStorage,
  SecretStorage,
} from '../../src/services/device/storage';

export const storage: KeyValueStorage = {
  getAllKeys: async () => Object.keys(localStorage),
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
};

export function createSecretStorage(name: string): SecretStorage {
  const key = `keychain:${name}`;
  return {
    readSecret: () => storage.getItem(key),
    writeSecret: secret => storage.setItem(key, secret),
    deleteSecret: () => storage.removeItem(key),
  };
}
