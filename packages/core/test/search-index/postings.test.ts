import * as fc from "fast-check";
import { expect, test } from "vitest";

import { runAtOnce } from "../../src/scheduling/pacer";
import { listBits, noBits } from "../../src/search-index/bits";
import { mergeTables, packTable } from "../../src/search-index/table-writer";
import { addSlots, ANY_SCOPE, countSlots } from "../../src/search-index/term-table";

const SIZE = 40_000;
const slots = Int32Array.from({ length: 2 * SIZE }, (_, doc) => doc);

const tableOf = (docs) =>
  runAtOnce(packTable([[{ text: "word", postings: docs.map((doc) => (doc << 3) | 2) }]], SIZE));

function docsOf(table) {
  const bits = noBits(slots.length);
  runAtOnce(addSlots(table, slots, [0], ANY_SCOPE, bits));
  expect(countSlots(table, slots, 0, bits)).toBe(listBits(bits).length);
  return listBits(bits);
}

test("documents are found however far apart they lie, also after a merge", () => {
  const docs = fc
    .uniqueArray(fc.nat(SIZE - 1), { minLength: 1, maxLength: 100 })
    .map((list) => list.sort((a, b) => a - b));
  fc.assert(
    fc.property(docs, docs, (first, second) => {
      expect(docsOf(tableOf(first))).toEqual(first);
      const sources = [first, second].map((list, at) => ({
        table: tableOf(list),
        moves: slots.subarray(at * SIZE, (at + 1) * SIZE),
      }));
      const merged = runAtOnce(mergeTables(sources, 2 * SIZE));
      expect(docsOf(merged)).toEqual([...first, ...second.map((doc) => doc + SIZE)]);
    }),
    { seed: 1, numRuns: 200 },
  );
});

test("a rare word takes a few bytes, wherever in a segment it lies", () => {
  for (const doc of [31, 32, 511, 512, 8191, 8192, 16_000]) {
    expect(docsOf(tableOf([doc]))).toEqual([doc]);
    expect(tableOf([doc]).postings.length).toBeLessThanOrEqual(4);
  }
});
