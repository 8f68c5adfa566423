import type { Clock } from "./clock";

/** Long synchronous work, which yields wherever it may be paused. */
export type Work<Result = void> = Generator<void, Result, void>;

/** About how many simple steps such work takes between two chances to pause. */
export const STEP = 4000;

/** One task's share of the thread. */
export interface Pace {
  run<Result>(work: Work<Result>): Promise<Result>;
  /** Pauses if this task's slice is used up. */
  breathe(): Promise<void>;
  pause(): Promise<void>;
}

export type Signal = Pick<AbortSignal, "aborted">;

export interface Pacer {
  /** The task rejects at its next step once `signal` is aborted. */
  begin(signal?: Signal): Pace;
}

export class AbortedError extends Error {
  constructor() {
    super("The work was aborted.");
    this.name = "AbortError";
  }
}

const SLICE_MS = 6;

export function createPacer(clock: Clock): Pacer {
  // Paused tasks resume one at a time. Together, their slices would hold the thread as one long one.
  let lastTurn = Promise.resolve();

  function begin(signal?: Signal): Pace {
    let sliceStart = clock.now();

    function isDue(): boolean {
      if (signal?.aborted) throw new AbortedError();
      return Math.abs(clock.now() - sliceStart) >= SLICE_MS;
    }

    async function pause() {
      lastTurn = lastTurn.then(() => clock.yield());
      await lastTurn;
      sliceStart = clock.now();
    }

    return {
      pause,
      async run(work) {
        for (;;) {
          if (isDue()) await pause();
          const step = work.next();
          if (step.done) return step.value;
        }
      },
      async breathe() {
        if (isDue()) await pause();
      },
    };
  }

  return { begin };
}

export function runAtOnce<Result>(work: Work<Result>): Result {
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
  }
}
