import { toStamp } from "../time";
import type { ConversationSpec, EventSpec, ReviewSpec } from "../world/spec";
import { type Dumped, writingSpec } from "./shapes";

export function reviewSpec(given: Dumped<"reviews">): ReviewSpec {
  return {
    ...writingSpec(given),
    body: given.body ?? "",
    state: given.state,
    createdAt: given.submitted_at ?? undefined,
  };
}

function emptyConversation(first: Dumped<"review_comments">): ConversationSpec {
  const onFile = first.subject_type === "file";
  return {
    path: first.path,
    line: onFile ? null : (first.original_line ?? first.line ?? undefined),
    startLine: first.original_start_line ?? first.start_line,
    side: first.side ?? undefined,
    diffHunk: first.diff_hunk,
    // REST tells that the line has gone, but not whether the conversation was resolved.
    outdated: !onFile && first.line === null,
    comments: [],
  };
}

/** Replies whose first comment is missing stay together, and the earliest takes its place. */
export function conversationSpecs(comments: Dumped<"review_comments">[]): ConversationSpec[] {
  const byCommentId = new Map<unknown, ConversationSpec>();
  for (const given of comments) {
    const key = given.in_reply_to_id ?? given.id ?? given;
    const conversation = byCommentId.get(key) ?? emptyConversation(given);
    byCommentId.set(key, conversation).set(given.id ?? given, conversation);
    conversation.comments.push({
      ...writingSpec(given),
      body: given.body ?? "",
      reviewId: given.pull_request_review_id,
    });
  }
  return [...new Set(byCommentId.values())];
}

/** A commit names no account, so it goes to the pull request's author. */
export function eventSpec(
  given: Dumped<"events">,
  owner: string,
  author: string | null,
): EventSpec {
  const team = given.requested_team && `${owner}/${given.requested_team.slug}`;
  const source = given.source?.issue?.url?.match(/([^/]+\/[^/]+)\/\w+\/(\d+)$/);
  const spec: EventSpec = {
    event: given.event,
    actor: given.event === "committed" ? author : (given.actor?.login ?? null),
    createdAt: given.created_at ?? given.committer?.date,
    label: given.label?.name,
    labelColor: given.label?.color ?? undefined,
    assignee: given.assignee?.login,
    milestone: given.milestone?.title,
    rename: given.rename ?? undefined,
    reason: given.state_reason ?? given.lock_reason ?? undefined,
    commitId: given.commit_id ?? given.sha,
    message: given.message ?? given.dismissed_review?.dismissal_message ?? undefined,
    reviewer: given.requested_reviewer?.login ?? team ?? undefined,
    source: source ? `${source[1]}#${source[2]}` : undefined,
  };
  // A scaled dump holds hundreds of thousands of these.
  const present = Object.entries(spec).filter(([, value]) => value !== undefined);
  return { event: spec.event, ...Object.fromEntries(present) };
}

/** Who was asked for a review, and has neither been excused nor given one since. */
export function awaitedReviewers(events: EventSpec[], reviews: ReviewSpec[]) {
  const askedAt = new Map<string, number>();
  for (const { event, reviewer, createdAt = 0 } of events) {
    if (reviewer && event === "review_requested") askedAt.set(reviewer, toStamp(createdAt));
    if (reviewer && event === "review_request_removed") askedAt.delete(reviewer);
  }
  for (const { author, createdAt = 0 } of reviews) {
    if (author && toStamp(createdAt) >= (askedAt.get(author) ?? 0)) askedAt.delete(author);
  }
  const awaited = [...askedAt.keys()];
  return {
    requestedUsers: awaited.filter((reviewer) => !reviewer.includes("/")),
    requestedTeams: awaited.filter((reviewer) => reviewer.includes("/")),
  };
}
