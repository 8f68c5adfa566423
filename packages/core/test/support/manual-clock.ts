import type { Clock } from "../../src/scheduling/clock";

export const START = Date.parse("2027-01-06T09:00:00Z");

export type ManualClock = ReturnType<typeof createManualClock>;

const nextTurn = () => new Promise((resolve) => setImmediate(resolve));

/** Time stands still until a test moves it, and moves only once all that can run has run. */
export function createManualClock(start = START) {
  let now = start;
  let timers: { at: number; task: () => void }[] = [];
  let activity = 0;

  /** Resolves when nothing is left to do but wait for a timer. */
  async function settle() {
    for (let seen = -1; seen !== activity;) {
      seen = activity;
      await nextTurn();
      await nextTurn();
    }
  }

  function fireNext() {
    const timer = timers.shift()!;
    now = Math.max(now, timer.at);
    timer.task();
  }

  const clock: Clock = {
    now: () => now,
    after(ms, task) {
      const timer = { at: now + Math.max(0, ms), task };
      timers.splice(timers.findLastIndex((other) => other.at <= timer.at) + 1, 0, timer);
      activity++;
      return () => {
        timers = timers.filter((other) => other !== timer);
        activity++;
      };
    },
    yield: () => Promise.resolve(),
  };

  return {
    ...clock,
    settle,
    /** Runs every timer that falls due within `ms`, in order. */
    async advance(ms: number) {
      const end = now + ms;
      for (await settle(); timers[0] && timers[0].at <= end; await settle()) fireNext();
      now = Math.max(now, end);
    },
    /** Moves time on, timer by timer, for as long as `work` needs. */
    async until<Result>(work: Promise<Result>): Promise<Result> {
      let pending = true;
      void Promise.allSettled([work]).then(() => (pending = false));
      const limit = now + 7 * 24 * 3_600_000;
      for (await settle(); pending; await settle()) {
        if (!timers[0] || now > limit) throw new Error("The awaited work never finishes");
        fireNext();
      }
      return work;
    },
  };
}
