import { describe, expect, test } from "vitest";

import { viewsOf } from "../../src/list-criteria/views";
import { excerpt } from "../../src/list-results/excerpt";
import { termsBeyondTitle, termsToFind } from "../../src/list-results/excerpts";
import { homeListOf } from "../../src/list-results/lists";
import { markAll } from "../../src/list-results/marks";
import { termsOfRow } from "../../src/list-results/page";
import { respell } from "../../src/query-syntax/respell";
import { createPacer } from "../../src/scheduling/pacer";
import { hastyClock } from "../cache/fixtures";
import { syncedHarness } from "../support/harness";

/** By date, the last comes first. */
const ISSUES = [
  { title: "Wallet crashes when resuming", body: "The wallets crashed. It can't resume." },
  { title: "Tray icon", body: "Seen while the wallet was crashing.", labels: ["ui"] },
  { title: "Follow-up", body: "Since 1 and 4, a wallet may crash." },
  { title: "Wallet crash at resume", state: "closed" },
];

async function openList(repos = [{ name: "acme/tool", issues: ISSUES }]) {
  const app = await syncedHarness({ repos });
  const { feed } = homeListOf(app.session);
  const views = viewsOf(app.session);
  feed.setAttention("top");
  /** Close rows have a tilde. */
  async function rowsFor(text) {
    views.setText(text);
    await app.clock.settle();
    const { refs, close } = feed.page();
    return refs
      .map(({ repoId, number }) =>
        close.keys.has(`${repoId}-${number}`) ? `~${number}` : `${number}`,
      )
      .join(" ");
  }
  return { app, feed, views, rowsFor };
}

describe("the order", () => {
  test("is Best match while words are typed, unless a sort is chosen", async () => {
    const { feed, views, rowsFor } = await openList();
    expect(await rowsFor("wallet")).toBe("1 4 3 2");
    expect(await rowsFor("wallet sort:created-asc")).toBe("1 2 3 4");
    expect(await rowsFor("-icon")).toBe("4 3 1");
    expect(feed.page().sort.field).toBe("updated");
    views.setSort({ field: "updated", dir: "desc" });
    expect(await rowsFor("wallet")).toBe("4 3 2 1");
  });

  test("puts a bare number's item first, and counts it only if it matches", async () => {
    const { feed, rowsFor } = await openList();
    expect(await rowsFor("4")).toBe("~4 3");
    expect(feed.page()).toMatchObject({ count: 1, length: 2, close: { firstKey: null } });
    expect(await rowsFor("４")).toBe("~4 3");
    expect(await rowsFor("4 is:open")).toBe("3");
  });
});

describe("close matches", () => {
  test.each([
    ["crashing", /^2 ~\d ~\d ~\d$/],
    ["walet", /^~1 /],
    ["cant resume", /^~1/],
    ["walet label:ui", /^~2$/],
    ["walet -tray is:open", /^~1 ~3$/],
    ['"walet"', /^$/],
    ["walet OR trya", /^$/],
  ])("for %s", async (text, rows) => {
    expect(await (await openList()).rowsFor(text)).toMatch(rows);
  });

  test("are not counted, and Mark all leaves them", async () => {
    const { app, feed, views, rowsFor } = await openList();
    await rowsFor("crashing");
    expect(feed.page()).toMatchObject({ count: 1, length: 4 });
    await markAll(app.session, views.current(), "unread");
    expect(await rowsFor("is:unread")).toBe("2");
  });

  test("are marked by the forms that they have", async () => {
    const { feed, rowsFor } = await openList();
    await rowsFor("walet crashing");
    const terms = termsOfRow(feed.page(), { repoId: 1, number: 1 });
    expect(terms.title).toEqual(expect.arrayContaining(["wallet", "crashes"]));
    expect(termsBeyondTitle("Wallet crashes", terms)).toEqual([]);
    expect(termsBeyondTitle("Wallet", terms)).toContain("crashed");
    const tray = feed.row({ repoId: 1, number: 2 });
    expect(termsToFind(feed.page(), tray)).toContain("wallet");
  });

  test("never repeat an exact match that was edited between the two searches", async () => {
    const { app, feed, rowsFor } = await openList();
    const { closeMatches } = app.cache;
    app.cache.closeMatches = async (query) => {
      const [tray] = await app.cache.outlines([{ repoId: 1, number: 2 }]);
      await app.cache.putIssues([{ ...tray, body: "It crashed." }]);
      return closeMatches(query);
    };
    expect(await rowsFor("crashing")).toMatch(/^2 ~\d ~\d ~\d$/);
    expect(feed.page().close.keys.size).toBe(3);
  });

  test("Did you mean rewrites only the unquoted word", async () => {
    const { feed, rowsFor } = await openList();
    await rowsFor("Walet is:open");
    expect(respell('Walet, label:walet "walet"', feed.page().close.corrections)).toBe(
      'wallet, label:walet "walet"',
    );
  });
});

