import { hexDigest } from "../hash";
import { issueNodeId } from "../rest/issue-json";
import type { IssueRecord } from "../world/records";
import type { IssueAddress } from "../world/spec";
import { connection, type Reading, type Slice } from "./reading";
import { reviewFields } from "./reviews";
import { timelineItems } from "./timeline";

function projectItem(project: string) {
  const [login, number] = project.split("/");
  return { project: { number: Number(number), owner: { __typename: "Organization", login } } };
}

const commitIdsOf = ({ facts, events }: IssueRecord) =>
  facts.commitIds ??
  events.flatMap(({ event, commitId }) => (event === "committed" && commitId) || []);

export function issueNode(reading: Reading, issue: IssueRecord): object {
  const { world } = reading.site;
  const { facts } = issue;
  const repo = world.repoOf(issue);

  const visible = (addresses?: IssueAddress[]) =>
    world.findIssues(repo, addresses).filter(reading.isVisible);
  const items = (slice: Slice, others: IssueRecord[]) =>
    connection(reading, slice, others, reading.nodeOf);
  const issues = (addresses?: IssueAddress[]) => (slice: Slice) =>
    items(
      slice,
      visible(addresses).filter((other) => !other.isPullRequest),
    );

  const common = {
    id: issueNodeId(issue),
    number: issue.number,
    title: issue.title,
    state: issue.mergedAt === null ? issue.state.toUpperCase() : "MERGED",
    repository: { nameWithOwner: repo.name },
    projectItems: (slice: Slice) => connection(reading, slice, facts.projects, projectItem),
    timelineItems: timelineItems(reading, issue),
  };
  if (!issue.isPullRequest) {
    return {
      ...common,
      __typename: "Issue",
      stateReason: issue.stateReason?.toUpperCase(),
      parent: () => visible(issue.parent === null ? [] : [issue.parent]).map(reading.nodeOf)[0],
      subIssues: (slice: Slice) => items(slice, repo.childrenOf(issue)),
      blockedBy: issues(facts.blockedBy),
      blocking: issues(facts.blocking),
      closedByPullRequestsReferences: (slice: Slice & { includeClosedPrs: boolean }) =>
        items(
          slice,
          visible(facts.linked).filter(
            (other) => other.isPullRequest && (slice.includeClosedPrs || other.state === "open"),
          ),
        ),
    };
  }
  return {
    ...common,
    ...reviewFields(reading, issue),
    __typename: "PullRequest",
    isDraft: issue.draft,
    closingIssuesReferences: issues(facts.linked),
    headRefName: facts.headBranch ?? `patch-${issue.number}`,
    baseRefName: facts.baseBranch ?? repo.traits.defaultBranch,
    statusCheckRollup: facts.checkStatus && { state: facts.checkStatus.toUpperCase() },
    isInMergeQueue: facts.queued ?? false,
    commits: (slice: Slice) =>
      connection(reading, slice, commitIdsOf(issue), (oid) => ({ commit: { oid } })),
    mergeCommit: issue.mergedAt === null ? null : { oid: hexDigest(`merge ${issue.id}`, 40) },
  };
}
