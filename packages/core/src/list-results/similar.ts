import type { IssueRow } from "../cache/cache";
import type { IssueRef } from "../contract/issue";
import { logFault } from "../faults";
import { BEST_MATCH } from "../filter/filter";
import type { Session } from "../session/client";
import { firstRefs } from "./order";

export interface Similar {
  rows: IssueRow[];
  hasMore: boolean;
}

const BEST_FEW = 3;
/** The thread is drawn first, and one that is only passed through costs nothing. */
const DELAY_MS = 300;

/** Delivers the items that are most like one, once. Returns what withdraws the request. */
export function findSimilar(
  { cache, clock }: Session,
  to: IssueRef,
  deliver: (similar: Similar) => void,
): () => void {
  const stop = new AbortController();
  async function find() {
    const results = await cache.search({ kind: "similar", to }, BEST_MATCH, stop.signal);
    const rows = firstRefs(results, BEST_FEW).flatMap((ref) => cache.row(ref) ?? []);
    if (!stop.signal.aborted) deliver({ rows, hasMore: results.length > BEST_FEW });
  }
  const cancel = clock.after(DELAY_MS, () =>
    find().catch((error) => logFault("finding similar items", error)),
  );
  return () => {
    cancel();
    stop.abort();
  };
}
