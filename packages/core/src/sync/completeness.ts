import type { IssueRef } from "../contract/issue";
import { hasAllIssues, hasAllPosts, UNVISITED, wasFilled } from "./checkpoint";
import { lineMismatchOf } from "./line-comments";
import type { Content } from "./sync";
import type { SyncParts } from "./sync-parts";
import { mismatchOf } from "./threads";

export const CONTENTS: Content[] = ["issues", "comments", "reviews", "events"];

export function missingFromRepository(
  { cache, checkpoints }: SyncParts,
  repoId: number,
): Content[] {
  const checkpoint = checkpoints.find(repoId) ?? UNVISITED;
  const { withoutDetails, pullRequests, comments, cachedComments } = cache.issueCounts(repoId);
  const hasFailedThreads = checkpoint.retryAt !== null && cachedComments < comments;
  const hasDetails = wasFilled(checkpoint) && withoutDetails === 0;
  // The checkpoint learns of pull requests from a chore, which may be waiting for quota.
  const lineComments = { ...checkpoint.lineComments, inUse: pullRequests > 0 };
  return lacking({
    issues: hasAllIssues(checkpoint),
    comments: wasFilled(checkpoint) && hasAllPosts(checkpoint.comments) && !hasFailedThreads,
    reviews: hasDetails && hasAllPosts(lineComments),
    events: hasDetails,
  });
}

export function missingFromThread({ cache, checkpoints }: SyncParts, ref: IssueRef): Content[] {
  const digest = cache.digest(ref);
  if (!digest) return [];
  const { mismatches, lineMismatches } = checkpoints.find(ref.repoId) ?? UNVISITED;
  // A count that is still too high after the posts were read is wrong.
  const hasComments =
    digest.cachedCommentCount >= digest.commentCount ||
    mismatches[ref.number] === mismatchOf(digest);
  const hasLineComments =
    digest.cachedLineCommentCount >= digest.lineCommentCount ||
    lineMismatches[ref.number] === lineMismatchOf(digest);
  const hasDetails = digest.details !== "none";
  return lacking({
    comments: hasComments,
    reviews: !digest.isPullRequest || (hasDetails && hasLineComments),
    events: hasDetails,
  });
}

function lacking(isStored: Partial<Record<Content, boolean>>): Content[] {
  return CONTENTS.filter((content) => isStored[content] === false);
}
