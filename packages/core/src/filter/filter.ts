import type { IssueRef, ReactionKind } from "../contract/issue";

/** `comments` covers posts of every kind: comments, reviews and line comments. */
export type TextScope = "title" | "body" | "comments";

/** What an issue has none, one or several names of. Names compare without regard to case. */
export type NameField =
  | "repo"
  | "owner"
  | "visibility"
  | "language"
  | "author"
  | "association"
  | "assignee"
  | "commenter"
  | "lastCommenter"
  /** The last commenter, or the author of an item that has no reply. */
  | "lastSpeaker"
  /** Logins and `ORG/TEAM` names that the body or a post mentions outside code. */
  | "mention"
  | "label"
  | "milestone"
  | "type"
  | "reason"
  /** As `OWNER/NAME#N`, like `linked`, `blockedBy` and `blocking`. */
  | "parent"
  | FactField;

/** Fields that are known only once an item's `IssueFacts` are cached. */
export type FactField =
  | "linked"
  | "project"
  | "blockedBy"
  | "blocking"
  | "head"
  | "base"
  | "review"
  | "reviewedBy"
  | "requestedUser"
  | "requestedTeam"
  | "checkStatus"
  | "commit";

export type Flag =
  | "open"
  | "pullRequest"
  | "draft"
  | "merged"
  | "locked"
  | "archived"
  | "blocked"
  | "blocking"
  | "hasSubIssues"
  | "unread"
  /** The last speaker is a bot. */
  | "botSpokeLast"
  /** A member of the repository who is no bot has replied. */
  | "answered"
  | "queued";

/** In epoch milliseconds. An issue without the date is in no range. */
export type DateField = "created" | "updated" | "closed" | "merged";

export type CountField =
  | "number"
  | "comments"
  | "reactions"
  | "interactions"
  | `reactions:${ReactionKind}`;

/** Both ends are included; an open end is infinite. */
export interface Bounds {
  min: number;
  max: number;
}

/** The one tree that typed queries, the builder and saved filters all become. */
export type Filter =
  /** With no items, `and` matches everything and `or` nothing. */
  | { kind: "and" | "or"; items: Filter[] }
  | { kind: "not"; item: Filter }
  /** A word or phrase, as a substring of one title, body or comment, after `foldText`. */
  | { kind: "text"; text: string; scopes: TextScope[] }
  | { kind: "name"; field: NameField; name: string; match: "exact" | "prefix" | "contains" }
  | { kind: "has"; field: NameField }
  /** Shares enough of this item's telling words. Best match puts the most alike first. */
  | { kind: "similar"; to: IssueRef }
  | { kind: "flag"; flag: Flag }
  | { kind: "range"; field: DateField | CountField; bounds: Bounds }
  /** An organisation's issue field: any value (null), a name, or a range of numbers or of dates at UTC midnight. */
  | { kind: "field"; field: string; value: string | Bounds | null };

export type TextFilter = Extract<Filter, { kind: "text" }>;

export interface Sort {
  field: "created" | "updated" | "relevance" | CountField;
  dir: "asc" | "desc";
}

export const EVERYTHING: Filter = { kind: "and", items: [] };
export const DEFAULT_SORT: Sort = { field: "updated", dir: "desc" };
export const BEST_MATCH: Sort = { field: "relevance", dir: "desc" };
export const ALL_SCOPES: TextScope[] = ["title", "body", "comments"];
