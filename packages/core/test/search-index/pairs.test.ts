import * as fc from "fast-check";
import { expect, test } from "vitest";

import { foldText } from "../../src/text/fold";
import { runAtOnce } from "../../src/scheduling/pacer";
import {
  byStripe,
  decodeFilters,
  joinFilters,
  sieve,
  stripeOf,
  STRIPES,
} from "../../src/search-index/pair-filters";
import { pairKeysOf } from "../../src/search-index/pairs";
import { WordIndexer } from "../../src/search-index/word-indexer";
import { wordsOf } from "../../src/search-index/words";
import { prose } from "../cache/arbitraries";

function filtersOf(texts) {
  const indexer = new WordIndexer();
  for (const text of texts) runAtOnce(indexer.add([`${text}\n`]));
  return STRIPES.map((stripe) => stripeOf(indexer.filters, stripe));
}

function sifted(filters, words, count) {
  return byStripe(pairKeysOf(words)).reduce(
    (docs, [stripe, keys]) => sieve(filters[stripe], keys, docs),
    Array.from({ length: count }, (_, doc) => doc),
  );
}

const passing = (texts, phrase) => sifted(filtersOf(texts), wordsOf(phrase), texts.length);

test("a text passes for every stretch of itself, wherever that is cut", async () => {
  await fc.assert(
    fc.property(prose(40).map(foldText), fc.nat(), fc.nat(30), (text, from, length) => {
      const start = from % (text.length + 1);
      expect(passing([text], text.slice(start, start + length).trim())).toEqual([0]);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test("a phrase passes across the steps in which a long text is indexed", () => {
  const words = Array.from({ length: 3000 }, (_, at) => (at * 7919).toString(36));
  const filters = filtersOf([words.join(" ")]);
  expect(sifted(filters, words, 1)).toEqual([0]);
});

test.each(["out of memory", "std::vector", "程序崩溃"])(
  "most texts that hold the words of %s apart are ruled out",
  (phrase) => {
    const texts = Array.from({ length: 200 }, (_, doc) =>
      wordsOf(phrase)
        .map((word, at) => `${word} ${(doc * 131 + at).toString(36)} q${doc} z${at}`)
        .join(" "),
    );
    expect(passing(texts, phrase).length).toBeLessThan(20);
  },
);

test("a merge keeps the filters of live documents, and lets through those that were lost", () => {
  const first = filtersOf(["dead text", "out of memory", "memory out of ".repeat(200)]);
  const second = filtersOf(["other words", "ran out of memory again"]);
  const merged = STRIPES.map((stripe) =>
    joinFilters([
      { filters: first[stripe], docs: [1, 2] },
      { filters: undefined, docs: [0] },
      { filters: second[stripe], docs: [0] },
    ]),
  );
  expect(sifted(merged, wordsOf("out of memory"), 4).sort()).toEqual([0, 1, 2]);
  expect(sifted(merged, wordsOf("other words"), 4).sort()).toEqual([2, 3]);
  expect(decodeFilters(merged[0].buffer, 4)).toEqual(merged[0]);
});

test("stored filters that were cut short are not used", () => {
  const [filters] = filtersOf(["one text", "another text"]);
  expect(decodeFilters(filters.buffer, 2)).toEqual(filters);
  for (let size = 0; size < filters.byteLength; size++) {
    expect(decodeFilters(filters.buffer.slice(0, size), 2)).toBeUndefined();
  }
});
