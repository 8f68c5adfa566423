import type { ObservableReadable } from "@legendapp/state";

import type { Api } from "../api/api";
import type { Connection } from "../api/transport";
import type { IssueCache } from "../cache/cache";
import type { Clock } from "../scheduling/clock";
import type { Viewer } from "../contract/auth";
import type { DeviceStorage, SecretStore, SmallStore } from "../storage/storage";
import type { Directory, Sync } from "../sync/sync";
import type { Persisted } from "../storage/persisted";
import type { Settings } from "../user/settings";

/** All that the core takes from the device. */
export interface Platform extends Connection {
  storage: DeviceStorage;
  secrets: SecretStore;
}

export interface Account extends Viewer {
  scopes: string[];
}

/** Everything that belongs to the signed-in account. */
export interface Session {
  readonly account: Account;
  /** Carries the token, refreshes it, and puts calls ahead of sync's. */
  readonly api: Api;
  readonly clock: Clock;
  readonly cache: IssueCache;
  readonly sync: Sync;
  readonly directory: Directory;
  readonly settings: Persisted<Settings>;
  /** What the user made. Versioned, and untouched by Clear cache. */
  readonly userStore: SmallStore;
}

export type SignInState =
  | { step: "idle"; expired: boolean }
  | { step: "starting" }
  | { step: "waiting"; userCode: string; verificationUri: string }
  | { step: "failed"; message: string };

export interface Client {
  /** For the calls that need no token. */
  readonly api: Api;
  /** Known synchronously at launch. Clear cache and each sign-in make a new one. */
  session(): Session | null;
  /** Changes whenever `session()` does. */
  readonly sessionRevision$: ObservableReadable<number>;
  readonly signIn$: ObservableReadable<SignInState>;
  /**
   * Runs the device flow to its end, reporting through `signIn$`. Never rejects. A session that is
   * open stays so until the new one takes its place, and nothing stored is lost.
   */
  signIn(): Promise<void>;
  cancelSignIn(): void;
  signOut(): Promise<void>;
  /** Where to end the last sign-in by hand, for as long as GitHub could not be told to end it. */
  readonly revokeUrl$: ObservableReadable<string | null>;
  /** Every account that has data on this device, signed in or not. */
  readonly storedAccounts$: ObservableReadable<Account[]>;
  /** Wipes one of those while nobody is signed in. */
  removeAccount(account: Account): Promise<void>;
  clearCache(): Promise<void>;
}
