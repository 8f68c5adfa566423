export interface Clock {
  /** Epoch milliseconds. */
  now(): number;
  /** Runs `task` after `ms`, and returns what cancels it. */
  after(ms: number, task: () => void): () => void;
  /** Lets input and drawing run between two slices of long work. */
  yield(): Promise<void>;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  after(ms, task) {
    const timer = setTimeout(task, ms);
    return () => clearTimeout(timer);
  },
  // React Native's setImmediate is a microtask, and would let nothing through.
  yield: () => new Promise((resolve) => setTimeout(resolve, 0)),
};

/** Ends early, and without an error, when `signal` aborts. */
export function sleep(clock: Clock, ms: number, signal?: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const cancelTimer = clock.after(ms, finish);
    signal?.addEventListener("abort", finish);
    function finish() {
      cancelTimer();
      signal?.removeEventListener("abort", finish);
      resolve();
    }
  });
}

/** A time far in the future was taken while the device's clock was wrong, and counts as long ago. */
export function hasPassed(span: number, since: number, now: number): boolean {
  return Math.abs(now - since) >= span;
}

/** As GitHub takes a time: in whole seconds. */
export function toSince(time: number): string {
  return `${new Date(time).toISOString().slice(0, 19)}Z`;
}

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
