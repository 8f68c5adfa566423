import type { IssueRef } from "../contract/issue";
import { hasAllIssues, hasAllPosts, UNVISITED, wasFilled } from "./checkpoint";
import type { Content } from "./sync";
import type { SyncParts } from "./sync-parts";
import { mismatchOf } from "./threads";

export function missingFromRepositories(parts: SyncParts, repoIds: number[]): Content[] {
  const isStored = { issues: true, comments: true, reviews: true, events: true };
  for (const repoId of repoIds) {
    const checkpoint = parts.checkpoints.find(repoId) ?? UNVISITED;
    const hasDetails =
      wasFilled(checkpoint) && parts.cache.issueCounts(repoId).withoutDetails === 0;
    isStored.issues &&= hasAllIssues(checkpoint);
    isStored.comments &&= wasFilled(checkpoint) && hasAllPosts(checkpoint.comments);
    isStored.reviews &&= hasDetails && hasAllPosts(checkpoint.lineComments);
    isStored.events &&= hasDetails;
  }
  return lacking(isStored);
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
  return (Object.keys(isStored) as Content[]).filter((content) => !isStored[content]);
}
