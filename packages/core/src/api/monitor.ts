import { HOUR, MINUTE, SECOND, type Clock } from "../scheduling/clock";
import { ApiError, isUnanswered } from "./error";
import { errorOf, type Quota, type Reply, type Resource, type Transport } from "./transport";

/** GitHub's quotas reset hourly, so a longer pause can only come from a clock that was set back. */
const LONGEST_PAUSE = HOUR + MINUTE;

/** What the replies so far say about GitHub: whether it answers, its clock and the quotas. */
export interface Monitor {
  /** Refuses calls during a pause, because GitHub bans clients that keep trying. */
  readonly transport: Transport;
  /** Whether the last call got an answer. */
  answering(): boolean;
  serverNow(): number;
  /** By the device's clock. */
  pausedUntil(resource: Resource): number | null;
  /** More than half of the REST quota is left. */
  hasSpareQuota(): boolean;
}

interface MonitorOptions {
  transport: Transport;
  clock: Clock;
  /** A pause of the REST quota from before this launch. */
  pausedUntil: number | null;
  /** Called after every call that was sent. */
  onChange(): void;
}

export function createMonitor({ transport, clock, onChange, ...saved }: MonitorOptions): Monitor {
  const pauseEnds = { core: saved.pausedUntil ?? 0, graphql: 0 };
  const refusalsInARow = { core: 0, graphql: 0 };
  let coreQuota: Quota | null = null;
  let answering = true;
  let clockOffset = 0;

  function pausedUntil(resource: Resource): number | null {
    const left = pauseEnds[resource] - clock.now();
    return left > 0 && left <= LONGEST_PAUSE ? pauseEnds[resource] : null;
  }

  function pause(resource: Resource, ms: number) {
    const end = clock.now() + Math.min(Math.max(ms, SECOND), LONGEST_PAUSE);
    pauseEnds[resource] = Math.max(pausedUntil(resource) ?? 0, end);
  }

  function observe(resource: Resource, reply: Reply) {
    const error = errorOf(reply);
    answering = !isUnanswered(error);
    if (reply.serverTime !== null) clockOffset = reply.serverTime - clock.now();
    if (resource === "core") coreQuota = reply.quota ?? coreQuota;

    if (reply.quota?.remaining === 0) pause(resource, reply.quota.resetsIn);
    // Calls that were under way when a pause began say nothing new.
    else if (pausedUntil(resource) !== null) return;
    else if (error?.code === "rate_limited") {
      pause(resource, (error.retryAfter ?? 60) * SECOND * 2 ** refusalsInARow[resource]++);
    } else refusalsInARow[resource] = 0;
  }

  return {
    async transport(call) {
      if (call.resource === null) return transport(call);
      const pauseEnd = pausedUntil(call.resource);
      if (pauseEnd !== null) throw rateLimited(pauseEnd - clock.now());
      try {
        const reply = await transport(call);
        observe(call.resource, reply);
        return reply;
      } catch (error) {
        answering = !isUnanswered(error);
        throw error;
      } finally {
        onChange();
      }
    },
    answering: () => answering,
    serverNow: () => clock.now() + clockOffset,
    pausedUntil,
    hasSpareQuota: () => coreQuota === null || coreQuota.remaining > coreQuota.limit / 2,
  };
}

function rateLimited(ms: number): ApiError {
  return new ApiError({
    code: "rate_limited",
    message: `GitHub's request limit is used up. Try again in ${Math.ceil(ms / MINUTE)} min.`,
    retryAfter: Math.ceil(ms / SECOND),
  });
}
