import { hasErrorCode } from "../api/error";
import { MAX_IN_FLIGHT } from "../api/request-queue";
import type { IssueDigest } from "../cache/cache";
import { eachLimited } from "../scheduling/concurrency";
import { refreshComments, refreshIssue } from "./threads";
import type { VisitContext } from "./visit-context";

/** Looks for what no feed reports: issues and comments that were deleted or moved. */
export async function reconcile(context: VisitContext): Promise<void> {
  await lookUpMissing(context);
  await resolveMismatches(context);
  await context.checkpoints.update(context.repoId, () => ({ countsDue: false }));
}

/** An issue that a listing lacked may merely have been updated while the listing was read. */
function lookUpMissing(context: VisitContext): Promise<void> {
  const { repoId, cache, checkpoints, commentsApi } = context;
  return eachLimited(checkpoints.get(repoId).missing, MAX_IN_FLIGHT, async (number) => {
    context.proceed();
    const ref = { repoId, number };
    try {
      await refreshIssue(commentsApi, cache, ref);
    } catch (error) {
      // Moved to a repository that this account cannot read.
      if (!hasErrorCode(error, "not_found")) throw error;
      await cache.removeIssues([ref]);
    }
    await checkpoints.update(repoId, ({ missing }) => ({
      missing: missing.filter((other) => other !== number),
    }));
  });
}

/** GitHub's count is wrong for good on some issues, so each distinct mismatch is tried once. */
async function resolveMismatches(context: VisitContext): Promise<void> {
  const { repoId, cache, checkpoints, commentsApi } = context;
  const { mismatches: known, movedIn } = checkpoints.get(repoId);
  // Their counts prove nothing: a deleted comment can make up for one that the feed passed.
  const unproven = new Set(movedIn);
  const suspects = (await cache.digests(repoId)).filter(
    (digest) =>
      unproven.has(digest.number) ||
      mismatchOf(digest, digest.cachedCommentCount) !== known[digest.number],
  );

  return eachLimited(suspects, MAX_IN_FLIGHT, async (digest) => {
    context.proceed();
    const { number } = digest;
    const count = await refreshComments(commentsApi, cache, { repoId, number }).catch((error) => {
      // The issue has gone too. Opening it, or the next complete listing, removes it.
      if (hasErrorCode(error, "not_found", "gone")) return digest.cachedCommentCount;
      throw error;
    });
    const left = mismatchOf(digest, count);
    await checkpoints.update(repoId, (current) => {
      const { [number]: _tried, ...others } = current.mismatches;
      return {
        mismatches: left === undefined ? others : { ...others, [number]: left },
        movedIn: current.movedIn.filter((other) => other !== number),
      };
    });
  });
}

function mismatchOf({ commentCount, updatedAt }: IssueDigest, found: number): string | undefined {
  return found === commentCount ? undefined : `${found}/${commentCount}@${updatedAt}`;
}
