import { beforeEach, expect, test, vi } from "vitest";

import { allOf } from "../../src/filter/build";
import { ALL_SCOPES } from "../../src/filter/filter";
import { checkText, matchText } from "../../src/search-index/text-match";
import { cacheOf, issue, open, text } from "../cache/fixtures";

vi.mock("../../src/search-index/text-match", { spy: true });
beforeEach(() => vi.clearAllMocks());
const itemsRead = () => new Set(checkText.mock.calls.map(([, slot]) => slot)).size;

async function indexed(count, bodyOf) {
  const issues = Array.from({ length: count }, (_, at) => issue(at + 1, { body: bodyOf(at) }));
  const made = await cacheOf(issues);
  await made.cache.settle();
  return made;
}

test("close matches check a phrase in the rows that they offer, not in the whole cache", async () => {
  const { cache } = await indexed(300, () => "Concept ACK for the wallet");
  const query = { words: ["walet"], scopes: ALL_SCOPES, strict: text("concept ack") };
  expect((await cache.closeMatches(query)).refs).toHaveLength(30);
  expect(itemsRead()).toBe(30);
});

test("a pasted paragraph is looked up only until few items are left", async () => {
  const words = Array.from({ length: 100 }, (_, at) => `word${at}`);
  const { cache } = await indexed(50, (at) => words.slice(0, at < 2 ? 100 - at : 3).join(" "));
  expect(await cache.count(allOf(words.map((word) => text(word))))).toBe(1);
  expect([matchText.mock.calls.length, itemsRead()]).toEqual([4, 2]);
});

test("the counts of many saved filters at once are all kept for the next launch", async () => {
  const phrases = Array.from({ length: 40 }, (_, at) => `concept ack${at}`);
  const { cache, storage } = await indexed(210, () => phrases.join(" "));
  const countAll = (it) => Promise.all(phrases.map((phrase) => it.count(text(phrase))));
  const counts = await countAll(cache);
  await cache.settle();
  checkText.mockClear();
  expect(await countAll(open(storage.restart()))).toEqual(counts);
  expect(itemsRead()).toBe(0);
});
