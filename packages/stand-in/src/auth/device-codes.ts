import type { Settings } from "../settings";
import { type Clock, MINUTE, SECOND } from "../time";
import { randomText } from "./tokens";

export const CODE_LIFETIME = 15 * MINUTE;
const SLOW_DOWN_SECONDS = 5;
/** Timers fire a little early, and GitHub's own network delay hides that. */
const POLL_TOLERANCE = 200;

interface DeviceCode {
  deviceCode: string;
  userCode: string;
  scopes: string[];
  interval: number;
  expiresAt: number;
  polledAt: number;
  answer: { login: string } | "denied" | null;
}

export type PollOutcome =
  | { login: string; scopes: string[] }
  | { error: "authorization_pending" | "expired_token" | "access_denied" | "incorrect_device_code" }
  | { error: "slow_down"; interval: number };

export class DeviceCodes {
  private codes: DeviceCode[] = [];

  constructor(
    private readonly clock: Clock,
    private readonly settings: Settings,
  ) {}

  start(scopes: string[]): DeviceCode {
    const now = this.clock.now();
    const half = () => randomText(4, "BCDFGHJKLMNPQRSTVWXZ23456789");
    const code = {
      deviceCode: randomText(40),
      userCode: `${half()}-${half()}`,
      scopes,
      interval: this.settings.pollInterval,
      expiresAt: now + CODE_LIFETIME,
      polledAt: -Infinity,
      answer: null,
    };
    this.codes = [...this.codes.filter(({ expiresAt }) => expiresAt + CODE_LIFETIME > now), code];
    return code;
  }

  /** The unanswered code as a person typed it, or the latest one. */
  waiting(userCode?: string): DeviceCode | undefined {
    const bare = (text: string) => text.toUpperCase().replace(/[\s-]/g, "");
    return this.codes.findLast(
      (code) =>
        code.answer === null &&
        code.expiresAt > this.clock.now() &&
        (userCode === undefined || bare(userCode) === bare(code.userCode)),
    );
  }

  poll(deviceCode: string): PollOutcome {
    const code = this.codes.find((other) => other.deviceCode === deviceCode);
    if (!code) return { error: "incorrect_device_code" };
    const now = this.clock.now();
    if (code.expiresAt <= now) return { error: "expired_token" };
    if (code.answer === "denied") return { error: "access_denied" };
    if (code.answer) {
      this.codes = this.codes.filter((other) => other !== code);
      return { login: code.answer.login, scopes: this.settings.grantedScopes ?? code.scopes };
    }
    const early = now - code.polledAt < code.interval * SECOND - POLL_TOLERANCE;
    code.polledAt = now;
    if (!early) return { error: "authorization_pending" };
    code.interval += SLOW_DOWN_SECONDS;
    return { error: "slow_down", interval: code.interval };
  }
}
