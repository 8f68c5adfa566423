const LINKS = "nodes { number repository { nameWithOwner } }";

const PROJECTS = `projectItems(first: 20) {
  nodes { project { number owner { ... on Organization { login } ... on User { login } } } }
}`;

/** GitHub refuses a whole query that names project fields without the scope for them. */
export function factsQuery(withProjects: boolean): string {
  const projects = withProjects ? PROJECTS : "";
  return `query Facts($ids: [ID!]!) {
  nodes(ids: $ids) {
    __typename
    id
    ... on Issue {
      closedByPullRequestsReferences(first: 25, includeClosedPrs: true) { ${LINKS} }
      blockedBy(first: 50) { ${LINKS} }
      blocking(first: 50) { ${LINKS} }
      ${projects}
    }
    ... on PullRequest {
      closingIssuesReferences(first: 25) { ${LINKS} }
      headRefName
      baseRefName
      reviewDecision
      latestReviews(first: 100) { nodes { state author { __typename login } } }
      reviewRequests(first: 100) {
        nodes {
          requestedReviewer {
            __typename
            ... on User { login }
            ... on Bot { login }
            ... on Team { combinedSlug }
          }
        }
      }
      statusCheckRollup { state }
      isInMergeQueue
      commits(last: 100) { nodes { commit { oid } } }
      mergeCommit { oid }
      ${projects}
    }
  }
}`;
}
