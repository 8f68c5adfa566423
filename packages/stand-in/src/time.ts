export interface Clock {
  /** Epoch milliseconds. */
  now(): number;
  /** Runs `task` after `ms`, and returns what cancels it. */
  after(ms: number, task: () => void): () => void;
}

export const realClock: Clock = {
  now: Date.now,
  after: (ms, task) => clearTimeout.bind(null, setTimeout(task, ms)),
};

export const SECOND = 1000;
export const MINUTE = 60_000;
export const HOUR = 3_600_000;
export const DAY = 86_400_000;

/** An ISO date or epoch milliseconds. */
export type Time = string | number;

/** GitHub keeps whole seconds. */
export function toStamp(time: Time): number {
  const ms = typeof time === "string" ? Date.parse(time) : time;
  return Math.floor(ms / SECOND) * SECOND;
}

export function isoTime(stamp: number): string {
  return `${new Date(stamp).toISOString().slice(0, 19)}Z`;
}
