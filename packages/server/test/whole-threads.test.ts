import { existsSync, readFileSync } from "node:fs";
import { join } from "node:path";

import { readDetails } from "@issue-client/core/api/details";
import { readAll } from "@issue-client/core/api/pages";
import { DETAILS_BATCH_SIZE } from "@issue-client/core/contract/details";
import { ISSUE_EVENT_KINDS } from "@issue-client/core/contract/issue";
import { demoRepos } from "@issue-client/stand-in/demo/repos";
import { parseDump } from "@issue-client/stand-in/dump/parse";
import { describe, expect, test } from "vitest";

import { signedInTo } from "./support/signed-in";

const REAL_DUMP = join(import.meta.dirname, "../../../../shared/data/gui.json");

async function detailsOf(api, issues) {
  const all = [];
  for (let start = 0; start < issues.length; start += DETAILS_BATCH_SIZE) {
    const nodeIds = issues.slice(start, start + DETAILS_BATCH_SIZE).map(({ nodeId }) => nodeId);
    all.push(...(await readDetails(api, { nodeIds, withProjects: true })));
  }
  return all;
}

async function open(issues, number = 1) {
  const app = signedInTo([{ name: "acme/tool", issues }, { name: "acme/other" }]);
  const read = async (repoId = 1, item = number) =>
    (await detailsOf(app.api, [(await app.api.issue({ repoId, number: item })).issue]))[0];
  return { ...app, read, details: await read() };
}

/** Thirty pull requests, of which the first is too long for two pages of either list. */
function madeUpDump() {
  const url = (number) => `https://api.github.com/repos/a/b/pulls/${number}`;
  const at = (index) => new Date(Date.UTC(2026, 0, 1, 0, index)).toISOString();
  const spread = (count, make) =>
    Array.from({ length: count }, (_, index) =>
      make(index + 1, url(index % 3 ? 1 : (index % 30) + 1)),
    );
  const kinds = ["committed", "closed", "subscribed", "head_ref_force_pushed", "ready_for_review"];
  return {
    repo: "a/b",
    issues: spread(30, (number) => ({ number, title: "T", pull_request: {} })),
    reviews: spread(90, (id, pull_request_url) => ({
      id,
      pull_request_url,
      state: ["APPROVED", "COMMENTED"][id % 2],
      body: id % 3 ? `Review ${id}` : null,
      submitted_at: at(id),
    })),
    review_comments: spread(300, (id, pull_request_url) => ({
      id,
      pull_request_url,
      body: `Line comment ${id}`,
      in_reply_to_id: id % 3 === 0 && id % 2 === 0 ? id - 1 : null,
      line: id % 4 ? 5 : null,
      created_at: at(id),
    })),
    events: spread(400, (id, issue_url) => ({
      issue_url,
      event: kinds[id % 5],
      created_at: at(id),
    })),
  };
}

describe.for([
  ["a made-up dump", madeUpDump, true],
  ["gui.json", () => JSON.parse(readFileSync(REAL_DUMP, "utf8")), existsSync(REAL_DUMP)],
])("%s", ([, load, isPresent]) => {
  test.runIf(isPresent)("comes through whole, in few requests", { timeout: 120_000 }, async () => {
    const dump = load();
    const { api, github } = signedInTo([parseDump(dump)]);
    const issues = await readAll((options) => api.issues(1, options));
    const lineComments = await readAll((options) => api.lineCommentFeed(1, options));
    const details = await detailsOf(api, issues);

    const numberIn = (url) => Number(url.split("/").at(-1));
    const same = (got, given) => expect(got.map(String).sort()).toEqual(given.map(String).sort());
    same(
      lineComments.map((c) => [c.issueNumber, c.id, c.replyToId, c.body]),
      dump.review_comments.map((c) => [
        numberIn(c.pull_request_url),
        c.id,
        c.in_reply_to_id,
        c.body,
      ]),
    );
    same(
      details
        .flatMap(({ reviews }) => reviews)
        .map((r) => [r.issueNumber, r.id, r.verdict, r.body]),
      dump.reviews.map((r) => [numberIn(r.pull_request_url), r.id, r.state.toLowerCase(), r.body]),
    );
    same(
      details.flatMap(({ events }, index) =>
        events.map(({ kind }) => [issues[index].number, kind]),
      ),
      dump.events
        .filter(({ event }) => ISSUE_EVENT_KINDS.includes(event))
        .map(({ issue_url, event }) => [numberIn(issue_url), event]),
    );
    const conversations = details.flatMap((item) => item.conversations);
    same(
      conversations.map(({ id, outdated }) => [id, outdated]),
      dump.review_comments.filter((c) => !c.in_reply_to_id).map((c) => [c.id, c.line === null]),
    );
    expect(conversations.reduce((sum, each) => sum + each.commentCount, 0)).toBe(
      lineComments.length,
    );
    for (const { events } of details) {
      const times = events.map(({ createdAt }) => createdAt);
      expect(times).toEqual(times.toSorted());
    }
    const batches = Math.ceil(issues.length / DETAILS_BATCH_SIZE);
    expect(github.requests("/graphql").length - batches).toBeOneOf([2, 3, 4, 5, 6]);
  });
});

