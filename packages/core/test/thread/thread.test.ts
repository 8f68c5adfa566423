import { expect, test } from "vitest";

import { systemClock } from "../../src/scheduling/clock";
import { parseMarkdown } from "../../src/markdown/document";
import { anchorPosition, findInThread } from "../../src/thread/find";
import { postUrl, wasEdited } from "../../src/thread/posts";
import { threadRows } from "../../src/thread/rows";
import { steadyEvents } from "../../src/thread/steady-events";
import { comment, issue } from "../cache/fixtures";

const at = (minute) => new Date(Date.UTC(2026, 0, 1, 0, minute)).toISOString().replace(".000", "");
const reply = (id, minute, more = {}) =>
  comment(id, 1, { createdAt: at(minute), updatedAt: at(minute), authorLogin: "kim", ...more });
const threadOf = (comments, more = {}) => ({
  issue: issue(1, { createdAt: at(0), authorLogin: "kim", ...more }),
  comments,
  reviews: [],
  lineComments: [],
  conversations: [],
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
    news: [],
    blocksOf: (post) => parseMarkdown(post.body),
    unfolded: new Set(),
  };
  return threadRows(thread, { ...defaults, ...layout })
    .slice(1, -1)
    .map((row) => {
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
    "issuecomment-1",
    "issuecomment-2",
    "closed×1",
    "locked×1",
  ]);
});

test("new events wait only while they would land between the rows in view", () => {
  const thread = threadOf([reply(1, 10), reply(2, 20), reply(3, 30)]);
  const rows = threadRows(thread, { events: [], news: [], unfolded: new Set() }).slice(1);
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
  const layout = { events: [], news: [], blocksOf: () => parseMarkdown(body), unfolded: new Set() };
  const rows = threadRows(threadOf([], { body }), layout).slice(2, -1);
  expect(rows.flatMap((row) => row.blocks ?? [row.block])).toEqual(parseMarkdown(body));
  expect(rows.filter((row) => row.ends)).toEqual([rows.at(-1)]);
  expect(rows.length).toBeGreaterThan(100);
});

test("find counts the visible words, in reading order", async () => {
  const thread = threadOf([
    reply(7, 1, { body: "a **Crash** [link](https://crash.test) <!-- crash -->\n\ncrash, crash" }),
  ]);
  const spots = await findInThread(thread, ["crash"], systemClock);
  expect(spots.map(({ postKey, match }) => [postKey, match])).toEqual([
    ["issuecomment-7", 0],
    ["issuecomment-7", 0],
    ["issuecomment-7", 1],
  ]);
});

test("find also looks at the title as it is shown, and at the authors' names", async () => {
  const thread = threadOf([reply(7, 1, { authorLogin: "joakim", body: "kim" })], {
    title: "`k`im",
  });
  const spots = await findInThread(thread, ["kim"], systemClock);
  expect(spots.map(({ postKey, blockKey }) => `${postKey} ${blockKey}`)).toEqual([
    "title heading",
    "body heading",
    "issuecomment-7 heading",
    "issuecomment-7 0",
  ]);
});

test("a run of pushes is one line, and so are only as many labels as fit", () => {
  const pushes = ["committed", "committed", "head_ref_force_pushed"].map((kind, day) =>
    event(kind, day * 2000),
  );
  const labels = ["ui", "bug", "needs a rebase"].map((name) =>
    event("labeled", 9000, { label: { name } }),
  );
  expect(outline(threadOf([]), { events: [...pushes, ...labels] }).slice(2)).toEqual([
    "committed×3",
    "labeled×2",
    "labeled×1",
  ]);
});

test("an anchor leads to the block that holds it", () => {
  const post = reply(1, 1, { body: "Intro\n\n## Steps" });
  expect(anchorPosition(post, "steps", () => true).blockKey).toBe(parseMarkdown(post.body)[1].key);
  expect(anchorPosition(post, "absent", () => true)).toBeUndefined();
});

test("links and the edited mark", () => {
  const base = "https://github.com/acme/tool";
  expect(postUrl(base, issue(4, { isPullRequest: true }))).toBe(`${base}/pull/4`);
  expect(postUrl(base, reply(9, 1))).toBe(`${base}/issues/1#issuecomment-9`);
  expect([reply(1, 1), reply(1, 1, { updatedAt: at(2) })].map(wasEdited)).toEqual([false, true]);
});
