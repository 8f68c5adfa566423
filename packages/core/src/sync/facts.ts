import type { Api } from "../api/api";
import { hasErrorCode } from "../api/error";
import type { IssueCache, IssueDigest } from "../cache/cache";
import { HOUR } from "../clock";
import { FACTS_BATCH_LIMIT, mayReadProjects } from "../contract/facts";

/** Checks, reviews and project membership change without moving an item's update time. */
const REFRESH_OPEN_EVERY = 2 * HOUR;

interface FactsJob {
  api: Api;
  cache: IssueCache;
  repoIds: number[];
  scopes: string[];
  serverNow(): number;
  /** Throws when the work should go no further. */
  proceed(): void;
}

/** Fetches what only GraphQL tells: first for open items, then for the rest, then what is stale. */
export async function syncFacts(job: FactsJob): Promise<void> {
  const wanted = await wantedItems(job);
  let failuresInARow = 0;
  for (let start = 0; start < wanted.length; start += FACTS_BATCH_LIMIT) {
    job.proceed();
    try {
      await storeFacts(job, wanted.slice(start, start + FACTS_BATCH_LIMIT));
      failuresInARow = 0;
    } catch (error) {
      // One batch that GitHub cannot answer must not keep all later ones waiting for ever.
      const ofThisBatch = hasErrorCode(
        error,
        "upstream",
        "timeout",
        "forbidden",
        "sso_required",
        "organization_restricted",
      );
      if (!ofThisBatch || ++failuresInARow === 3) throw error;
    }
  }
}

async function wantedItems({ cache, repoIds, serverNow }: FactsJob): Promise<IssueDigest[]> {
  const open: IssueDigest[] = [];
  const closed: IssueDigest[] = [];
  const stale: IssueDigest[] = [];
  const staleBefore = serverNow() - REFRESH_OPEN_EVERY;
  for (const repoId of repoIds) {
    for (const digest of await cache.digests(repoId)) {
      if (digest.factsAt === null) (digest.open ? open : closed).push(digest);
      else if (digest.open && digest.factsAt <= staleBefore) stale.push(digest);
    }
  }
  return [...open, ...closed, ...stale.sort((a, b) => a.factsAt! - b.factsAt!)];
}

async function storeFacts({ api, cache, scopes, serverNow }: FactsJob, batch: IssueDigest[]) {
  const items = [];
  for (const { repoId, number } of batch) {
    const thread = await cache.thread({ repoId, number });
    if (thread) items.push({ ref: { repoId, number }, issue: thread.issue });
  }
  if (items.length === 0) return;
  const answers = await api.facts({
    nodeIds: items.map(({ issue }) => issue.nodeId),
    withProjects: mayReadProjects(scopes),
  });
  const byNodeId = new Map(answers.map((facts) => [facts.nodeId, facts]));
  await cache.putFacts(
    items.map(({ ref, issue }) => ({
      ref,
      facts: byNodeId.get(issue.nodeId) ?? null,
      askedAt: issue.updatedAt,
    })),
    serverNow(),
  );
}
