import type { IssueFacts } from "../contract/facts";
import type { Comment, Issue, IssueRef } from "../contract/issue";

export interface FactsEntry {
  ref: IssueRef;
  /** Null records that GitHub had none to give. */
  facts: IssueFacts | null;
  /** The issue's update time when they were asked for. If it has moved since, they stay due. */
  askedAt?: string;
}

export interface Thread {
  issue: Issue;
  /** Oldest first. */
  comments: Comment[];
}

/** All that is cached of one issue. Rows and the index are derived from it. */
export interface IssueRecord extends IssueRef {
  /** Null while comments wait for their issue. */
  issue: Issue | null;
  /** Oldest first. */
  comments: Comment[];
  facts: IssueFacts | null;
  /** When facts were last stored; null if never. */
  factsAt: number | null;
  /** The issue has changed since `factsAt`. */
  factsStale: boolean;
  /** Counts the changes of its text, so that a folded copy can be told to be the current one. */
  textVersion: number;
}

export function emptyRecord({ repoId, number }: IssueRef): IssueRecord {
  return {
    repoId,
    number,
    issue: null,
    comments: [],
    facts: null,
    factsAt: null,
    factsStale: false,
    textVersion: 0,
  };
}

export function withIssue(record: IssueRecord, issue: Issue): IssueRecord {
  const newerBy = record.issue ? timeBetween(record.issue.updatedAt, issue.updatedAt) : 1;
  if (newerBy < 0) return record;
  return { ...record, issue, factsStale: record.factsStale || newerBy > 0 };
}

/** Merges by id. A copy older than the cached one is ignored. */
export function withComments(record: IssueRecord, comments: Comment[]): IssueRecord {
  const byId = new Map(record.comments.map((comment) => [comment.id, comment]));
  for (const comment of comments) {
    const cached = byId.get(comment.id);
    if (!cached || timeBetween(cached.updatedAt, comment.updatedAt) >= 0) {
      byId.set(comment.id, comment);
    }
  }
  const ordered = Array.from(byId.values(), (comment) => ({
    comment,
    time: Date.parse(comment.createdAt),
  })).sort((a, b) => a.time - b.time || a.comment.id - b.comment.id);
  return { ...record, comments: ordered.map(({ comment }) => comment) };
}

export function withFacts(record: IssueRecord, entry: FactsEntry, time: number): IssueRecord {
  if (!record.issue) return record;
  const { facts, askedAt = record.issue.updatedAt } = entry;
  const factsStale = askedAt !== record.issue.updatedAt;
  // Most refreshes find nothing new, and a write would index all of the issue's text again.
  const isKnown = hasCurrentFacts(record) && JSON.stringify(facts) === JSON.stringify(record.facts);
  return isKnown ? record : { ...record, facts, factsAt: time, factsStale };
}

export function hasCurrentFacts({ factsAt, factsStale }: IssueRecord): boolean {
  return factsAt !== null && !factsStale;
}

/** The title, the body, then each comment. */
export function textParts({ issue, comments }: IssueRecord): string[] {
  return [issue?.title ?? "", issue?.body ?? "", ...comments.map((comment) => comment.body)];
}

function timeBetween(from: string, to: string): number {
  return Date.parse(to) - Date.parse(from);
}
