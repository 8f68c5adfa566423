import { hexDigest } from "../hash";
import { issueNodeId } from "../rest/issue-json";
import { isoTime } from "../time";
import type { IssueRecord } from "../world/records";
import type { IssueAddress } from "../world/spec";
import type { World } from "../world/world";
import { CHANGE_EVENTS } from "./schema";

export interface Reading {
  world: World;
  isVisible(issue: IssueRecord): boolean;
  /** GitHub prices a query by the connections in it. */
  connections: number;
}

interface Slice {
  first?: number;
  last?: number;
}

const REVIEWS = {
  none: { decision: null, state: "COMMENTED" },
  required: { decision: "REVIEW_REQUIRED", state: "COMMENTED" },
  approved: { decision: "APPROVED", state: "APPROVED" },
  changes_requested: { decision: "CHANGES_REQUESTED", state: "CHANGES_REQUESTED" },
};

/** Bots lose their suffix in GraphQL. */
const actor = (login: string) =>
  login.endsWith("[bot]")
    ? { __typename: "Bot", login: login.slice(0, -"[bot]".length) }
    : { __typename: "User", login };

function projectItem(project: string) {
  const [login, number] = project.split("/");
  return { project: { number: Number(number), owner: { __typename: "Organization", login } } };
}

function timeline({ events }: IssueRecord, itemTypes: string[]) {
  const wanted = CHANGE_EVENTS.filter(([, , itemType]) => itemTypes.includes(itemType));
  return [...events]
    .sort((a, b) => a.createdAt - b.createdAt)
    .flatMap(({ event, actor: login, createdAt }) =>
      wanted
        .filter(([name]) => name === event)
        .map(([, __typename]) => ({
          __typename,
          createdAt: isoTime(createdAt),
          actor: login === null ? null : actor(login),
        })),
    );
}

/** An issue or pull request, for GraphQL's default resolvers to read. */
export function issueNode(reading: Reading, issue: IssueRecord): object {
  const { world } = reading;
  const { facts } = issue;
  const repo = world.repoOf(issue);

  function connection({ first, last }: Slice, nodes: object[] = []) {
    reading.connections++;
    return { nodes: last === undefined ? nodes.slice(0, first) : nodes.slice(-last) };
  }
  const links = (
    slice: Slice,
    addresses: IssueAddress[] | undefined,
    keep: (other: IssueRecord) => boolean,
  ) => {
    const others = world
      .findIssues(repo, addresses)
      .filter((other) => reading.isVisible(other) && keep(other));
    return connection(
      slice,
      others.map((other) => issueNode(reading, other)),
    );
  };
  const issues = (addresses?: IssueAddress[]) => (slice: Slice) =>
    links(slice, addresses, (other) => !other.isPullRequest);

  const common = {
    id: issueNodeId(issue),
    number: issue.number,
    repository: { nameWithOwner: repo.name },
    projectItems: (slice: Slice) => connection(slice, facts.projects?.map(projectItem)),
    timelineItems: (slice: Slice & { itemTypes: string[] }) =>
      connection(slice, timeline(issue, slice.itemTypes)),
  };
  if (!issue.isPullRequest) {
    return {
      ...common,
      __typename: "Issue",
      blockedBy: issues(facts.blockedBy),
      blocking: issues(facts.blocking),
      closedByPullRequestsReferences: (slice: Slice & { includeClosedPrs: boolean }) =>
        links(
          slice,
          facts.linked,
          (other) => other.isPullRequest && (slice.includeClosedPrs || other.state === "open"),
        ),
    };
  }

  const { decision, state } = REVIEWS[facts.review ?? "none"];
  const reviewers = [
    ...(facts.requestedUsers ?? []).map(actor),
    ...(facts.requestedTeams ?? []).map((combinedSlug) => ({ __typename: "Team", combinedSlug })),
  ];
  return {
    ...common,
    __typename: "PullRequest",
    closingIssuesReferences: issues(facts.linked),
    headRefName: facts.headBranch ?? `patch-${issue.number}`,
    baseRefName: facts.baseBranch ?? repo.traits.defaultBranch,
    reviewDecision: decision,
    latestReviews: (slice: Slice) =>
      connection(
        slice,
        facts.reviewedBy?.map((login) => ({ state, author: actor(login) })),
      ),
    reviewRequests: (slice: Slice) =>
      connection(
        slice,
        reviewers.map((requestedReviewer) => ({ requestedReviewer })),
      ),
    statusCheckRollup: facts.checkStatus && { state: facts.checkStatus.toUpperCase() },
    isInMergeQueue: facts.queued ?? false,
    commits: (slice: Slice) =>
      connection(
        slice,
        facts.commitIds?.map((oid) => ({ commit: { oid } })),
      ),
    mergeCommit: issue.mergedAt === null ? null : { oid: hexDigest(`merge ${issue.id}`, 40) },
  };
}