describe("similar:", () => {
  const repos = ["acme/tool", "acme/site"].map((name) => ({ name, issues: ISSUES }));

  test.each(["tool#4", "ACME/tool#4", "https://github.com/acme/tool/issues/4", "#4", "4"])(
    "takes %s",
    async (value) => {
      const { rowsFor } = await openList(repos);
      expect(await rowsFor(`repo:acme/tool similar:${value}`)).toMatch(/^1/);
    },
  );

  test.each([
    ["#4", "Several repositories have one"],
    ["#99", "not on this device"],
    ["wallet", "Name an item"],
  ])("explains why %s names no item", async (value, words) => {
    const { feed, rowsFor } = await openList(repos);
    await rowsFor(`similar:${value}`);
    expect(feed.page().error).toContain(words);
  });
});

describe("an excerpt", () => {
  const post = (body) => ({ body, createdAt: "2026-01-01T00:00:00Z" });
  const excerptOf = async (body, term, scopes = ["body", "comments"], posts = {}) => {
    const thread = { issue: { body }, comments: [], reviews: [], lineComments: [], ...posts };
    return excerpt(thread, [term], scopes, createPacer(hastyClock()).begin());
  };

  test("is one line of plain words around the first match", async () => {
    const body = `## Steps\r\n${"filler ".repeat(20)}the [wallet](https://a.example)\r\n**CRASHES** on \`start\`${" more".repeat(60)}`;
    const { text, matches } = await excerptOf(body, "crashes");
    expect(text).toMatch(/^…filler the wallet CRASHES on start more.*…$/);
    expect(matches.map(({ start, end }) => text.slice(start, end))).toEqual(["CRASHES"]);
  });

  test("comes from the part that in: names, and from posts of any kind", async () => {
    const posts = { lineComments: [post("a zebra in a review")] };
    expect((await excerptOf("a zebra", "zebra", ["comments"], posts)).text).toBe(
      "a zebra in a review",
    );
    expect(await excerptOf("nothing", "zebra", ["body"], posts)).toBeUndefined();
  });

  test("prefers a match that shows, and otherwise gives the hidden words", async () => {
    const hidden = "<!-- zebra --> text";
    expect(
      (await excerptOf(hidden, "zebra", undefined, { comments: [post("_a_ zebra")] })).text,
    ).toBe("a zebra");
    expect((await excerptOf(hidden, "zebra")).text).toBe("zebra text");
    expect((await excerptOf("![map](zebra.png)", "zebra")).text).toBe("map zebra.png");
    expect((await excerptOf("a **b**", "**b")).text).toBe("a **b**");
  });
});

test("nothing comes close to an address, and no part of one is respelled", async () => {
  const issues = [{ title: "Disk full", body: "See https://github.com/acme/tool" }];
  const { feed, rowsFor } = await openList([{ name: "acme/tool", issues }]);
  expect(await rowsFor("https://github.com/other/tool/pull/7")).toBe("");
  expect(feed.page().close.corrections).toEqual([]);
  expect(await rowsFor("https://github.com/acme")).toBe("1");
});
