import { observable, type ObservableReadable } from "@legendapp/state";

import { messageOf } from "../api/error";
import { createHttpApi } from "../api/http-api";
import { createHttpTransport } from "../api/transport";
import { SECOND, sleep } from "../scheduling/clock";
import { finishAll, takeTurns } from "../scheduling/concurrency";
import type { Grant, Viewer } from "../contract/auth";
import { accountPrefix, cachePrefix, openDeviceRecord, openUserStore } from "./account-storage";
import type { Account, Client, Platform, SignInState } from "./client";
import { createCredentials, revoke, withToken, type Credentials } from "./credentials";
import { isPassing, runDeviceFlow } from "./device-flow";
import { openGrantStore } from "./grant-store";
import { openSession, type OpenSession } from "./open-session";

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
  const sessionRevision$ = observable(0);
  const signIn$ = observable<object>({ step: "idle", expired: false });
  // Legend State's types cannot set one member of a union to another.
  const setSignIn = (state: SignInState) => void signIn$.set(state);
  /** Nothing opens an account's storage while it is being closed or wiped. */
  const inTurn = takeTurns();
  let signedIn: SignedIn | null = null;
  let attempt: { controller: AbortController; done: Promise<void> } | null = null;

  function publish(next: SignedIn | null) {
    signedIn = next;
    sessionRevision$.set((revision) => revision + 1);
  }

  function enter(account: Account, load: () => Promise<Grant | null>) {
    const credentials = createCredentials({
      transport,
      load,
      save: (grant) => grants.write(accountPrefix(account), grant),
      onLost: (reason) => expire(credentials, reason),
    });
    const userStore = openUserStore(storage, account);
    const open = openSession(platform, account, userStore, credentials.transport);
    publish({ account, credentials, userStore, open });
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
    setSignIn({ step: "idle", expired: reason === "refused" });
    publish(null);
    inTurn(async () => {
      await closing;
      // Another browser tab may hold the grant that this one lacks.
      if (reason === "refused") await forgetSignIn();
    }).catch(() => {});
  }

  function resume(account: Account) {
    enter(account, () => grants.read(accountPrefix(account)));
    const { credentials } = signedIn!;
    api.health().then(
      ({ mode }) => mode === account.mode || expire(credentials, "refused"),
      () => {},
    );
  }

  /** The user has approved by now, so a passing failure should not send them round again. */
  async function identify(grant: Grant, triesLeft = 3): Promise<Viewer> {
    try {
      return await createHttpApi(withToken(transport, grant.token)).viewer();
    } catch (error) {
      if (triesLeft === 1 || !isPassing(error)) throw error;
      await sleep(clock, 2 * SECOND);
      return identify(grant, triesLeft - 1);
    }
  }

  async function attemptSignIn(signal: AbortSignal) {
    const report = (state: SignInState) => signal.aborted || setSignIn(state);
    let grant: Grant | null = null;
    let entered = false;
    try {
      report({ step: "starting" });
      grant = await runDeviceFlow({
        api,
        clock,
        signal,
        onCode: ({ userCode, verificationUri }) =>
          report({ step: "waiting", userCode, verificationUri }),
      });
      const approved = grant;
      if (!approved) return;
      const account = { ...(await identify(approved)), scopes: approved.scopes };
      await inTurn(async () => {
        await device.finishWipes();
        if (signal.aborted) return;
        try {
          await grants.write(accountPrefix(account), approved);
          device.setAccount(account);
          enter(account, async () => approved);
          entered = true;
        } finally {
          if (!entered) await forgetSignIn();
        }
      });
      report({ step: "idle", expired: false });
    } catch (error) {
      report({ step: "failed", message: messageOf(error) });
    } finally {
      if (!signal.aborted) attempt = null;
      if (!entered) void revoke(transport, grant);
    }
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
  }).catch(() => {});

  return {
    api,
    session: () => signedIn?.open.session ?? null,
    sessionRevision$,
    signIn$: signIn$ as ObservableReadable<SignInState>,
    signIn() {
      if (signedIn) return Promise.resolve();
      if (!attempt) {
        const controller = new AbortController();
        attempt = { controller, done: attemptSignIn(controller.signal) };
      }
      return attempt.done;
    },
    cancelSignIn() {
      if (!attempt) return;
      attempt.controller.abort();
      attempt = null;
      setSignIn({ step: "idle", expired: false });
    },
    async signOut() {
      if (!signedIn) return;
      const { account, credentials, userStore, open } = signedIn;
      void credentials.end().then((grant) => revoke(transport, grant));
      const closing = open.close();
      userStore.seal();
      setSignIn({ step: "idle", expired: false });
      publish(null);
      const forgetting = finishAll([device.wipe(accountPrefix(account), closing), grants.clear()]);
      await inTurn(() => forgetting);
    },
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
