import { ApiError, hasErrorCode } from "../api/error";
import { createHttpApi } from "../api/http-api";
import { errorOf, type Transport } from "../api/transport";
import type { Grant } from "../contract/auth";

export interface Credentials {
  /** Adds the token, and renews it when GitHub refuses it. */
  readonly transport: Transport;
  /** Refuses all further calls, and resolves to the last grant, for revoking. */
  end(): Promise<Grant | null>;
}

interface CredentialsOptions {
  transport: Transport;
  load(): Promise<Grant | null>;
  save(grant: Grant): Promise<void>;
  /** There is no grant, or GitHub accepts it no longer. */
  onLost(reason: "absent" | "refused"): void;
}

export function withToken(transport: Transport, token: string): Transport {
  return (call) => transport({ ...call, token });
}

export function createCredentials(options: CredentialsOptions): Credentials {
  const { transport, load, save, onLost } = options;
  let grant: Grant | null = null;
  /** GitHub locks out a user who keeps sending a bad token, so this one is never sent again. */
  let refused: Grant | null = null;
  let obtaining: Promise<Grant> | null = null;
  let ended = false;

  function lose(reason: "absent" | "refused"): never {
    if (!ended) onLost(reason);
    ended = true;
    throw signedOut();
  }

  async function obtain(): Promise<Grant> {
    if (!grant) return (grant = (await load().catch(keychainUnavailable)) ?? lose("absent"));
    const { refreshToken, scopes } = grant;
    if (refreshToken === null) lose("refused");
    const renewed = await createHttpApi(transport)
      .refreshGrant(refreshToken)
      .catch((error) => {
        if (hasErrorCode(error, "unauthorized")) lose("refused");
        throw error;
      });
    grant = { ...renewed, scopes };
    // Both old tokens are dead by now, so the new ones serve this launch even if they cannot be kept.
    if (!ended) await save(grant).catch(() => {});
    return grant;
  }

  /** All calls wait for the same keychain read or refresh. */
  async function usableGrant(): Promise<Grant> {
    if (!ended && (!grant || grant === refused)) {
      obtaining ??= obtain().finally(() => (obtaining = null));
    }
    await obtaining;
    if (ended) throw signedOut();
    return grant!;
  }

  // Now, so that a browser tab with no grant goes to sign-in without waiting for a call.
  usableGrant().catch(() => {});

  return {
    async transport(call) {
      for (let attempt = 1; ; attempt++) {
        const used = await usableGrant();
        const reply = await transport({ ...call, token: used.token });
        if (errorOf(reply)?.code !== "unauthorized") return reply;
        if (used !== grant) continue;
        if (attempt > 1) lose("refused");
        refused = used;
      }
    },
    async end() {
      ended = true;
      await obtaining?.catch(() => {});
      return grant;
    },
  };
}

function signedOut(): ApiError {
  return new ApiError({ code: "unauthorized", message: "Sign in again to continue." });
}

/** A locked phone refuses its keychain for a while, which is no reason to sign out. */
function keychainUnavailable(): never {
  throw new ApiError({ code: "unreachable", message: "The keychain could not be read." });
}

/** Asks GitHub to forget a grant. Never rejects, since the device forgets it either way. */
export async function revoke(transport: Transport, grant: Grant | null): Promise<void> {
  if (!grant) return;
  const revokeToken = ({ token }: Grant) =>
    createHttpApi(withToken(transport, token)).revokeToken();
  await revokeToken(grant).catch(() => {});
  if (grant.refreshToken === null) return;
  // An expired token cannot be revoked, and its refresh token would live on for months.
  await createHttpApi(transport)
    .refreshGrant(grant.refreshToken)
    .then(revokeToken)
    .catch(() => {});
}
