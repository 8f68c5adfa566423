import type { Pace } from "../scheduling/pacer";
import type { BulkStore, DeviceStorage, Scrubbable, SmallStore } from "../storage/storage";
import { bulkWhileOpen, whileOpen } from "./while-open";

/** Trimming rewrites an instance, so it waits until this many characters or bytes were written. */
const WORTH_TRIMMING = 100_000;

export type Instances = ReturnType<typeof openInstances>;

/** The cache's instances. It notes which were written, to trim those. */
export function openInstances(storage: DeviceStorage, prefix: string, isClosed: () => boolean) {
  const written = new Map<string, number>();
  const smallStores: Scrubbable[] = [];
  const open = (name: string) => bulkWhileOpen(storage.bulk(prefix + name), isClosed);

  return {
    small(name: string): SmallStore {
      const store = storage.small(prefix + name);
      smallStores.push(store);
      return whileOpen(store, isClosed);
    },
    bulk(name: string): BulkStore {
      const store = open(name);
      return {
        ...store,
        write(entries) {
          let size = written.get(name) ?? 0;
          for (const [, value = ""] of entries) {
            size += typeof value === "string" ? value.length : value.byteLength;
          }
          written.set(name, size);
          return store.write(entries);
        },
      };
    },
    /** With `scrub`, even a deletion counts, so that no file keeps the bytes of what was removed. */
    async trim(scrub: boolean, pace: Pace) {
      for (const [name, size] of Array.from(written)) {
        if (!scrub && size < WORTH_TRIMMING) continue;
        await pace.breathe();
        written.delete(name);
        open(name).trim(scrub);
      }
      for (const store of scrub ? smallStores : []) {
        await pace.breathe();
        if (!isClosed()) store.scrub();
      }
    },
  };
}
