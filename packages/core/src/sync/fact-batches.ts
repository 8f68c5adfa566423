import { z } from "zod";

import type { Api } from "../api/api";
import { hasErrorCode } from "../api/error";
import type { IssueCache } from "../cache/cache";
import { FACTS_BATCH_LIMIT } from "../contract/facts";
import type { IssueRef } from "../contract/issue";
import { persisted } from "../storage/persisted";

/** Enough to come down to one item and try a few more, before GraphQL is taken to be down. */
const MOST_FAILURES_IN_A_ROW = 8;
/** If so few items time out, one of them is at fault, and not their number. */
const SMALLEST_LIMIT = 6;
/** Each timeout costs extra quota, so the limit grows back by only one item in ten batches. */
const LIMIT_GROWTH = 0.1;

export interface FactsJob {
  api: Api;
  cache: IssueCache;
  withProjects: boolean;
  serverNow(): number;
  /** Throws when the work should go no further. */
  proceed(): void;
}

/**
 * Fetches and stores the items' facts, in order. GitHub cuts off a query that takes too long and
 * fails a whole one for one item, so a batch shrinks until it is answered, or its item passed over.
 */
export async function storeFactsOf(
  job: FactsJob,
  items: IssueRef[],
  afterBatch: (batch: IssueRef[], answered: boolean) => void,
): Promise<void> {
  const limit = persisted(job.cache.extras, "facts.batchLimit", z.number(), FACTS_BATCH_LIMIT);
  let size = Math.floor(limit.get());
  let failuresInARow = 0;
  for (let start = 0; start < items.length;) {
    job.proceed();
    const batch = items.slice(start, start + size);
    try {
      await storeBatch(job, batch);
      failuresInARow = 0;
      if (limit.get() < FACTS_BATCH_LIMIT) limit.set(limit.get() + LIMIT_GROWTH);
    } catch (error) {
      if (hasErrorCode(error, "timeout") && failuresInARow === 0 && batch.length > SMALLEST_LIMIT) {
        limit.set(Math.max(batch.length / 2, SMALLEST_LIMIT));
      }
      if (!mayBeOfOneBatch(error) || ++failuresInARow === MOST_FAILURES_IN_A_ROW) throw error;
    }
    const answered = failuresInARow === 0;
    size = answered ? Math.min(size * 2, Math.floor(limit.get())) : Math.ceil(batch.length / 4);
    if (!answered && batch.length > 1) continue;
    start += batch.length;
    afterBatch(batch, answered);
  }
}

function mayBeOfOneBatch(error: unknown): boolean {
  return hasErrorCode(
    error,
    "upstream",
    "timeout",
    "forbidden",
    "sso_required",
    "organization_restricted",
  );
}

async function storeBatch({ api, cache, withProjects, serverNow }: FactsJob, batch: IssueRef[]) {
  const items = [];
  for (const { repoId, number } of batch) {
    const thread = await cache.thread({ repoId, number });
    if (thread) items.push({ ref: { repoId, number }, issue: thread.issue });
  }
  if (items.length === 0) return;
  const answers = await api.facts({
    nodeIds: items.map(({ issue }) => issue.nodeId),
    withProjects,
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
