import { observable, type ObservableReadable } from "@legendapp/state";

import { hasErrorCode, messageOf } from "../api/error";
import { createHttpApi } from "../api/http-api";
import { createHttpTransport, type Connection } from "../api/transport";
import type { Grant, Viewer } from "../contract/auth";
import { SECOND, sleep } from "../scheduling/clock";
import { checkBackend } from "./backend-check";
import type { Account, SignInState } from "./client";
import { withToken } from "./credentials";
import { isPassing, runDeviceFlow } from "./device-flow";
import { revoke } from "./revoke";

/** Takes over an approved grant, and resolves to whether it did. */
type Accept = (account: Account, grant: Grant, signal: AbortSignal) => Promise<boolean>;

/** Runs one attempt to sign in at a time, from the device code to the account that approved it. */
export function createSignIn(connection: Connection, accept: Accept) {
  const { clock } = connection;
  const transport = createHttpTransport(connection);
  const api = createHttpApi(transport);
  const state$ = observable<object>({ step: "idle", expired: false });
  // Legend State's types cannot set one member of a union to another.
  const setState = (state: SignInState) => void state$.set(state);
  let attempt: { controller: AbortController; done: Promise<void> } | null = null;

  /** The user has approved by now, so a passing failure should not send them round again. */
  async function identify(grant: Grant, triesLeft = 4): Promise<Viewer> {
    try {
      return await createHttpApi(withToken(transport, grant.token)).viewer();
    } catch (error) {
      // GitHub can refuse a token for its first three seconds.
      const mayPass = isPassing(error) || hasErrorCode(error, "unauthorized");
      if (triesLeft === 1 || !mayPass) throw error;
      await sleep(clock, 2 * SECOND);
      return identify(grant, triesLeft - 1);
    }
  }

  async function run(signal: AbortSignal) {
    const report = (state: SignInState) => signal.aborted || setState(state);
    let grant: Grant | null = null;
    let accepted = false;
    try {
      report({ step: "starting" });
      await checkBackend(transport);
      grant = await runDeviceFlow({
        api,
        clock,
        signal,
        onCode: ({ userCode, verificationUri }) =>
          report({ step: "waiting", userCode, verificationUri }),
      });
      if (!grant) return;
      accepted = await accept({ ...(await identify(grant)), scopes: grant.scopes }, grant, signal);
      report({ step: "idle", expired: false });
    } catch (error) {
      report({ step: "failed", message: messageOf(error) });
    } finally {
      if (!signal.aborted) attempt = null;
      if (!accepted) void revoke(connection, grant);
    }
  }

  return {
    state$: state$ as ObservableReadable<SignInState>,
    start(): Promise<void> {
      if (!attempt) {
        const controller = new AbortController();
        attempt = { controller, done: run(controller.signal) };
      }
      return attempt.done;
    },
    /** Ends an attempt, and forgets how the last one failed. */
    cancel() {
      attempt?.controller.abort();
      attempt = null;
      setState({ step: "idle", expired: false });
    },
    /** An attempt that is under way goes on, since it is the cure. */
    noteExpiry() {
      if (!attempt) setState({ step: "idle", expired: true });
    },
  };
}
