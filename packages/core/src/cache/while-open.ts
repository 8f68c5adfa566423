import type { BulkStore, SmallStore } from "../storage/storage";

/** A closed cache must not touch its instances, which may have been destroyed since. */
export function whileOpen(store: SmallStore, isClosed: () => boolean): SmallStore {
  return {
    get: (key) => (isClosed() ? undefined : store.get(key)),
    keys: () => (isClosed() ? [] : store.keys()),
    set: (key, value) => (isClosed() ? undefined : store.set(key, value)),
    delete: (key) => (isClosed() ? undefined : store.delete(key)),
  };
}

export function bulkWhileOpen(store: BulkStore, isClosed: () => boolean): BulkStore {
  return {
    read: async (keys) => (isClosed() ? keys.map(() => undefined) : store.read(keys)),
    keys: async () => (isClosed() ? [] : store.keys()),
    write: async (entries) => (isClosed() ? undefined : store.write(entries)),
    trim: () => (isClosed() ? undefined : store.trim()),
    scrub: () => (isClosed() ? undefined : store.scrub()),
  };
}
