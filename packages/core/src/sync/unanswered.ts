import { z } from "zod";

import type { IssueDigest } from "../cache/cache";
import { issueKey, type IssueRef } from "../contract/issue";
import { DAY, hasPassed, MINUTE } from "../scheduling/clock";
import { persisted } from "../storage/persisted";
import type { DetailsJob } from "./detail-batches";

const FIRST_WAIT = 5 * MINUTE;
const LONGEST_WAIT = DAY;

/** By item: when GitHub last failed on it, and how long to wait from then. */
const failuresSchema = z.record(z.string(), z.object({ at: z.number(), wait: z.number() }));

/** The items whose details GitHub failed on, even when they were asked for alone. */
export function openUnanswered({ cache, serverNow }: DetailsJob) {
  const failures = persisted(cache.extras, "facts.unanswered", failuresSchema, {});
  const failureOf = (item: IssueRef) => failures.get()[issueKey(item)];

  return {
    has: (item: IssueRef) => failureOf(item) !== undefined,
    /** One failure may be chance, so the next sync tries again. Each further one doubles the wait. */
    add(item: IssueRef) {
      const last = failureOf(item);
      const wait = last ? Math.min(last.wait * 2 || FIRST_WAIT, LONGEST_WAIT) : 0;
      failures.set({ ...failures.get(), [issueKey(item)]: { at: serverNow(), wait } });
    },
    /** Its wait is over, or it has changed since. */
    isDue(item: IssueDigest): boolean {
      const last = failureOf(item);
      return !last || item.updatedAt > last.at || hasPassed(last.wait, last.at, serverNow());
    },
    keepOnly(items: IssueRef[]) {
      const keys = new Set(items.map(issueKey));
      const all = Object.entries(failures.get());
      const kept = all.filter(([key]) => keys.has(key));
      if (kept.length < all.length) failures.set(Object.fromEntries(kept));
    },
  };
}
