import * as fc from "fast-check";
import { expect, test } from "vitest";

import { issueKey } from "../../src/contract/issue";
import { allOf } from "../../src/filter/build";
import { ALL_SCOPES, BEST_MATCH } from "../../src/filter/filter";
import { emptyRecord, withIssue } from "../../src/records/record";
import { numbersOf } from "../../src/search-index/fields";
import { scan } from "../../src/search-index/scan";
import { createMemoryStorage } from "../../src/storage/memory-storage";
import * as any from "../cache/arbitraries";
import { flag, hastyClock, issue, not, open, refsOf, repository, text } from "../cache/fixtures";

const RUNS = Number(process.env.PROPERTY_RUNS ?? 25);
const EXCLUDED = any.REPO_IDS[1];

/** Every step of its searches is a pause. */
async function pausingCache(issues) {
  const cache = open(createMemoryStorage(), hastyClock(6));
  await cache.putRepositories(any.REPO_IDS.map((id) => repository(id)));
  await cache.putIssues(issues);
  return cache;
}

function scanned(issues, filter) {
  const items = issues
    .filter(({ repoId }) => repoId !== EXCLUDED)
    .map((it) => ({
      record: withIssue(emptyRecord(it), it),
      numbers: numbersOf(it),
      repository: repository(it.repoId),
    }));
  return scan(items, filter, BEST_MATCH)
    .map(({ record }) => issueKey(record))
    .sort();
}

const numbered = (issues, first) => issues.map((it, at) => ({ ...it, number: first + at }));
const issues = (minLength, maxLength) => fc.array(any.anyIssue, { minLength, maxLength });

test("a search that is paused by writes is right about every item that they left alone", async () => {
  let [matches, offered] = [0, 0];
  await fc.assert(
    fc.asyncProperty(
      fc.record({ first: issues(50, 70), later: issues(35, 45), phrase: any.prose(2) }),
      fc.record({ pick: fc.nat(49), head: fc.nat(300), indexed: fc.boolean() }),
      fc.constantFrom(1, 2, 3, 30),
      async ({ first, later, phrase }, { pick, head, indexed }, wordCount) => {
        const before = numbered(first, 1);
        const cache = await pausingCache(before);
        cache.setExcluded([EXCLUDED]);
        if (indexed) await cache.settle();
        const { title, body } = before[pick];
        const words = `${title} ${body} ${body} e`.split(/\s+/).filter(Boolean).slice(0, wordCount);
        while (wordCount === 30 && words.length < 14) words.push("e");
        const strict = pick % 2 ? not(text(`${phrase} in`)) : flag("open");
        const filter = allOf([strict, ...words.map((word) => text(word))]);

        const removed = before.slice(0, 5);
        const edited = before.slice(5, 10).map((it, at) => ({ ...it, body: later[at].body }));
        const added = numbered(later, 100);
        async function write() {
          for (let turn = 0; turn < head; turn++) await Promise.resolve();
          await cache.putIssues([...edited, ...added]);
          await cache.removeIssues(removed);
          await cache.settle();
        }
        async function find() {
          const results = await cache.search(filter, BEST_MATCH);
          await results.finish();
          return refsOf(results).map(issueKey);
        }
        async function findOften() {
          const all = [];
          for (let turn = 0; turn < 6; turn++) {
            const close = await cache.closeMatches({ words, scopes: ALL_SCOPES, strict });
            all.push({ exact: await find(), close: close.refs.map(issueKey) });
          }
          return all;
        }
        const [meanwhile] = await Promise.all([findOften(), findOften(), write()]);

        const untouched = before.slice(10);
        const changed = new Set([...removed, ...edited, ...added].map(issueKey));
        const ofUntouched = (keys) => keys.filter((key) => !changed.has(key)).sort();
        const mayBeClose = scanned(untouched, allOf([strict, not(filter)]));
        for (const { exact, close } of meanwhile) {
          expect(new Set(exact).size).toBe(exact.length);
          expect(ofUntouched(exact)).toEqual(scanned(untouched, filter));
          expect(mayBeClose).toEqual(expect.arrayContaining(ofUntouched(close)));
          matches += exact.length;
          offered += close.length;
        }
        const expected = scanned([...untouched, ...edited, ...added], filter);
        expect((await find()).sort()).toEqual(expected);
        expect(await cache.count(filter)).toBe(expected.length);
      },
    ),
    { seed: 1, numRuns: RUNS },
  );
  expect(Math.min(matches, offered)).toBeGreaterThan(RUNS);
});

test("results are not called complete while their last rows are being sorted", async () => {
  const cache = await pausingCache(Array.from({ length: 100 }, (_, at) => issue(at + 1)));
  const results = await cache.search(text("issue"), BEST_MATCH);
  const finishing = results.finish();
  while (!results.complete) await Promise.resolve();
  expect(results.length).toBe(100);
  await finishing;
});
