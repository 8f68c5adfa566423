import { z } from "zod";

import type { IssueDigest } from "../cache/cache";
import { HOUR } from "../scheduling/clock";
import { issueKey, type IssueRef } from "../contract/issue";
import { persisted } from "../storage/persisted";
import { storeFactsOf, type FactsJob } from "./fact-batches";

/** Checks, reviews and project membership change without moving an item's update time. */
const REFRESH_EVERY = 2 * HOUR;

const refreshSchema = z.object({
  startedAt: z.number(),
  withProjects: z.boolean(),
  /** The last item that it has passed; null once it is complete. */
  reached: z.object({ repoId: z.number(), number: z.number() }).nullable(),
});
const NEVER_REFRESHED = { startedAt: 0, withProjects: false, reached: null };

/**
 * Fetches what only GraphQL tells. New and changed items come first, the open ones leading; then the
 * refresh; then the items that GitHub did not answer for, so that they hold up no others.
 */
export async function syncFacts(job: FactsJob, repoIds: number[]): Promise<void> {
  const { cache } = job;
  const unanswered = persisted(cache.extras, "facts.unanswered", z.array(z.string()), []);
  const retries = new Map<string, IssueRef | null>(unanswered.get().map((key) => [key, null]));
  const open: IssueRef[] = [];
  const closed: IssueRef[] = [];
  const refreshable: IssueDigest[] = [];
  for (const repoId of repoIds) {
    for (const item of await cache.digests(repoId)) {
      if (item.factsAt !== null) {
        if (item.open || (job.withProjects && !item.hasProjects)) refreshable.push(item);
      } else if (retries.has(issueKey(item))) retries.set(issueKey(item), item);
      else (item.open ? open : closed).push(item);
    }
  }
  const toRetry = Array.from(retries.values()).filter((item) => item !== null);
  if (toRetry.length < retries.size) unanswered.set(toRetry.map(issueKey));

  function putLastUnlessAnswered([item]: IssueRef[], answered: boolean) {
    const key = issueKey(item!);
    if (!answered) unanswered.set([...unanswered.get().filter((other) => other !== key), key]);
  }

  await storeFactsOf(job, [...open, ...closed], putLastUnlessAnswered);
  await refreshIfDue(job, refreshable);
  await storeFactsOf(job, toRetry, putLastUnlessAnswered);
}

/** Facts that have not changed are not stored again, so the refresh keeps its own place. */
async function refreshIfDue(job: FactsJob, items: IssueDigest[]): Promise<void> {
  const { cache, withProjects, serverNow } = job;
  const refresh = persisted(cache.extras, "facts.refresh", refreshSchema, NEVER_REFRESHED);
  const last = refresh.get();
  const isTime = last.reached === null && serverNow() - last.startedAt >= REFRESH_EVERY;
  const current =
    isTime || (withProjects && !last.withProjects)
      ? { startedAt: serverNow(), withProjects, reached: { repoId: 0, number: 0 } }
      : last;
  const { reached, startedAt } = current;
  if (reached === null) return;

  const left = items.filter((item) => item.factsAt! <= startedAt && inOrder(item, reached) > 0);
  await storeFactsOf(job, left.sort(inOrder), (batch) => {
    const { repoId, number } = batch.at(-1)!;
    refresh.set({ ...current, reached: { repoId, number } });
  });
  refresh.set({ ...current, reached: null });
}

function inOrder(a: IssueRef, b: IssueRef): number {
  return a.repoId - b.repoId || a.number - b.number;
}
