import type { State } from "../state";

const USUAL_SCOPES = ["repo", "read:org", "read:project"];

export function authControls({ tokens, codes, world, settings }: State) {
  const waiting = (userCode?: string) => {
    const code = codes.waiting(userCode);
    if (!code) throw new Error("No device code is waiting for an answer");
    return code;
  };

  return {
    /** A grant without the device flow. */
    issueToken({ login = world.viewer, scopes = settings.grantedScopes ?? USUAL_SCOPES } = {}) {
      const { token, refreshToken } = tokens.issue(login, scopes);
      return { token, refreshToken, scopes };
    },
    isTokenValid: (token: string) => tokens.find(token) !== undefined,
    /** Ends every access token; their refresh tokens still work. */
    expireTokens: () => tokens.expireAll(),
    /** Ends refresh tokens too. */
    revokeTokens: () => tokens.revokeAll(),

    /** These act on the latest waiting code unless given another. */
    waitingCode: () => codes.waiting()?.userCode,
    approve({ userCode, login = world.viewer }: { userCode?: string; login?: string } = {}) {
      waiting(userCode).answer = { login };
    },
    deny(userCode?: string) {
      waiting(userCode).answer = "denied";
    },
    expireCode(userCode?: string) {
      waiting(userCode).expiresAt = world.now();
    },
    /** The next poll is answered with `slow_down`. */
    slowDown(userCode?: string) {
      waiting(userCode).polledAt = Infinity;
    },
  };
}