test("each kind of event says what it was about", async () => {
  const other = { repoName: "acme/tool", number: 2, title: "Other" };
  const aboutOther = ISSUE_EVENT_KINDS.filter((kind) =>
    /issue_|block|connected|marked|cross/.test(kind),
  );
  const cases = [
    ...aboutOther.map((event) => [{ event, source: 2 }, { source: other }]),
    [
      { event: "closed", reason: "duplicate", source: 2 },
      { reason: "duplicate", source: other },
    ],
    [{ event: "closed", commitId: "abc" }, { commitId: "abc" }],
    [{ event: "locked", reason: "too heated" }, { reason: "too_heated" }],
    [
      { event: "labeled", label: "ui", labelColor: "123456" },
      { label: { name: "ui", color: "123456" } },
    ],
    [{ event: "assigned", assignee: "helper[bot]" }, { assigneeLogin: "helper[bot]" }],
    [{ event: "unassigned" }, { assigneeLogin: "ghost" }],
    [{ event: "milestoned", milestone: "1.0" }, { milestone: "1.0" }],
    [{ event: "renamed", rename: { from: "a", to: "b" } }, { rename: { from: "a", to: "b" } }],
    [{ event: "review_requested", reviewer: "acme/core" }, { reviewer: "acme/core" }],
    [{ event: "review_request_removed", reviewer: "bo" }, { reviewer: "bo" }],
    [
      { event: "review_dismissed", reviewer: "bo", message: "Old" },
      { reviewer: "bo", message: "Old" },
    ],
    [
      { event: "committed", commitId: "c1", message: "Fix\n\nWhy" },
      { commitId: "c1", message: "Fix" },
    ],
    [{ event: "head_ref_force_pushed", commitId: "c2" }, { commitId: "c2" }],
    [{ event: "transferred", repoName: "acme/old" }, { repoName: "acme/old" }],
    [{ event: "convert_to_draft" }, {}],
  ];
  const events = [
    ...cases.map(([spec]) => spec),
    { event: "subscribed" },
    { event: "cross-referenced" },
  ];
  const { details } = await open([{ isPullRequest: true, events }, { title: "Other" }]);
  expect(details.events).toEqual(
    cases.map(([{ event }, fields]) => ({
      kind: event,
      actorLogin: "sam-reporter",
      createdAt: expect.any(String),
      ...fields,
    })),
  );
});

test("related items come with their state and title", async () => {
  const { details, read } = await open([
    { parent: 2, facts: { blockedBy: [4], blocking: [2], linked: [5] } },
    { title: "Epic" },
    { parent: 1, state: "closed", stateReason: "not_planned" },
    {},
    { mergedAt: "2026-01-01T00:00:00Z", facts: { linked: [1] } },
  ]);
  expect(details.related).toMatchObject([
    { relation: "parent", repoName: "acme/tool", number: 2, title: "Epic", state: "open" },
    { relation: "sub-issue", number: 3, state: "closed", stateReason: "not_planned" },
    { relation: "blocked-by", number: 4 },
    { relation: "blocking", number: 2 },
    { relation: "fixed-by", number: 5, isPullRequest: true, state: "closed", merged: true },
  ]);
  expect((await read(1, 5)).related).toMatchObject([{ relation: "fixes", isPullRequest: false }]);
});

test("an approval outlasts its author's later comment, and a pending review is not told", async () => {
  const reviews = [
    { author: "ada", state: "CHANGES_REQUESTED" },
    { author: "ada", state: "APPROVED", reactions: { "+1": 2 } },
    { author: "ada", body: "One more thought" },
    { author: "bo", state: "PENDING", body: "Not sent" },
  ];
  const { details } = await open([{ reviews }]);
  expect(details.facts).toMatchObject({
    review: "approved",
    approvedBy: ["ada"],
    changesRequestedBy: [],
  });
  expect(details.reviews).toMatchObject([
    { verdict: "changes_requested" },
    { verdict: "approved", reactions: { "+1": 2 } },
    { verdict: "commented" },
  ]);
});

