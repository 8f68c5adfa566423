import { hasErrorCode } from "../api/error";
import { PAGE_SIZE } from "../api/page-size";
import { readAll } from "../api/pages";
import type { IssueDigest } from "../cache/cache";
import type { Comment } from "../contract/issue";
import type { IssueLookup } from "../contract/replies";
import { logFault } from "../faults";
import { finishAll } from "../scheduling/concurrency";
import { storeDetails } from "./detail-batches";
import type { Job } from "./job";
import type { ThreadRefresh } from "./sync";

/** Replaces all that is cached of one item with GitHub's. */
export async function refreshThread(
  job: Job,
  number: number,
  withProjects: boolean,
): Promise<ThreadRefresh> {
  await job.cache.ready;
  const refreshRest = () => refreshDiscussion(job, number, withProjects);
  // Asking for the rest takes the item's kind and its GraphQL id.
  const isCached = job.cache.digest({ repoId: job.repoId, number }) !== undefined;
  const [issue, comments, rest] = await Promise.allSettled([
    refreshIssue(job, number),
    replacePosts(job, number, "comment"),
    isCached && refreshRest(),
  ]);
  if (issue.status === "rejected") throw issue.reason;
  if (issue.value.status !== "current") return issue.value;
  if (comments.status === "rejected") throw comments.reason;
  await noteCommentCount(job, number, comments.value);
  if (rest.status === "rejected") throw rest.reason;
  const hasDetails = isCached ? rest.value : await refreshRest();
  return hasDetails ? issue.value : { ...issue.value, withoutDetails: true };
}

/** Its line comments, reviews and events. Resolves to whether the last two could be fetched. */
async function refreshDiscussion(
  job: Job,
  number: number,
  withProjects: boolean,
): Promise<boolean> {
  const { repoId, api, cache, monitor } = job;
  const ref = { repoId, number };
  // GraphQL has a quota of its own. Without it the thread says what it lacks, and a chore tries again.
  const details = storeDetails({ api, cache, withProjects, serverNow: monitor.serverNow }, [
    ref,
  ]).then(
    () => true,
    (error) => {
      logFault("fetching a thread's reviews and events", error);
      return false;
    },
  );
  await finishAll([
    cache.digest(ref)?.isPullRequest ? replacePosts(job, number, "line-comment") : undefined,
    details,
  ]);
  return details;
}

/** Stores GitHub's copy of an issue, or drops an issue that has left its repository. */
export async function refreshIssue(job: Job, number: number): Promise<ThreadRefresh> {
  const { repoId, cache } = job;
  const lookup = await lookUp(job, number);
  if (lookup.status === "found") {
    await cache.putIssues([lookup.issue]);
    return { status: "current" };
  }
  await cache.removeIssues([{ repoId, number }]);
  if (lookup.status === "deleted") return lookup;
  return { status: "transferred", to: { repoName: lookup.repoName, number: lookup.number } };
}

async function lookUp({ repoId, api, cache }: Job, number: number): Promise<IssueLookup> {
  try {
    return await api.issue({ repoId, number });
  } catch (error) {
    if (!hasErrorCode(error, "not_found") || !cache.digest({ repoId, number })) throw error;
    // GitHub answers so for missing rights too, and then this fails as well.
    await api.issues(repoId, { pageSize: 1 });
    return { status: "deleted", reason: "unknown" };
  }
}

/** Replaces an issue's comments with GitHub's. */
export async function refreshComments(job: Job, number: number): Promise<void> {
  await noteCommentCount(job, number, await replacePosts(job, number, "comment"));
}

/** Undefined when as many comments were found as the issue reports. */
export function mismatchOf(digest: IssueDigest, found = digest.cachedCommentCount) {
  const { commentCount, updatedAt } = digest;
  return found === commentCount ? undefined : `${found}/${commentCount}@${updatedAt}`;
}

/** Remembers that a thread was read whole, so that a wrong count is not taken for missing posts. */
async function noteCommentCount(job: Job, number: number, found: number): Promise<void> {
  const { repoId, cache, checkpoint } = job;
  const digest = cache.digest({ repoId, number });
  const known = checkpoint.find();
  if (!digest || !known) return;
  const mismatch = mismatchOf(digest, found);
  if (mismatch === known.mismatches[number] && !known.movedIn.includes(number)) return;
  await checkpoint.update(({ mismatches: { [number]: _earlier, ...others }, movedIn }) => ({
    mismatches: mismatch === undefined ? others : { ...others, [number]: mismatch },
    movedIn: movedIn.filter((other) => other !== number),
  }));
}

const THREAD_LISTS = { comment: "comments", "line-comment": "lineComments" } as const;

/** Replaces an item's posts of one kind with GitHub's, and resolves to how many those were. */
export async function replacePosts(
  { repoId, api, cache }: Job,
  number: number,
  kind: keyof typeof THREAD_LISTS,
): Promise<number> {
  const ref = { repoId, number };
  const list = THREAD_LISTS[kind];
  const before = byId((await cache.thread(ref))?.[list] ?? []);
  const read = () => readAll<Comment>((options) => api[list](ref, options));
  const answer = await readSteadily(read, before);

  await cache.replacePosts(kind, ref, (cached) => {
    const posts = new Map(answer);
    // What a sync or the user's own reply stored meanwhile may be newer than this answer.
    for (const post of cached) {
      const earlier = before.get(post.id);
      if (earlier?.updatedAt === post.updatedAt && earlier.body === post.body) continue;
      const fetched = posts.get(post.id);
      if (!fetched || fetched.updatedAt <= post.updatedAt) posts.set(post.id, post);
    }
    return [...posts.values()];
  });
  return answer.size;
}

/**
 * A deletion between two pages shifts another post out of both, so an answer of several pages
 * that differs from the cache is read again. What either reading has is kept.
 */
async function readSteadily(read: () => Promise<Comment[]>, cached: Map<number, Comment>) {
  const first = await read();
  const agrees = first.length === cached.size && first.every(({ id }) => cached.has(id));
  return byId(agrees || first.length < PAGE_SIZE ? first : [...first, ...(await read())]);
}

function byId(comments: Comment[]): Map<number, Comment> {
  return new Map(comments.map((comment) => [comment.id, comment]));
}
