import { ApiError, hasErrorCode } from "../api/error";
import { createHttpApi } from "../api/http-api";
import { errorOf, type Call, type Reply, type Transport } from "../api/transport";
import type { Grant } from "../contract/auth";
import { logFault } from "../faults";
import { SECOND, sleep, type Clock } from "../scheduling/clock";

/** GitHub can refuse a new token for three seconds, and a valid one now and then. */
const PAUSES_BEFORE_GIVING_UP = [SECOND, 2 * SECOND, 2 * SECOND];

export interface Credentials {
  /** Adds the token, and renews it when GitHub keeps refusing it. */
  readonly transport: Transport;
  /** Refuses all further calls, and resolves to the last grant, for revoking. */
  end(): Promise<Grant | null>;
}

interface CredentialsOptions {
  transport: Transport;
  clock: Clock;
  load(): Promise<Grant | null>;
  save(grant: Grant): Promise<void>;
  /** There is no grant, or GitHub accepts it no longer. */
  onLost(reason: "absent" | "refused"): void;
}

export function withToken(transport: Transport, token: string): Transport {
  return (call) => transport({ ...call, token });
}

export function createCredentials(options: CredentialsOptions): Credentials {
  const { transport, clock, load, save, onLost } = options;
  let grant: Grant | null = null;
  /** The token was refused twice, and is not sent again. */
  let needsRenewal = false;
  /** The keychain's read, or the retries of one refused call. All other calls wait for it. */
  let recovery: Promise<unknown> | null = null;
  let recoveries = 0;
  let ended = false;

  function lose(reason: "absent" | "refused"): never {
    if (!ended) onLost(reason);
    ended = true;
    throw signedOut();
  }

  function recover<Result>(work: Promise<Result>): Promise<Result> {
    const done = work.finally(() => {
      recovery = null;
      recoveries++;
    });
    recovery = done;
    return done;
  }

  async function loadGrant() {
    grant = (await load().catch(keychainUnavailable)) ?? lose("absent");
  }

  /** Null when GitHub refuses the token. */
  async function send(call: Call): Promise<Reply | null> {
    if (ended) throw signedOut();
    const reply = await transport({ ...call, token: grant!.token });
    return errorOf(reply)?.code === "unauthorized" ? null : reply;
  }

  async function renew(refreshToken: string, scopes: string[]) {
    needsRenewal = true;
    const renewed = await createHttpApi(transport)
      .refreshGrant(refreshToken)
      .catch((error) => {
        if (hasErrorCode(error, "unauthorized")) lose("refused");
        throw error;
      });
    grant = { ...renewed, scopes };
    needsRenewal = false;
    // Both old tokens are dead by now, so the new ones serve this launch even if they cannot be kept.
    if (!ended) await save(grant).catch((error) => logFault("keeping a new token", error));
  }

  /** One call tries on behalf of all, since GitHub locks out a user who keeps sending a bad token. */
  async function insist(call: Call): Promise<Reply> {
    // A new token voids every ETag, so the old one gets a second chance.
    let reply = needsRenewal ? null : await send(call);
    const { refreshToken, scopes } = grant!;
    if (!reply && refreshToken !== null) {
      await renew(refreshToken, scopes);
      reply = await send(call);
    }
    for (const pause of PAUSES_BEFORE_GIVING_UP) {
      if (reply) break;
      await sleep(clock, pause);
      reply = await send(call);
    }
    return reply ?? lose("refused");
  }

  // Now, so that a browser tab with no grant goes to sign-in without waiting for a call.
  recover(loadGrant()).catch((error) => ended || logFault("reading the keychain", error));

  return {
    async transport(call) {
      for (;;) {
        if (recovery) await recovery;
        else if (ended) throw signedOut();
        else if (!grant) await recover(loadGrant());
        else if (needsRenewal) return recover(insist(call));
        else {
          const recoveriesBefore = recoveries;
          const reply = await send(call);
          if (reply) return reply;
          if (!recovery && recoveries === recoveriesBefore) return recover(insist(call));
        }
      }
    },
    async end() {
      ended = true;
      await Promise.allSettled([recovery]);
      return grant;
    },
  };
}

export function signedOut(): ApiError {
  return new ApiError({ code: "unauthorized", message: "Sign in again to continue." });
}

/** A locked phone refuses its keychain for a while, which is no reason to sign out. */
function keychainUnavailable(): never {
  throw new ApiError({ code: "unreachable", message: "The keychain could not be read." });
}
