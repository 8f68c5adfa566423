/** Runs `work` on request, never twice at once. Requests during a run lead to one more after it. */
export function repeatable(work: () => Promise<void>) {
  let running: Promise<void> | null = null;
  let isRequested = false;

  async function runAll() {
    while (isRequested) {
      isRequested = false;
      await work();
    }
    running = null;
  }

  return {
    isRunning: () => running !== null,
    isRequested: () => isRequested,
    /** Resolves when no run is left. */
    request(): Promise<void> {
      isRequested = true;
      return (running ??= Promise.resolve().then(runAll));
    },
    finished: () => running,
  };
}
