import type { Api } from "../api/api";
import { PAGE_SIZE } from "../api/page-size";
import { readAll } from "../api/pages";
import type { IssueCache } from "../cache/cache";
import type { Comment, IssueRef } from "../contract/issue";
import type { ThreadRefresh } from "./sync";

/** Stores GitHub's copy of an issue, or drops an issue that has left its repository. */
export async function refreshIssue(
  api: Api,
  cache: IssueCache,
  ref: IssueRef,
): Promise<ThreadRefresh> {
  const lookup = await api.issue(ref);
  if (lookup.status === "found") {
    await cache.putIssues([lookup.issue]);
    return { status: "current" };
  }
  await cache.removeIssues([ref]);
  if (lookup.status === "deleted") return lookup;
  return { status: "transferred", to: { repoName: lookup.repoName, number: lookup.number } };
}

/** Replaces an issue's comments with GitHub's, and returns how many those were. */
export async function refreshComments(api: Api, cache: IssueCache, ref: IssueRef): Promise<number> {
  const before = byId((await cache.thread(ref))?.comments ?? []);
  const answer = await fetchComments(api, ref, before);

  await cache.replaceComments(ref, (cached) => {
    const comments = new Map(answer);
    // What a sync or the user's own reply stored meanwhile may be newer than this answer.
    for (const comment of cached) {
      const earlier = before.get(comment.id);
      if (earlier?.updatedAt === comment.updatedAt && earlier.body === comment.body) continue;
      const fetched = comments.get(comment.id);
      if (!fetched || fetched.updatedAt <= comment.updatedAt) comments.set(comment.id, comment);
    }
    return [...comments.values()];
  });
  return answer.size;
}

/**
 * A deletion between two pages shifts another comment out of both, so an answer of several pages
 * that differs from the cache is read again. What either reading has is kept.
 */
async function fetchComments(api: Api, ref: IssueRef, cached: Map<number, Comment>) {
  const read = () => readAll((options) => api.comments(ref, options));
  const first = await read();
  const agrees = first.length === cached.size && first.every(({ id }) => cached.has(id));
  return byId(agrees || first.length < PAGE_SIZE ? first : [...first, ...(await read())]);
}

export async function refreshThread(
  api: Api,
  cache: IssueCache,
  ref: IssueRef,
): Promise<ThreadRefresh> {
  await cache.ready;
  const [issue, comments] = await Promise.allSettled([
    refreshIssue(api, cache, ref),
    refreshComments(api, cache, ref),
  ]);
  if (issue.status === "rejected") throw issue.reason;
  if (comments.status === "rejected" && issue.value.status === "current") throw comments.reason;
  return issue.value;
}

function byId(comments: Comment[]): Map<number, Comment> {
  return new Map(comments.map((comment) => [comment.id, comment]));
}
