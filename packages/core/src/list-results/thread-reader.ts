import type { IssueRef } from "../contract/issue";
import type { Thread } from "../records/record";
import { perSession } from "../session/per-session";
import { logFault } from "../faults";

/**
 * Reads the threads behind rows one per turn, in the order asked, so that a screenful never holds
 * up a key or a scroll. Asking returns what withdraws the request.
 */
export const threadReaderOf = perSession(({ cache, clock }) => {
  let queue = Promise.resolve();
  return (
    ref: IssueRef,
    deliver: (thread: Thread | undefined) => void | Promise<void>,
  ): (() => void) => {
    let wanted = true;
    async function readAndDeliver() {
      if (!wanted) return;
      await clock.yield();
      // A row is whole without its text, and opening it reports text that cannot be read.
      const thread = wanted
        ? await cache.thread(ref).catch((error) => logFault("reading a thread", error))
        : undefined;
      if (wanted) await deliver(thread);
    }
    queue = queue.then(readAndDeliver).catch((error) => logFault("describing a row", error));
    return () => {
      wanted = false;
    };
  };
});
