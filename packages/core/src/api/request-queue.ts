import { SECOND, type Clock } from "../scheduling/clock";
import { ApiError } from "./error";
import { createMinuteWindow } from "./minute-window";
import type { Call, Reply, Transport } from "./transport";

export const MAX_IN_FLIGHT = 4;
/** GitHub allows 900. */
const MAX_PER_MINUTE = 800;
/** GitHub also limits the time that it spends on one user's requests in a minute. */
export const RESPONSE_TIME_PER_MINUTE = 90 * SECOND;

/** Most urgent first. Each lane leaves a part of the minute's requests and time to those above it. */
const LANES = [
  { name: "tap", requests: MAX_PER_MINUTE, time: Infinity },
  { name: "news", requests: MAX_PER_MINUTE - 20, time: RESPONSE_TIME_PER_MINUTE - 5 * SECOND },
  { name: "listings", requests: MAX_PER_MINUTE - 20, time: RESPONSE_TIME_PER_MINUTE - 10 * SECOND },
  { name: "backlog", requests: MAX_PER_MINUTE - 20, time: RESPONSE_TIME_PER_MINUTE - 10 * SECOND },
  { name: "chores", requests: MAX_PER_MINUTE / 2, time: RESPONSE_TIME_PER_MINUTE - 30 * SECOND },
] as const;
export type Lane = (typeof LANES)[number]["name"];

export interface RequestQueue {
  lane(name: Lane): Transport;
  holdChores(held: boolean): void;
  /** Refuses everything but taps from now on, since a tap may be sending what the user wrote. */
  close(): void;
}

interface Waiting {
  start(): void;
  refuse(error: ApiError): void;
}

export function createRequestQueue(transport: Transport, clock: Clock): RequestQueue {
  const waiting: Record<Lane, Waiting[]> = {
    tap: [],
    news: [],
    listings: [],
    backlog: [],
    chores: [],
  };
  const requests = createMinuteWindow(clock);
  const responseTime = createMinuteWindow(clock);
  let inFlight = 0;
  let choresHeld = false;
  let closed = false;
  let cancelWake = () => {};

  function dispatch() {
    cancelWake();
    for (const lane of LANES) {
      if (lane.name === "chores" && choresHeld) return;
      while (waiting[lane.name].length > 0) {
        if (inFlight >= MAX_IN_FLIGHT) return;
        // Replies that are still to come are taken to cost as much as the last minute's did.
        const toCome = (inFlight + 1) * responseTime.mean();
        const wait = Math.max(
          requests.untilAtMost(lane.requests - 1),
          responseTime.untilAtMost(lane.time - toCome),
        );
        if (wait > 0) {
          cancelWake = clock.after(wait, dispatch);
          return;
        }
        inFlight++;
        requests.add(1);
        waiting[lane.name].shift()!.start();
      }
    }
  }

  async function send(call: Call): Promise<Reply> {
    try {
      const reply = await transport(call);
      // Waiting for a GitHub that never answered cost it nothing.
      if (reply.serverTime !== null) responseTime.add(reply.responseTime);
      return reply;
    } finally {
      inFlight--;
      dispatch();
    }
  }

  return {
    lane: (name) => async (call) => {
      if (closed && name !== "tap") throw stopped();
      await new Promise<void>((start, refuse) => {
        waiting[name].push({ start, refuse });
        dispatch();
      });
      return send(call);
    },
    holdChores(held) {
      choresHeld = held;
      dispatch();
    },
    close() {
      closed = true;
      for (const { name } of LANES) {
        if (name !== "tap") for (const { refuse } of waiting[name].splice(0)) refuse(stopped());
      }
      dispatch();
    },
  };
}

function stopped(): ApiError {
  return new ApiError({ code: "unauthorized", message: "The session has ended." });
}
