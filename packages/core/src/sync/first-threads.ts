import { PAGE_SIZE } from "../api/page-size";
import type { IssueCache } from "../cache/cache";
import { issueKey, type IssueRef } from "../contract/issue";
import { DEFAULT_SORT, EVERYTHING, type Filter } from "../filter/filter";
import { expectedSize, wasFilled, type Checkpoint } from "./checkpoint";

/** What the list shows before it is scrolled far. */
const FIRST_ROWS = 30;
const OPEN_ITEMS = 500;
/** The comment feed brings them again, so they may add no more than this to a sync's requests. */
const EXTRA_SHARE = 1 / 4;

const OPEN: Filter = { kind: "flag", flag: "open" };

/** Picks the threads that are worth a request of their own, ahead of a long comment feed. */
export function createFirstThreads(cache: IssueCache) {
  const picked = new Set<string>();

  async function newest(filter: Filter, count: number): Promise<IssueRef[]> {
    const results = await cache.search(filter, DEFAULT_SORT);
    if (results.length < count) await results.finish();
    return Array.from({ length: Math.min(count, results.length) }, (_, at) => results.refAt(at));
  }

  /** Those not picked before, most wanted first, in the repositories that are being filled. */
  return async function pick(checkpoints: Map<number, Checkpoint>): Promise<IssueRef[]> {
    const filling = [...checkpoints.values()].filter((checkpoint) => !wasFilled(checkpoint));
    const allowance = allowanceFor(filling) - picked.size;
    if (allowance <= 0) return [];

    // Below this time, a listing may still bring items that belong further up.
    const listedDownTo = Math.max(
      0,
      ...filling.flatMap(({ listings }) => listings.map(({ place }) => place?.reached ?? 0)),
    );
    const open = (await newest(OPEN, OPEN_ITEMS)).filter(
      (ref) => (cache.digest(ref)?.updatedAt ?? 0) >= listedDownTo,
    );
    const refs = [];
    for (const ref of [...(await newest(EVERYTHING, FIRST_ROWS)), ...open]) {
      const digest = cache.digest(ref);
      const checkpoint = checkpoints.get(ref.repoId);
      if (!digest || !checkpoint || wasFilled(checkpoint) || picked.has(issueKey(ref))) continue;
      if (digest.cachedCommentCount >= digest.commentCount) continue;
      picked.add(issueKey(ref));
      if (refs.push(ref) === allowance) break;
    }
    return refs;
  };
}

function allowanceFor(filling: Checkpoint[]): number {
  const pages = { issues: 0, comments: 0 };
  for (const { items, comments } of filling.map(expectedSize)) {
    pages.issues += items / PAGE_SIZE;
    pages.comments += comments / PAGE_SIZE;
  }
  // A short feed brings every thread sooner.
  if (pages.comments <= FIRST_ROWS) return 0;
  return Math.max(FIRST_ROWS, Math.floor((pages.issues + pages.comments) * EXTRA_SHARE));
}
