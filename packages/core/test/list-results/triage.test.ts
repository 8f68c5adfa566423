import { describe, expect, test } from "vitest";

import { viewOfScope } from "../../src/list-criteria/list-view";
import { byActivity } from "../../src/list-criteria/repository-order";
import { resolveView } from "../../src/list-criteria/resolve";
import { facetOptions } from "../../src/list-results/facet-options";
import { dueLine, findMilestone } from "../../src/list-results/milestones";
import { firstRefs } from "../../src/list-results/order";
import { shortName } from "../../src/list-results/short-names";
import { DAY } from "../../src/scheduling/clock";
import { syncedHarness } from "../support/harness";

const ME = "demo-maintainer";
const says = (author, association = "NONE", body = "Hello") => ({ author, association, body });

test("the views for what waits hold just that", async () => {
  const mine = (title, ...comments) => ({ title, author: ME, comments });
  const pull = (title, facts, more) => ({
    title,
    author: "ana",
    isPullRequest: true,
    facts,
    ...more,
  });
  const issues = [
    mine("asked", says("ana")),
    mine("replied", says("ana"), says(ME, "OWNER")),
    mine("bot", says(ME, "OWNER"), says("ci[bot]", "MEMBER")),
    { ...mine("closed", says("ana")), state: "closed" },
    {
      title: "called",
      author: "ana",
      body: `@${ME} help`,
      comments: [says("ci[bot]", "MEMBER"), says("ana")],
    },
    { title: "others", author: "ana", comments: [says("bo", "COLLABORATOR"), says("ana")] },
    pull("direct", { requestedUsers: [ME] }),
    pull("team", { requestedTeams: ["acme/core"] }),
    pull("withdrawn", { requestedUsers: [ME] }, { state: "closed" }),
  ];
  const { session, cache } = await syncedHarness({
    teams: ["acme/core"],
    repos: [{ name: "acme/tool", issues }],
  });
  async function titles(scope) {
    const { filter } = resolveView(viewOfScope(scope), session);
    const results = await cache.search(filter, { field: "number", dir: "asc" });
    return firstRefs(results, 30).map((ref) => cache.row(ref).title);
  }
  expect(await titles("review")).toEqual(["direct", "team"]);
  expect(await titles("reply")).toEqual(["asked", "called"]);
  expect(await titles("unanswered")).toEqual(["asked", "called", "direct", "team"]);
});

describe("a picker", () => {
  const issues = [
    { labels: ["bug", "ui"], author: "ana" },
    { labels: ["bug"], author: "ana" },
    { labels: ["bug", "ui"], author: ME },
    { labels: ["docs"], author: "bo", state: "closed" },
    { author: "bo" },
  ];

  test.each([
    ["", "label", "null 1, bug 3, ui 2, docs 1"],
    ["is:open", "label", "null 1, bug 3, ui 2"],
    ["label:ui", "label", "[ui] 2, null 1, bug 2"],
    ["label:gone", "label", "[gone] 0, null 1"],
    ["no:label", "label", "[null] 1, bug 3, ui 2, docs 1"],
    ["label:bug author:@me", "author", "[@me] 1, ana 2"],
    ["author:bo", "repo", "acme/tool 2"],
  ])("over %j lists by %s: %s", async (text, facet, listed) => {
    const repos = [
      { name: "acme/tool", issues },
      { name: "acme/empty", issues: [] },
    ];
    const { session } = await syncedHarness({ repos });
    const { signal } = new AbortController();
    const { options } = await facetOptions(session, { ...viewOfScope("all"), text }, facet, signal);
    const lines = options.map(
      ({ value, count, chosen }) => `${chosen ? `[${value}]` : value} ${count}`,
    );
    expect(lines.join(", ")).toBe(listed);
  });
});

test("of milestones with one title, the open one that is due first tells the date", () => {
  const byRepository = [
    [{ title: "3.2", state: "closed", dueOn: "2026-01-01" }],
    [{ title: "3.2", state: "open", dueOn: null }],
    [
      { title: "3.2", state: "open", dueOn: "2027-03-05" },
      { title: "3.1", state: "open", dueOn: "2026-05-05" },
    ],
  ];
  const milestone = findMilestone({ milestones: (id) => byRepository[id] }, [0, 1, 2], "3.2");
  const on = (day) => dueLine(milestone, new Date(2027, 2, day, 23, 30).getTime());
  expect([on(4), on(5), on(8)]).toEqual([
    { text: "Due 5 Mar 2027", late: false },
    { text: "Due today", late: false },
    { text: "Due 5 Mar 2027, 3 days ago", late: true },
  ]);
});

test("a repository keeps its owner only where its name alone would mislead", () => {
  const names = ["acme/site", "acme/tool", "zed/Tool"];
  const repositories = names.map((fullName) => ({ fullName }));
  expect(names.map((name) => shortName(name, repositories))).toEqual([
    "site",
    "acme/tool",
    "zed/Tool",
  ]);
});

test("active repositories come first, and the quiet and empty ones are set apart", () => {
  const aged = (days, more) => ({ days, total: 1, updatedAt: (1000 - days) * DAY, ...more });
  const split = (...repositories) =>
    Object.values(byActivity(repositories, 1000 * DAY)).map((group) =>
      group.map(({ days }) => days),
    );
  const empty = aged(1000, { total: 0 });
  expect(
    split(...[40, 6, 5, 4, 3, 2, 1].map((days) => aged(days)), empty, aged(90, { isShown: true })),
  ).toEqual([
    [1, 2, 3, 4, 5, 6, 90],
    [40, 1000],
  ]);
  expect(split(empty, aged(400))).toEqual([[400, 1000], []]);
});
