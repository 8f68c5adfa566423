import { expect, test } from "vitest";

import {
  at,
  cacheOf,
  comment,
  details,
  facts,
  flag,
  issue,
  labels,
  lineComment,
  name,
  numbers,
  ref,
  review,
  text,
  VIEWER,
} from "./fixtures";

const time = (minute) => Date.parse(at(minute));
const by = (authorLogin, minute, more = {}) => ({ authorLogin, createdAt: at(minute), ...more });
const putReviews = (cache, number, reviews) =>
  cache.putDetails([{ ref: ref(number), details: details({ reviews }) }], 0);

async function pulls() {
  const { cache } = await cacheOf([1, 2, 3].map((n) => issue(n, { isPullRequest: true })));
  cache.readMarks.setBaseline(1, time(10));
  return { cache, unread: () => numbers(cache, flag("unread")) };
}

test("posts of different kinds may share an id, and all count in searches", async () => {
  const { cache } = await pulls();
  await cache.putPosts("comment", 1, [comment(7, 1, by("cy", 4, { body: "plain" }))]);
  await cache.putPosts("line-comment", 1, [lineComment(7, 1, by("di", 6, { body: "nit, @eve" }))]);
  await putReviews(cache, 1, [review(7, 1, by("bo", 5, { body: "tested", verdict: "approved" }))]);
  await putReviews(cache, 2, [review(8, 2, by("bo", 5))]);

  const found = (filter) => numbers(cache, filter);
  for (const word of ["plain", "nit", "tested"]) {
    expect([await found(text(word, ["comments"])), await found(text(word, ["body"]))]).toEqual([
      [1],
      [],
    ]);
  }
  expect(await found(name("commenter", "di"))).toEqual([1]);
  expect(await found(name("mention", "eve"))).toEqual([1]);
  expect(await found(name("lastCommenter", "di"))).toEqual([1]);
  // A blank review only holds line comments.
  expect(await found(name("reviewedBy", "bo"))).toEqual([1]);

  await cache.replacePosts("line-comment", ref(1), () => []);
  expect(await found(name("lastCommenter", "bo"))).toEqual([2, 1]);
  expect(await found(name("mention", "eve"))).toEqual([]);
  expect(await cache.thread(ref(1))).toMatchObject({
    comments: [{ body: "plain" }],
    reviews: [{ body: "tested" }],
    lineComments: [],
  });
});

test("who spoke last, and whether a member has answered", async () => {
  const { cache } = await pulls();
  const member = { authorAssociation: "MEMBER" };
  await cache.putPosts("comment", 1, [comment(1, 1, by("ci[bot]", 4, member))]);
  await cache.putPosts("line-comment", 1, [lineComment(1, 2, by("bo", 4, member))]);
  expect(await numbers(cache, flag("botSpokeLast"))).toEqual([1]);
  expect(await numbers(cache, flag("answered"))).toEqual([2]);
  expect(await numbers(cache, name("lastSpeaker", "ada"))).toEqual([3]);
});

test("reviews and line comments are unread only after their own baseline", async () => {
  const { cache, unread } = await pulls();
  await putReviews(cache, 1, [review(1, 1, by("bo", 15, { body: "old" }))]);
  await cache.putPosts("line-comment", 1, [
    lineComment(1, 2, by("bo", 25)),
    lineComment(2, 3, by(VIEWER, 25)),
  ]);
  expect(await unread()).toEqual([]);
  cache.readMarks.setReviewBaseline(1, time(20));
  expect(await unread()).toEqual([2]);
  expect(["comment", "review"].map((kind) => cache.readMarks.readUpTo(ref(1), kind))).toEqual([
    time(10),
    time(20),
  ]);

  cache.readMarks.markRead([ref(2)]);
  expect(await unread()).toEqual([]);
  // A line comment is dated by its draft, and the review that publishes it comes later.
  await cache.putPosts("line-comment", 1, [lineComment(3, 2, by("cy", 22))]);
  await putReviews(cache, 2, [review(2, 2, by("cy", 30))]);
  expect(await unread()).toEqual([2]);
});

test("reading a pull request does not cover a review that has yet to arrive", async () => {
  const { cache, unread } = await pulls();
  cache.readMarks.setReviewBaseline(1, time(10));
  await cache.putIssues([issue(1, { isPullRequest: true, updatedAt: at(30) })]);
  cache.readMarks.markRead([ref(1)]);
  await putReviews(cache, 1, [review(1, 1, by("bo", 30, { verdict: "approved" }))]);
  expect(await unread()).toEqual([1]);
});

test("undoing puts back the marks that were changed, and no later ones", async () => {
  const { cache, unread } = await pulls();
  await cache.putPosts("comment", 1, [comment(12, 1), comment(14, 1), comment(13, 2)]);
  cache.readMarks.markReadUpTo(ref(1), time(12));
  const undo = cache.readMarks.markRead([1, 2, 3].map((number) => ref(number)));
  await cache.putPosts("comment", 1, [comment(15, 2)]);
  cache.readMarks.markRead([ref(2)]);
  undo();
  expect([await unread(), cache.readMarks.readUpTo(ref(1))]).toEqual([[1], time(12)]);
});

test("details are told apart as missing, current and stale, and counted", async () => {
  const { cache } = await pulls();
  const conversations = [{ id: 1, resolved: true, outdated: false, commentCount: 2 }];
  const found = details({ conversations, facts: facts({ checkStatus: "pending" }) });
  await cache.putDetails(
    [1, 2].map((number) => ({ ref: ref(number), details: found })),
    0,
  );
  await cache.putIssues([issue(2, { updatedAt: at(30), commentCount: 4 })]);
  expect((await cache.digests(1)).map((it) => [it.details, it.lineCommentCount])).toEqual([
    ["current", 2],
    ["stale", 2],
    ["none", 0],
  ]);
  expect(cache.issueCounts(1)).toMatchObject({
    comments: 4,
    withoutDetails: 1,
    updatedAt: time(30),
  });
  expect(cache.row(ref(1)).checkStatus).toBeNull();
});

test("names can be counted among the matches of a filter", async () => {
  const { cache } = await cacheOf([
    issue(1, { body: "out of memory", labels: labels("bug") }),
    issue(2, { body: "memory, out of", labels: labels("bug", "ui") }),
    issue(3, { body: "out of memory", repoId: 2 }),
  ]);
  const counts = async (field) =>
    (await cache.countNames(field, text("of memory"))).map((it) => [it.name, it.count]);
  expect(await counts("label")).toEqual([["bug", 1]]);
  expect(await counts("owner")).toEqual([["acme", 2]]);
});
