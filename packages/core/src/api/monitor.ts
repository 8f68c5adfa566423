import { errorReplySchema } from "../contract/replies";
import { HOUR, MINUTE, SECOND, type Clock } from "../scheduling/clock";
import { ApiError, hasErrorCode, isUnanswered } from "./error";
import { errorOf, type Quota, type Reply, type Resource, type Transport } from "./transport";

/** GitHub's quotas reset hourly, so a longer pause can only come from a clock that was set back. */
const LONGEST_PAUSE = HOUR + MINUTE;
/** Long work leaves this share of an hourly quota to taps, and to the user's other tools. */
const RESERVE = 1 / 5;

/** Who gave no answer. */
export type Silence = "backend" | "github";

/** What the replies so far say about GitHub: whether it answers, its clock and the quotas. */
export interface Monitor {
  /** Refuses calls during a pause, because GitHub bans clients that keep trying. */
  readonly transport: Transport;
  /** Null if the last call got an answer. */
  silence(): Silence | null;
  answering(): boolean;
  serverNow(): number;
  /** By the device's clock, as is `reservedUntil`. */
  pausedUntil(resource: Resource): number | null;
  /** When a quota that is down to its reserve will be full again. */
  reservedUntil(resource?: Resource): number | null;
  /** More than half of the REST quota is left. */
  hasSpareQuota(): boolean;
}

interface MonitorOptions {
  transport: Transport;
  clock: Clock;
  /** A pause of the REST quota from before this launch. */
  pausedUntil: number | null;
  /** A call changed the silence, or the pause or reserve of the REST quota. */
  onChange(): void;
}

export function createMonitor({ transport, clock, onChange, ...saved }: MonitorOptions): Monitor {
  const pauseEnds = { core: saved.pausedUntil ?? 0, graphql: 0 };
  const reserveEnds = { core: 0, graphql: 0 };
  const refusalsInARow = { core: 0, graphql: 0 };
  let coreQuota: Quota | null = null;
  let silence: Silence | null = null;
  let clockOffset = 0;

  function ifAhead(time: number): number | null {
    const left = time - clock.now();
    return left > 0 && left <= LONGEST_PAUSE ? time : null;
  }
  const pausedUntil = (resource: Resource) => ifAhead(pauseEnds[resource]);
  const reservedUntil = (resource: Resource = "core") => ifAhead(reserveEnds[resource]);
  const endAfter = (ms: number) => clock.now() + Math.min(Math.max(ms, SECOND), LONGEST_PAUSE);

  function pause(resource: Resource, ms: number) {
    pauseEnds[resource] = Math.max(pausedUntil(resource) ?? 0, endAfter(ms));
  }

  function observeRefusal(resource: Resource, error: unknown) {
    // Calls that were under way when a pause began say nothing new.
    if (pausedUntil(resource) !== null) return;
    if (!hasErrorCode(error, "rate_limited")) refusalsInARow[resource] = 0;
    else pause(resource, (error.retryAfter ?? 60) * SECOND * 2 ** refusalsInARow[resource]++);
  }

  function observe(resource: Resource, reply: Reply) {
    const { quota, serverTime } = reply;
    const error = errorOf(reply);
    // GitHub ends a GraphQL query that asks too much, and is well all the same.
    const isSilent = isUnanswered(error) && !(resource === "graphql" && error?.code === "timeout");
    silence = isSilent ? silentOne(reply) : null;
    if (serverTime !== null) clockOffset = serverTime - clock.now();
    if (quota) {
      if (resource === "core") coreQuota = quota;
      const isLow = quota.remaining <= quota.limit * RESERVE;
      reserveEnds[resource] = isLow ? (reservedUntil(resource) ?? endAfter(quota.resetsIn)) : 0;
      if (quota.remaining === 0) pause(resource, quota.resetsIn);
    }
    observeRefusal(resource, error);
  }

  const summary = () => `${silence} ${pausedUntil("core")} ${reservedUntil()}`;
  function noticing(change: () => void) {
    const before = summary();
    change();
    if (summary() !== before) onChange();
  }

  return {
    async transport(call) {
      const { resource } = call;
      if (resource === null) return transport(call);
      const pauseEnd = pausedUntil(resource);
      if (pauseEnd !== null) throw rateLimited(pauseEnd - clock.now());
      const reply = await transport(call).catch((error) => {
        noticing(() => {
          silence = isUnanswered(error) ? "backend" : null;
          // Renewing the token can be limited too.
          if (hasErrorCode(error, "rate_limited")) observeRefusal(resource, error);
        });
        throw error;
      });
      noticing(() => observe(resource, reply));
      return reply;
    },
    silence: () => silence,
    answering: () => silence === null,
    serverNow: () => clock.now() + clockOffset,
    pausedUntil,
    reservedUntil,
    hasSpareQuota: () => coreQuota === null || coreQuota.remaining > coreQuota.limit / 2,
  };
}

/** Only the backend names its errors, so any other is from a proxy in front of it. */
function silentOne(reply: Reply): Silence {
  return errorReplySchema.safeParse(reply.json).success ? "github" : "backend";
}

function rateLimited(ms: number): ApiError {
  return new ApiError({
    code: "rate_limited",
    message: `GitHub's request limit is used up. Try again in ${Math.ceil(ms / MINUTE)} min.`,
    retryAfter: Math.ceil(ms / SECOND),
  });
}
