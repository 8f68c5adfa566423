import type { Settings } from "../settings";
import { type Clock, HOUR, MINUTE, SECOND } from "../time";

export type Resource = "core" | "graphql";

const ANONYMOUS_LIMIT = 60;
const WRITE_POINTS = 5;
const GRAPHQL_SHARE_OF_TIME = 2 / 3;

interface Quota {
  used: number;
  resetAt: number;
}

interface ResponseTime {
  at: number;
  ms: number;
}

/** An account is null for callers without a token. */
export class Limits {
  /** What requests have taken from the hourly quotas, over all accounts. */
  spent = { core: 0, graphql: 0 };
  inFlight = 0;
  private readonly quotas = new Map<string, Quota>();
  private readonly lastMinute = new Map<string, number[]>();
  private readonly responseTimes = new Map<string, ResponseTime[]>();

  constructor(
    private readonly clock: Clock,
    private readonly settings: Settings,
  ) {}

  figures(account: string | null, resource: Resource) {
    const { used, resetAt } = this.quota(account, resource);
    const limit = account === null ? ANONYMOUS_LIMIT : this.settings.hourlyLimit;
    return { limit, remaining: Math.max(0, limit - used), used, reset: resetAt / SECOND, resource };
  }

  spend(account: string | null, resource: Resource, amount: number): void {
    this.quota(account, resource).used += amount;
    this.spent[resource] += amount;
  }

  spendTime(account: string | null, resource: Resource, ms: number): void {
    if (ms === 0) return;
    const time = { at: this.clock.now(), ms };
    this.recentTimes(`${account}`).push(time);
    if (resource === "graphql") this.recentTimes(`${account} graphql`).push(time);
  }

  setRemaining(account: string, resource: Resource, remaining: number, resetIn?: number): void {
    const quota = this.quota(account, resource);
    quota.used = this.settings.hourlyLimit - remaining;
    if (resetIn !== undefined) quota.resetAt = this.wholeSecondAfter(resetIn);
  }

  /** Counts the request against the secondary limits; gives the seconds to wait if it is refused. */
  admit(account: string | null, resource: Resource, method: string): number | null {
    const { concurrencyLimit, pointsPerMinute, creationsPerMinute, responseTimePerMinute } =
      this.settings;
    if (account !== null && !this.settings.separateSignIns && this.inFlight > concurrencyLimit) {
      return MINUTE / SECOND;
    }
    const writes = resource === "core" && method !== "GET";
    const creates = writes && method === "POST";
    return (
      this.waitForTime(`${account}`, responseTimePerMinute) ??
      this.waitForTime(`${account} ${resource}`, responseTimePerMinute * GRAPHQL_SHARE_OF_TIME) ??
      this.take(`${account} ${resource}`, writes ? WRITE_POINTS : 1, pointsPerMinute) ??
      (creates ? this.take(`${account} creations`, 1, creationsPerMinute) : null)
    );
  }

  private recentTimes(key: string): ResponseTime[] {
    const times = this.responseTimes.get(key) ?? [];
    this.responseTimes.set(key, times);
    while (times.length > 0 && times[0]!.at <= this.clock.now() - MINUTE) times.shift();
    return times;
  }

  private waitForTime(key: string, limit: number): number | null {
    const times = this.recentTimes(key);
    const spent = times.reduce((sum, { ms }) => sum + ms, 0);
    if (spent === 0 || spent < limit) return null;
    return Math.ceil((times[0]!.at + MINUTE - this.clock.now()) / SECOND);
  }

  private take(key: string, points: number, limit: number): number | null {
    const now = this.clock.now();
    const times = this.lastMinute.get(key) ?? [];
    this.lastMinute.set(key, times);
    while (times.length > 0 && times[0]! <= now - MINUTE) times.shift();
    if (times.length + points > limit)
      return Math.ceil(((times[0] ?? now) + MINUTE - now) / SECOND);
    for (let point = 0; point < points; point++) times.push(now);
    return null;
  }

  private quota(account: string | null, resource: Resource): Quota {
    const key = `${account} ${resource}`;
    let quota = this.quotas.get(key);
    if (!quota || quota.resetAt <= this.clock.now()) {
      quota = { used: 0, resetAt: this.wholeSecondAfter(HOUR) };
      this.quotas.set(key, quota);
    }
    return quota;
  }

  private wholeSecondAfter(ms: number): number {
    return Math.ceil((this.clock.now() + ms) / SECOND) * SECOND;
  }
}
