import {
  GHOST_LOGIN,
  REACTION_KINDS,
  issueSchema,
  type Comment,
  type Issue,
  type IssueLink,
  type Label,
  type Person,
  type Reactions,
} from "@issue-client/core/contract/issue";

import type { Schema } from "./rest";
import { unexpectedReply } from "./upstream";

/** The colour that GitHub gives a label made without one. */
const DEFAULT_LABEL_COLOR = "ededed";

export const stateReasonSchema = issueSchema.shape.stateReason.catch(null);

export function toPerson(user: Schema<"simple-user">): Person {
  return { login: user.login, avatarUrl: user.avatar_url || null };
}

export function toLabel(label: string | { name?: string; color?: string | null }): Label {
  const { name = "", color } = typeof label === "string" ? { name: label, color: null } : label;
  return { name, color: color && /^[\da-f]{6}$/i.test(color) ? color : DEFAULT_LABEL_COLOR };
}

/** Reads an API address of the form `…/repos/OWNER/NAME/issues/NUMBER`, or `…/pulls/NUMBER`. */
export function toIssueLink(apiUrl: string): IssueLink {
  const [, repoName, number] = apiUrl.match(/\/([^/]+\/[^/]+)\/(?:issues|pulls)\/(\d+)$/) ?? [];
  if (repoName === undefined) throw unexpectedReply();
  return { repoName, number: Number(number) };
}

function toReactions(rollup: Schema<"reaction-rollup"> | undefined): Reactions {
  const reactions: Reactions = {};
  for (const kind of REACTION_KINDS) if (rollup?.[kind]) reactions[kind] = rollup[kind];
  return reactions;
}

export function toAuthored(
  item: Schema<"issue" | "issue-comment" | "pull-request-review-comment">,
) {
  return {
    id: Number(item.id),
    authorLogin: item.user?.login ?? GHOST_LOGIN,
    authorAvatarUrl: item.user?.avatar_url || null,
    authorAssociation: item.author_association ?? "NONE",
    body: item.body ?? "",
    reactions: toReactions(item.reactions),
    createdAt: item.created_at,
    updatedAt: item.updated_at,
  };
}

function toFields(field: Schema<"issue-field-value">): Issue["fields"] {
  const name = field.issue_field_name;
  if (name === undefined) return [];
  const values = field.multi_select_options?.map((option) => option.name) ?? [
    field.single_select_option?.name ?? field.value,
  ];
  return values.filter((value) => value != null).map((value) => ({ name, value }));
}

export function toIssue(issue: Schema<"issue">, repoId: number): Issue {
  const { sub_issues_summary: subIssues, issue_dependencies_summary: dependencies } = issue;
  return Object.assign(toAuthored(issue), {
    nodeId: issue.node_id,
    repoId,
    number: issue.number,
    title: issue.title,
    state: issue.state === "closed" ? ("closed" as const) : ("open" as const),
    stateReason: stateReasonSchema.parse(issue.state_reason ?? null),
    labels: issue.labels.map(toLabel),
    assignees: (issue.assignees ?? []).map(toPerson),
    milestone: issue.milestone?.title ?? null,
    type: issue.type?.name ?? null,
    commentCount: issue.comments,
    isPullRequest: issue.pull_request != null,
    draft: issue.draft ?? false,
    locked: issue.locked,
    lockReason: issue.active_lock_reason ?? null,
    closedAt: issue.closed_at ?? null,
    mergedAt: issue.pull_request?.merged_at ?? null,
    parent: issue.parent_issue_url ? toIssueLink(issue.parent_issue_url) : null,
    subIssues: { total: subIssues?.total ?? 0, completed: subIssues?.completed ?? 0 },
    dependencies: {
      blockedBy: dependencies?.blocked_by ?? 0,
      blocking: dependencies?.blocking ?? 0,
    },
    fields: (issue.issue_field_values ?? []).flatMap(toFields),
  });
}

export function toComment(comment: Schema<"issue-comment">): Comment {
  return Object.assign(toAuthored(comment), {
    issueNumber: toIssueLink(comment.issue_url).number,
    hiddenReason: comment.minimized ? (comment.minimized.reason ?? "hidden") : null,
  });
}
