import { MINUTE, type Clock } from "../scheduling/clock";

/** Sums the amounts that were added in the last minute. */
export function createMinuteWindow(clock: Clock) {
  const entries: { at: number; amount: number }[] = [];
  let sum = 0;

  function dropOld() {
    const now = clock.now();
    // An entry in the future means that the device's clock was set back.
    while (entries.length > 0 && entries.at(-1)!.at > now) sum -= entries.pop()!.amount;
    while (entries.length > 0 && entries[0]!.at <= now - MINUTE) sum -= entries.shift()!.amount;
  }

  return {
    add(amount: number) {
      dropOld();
      entries.push({ at: clock.now(), amount });
      sum += amount;
    },
    mean: () => sum / (entries.length || 1),
    /** Milliseconds until the sum has come down to `limit`, or the window is empty. */
    untilAtMost(limit: number): number {
      dropOld();
      let left = sum;
      let wait = 0;
      for (const { at, amount } of entries) {
        if (left <= limit) break;
        left -= amount;
        wait = at + MINUTE - clock.now();
      }
      return wait;
    },
  };
}
