import { observable } from "@legendapp/state";

import { createHttpApi } from "../api/http-api";
import { createHttpTransport, type Transport } from "../api/transport";
import type { Grant } from "../contract/auth";
import { faults$, logFault } from "../faults";
import { finishAll, takeTurns } from "../scheduling/concurrency";
import { accountPrefix, cachePrefix, openDeviceRecord, openUserStore } from "./account-storage";
import { afterCheck, checkBackend } from "./backend-check";
import type { Account, Client, Platform } from "./client";
import { createCredentials, signedOut, type Credentials } from "./credentials";
import { openGrantStore } from "./grant-store";
import { openSession, type OpenSession } from "./open-session";
import { revoke } from "./revoke";
import { createSignIn } from "./sign-in";

interface SignedIn {
  account: Account;
  credentials: Credentials;
  userStore: ReturnType<typeof openUserStore>;
  open: OpenSession;
}

export function createClient(platform: Platform): Client {
  const { storage, clock } = platform;
  const transport = createHttpTransport(platform);
  const api = createHttpApi(transport);
  const device = openDeviceRecord(storage);
  const grants = openGrantStore(platform.secrets);
  const signIn = createSignIn(platform, accept);
  const sessionRevision$ = observable(0);
  const revokeUrl$ = observable<string | null>(null);
  /** Nothing opens an account's storage while it is being closed or wiped. */
  const inTurn = takeTurns();
  let signedIn: SignedIn | null = null;

  function publish(next: SignedIn | null) {
    signedIn = next;
    sessionRevision$.set((revision) => revision + 1);
  }

  function enter(account: Account, via: Transport, load: () => Promise<Grant | null>) {
    const credentials = createCredentials({
      transport: via,
      clock,
      load,
      save: (grant) => grants.write(accountPrefix(account), grant),
      onLost: (reason) => expire(credentials, reason),
    });
    const userStore = openUserStore(storage, account);
    const open = openSession(platform, account, userStore, credentials.transport);
    publish({ account, credentials, userStore, open });
    return credentials;
  }

  function forgetSignIn(): Promise<void> {
    device.forgetAccount();
    return grants.clear();
  }

  /** Back to sign-in, with the cache and all that the user made kept. */
  function expire(credentials: Credentials, reason: "absent" | "refused") {
    if (signedIn?.credentials !== credentials) return;
    void credentials.end();
    const closing = signedIn.open.close();
    if (reason === "refused") signIn.noteExpiry();
    publish(null);
    inTurn(async () => {
      await closing;
      // Another browser tab may hold the grant that this one lacks, or a new sign-in came first.
      if (reason === "refused" && !signedIn) await forgetSignIn();
    }).catch((error) => logFault("ending a sign-in", error));
  }

  /** The backend may have changed since the last launch, so no token goes to it unchecked. */
  function resume(account: Account) {
    const checked = afterCheck(transport, async () => {
      if ((await checkBackend(transport)) === account.mode) return;
      expire(credentials, "refused");
      throw signedOut();
    });
    const credentials = enter(account, checked, () => grants.read(accountPrefix(account)));
  }

  /** Takes the place of any sign-in that there is, and keeps all that is stored. */
  function accept(account: Account, grant: Grant, signal: AbortSignal): Promise<boolean> {
    return inTurn(async () => {
      await device.finishWipes();
      if (signal.aborted) return false;
      const before = signedIn;
      const signedOutMeanwhile = () => signedIn !== before;
      const ending = before?.credentials.end();
      await before?.open.close();
      if (signedOutMeanwhile()) return false;
      try {
        await grants.write(accountPrefix(account), grant);
        if (signedOutMeanwhile()) return false;
        device.setAccount(account);
        revokeUrl$.set(null);
        enter(account, transport, async () => grant);
        return true;
      } catch (error) {
        if (before) publish(null);
        await forgetSignIn();
        throw error;
      } finally {
        // Only now, so that a kill on the way leaves the keychain with a grant that works.
        void ending?.then((old) => revoke(platform, old));
      }
    });
  }

  const known = device.account();
  const cacheIsWhole =
    known && !device.unfinishedWipes().some((prefix) => cachePrefix(known).startsWith(prefix));
  if (cacheIsWhole) resume(known);
  inTurn(async () => {
    await device.finishWipes();
    const account = device.account();
    // iOS keeps the keychain when an app is deleted.
    if (!account) await grants.clear();
    else if (!cacheIsWhole) resume(account);
    device.listAccountOfOlderRelease();
  }).catch((error) => logFault("tidying up at launch", error));

  return {
    api,
    session: () => signedIn?.open.session ?? null,
    sessionRevision$,
    signIn$: signIn.state$,
    signIn: signIn.start,
    cancelSignIn: signIn.cancel,
    storedAccounts$: device.storedAccounts$,
    revokeUrl$,
    async signOut() {
      if (!signedIn) return;
      const { account, credentials, userStore, open } = signedIn;
      const report = (ended: boolean) =>
        revokeUrl$.set(ended || signedIn ? null : account.accessUrl);
      void credentials.end().then((grant) => revoke(platform, grant, report));
      const closing = open.close();
      userStore.seal();
      faults$.set([]);
      signIn.cancel();
      const forgetting = finishAll([device.wipe(accountPrefix(account), closing), grants.clear()]);
      publish(null);
      await inTurn(() => forgetting);
    },
    removeAccount: (account) =>
      inTurn(async () => {
        if (signedIn) return;
        signIn.cancel();
        faults$.set([]);
        await finishAll([device.wipe(accountPrefix(account)), grants.clear()]);
      }),
    clearCache: () =>
      inTurn(async () => {
        const before = signedIn;
        if (!before) return;
        const { account, credentials, userStore } = before;
        try {
          await device.wipe(cachePrefix(account), before.open.close());
        } finally {
          if (signedIn === before) {
            const open = openSession(platform, account, userStore, credentials.transport);
            void open.session.sync.run();
            publish({ ...before, open });
          }
        }
      }),
  };
}
