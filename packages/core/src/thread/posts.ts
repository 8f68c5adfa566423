import type { Thread } from "../records/record";
import type { Comment, Issue } from "../contract/issue";

/** The issue's own text, or a comment. */
export type Post = Issue | Comment;

export function isComment(post: Post): post is Comment {
  return "issueNumber" in post;
}

export const BODY_KEY = "body";

export function postKey(post: Post): string {
  return isComment(post) ? commentKey(post.id) : BODY_KEY;
}

export function commentKey(commentId: number): string {
  return `comment-${commentId}`;
}

export function postsOf({ issue, comments }: Thread): Post[] {
  return [issue, ...comments];
}

/** An issue's `updatedAt` moves with any activity, so only a comment can be known as edited. */
export function wasEdited(post: Post): boolean {
  return isComment(post) && post.updatedAt !== post.createdAt;
}

/** What others wrote since the viewer last read the thread. Empty when it is all new. */
export function unreadComments(
  { issue, comments }: Thread,
  readUpTo: number,
  viewerLogin: string,
): Comment[] {
  const isUnread = (post: Post) =>
    post.authorLogin !== viewerLogin && Date.parse(post.createdAt) > readUpTo;
  if (isUnread(issue)) return [];
  // Comments are in order of writing, so the search ends at the newest one that was read.
  const lastRead = comments.findLastIndex((comment) => Date.parse(comment.createdAt) <= readUpTo);
  return comments.slice(lastRead + 1).filter(isUnread);
}

/** An issue's page on GitHub, or a comment on it. GitHub redirects a pull request's. */
export function issueUrl(repositoryUrl: string, number: number, commentId?: number): string {
  const fragment = commentId === undefined ? "" : `#issuecomment-${commentId}`;
  return `${repositoryUrl}/issues/${number}${fragment}`;
}

export function postUrl(repositoryUrl: string, post: Post): string {
  if (isComment(post)) return issueUrl(repositoryUrl, post.issueNumber, post.id);
  return post.isPullRequest
    ? `${repositoryUrl}/pull/${post.number}`
    : issueUrl(repositoryUrl, post.number);
}
