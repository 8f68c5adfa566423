import type { IssueRef } from "../contract/issue";
import { hasAllIssues, hasAllPosts, UNVISITED, wasFilled } from "./checkpoint";
import type { Content } from "./sync";
import type { SyncParts } from "./sync-parts";
import { mismatchOf } from "./threads";

export const CONTENTS: Content[] = ["issues", "comments", "reviews", "events"];

export function missingFromRepository(
  { cache, checkpoints }: SyncParts,
  repoId: number,
): Content[] {
  const checkpoint = checkpoints.find(repoId) ?? UNVISITED;
  const hasDetails = wasFilled(checkpoint) && cache.issueCounts(repoId).withoutDetails === 0;
  return lacking({
    issues: hasAllIssues(checkpoint),
    comments: wasFilled(checkpoint) && hasAllPosts(checkpoint.comments),
    reviews: hasDetails && hasAllPosts(checkpoint.lineComments),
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
    digest.cachedLineCommentCount >= digest.lineCommentCount || ref.number in lineMismatches;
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
