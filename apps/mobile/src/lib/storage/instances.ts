import { StorageFullError } from "@issue-client/core/storage/storage";
import { createMMKV, deleteMMKV, type MMKV } from "react-native-mmkv";

// MMKV cannot list its instances, and sign-out must find them all.
const catalog = createMMKV({ id: "instances", recoveryStrategy: "recover-on-error" });
const opened = new Map<string, MMKV>();

export function instance(name: string): MMKV {
  let mmkv = opened.get(name);
  if (!mmkv) {
    if (!catalog.contains(name)) put(catalog, name, "1");
    mmkv = createMMKV({ id: name });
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
    instance(name).clearAll();
    opened.delete(name);
    deleteMMKV(name);
    catalog.remove(name);
  }
}
