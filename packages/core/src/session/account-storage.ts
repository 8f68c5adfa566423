import { z } from "zod";

import { viewerSchema, type Viewer } from "../contract/auth";
import type { DeviceStorage, SmallStore } from "../storage/storage";
import { readJson } from "../storage/persisted";
import type { Account } from "./client";

const accountSchema = viewerSchema.extend({ scopes: z.array(z.string()) });
const WIPE_KEY = "wipe:";

/** The final dot keeps user 1 from being a prefix of user 12. */
export const accountPrefix = ({ mode, id }: Viewer) => `${mode}.${id}.`;
export const cachePrefix = (viewer: Viewer) => `${accountPrefix(viewer)}cache.`;

/** What belongs to no account: who is signed in, and which wipes are unfinished. */
export function openDeviceRecord(storage: DeviceStorage) {
  const store = storage.small("device", true);
  const unfinishedWipes = () =>
    store.keys().flatMap((key) => (key.startsWith(WIPE_KEY) ? key.slice(WIPE_KEY.length) : []));

  const account = (): Account | undefined => readJson(store, "account", accountSchema);
  const forgetAccount = () => store.delete("account");

  /** Whoever's storage goes as a whole is no longer signed in. */
  function forgetOwnerOf(prefix: string) {
    const known = account();
    if (known && accountPrefix(known) === prefix) forgetAccount();
  }

  async function destroy(prefix: string) {
    forgetOwnerOf(prefix);
    await storage.destroy(prefix);
    store.delete(WIPE_KEY + prefix);
  }

  return {
    account,
    setAccount: (value: Account) => store.set("account", JSON.stringify(value)),
    forgetAccount,

    unfinishedWipes,
    /** Records the wish at once, so that the next launch finishes a wipe that a kill cuts short. */
    async wipe(prefix: string, after: Promise<unknown>) {
      try {
        store.set(WIPE_KEY + prefix, "");
      } catch {
        // A full disk is a reason to wipe, and must not prevent it.
      }
      await after;
      await destroy(prefix);
    },
    async finishWipes() {
      for (const prefix of unfinishedWipes()) await destroy(prefix);
    },
  };
}

/** Once sealed it drops writes, so that a late autosave cannot undo a sign-out. */
export function openUserStore(
  storage: DeviceStorage,
  viewer: Viewer,
): SmallStore & { seal(): void } {
  let store: SmallStore | null = storage.small(`${accountPrefix(viewer)}user`, true);
  return {
    get: (key) => store?.get(key),
    set: (key, value) => store?.set(key, value),
    delete: (key) => store?.delete(key),
    keys: () => store?.keys() ?? [],
    seal: () => void (store = null),
  };
}
