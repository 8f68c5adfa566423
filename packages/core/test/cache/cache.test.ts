import { describe, expect, test } from "vitest";

import { readFirstScreen, saveFirstScreen } from "../../src/cache/first-screen";
import { DEFAULT_SORT, EVERYTHING } from "../../src/filter/filter";
import { createMemoryStorage } from "../../src/storage/memory-storage";
import {
  at,
  cacheOf,
  comment,
  details,
  drained,
  facts,
  flag,
  hastyClock,
  issue,
  labels,
  name,
  not,
  numbers,
  open,
  ref,
  refsOf,
  repository,
  text,
  VIEWER,
} from "./fixtures";

const many = (count, more = () => ({})) =>
  Array.from({ length: count }, (_, index) => issue(index + 1, more(index + 1)));

describe("writes", () => {
  test("a row, a digest and a thread come back, also after a restart", async () => {
    const assignees = [{ login: "bob", avatarUrl: "https://example.test/bob.png" }];
    const stored = issue(7, {
      title: "崩溃 🎉",
      labels: labels("Bug"),
      assignees,
      commentCount: 2,
    });
    const { storage, cache } = await cacheOf([stored]);
    await cache.putPosts("comment", 1, [comment(9, 7), comment(8, 7)]);

    const reopened = open(storage.restart());
    expect(reopened.repositoryNamed("ACME/Repo-1")).toEqual(repository(1));
    await reopened.ready;
    expect(reopened.row(ref(7))).toEqual({
      ...ref(7),
      repoName: "acme/repo-1",
      title: "崩溃 🎉",
      state: "open",
      stateReason: null,
      isPullRequest: false,
      draft: false,
      merged: false,
      authorLogin: "ada",
      labels: labels("Bug"),
      assignees,
      commentCount: 2,
      reactions: {},
      review: null,
      checkStatus: null,
      unread: false,
      createdAt: Date.parse(at(7)),
      updatedAt: Date.parse(at(7)),
    });
    expect(await reopened.digests(1)).toEqual([
      expect.objectContaining({ number: 7, open: true, cachedCommentCount: 2, factsAt: null }),
    ]);
    expect(await reopened.thread(ref(7))).toMatchObject({
      issue: stored,
      comments: [comment(8, 7), comment(9, 7)],
    });
  });

  test("an older copy is ignored, and an equal one costs no write", async () => {
    const current = issue(1, { title: "new", updatedAt: at(9) });
    const { storage, cache } = await cacheOf([current]);
    await cache.putPosts("comment", 1, [comment(5, 1, { body: "edited", updatedAt: at(9) })]);
    const [writes, revision] = [storage.writeCount, cache.revision$.get()];

    await cache.putIssues([issue(1, { title: "old" }), current]);
    await cache.putPosts("comment", 1, [comment(5, 1, { body: "first draft" })]);
    await cache.putRepositories([repository(1)]);
    expect([storage.writeCount, cache.revision$.get()]).toEqual([writes, revision]);
  });

  test("a comment waits for its issue", async () => {
    const { cache } = await cacheOf([]);
    await cache.putPosts("comment", 1, [comment(5, 3, { body: "early" })]);
    expect(await numbers(cache, EVERYTHING)).toEqual([]);
    expect(cache.issueCounts(1)).toMatchObject({ open: 0, total: 0 });
    expect(await cache.thread(ref(3))).toBeUndefined();

    await cache.putIssues([issue(3)]);
    expect(await numbers(cache, text("early"))).toEqual([3]);
  });

  test("a removed repository leaves nothing, and late writes to it are dropped", async () => {
    const { storage, cache } = await cacheOf([
      issue(1, { body: "secret" }),
      issue(2, { repoId: 2 }),
    ]);
    await cache.putCheckpoint(1, "page 3");
    saveFirstScreen(cache, "all", { rows: [cache.row(ref(1))], count: 1 });
    await cache.removeRepository(1);
    await cache.putIssues([issue(3, { body: "secret" })]);
    await cache.putCheckpoint(1, "page 4");
    await drained();

    expect(await numbers(cache, EVERYTHING)).toEqual([2]);
    expect(cache.checkpoint(1)).toBeUndefined();
    expect(storage.values().filter(({ value }) => /secret|repo-1/.test(value))).toEqual([]);
  });

  test("facts go stale when their issue changes, and stay searchable", async () => {
    const { cache } = await cacheOf(many(3));
    const entries = [
      { ref: ref(1), details: details({ facts: facts({ headBranch: "Fix/Crash" }) }) },
      { ref: ref(2), details: null },
    ];
    await cache.putDetails(entries, 500);
    await cache.putIssues([issue(1, { updatedAt: at(50) })]);

    expect([1, 2, 3].map((n) => cache.digest(ref(n)).factsAt)).toEqual([null, 500, null]);
    expect(cache.missingFactsCount()).toBe(2);
    expect(await numbers(cache, name("head", "fix/", "prefix"))).toEqual([1]);
  });

  test("nothing is written after closing", async () => {
    const { storage, cache } = await cacheOf(many(2));
    const pending = cache.putIssues([issue(3)]);
    await cache.close();
    await pending;
    await storage.destroy("");

    await cache.putIssues([issue(4)]);
    await cache.documents.write([["readme", "text"]]);
    cache.extras.set("emoji", "[]");
    cache.readMarks.markUnread([ref(1)]);
    expect(storage.values()).toEqual([]);
  });
});

