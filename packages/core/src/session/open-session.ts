import type { Transport } from "../api/transport";
import { openCache } from "../cache/open-cache";
import { logFault } from "../faults";
import type { SmallStore } from "../storage/storage";
import { createSync } from "../sync/create-sync";
import { migrateUserStore } from "../user/migrations";
import { openSettings } from "../user/settings";
import { cachePrefix } from "./account-storage";
import type { Account, Platform, Session } from "./client";

export interface OpenSession {
  session: Session;
  /** Stops syncing at once, and resolves when the cache has finished its last write. */
  close(): Promise<void>;
}

export function openSession(
  { storage, clock }: Platform,
  account: Account,
  userStore: SmallStore,
  transport: Transport,
): OpenSession {
  migrateUserStore(userStore);
  const settings = openSettings(userStore);
  const prefix = cachePrefix(account);
  const cache = openCache({ storage, prefix, userStore, viewerLogin: account.login, clock });
  const { scopes } = account;
  const { api, sync, directory, close } = createSync({ transport, cache, clock, scopes, settings });
  return {
    session: { account, api, clock, cache, sync, directory, settings, userStore },
    close() {
      close();
      // A last write that fails must not stand in the way of a wipe or of the next sign-in.
      return cache.close().catch((error) => logFault("closing the cache", error));
    },
  };
}