test("changes to reviews and line comments show, though the kinds share ids", async () => {
  const { api, github, read } = await open([{ isPullRequest: true }]);
  const review = github.addReview(1, 1, { body: "First" });
  const first = github.addLineComment(1, 1, { body: "Why?", reviewId: review.id });
  const reply = github.replyToLineComment(1, first.id, "Because");
  expect(first.id).toBe(review.id);
  github.editReview(1, review.id, "Edited");
  github.editConversation(1, reply.id, { resolved: true });
  expect(await read()).toMatchObject({
    reviews: [{ body: "Edited" }],
    conversations: [{ id: first.id, resolved: true, outdated: false, commentCount: 2 }],
  });

  github.deleteReview(1, review.id);
  github.deleteLineComment(1, first.id);
  github.editLineComment(1, reply.id, "Because of this");
  expect(await read()).toMatchObject({
    reviews: [],
    conversations: [{ id: reply.id, commentCount: 1 }],
  });
  expect((await api.lineComments({ repoId: 1, number: 1 })).data.items).toMatchObject([
    { body: "Because of this", replyToId: null, anchor: { path: "README.md" } },
  ]);
});

test("an item that goes between two pages is left out", async () => {
  const events = Array.from({ length: 150 }, () => ({ event: "reopened" }));
  const { api, github, details } = await open([{ events }]);
  github.before({ match: "/graphql", skip: 1 }, () => github.deleteIssue(1, 1));
  expect(await detailsOf(api, [details.facts])).toEqual([]);
  await expect(api.timeline({ nodeId: "I_1", page: "x" })).rejects.toMatchObject({ field: "page" });
});

describe("the code above a line comment", () => {
  const numbered = (count) => Array.from({ length: count }, (_, index) => `+line ${index + 1}`);
  async function anchorOf(lines, place = {}) {
    const diffHunk = ["@@ -1,2 +1,30 @@ header", ...lines].join("\n");
    const conversations = [{ diffHunk, line: 30, ...place, comments: ["A", "B"] }];
    const { api } = signedInTo([{ name: "a/b", issues: [{ conversations }] }]);
    const [first, reply] = (await api.lineCommentFeed(1)).data.items;
    expect(reply).toMatchObject({ replyToId: first.id, anchor: null });
    return first.anchor;
  }

  test.each([
    ["four lines for one", numbered(30), {}, numbered(30).slice(-4)],
    ["no header", numbered(2), {}, numbered(2)],
    ["no note on the last newline", ["+a", "\\ No newline at end of file"], {}, ["+a"]],
    ["a whole range", numbered(30), { startLine: 24 }, numbered(30).slice(-7)],
    [
      "the removed lines within it",
      [" a", "+b", "-c", "-d", "-e", "+f"],
      { startLine: 29 },
      ["+b", "-c", "-d", "-e", "+f"],
    ],
    ["twelve lines at most", numbered(30), { startLine: 1 }, numbered(30).slice(-12)],
    ["long lines cut between characters", [`+${"🎉".repeat(300)}`], {}, [`+${"🎉".repeat(199)}…`]],
  ])("has %s", async (_name, lines, place, expected) => {
    expect((await anchorOf(lines, place)).code).toBe(expected.join("\n"));
  });

  test("keeps its line once outdated, and has none for a whole file", async () => {
    expect(await anchorOf(["+a"], { outdated: true })).toMatchObject({ line: 30, startLine: null });
    expect(await anchorOf(["+a"], { line: null })).toMatchObject({ line: null, code: "" });
  });
});

test("the demo has each thing that a review can hold, and milestones that are due", async () => {
  const now = Date.now();
  const { api } = signedInTo(demoRepos(now).slice(0, 1));
  const ref = { repoId: 1, number: 1410 };
  const [details] = await detailsOf(api, [(await api.issue(ref)).issue]);
  expect(details.facts).toMatchObject({
    approvedBy: ["amber-heron"],
    changesRequestedBy: ["lunar-gecko"],
  });
  expect(new Set(details.conversations.map((c) => `${c.resolved} ${c.outdated}`)).size).toBe(4);
  expect((await api.lineComments(ref)).data.items.map(({ body }) => body).join()).toContain(
    "```suggestion",
  );
  const open = (await api.milestones(1)).data.items.filter(({ state }) => state === "open");
  expect(open.map(({ dueOn }) => Date.parse(dueOn) > now)).toEqual([false, true]);
});
