import type { IssueFacts } from "../contract/facts";
import { isBot, REACTION_KINDS, type IssueLink } from "../contract/issue";
import type { Repository } from "../contract/repository";
import type { CountField, DateField, Flag, NameField } from "../filter/filter";
import type { IssueOutline } from "../records/head";
import { lastAuthor, type Signature, type TextSummary } from "../records/summary";
import { foldTerm } from "../text/fold";

/** What each field of a filter means: the index and the plain scan both read it here. */

/** All that a filter reads of an item, besides its text. */
export interface Item {
  issue: IssueOutline;
  facts: IssueFacts | null;
  summary: TextSummary;
}

export const REPOSITORY_NAMES = {
  repo: ({ fullName }) => [fullName],
  owner: ({ fullName }) => fullName.split("/", 1),
  visibility: ({ visibility }) => [visibility],
  language: ({ language }) => optional(language),
} satisfies Partial<Record<NameField, (repository: Repository) => string[]>>;

export type RepositoryField = keyof typeof REPOSITORY_NAMES;
/** `field` holds an organisation's issue fields, each as `fieldEntry` writes it. */
export type IssueField = Exclude<NameField, RepositoryField> | "field";

export function isRepositoryField(field: NameField): field is RepositoryField {
  return field in REPOSITORY_NAMES;
}

export const ISSUE_NAMES: Record<IssueField, (item: Item) => string[]> = {
  author: ({ issue }) => [issue.authorLogin],
  association: ({ issue }) => [issue.authorAssociation],
  assignee: ({ issue }) => issue.assignees.map(({ login }) => login),
  commenter: ({ summary }) => summary.authors,
  lastCommenter: ({ summary }) => optional(lastAuthor(summary)),
  lastSpeaker: (item) => [lastSpeaker(item)],
  mention: ({ summary }) => summary.mentions,
  label: ({ issue }) => issue.labels.map(({ name }) => name),
  milestone: ({ issue }) => optional(issue.milestone),
  type: ({ issue }) => optional(issue.type),
  reason: ({ issue }) => optional(issue.stateReason),
  parent: ({ issue }) => linkNames(optional(issue.parent)),
  field: ({ issue }) => issue.fields.map(({ name, value }) => fieldEntry(name, String(value))),
  linked: ({ facts }) => linkNames(facts?.linked),
  project: ({ facts }) => facts?.projects ?? [],
  blockedBy: ({ facts }) => linkNames(facts?.blockedBy),
  blocking: ({ facts }) => linkNames(facts?.blocking),
  head: ({ facts }) => optional(facts?.headBranch),
  base: ({ facts }) => optional(facts?.baseBranch),
  review: ({ facts }) => optional(facts?.review),
  reviewedBy: ({ facts, summary }) => summary.reviewers.concat(facts?.reviewedBy ?? []),
  requestedUser: ({ facts }) => facts?.requestedUsers ?? [],
  requestedTeam: ({ facts }) => facts?.requestedTeams ?? [],
  checkStatus: ({ facts }) => optional(facts?.checkStatus),
  commit: ({ facts }) => facts?.commitIds ?? [],
};

export type IssueFlag = Exclude<Flag, "archived" | "unread">;

export const ISSUE_FLAGS: Record<IssueFlag, (item: Item) => boolean> = {
  open: ({ issue }) => issue.state === "open",
  pullRequest: ({ issue }) => issue.isPullRequest,
  draft: ({ issue }) => issue.draft,
  merged: ({ issue }) => issue.mergedAt !== null,
  locked: ({ issue }) => issue.locked,
  blocked: ({ issue }) => issue.dependencies.blockedBy > 0,
  blocking: ({ issue }) => issue.dependencies.blocking > 0,
  hasSubIssues: ({ issue }) => issue.subIssues.total > 0,
  queued: ({ facts }) => facts?.queued === true,
  botSpokeLast: (item) => isBot(lastSpeaker(item)),
  answered: ({ summary }) => summary.answered,
};

export const REACTION_FIELDS = REACTION_KINDS.map((kind) => `reactions:${kind}` as const);

/** A missing date is NaN, which lies in no range. */
export function numbersOf(issue: IssueOutline): Record<DateField | CountField, number> {
  const numbers = {
    created: Date.parse(issue.createdAt),
    updated: Date.parse(issue.updatedAt),
    closed: issue.closedAt === null ? NaN : Date.parse(issue.closedAt),
    merged: issue.mergedAt === null ? NaN : Date.parse(issue.mergedAt),
    number: issue.number,
    comments: issue.commentCount,
    reactions: 0,
  } as Record<DateField | CountField, number>;
  for (let at = 0; at < REACTION_KINDS.length; at++) {
    numbers.reactions += numbers[REACTION_FIELDS[at]!] = issue.reactions[REACTION_KINDS[at]!] ?? 0;
  }
  numbers.interactions = numbers.reactions + numbers.comments;
  return numbers;
}

/** When somebody other than the viewer was last active on an item; 0 if nobody was. */
export interface Activity {
  /** Opened it, commented on it or changed it. */
  activity: number;
  /** Wrote a review or a line comment. These have a read baseline of their own. */
  reviewActivity: number;
}

export function activityByOthers({ issue, facts, summary }: Item, viewerLogin: string): Activity {
  const viewer = viewerLogin.toLowerCase();
  const isOther = (login: string) => login.toLowerCase() !== viewer;
  const latest = (posts: Signature[]) => posts.find((post) => isOther(post[0]))?.[1] ?? 0;
  const change = facts?.lastChanges.find(({ actorLogin }) => isOther(actorLogin));
  return {
    activity: Math.max(
      isOther(issue.authorLogin) ? Date.parse(issue.createdAt) : 0,
      latest(summary.lastComments),
      change ? Date.parse(change.createdAt) : 0,
    ),
    reviewActivity: latest(summary.lastReviews),
  };
}

function lastSpeaker({ issue, summary }: Item): string {
  return lastAuthor(summary) ?? issue.authorLogin;
}

export function nameMatcher(
  name: string,
  match: "exact" | "prefix" | "contains",
): (candidate: string) => boolean {
  const wanted = foldTerm(name);
  return (candidate) => {
    const folded = foldTerm(candidate);
    if (match === "exact") return folded === wanted;
    return match === "prefix" ? folded.startsWith(wanted) : folded.includes(wanted);
  };
}

export const FIELD_SEPARATOR = "\u001f";

export function fieldEntry(name: string, value: string): string {
  return name.trim() + FIELD_SEPARATOR + value.trim();
}

/** An issue field's value as a range compares it; NaN unless it is a number or a date. */
export function fieldNumber(value: string): number {
  if (/^\d{4}-\d\d-\d\d/.test(value)) return Date.parse(value.slice(0, 10));
  return value === "" ? NaN : Number(value);
}

function optional<Value>(value: Value | null | undefined): Value[] {
  return value === null || value === undefined ? [] : [value];
}

function linkNames(links: IssueLink[] = []): string[] {
  return links.map(({ repoName, number }) => `${repoName}#${number}`);
}
