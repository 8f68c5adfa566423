import type { Time } from "../time";

export const DEFAULT_VIEWER = "demo-maintainer";

/** In a body or README, stands for the absolute address of the stand-in's images. */
export const ASSETS = "{assets}";

export const REACTION_KINDS = [
  "+1",
  "-1",
  "laugh",
  "hooray",
  "confused",
  "heart",
  "rocket",
  "eyes",
] as const;
export type Reactions = Partial<Record<(typeof REACTION_KINDS)[number], number>>;

export const ROLES = ["none", "pull", "triage", "push", "maintain", "admin"] as const;
export type Role = (typeof ROLES)[number];

export type StateReason = "completed" | "not_planned" | "duplicate" | "reopened";

export interface LabelSpec {
  name: string;
  color?: string;
  description?: string | null;
}

export interface CommentSpec {
  id?: number;
  body: string;
  /** A login, or null for a deleted account. */
  author?: string | null;
  association?: string;
  reactions?: Reactions;
  hiddenReason?: string | null;
  createdAt?: Time;
  updatedAt?: Time;
}

export interface MilestoneSpec {
  title: string;
  number?: number;
  state?: "open" | "closed";
  dueOn?: Time | null;
}

export const REVIEW_STATES = [
  "APPROVED",
  "CHANGES_REQUESTED",
  "COMMENTED",
  "DISMISSED",
  "PENDING",
] as const;

/** `createdAt` is when it was submitted. */
export interface ReviewSpec extends Partial<CommentSpec> {
  /** `COMMENTED` unless given. */
  state?: (typeof REVIEW_STATES)[number];
}

export interface LineCommentSpec extends CommentSpec {
  reviewId?: number | null;
}

/** A comment on code, and the replies to it. */
export interface ConversationSpec {
  comments: (string | LineCommentSpec)[];
  path?: string;
  /** Null for a comment on the whole file. */
  line?: number | null;
  startLine?: number | null;
  side?: "LEFT" | "RIGHT";
  /** The diff from its `@@` header down to `line`. */
  diffHunk?: string;
  resolved?: boolean;
  outdated?: boolean;
}

export interface EventSpec {
  /** Any of the timeline's kinds, such as `labeled` or `cross-referenced`. */
  event: string;
  actor?: string | null;
  createdAt?: Time;
  label?: string;
  /** For a label that the repository no longer has. */
  labelColor?: string;
  assignee?: string;
  milestone?: string;
  rename?: { from: string; to: string };
  /** A close or lock reason. */
  reason?: string | null;
  commitId?: string;
  /** A commit's message, or why a review was dismissed. */
  message?: string;
  /** A login, or `ORG/TEAM`. */
  reviewer?: string;
  /** Where a transferred issue came from. */
  repoName?: string;
  /** The other item that the event is about. */
  source?: IssueAddress;
}

/** A number in the same repository, or `OWNER/NAME#NUMBER`. */
export type IssueAddress = number | string;

/** What only GraphQL tells. */
export interface Facts {
  linked?: IssueAddress[];
  /** Each as `OWNER/NUMBER`. */
  projects?: string[];
  blockedBy?: IssueAddress[];
  blocking?: IssueAddress[];
  headBranch?: string;
  baseBranch?: string;
  review?: "none" | "required" | "approved" | "changes_requested";
  /** Who gave that verdict, beside the authors of the item's `reviews`. */
  reviewedBy?: string[];
  requestedUsers?: string[];
  /** Each as `ORG/TEAM`. */
  requestedTeams?: string[];
  checkStatus?: "pending" | "success" | "failure";
  queued?: boolean;
  commitIds?: string[];
}

export interface IssueField {
  name: string;
  /** A list is a multi-select field. */
  value: string | number | string[];
}

export interface IssueSpec {
  id?: number;
  number?: number;
  title?: string;
  body?: string | null;
  /** A login, or null for a deleted account. */
  author?: string | null;
  association?: string;
  state?: "open" | "closed";
  stateReason?: StateReason | null;
  labels?: string[];
  assignees?: string[];
  milestone?: string | null;
  type?: string | null;
  isPullRequest?: boolean;
  draft?: boolean;
  locked?: boolean;
  lockReason?: string | null;
  reactions?: Reactions;
  parent?: number | null;
  fields?: IssueField[];
  createdAt?: Time;
  updatedAt?: Time;
  closedAt?: Time | null;
  mergedAt?: Time | null;
  comments?: (string | CommentSpec)[];
  /** The count GitHub reports, where it differs from the comments that exist. */
  commentCount?: number;
  events?: EventSpec[];
  reviews?: ReviewSpec[];
  conversations?: ConversationSpec[];
  facts?: Facts;
}

export interface RepoTraits {
  description: string | null;
  private: boolean;
  /** Open to the whole enterprise, which is a kind of private. */
  internal: boolean;
  archived: boolean;
  hasIssues: boolean;
  language: string | null;
  defaultBranch: string;
  readme: string | null;
  readmePath: string;
  /** Who can be assigned, beside those with push rights. */
  collaborators: string[];
  /** Why the token is kept out, if it is. */
  barrier: "sso" | "organization" | null;
}

export interface RepoSpec extends Partial<RepoTraits> {
  /** `OWNER/NAME`. */
  name: string;
  id?: number;
  /** The viewer's role: `push` unless given, and `none` keeps it off their list. */
  role?: Role;
  /** Other users' roles. */
  roles?: Record<string, Role>;
  pushedAt?: Time;
  labels?: LabelSpec[];
  milestones?: MilestoneSpec[];
  /** A number stands for that many plain issues. */
  issues?: number | IssueSpec[];
}

/** A text alone stands for a post with that body. */
export const postSpec = <Spec extends CommentSpec>(
  given: string | Spec,
): CommentSpec & Partial<Spec> => (typeof given === "string" ? ({ body: given } as Spec) : given);

export function issueSpecs({ issues = [] }: RepoSpec): IssueSpec[] {
  return typeof issues === "number" ? Array.from({ length: issues }, () => ({})) : issues;
}
