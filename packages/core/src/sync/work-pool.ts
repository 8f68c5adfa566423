/** It must not reject. */
export type Task = () => Promise<void>;

/** Keeps up to `size` tasks going. Each is chosen only when there is room, from the state then. */
export function createWorkPool(size: number, nextTask: () => Task | undefined) {
  const running = new Set<Promise<void>>();

  function fill() {
    while (running.size < size) {
      const task = nextTask();
      if (!task) return;
      const work: Promise<void> = Promise.resolve()
        .then(task)
        .finally(() => {
          running.delete(work);
          fill();
        });
      running.add(work);
    }
  }

  return {
    fill,
    idleWorkers: () => size - running.size,
    /** Resolves when no task is running and none is to be had. */
    async drain() {
      for (fill(); running.size > 0;) await Promise.race(running);
    },
  };
}
