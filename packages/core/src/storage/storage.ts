/** Small values that are read and written at once: what the user made, and the first screen. */
export interface SmallStore {
  get(key: string): string | undefined;
  set(key: string, value: string): void;
  delete(key: string): void;
  keys(): string[];
}

export interface Scrubbable {
  /** Leaves no byte of a deleted or replaced value in the file. */
  scrub(): void;
}

export type BulkValue = string | ArrayBuffer;

/** Large values. A write may stop between two entries, so their order matters. */
export interface BulkStore extends Scrubbable {
  read(keys: string[]): Promise<(BulkValue | undefined)[]>;
  /** An undefined value deletes its key. */
  write(entries: [key: string, value: BulkValue | undefined][]): Promise<void>;
  keys(): Promise<string[]>;
  /** Gives back reserved room. */
  trim(): void;
}

/** Each name is an instance of its own, so damage to one leaves the others whole. */
export interface DeviceStorage {
  /** With `salvage`, a damaged instance keeps what can be read of it, and is not discarded. */
  small(name: string, salvage?: boolean): SmallStore & Scrubbable;
  bulk(name: string): BulkStore;
  /** Deletes every instance whose name starts with `prefix`. */
  destroy(prefix: string): Promise<void>;
}

/** The keychain, which holds the grant and nothing else. */
export interface SecretStore {
  read(): Promise<string | null>;
  write(secret: string): Promise<void>;
  clear(): Promise<void>;
}

/** A write that the device refused for lack of space. */
export class StorageFullError extends Error {
  constructor(cause?: unknown) {
    super("This device is out of storage. Free some space, then try again.", { cause });
    this.name = "StorageFullError";
  }
}

/** For the failure of a write that the app can do without. */
export function ignoreFullDisk(error: unknown): void {
  if (!(error instanceof StorageFullError)) throw error;
}
