/** The timeline's events that change an item: their names in REST, as a type and in `itemTypes`. */
export const CHANGE_EVENTS = [
  ["closed", "ClosedEvent", "CLOSED_EVENT"],
  ["reopened", "ReopenedEvent", "REOPENED_EVENT"],
  ["merged", "MergedEvent", "MERGED_EVENT"],
  ["labeled", "LabeledEvent", "LABELED_EVENT"],
  ["unlabeled", "UnlabeledEvent", "UNLABELED_EVENT"],
  ["assigned", "AssignedEvent", "ASSIGNED_EVENT"],
  ["unassigned", "UnassignedEvent", "UNASSIGNED_EVENT"],
  ["milestoned", "MilestonedEvent", "MILESTONED_EVENT"],
  ["demilestoned", "DemilestonedEvent", "DEMILESTONED_EVENT"],
  ["renamed", "RenamedTitleEvent", "RENAMED_TITLE_EVENT"],
  ["locked", "LockedEvent", "LOCKED_EVENT"],
  ["unlocked", "UnlockedEvent", "UNLOCKED_EVENT"],
] as const;
const EVENT_TYPES = CHANGE_EVENTS.map(([, type]) => type);

/** The part of GitHub's schema that the backend asks about, under the same names. */
export const SCHEMA = /* GraphQL */ `
  type Query {
    nodes(ids: [ID!]!): [Node]!
  }
  interface Node {
    id: ID!
  }

  type Issue implements Node {
    id: ID!
    number: Int!
    repository: Repository!
    closedByPullRequestsReferences(
      first: Int!
      includeClosedPrs: Boolean = false
    ): PullRequestConnection
    blockedBy(first: Int!): IssueConnection!
    blocking(first: Int!): IssueConnection!
    timelineItems(last: Int!, itemTypes: [TimelineItemType!]!): TimelineItemConnection!
    projectItems(first: Int!): ProjectV2ItemConnection!
  }

  type PullRequest implements Node {
    id: ID!
    number: Int!
    repository: Repository!
    closingIssuesReferences(first: Int!): IssueConnection
    headRefName: String!
    baseRefName: String!
    reviewDecision: PullRequestReviewDecision
    latestReviews(first: Int!): PullRequestReviewConnection
    reviewRequests(first: Int!): ReviewRequestConnection
    statusCheckRollup: StatusCheckRollup
    isInMergeQueue: Boolean!
    commits(last: Int!): PullRequestCommitConnection!
    mergeCommit: Commit
    timelineItems(last: Int!, itemTypes: [TimelineItemType!]!): TimelineItemConnection!
    projectItems(first: Int!): ProjectV2ItemConnection!
  }

  type IssueConnection {
    nodes: [Issue]
  }
  type PullRequestConnection {
    nodes: [PullRequest]
  }
  type Repository {
    nameWithOwner: String!
  }

  # GitHub has one of each of these three for issues, and another for pull requests.
  enum TimelineItemType { ${CHANGE_EVENTS.map(([, , itemType]) => itemType).join(" ")} }
  union TimelineItem = ${EVENT_TYPES.join(" | ")}
  type TimelineItemConnection {
    nodes: [TimelineItem]
  }
  ${EVENT_TYPES.map((type) => `type ${type} { createdAt: String! actor: Actor }`).join("\n")}

  interface Actor {
    login: String!
  }
  type User implements Actor {
    login: String!
  }
  type Bot implements Actor {
    login: String!
  }
  type Organization implements Actor {
    login: String!
  }
  type Team {
    combinedSlug: String!
  }

  type ProjectV2ItemConnection {
    nodes: [ProjectV2Item]
  }
  type ProjectV2Item {
    project: ProjectV2!
  }
  type ProjectV2 {
    number: Int!
    owner: ProjectV2Owner!
  }
  union ProjectV2Owner = Organization | User

  enum PullRequestReviewDecision {
    APPROVED
    CHANGES_REQUESTED
    REVIEW_REQUIRED
  }
  enum PullRequestReviewState {
    APPROVED
    CHANGES_REQUESTED
    COMMENTED
  }
  type PullRequestReviewConnection {
    nodes: [PullRequestReview]
  }
  type PullRequestReview {
    state: PullRequestReviewState!
    author: Actor
  }
  type ReviewRequestConnection {
    nodes: [ReviewRequest]
  }
  type ReviewRequest {
    requestedReviewer: RequestedReviewer
  }
  union RequestedReviewer = Bot | Team | User

  enum StatusState {
    FAILURE
    PENDING
    SUCCESS
  }
  type StatusCheckRollup {
    state: StatusState!
  }
  type PullRequestCommitConnection {
    nodes: [PullRequestCommit]
  }
  type PullRequestCommit {
    commit: Commit!
  }
  type Commit {
    oid: String!
  }
`;
