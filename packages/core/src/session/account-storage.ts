import { observable } from "@legendapp/state";
import { z } from "zod";

import { viewerSchema, type Viewer } from "../contract/auth";
import type { DeviceStorage, SmallStore } from "../storage/storage";
import { readJson } from "../storage/persisted";
import type { Account } from "./client";

const accountSchema = viewerSchema.extend({ scopes: z.array(z.string()) });
const ACCOUNT_KEY = "account";
const STORED_KEY = "stored:";
const WIPE_KEY = "wipe:";

/** The final dot keeps user 1 from being a prefix of user 12. */
export const accountPrefix = ({ mode, id }: Viewer) => `${mode}.${id}.`;
export const cachePrefix = (viewer: Viewer) => `${accountPrefix(viewer)}cache.`;

/** What belongs to no account: who is signed in, who has data here, and which wipes are unfinished. */
export function openDeviceRecord(storage: DeviceStorage) {
  const store = storage.small("device", true);
  const keysWith = (start: string) => store.keys().filter((key) => key.startsWith(start));
  const unfinishedWipes = () => keysWith(WIPE_KEY).map((key) => key.slice(WIPE_KEY.length));
  const accountAt = (key: string): Account | undefined => readJson(store, key, accountSchema);
  const account = () => accountAt(ACCOUNT_KEY);

  function storedAccounts(): Account[] {
    const wiped = unfinishedWipes();
    return keysWith(STORED_KEY)
      .flatMap((key) => accountAt(key) ?? [])
      .filter((stored) => !wiped.includes(accountPrefix(stored)));
  }
  const storedAccounts$ = observable(storedAccounts());

  function noteStored(owner: Account) {
    store.set(STORED_KEY + accountPrefix(owner), JSON.stringify(owner));
    storedAccounts$.set(storedAccounts());
  }

  async function destroy(prefix: string) {
    const known = account();
    // Whoever's storage goes as a whole is no longer signed in.
    if (known && accountPrefix(known) === prefix) store.delete(ACCOUNT_KEY);
    await storage.destroy(prefix);
    store.delete(STORED_KEY + prefix);
    store.delete(WIPE_KEY + prefix);
    storedAccounts$.set(storedAccounts());
  }

  return {
    account,
    setAccount(value: Account) {
      noteStored(value);
      store.set(ACCOUNT_KEY, JSON.stringify(value));
    },
    forgetAccount: () => store.delete(ACCOUNT_KEY),
    storedAccounts$,
    /** Version 0.2.0 recorded only who is signed in. */
    listAccountOfOlderRelease() {
      const known = account();
      if (known && !accountAt(STORED_KEY + accountPrefix(known))) noteStored(known);
    },

    unfinishedWipes,
    /** Records the wish at once, so that the next launch finishes a wipe that a kill cuts short. */
    async wipe(prefix: string, after?: Promise<unknown>) {
      try {
        store.set(WIPE_KEY + prefix, "");
      } catch {
        // A full disk is a reason to wipe, and must not prevent it.
      }
      storedAccounts$.set(storedAccounts());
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
