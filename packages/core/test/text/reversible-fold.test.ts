import * as fc from "fast-check";
import { expect, test } from "vitest";

import { foldText } from "../../src/text/fold";
import { foldReversibly, unfold } from "../../src/text/reversible-fold";
import { prose } from "../cache/arbitraries";

/** MMKV keeps strings as UTF-8, which has no way to write half of a surrogate pair. */
const asStored = (text) => Buffer.from(text).toString();

function expectReversible(text) {
  const { folded, corrections } = foldReversibly(text);
  expect(folded).toBe(foldText(text));
  expect(unfold(asStored(folded), JSON.parse(asStored(JSON.stringify(corrections))))).toBe(text);
}

test("any text folds as search expects, and comes back exactly", async () => {
  const awkward = fc.constantFrom(
    ..."aZQ \0\n\r\t\u00a0\u200b\u2028\u0301İßΣς𐐀Ａ程",
    "\ud83d",
    "\ude00",
  );
  const texts = fc.oneof(
    prose(40),
    fc.string({ unit: awkward, maxLength: 30, size: "max" }),
    fc.string({ unit: "binary", maxLength: 30 }),
  );
  await fc.assert(fc.property(texts, expectReversible), { seed: 1, numRuns: 3000 });
});

test("so does every character, alone and between others", () => {
  const all = Array.from({ length: 0x10000 }, (_, code) => String.fromCharCode(code));
  for (const gap of ["", "x", " "]) expectReversible(all.join(gap));
});
