import type { Comment, Issue } from "../contract/issue";
import type { Thread } from "../records/record";
import { findMentions } from "../records/mentions";
import { plural } from "../text/numbers";
import { firstWords } from "./first-words";

/** Why an item is unread. */
export interface News {
  /** Such as "Mentions you" or "3 new". */
  headline: string;
  /** It asks something of the reader. */
  calls: boolean;
  /** The post to show with it, if there is one. */
  post: { author: string; words: string } | null;
}

export interface Reader {
  login: string;
  /** Each as `ORG/TEAM`. */
  teams: string[];
  /** What happened up to this time, in epoch milliseconds, was read. */
  readUpTo: number;
}

type Post = Issue | Comment;

export function newsOf(thread: Thread, { login, teams, readUpTo }: Reader): News {
  const { issue } = thread;
  const own = new Set([login, ...teams].map((name) => name.toLowerCase()));
  const isOwn = (name: string) => own.has(name.toLowerCase());
  const isUnread = (time: string | null) => time !== null && Date.parse(time) > readUpTo;
  const isNews = (post: Post) => isUnread(post.createdAt) && !isOwn(post.authorLogin);

  const replies = thread.comments.filter(isNews);
  const posts: Post[] = isNews(issue) ? [issue, ...replies] : replies;
  const mention = posts.findLast(
    ({ body }) => body.includes("@") && findMentions(body).some(isOwn),
  );
  const awaitsReview = false;
  const closed = issue.state === "closed" && isUnread(issue.closedAt);

  const reasons = [
    isNews(issue) && "New",
    mention && "Mentions you",
    awaitsReview && "Awaits your review",
    closed && (issue.mergedAt ? "Merged" : "Closed"),
  ].filter(Boolean);
  const shown = mention ?? posts.at(-1);
  const otherwise = () =>
    replies.length > 0 ? plural(replies.length, "new post") : "Marked unread";
  return {
    headline: reasons.join(" · ") || otherwise(),
    calls: mention !== undefined || awaitsReview,
    post: shown ? { author: shown.authorLogin, words: wordsOf(shown) } : null,
  };
}

function wordsOf(post: Post): string {
  return "hiddenReason" in post && post.hiddenReason ? "(hidden)" : firstWords(post.body);
}
