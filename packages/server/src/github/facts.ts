import { ApiError } from "@issue-client/core/api/error";
import type { FactsRequest, IssueFacts } from "@issue-client/core/contract/facts";
import { GHOST_LOGIN, type IssueLink } from "@issue-client/core/contract/issue";

import { factsQuery } from "./facts-query";
import { rateLimited } from "./refusal";
import type { Rest } from "./rest";
import { readJson, unexpectedReply } from "./upstream";

type Connection<Node> = { nodes: (Node | null)[] | null } | null;
type Links = Connection<{ number: number; repository: { nameWithOwner: string } }>;

interface Actor {
  __typename: string;
  login?: string;
  combinedSlug?: string;
}

/** What `factsQuery` selects, for issues and pull requests together. */
interface FactsNode {
  __typename: string;
  id: string;
  closedByPullRequestsReferences?: Links;
  closingIssuesReferences?: Links;
  blockedBy?: Links;
  blocking?: Links;
  projectItems?: Connection<{ project: { number: number; owner: { login?: string } } }>;
  headRefName?: string;
  baseRefName?: string;
  reviewDecision?: "APPROVED" | "CHANGES_REQUESTED" | "REVIEW_REQUIRED" | null;
  latestReviews?: Connection<{ state: string; author: Actor | null }>;
  reviewRequests?: Connection<{ requestedReviewer: Actor | null }>;
  statusCheckRollup?: { state: string } | null;
  isInMergeQueue?: boolean;
  commits?: Connection<{ commit: { oid: string } }>;
  mergeCommit?: { oid: string } | null;
  timelineItems?: Connection<{ createdAt: string; actor: Actor | null }>;
}

interface FactsReply {
  data?: { nodes: (FactsNode | null)[] } | null;
  errors?: { type?: string }[];
}

/** These leave a null where the user may not look, and the rest of the reply stands. */
const PARTIAL_ERRORS = new Set(["NOT_FOUND", "FORBIDDEN"]);

function nodesOf<Node>(connection: Connection<Node> | undefined): Node[] {
  return connection?.nodes?.filter((node) => node !== null) ?? [];
}

function toLinks(links: Links | undefined): IssueLink[] {
  return nodesOf(links).map(({ number, repository }) => ({
    repoName: repository.nameWithOwner,
    number,
  }));
}

/** REST, and so the rest of the app, spells a bot's login with a suffix. */
function loginsOf(actors: (Actor | null)[]): string[] {
  return actors.flatMap((actor) => {
    if (!actor?.login) return [];
    return actor.__typename === "Bot" ? `${actor.login}[bot]` : actor.login;
  });
}

/** GitHub gives a decision only where the branch requires reviews. */
function reviewOf({ reviewDecision, latestReviews }: FactsNode): IssueFacts["review"] {
  if (reviewDecision === "REVIEW_REQUIRED") return "required";
  const states = reviewDecision ? [reviewDecision] : nodesOf(latestReviews).map((r) => r.state);
  if (states.includes("CHANGES_REQUESTED")) return "changes_requested";
  return states.includes("APPROVED") ? "approved" : "none";
}

/** As on the website, a pull request without any check counts as pending. */
function checkStatusOf({ statusCheckRollup }: FactsNode): IssueFacts["checkStatus"] {
  const state = statusCheckRollup?.state;
  if (state === "SUCCESS") return "success";
  return state === "FAILURE" || state === "ERROR" ? "failure" : "pending";
}

function lastChangesOf({ timelineItems }: FactsNode): IssueFacts["lastChanges"] {
  const [latest, ...earlier] = nodesOf(timelineItems)
    .map(({ actor, createdAt }) => ({ actorLogin: loginsOf([actor])[0] ?? GHOST_LOGIN, createdAt }))
    .reverse();
  const byAnother = earlier.find(({ actorLogin }) => actorLogin !== latest?.actorLogin);
  return [latest, byAnother].filter((change) => change !== undefined);
}

function toFacts(node: FactsNode): IssueFacts {
  const isPullRequest = node.__typename === "PullRequest";
  const requested = nodesOf(node.reviewRequests).map((request) => request.requestedReviewer);
  const commitIds = nodesOf(node.commits).map(({ commit }) => commit.oid);
  if (node.mergeCommit) commitIds.push(node.mergeCommit.oid);
  return {
    nodeId: node.id,
    linked: toLinks(node.closedByPullRequestsReferences ?? node.closingIssuesReferences),
    projects: node.projectItems
      ? nodesOf(node.projectItems).map(({ project }) => `${project.owner.login}/${project.number}`)
      : null,
    blockedBy: toLinks(node.blockedBy),
    blocking: toLinks(node.blocking),
    headBranch: node.headRefName ?? null,
    baseBranch: node.baseRefName ?? null,
    review: isPullRequest ? reviewOf(node) : null,
    reviewedBy: loginsOf(nodesOf(node.latestReviews).map((review) => review.author)),
    requestedUsers: loginsOf(requested),
    requestedTeams: requested.flatMap((reviewer) => reviewer?.combinedSlug ?? []),
    checkStatus: isPullRequest ? checkStatusOf(node) : null,
    queued: node.isInMergeQueue ?? false,
    commitIds: [...new Set(commitIds)],
    lastChanges: lastChangesOf(node),
  };
}

export async function fetchFacts(rest: Rest, request: FactsRequest): Promise<IssueFacts[]> {
  const reply = await rest.send("/graphql", {
    method: "POST",
    body: { query: factsQuery(request.withProjects), variables: { ids: request.nodeIds } },
  });
  const { data, errors = [] } = readJson<FactsReply>(reply);
  const types = errors.map(({ type }) => type ?? "");
  if (types.some((type) => type.startsWith("RATE_LIMIT"))) throw new ApiError(rateLimited(reply));
  if (types.includes("INSUFFICIENT_SCOPES")) {
    if (request.withProjects) return fetchFacts(rest, { ...request, withProjects: false });
    throw new ApiError({
      code: "forbidden",
      message: "No permission to read reviews and links. Sign in again and grant every scope.",
    });
  }
  // Any other error leaves a null that would pass for a deleted item or an empty list.
  if (!data || !types.every((type) => PARTIAL_ERRORS.has(type))) throw unexpectedReply();
  return data.nodes.flatMap((node) =>
    node?.__typename === "Issue" || node?.__typename === "PullRequest" ? toFacts(node) : [],
  );
}
