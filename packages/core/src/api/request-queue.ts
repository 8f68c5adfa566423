import { MINUTE, type Clock } from "../scheduling/clock";
import { ApiError } from "./error";
import type { Transport } from "./transport";

export const MAX_IN_FLIGHT = 4;
/** GitHub allows 900. */
export const MAX_PER_MINUTE = 800;

/** Most urgent first. Each lane leaves a part of the minute's requests to those above it. */
const LANES = [
  { name: "tap", perMinute: MAX_PER_MINUTE },
  { name: "issues", perMinute: MAX_PER_MINUTE - 20 },
  { name: "comments", perMinute: MAX_PER_MINUTE - 20 },
  { name: "chores", perMinute: MAX_PER_MINUTE / 2 },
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
  const waiting: Record<Lane, Waiting[]> = { tap: [], issues: [], comments: [], chores: [] };
  let startTimes: number[] = [];
  let inFlight = 0;
  let choresHeld = false;
  let closed = false;
  let cancelWake = () => {};

  function dispatch() {
    cancelWake();
    const now = clock.now();
    // A start in the future means that the device's clock was set back.
    startTimes = startTimes.filter((time) => time > now - MINUTE && time <= now);
    for (const { name, perMinute } of LANES) {
      if (name === "chores" && choresHeld) return;
      while (waiting[name].length > 0) {
        if (inFlight >= MAX_IN_FLIGHT) return;
        if (startTimes.length >= perMinute) {
          const freedAt = startTimes[startTimes.length - perMinute]! + MINUTE;
          cancelWake = clock.after(freedAt - now, dispatch);
          return;
        }
        inFlight++;
        startTimes.push(now);
        waiting[name].shift()!.start();
      }
    }
  }

  function release() {
    inFlight--;
    dispatch();
  }

  return {
    lane: (name) => async (call) => {
      if (closed && name !== "tap") throw stopped();
      await new Promise<void>((start, refuse) => {
        waiting[name].push({ start, refuse });
        dispatch();
      });
      return transport(call).finally(release);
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
