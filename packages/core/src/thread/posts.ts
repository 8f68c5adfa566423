import type { Thread } from "../records/record";
import type { Comment, Issue } from "../contract/issue";

/** The issue's own text, or a comment. */
export type Post = Issue | Comment;

export function isComment(post: Post): post is Comment {
  return "issueNumber" in post;
}

export const BODY_KEY = "body";

/** Names a post in its thread. A reply's key is the fragment of its address on GitHub. */
export function postKey(post: Post): string {
  return isComment(post) ? commentKey(post.id) : BODY_KEY;
}

export function commentKey(commentId: number): string {
  return `issuecomment-${commentId}`;
}

export function postsOf({ issue, comments }: Thread): Post[] {
  return [issue, ...comments];
}

/** An issue's `updatedAt` moves with any activity, so only a comment can be known as edited. */
export function wasEdited(post: Post): boolean {
  return isComment(post) && post.updatedAt !== post.createdAt;
}

/** An issue's page on GitHub, or a comment on it. GitHub redirects a pull request's. */
export function issueUrl(repositoryUrl: string, number: number, commentId?: number): string {
  const fragment = commentId === undefined ? "" : `#${commentKey(commentId)}`;
  return `${repositoryUrl}/issues/${number}${fragment}`;
}

export function postUrl(repositoryUrl: string, post: Post): string {
  if (isComment(post)) return issueUrl(repositoryUrl, post.issueNumber, post.id);
  return post.isPullRequest
    ? `${repositoryUrl}/pull/${post.number}`
    : issueUrl(repositoryUrl, post.number);
}

export function findPost(thread: Thread, key: string): Post | undefined {
  return postsOf(thread).find((post) => postKey(post) === key);
}
