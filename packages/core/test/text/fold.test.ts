import * as fc from "fast-check";
import { expect, test } from "vitest";

import { findMatches, foldTerm, foldText } from "../../src/text/fold";

const marked = (text, terms) => findMatches(text, terms).map((m) => text.slice(m.start, m.end));

test.each([
  ["Crème BRÛLÉE", "creme brulee"],
  ["Cafe\u0301", "cafe"],
  ["Straße Łódź İstanbul", "strasse lodz istanbul"],
  ["ΟΔΟΣ οδός", "οδοσ οδοσ"],
  ["ОШИБКА мой", "ошибка мой"],
  ["한글 が 崩溃，ＡＢ", "한글 が 崩溃,ab"],
  ["it’s “so”", `it's "so"`],
  ["a\r\n\r\n\tb\u00a0c\u3000d", "a b c d"],
  ["❤️", "❤"],
])("folds %j", (text, folded) => {
  expect(foldText(text)).toBe(folded);
});

test("folding twice changes nothing more, for every character", () => {
  const unstable = Array.from({ length: 0x10000 }, (_, code) => String.fromCharCode(code)).filter(
    (letter) => foldText(foldText(letter)) !== foldText(letter),
  );
  expect(unstable).toEqual([]);
});

test("matches are given in the original's offsets", () => {
  expect(marked("İ Große\r\n  Cafe\u0301 🎉", ["grosse café", "🎉"])).toEqual([
    "Große\r\n  Cafe\u0301",
    "🎉",
  ]);
  expect(marked("window", ["wind", "dow", ""])).toEqual(["window"]);
});

test("every marked range holds its term", async () => {
  const text = fc.string({ unit: fc.constantFrom(..."aAsßé\u0301İ \r\n崩🎉’Σ") });
  await fc.assert(
    fc.property(text, text, text, (before, term, after) => {
      fc.pre(foldTerm(term) !== "");
      const found = marked(before + term + after, [term]);
      expect(found.length).toBeGreaterThan(0);
      for (const range of found) expect(foldText(range)).toContain(foldTerm(term));
    }),
    { seed: 1, numRuns: 500 },
  );
});
