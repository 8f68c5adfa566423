import { beforeAll, describe, expect, test } from "vitest";

import { viewOfScope } from "../../src/list-criteria/list-view";
import { resolveView } from "../../src/list-criteria/resolve";
import { createHarness, syncedHarness } from "../support/harness";
import { ALL_TERMS } from "./all-terms";
import { WORLD } from "./world";

const viewOf = (text) => ({ ...viewOfScope("all"), text });

/** The list's rows, each by the first word of its title. */
async function listed(app, view) {
  const { filter, sort, error } = resolveView(view, app.session);
  expect(error).toBeNull();
  const results = await app.cache.search(filter, sort);
  await results.finish();
  return Array.from(
    { length: results.length },
    (_, at) => app.cache.row(results.refAt(at)).title.split(" ")[0],
  ).join(" ");
}

const ISSUES = "crash docs fixed wontfix internal twin";
const PULLS = "queued draft merged rejected";
const ALL = `crash docs fixed wontfix ${PULLS} internal twin`;
const allBut = (names) =>
  ALL.split(" ")
    .filter((name) => !names.split(" ").includes(name))
    .join(" ");

/** Oldest first. */
const MATCHES = Object.entries({
  "": ALL,
  SEGF: "crash docs fixed",
  "std::vector main()": "crash",
  '"segfault here"': "crash",
  "segfault NOT thin": "crash fixed",
  "segfault in:title": "fixed",
  "segfault in:body": "docs",
  "segfault in:comments": "crash",
  "#1": "crash internal twin",
  "acme/tool#1": "crash",
  "intranet#1": "internal",
  "number:>6": "merged rejected",
  e1109ab: "queued",
  "is:open": "crash docs queued draft internal",
  "is:closed": "fixed wontfix merged rejected twin",
  "state:open is:issue": "crash docs internal",
  "state:closed is:pr": "merged rejected",
  "type:issue": ISSUES,
  "type:pr": PULLS,
  'type:"bug"': "crash",
  "reason:completed": "fixed",
  'reason:"not planned"': "wontfix",
  "reason:not_planned,duplicate": "wontfix twin",
  "reason:duplicate": "twin",
  "reason:reopened": "docs",
  "is:locked": "fixed",
  "is:unlocked": allBut("fixed"),
  "is:unread": "wontfix",
  "is:read": allBut("wontfix"),
  "repo:acme/intranet": "internal",
  "repo:intranet repo:old": "internal twin",
  "org:acme": allBut("twin"),
  "user:@me": "twin",
  "is:public": allBut("internal twin"),
  "is:private": "twin",
  "is:internal": "internal",
  "archived:true": "twin",
  "archived:false": allBut("twin"),
  "language:go": "internal twin",
  "author:ANA": "crash",
  "author:app/robot": "wontfix",
  "author:@copilot": "draft",
  "assignee:@me": "crash",
  "assignee:*": "crash fixed",
  "commenter:bo": "crash docs",
  "last-commenter:bo": "docs",
  "last-speaker:cy": "crash queued merged rejected",
  "last-speaker:@bot": "wontfix draft",
  "similar:acme/tool#3": "crash docs",
  "is:answered": "crash",
  "is:unanswered": allBut("crash"),
  "milestone:acme/tool#1": "crash",
  "milestone:acme/tool#9": "",
  "mentions:@me": "crash",
  "mentions:dee": "docs",
  "mentions:ana": "",
  "team:acme/core": "crash",
  "team:*": "crash",
  "team:dee": "",
  "involves:ana": "crash fixed",
  "involves:dee involves:eve": "docs internal twin",
  "involves:bo": "crash docs fixed",
  "association:owner": "crash",
  "association:member": "docs",
  "association:collaborator": "fixed",
  "association:contributor": "wontfix",
  "association:first_time_contributor": "queued",
  "association:first_timer": "draft",
  "association:mannequin": "merged",
  "association:none": "rejected internal twin",
  "label:bug": "crash fixed",
  'label:bug label:"help wanted"': "crash",
  'label:cafe,"help wanted"': "crash docs",
  "-label:bug": allBut("crash fixed"),
  "milestone:v1.0": "crash",
  "has:label": "crash docs fixed",
  "no:label": allBut("crash docs fixed"),
  "has:assignee": "crash fixed",
  "no:assignee": allBut("crash fixed"),
  "has:milestone": "crash",
  "no:milestone": allBut("crash"),
  "has:type": "crash",
  "no:type": allBut("crash"),
  "has:project": "crash",
  "no:project": allBut("crash"),
  "has:parent-issue": "docs",
  "no:parent-issue": allBut("docs"),
  "has:sub-issue": "crash",
  "no:sub-issue": allBut("crash"),
  "field.priority:high": "crash",
  "field.priority:high,low": "crash docs",
  "field.story-points:>5": "crash",
  "field.story-points:5": "docs",
  'field."target date":>=2026-03-01': "crash",
  'field."target date":>2026-03-01': "",
  "no:field.priority": allBut("crash docs"),
  "project:acme/7": "crash",
  "linked:pr": "crash",
  "linked:issue": "queued",
  "-linked:pr": "docs fixed wontfix internal twin",
  "-linked:issue": "draft merged rejected",
  "parent-issue:acme/tool#1": "docs",
  "parent-issue:*": "docs",
  "is:blocked": "crash",
  "is:blocking": "docs",
  "blocked-by:#2": "crash",
  "blocking:acme/tool#1": "docs",
  "comments:1..2": "crash docs",
  "reactions:>=3": "crash docs fixed",
  "interactions:4": "docs",
  "created:<2026/2/1": "crash",
  "created:2026-02..2026-03": "docs fixed",
  "updated:>@today-2w": "crash",
  "closed:2026-3-5": "fixed",
  "merged:2026": "merged",
  "is:draft": "draft",
  "draft:true": "draft",
  "draft:false": "queued merged rejected",
  "is:merged": "merged",
  "is:unmerged": "queued draft rejected",
  "is:queued": "queued",
  "head:fix": "queued draft",
  "base:release": "draft",
  "status:success": "queued merged",
  "status:failure": "rejected",
  "status:pending": "draft",
  "review:none": "draft merged",
  "review:required": "draft",
  "review:approved": "queued",
  "review:changes_requested": "rejected",
  "reviewed-by:ana": "rejected",
  "reviewed-by:@copilot": "rejected",
  "review-requested:@me": "draft merged",
  "review-requested:ana": "merged",
  "review-requested:*": "draft merged rejected",
  "user-review-requested:@me": "merged",
  "team-review-requested:acme/web": "rejected",
  "team-review-requested-user:@me": "draft",
  "review-involves:@me": "queued draft merged",
  "is:open (label:bug OR author:@me) OR is:merged": "crash docs merged",
});

