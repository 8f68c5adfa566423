import type { ItemDetails } from "../contract/details";
import type { IssueFacts } from "../contract/facts";
import type { Issue, IssueRef, PostKind } from "../contract/issue";
import { FACTS_LAYOUT } from "./layouts";
import { allPosts, LIST_OF_KIND, mergePosts, NO_POSTS, type PostOf, type Posts } from "./posts";
import { DETAILS_VERSION } from "./versions";

/** The details that only an opened thread shows, and no search reads. */
export type History = Pick<ItemDetails, "events" | "conversations" | "related">;

export interface Thread extends Posts, History {
  issue: Issue;
  facts: IssueFacts | null;
  /** False until its reviews, events and related items have been fetched. */
  hasDetails: boolean;
}

/** An item's facts, and how current they are. */
export interface FactsState {
  facts: IssueFacts | null;
  /** When facts were last stored; null if never. */
  factsAt: number | null;
  /** The issue has changed since `factsAt`. */
  factsStale: boolean;
  /** The `DETAILS_VERSION` under which its details were fetched; 0 if they never were. */
  detailsVersion: number;
}

/** All that is cached of one item. */
export interface IssueRecord extends IssueRef, Posts, FactsState {
  /** Null while posts wait for their issue. */
  issue: Issue | null;
  history: History;
}

export interface DetailsEntry {
  ref: IssueRef;
  /** Null records that GitHub had none to give. The stored reviews and history then stay. */
  details: ItemDetails | null;
  /** The issue's update time when GitHub was asked. If it has moved since, the item stays due. */
  askedAt?: string;
}

export const NO_HISTORY: History = { events: [], conversations: [], related: [] };

export function emptyRecord({ repoId, number }: IssueRef): IssueRecord {
  return {
    repoId,
    number,
    issue: null,
    facts: null,
    factsAt: null,
    factsStale: false,
    detailsVersion: 0,
    history: NO_HISTORY,
    ...NO_POSTS,
  };
}

/** A copy older than the cached one is ignored. */
export function withIssue(record: IssueRecord, issue: Issue): IssueRecord {
  const newerBy = record.issue
    ? Date.parse(issue.updatedAt) - Date.parse(record.issue.updatedAt)
    : 1;
  if (newerBy < 0) return record;
  return { ...record, issue, factsStale: record.factsStale || newerBy > 0 };
}

export function withPosts<Kind extends PostKind>(
  record: IssueRecord,
  kind: Kind,
  posts: PostOf<Kind>[],
): IssueRecord {
  const list = LIST_OF_KIND[kind];
  return { ...record, [list]: mergePosts(record[list], posts) };
}

export function withPostsReplaced<Kind extends PostKind>(
  record: IssueRecord,
  kind: Kind,
  replace: (cached: PostOf<Kind>[]) => PostOf<Kind>[],
): IssueRecord {
  const list = LIST_OF_KIND[kind];
  return { ...record, [list]: mergePosts([], replace(record[list])) };
}

export function withDetails(record: IssueRecord, entry: DetailsEntry, time: number): IssueRecord {
  if (!record.issue) return record;
  const { details, askedAt = record.issue.updatedAt } = entry;
  const facts = details?.facts ?? null;
  const factsStale = askedAt !== record.issue.updatedAt;
  // Most refreshes find nothing new, and a new time alone is not worth a write.
  const isKnown =
    !factsStale && hasCurrentFacts(record) && factsJson(facts) === factsJson(record.facts);
  const next = {
    ...record,
    ...(!isKnown && { facts, factsAt: time, factsStale }),
    detailsVersion: DETAILS_VERSION,
  };
  if (!details) return next;
  const { events, conversations, related, reviews } = details;
  return { ...next, history: { events, conversations, related }, reviews: mergePosts([], reviews) };
}

function factsJson(facts: IssueFacts | null): string | null {
  return facts && JSON.stringify(FACTS_LAYOUT.pack(facts));
}

export function hasCurrentFacts({ factsAt, factsStale }: FactsState): boolean {
  return factsAt !== null && !factsStale;
}

export function threadOf(record: IssueRecord): Thread | undefined {
  const { issue, comments, reviews, lineComments, history, facts, detailsVersion } = record;
  if (!issue) return undefined;
  const hasDetails = detailsVersion > 0;
  return { issue, comments, reviews, lineComments, ...history, facts, hasDetails };
}

/** All that a search reads: the title, the body, then each post. */
export function textParts(record: Posts & { issue: Issue | null }): string[] {
  const { title = "", body = "" } = record.issue ?? {};
  return [title, body, ...allPosts(record).map((post) => post.body)];
}
