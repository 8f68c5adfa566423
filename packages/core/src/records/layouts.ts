import type { IssueFacts } from "../contract/facts";
import type { Comment, Issue } from "../contract/issue";
import type { LineComment, Review } from "../contract/review";
import type { Posts } from "./posts";
import type { TextSummary } from "./summary";

/**
 * Objects are stored as arrays of their values, since the keys would be a quarter of the cache.
 * Changing a list here changes `RECORD_FORMAT`.
 */
export interface Layout<Value> {
  pack(value: Value): unknown[];
  unpack(values: unknown[]): Value;
}

/** It does not compile unless every field is listed, so a new one cannot be left out of storage. */
export function layoutOf<Value>() {
  return <const Fields extends (keyof Value)[]>(
    fields: Fields & (keyof Value extends Fields[number] ? unknown : never),
  ): Layout<Value> => ({
    pack(value) {
      const values: unknown[] = [];
      for (let at = 0; at < fields.length; at++) values[at] = value[fields[at]!];
      return values;
    },
    unpack(values) {
      const value: Partial<Record<keyof Value, unknown>> = {};
      for (let at = 0; at < fields.length; at++) value[fields[at]!] = values[at];
      return value as Value;
    },
  });
}

/** The body comes first, where the stored form has its corrections. */
const AUTHORED = [
  "body",
  "id",
  "authorLogin",
  "authorAvatarUrl",
  "authorAssociation",
  "reactions",
  "createdAt",
  "updatedAt",
] as const;
const POST = [...AUTHORED, "issueNumber", "hiddenReason"] as const;

export const POST_LAYOUTS: Record<keyof Posts, Layout<Comment>> = {
  comments: layoutOf<Comment>()([...POST]),
  reviews: layoutOf<Review>()([...POST, "verdict"]),
  lineComments: layoutOf<LineComment>()([...POST, "reviewId", "replyToId", "anchor"]),
};

export const ISSUE_LAYOUT = layoutOf<Issue>()([
  ...AUTHORED,
  "nodeId",
  "repoId",
  "number",
  "title",
  "state",
  "stateReason",
  "labels",
  "assignees",
  "milestone",
  "type",
  "commentCount",
  "isPullRequest",
  "draft",
  "locked",
  "lockReason",
  "closedAt",
  "mergedAt",
  "parent",
  "subIssues",
  "dependencies",
  "fields",
]);

export const FACTS_LAYOUT = layoutOf<IssueFacts>()([
  "nodeId",
  "linked",
  "projects",
  "blockedBy",
  "blocking",
  "headBranch",
  "baseBranch",
  "review",
  "reviewedBy",
  "approvedBy",
  "changesRequestedBy",
  "requestedUsers",
  "requestedTeams",
  "checkStatus",
  "hasChecks",
  "queued",
  "commitIds",
  "lastChanges",
]);

export const SUMMARY_LAYOUT = layoutOf<TextSummary>()([
  "ids",
  "authors",
  "reviewers",
  "mentions",
  "lastComments",
  "lastReviews",
  "answered",
  "bodyLength",
  "postsLength",
]);
