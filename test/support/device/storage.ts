export function createFakeStorage() {
  const items = new Map();
  return {
    items,
    getAllKeys: async () => [...items.keys()],
    getItem: async key => items.get(key) ?? null,
    async setItem(key, value) {
      items.set(key, value);
    },
    async removeItem(key) {
      items.delete(key);
    },
  };
}

export function createFakeSecretStorage() {
  let storedSecret = null;
  return {
    readSecret: async () => storedSecret,
    async writeSecret(secret) {
      storedSecret = secret;
    },
    async deleteSecret() {
      storedSecret = null;
    },
  };
}
