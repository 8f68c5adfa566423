const LABEL = "label: Label!";
const ASSIGNEE = "assignee: Assignee";
const MILESTONE = "milestoneTitle: String!";
const REVIEWER = "requestedReviewer: RequestedReviewer";
const DUPLICATES = "canonical: IssueOrPullRequest duplicate: IssueOrPullRequest";
const CONNECTED = "source: IssueOrPullRequest! subject: IssueOrPullRequest!";

/** Each event by its name in REST: its type in GraphQL, and its fields beside actor and time. */
export const EVENT_TYPES = new Map<string, [type: string, fields?: string]>([
  ["closed", ["ClosedEvent", "stateReason: String duplicateOf: IssueOrPullRequest closer: Closer"]],
  ["reopened", ["ReopenedEvent"]],
  ["merged", ["MergedEvent", "commit: Commit"]],
  ["labeled", ["LabeledEvent", LABEL]],
  ["unlabeled", ["UnlabeledEvent", LABEL]],
  ["assigned", ["AssignedEvent", ASSIGNEE]],
  ["unassigned", ["UnassignedEvent", ASSIGNEE]],
  ["milestoned", ["MilestonedEvent", MILESTONE]],
  ["demilestoned", ["DemilestonedEvent", MILESTONE]],
  ["renamed", ["RenamedTitleEvent", "previousTitle: String! currentTitle: String!"]],
  ["locked", ["LockedEvent", "lockReason: String"]],
  ["unlocked", ["UnlockedEvent"]],
  ["referenced", ["ReferencedEvent", "commit: Commit"]],
  ["cross-referenced", ["CrossReferencedEvent", "source: IssueOrPullRequest!"]],
  ["review_requested", ["ReviewRequestedEvent", REVIEWER]],
  ["review_request_removed", ["ReviewRequestRemovedEvent", REVIEWER]],
  [
    "review_dismissed",
    ["ReviewDismissedEvent", "dismissalMessage: String review: PullRequestReview"],
  ],
  ["ready_for_review", ["ReadyForReviewEvent"]],
  ["convert_to_draft", ["ConvertToDraftEvent"]],
  ["committed", ["PullRequestCommit", "commit: Commit!"]],
  ["head_ref_force_pushed", ["HeadRefForcePushedEvent", "afterCommit: Commit"]],
  ["marked_as_duplicate", ["MarkedAsDuplicateEvent", DUPLICATES]],
  ["unmarked_as_duplicate", ["UnmarkedAsDuplicateEvent", DUPLICATES]],
  ["transferred", ["TransferredEvent", "fromRepository: Repository"]],
  ["connected", ["ConnectedEvent", CONNECTED]],
  ["disconnected", ["DisconnectedEvent", CONNECTED]],
  ["sub_issue_added", ["SubIssueAddedEvent", "subIssue: Issue"]],
  ["sub_issue_removed", ["SubIssueRemovedEvent", "subIssue: Issue"]],
  ["parent_issue_added", ["ParentIssueAddedEvent", "parent: Issue"]],
  ["parent_issue_removed", ["ParentIssueRemovedEvent", "parent: Issue"]],
  ["blocked_by_added", ["BlockedByAddedEvent", "blockingIssue: Issue"]],
  ["blocked_by_removed", ["BlockedByRemovedEvent", "blockingIssue: Issue"]],
  ["blocking_added", ["BlockingAddedEvent", "blockedIssue: Issue"]],
  ["blocking_removed", ["BlockingRemovedEvent", "blockedIssue: Issue"]],
]);

export const REVIEW_TYPE = "PullRequestReview";

/** The value in `itemTypes` that stands for each type. */
export const ITEM_TYPES = new Map(
  [...Array.from(EVENT_TYPES.values(), ([type]) => type), REVIEW_TYPE].map((type) => [
    type,
    type.replace(/\B[A-Z]/g, "_$&").toUpperCase(),
  ]),
);
