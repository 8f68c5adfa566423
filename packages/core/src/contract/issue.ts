import { z } from "zod";

/** GitHub's name for the author of something whose account was deleted. */
export const GHOST_LOGIN = "ghost";

/** An app's account. Copilot is the one that GitHub shows without the suffix. */
export const isBot = (login: string): boolean => login.endsWith("[bot]") || login === "Copilot";

export const personSchema = z.object({ login: z.string(), avatarUrl: z.string().nullable() });
export type Person = z.infer<typeof personSchema>;

/** `color` is six hex digits with no `#`. */
export const labelSchema = z.object({ name: z.string(), color: z.string() });
export type Label = z.infer<typeof labelSchema>;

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
export type ReactionKind = (typeof REACTION_KINDS)[number];

/** Kinds that nobody used are left out. */
const reactionsSchema = z.partialRecord(z.enum(REACTION_KINDS), z.number());
export type Reactions = z.infer<typeof reactionsSchema>;

/** An issue in any repository, cached or not. */
export const issueLinkSchema = z.object({ repoName: z.string(), number: z.number() });
export type IssueLink = z.infer<typeof issueLinkSchema>;

const authored = {
  authorLogin: z.string(),
  authorAvatarUrl: z.string().nullable(),
  /** GitHub's own word: `OWNER`, `MEMBER`, `NONE` and so on. */
  authorAssociation: z.string(),
  body: z.string(),
  reactions: reactionsSchema,
  createdAt: z.string(),
  updatedAt: z.string(),
};

export const issueSchema = z.object({
  ...authored,
  id: z.number(),
  nodeId: z.string(),
  repoId: z.number(),
  number: z.number(),
  title: z.string(),
  state: z.enum(["open", "closed"]),
  stateReason: z.enum(["completed", "not_planned", "duplicate", "reopened"]).nullable(),
  labels: z.array(labelSchema),
  assignees: z.array(personSchema),
  milestone: z.string().nullable(),
  /** The organisation's issue type, such as "Bug". */
  type: z.string().nullable(),
  commentCount: z.number(),
  isPullRequest: z.boolean(),
  draft: z.boolean(),
  locked: z.boolean(),
  lockReason: z.string().nullable(),
  closedAt: z.string().nullable(),
  mergedAt: z.string().nullable(),
  parent: issueLinkSchema.nullable(),
  subIssues: z.object({ total: z.number(), completed: z.number() }),
  /** Counts of open issues only. */
  dependencies: z.object({ blockedBy: z.number(), blocking: z.number() }),
  /** The organisation's issue fields. A field with several values appears once for each. */
  fields: z.array(z.object({ name: z.string(), value: z.union([z.string(), z.number()]) })),
});
export type Issue = z.infer<typeof issueSchema>;

/** GitHub names a comment's issue by its number alone, never by its id. */
export const commentSchema = z.object({
  ...authored,
  id: z.number(),
  issueNumber: z.number(),
  /** Why a maintainer hid the comment, if one did. */
  hiddenReason: z.string().nullable(),
});
export type Comment = z.infer<typeof commentSchema>;

/** Each kind of post has ids of its own, which may equal those of another kind. */
export const POST_KINDS = ["comment", "review", "line-comment"] as const;
export type PostKind = (typeof POST_KINDS)[number];

/** The events that change the item itself. */
export const CHANGE_KINDS = [
  "closed",
  "reopened",
  "merged",
  "labeled",
  "unlabeled",
  "assigned",
  "unassigned",
  "milestoned",
  "demilestoned",
  "renamed",
  "locked",
  "unlocked",
] as const;

/** Named as in GitHub's REST API, where it has a name for them. */
export const ISSUE_EVENT_KINDS = [
  ...CHANGE_KINDS,
  "referenced",
  "cross-referenced",
  "review_requested",
  "review_request_removed",
  "review_dismissed",
  "ready_for_review",
  "convert_to_draft",
  "committed",
  "head_ref_force_pushed",
  "marked_as_duplicate",
  "unmarked_as_duplicate",
  // The two above, as the original's thread shows them.
  "duplicate_added",
  "duplicate_removed",
  "transferred",
  "connected",
  "disconnected",
  "sub_issue_added",
  "sub_issue_removed",
  "parent_issue_added",
  "parent_issue_removed",
  "blocked_by_added",
  "blocked_by_removed",
  "blocking_added",
  "blocking_removed",
] as const;

export const issueEventSchema = z.object({
  kind: z.enum(ISSUE_EVENT_KINDS),
  /** For a commit by someone without an account, the author's name in Git. */
  actorLogin: z.string(),
  createdAt: z.string(),
  label: labelSchema.optional(),
  assigneeLogin: z.string().optional(),
  milestone: z.string().optional(),
  rename: z.object({ from: z.string(), to: z.string() }).optional(),
  /** A close or lock reason. */
  reason: z.string().optional(),
  commitId: z.string().optional(),
  /** A commit's first line, or why a review was dismissed. */
  message: z.string().optional(),
  /** Whose review was requested or dismissed: a login, or `ORG/TEAM`. */
  reviewer: z.string().optional(),
  /** Where the item was transferred from, or where the commit is if not in its own repository. */
  repoName: z.string().optional(),
  /** The other item that the event is about. Absent when the user may not see it. */
  source: issueLinkSchema.extend({ title: z.string() }).optional(),
});
export type IssueEvent = z.infer<typeof issueEventSchema>;

/** Names one issue everywhere in the product: GitHub has no lookup by an issue's own id. */
export interface IssueRef {
  repoId: number;
  number: number;
}

/** The `:id` of an issue in a path, and its key in maps. */
export function issueKey({ repoId, number }: IssueRef): string {
  return `${repoId}-${number}`;
}
