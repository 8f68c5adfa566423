import { StorageFullError, type BulkValue, type DeviceStorage } from "./storage";

/** Thrown by every write of a storage whose app was killed. */
export class KilledError extends Error {
  constructor() {
    super("The app was killed.");
    this.name = "KilledError";
  }
}

export interface StoredValue {
  instance: string;
  key: string;
  value: BulkValue;
}

/** A device's storage in memory, with the faults of a real one on request. */
export interface MemoryStorage extends DeviceStorage {
  /** Entries written or deleted through this storage so far. */
  readonly writeCount: number;
  readonly killed: boolean;
  /** Lets `writes` more entries through. Every later one throws `KilledError` and is not stored. */
  killAfter(writes: number): void;
  /** Kills this storage and returns the same contents as the next launch finds them. */
  restart(): MemoryStorage;
  /** Lets `writes` more entries through, then refuses all but deletions until `freeSpace`. */
  fillAfter(writes: number): void;
  freeSpace(): void;
  /** Loses a whole instance, as MMKV does with one that fails its checksum. */
  discard(instance: string): void;
  /** Cuts one value in half. */
  damage(instance: string, key: string): void;
  /** The names of the instances that hold anything. */
  instances(): string[];
  values(): StoredValue[];
}

type Disk = Map<string, Map<string, BulkValue>>;

export function createMemoryStorage(): MemoryStorage {
  return mount(new Map());
}

function mount(disk: Disk): MemoryStorage {
  let writeCount = 0;
  let killAt = Infinity;
  let fullAt = Infinity;
  let killed = false;

  const keysOf = (name: string) => Array.from(disk.get(name)?.keys() ?? []);
  const get = (name: string, key: string) => disk.get(name)?.get(key);

  function beginWrite(needsSpace: boolean) {
    killed ||= writeCount >= killAt;
    if (killed) throw new KilledError();
    if (needsSpace && writeCount >= fullAt) throw new StorageFullError();
    writeCount++;
  }

  function put(name: string, key: string, value: BulkValue | undefined) {
    beginWrite(value !== undefined);
    const instance = disk.get(name) ?? new Map<string, BulkValue>();
    if (value === undefined) instance.delete(key);
    else instance.set(key, copyOf(value));
    if (instance.size > 0) disk.set(name, instance);
    else disk.delete(name);
  }

  return {
    small: (name) => ({
      get: (key) => get(name, key) as string | undefined,
      set: (key, value) => put(name, key, value),
      delete: (key) => put(name, key, undefined),
      keys: () => keysOf(name),
      scrub() {},
    }),
    bulk: (name) => ({
      read: async (keys) => keys.map((key) => copyOf(get(name, key))),
      async write(entries) {
        for (const [key, value] of entries) put(name, key, value);
      },
      keys: async () => keysOf(name),
      trim() {},
      scrub() {},
    }),
    async destroy(prefix) {
      for (const name of Array.from(disk.keys())) {
        if (!name.startsWith(prefix)) continue;
        beginWrite(false);
        disk.delete(name);
      }
    },

    get writeCount() {
      return writeCount;
    },
    get killed() {
      return killed;
    },
    killAfter(writes) {
      killAt = writeCount + writes;
    },
    restart() {
      killed = true;
      return mount(disk);
    },
    fillAfter(writes) {
      fullAt = writeCount + writes;
    },
    freeSpace() {
      fullAt = Infinity;
    },
    discard(instance) {
      disk.delete(instance);
    },
    damage(instance, key) {
      const value = get(instance, key);
      if (value === undefined) throw new Error(`${instance} holds no "${key}".`);
      const size = typeof value === "string" ? value.length : value.byteLength;
      disk.get(instance)?.set(key, value.slice(0, size >> 1));
    },
    instances: () => Array.from(disk.keys()),
    values: () =>
      Array.from(disk).flatMap(([instance, entries]) =>
        Array.from(entries, ([key, value]) => ({ instance, key, value })),
      ),
  };
}

/** A device never shares a buffer with the code that wrote or reads it. */
function copyOf<Value extends BulkValue | undefined>(value: Value): Value {
  return value instanceof ArrayBuffer ? (value.slice(0) as Value) : value;
}
