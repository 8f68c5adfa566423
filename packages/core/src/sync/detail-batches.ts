import { z } from "zod";

import type { Api } from "../api/api";
import { readDetails } from "../api/details";
import { hasErrorCode } from "../api/error";
import type { IssueCache } from "../cache/cache";
import { DETAILS_BATCH_SIZE } from "../contract/details";
import type { IssueRef } from "../contract/issue";
import { persisted } from "../storage/persisted";

/** Enough to come down to one item and try a few more, before GraphQL is taken to be down. */
const MOST_FAILURES_IN_A_ROW = 8;
/** If so few items time out, one of them is at fault, and not their number. */
const SMALLEST_LIMIT = 6;
/** Each timeout costs extra quota, so the limit grows back by only one item in ten batches. */
const LIMIT_GROWTH = 0.1;

export interface DetailsJob {
  api: Api;
  cache: IssueCache;
  withProjects: boolean;
  serverNow(): number;
  /** Throws when the work should go no further. */
  proceed(): void;
  onStored(repoId: number): void;
}

/**
 * Fetches and stores the items' details, in order. GitHub cuts off a query that takes too long and
 * fails a whole one for one item, so a batch shrinks until it is answered, or its item passed over.
 */
export async function storeInBatches(
  job: DetailsJob,
  items: IssueRef[],
  afterBatch: (batch: IssueRef[], answered: boolean) => void,
): Promise<void> {
  const limit = persisted(job.cache.extras, "details.batchLimit", z.number(), DETAILS_BATCH_SIZE);
  let size = Math.floor(limit.get());
  let failuresInARow = 0;
  for (let start = 0; start < items.length;) {
    job.proceed();
    const batch = items.slice(start, start + size);
    try {
      await storeDetails(job, batch);
      for (const repoId of new Set(batch.map((item) => item.repoId))) job.onStored(repoId);
      failuresInARow = 0;
      if (limit.get() < DETAILS_BATCH_SIZE) limit.set(limit.get() + LIMIT_GROWTH);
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

/** The one way by which details reach the cache, for a batch as for an opened thread. */
export async function storeDetails(
  { api, cache, withProjects, serverNow }: Omit<DetailsJob, "proceed" | "onStored">,
  refs: IssueRef[],
): Promise<void> {
  const issues = (await cache.outlines(refs)).filter((issue) => issue !== undefined);
  if (issues.length === 0) return;
  const nodeIds = issues.map(({ nodeId }) => nodeId);
  const answers = await readDetails(api, { nodeIds, withProjects });
  const byNodeId = new Map(answers.map((details) => [details.facts.nodeId, details]));
  await cache.putDetails(
    issues.map(({ repoId, number, nodeId, updatedAt }) => ({
      ref: { repoId, number },
      details: byNodeId.get(nodeId) ?? null,
      askedAt: updatedAt,
    })),
    serverNow(),
  );
}
