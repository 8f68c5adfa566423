import type { IssueRecord } from "../records/record";
import { REACTION_KINDS, type Issue, type IssueLink } from "../contract/issue";
import type { Repository } from "../contract/repository";
import type { CountField, DateField, Flag, NameField } from "../filter/filter";
import { foldTerm } from "../text/fold";
import { mentionsOf } from "./mentions";
import { runAtOnce } from "../scheduling/pacer";

/** What each field of a filter means: the index and the plain scan both read it here. */

export type FullRecord = IssueRecord & { issue: Issue };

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

export const ISSUE_NAMES: Record<IssueField, (record: FullRecord) => string[]> = {
  author: ({ issue }) => [issue.authorLogin],
  association: ({ issue }) => [issue.authorAssociation],
  assignee: ({ issue }) => issue.assignees.map(({ login }) => login),
  commenter: ({ comments }) => comments.map(({ authorLogin }) => authorLogin),
  lastCommenter: ({ comments }) => optional(comments[comments.length - 1]?.authorLogin),
  mention: (record) => runAtOnce(mentionsOf(record)),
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
  reviewedBy: ({ facts }) => facts?.reviewedBy ?? [],
  requestedUser: ({ facts }) => facts?.requestedUsers ?? [],
  requestedTeam: ({ facts }) => facts?.requestedTeams ?? [],
  checkStatus: ({ facts }) => optional(facts?.checkStatus),
  commit: ({ facts }) => facts?.commitIds ?? [],
};

export type IssueFlag = Exclude<Flag, "archived" | "unread">;

export const ISSUE_FLAGS: Record<IssueFlag, (record: FullRecord) => boolean> = {
  open: ({ issue }) => issue.state === "open",
  pullRequest: ({ issue }) => issue.isPullRequest,
  draft: ({ issue }) => issue.draft,
  merged: ({ issue }) => issue.mergedAt !== null,
  locked: ({ issue }) => issue.locked,
  blocked: ({ issue }) => issue.dependencies.blockedBy > 0,
  blocking: ({ issue }) => issue.dependencies.blocking > 0,
  hasSubIssues: ({ issue }) => issue.subIssues.total > 0,
  queued: ({ facts }) => facts?.queued === true,
};

/** A missing date is NaN, which lies in no range. */
export function numbersOf(issue: Issue): Record<DateField | CountField, number> {
  const numbers = {
    created: Date.parse(issue.createdAt),
    updated: Date.parse(issue.updatedAt),
    closed: issue.closedAt === null ? NaN : Date.parse(issue.closedAt),
    merged: issue.mergedAt === null ? NaN : Date.parse(issue.mergedAt),
    number: issue.number,
    comments: issue.commentCount,
    reactions: 0,
  } as Record<DateField | CountField, number>;
  for (const kind of REACTION_KINDS) {
    numbers.reactions += numbers[`reactions:${kind}`] = issue.reactions[kind] ?? 0;
  }
  numbers.interactions = numbers.reactions + numbers.comments;
  return numbers;
}

/** When somebody else last opened, commented on or changed the issue, or 0. */
export function activityByOthers(
  { issue, comments, facts }: FullRecord,
  viewerLogin: string,
): number {
  const viewer = viewerLogin.toLowerCase();
  const isOther = (login: string) => login.toLowerCase() !== viewer;
  const post = [issue, ...comments].findLast(({ authorLogin }) => isOther(authorLogin));
  // Facts stored in format 1 have no `lastChanges`.
  const change = facts?.lastChanges?.find(({ actorLogin }) => isOther(actorLogin));
  return Math.max(post ? Date.parse(post.createdAt) : 0, change ? Date.parse(change.createdAt) : 0);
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
