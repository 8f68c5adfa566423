import type { Settings } from "../settings";
import { type Clock, DAY } from "../time";

export const REFRESH_LIFETIME = 184 * DAY;
const TOKENS_PER_USER = 10;

export interface Grant {
  token: string;
  refreshToken: string | null;
  login: string;
  scopes: string[];
  issuedAt: number;
  expiresAt: number;
  /** Whose limits its requests count against. */
  account: string;
}

export function randomText(length: number, alphabet = "abcdef0123456789"): string {
  return Array.from(
    crypto.getRandomValues(new Uint8Array(length)),
    (byte) => alphabet[byte % alphabet.length],
  ).join("");
}

export class Tokens {
  private readonly grants = new Map<string, Grant>();

  constructor(
    private readonly clock: Clock,
    private readonly settings: Settings,
  ) {}

  issue(login: string, scopes: string[]): Grant {
    const account = this.settings.separateSignIns ? randomText(16) : login;
    const held = [...this.grants.values()].filter((grant) => grant.account === account);
    if (held.length >= TOKENS_PER_USER) this.revoke(held[0]!.token);
    return this.mint({ login, scopes, account });
  }

  find(token: string): Grant | undefined {
    const grant = this.grants.get(token);
    return grant && grant.expiresAt > this.clock.now() ? grant : undefined;
  }

  /** Ends both old tokens. */
  refresh(refreshToken: string): Grant | undefined {
    const old = [...this.grants.values()].find((grant) => grant.refreshToken === refreshToken);
    if (!old || old.issuedAt + REFRESH_LIFETIME <= this.clock.now()) return undefined;
    this.revoke(old.token);
    return this.mint(old);
  }

  revoke(token: string): boolean {
    return this.grants.delete(token);
  }

  revokeAll(): void {
    this.grants.clear();
  }

  expireAll(): void {
    for (const grant of this.grants.values()) grant.expiresAt = -Infinity;
  }

  private mint({ login, scopes, account }: Pick<Grant, "login" | "scopes" | "account">): Grant {
    const { tokenLifetime } = this.settings;
    const issuedAt = this.clock.now();
    const grant = {
      token: `gho_demo${randomText(32)}`,
      refreshToken: tokenLifetime === null ? null : `ghr_demo${randomText(64)}`,
      login,
      scopes,
      issuedAt,
      expiresAt: issuedAt + (tokenLifetime ?? Infinity),
      account,
    };
    this.grants.set(grant.token, grant);
    return grant;
  }
}
