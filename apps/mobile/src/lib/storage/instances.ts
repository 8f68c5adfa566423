import { StorageFullError } from "@issue-client/core/storage/storage";
import { createMMKV, type MMKV } from "react-native-mmkv";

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

export function destroyInstances(prefix: string): void {
  for (const name of catalog.getAllKeys().filter((key) => key.startsWith(prefix))) {
    // Emptied, not deleted: the library's app-state listeners would go on using the freed instance.
    instance(name).clearAll();
    catalog.remove(name);
    listed.delete(name);
  }
}
