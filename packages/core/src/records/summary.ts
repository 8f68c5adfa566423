import { isBot, type Comment } from "../contract/issue";
import { isBlankReview } from "../contract/review";
import type { Work } from "../scheduling/pacer";
import { findMentions } from "./mentions";
import { allPosts, POST_LISTS, type Posts } from "./posts";
import type { TextPart } from "./text-part";

/** Who wrote a post, when in epoch milliseconds, and its id to break ties. */
export type Signature = [login: string, time: number, id: number];

/** What rows and filters need of an item's text. It can be extended without reading that text. */
export interface TextSummary {
  ids: Partial<Record<keyof Posts, number[]>>;
  /** Of posts of any kind. */
  authors: string[];
  reviewers: string[];
  mentions: string[];
  /**
   * The latest comment by each of the last two people who commented, newest first. So the latest
   * that is not the viewer's is among them.
   */
  lastComments: Signature[];
  /** The same for reviews and line comments together. */
  lastReviews: Signature[];
  /** A member of the repository has replied. */
  answered: boolean;
  /** In characters. */
  bodyLength: number;
  postsLength: number;
}

export const EMPTY_SUMMARY: TextSummary = {
  ids: {},
  authors: [],
  reviewers: [],
  mentions: [],
  lastComments: [],
  lastReviews: [],
  answered: false,
  bodyLength: 0,
  postsLength: 0,
};

const MEMBERS = ["OWNER", "MEMBER", "COLLABORATOR"];

/** The result is the same in whatever order an item's parts are added. */
export function* extendSummary(summary: TextSummary, part: TextPart): Work<TextSummary> {
  const posts = allPosts(part);
  const mentions = findMentions(part.opening?.body ?? "");
  let { postsLength } = summary;
  for (const { body } of posts) {
    yield;
    for (const mention of findMentions(body)) mentions.push(mention);
    postsLength += body.length;
  }
  const ids = { ...summary.ids };
  for (const list of POST_LISTS) {
    if (part[list].length > 0) ids[list] = (ids[list] ?? []).concat(part[list].map(({ id }) => id));
  }
  const reviewers = part.reviews.filter((review) => !isBlankReview(review)).map(authorOf);
  return {
    ids,
    authors: union(summary.authors, posts.map(authorOf)),
    reviewers: union(summary.reviewers, reviewers),
    mentions: union(summary.mentions, mentions),
    lastComments: lastTwo(summary.lastComments, part.comments),
    // A blank review counts: it tells when its author's line comments were published.
    lastReviews: lastTwo(summary.lastReviews, [...part.reviews, ...part.lineComments]),
    answered: summary.answered || posts.some(isByMember),
    bodyLength: part.opening?.body.length ?? summary.bodyLength,
    postsLength,
  };
}

/** The author of the latest post of any kind. */
export function lastAuthor({ lastComments, lastReviews }: TextSummary): string | undefined {
  const [comment, review] = [lastComments[0], lastReviews[0]];
  return (
    comment && review && newestFirst(review, comment) < 0 ? review : (comment ?? review)
  )?.[0];
}

const authorOf = (post: Comment) => post.authorLogin;

function isByMember({ authorAssociation, authorLogin }: Comment): boolean {
  return MEMBERS.includes(authorAssociation) && !isBot(authorLogin);
}

function union(known: string[], added: string[]): string[] {
  return added.length === 0 ? known : Array.from(new Set(known.concat(added)));
}

function lastTwo(known: Signature[], posts: Comment[]): Signature[] {
  if (posts.length === 0) return known;
  const all = posts.map((post): Signature => [
    post.authorLogin,
    Date.parse(post.createdAt),
    post.id,
  ]);
  const last = all.concat(known).reduce(newer);
  const login = last[0].toLowerCase();
  const others = all.concat(known).filter((other) => other[0].toLowerCase() !== login);
  return others.length > 0 ? [last, others.reduce(newer)] : [last];
}

function newer(a: Signature, b: Signature): Signature {
  return newestFirst(a, b) <= 0 ? a : b;
}

function newestFirst(a: Signature, b: Signature): number {
  return b[1] - a[1] || b[2] - a[2] || (a[0] < b[0] ? -1 : 1);
}
