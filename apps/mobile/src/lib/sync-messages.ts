import { MINUTE } from "@issue-client/core/scheduling/clock";

import { clockTime } from "./format";

/** Rounded up, so that the pause is over by the time that it names. */
export function pausedMessage(until: number): string {
  return `Sync paused until ${clockTime(Math.ceil(until / MINUTE) * MINUTE)}`;
}
