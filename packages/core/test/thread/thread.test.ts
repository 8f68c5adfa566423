import { expect, test } from "vitest";

import { systemClock } from "../../src/scheduling/clock";
import { parseMarkdown } from "../../src/markdown/document";
import { fetchEvents } from "../../src/thread/activity";
import { anchorSpot, findInPosts } from "../../src/thread/find";
import { postUrl, unreadComments, wasEdited } from "../../src/thread/posts";
import { threadRows } from "../../src/thread/rows";
import { steadyEvents } from "../../src/thread/steady-events";
import { comment, issue } from "../cache/fixtures";
import { createInMemoryApi } from "../support/harness";

const at = (minute) => new Date(Date.UTC(2026, 0, 1, 0, minute)).toISOString().replace(".000", "");
const reply = (id, minute, more = {}) =>
  comment(id, 1, { createdAt: at(minute), updatedAt: at(minute), authorLogin: "kim", ...more });
const threadOf = (comments, more = {}) => ({
  issue: issue(1, { createdAt: at(0), authorLogin: "kim", ...more }),
  comments,
});
const event = (kind, minute, more = {}) => ({
  kind,
  actorLogin: "lee",
  createdAt: at(minute),
  ...more,
});

function outline(thread, layout = {}) {
  const defaults = {
    events: [],
    blocksOf: (post) => parseMarkdown(post.body),
    unfolded: new Set(),
  };
  return threadRows(thread, { ...defaults, ...layout }).map((row) => {
    if (row.kind === "activity") return `${row.activity[0].kind}×${row.activity.length}`;
    return row.kind === "fold" ? `fold ${row.count}` : row.key;
  });
}

test("events lie between the comments, and a closing comment comes before its close", () => {
  const events = [event("labeled", 1), event("closed", 20), event("locked", 30)];
  expect(outline(threadOf([reply(1, 10), reply(2, 20)]), { events })).toEqual([
    "summary",
    "body",
    "labeled×1",
    "comment-1",
    "comment-2",
    "closed×1",
    "locked×1",
  ]);
});

test("new events wait only while they would land between the rows in view", () => {
  const thread = threadOf([reply(1, 10), reply(2, 20), reply(3, 30)]);
  const rows = threadRows(thread, { events: [], unfolded: new Set() });
  const latest = [5, 15, 20, 35].map((minute) => event("labeled", minute));
  const shown = steadyEvents(latest, [], rows.slice(2, 4));
  expect(shown).toEqual([latest[0], latest[2], latest[3]]);
  expect(steadyEvents(latest, shown, rows.slice(1, 4))).toBe(shown);
  for (const inView of [rows.slice(3), rows.slice(0, 2), []]) {
    expect(steadyEvents(latest, shown, inView)).toBe(latest);
  }
});

test("labels added in one go are one row, but not across people or days", () => {
  const events = [
    event("labeled", 1),
    event("labeled", 1),
    event("labeled", 1, { actorLogin: "kim" }),
    event("labeled", 2000, { actorLogin: "kim" }),
  ];
  expect(outline(threadOf([]), { events }).slice(2)).toEqual([
    "labeled×2",
    "labeled×1",
    "labeled×1",
  ]);
});

test("a merge hides its close, and a long run folds down to its changes of state", () => {
  const events = ["labeled", "renamed", "assigned", "merged", "closed", "locked"].map((kind) =>
    event(kind, 5),
  );
  expect(outline(threadOf([]), { events }).slice(2)).toEqual(["fold 4", "merged×1"]);
  expect(outline(threadOf([]), { events, unfolded: new Set(["events-before-end"]) })).toHaveLength(
    2 + 5,
  );
});

test("a long post is spread over rows that hold each block once, and only the last ends it", () => {
  const body = Array.from(
    { length: 400 },
    (_, index) => `Paragraph ${index} of a long report.`,
  ).join("\n\n");
  const layout = { events: [], blocksOf: () => parseMarkdown(body), unfolded: new Set() };
  const rows = threadRows(threadOf([], { body }), layout).slice(1);
  expect(rows.flatMap((row) => row.blocks ?? [row.block])).toEqual(parseMarkdown(body));
  expect(rows.filter((row) => row.ends)).toEqual([rows.at(-1)]);
  expect(rows.length).toBeGreaterThan(100);
});

test("unread comments are those by others since the mark", () => {
  const thread = threadOf([
    reply(1, 10),
    reply(2, 20, { authorLogin: "me" }),
    reply(3, 30),
    reply(4, 40),
  ]);
  const idsAfter = (time) => unreadComments(thread, time, "me").map(({ id }) => id);
  expect(idsAfter(Date.parse(at(10)))).toEqual([3, 4]);
  expect(idsAfter(Infinity)).toEqual([]);
  // An issue that is new altogether is read from its top.
  expect(idsAfter(0)).toEqual([]);
});

test("find counts the visible words, in reading order", async () => {
  const thread = threadOf([
    reply(7, 1, { body: "a **Crash** [link](https://crash.test) <!-- crash -->\n\ncrash, crash" }),
  ]);
  const spots = await findInPosts(thread.comments, ["crash"], systemClock);
  expect(spots.map(({ postKey, match }) => [postKey, match])).toEqual([
    ["comment-7", 0],
    ["comment-7", 0],
    ["comment-7", 1],
  ]);
});

test("a match far down a code block is placed by its line", async () => {
  const lines = Array.from({ length: 20 }, (_, line) =>
    line === 15 ? "needle" : "x".repeat(line === 0 ? 300 : 3),
  );
  const [spot] = await findInPosts(
    [reply(1, 1, { body: ["```", ...lines, "```"].join("\n") })],
    ["needle"],
    systemClock,
  );
  expect(spot.depth).toBeCloseTo(15.5 / 20, 1);
});

test("an anchor leads to the block that holds it", () => {
  const post = reply(1, 1, { body: "Intro\n\n## Steps" });
  expect(anchorSpot(post, "steps", () => true).blockKey).toBe(parseMarkdown(post.body)[1].key);
  expect(anchorSpot(post, "absent", () => true)).toBeUndefined();
});

test("links and the edited mark", () => {
  const base = "https://github.com/acme/tool";
  expect(postUrl(base, issue(4, { isPullRequest: true }))).toBe(`${base}/pull/4`);
  expect(postUrl(base, reply(9, 1))).toBe(`${base}/issues/1#issuecomment-9`);
  expect([reply(1, 1), reply(1, 1, { updatedAt: at(2) })].map(wasEdited)).toEqual([false, true]);
});

test("events are fetched to the last page", async () => {
  const events = Array.from({ length: 5 }, () => ({ event: "reopened" }));
  const { api } = await createInMemoryApi({
    maxPageSize: 2,
    repos: [{ name: "acme/tool", issues: [{ events }] }],
  });
  expect(await fetchEvents(api, { repoId: 1, number: 1 })).toHaveLength(5);
});
