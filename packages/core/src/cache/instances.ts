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
    async trim(pace: Pace) {
      for (const [name, size] of Array.from(written)) {
        if (size < WORTH_TRIMMING) continue;
        await pace.breathe();
        written.delete(name);
        open(name).trim();
      }
    },
    /** Erases the bytes of deleted values: in those written, in the small ones, and in `others`. */
    async scrub(others: string[], pace: Pace) {
      for (const name of new Set([...written.keys(), ...others])) {
        await pace.breathe();
        written.delete(name);
        open(name).scrub();
      }
      for (const store of smallStores) {
        await pace.breathe();
        if (!isClosed()) store.scrub();
      }
    },
  };
}