describe("search", () => {
  test("`label is not chore` leaves out an issue that has other labels too", async () => {
    const { cache } = await cacheOf([
      issue(1, { labels: labels("chore") }),
      issue(2, { labels: labels("chore", "ui") }),
      issue(3),
    ]);
    expect(await numbers(cache, not(name("label", "chore")))).toEqual([3]);
  });

  test.each([
    ["ALLOC", [1]],
    ["std::vector", [1]],
    ["std:vector", []],
    ["::", [1]],
    ["when it’s resized", [1]],
    ["resized crash", []],
    ["cafe", [2]],
    ["程序崩溃", [2]],
    ["崩溃程序", []],
    ["🎉", [2]],
    ["first second", []],
    ["version", []],
  ])("%j is found in %j", async (words, found) => {
    const { cache } = await cacheOf([
      issue(1, { title: "Crash", body: "std::vector reallocates when\r\nit's  resized" }),
      issue(2, { title: "Café 🎉", body: "程序崩溃了" }),
    ]);
    await cache.putPosts("comment", 1, [
      comment(3, 2, { body: "first" }),
      comment(4, 2, { body: "second" }),
    ]);
    expect(await numbers(cache, text(words))).toEqual(found);
  });

  test("results keep their order while the cache changes", async () => {
    const { cache } = await cacheOf(many(80));
    const results = await cache.search(EVERYTHING, DEFAULT_SORT);
    expect([results.length, results.complete]).toEqual([30, false]);
    await cache.putIssues([issue(1, { updatedAt: at(900) }), issue(81)]);
    await results.finish();

    expect(refsOf(results)).toEqual(many(80).map(({ number }) => ref(81 - number)));
  });

  test("an aborted search rejects", async () => {
    const { cache } = await cacheOf(many(80));
    const controller = new AbortController();
    const results = await cache.search(EVERYTHING, DEFAULT_SORT, controller.signal);
    controller.abort();
    await expect(results.finish()).rejects.toThrow("aborted");
    await expect(cache.count(EVERYTHING, controller.signal)).rejects.toThrow("aborted");
  });

  test("an excluded repository is left out of searches and names, and keeps its threads", async () => {
    const { cache } = await cacheOf([issue(1), issue(2, { repoId: 2, labels: labels("ui") })]);
    cache.setExcluded([2]);
    expect(await numbers(cache, EVERYTHING)).toEqual([1]);
    expect(cache.names("label")).toEqual([]);
    expect(cache.names("repo")).toMatchObject([{ name: "acme/repo-1", count: 1 }]);
    expect(cache.names("label", 2)).toMatchObject([{ name: "ui", count: 1 }]);
    expect(await cache.thread(ref(2, 2))).toBeDefined();
  });

  test("names that take more than a slice to count again catch up, and say so", async () => {
    const cache = open(createMemoryStorage(), hastyClock(6));
    await cache.putRepositories([repository(1)]);
    await cache.putIssues([issue(1, { labels: labels("old") })]);
    expect(cache.names("label")).toMatchObject([{ name: "old" }]);
    await cache.putIssues([issue(1, { labels: labels("new") })]);
    expect(await cache.countNames("label")).toMatchObject([{ name: "new" }]);

    const revision = cache.revision$.peek();
    expect(cache.names("label")).toMatchObject([{ name: "old" }]);
    await drained();
    expect(cache.revision$.peek()).not.toBe(revision);
    expect(cache.names("label")).toMatchObject([{ name: "new" }]);
  });

  test("names come as GitHub spells them, most used first", async () => {
    const { cache } = await cacheOf([
      issue(1, { labels: labels("__proto__", "Won’t Fix") }),
      issue(2, {
        labels: labels("Won’t Fix"),
        fields: [{ name: "Due Date", value: "2026-03-01" }],
      }),
    ]);
    expect(cache.names("label")).toEqual([
      { name: "Won’t Fix", folded: "won't fix", count: 2 },
      { name: "__proto__", folded: "__proto__", count: 1 },
    ]);
    expect(cache.fieldNames()).toEqual(["Due Date"]);
    expect(await numbers(cache, name("label", "won't fix"))).toEqual([2, 1]);
    const value = { min: Date.UTC(2026, 2, 1), max: Infinity };
    expect(await numbers(cache, { kind: "field", field: "due date", value })).toEqual([2]);
  });
});

