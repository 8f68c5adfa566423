import { ApiError, hasErrorCode } from "../api/error";
import { MAX_IN_FLIGHT } from "../api/request-queue";
import type { IssueDigest } from "../cache/cache";
import { logFault } from "../faults";
import { hasPassed } from "../scheduling/clock";
import { eachLimited } from "../scheduling/concurrency";
import { Abandoned, OVERLAP, stopsEverything, type Job } from "./job";
import { storeIssues } from "./listings";
import { mismatchOf, refreshComments, refreshIssue } from "./threads";

/** When more items than this fail in a row, the fault is not theirs. */
const MOST_FAILURES_IN_A_ROW = 5;

/** Up to this many items are checked even from the quota's reserve, as a part of the news. */
const FEW_ITEMS = 10;

/** GitHub's count of the repository's open items, if the repository list gave one. */
type OpenCount = number | undefined;

export function isReconcileDue(job: Job, openCount: OpenCount): boolean {
  const { changes, reconciled, retryAt } = job.checkpoint.get();
  return changes !== reconciled || hasCome(job, retryAt) || hasNewOpenDifference(job, openCount);
}

/** Looks for what no feed reports: issues and comments that were deleted or moved. */
export async function reconcile(job: Job, openCount: OpenCount): Promise<void> {
  const { checkpoint, monitor } = job;
  const { changes } = checkpoint.get();
  const listsOpenItems = hasNewOpenDifference(job, openCount);
  if (listsOpenItems) await listOpenItems(job);
  const failures = (await lookUpMissing(job)) + (await resolveMismatches(job));

  const later = monitor.serverNow() + OVERLAP;
  const by = openDifference(job, openCount);
  await checkpoint.update(({ openDifference: known }) => ({
    reconciled: changes,
    retryAt: failures > 0 ? later : null,
    // A difference may come from a list that lags, so it is accepted only when it is found twice.
    ...(listsOpenItems && { openDifference: { by, recheckAt: known?.by === by ? null : later } }),
  }));
}

/** `time` was set one `OVERLAP` ahead. */
const hasCome = ({ monitor }: Job, time: number | null) =>
  time !== null && hasPassed(OVERLAP, time - OVERLAP, monitor.serverNow());

function openDifference({ repoId, cache }: Job, openCount: OpenCount): number {
  return openCount === undefined ? 0 : openCount - cache.issueCounts(repoId).open;
}

/** GitHub's count is wrong for good on some repositories, so a known difference is left alone. */
function hasNewOpenDifference(job: Job, openCount: OpenCount): boolean {
  if (openCount === undefined) return false;
  const known = job.checkpoint.get().openDifference;
  const by = openDifference(job, openCount);
  return by !== (known?.by ?? 0) || (by !== 0 && hasCome(job, known!.recheckAt));
}

async function listOpenItems(job: Job): Promise<void> {
  const { repoId, api, cache, checkpoint } = job;
  const digests = await cache.digests(repoId);
  const unseen = new Set(digests.flatMap(({ open, number }) => (open ? number : [])));
  let page: string | undefined;
  do {
    job.proceed();
    const { items, next } = (await api.issues(repoId, { state: "open", page })).data!;
    await storeIssues(job, items);
    for (const { number } of items) unseen.delete(number);
    page = next ?? undefined;
  } while (page);
  await checkpoint.update(({ missing }) => ({
    missing: [...new Set([...missing, ...unseen])],
  }));
}

/** An issue that a listing lacked may merely have been updated while the listing was read. */
function lookUpMissing(job: Job): Promise<number> {
  const { checkpoint } = job;
  return forEachItem(job, checkpoint.get().missing, async (number) => {
    await refreshIssue(job, number);
    await checkpoint.update(({ missing }) => ({
      missing: missing.filter((other) => other !== number),
    }));
  });
}

/** GitHub's count is wrong for good on some issues, so each distinct mismatch is tried once. */
async function resolveMismatches(job: Job): Promise<number> {
  const { repoId, cache, checkpoint } = job;
  const { mismatches, movedIn } = checkpoint.get();
  // Their counts prove nothing: a deleted comment can make up for one that the feed passed.
  const unproven = new Set(movedIn);
  const isSuspect = (digest: IssueDigest) =>
    unproven.has(digest.number) || mismatchOf(digest) !== mismatches[digest.number];
  const suspects = (await cache.digests(repoId)).filter(isSuspect).map(({ number }) => number);

  return forEachItem(job, suspects, async (number) => {
    await refreshComments(job, number).catch(async (error) => {
      const mayHaveGone = hasErrorCode(error, "not_found", "gone");
      if (!mayHaveGone || (await refreshIssue(job, number)).status === "current") throw error;
    });
  });
}

/** An item that GitHub fails on holds up no other. Resolves to how many those were. */
export async function forEachItem(
  job: Job,
  numbers: number[],
  work: (number: number) => Promise<void>,
) {
  const failures = { total: 0, inARow: 0 };
  await eachLimited(numbers, MAX_IN_FLIGHT, async (number) => {
    job.proceed();
    if (numbers.length > FEW_ITEMS && job.monitor.reservedUntil() !== null) throw new Abandoned();
    try {
      await work(number);
      failures.inARow = 0;
    } catch (error) {
      const isOfItem =
        error instanceof ApiError && error.code !== "unreachable" && !stopsEverything(error);
      const isOutage =
        hasErrorCode(error, "timeout", "upstream") && ++failures.inARow > MOST_FAILURES_IN_A_ROW;
      if (!isOfItem || isOutage) throw error;
      failures.total++;
      logFault("checking one issue", error);
    }
  });
  return failures.total;
}
