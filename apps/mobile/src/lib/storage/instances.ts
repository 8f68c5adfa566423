import { finishAll, takeTurns } from "@issue-client/core/scheduling/concurrency";
import { createPacer } from "@issue-client/core/scheduling/pacer";
import { StorageFullError } from "@issue-client/core/storage/storage";
import { createMMKV, type MMKV } from "react-native-mmkv";

import { deviceClock } from "../device-clock";

// MMKV cannot list its instances, and sign-out must find them all.
const catalog = createMMKV({ id: "instances", recoveryStrategy: "recover-on-error" });
const opened = new Map<string, MMKV>();
const listed = new Set(catalog.getAllKeys());

export function instance(name: string, salvage = false): MMKV {
  if (!listed.has(name)) {
    put(catalog, name, "1");
    listed.add(name);
  }
  let mmkv = opened.get(name);
  if (!mmkv) {
    mmkv = createMMKV({
      id: name,
      recoveryStrategy: salvage ? "recover-on-error" : "discard-on-error",
    });
    opened.set(name, mmkv);
  }
  return mmkv;
}

export function put(mmkv: MMKV, key: string, value: string | ArrayBuffer): void {
  try {
    mmkv.set(key, value);
  } catch (error) {
    // With a valid key, a write fails only when the file cannot grow.
    throw new StorageFullError(error);
  }
}

/** The largest page of memory on a phone, which is what `clearAll` shrinks a file to. */
const PAGE_BYTES = 16_384;

function appendBlanks(mmkv: MMKV, key: string, length: number): void {
  try {
    mmkv.set(key, " ".repeat(length));
  } catch {
    // A full disk must not stop a wipe.
  }
}

/** Trimming leaves up to half of a file unused, with the old bytes in it, so that half is overwritten. */
export function scrubFile(mmkv: MMKV, fillerKey: string): void {
  mmkv.trim();
  appendBlanks(mmkv, fillerKey, mmkv.byteSize + PAGE_BYTES);
  mmkv.remove(fillerKey);
  mmkv.trim();
}

/** Empties an instance. It is not deleted: the library's app-state listeners would go on using it. */
function erase(mmkv: MMKV): void {
  mmkv.clearAll();
  // What is left of the file still holds the old bytes.
  appendBlanks(mmkv, "blank", PAGE_BYTES);
  mmkv.clearAll();
}

/** A file keeps the bytes of removed values, so it is erased with the last of them. */
export function remove(mmkv: MMKV, key: string): void {
  if (mmkv.remove(key) && mmkv.length === 0) erase(mmkv);
}

/**
 * Erasing opens each file and syncs it to disk, so there are pauses between. One that fails keeps
 * none of the others from being erased, and stays listed for the next try.
 */
export function destroyInstances(prefix: string): Promise<void> {
  const names = catalog.getAllKeys().filter((name) => name.startsWith(prefix));
  const pace = createPacer(deviceClock).begin();
  const inTurn = takeTurns();
  return finishAll(
    names.map((name) =>
      inTurn(async () => {
        await pace.breathe();
        erase(instance(name));
        remove(catalog, name);
        listed.delete(name);
      }),
    ),
  );
}
