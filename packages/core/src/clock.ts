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

export function sleep(clock: Clock, ms: number): Promise<void> {
  return new Promise((resolve) => clock.after(ms, resolve));
}

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
