import { EVENT_TYPES, ITEM_TYPES } from "./event-types";

const CONNECTED_TYPES = [
  "Issue",
  "PullRequest",
  "TimelineItem",
  "ProjectV2Item",
  "PullRequestReview",
  "PullRequestReviewThread",
  "PullRequestReviewComment",
  "PullRequestCommit",
  "ReviewRequest",
];
const CONNECTIONS = CONNECTED_TYPES.map(
  (type) => `type ${type}Connection { nodes: [${type}] totalCount: Int! pageInfo: PageInfo! }`,
);

const EVENTS = Array.from(
  EVENT_TYPES.values(),
  ([type, fields = ""]) => `type ${type} { createdAt: String! actor: Actor ${fields} }`,
);

const ACTOR = "login: String! avatarUrl: String!";

const ITEM = `
  id: ID!
  number: Int!
  title: String!
  state: String!
  repository: Repository!
  timelineItems(last: Int!, before: String, itemTypes: [TimelineItemType!]!): TimelineItemConnection!
  projectItems(first: Int!): ProjectV2ItemConnection!`;

/**
 * The part of GitHub's schema that the backend asks about, under the same names. Enums that are
 * only read are strings here, which is the same on the wire.
 */
export const SCHEMA = /* GraphQL */ `
  type Query { nodes(ids: [ID!]!): [Node]! }
  interface Node { id: ID! }

  type Issue implements Node {
    ${ITEM}
    stateReason: String
    parent: Issue
    subIssues(first: Int!): IssueConnection!
    blockedBy(first: Int!): IssueConnection!
    blocking(first: Int!): IssueConnection!
    closedByPullRequestsReferences(
      first: Int!
      includeClosedPrs: Boolean = false
    ): PullRequestConnection
  }

  type PullRequest implements Node {
    ${ITEM}
    isDraft: Boolean!
    closingIssuesReferences(first: Int!): IssueConnection
    headRefName: String!
    baseRefName: String!
    reviewDecision: String
    latestReviews(first: Int!): PullRequestReviewConnection
    latestOpinionatedReviews(first: Int!): PullRequestReviewConnection
    reviewRequests(first: Int!): ReviewRequestConnection
    reviewThreads(last: Int!, before: String): PullRequestReviewThreadConnection!
    statusCheckRollup: StatusCheckRollup
    isInMergeQueue: Boolean!
    commits(last: Int!): PullRequestCommitConnection!
    mergeCommit: Commit
  }

  union IssueOrPullRequest = Issue | PullRequest
  union Closer = Commit | PullRequest
  type Repository { nameWithOwner: String! }
  type Label { name: String! color: String! }
  type StatusCheckRollup { state: String! }

  type PageInfo { hasPreviousPage: Boolean! startCursor: String }
  ${CONNECTIONS.join("\n")}

  # GitHub has one of each of these two for issues, and another for pull requests.
  enum TimelineItemType { ${[...ITEM_TYPES.values()].join(" ")} }
  union TimelineItem = ${[...ITEM_TYPES.keys()].join(" | ")}
  ${EVENTS.join("\n")}

  interface Actor { ${ACTOR} }
  type User implements Actor { ${ACTOR} }
  type Bot implements Actor { ${ACTOR} }
  type Organization implements Actor { ${ACTOR} }
  type Team { combinedSlug: String! }
  union Assignee = Bot | User
  union RequestedReviewer = Bot | Team | User

  type ProjectV2Item { project: ProjectV2! }
  type ProjectV2 { number: Int! owner: ProjectV2Owner! }
  union ProjectV2Owner = Organization | User

  type PullRequestReview {
    fullDatabaseId: String
    state: String!
    body: String!
    submittedAt: String
    lastEditedAt: String
    author: Actor
    authorAssociation: String!
    isMinimized: Boolean!
    minimizedReason: String
    reactionGroups: [ReactionGroup!]
  }
  type ReactionGroup { content: String! reactors: ReactorConnection! }
  type ReactorConnection { totalCount: Int! }
  type ReviewRequest { requestedReviewer: RequestedReviewer }
  type PullRequestReviewThread {
    isResolved: Boolean!
    isOutdated: Boolean!
    comments(first: Int!): PullRequestReviewCommentConnection!
  }
  type PullRequestReviewComment { fullDatabaseId: String state: String! }

  type Commit {
    oid: String!
    messageHeadline: String!
    committedDate: String!
    author: GitActor
    repository: Repository!
  }
  type GitActor { name: String user: User }
`;
