import type { Comment, Issue, PostKind } from "../contract/issue";
import type { LineComment, Review } from "../contract/review";
import type { Thread } from "../records/record";
import { conversationsOf, entriesOf, type CodeConversation } from "./entries";

export type Reply = Comment | Review | LineComment;
/** The issue's own text, or a reply of any kind. */
export type Post = Issue | Reply;

export const isReply = (post: Post): post is Reply => "issueNumber" in post;
export const isReview = (post: Post): post is Review => "verdict" in post;

export function kindOf(reply: Reply): PostKind {
  return isReview(reply) ? "review" : "anchor" in reply ? "line-comment" : "comment";
}

export const BODY_KEY = "body";

const KEY_PREFIXES: Record<PostKind, string> = {
  comment: "issuecomment-",
  review: "pullrequestreview-",
  "line-comment": "discussion_r",
};

/** Names a post in its thread. A reply's key is the fragment of its address on GitHub. */
export function postKey(post: Post): string {
  return isReply(post) ? KEY_PREFIXES[kindOf(post)] + post.id : BODY_KEY;
}

export const commentKey = (commentId: number) => KEY_PREFIXES.comment + commentId;
export const isReviewKey = (key: string) => key.startsWith(KEY_PREFIXES.review);
export const isLineCommentKey = (key: string) => key.startsWith(KEY_PREFIXES["line-comment"]);

/** In reading order, which keeps a conversation's replies together. */
export function postsOf(thread: Thread): Post[] {
  const posts: Post[] = [thread.issue];
  for (const { post, conversation } of entriesOf(thread)) {
    if (post) posts.push(post);
    else posts.push(...conversation.comments);
  }
  return posts;
}

export function findPost(thread: Thread, key: string): Post | undefined {
  return postsOf(thread).find((post) => postKey(post) === key);
}

/** Where a link leads. A blank review is not shown, so its first line comment stands for it. */
export function linkedPost(thread: Thread, key: string): Post | undefined {
  const isOfReview = ({ reviewId }: LineComment) => KEY_PREFIXES.review + reviewId === key;
  return findPost(thread, key) ?? thread.lineComments.find(isOfReview);
}

/** The conversation with this key, or with a comment of this key. */
export function conversationHolding(thread: Thread, key: string): CodeConversation | undefined {
  return conversationsOf(thread).find(
    (it) => it.key === key || it.comments.some((comment) => postKey(comment) === key),
  );
}

/** Of the other kinds of post, `updatedAt` also moves for reasons that are no edit. */
export function wasEdited(post: Post): boolean {
  return isReply(post) && kindOf(post) === "comment" && post.updatedAt !== post.createdAt;
}

/** An issue's page on GitHub, or a comment on it. GitHub redirects a pull request's. */
export function issueUrl(repositoryUrl: string, number: number, commentId?: number): string {
  const fragment = commentId === undefined ? "" : `#${commentKey(commentId)}`;
  return `${repositoryUrl}/issues/${number}${fragment}`;
}

export function postUrl(repositoryUrl: string, post: Post): string {
  if (!isReply(post)) {
    return `${repositoryUrl}/${post.isPullRequest ? "pull" : "issues"}/${post.number}`;
  }
  const part = kindOf(post) === "comment" ? "issues" : "pull";
  return `${repositoryUrl}/${part}/${post.issueNumber}#${postKey(post)}`;
}
