import { z } from "zod";

import type { IssueDigest } from "../cache/cache";
import type { IssueRef } from "../contract/issue";
import { hasPassed, HOUR } from "../scheduling/clock";
import { persisted } from "../storage/persisted";
import { storeInBatches, type DetailsJob } from "./detail-batches";
import { openUnanswered } from "./unanswered";

/** Checks, resolved conversations and references change without moving an item's update time. */
const REFRESH_EVERY = 6 * HOUR;

const refreshSchema = z.object({
  startedAt: z.number(),
  withProjects: z.boolean(),
  /** The last item that it has passed; null once it is complete. */
  reached: z.object({ repoId: z.number(), number: z.number() }).nullable(),
});
const NEVER_REFRESHED = { startedAt: 0, withProjects: false, reached: null };

/** Sorts the work of fetching what only GraphQL tells into two steps. Each goes newest first. */
export function planDetails(job: DetailsJob, items: IssueDigest[]) {
  const unanswered = openUnanswered(job);
  const retries: IssueDigest[] = [];
  const open: IssueDigest[] = [];
  const changed: IssueDigest[] = [];
  const archive: IssueDigest[] = [];
  const refreshable: IssueDigest[] = [];
  for (const item of items) {
    if (item.details === "current") {
      if (item.open || (job.withProjects && !item.hasProjects)) refreshable.push(item);
    } else if (unanswered.has(item)) retries.push(item);
    else (item.open ? open : item.details === "stale" ? changed : archive).push(item);
  }

  const stale = [...open, ...changed, ...retries].filter(({ details }) => details === "stale");
  const store = (refs: IssueRef[]) =>
    storeInBatches(job, refs, ([item], answered) => answered || unanswered.add(item!));

  return {
    /** Open items, those that changed, and the periodic refresh. */
    async current() {
      unanswered.keepOnly(retries);
      await store([...open.sort(newestFirst), ...changed.sort(newestFirst)]);
      await refreshIfDue(job, refreshable);
    },
    /** Closed items; and last those that GitHub did not answer for, so that they hold up no others. */
    async archive() {
      await store(archive.sort(newestFirst));
      await store(retries.filter(unanswered.isDue));
    },
    /** The repositories with an item that has changed, and still has its earlier details. */
    behind: (): number[] =>
      stale
        .filter((item) => job.cache.digest(item)?.details === "stale")
        .map(({ repoId }) => repoId),
  };
}

/** Details that have not changed are not stored again, so the refresh keeps its own place. */
async function refreshIfDue(job: DetailsJob, items: IssueDigest[]): Promise<void> {
  const { cache, withProjects, serverNow } = job;
  const refresh = persisted(cache.extras, "facts.refresh", refreshSchema, NEVER_REFRESHED);
  const last = refresh.get();
  const isTime = last.reached === null && hasPassed(REFRESH_EVERY, last.startedAt, serverNow());
  const current =
    isTime || (withProjects && !last.withProjects)
      ? { startedAt: serverNow(), withProjects, reached: { repoId: 0, number: 0 } }
      : last;
  const { reached, startedAt } = current;
  if (reached === null) return;

  const isFresh = ({ factsAt }: IssueDigest) =>
    factsAt! > startedAt && !hasPassed(REFRESH_EVERY, factsAt!, serverNow());
  const left = items.filter((item) => !isFresh(item) && inOrder(item, reached) > 0);
  await storeInBatches(job, left.sort(inOrder), (batch) => {
    const { repoId, number } = batch.at(-1)!;
    refresh.set({ ...current, reached: { repoId, number } });
  });
  refresh.set({ ...current, reached: null });
}

const newestFirst = (a: IssueDigest, b: IssueDigest) => b.updatedAt - a.updatedAt;

function inOrder(a: IssueRef, b: IssueRef): number {
  return a.repoId - b.repoId || a.number - b.number;
}
