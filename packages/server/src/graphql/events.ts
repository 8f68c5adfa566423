import { CHANGE_KINDS, GHOST_LOGIN, type IssueEvent } from "@issue-client/core/contract/issue";

import { toLabel } from "../github/issues";
import { ACTOR, LINK, loginOf, REVIEWER, toLink, type Actor, type LinkNode } from "./nodes";

type Kind = IssueEvent["kind"];

interface EventType {
  kind: Kind;
  /** What to select beside the actor and the time. */
  fields?: string;
  onlyOnPullRequests?: true;
}

const ITEM = `{ ... on Issue { id ${LINK} } ... on PullRequest { id ${LINK} } }`;
const LABEL = "label { name color }";
const ASSIGNEE = `assignee { ... on Actor { ${ACTOR} } }`;
const REQUESTED = `requestedReviewer { ${REVIEWER} }`;
const DUPLICATES = `canonical ${ITEM} duplicate ${ITEM}`;
const CONNECTED = `source ${ITEM} subject ${ITEM}`;
const otherIssue = (field: string) => `otherIssue: ${field} { id ${LINK} }`;
const onPullRequests = (kind: Kind, fields?: string): EventType => ({
  kind,
  fields,
  onlyOnPullRequests: true,
});

/** By GitHub's name for the type. The query and the reading of its reply both come from here. */
export const EVENT_TYPES: Record<string, EventType> = {
  ClosedEvent: {
    kind: "closed",
    fields: `stateReason duplicateOf ${ITEM}
      closer { ... on Commit { oid repository { nameWithOwner } } ... on PullRequest { id ${LINK} } }`,
  },
  ReopenedEvent: { kind: "reopened" },
  MergedEvent: onPullRequests("merged", "eventCommit: commit { oid }"),
  LabeledEvent: { kind: "labeled", fields: LABEL },
  UnlabeledEvent: { kind: "unlabeled", fields: LABEL },
  AssignedEvent: { kind: "assigned", fields: ASSIGNEE },
  UnassignedEvent: { kind: "unassigned", fields: ASSIGNEE },
  MilestonedEvent: { kind: "milestoned", fields: "milestoneTitle" },
  DemilestonedEvent: { kind: "demilestoned", fields: "milestoneTitle" },
  RenamedTitleEvent: { kind: "renamed", fields: "previousTitle currentTitle" },
  LockedEvent: { kind: "locked", fields: "lockReason" },
  UnlockedEvent: { kind: "unlocked" },
  ReferencedEvent: {
    kind: "referenced",
    fields: "eventCommit: commit { oid repository { nameWithOwner } }",
  },
  CrossReferencedEvent: { kind: "cross-referenced", fields: `source ${ITEM}` },
  ReviewRequestedEvent: onPullRequests("review_requested", REQUESTED),
  ReviewRequestRemovedEvent: onPullRequests("review_request_removed", REQUESTED),
  ReviewDismissedEvent: onPullRequests(
    "review_dismissed",
    `dismissalMessage review { author { ${ACTOR} } }`,
  ),
  ReadyForReviewEvent: onPullRequests("ready_for_review"),
  ConvertToDraftEvent: onPullRequests("convert_to_draft"),
  HeadRefForcePushedEvent: onPullRequests(
    "head_ref_force_pushed",
    "eventCommit: afterCommit { oid }",
  ),
  MarkedAsDuplicateEvent: { kind: "marked_as_duplicate", fields: DUPLICATES },
  UnmarkedAsDuplicateEvent: { kind: "unmarked_as_duplicate", fields: DUPLICATES },
  TransferredEvent: { kind: "transferred", fields: "fromRepository { nameWithOwner }" },
  ConnectedEvent: { kind: "connected", fields: CONNECTED },
  DisconnectedEvent: { kind: "disconnected", fields: CONNECTED },
  SubIssueAddedEvent: { kind: "sub_issue_added", fields: otherIssue("subIssue") },
  SubIssueRemovedEvent: { kind: "sub_issue_removed", fields: otherIssue("subIssue") },
  ParentIssueAddedEvent: { kind: "parent_issue_added", fields: otherIssue("parent") },
  ParentIssueRemovedEvent: { kind: "parent_issue_removed", fields: otherIssue("parent") },
  BlockedByAddedEvent: { kind: "blocked_by_added", fields: otherIssue("blockingIssue") },
  BlockedByRemovedEvent: { kind: "blocked_by_removed", fields: otherIssue("blockingIssue") },
  BlockingAddedEvent: { kind: "blocking_added", fields: otherIssue("blockedIssue") },
  BlockingRemovedEvent: { kind: "blocking_removed", fields: otherIssue("blockedIssue") },
};

