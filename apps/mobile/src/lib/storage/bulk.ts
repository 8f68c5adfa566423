import type { BulkStore } from "@issue-client/core/storage/storage";

import { instance, put, scrubFile } from "./instances";

// MMKV does not record a value's type, so the key does.
const TEXT = "t";
const BYTES = "b";
/** If a kill leaves it behind, the cache takes it for a stray value of no item. */
const FILLER = `${TEXT}filler.blank`;

export function bulkStore(name: string): BulkStore {
  return {
    async read(keys) {
      const mmkv = instance(name);
      return keys.map((key) => mmkv.getString(TEXT + key) ?? mmkv.getBuffer(BYTES + key));
    },
    async write(entries) {
      const mmkv = instance(name);
      for (const [key, value] of entries) {
        const isText = typeof value === "string";
        if (value !== undefined) put(mmkv, (isText ? TEXT : BYTES) + key, value);
        if (!isText) mmkv.remove(TEXT + key);
        if (isText || value === undefined) mmkv.remove(BYTES + key);
      }
    },
    keys: async () =>
      instance(name)
        .getAllKeys()
        .map((key) => key.slice(1)),
    trim: () => instance(name).trim(),
    scrub: () => scrubFile(instance(name), FILLER),
  };
}

/** They are MMKV instances here, and go with the others. */
export async function destroyBulkStores(_prefix: string): Promise<void> {}
