import { MINUTE } from "../scheduling/clock";
import { perSession } from "../session/per-session";

/** All that the results of fixed criteria depend on: the cache, the viewer's teams, and the date. */
export interface Inputs {
  /** Differs whenever one of them does. */
  stamp(): string;
  /** Calls `check` whenever the stamp may have changed. Returns what stops it. */
  watch(check: () => void): () => void;
}

export const inputsOf = perSession(({ cache, clock, directory }): Inputs => {
  const startOfDay = () => new Date(clock.now()).setHours(0, 0, 0, 0);
  return {
    stamp: () => `${cache.revision$.peek()} ${directory.revision$.peek()} ${startOfDay()}`,
    watch(check) {
      // Each minute, since a timer set for midnight is late after a sleep or in a new time zone.
      const nextMinute = () => clock.after(MINUTE - (clock.now() % MINUTE), onMinute);
      let cancelTimer = nextMinute();
      function onMinute() {
        cancelTimer = nextMinute();
        check();
      }
      const stops = [cache.revision$.onChange(check), directory.revision$.onChange(check)];
      return () => {
        cancelTimer();
        for (const stop of stops) stop();
      };
    },
  };
});
