import type { IssueRef } from "../contract/issue";
import { hasAllIssues, hasAllPosts, UNVISITED, wasFilled, type Checkpoint } from "./checkpoint";
import type { Content } from "./sync";
import type { SyncParts } from "./sync-parts";
import { mismatchOf } from "./threads";

export function missingFromRepositories({ checkpoints }: SyncParts, repoIds: number[]): Content[] {
  const all = repoIds.map((repoId) => checkpoints.find(repoId) ?? UNVISITED);
  const hasComments = (checkpoint: Checkpoint) =>
    wasFilled(checkpoint) && hasAllPosts(checkpoint.comments);
  return lacking({ issues: all.every(hasAllIssues), comments: all.every(hasComments) });
}

export function missingFromThread({ cache, checkpoints }: SyncParts, ref: IssueRef): Content[] {
  const digest = cache.digest(ref);
  if (!digest) return [];
  const { mismatches } = checkpoints.find(ref.repoId) ?? UNVISITED;
  const isCountWrong = mismatches[ref.number] === mismatchOf(digest);
  return lacking({ comments: digest.cachedCommentCount >= digest.commentCount || isCountWrong });
}

function lacking(isStored: Partial<Record<Content, boolean>>): Content[] {
  return (Object.keys(isStored) as Content[]).filter((content) => !isStored[content]);
}