export const isChange = ({ kind }: { kind: Kind }) => CHANGE_KINDS.some((each) => each === kind);

const ON_THE_ORIGINAL: Partial<Record<Kind, Kind>> = {
  marked_as_duplicate: "duplicate_added",
  unmarked_as_duplicate: "duplicate_removed",
};

/** The issue or pull request whose timeline is read. */
export interface Subject {
  id: string;
  number: number;
  repository: { nameWithOwner: string };
}

type OtherItem = (LinkNode & { id: string }) | null;
type Commit = { oid: string; repository?: { nameWithOwner: string } } | null;

export interface EventNode {
  __typename: string;
  createdAt: string;
  actor: Actor | null;
  stateReason?: string | null;
  lockReason?: string | null;
  label?: { name: string; color: string };
  assignee?: Actor | null;
  milestoneTitle?: string;
  previousTitle?: string;
  currentTitle?: string;
  requestedReviewer?: Actor | null;
  dismissalMessage?: string | null;
  review?: { author: Actor | null } | null;
  fromRepository?: { nameWithOwner: string } | null;
  eventCommit?: Commit;
  closer?: Commit | OtherItem;
  duplicateOf?: OtherItem;
  canonical?: OtherItem;
  duplicate?: OtherItem;
  source?: OtherItem;
  subject?: OtherItem;
  otherIssue?: OtherItem;
}

function sourceOf(node: EventNode, { id }: Subject): IssueEvent["source"] {
  const closer = node.closer && "id" in node.closer ? node.closer : null;
  const { duplicateOf, canonical, duplicate, source, subject, otherIssue } = node;
  const other = [duplicateOf, closer, canonical, duplicate, source, subject, otherIssue].find(
    (item) => item && item.id !== id,
  );
  return other ? { ...toLink(other), title: other.title } : undefined;
}

function reviewerOf({ requestedReviewer, review }: EventNode): string | undefined {
  if (review) return loginOf(review.author);
  return (
    requestedReviewer?.combinedSlug ?? (requestedReviewer?.login && loginOf(requestedReviewer))
  );
}

/** One event, or none for a kind that the app does not show. */
export function toEvents(node: EventNode, subject: Subject): IssueEvent[] {
  const kind = EVENT_TYPES[node.__typename]?.kind;
  const source = sourceOf(node, subject);
  if (kind === undefined || (kind === "cross-referenced" && !source)) return [];
  const { previousTitle: from, currentTitle: to, closer } = node;
  const commit = closer && "oid" in closer ? closer : node.eventCommit;
  const repoName = (node.fromRepository ?? commit?.repository)?.nameWithOwner;
  return [
    {
      kind: (node.canonical?.id === subject.id && ON_THE_ORIGINAL[kind]) || kind,
      actorLogin: loginOf(node.actor),
      createdAt: node.createdAt,
      label: node.label && toLabel(node.label),
      assigneeLogin: node.assignee === undefined ? undefined : loginOf(node.assignee),
      milestone: node.milestoneTitle,
      rename: from === undefined || to === undefined ? undefined : { from, to },
      reason: (node.stateReason ?? node.lockReason)?.toLowerCase(),
      commitId: commit?.oid,
      message: node.dismissalMessage ?? undefined,
      reviewer: reviewerOf(node),
      repoName: repoName === subject.repository.nameWithOwner ? undefined : repoName,
      source,
    },
  ];
}

export const COMMIT_FIELDS =
  "commit { oid messageHeadline committedDate author { name user { login } } }";

export interface CommitNode {
  commit: {
    oid: string;
    messageHeadline: string;
    committedDate: string;
    author: { name: string | null; user: { login: string } | null } | null;
  };
}

/** GitHub does not tell when a commit was pushed, only when it was made. */
export function toCommitEvent({ commit }: CommitNode): IssueEvent {
  return {
    kind: "committed",
    actorLogin: commit.author?.user?.login ?? (commit.author?.name || GHOST_LOGIN),
    createdAt: commit.committedDate,
    commitId: commit.oid,
    message: commit.messageHeadline,
  };
}
