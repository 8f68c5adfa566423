import { expect, test, vi } from "vitest";

import { SECOND } from "../../src/scheduling/clock";
import { WordIndexer } from "../../src/search-index/word-indexer";
import { createMemoryStorage } from "../../src/storage/memory-storage";
import { createManualClock } from "../support/manual-clock";
import {
  at,
  comment,
  details,
  facts,
  issue,
  labels,
  lineComment,
  not,
  numbers,
  open,
  ref,
  repository,
  review,
  text,
} from "./fixtures";

/** A cache that notes the values which pass through its bulk storage. */
function watched(memory = createMemoryStorage(), clock?) {
  const seen = { written: [], read: [] };
  const bulk = (name) => {
    const store = memory.bulk(name);
    return {
      ...store,
      write(entries) {
        seen.written.push(...entries.map(([, value]) => value));
        return store.write(entries);
      },
      async read(keys) {
        const values = await store.read(keys);
        seen.read.push(...values);
        return values;
      },
    };
  };
  const holding = (how, word) => seen[how].filter((value) => String(value).includes(word)).length;
  const forget = () => Object.assign(seen, { written: [], read: [] });
  return { cache: open({ ...memory, bulk }, clock), memory, holding, forget };
}

async function withIssues(issues, clock?) {
  const made = watched(undefined, clock);
  await made.cache.putRepositories([repository(1)]);
  await made.cache.putIssues(issues);
  return made;
}

test("each text is written and indexed once, whatever arrives after it", async () => {
  const indexed = vi.spyOn(WordIndexer.prototype, "add");
  const first = issue(1, { body: "opening words" });
  const { cache, holding } = await withIssues([first]);
  const reviews = [review(1, 1, { body: "reviewing words" })];
  const writes = [
    () => cache.putPosts("comment", 1, [comment(1, 1, { body: "commenting words" })]),
    () => cache.putIssues([{ ...first, labels: labels("bug"), updatedAt: at(9) }]),
    () => cache.putDetails([{ ref: ref(1), details: details({ reviews }) }], 1),
    () => cache.putPosts("line-comment", 1, [lineComment(1, 1, { body: "coding words" })]),
    () =>
      cache.putDetails(
        [{ ref: ref(1), details: details({ reviews, facts: facts({ queued: true }) }) }],
        2,
      ),
    () => cache.replacePosts("comment", ref(1), (cached) => [...cached, comment(2, 1)]),
  ];
  for (const write of writes) await write().then(cache.settle);

  const texts = indexed.mock.calls.flat(2).join("");
  for (const words of ["opening words", "commenting words", "reviewing words", "coding words"]) {
    expect([words, holding("written", words), texts.split(words).length - 1]).toEqual([
      words,
      1,
      1,
    ]);
    expect(await numbers(cache, text(words))).toEqual([1]);
  }
});

test("new posts are added without reading their thread", async () => {
  const { cache, holding } = await withIssues([issue(1, { body: "opening words" })]);
  await cache.putPosts("comment", 1, [comment(2, 1)]);
  await cache.putPosts("comment", 1, [comment(1, 1)]);
  expect(await cache.outlines([ref(1), ref(2)])).toMatchObject([{ nodeId: "I_1" }, undefined]);
  expect(holding("read", "opening words")).toBe(0);
});

test("the backlog is searched at once, and indexed a few seconds after the last write", async () => {
  const clock = createManualClock();
  const { cache, memory } = await withIssues([issue(1, { body: "out of memory" })], clock);
  const isIndexed = () => memory.values().some(({ key }) => key.startsWith("words-"));
  await clock.advance(2 * SECOND);
  await cache.putIssues([issue(2)]);
  await clock.advance(2 * SECOND);
  expect([isIndexed(), await numbers(cache, text("of mem"))]).toEqual([false, [1]]);
  await clock.advance(SECOND);
  expect([isIndexed(), await numbers(cache, text("of mem"))]).toEqual([true, [1]]);
});

test("a costly count reads only the texts that changed, also after a launch", async () => {
  const agreeing = (number) => issue(number, { body: "Concept ACK, body" });
  const { cache, memory, holding, forget } = await withIssues(
    Array.from({ length: 300 }, (_, index) => agreeing(index + 1)),
  );
  await cache.settle();
  const phrase = text("concept ack");
  expect([await cache.count(phrase), holding("read", ", body")]).toEqual([300, 300]);

  await cache.putIssues([issue(1, { body: "ACK the concept, body" }), agreeing(301)]);
  await cache.settle();
  forget();
  expect(await cache.count(phrase)).toBe(300);
  expect(holding("read", ", body")).toBeLessThanOrEqual(2);

  // This one is in no stored index when the app is killed.
  await cache.settle();
  await cache.putIssues([issue(2, { body: "NACK" })]);
  const next = watched(memory.restart());
  expect(await numbers(next.cache, not(phrase))).toEqual([2, 1]);
  expect(next.holding("read", ", body")).toBe(0);
});

test("an edit or a removal leaves none of the old text in storage", async () => {
  const { cache, memory } = await withIssues([issue(1, { body: "secret" }), issue(2)]);
  await cache.putPosts("comment", 1, [comment(1, 2, { body: "secret" })]);
  await cache.putIssues([issue(1, { body: "public" })]);
  await cache.removeIssues([ref(2)]);
  await cache.settle();
  expect(memory.values().filter(({ value }) => /secret/.test(value))).toEqual([]);
});