describe("unread", () => {
  async function synced() {
    const made = await cacheOf(many(3));
    made.cache.readMarks.setBaseline(1, Date.parse(at(10)));
    return { ...made, unread: (cache = made.cache) => numbers(cache, flag("unread")) };
  }

  test("what exists at first sync is read, and later activity by others is not", async () => {
    const { cache, unread } = await synced();
    expect(await unread()).toEqual([]);
    await cache.putIssues([issue(11)]);
    await cache.putPosts("comment", 1, [comment(12, 2)]);
    cache.readMarks.setBaseline(1, Date.parse(at(99)));
    expect(await unread()).toEqual([11, 2]);
    expect(cache.row(ref(2)).unread).toBe(true);
  });

  test("the viewer's own activity is never unread, and hides nobody else's", async () => {
    const { cache, unread } = await synced();
    const mine = { authorLogin: VIEWER.toLowerCase() };
    await cache.putIssues([issue(11, mine), issue(3, { state: "closed", updatedAt: at(20) })]);
    await cache.putPosts("comment", 1, [
      comment(12, 1, mine),
      comment(13, 2),
      comment(14, 2, mine),
    ]);
    expect(await unread()).toEqual([2]);
  });

  test("marks last through a restart and a cleared cache, until something new comes", async () => {
    const { storage, cache, unread } = await synced();
    await cache.putPosts("comment", 1, [comment(12, 1), comment(13, 2)]);
    cache.readMarks.markRead([ref(1), ref(2)]);
    cache.readMarks.markUnread([ref(2), ref(3)]);
    await cache.close();
    await storage.destroy("cache.");

    const next = open(storage.restart());
    await next.putRepositories([repository(1)]);
    await next.putIssues(many(3));
    await next.putPosts("comment", 1, [comment(12, 1), comment(13, 2)]);
    expect(await unread(next)).toEqual([3, 2]);
    expect([1, 2, 3].map((n) => next.readMarks.readUpTo(ref(n)))).toEqual(
      [12, 13, 10].map((minute) => Date.parse(at(minute))),
    );
    await next.putPosts("comment", 1, [comment(14, 1)]);
    next.readMarks.markRead([ref(2), ref(3)]);
    expect(await unread(next)).toEqual([1]);
  });

  test("marking everything read stores nothing for issues that were read", async () => {
    const { storage, cache } = await synced();
    cache.readMarks.markUnread([ref(1)]);
    cache.readMarks.markRead([ref(1), ref(2), ref(3)]);
    expect(storage.small("user").keys()).toEqual(["readBaseline.1"]);
  });
});

test("the first screen of the same view can be read before the cache is ready", async () => {
  const { storage, cache } = await cacheOf(many(40));
  const rows = many(40).map(({ number }) => cache.row(ref(number)));
  saveFirstScreen(cache, "open", { rows, count: 40 });

  const launching = open(storage.restart());
  expect(readFirstScreen(launching, "open")).toEqual({ rows: rows.slice(0, 30), count: 40 });
  expect(readFirstScreen(launching, "closed")).toBeUndefined();
});
