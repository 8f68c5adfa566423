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
