import type { Comment, Issue } from "../contract/issue";
import { MINUTE, toSince } from "../scheduling/clock";
import type { Session } from "../session/client";
import type { DraftContent, DraftTarget } from "./draft";

/** What a draft becomes on GitHub. */
export type Post = Issue | Comment;

export const isComment = (post: Post): post is Comment => "issueNumber" in post;

/** Tells the posts of one target apart. */
export const postId = (post: Post): number => (isComment(post) ? post.id : post.number);

/** How far GitHub's machines may disagree on the time. */
export const CLOCK_SLACK = MINUTE;

export function createPost(
  { api }: Session,
  { repoId, issueNumber }: DraftTarget,
  { title, body, labels, assignees }: DraftContent,
): Promise<Post> {
  return issueNumber === null
    ? api.createIssue({ repoId, title: title.trim(), body, labels, assignees })
    : api.createComment({ repoId, number: issueNumber }, { body });
}

/** The target's posts that changed since a time by GitHub's clock, a page at a time. */
export async function fetchPosts(
  { api }: Session,
  { repoId, issueNumber }: DraftTarget,
  since: number | undefined,
  page?: string,
): Promise<{ posts: Post[]; next: string | undefined; serverTime: number }> {
  const options = { page, since: since === undefined ? undefined : toSince(since) };
  const { data, serverTime } =
    issueNumber === null
      ? await api.issues(repoId, options)
      : await api.comments({ repoId, number: issueNumber }, options);
  return { posts: data?.items ?? [], next: data?.next ?? undefined, serverTime };
}

export async function cachedPosts(
  { cache }: Session,
  { repoId, issueNumber }: DraftTarget,
): Promise<{ id: number; updatedAt: number }[]> {
  await cache.ready;
  if (issueNumber === null) {
    return (await cache.digests(repoId)).map(({ number, updatedAt }) => ({
      id: number,
      updatedAt,
    }));
  }
  const thread = await cache.thread({ repoId, number: issueNumber });
  return (thread?.comments ?? []).map(({ id, updatedAt }) => ({
    id,
    updatedAt: Date.parse(updatedAt),
  }));
}

export async function cachePost({ cache }: Session, repoId: number, post: Post): Promise<void> {
  if (!isComment(post)) return cache.putIssues([post]);
  await cache.putPosts("comment", repoId, [post]);
  const thread = await cache.thread({ repoId, number: post.issueNumber });
  if (thread && thread.issue.commentCount < thread.comments.length) {
    await cache.putIssues([{ ...thread.issue, commentCount: thread.comments.length }]);
  }
}
