import * as fc from "fast-check";
import { expect, test } from "vitest";

import { NO_CLOSE_ROWS } from "../../src/list-results/close-rows";
import { ROWS_PER_FRAME, sameSlot, slotsOf, sweep } from "../../src/list-results/sweep";

const IN_VIEW = 12;
const TERMS = { title: [], text: [] };
const slots = (numbers, terms = TERMS) =>
  slotsOf(
    numbers.map((number) => ({ repoId: 1, number })),
    { terms, close: NO_CLOSE_ROWS },
  );
const range = (from, length) => Array.from({ length }, (_, at) => from + at);

test("new rows replace the old ones from the top", () => {
  const next = sweep(slots([1, 2, 3, 4, 5]), slots([6, 7, 8, 9, 10]), IN_VIEW);
  expect(next.map(({ number }) => number)).toEqual([6, 7, 8, 4, 5]);
});

test("a new first row, or more rows at the end, take one frame", () => {
  const shown = slots(range(1, 30));
  for (const wanted of [slots(range(0, 30)), slots(range(1, 150))]) {
    expect(sweep(shown, wanted, IN_VIEW)).toBe(wanted);
  }
});

test("any list is reached within a few frames, each with few new rows and none twice", () => {
  const numbers = fc.uniqueArray(fc.nat(40), { maxLength: 30, size: "max" });
  fc.assert(
    fc.property(numbers, numbers, fc.boolean(), (before, after, sameTerms) => {
      const wanted = slots(after, sameTerms ? TERMS : { title: ["a"], text: ["a"] });
      let shown = slots(before);
      for (let frame = 0; frame < IN_VIEW / ROWS_PER_FRAME; frame++) {
        const next = sweep(shown, wanted, IN_VIEW);
        const fresh = next.slice(0, IN_VIEW).filter((it) => !shown.some((o) => sameSlot(o, it)));
        expect(fresh.length).toBeLessThanOrEqual(ROWS_PER_FRAME);
        expect(new Set(next.map(({ number }) => number)).size).toBe(next.length);
        shown = next;
      }
      expect(shown).toBe(wanted);
    }),
    { seed: 1 },
  );
});
