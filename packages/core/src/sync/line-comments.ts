import { hasErrorCode } from "../api/error";
import type { IssueDigest } from "../cache/cache";
import { logFault } from "../faults";
import { hasAllPosts, type Span } from "./checkpoint";
import { isFeedDue, readNewPosts, readSpan, spanKey } from "./feeds";
import type { Job } from "./job";
import { forEachItem } from "./reconcile";
import { replacePosts } from "./threads";

/** Resolves to whether anything was stored, as do the other chores here. */
export async function readNewLineComments(job: Job): Promise<boolean> {
  const { repoId, cache, checkpoint, monitor } = job;
  if (!checkpoint.get().lineComments.inUse) {
    if (cache.issueCounts(repoId).pullRequests === 0) return false;
    await checkpoint.update(({ lineComments }) => ({
      lineComments: { ...lineComments, inUse: true },
    }));
  }
  if (!isFeedDue(checkpoint.get().lineComments, monitor.serverNow())) return false;
  await readNewPosts(job, "lineComments");
  return true;
}

/** The rest of the line comments, and any comments that are to be read again. */
export async function readOlderPosts(job: Job): Promise<boolean> {
  const failed = new Set<string>();
  let hasStored = false;
  for (const name of ["lineComments", "comments"] as const) {
    const isChore = (span: Span) => name === "lineComments" || span.again;
    const nextSpan = () =>
      job.checkpoint.get()[name].spans.find((span) => isChore(span) && !failed.has(spanKey(span)));
    for (let span = nextSpan(); span; span = nextSpan()) {
      try {
        await readSpan(job, name, span);
        hasStored = true;
      } catch (error) {
        // A page that GitHub always fails on holds up no other span.
        if (!hasErrorCode(error, "upstream")) throw error;
        logFault("fetching older posts", error);
        failed.add(spanKey(span));
      }
    }
  }
  return hasStored;
}

/** No feed reports a deleted line comment, but its pull request's details count one less. */
export async function checkLineCommentCounts(job: Job): Promise<boolean> {
  const { repoId, cache, checkpoint } = job;
  const { lineComments, lineMismatches } = checkpoint.get();
  if (!lineComments.inUse || !hasAllPosts(lineComments)) return false;
  const suspects = (await cache.digests(repoId)).filter((digest) => {
    const mismatch = digest.details === "current" && lineMismatchOf(digest);
    return mismatch && mismatch !== lineMismatches[digest.number];
  });

  const numbers = suspects.map(({ number }) => number);
  await forEachItem(job, numbers, async (number) => {
    await replacePosts(job, number, "line-comment");
    const digest = cache.digest({ repoId, number });
    const left = digest && lineMismatchOf(digest);
    await checkpoint.update(({ lineMismatches: { [number]: _tried, ...others } }) => ({
      lineMismatches: left ? { ...others, [number]: left } : others,
    }));
  });
  return numbers.length > 0;
}

/** Undefined when as many line comments are cached as the details report. */
export function lineMismatchOf(digest: IssueDigest) {
  const { cachedLineCommentCount: found, lineCommentCount, updatedAt } = digest;
  return found === lineCommentCount ? undefined : `${found}/${lineCommentCount}@${updatedAt}`;
}
