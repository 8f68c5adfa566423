import type { IssueCache } from "../cache/cache";
import type { IssueRef } from "../contract/issue";
import { isSettled, type Checkpoints } from "./checkpoint";
import type { Content } from "./sync";

export function missingFromRepositories(checkpoints: Checkpoints, repoIds: number[]): Content[] {
  const all = repoIds.map(checkpoints.find);
  if (all.some((checkpoint) => (checkpoint?.listedAt ?? null) === null)) {
    return ["issues", "comments"];
  }
  return all.some((checkpoint) => checkpoint?.feedWalk) ? ["comments"] : [];
}

export function missingFromThread(
  cache: IssueCache,
  checkpoints: Checkpoints,
  ref: IssueRef,
): Content[] {
  const digest = cache.digest(ref);
  const isShort = digest !== undefined && digest.cachedCommentCount < digest.commentCount;
  return isShort && !isSettled(checkpoints.find(ref.repoId)) ? ["comments"] : [];
}