/** How each list starts. */
const ORDERS = Object.entries({
  "sort:updated": "crash twin internal",
  "sort:updated-asc": "docs fixed wontfix",
  "sort:created-desc": "twin internal rejected",
  "sort:comments": "crash docs",
  "sort:comments-asc comments:>0": "docs crash",
  "sort:number": "rejected merged draft",
  "sort:relevance segfault": "fixed docs crash",
  "sort:interactions": "crash docs fixed",
  "sort:reactions reactions:<8 -is:open": "fixed wontfix",
  "sort:reactions-+1": "crash",
  "sort:reactions-+1-asc label:bug": "fixed crash",
  "sort:reactions--1": "docs",
  "sort:reactions-smile": "crash",
  "sort:reactions-tada": "fixed",
  "sort:reactions-thinking_face": "wontfix",
  "sort:reactions-heart": "docs",
  "sort:reactions-rocket": "crash",
  "sort:reactions-eyes": "queued",
});

const OLDEST_FIRST = { field: "created", dir: "asc" };

describe("from GitHub through sync to the list", () => {
  let app;
  beforeAll(async () => {
    app = await syncedHarness(WORLD);
    await app.clock.advance(60_000);
    app.cache.readMarks.markUnread([{ repoId: 1, number: 4 }]);
    app.device.urls.length = 0;
  });

  test.each(MATCHES)("%s", async (query, expected) => {
    expect(await listed(app, { ...viewOf(query), sort: OLDEST_FIRST })).toBe(expected);
  });

  test.each(ORDERS)("%s", async (query, start) => {
    expect((await listed(app, viewOf(query))).slice(0, start.length)).toBe(start);
  });

  test("every qualifier, fixed value and sort has a case", () => {
    const terms = [...MATCHES, ...ORDERS].flatMap(([query]) => query.split(" "));
    expect(ALL_TERMS.filter((start) => !terms.some((term) => term.startsWith(start)))).toEqual([]);
  });

  test.each([
    [viewOfScope("assigned"), "crash"],
    [viewOfScope("mentioned"), "crash"],
    [viewOfScope("created"), "docs"],
    [viewOfScope("unread"), "wontfix"],
    [viewOfScope(2), "internal"],
    [{ ...viewOfScope("all"), chips: ["mine"] }, "crash docs"],
    [{ ...viewOfScope(1), chips: ["open", "issues"], text: "thin OR fixed" }, "docs"],
  ])("a view's scope, chips and text all hold %#", async (view, expected) => {
    expect(await listed(app, view)).toBe(expected);
  });

  test("a name that matches draws no remark, however it is accented", () => {
    expect(resolveView(viewOf("label:CAFE project:acme/7"), app.session).notice).toBeNull();
  });

  test("only wanted words are marked, and only where they are looked for", () => {
    expect(resolveView(viewOf("a -b (c in:title) (d in:comments)"), app.session)).toMatchObject({
      titleTerms: ["a", "c"],
      excerptTerms: ["a", "d"],
    });
  });

  test("a view of a repository that is gone says so", () => {
    expect(resolveView(viewOfScope(99), app.session).error).toContain("not in the cache");
  });

  test("none of that made a request", async () => {
    await listed(app, viewOf('"segfault here" review:approved OR involves:ana'));
    expect(app.device.urls).toEqual([]);
  });
});

