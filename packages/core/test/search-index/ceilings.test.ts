import { expect, test, vi } from "vitest";

import { BEST_MATCH } from "../../src/filter/filter";
import { listBits } from "../../src/search-index/bits";
import { mayReach } from "../../src/search-index/relevance/score";
import { cacheOf, issue, numbers, ref } from "../cache/fixtures";

vi.mock("../../src/search-index/relevance/score", { spy: true });

test("passing over the items that cannot be alike enough changes no similar: result", async () => {
  const word = (n) => `w${(Math.imul(n, 2654435761) >>> 20) % (1 + (n % 400))}`;
  const prose = (from, length) => Array.from({ length }, (_, at) => word(from + at * 37)).join(" ");
  const issues = Array.from({ length: 300 }, (_, at) =>
    issue(at + 1, { title: prose(at, 1 + (at % 6)), body: prose(at * 101, at % 60) }),
  );
  const { cache } = await cacheOf(issues);
  await cache.settle();
  async function rankings() {
    const all = [];
    for (let number = 1; number < 300; number += 13) {
      all.push(await numbers(cache, { kind: "similar", to: ref(number) }, BEST_MATCH));
    }
    return all;
  }
  const quick = await rankings();
  mayReach.mockImplementation(function* (_least, _words, candidates) {
    yield;
    return listBits(candidates);
  });
  expect(await rankings()).toEqual(quick);
  expect(quick.flat().length).toBeGreaterThan(100);
});
