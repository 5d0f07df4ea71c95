import type { KeyValueStorage } from '@/platform/keyValueStorage';

/** Returns a view of `storage` that sees only the keys under `prefix`. */
export function createPrefixedStorage(storage: KeyValueStorage, prefix: string): KeyValueStorage {
  return {
    getItem: (key) => storage.getItem(prefix + key),
    setItem: (key, value) => storage.setItem(prefix + key, value),
    removeItem: (key) => storage.removeItem(prefix + key),
    multiRemove: (keys) => storage.multiRemove(keys.map((key) => prefix + key)),
    getAllKeys: async () =>
      (await storage.getAllKeys())
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}
