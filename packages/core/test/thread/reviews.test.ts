import { expect, test } from "vitest";

import { MINUTE, systemClock } from "../../src/scheduling/clock";
import { commentedLines } from "../../src/thread/entries";
import { findInThread, firstSpotFrom } from "../../src/thread/find";
import { linkedPost, postKey, postsOf, postUrl, wasEdited } from "../../src/thread/posts";
import { startReading } from "../../src/thread/reading";
import { postsIn, threadRows } from "../../src/thread/rows";
import { comment, issue, lineComment, review } from "../cache/fixtures";
import { syncedHarness } from "../support/harness";

const at = (minute) => new Date(Date.UTC(2026, 0, 1, 0, minute)).toISOString().replace(".000", "");
const anchor = { path: "a.c", line: 3, startLine: null, code: "+x" };

/** Each kind of post has the id 1 once. */
const thread = {
  issue: issue(1, { createdAt: at(0), isPullRequest: true }),
  comments: [
    comment(1, 1, { createdAt: at(10), body: "word" }),
    comment(2, 1, { createdAt: at(40) }),
  ],
  reviews: [
    review(1, 1, { createdAt: at(20), verdict: "changes_requested", body: "word" }),
    review(2, 1, { createdAt: at(30), body: "" }),
    review(3, 1, { createdAt: at(60), verdict: "approved", body: "" }),
  ],
  lineComments: [
    lineComment(1, 1, { createdAt: at(5), updatedAt: at(20), reviewId: 1, anchor, body: "word" }),
    lineComment(2, 1, { createdAt: at(6), reviewId: 2, anchor }),
    lineComment(3, 1, { createdAt: at(45), reviewId: 99, replyToId: 1 }),
    lineComment(4, 1, { createdAt: at(50), replyToId: 77 }),
  ],
  conversations: [{ id: 2, resolved: true, outdated: false, commentCount: 1 }],
};

const rows = threadRows(thread, {
  events: [{ kind: "committed", actorLogin: "kim", createdAt: at(35) }],
  news: [],
  unfolded: new Set(),
  isOpen: ({ resolved }) => !resolved,
});

test("conversations follow the review that published them, with their replies together", () => {
  expect(rows.slice(3, -1).map(({ key }) => key)).toEqual([
    "issuecomment-1",
    "pullrequestreview-1",
    "conversation-1",
    "discussion_r1",
    "discussion_r3",
    // Its review is blank, and it is folded.
    "conversation-2",
    "events-before-issuecomment-2/0",
    "issuecomment-2",
    // A reply whose first comment is not stored.
    "conversation-77",
    "discussion_r4",
    "pullrequestreview-3",
  ]);
});

test("the rows stand for every post, folded ones included", () => {
  expect(postsIn(rows)).toEqual(postsOf(thread));
});

test("a link to a blank review leads to its first line comment", () => {
  const keys = [1, 2, 99, 5]
    .map((id) => linkedPost(thread, `pullrequestreview-${id}`))
    .map((post) => post && postKey(post));
  expect(keys).toEqual(["pullrequestreview-1", "discussion_r2", "discussion_r3", undefined]);
});

test("Find goes through every kind of post", async () => {
  const spots = await findInThread(thread, ["word"], systemClock);
  expect(spots.map((spot) => spot.postKey)).toEqual([
    "issuecomment-1",
    "pullrequestreview-1",
    "discussion_r1",
  ]);
});

test("Find reads a conversation's file and code as they are shown, ahead of its comments", async () => {
  const shown = { path: "src/word.c", line: 3, startLine: null, code: "   word();\n+  sword();" };
  const lineComments = [{ ...thread.lineComments[0], anchor: shown }];
  const withCode = { ...thread, lineComments };
  const spots = await findInThread(withCode, ["word"], systemClock);
  expect(spots.slice(2)).toMatchObject([
    { postKey: "conversation-1", blockKey: "file", match: 0 },
    { postKey: "conversation-1", blockKey: "code", match: 0 },
    { postKey: "conversation-1", blockKey: "code", match: 1 },
    { postKey: "discussion_r1" },
  ]);
  expect(await findInThread(withCode, ["+"], systemClock)).toEqual([]);
  // From a reader who is at that comment, the code above it comes first.
  expect(firstSpotFrom(withCode, spots, "discussion_r1")).toBe(2);
});

test("each kind has its address, and publishing a line comment is no edit", () => {
  const base = "https://github.com/acme/tool";
  expect(postUrl(base, thread.reviews[0])).toBe(`${base}/pull/1#pullrequestreview-1`);
  expect(postUrl(base, thread.lineComments[0])).toBe(`${base}/pull/1#discussion_r1`);
  expect(wasEdited(thread.lineComments[0])).toBe(false);
});

test.each([
  [{ code: " a\n-b\n+c" }, ["c"]],
  [{ code: " a\n-b\n+c", startLine: 2 }, ["a", "c"]],
  [{ code: " a\n-b" }, undefined],
  [{ code: "+b\n+c", startLine: 1 }, undefined],
  [{ code: "", line: null }, undefined],
])("the lines that %j is about are %j", (more, lines) => {
  expect(commentedLines({ ...anchor, ...more })).toEqual(lines);
});

test("a line comment that was drafted before the last visit is new once its review is published", async () => {
  const ref = { repoId: 1, number: 1 };
  const app = await syncedHarness({
    repos: [{ name: "acme/tool", issues: [{ isPullRequest: true }] }],
  });
  const now = app.clock.now();
  const time = (offset) => new Date(now + offset).toISOString().replace(/\.\d+/, "");
  app.cache.readMarks.setReviewBaseline(1, now);
  const reviews = [review(1, 1, { createdAt: time(MINUTE), body: "", authorLogin: "lee" })];
  const drafted = { createdAt: time(-MINUTE), authorLogin: "lee", anchor };
  const lineComments = [lineComment(1, 1, drafted), lineComment(2, 1, { ...drafted, reviewId: 1 })];
  const reviewed = { ...(await app.cache.thread(ref)), reviews, lineComments };

  const reading = startReading(app.session, ref);
  expect(reading.newPosts(reviewed).map(postKey)).toEqual(["discussion_r2"]);
  expect(reading.resumeAt(reviewed).postKey).toBe("discussion_r2");
});