test("a view of a repository that is left out of sync says so", async () => {
  const { session } = await syncedHarness(WORLD);
  session.settings.set({ ...session.settings.get(), excludedRepoIds: [2] });
  expect(resolveView(viewOfScope(2), session).error).toContain("acme/intranet is left out");
});

describe("facts that are not there", () => {
  const noticeOf = (app, query) => resolveView(viewOf(query), app.session).notice;

  test("a query that needs them says so until they are synced", async () => {
    const app = createHarness(WORLD);
    const recover = app.github.fail({ match: "/graphql", status: 502, times: Infinity });
    await app.signIn();
    await app.sync();
    expect(noticeOf(app, "-review:approved")).toMatch(/^Reviews are not synced yet for 10 items/);
    expect(noticeOf(app, "is:queued")).toMatch(/^Merge queues/);
    expect(noticeOf(app, "project:7")).toMatch(/^Projects/);
    expect(noticeOf(app, "is:queued lable:bug")).toMatch(/^Merge queues.* is not a qualifier/);
    expect(noticeOf(app, "is:open label:bug")).toBeNull();

    recover();
    await app.sync();
    expect(noticeOf(app, "-review:approved")).toBeNull();
  });

  test("without read:project, only queries on projects are affected", async () => {
    const app = await syncedHarness({ ...WORLD, grantedScopes: ["repo", "read:org"] });
    expect(noticeOf(app, "no:project")).toContain("read:project was not granted");
    expect(noticeOf(app, "linked:pr")).toBeNull();
    expect(await listed(app, viewOf("linked:pr"))).toBe("crash");
  });
});
