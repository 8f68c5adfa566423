import * as fc from "fast-check";
import { describe, expect, test } from "vitest";

import { issueKey } from "../../src/contract/issue";
import { allOf } from "../../src/filter/build";
import { ALL_SCOPES, BEST_MATCH, DEFAULT_SORT, EVERYTHING } from "../../src/filter/filter";
import { isOneSlip } from "../../src/search-index/relevance/spelling";
import * as any from "../cache/arbitraries";
import { at, cacheOf, comment, flag, issue, labels, name, not, numbers } from "../cache/fixtures";
import { ref, refsOf, repository, text } from "../cache/fixtures";

const PADDING = " Lorem ipsum dolor sit amet.";
const words = (query) => allOf(query.split(" ").map((word) => text(word)));
const fillers = (count, more) => Array.from({ length: count }, (_, at) => issue(100 + at, more));

describe.each([
  ["in the backlog", async () => {}],
  ["indexed", (cache) => cache.settle()],
])("with the text %s", (_, prepare) => {
  /** The items are numbered from 1, so that by date the last would come first. */
  async function tracker(items, others = []) {
    const { cache } = await cacheOf([...items.map((item, at) => issue(at + 1, item)), ...others]);
    const replies = items.flatMap(({ reply }, at) =>
      reply ? comment(at, at + 1, { body: reply }) : [],
    );
    await cache.putPosts("comment", 1, replies);
    await prepare(cache);
    return cache;
  }

  async function close(cache, query, strict = EVERYTHING, scopes = ALL_SCOPES) {
    const found = await cache.closeMatches({ words: query.split(" "), scopes, strict });
    return { ...found, numbers: found.refs.map(({ number }) => number) };
  }

  describe("best match", () => {
    test.each([
      [
        "titles, then bodies, then comments",
        "wallet",
        { title: "wallet" },
        { body: "wallet" },
        { reply: "wallet" },
      ],
      ["short texts", "wallet", { body: "wallet" }, { body: `wallet${PADDING.repeat(200)}` }],
      [
        "whole words, then beginnings, then parts",
        "qr",
        { title: "qr" },
        { title: "qrs" },
        { title: "sqr" },
      ],
      [
        "words side by side",
        "wallet crash",
        { body: "a wallet crash, no" },
        { body: "a wallet, no crash" },
      ],
      ["characters side by side", "钱 包", { title: "钱包坏了" }, { title: "包里的钱" }],
    ])("favours %s", async (_rule, query, ...items) => {
      const inOrder = items.map((_item, at) => at + 1);
      expect(await numbers(await tracker(items), words(query), BEST_MATCH)).toEqual(inOrder);
    });

    test("counts a rare word for more than a common one", async () => {
      const items = [
        { title: "zebra", body: "horse" },
        { title: "horse", body: "zebra" },
      ];
      const cache = await tracker(items, fillers(20, { body: "horse" }));
      expect(await numbers(cache, words("horse zebra"), BEST_MATCH)).toEqual([1, 2]);
    });

    test("gives each of a common word's items once, the titles first", async () => {
      const items = Array.from({ length: 40 }, () => ({ title: "horse" }));
      const cache = await tracker(items, fillers(600, { body: "horse" }));
      const found = await numbers(cache, words("horse"), BEST_MATCH);
      expect(found.slice(0, 40).every((number) => number <= 40)).toBe(true);
      expect([found.length, new Set(found).size]).toEqual([640, 640]);
    });
  });

  describe("close matches", () => {
    const ITEMS = [
      { title: "Wallet crashes when resuming", body: "The wallets crashed. It can’t resume." },
      { title: "Tray icon", body: "It is blurred.", state: "closed", labels: labels("ui") },
      { title: "钱包启动时崩溃" },
    ];

    test.each([
      ["crashing", 1],
      ["walet", 1],
      ["cant resume", 1],
      ["wlalet crashing", 1],
      ["tray icon blurred everywhere", 2],
      ["trya", 2],
      ["钱包崩溃", 3],
    ])("%s finds #%i", async (query, number) => {
      expect((await close(await tracker(ITEMS), query)).numbers).toEqual([number]);
    });

    test("leave out the exact matches, and items with little of the query", async () => {
      const cache = await tracker(ITEMS);
      expect((await close(cache, "wallet")).numbers).toEqual([]);
      expect((await close(cache, "tray xylophone quagga zebra")).numbers).toEqual([]);
    });

    test("keep to qualifiers, phrases, negations and in:", async () => {
      const cache = await tracker(ITEMS);
      const found = async (...rest) => (await close(cache, "icons", ...rest)).numbers;
      expect(await found(name("label", "ui"))).toEqual([2]);
      expect(await found(flag("open"))).toEqual([]);
      expect(await found(text("is sharp"))).toEqual([]);
      expect(await found(not(text("blurred")))).toEqual([]);
      expect(await found(EVERYTHING, ["body"])).toEqual([]);
    });

    test("name what was meant by a word that nothing has, from searchable items alone", async () => {
      const cache = await tracker(ITEMS, [issue(9, { repoId: 2, title: "Secret" })]);
      expect((await close(cache, "Walet cant crashing")).corrections).toEqual([
        ["walet", "wallet"],
        ["cant", "can't"],
      ]);
      expect((await close(cache, "secert")).corrections).toEqual([["secert", "secret"]]);
      cache.setExcluded([2]);
      expect(await close(cache, "secert")).toMatchObject({ corrections: [], numbers: [] });
    });

    test("correct nothing that was typed right, nor to a word that in: would not find", async () => {
      const cache = await tracker(ITEMS);
      expect((await close(cache, "can’t quagga")).corrections).toEqual([]);
      expect((await close(cache, "blured", EVERYTHING, ["title"])).corrections).toEqual([]);
    });
  });

  describe("similar items", () => {
    const form = (story) =>
      `<!-- Describe the quagga. --> ### Steps to reproduce\n${story}\n### Expected behaviour, version, platform`;
    const like = (number) => ({ kind: "similar", to: ref(number) });
    const ITEMS = [
      { title: "Wallet crashes on resume", body: form("After suspend, berkeley panics.") },
      { title: "Crash when resuming the wallet", body: form("The berkeley log panics.") },
      { title: "Wallet backup", body: form("Resume it later."), labels: labels("idea") },
      { title: "Describe the quagga", body: form("Nothing to it.") },
    ];
    const reports = () => fillers(30, { title: "Tray icon", body: form("Blurred.") });

    test("are ranked by their telling words, and not by a template or an HTML comment", async () => {
      expect(await numbers(await tracker(ITEMS, reports()), like(1), BEST_MATCH)).toEqual([2, 3]);
    });

    test("combine with qualifiers, negation and another sort", async () => {
      const cache = await tracker(ITEMS, reports());
      expect(await numbers(cache, allOf([like(1), name("label", "idea")]))).toEqual([3]);
      expect(await numbers(cache, like(1), DEFAULT_SORT)).toEqual([3, 2]);
      expect(await cache.count(not(like(1)))).toBe(32);
      expect(await cache.count(like(999))).toBe(0);
    });

    test("put first the one that was open when the item was filed", async () => {
      const same = { title: "Wallet crashes" };
      const cache = await tracker([same, { ...same, state: "closed", closedAt: at(2) }, same]);
      expect(await numbers(cache, like(3), BEST_MATCH)).toEqual([1, 2]);
    });
  });

  test("no close match is an exact one, or breaks the rest of the query", async () => {
    let offered = 0;
    await fc.assert(
      fc.asyncProperty(
        fc.array(any.anyIssue, { minLength: 15, maxLength: 30 }),
        any.anyFilter,
        fc.nat(),
        async (issues, strict, pick) => {
          const { cache } = await cacheOf(
            issues,
            any.REPO_IDS.map((id) => repository(id)),
          );
          await prepare(cache);
          const typed = `${issues[pick % issues.length].title}s`.split(/\s+/).filter(Boolean);
          const { refs } = await cache.closeMatches({ words: typed, scopes: ALL_SCOPES, strict });
          const allowed = await cache.search(
            allOf([strict, not(words(typed.join(" ")))]),
            DEFAULT_SORT,
          );
          await allowed.finish();
          expect(refsOf(allowed).map(issueKey)).toEqual(expect.arrayContaining(refs.map(issueKey)));
          offered += refs.length;
        },
      ),
      { seed: 1, numRuns: 200 },
    );
    expect(offered).toBeGreaterThan(20);
  });
});

test.each([
  ["walet", true],
  ["walllet", true],
  ["wakket", false],
  ["eallet", true],
  ["wallte", true],
  ["wallet", false],
  ["lawlet", false],
])("%s is one slip from wallet: %s", (typed, expected) => {
  expect(isOneSlip(typed, "wallet")).toBe(expected);
});
