import { StorageFullError, type BulkStore } from "@issue-client/core/storage/storage";
import { createStore, getMany, promisifyRequest } from "idb-keyval";

// On web MMKV is localStorage, which is far too small for the cache.
const database = createStore("github-issue-client", "bulk");
const startingWith = (prefix: string) => IDBKeyRange.bound(prefix, `${prefix}\uffff`);

export function bulkStore(name: string): BulkStore {
  const prefix = `${name}\n`;
  return {
    read: (keys) =>
      getMany(
        keys.map((key) => prefix + key),
        database,
      ),
    write: (entries) =>
      database("readwrite", (store) => {
        for (const [key, value] of entries) {
          if (value === undefined) store.delete(prefix + key);
          else store.put(value, prefix + key);
        }
        return promisifyRequest(store.transaction);
      }).catch((error: unknown) => {
        const full = error instanceof DOMException && error.name === "QuotaExceededError";
        throw full ? new StorageFullError(error) : error;
      }),
    keys: () =>
      database("readonly", async (store) => {
        const keys = await promisifyRequest(store.getAllKeys(startingWith(prefix)));
        return keys.map((key) => (key as string).slice(prefix.length));
      }),
    // IndexedDB manages its own files.
    trim() {},
    scrub() {},
  };
}

export function destroyBulkStores(prefix: string): Promise<void> {
  return database("readwrite", (store) => {
    store.delete(startingWith(prefix));
    return promisifyRequest(store.transaction);
  });
}
