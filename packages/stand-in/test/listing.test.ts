import { describe, expect, it } from "vitest";

import { createStandIn } from "../src/stand-in";
import { numbers, setUp, START } from "./harness";

const ALL = "/repositories/1/issues?state=all&sort=updated&direction=desc&per_page=100";
const FEED = "/repositories/1/issues/comments?sort=updated&direction=asc&per_page=100";
const world = (issues, options) => setUp({ repos: [{ name: "acme/tool", issues }], ...options });

it("repositories that are declared together are equally old, however long building takes", () => {
  let now = START;
  const clock = { now: () => (now += 1000), after: () => () => {} };
  const repos = ["a/one", "a/two"].map((name) => ({ name, issues: 1 }));
  const { controls } = createStandIn({ clock, repos });
  const [one, two] = controls.repos();
  expect(two.pushedAt).toBe(one.pushedAt);
  expect(controls.issue(2, 1).updatedAt).toBe(controls.issue(1, 1).updatedAt);
});

describe("issue lists", () => {
  it("default to open items, newest first, with pull requests mixed in", async () => {
    const { get } = world([{}, { state: "closed" }, { isPullRequest: true }]);
    const issues = await get("/repos/acme/tool/issues");
    expect(numbers(issues)).toEqual([3, 1]);
    expect(issues.map((issue) => "pull_request" in issue)).toEqual([true, false]);
    expect(issues[0].id).toBeGreaterThan(2 ** 32);
  });

  it("refuse deep page numbers, while cursors reach the end through ties", async () => {
    const { status, walk, call } = world(
      Array.from({ length: 1250 }, () => ({ updatedAt: START })),
    );
    expect(await status(`${ALL}&page=10`)).toBe(200);
    expect(await status(`${ALL}&page=11`)).toBe(422);
    expect(await status(`${ALL}&after=nonsense`)).toBe(422);
    expect((await call(ALL)).headers.get("link")).not.toContain('rel="last"');
    expect(new Set(numbers(await walk(ALL))).size).toBe(1250);
    expect(numbers(await walk(ALL.replace("desc", "asc"))).at(-1)).toBe(1250);
  });

  it("hide an issue that is edited during a descending walk", async () => {
    const { walk, controls } = world(4, { maxPageSize: 2 });
    const issues = await walk(ALL, () => controls.editIssue(1, 1, { title: "Moved" }));
    expect(numbers(issues)).toEqual([4, 3, 2]);
  });

  it("read since as either at-or-after or after", async () => {
    const { get, controls, status } = world([{}, { updatedAt: "2027-01-06T11:00:00Z" }]);
    const path = `${ALL}&since=2027-01-06T11:00:00Z`;
    expect(numbers(await get(path))).toEqual([2]);
    controls.configure({ sinceInclusive: false });
    expect(await get(path)).toEqual([]);
    expect(await status(`${ALL}&since=yesterday`)).toBe(422);
  });

  it("answer 304 for free until something changes", async () => {
    const { call, status, controls } = world(3);
    const headers = { "if-none-match": (await call(ALL)).headers.get("etag") };
    expect(await status(ALL, { headers })).toBe(304);
    expect(controls.quotaSpent()).toBe(1);
    controls.setReactions(1, 2, { heart: 1 });
    expect(await status(ALL, { headers })).toBe(200);
  });
});

describe("the comment feed", () => {
  const threads = [{ comments: ["a", "b"] }, { comments: [{ body: "c", author: null }] }];
  const bodies = (comments) => comments.map((comment) => comment.body).join("");

  it("orders by update and names the issue by its address", async () => {
    const { get, controls } = world(threads);
    controls.editComment(1, controls.comments(1)[0].id, "A");
    const comments = await get(FEED);
    expect(bodies(comments)).toBe("bcA");
    expect(comments[1]).toMatchObject({
      user: null,
      issue_url: expect.stringMatching(/\/issues\/2$/),
    });
    expect(bodies(await get(`${FEED}&since=2027-01-06T12:00:00Z`))).toBe("A");
    expect(bodies(await get(FEED.replace("asc", "desc")))).toBe("Acb");
    expect(bodies(await get("/repositories/1/issues/comments?direction=desc"))).toBe("Abc");
  });

  it("links past its depth cap, and refuses there", async () => {
    const { call, status } = world(threads, { maxPageSize: 1, commentFeedDepth: 2 });
    expect((await call(`${FEED}&page=2`)).headers.get("link")).toContain('page=3>; rel="next"');
    expect(await status(`${FEED}&page=3`)).toBe(422);
  });
});

describe("the repository list", () => {
  it("pages by name and shows each user their own", async () => {
    const repos = [
      { name: "b/two", role: "pull", issues: [{}, { isPullRequest: true }] },
      { name: "A/one" },
      { name: "c/theirs", role: "none", private: true, roles: { other: "admin" } },
    ];
    const { walk, get, status, controls } = setUp({ repos, maxPageSize: 1 });
    expect(await walk("/user/repos")).toMatchObject([
      { full_name: "A/one", permissions: { push: true } },
      { full_name: "b/two", permissions: { push: false }, open_issues_count: 2 },
    ]);
    expect(await status("/repos/c/theirs/issues")).toBe(404);
    const { token } = controls.issueToken({ login: "other" });
    expect(await get("/user/repos", { token })).toMatchObject([{ full_name: "c/theirs" }]);
  });

  it("flags what single sign-on withholds, and is silent about restrictions", async () => {
    const { call, get, controls } = setUp({
      repos: [{ name: "a/b", private: true, barrier: "sso" }],
    });
    const listing = await call("/user/repos");
    expect(await listing.json()).toEqual([]);
    expect(listing.headers.get("x-github-sso")).toMatch(/^partial-results; organizations=\d+$/);
    expect((await call("/repos/a/b/issues")).headers.get("x-github-sso")).toMatch(
      /^required; url=/,
    );
    controls.editRepo("a/b", { barrier: "organization" });
    expect((await call("/user/repos")).headers.get("x-github-sso")).toBeNull();
    expect((await get("/repos/a/b/issues")).message).toContain("OAuth App access restrictions");
  });
});
