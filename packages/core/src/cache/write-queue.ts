import { AbortedError, type Pace, type Pacer } from "../scheduling/pacer";
import { update, type Change } from "./commit";
import { load } from "./recovery";
import type { Stores } from "./stores";

export type WriteQueue = ReturnType<typeof openWriteQueue>;

/** Loads the cache, then runs its writes one at a time. */
export function openWriteQueue(stores: Stores, pacer: Pacer, afterWrite: () => void) {
  const closer = new AbortController();
  const closing = closer.signal;
  let loaded = false;
  /** The last write in the queue, if it is of changes and has not begun. */
  let waiting: { changes: Change[]; done: Promise<void> } | undefined;

  const loading = load(stores, pacer.begin(closing), closing).then((touched) => {
    loaded = true;
    return touched;
  }, ignoreAbort);
  const ready = loading.then(afterWrite);
  /** A failure is the business of whoever asked for that write, and stops none of the next. */
  let last = ready.catch(() => {});

  /** Resolves to undefined when the cache is closed. */
  function enqueue<Result>(write: (pace: Pace) => Promise<Result>): Promise<Result | undefined> {
    if (closing.aborted) return Promise.resolve(undefined);
    waiting = undefined;
    const done = last.then(async () => {
      await ready;
      if (!loaded) return undefined;
      try {
        return await write(pacer.begin());
      } finally {
        afterWrite();
      }
    });
    last = done.then(
      () => {},
      () => {},
    );
    return done;
  }

  /** Changes that wait together are committed together, which costs far less than one by one. */
  function change(changes: Change[]): Promise<void> {
    if (closing.aborted) return Promise.resolve();
    if (!waiting) {
      const group = { changes: [], done: Promise.resolve() };
      group.done = enqueue((pace) => {
        if (waiting === group) waiting = undefined;
        return update(stores, group.changes, pace);
      });
      waiting = group;
    }
    waiting.changes = waiting.changes.concat(changes);
    return waiting.done;
  }

  return {
    ready,
    /** The items whose writes the last run may have cut short. */
    unfinished: async () => (await loading) ?? [],
    closing,
    enqueue,
    change,
    isLoaded: () => loaded,
    isClosed: () => closing.aborted,
    close() {
      closer.abort();
      return last;
    },
  };
}

function ignoreAbort(error: unknown): undefined {
  if (!(error instanceof AbortedError)) throw error;
  return undefined;
}
