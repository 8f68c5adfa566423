import type { IssueRef } from "../contract/issue";
import type { Thread } from "../records/record";
import { sleep } from "../scheduling/clock";
import type { Session } from "../session/client";
import { logFault } from "../faults";

/** A sync writes many times a second, mostly to other issues. */
const REREAD_MS = 300;

/** Delivers the cached thread, and again after the cache changes. Returns what stops it. */
export function watchThread(
  { cache, clock }: Pick<Session, "cache" | "clock">,
  ref: IssueRef,
  deliver: (thread: Thread | undefined) => void,
): () => void {
  let open = true;
  let stale = true;
  let following = false;

  async function follow() {
    following = true;
    while (stale && open) {
      stale = false;
      // A read that fails counts as a miss, which a refresh mends or explains.
      const cached = await cache.thread(ref).catch((error) => logFault("reading a thread", error));
      if (open) deliver(cached);
      await sleep(clock, REREAD_MS);
    }
    following = false;
  }

  void follow();
  const unsubscribe = cache.revision$.onChange(() => {
    stale = true;
    if (!following) void follow();
  });
  return () => {
    open = false;
    unsubscribe();
  };
}
