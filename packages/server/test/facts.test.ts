import { expect, test } from "vitest";

import { json, NOW, scriptedGitHub } from "./support/scripted-github";

const request = { nodeIds: ["A", "B"], withProjects: true };
const nodes = (...items) => ({ nodes: items });
const link = (number) => ({ number, repository: { nameWithOwner: "acme/tool" } });
const pull = (fields) => ({ __typename: "PullRequest", id: "A", ...link(9), ...fields });
const review = (state, login = "ada", __typename = "User") => ({
  state,
  author: { __typename, login },
});
const factsOf = async (node) =>
  (await scriptedGitHub(json({ data: nodes(node) })).api.facts(request))[0];

test("a pull request's facts", async () => {
  const facts = await factsOf(
    pull({
      closingIssuesReferences: nodes(link(3), null),
      projectItems: nodes({ project: { number: 2, owner: { login: "acme" } } }),
      headRefName: "fix",
      baseRefName: "main",
      reviewDecision: "REVIEW_REQUIRED",
      latestReviews: nodes(review("COMMENTED", "helper", "Bot"), { author: null }),
      latestOpinionatedReviews: nodes(
        review("APPROVED", "helper", "Bot"),
        review("CHANGES_REQUESTED"),
      ),
      reviewRequests: nodes(
        { requestedReviewer: { __typename: "User", login: "bo" } },
        { requestedReviewer: { __typename: "Team", combinedSlug: "acme/core" } },
        { requestedReviewer: null },
      ),
      statusCheckRollup: { state: "ERROR" },
      isInMergeQueue: true,
      commits: nodes({ commit: { oid: "abc" } }),
      mergeCommit: { oid: "def" },
      timelineItems: nodes(
        {
          __typename: "LabeledEvent",
          createdAt: "2026-01-01T00:00:00Z",
          actor: { __typename: "User", login: "bo" },
        },
        { __typename: "LabeledEvent", createdAt: "2026-01-02T00:00:00Z", actor: null },
        {
          __typename: "LabeledEvent",
          createdAt: "2026-01-03T00:00:00Z",
          actor: { __typename: "Bot", login: "helper" },
        },
        {
          __typename: "LabeledEvent",
          createdAt: "2026-01-04T00:00:00Z",
          actor: { __typename: "Bot", login: "helper" },
        },
      ),
    }),
  );
  expect(facts).toEqual({
    nodeId: "A",
    linked: [{ repoName: "acme/tool", number: 3 }],
    projects: ["acme/2"],
    blockedBy: [],
    blocking: [],
    headBranch: "fix",
    baseBranch: "main",
    review: "required",
    reviewedBy: ["helper[bot]", "ada"],
    approvedBy: ["helper[bot]"],
    changesRequestedBy: ["ada"],
    requestedUsers: ["bo"],
    requestedTeams: ["acme/core"],
    checkStatus: "failure",
    hasChecks: true,
    queued: true,
    commitIds: ["abc", "def"],
    lastChanges: [
      { actorLogin: "helper[bot]", createdAt: "2026-01-04T00:00:00Z" },
      { actorLogin: "ghost", createdAt: "2026-01-02T00:00:00Z" },
    ],
  });
});

test("an issue has neither a review nor checks", async () => {
  expect(await factsOf({ __typename: "Issue", id: "A", blockedBy: nodes(link(1)) })).toMatchObject({
    blockedBy: [{ number: 1 }],
    review: null,
    checkStatus: null,
  });
});

test.each([
  [[], "none"],
  [["COMMENTED"], "none"],
  [["APPROVED", "COMMENTED"], "approved"],
  [["APPROVED", "CHANGES_REQUESTED"], "changes_requested"],
])("where no review is required, %j is %s", async (states, expected) => {
  const latestOpinionatedReviews = nodes(...states.map((state) => review(state)));
  expect(await factsOf(pull({ reviewDecision: null, latestOpinionatedReviews }))).toMatchObject({
    review: expected,
    checkStatus: "pending",
    hasChecks: false,
  });
});

test("items that GitHub no longer knows are left out", async () => {
  const reply = json({ data: nodes(pull(), null), errors: [{ type: "NOT_FOUND" }] });
  expect(await scriptedGitHub(reply).api.facts(request)).toHaveLength(1);
});

test("without the scope for projects the other facts still come", async () => {
  const { api, requests } = scriptedGitHub(
    json({ errors: [{ type: "INSUFFICIENT_SCOPES" }] }),
    json({ data: nodes(pull()) }),
  );
  expect(await api.facts(request)).toMatchObject([{ projects: null }]);
  expect(requests[1].json.query).not.toContain("project");
});

test.each([
  [{ errors: [{ type: "RATE_LIMITED" }] }, { code: "rate_limited", retryAfter: 30 }],
  [{ errors: [{ message: "You have exceeded a secondary rate limit" }] }, { code: "rate_limited" }],
  [{ message: "You have exceeded a secondary rate limit" }, { code: "rate_limited" }],
  [{ data: nodes(null), errors: [{ type: "RESOURCE_LIMITS_EXCEEDED" }] }, { code: "timeout" }],
  [{ errors: [{ type: "INSUFFICIENT_SCOPES" }] }, { code: "forbidden" }],
  [{ data: null, errors: [{ message: "Timeout" }] }, { code: "upstream" }],
  [{ data: nodes(pull(), null), errors: [{ type: "INTERNAL" }] }, { code: "upstream" }],
])("status 200 with %j is a failure", async (body, error) => {
  const quota = { "x-ratelimit-remaining": "0", "x-ratelimit-reset": String(NOW / 1000 + 30) };
  await expect(scriptedGitHub(json(body, 200, quota)).api.facts(request)).rejects.toMatchObject(
    error,
  );
});

test("an event names the item or repository that is not its own", async () => {
  const at = { createdAt: "2026-01-01T00:00:00Z", actor: null };
  const [own, other] = [
    { id: "A", ...link(9), title: "Own" },
    { id: "B", ...link(3), title: "Other" },
  ];
  const fork = { oid: "abc", repository: { nameWithOwner: "bo/fork" } };
  const unlinked = {
    oid: "def",
    messageHeadline: "Fix",
    committedDate: at.createdAt,
    author: { name: "Bo B" },
  };
  const timelineItems = nodes(
    { ...at, __typename: "MarkedAsDuplicateEvent", canonical: own, duplicate: other },
    { ...at, __typename: "ConnectedEvent", source: own, subject: other },
    { ...at, __typename: "ReferencedEvent", eventCommit: fork },
    { __typename: "PullRequestCommit", commit: unlinked },
    { ...at, __typename: "EventOfTheFuture" },
    null,
  );
  const { api } = scriptedGitHub(json({ data: nodes(pull({ timelineItems })) }));
  expect((await api.details(request))[0].events).toMatchObject([
    { kind: "duplicate_added", source: { number: 3, title: "Other" } },
    { kind: "connected", source: { number: 3 } },
    { kind: "referenced", commitId: "abc", repoName: "bo/fork" },
    { kind: "committed", actorLogin: "Bo B" },
  ]);
});
