const LINKS = "nodes { number repository { nameWithOwner } }";

const PROJECTS = `projectItems(first: 20) {
  nodes { project { number owner { ... on Organization { login } ... on User { login } } } }
}`;

/** The events of a thread that change the item. REST's lists do not say who made them. */
const CHANGES = [
  "Closed",
  "Reopened",
  "Labeled",
  "Unlabeled",
  "Assigned",
  "Unassigned",
  "Milestoned",
  "Demilestoned",
  "RenamedTitle",
  "Locked",
  "Unlocked",
];

function changes(kinds: string[]): string {
  const types = kinds.map((kind) => `${kind}Event`);
  const itemTypes = types.map((type) => type.replace(/\B[A-Z]/g, "_$&").toUpperCase());
  const fields = types.map((type) => `... on ${type} { createdAt actor { __typename login } }`);
  return `timelineItems(last: 10, itemTypes: [${itemTypes.join(", ")}]) {
    nodes { ${fields.join(" ")} }
  }`;
}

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
      ${changes(CHANGES)}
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
      ${changes([...CHANGES, "Merged"])}
      ${projects}
    }
  }
}`;
}
