import type { RelatedItem, Relation } from "@issue-client/core/contract/details";
import type { IssueFacts } from "@issue-client/core/contract/facts";
import type { IssueEvent } from "@issue-client/core/contract/issue";

import { isChange } from "./events";
import { ACTOR, loginsOf, nodesOf, REVIEWER, type Actor, type Connection } from "./nodes";

/** GitHub refuses a whole query that names these without the scope for them. */
export const PROJECTS = `projectItems(first: 20) {
  nodes { project { number owner { ... on Organization { login } ... on User { login } } } }
}`;

export const PULL_REQUEST_FACTS = `
  headRefName
  baseRefName
  reviewDecision
  latestReviews(first: 100) { nodes { author { ${ACTOR} } } }
  latestOpinionatedReviews(first: 100) { nodes { state author { ${ACTOR} } } }
  reviewRequests(first: 100) { nodes { requestedReviewer { ${REVIEWER} } } }
  statusCheckRollup { state }
  isInMergeQueue
  commits(last: 100) { nodes { commit { oid } } }
  mergeCommit { oid }`;

export interface FactsNode {
  __typename: string;
  id: string;
  projectItems?: Connection<{ project: { number: number; owner: { login?: string } } }>;
  headRefName?: string;
  baseRefName?: string;
  reviewDecision?: "APPROVED" | "CHANGES_REQUESTED" | "REVIEW_REQUIRED" | null;
  latestReviews?: Connection<{ author: Actor | null }>;
  latestOpinionatedReviews?: Connection<{ state: string; author: Actor | null }>;
  reviewRequests?: Connection<{ requestedReviewer: Actor | null }>;
  statusCheckRollup?: { state: string } | null;
  isInMergeQueue?: boolean;
  commits?: Connection<{ commit: { oid: string } }>;
  mergeCommit?: { oid: string } | null;
}

/** GitHub gives a decision only where the branch requires reviews. */
function reviewOf({ reviewDecision, latestOpinionatedReviews }: FactsNode): IssueFacts["review"] {
  if (reviewDecision === "REVIEW_REQUIRED") return "required";
  const states = reviewDecision
    ? [reviewDecision]
    : nodesOf(latestOpinionatedReviews).map(({ state }) => state);
  if (states.includes("CHANGES_REQUESTED")) return "changes_requested";
  return states.includes("APPROVED") ? "approved" : "none";
}

/** As on the website, a pull request without any check counts as pending. */
function checkStatusOf({ statusCheckRollup }: FactsNode): IssueFacts["checkStatus"] {
  const state = statusCheckRollup?.state;
  if (state === "SUCCESS") return "success";
  return state === "FAILURE" || state === "ERROR" ? "failure" : "pending";
}

function lastChangesOf(events: IssueEvent[]): IssueFacts["lastChanges"] {
  const [latest, ...earlier] = events
    .filter(isChange)
    .map(({ actorLogin, createdAt }) => ({ actorLogin, createdAt }))
    .reverse();
  const byAnother = earlier.find(({ actorLogin }) => actorLogin !== latest?.actorLogin);
  return [latest, byAnother].filter((change) => change !== undefined);
}

export function toFacts(node: FactsNode, related: RelatedItem[], events: IssueEvent[]): IssueFacts {
  const isPullRequest = node.__typename === "PullRequest";
  const links = (wanted: Relation) =>
    related
      .filter(({ relation }) => relation === wanted)
      .map(({ repoName, number }) => ({ repoName, number }));
  const verdicts = nodesOf(node.latestOpinionatedReviews);
  const whoSaid = (wanted: string) =>
    loginsOf(verdicts.filter(({ state }) => state === wanted).map(({ author }) => author));
  const reviewers = [...nodesOf(node.latestReviews), ...verdicts].map(({ author }) => author);
  const requested = nodesOf(node.reviewRequests).map((request) => request.requestedReviewer);
  const commitIds = nodesOf(node.commits).map(({ commit }) => commit.oid);
  if (node.mergeCommit) commitIds.push(node.mergeCommit.oid);
  return {
    nodeId: node.id,
    linked: links(isPullRequest ? "fixes" : "fixed-by"),
    projects: node.projectItems
      ? nodesOf(node.projectItems).map(({ project }) => `${project.owner.login}/${project.number}`)
      : null,
    blockedBy: links("blocked-by"),
    blocking: links("blocking"),
    headBranch: node.headRefName ?? null,
    baseBranch: node.baseRefName ?? null,
    review: isPullRequest ? reviewOf(node) : null,
    reviewedBy: [...new Set(loginsOf(reviewers))],
    approvedBy: whoSaid("APPROVED"),
    changesRequestedBy: whoSaid("CHANGES_REQUESTED"),
    requestedUsers: loginsOf(requested),
    requestedTeams: requested.flatMap((reviewer) => reviewer?.combinedSlug ?? []),
    checkStatus: isPullRequest ? checkStatusOf(node) : null,
    hasChecks: Boolean(node.statusCheckRollup),
    queued: node.isInMergeQueue ?? false,
    commitIds: [...new Set(commitIds)],
    lastChanges: lastChangesOf(events),
  };
}
