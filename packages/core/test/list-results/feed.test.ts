import { observe } from "@legendapp/state";
import { describe, expect, test } from "vitest";

import { MINUTE } from "../../src/scheduling/clock";
import { excerptReaderOf, termsBeyondTitle } from "../../src/list-results/excerpts";
import { FOLLOW_MS } from "../../src/list-results/feed";
import { homeListOf } from "../../src/list-results/lists";
import { markAll } from "../../src/list-results/marks";
import { countLine } from "../../src/list-results/page";
import { viewsOf } from "../../src/list-criteria/views";
import { syncedHarness } from "../support/harness";

const REPO = "acme/tool";
const ref = (number) => ({ repoId: 1, number });
const countDown = (from, length) => Array.from({ length }, (_, at) => from - at);

/** A list over issues whose numbers rise with their update times. */
async function openList(issues) {
  const app = await syncedHarness({ repos: [{ name: REPO, issues }] });
  const list = {
    app,
    get feed() {
      return homeListOf(app.session).feed;
    },
    get views() {
      return viewsOf(app.session);
    },
    get page() {
      return list.feed.page();
    },
    get numbers() {
      return list.page.refs.map(({ number }) => number);
    },
    rest: () => app.clock.advance(2 * FOLLOW_MS),
    async type(text) {
      list.views.setText(text);
      await app.clock.settle();
    },
    async syncAfter(change) {
      await app.clock.advance(MINUTE);
      change(app.github);
      await app.sync();
      await list.rest();
    },
  };
  expect(list.page.refs).toBeNull();
  list.feed.setAttention("top");
  await list.rest();
  return list;
}

function onNewPage(feed, react) {
  observe(feed.page, ({ num }) => void (num > 0 && react()));
}

describe("searching", () => {
  test("holds one screen of a long list, counts all of it, and loads the rest on request", async () => {
    const list = await openList(200);
    expect(list.page).toMatchObject({ count: 200, hasMore: true });
    expect(list.numbers).toEqual(countDown(200, 30));

    while (list.page.hasMore) {
      list.feed.loadMore();
      await list.app.clock.settle();
    }
    expect(list.numbers).toEqual(countDown(200, 200));
  });

  test("shows only the last of a burst of keys, and asks the network nothing", async () => {
    const list = await openList([{ title: "alpha" }, { title: "alps" }, { title: "beta" }]);
    const shown = [];
    onNewPage(list.feed, () => shown.push(list.numbers));
    list.app.device.urls.length = 0;

    for (const text of ["a", "al", "alp", "alph"]) list.views.setText(text);
    await list.rest();
    expect(new Set(shown.map(String))).toEqual(new Set(["1"]));
    expect(list.page.terms).toMatchObject({ title: ["alph"], text: ["alph"] });
    expect(list.app.device.urls).toEqual([]);
  });

  test("a count that is not exact yet has a plus", async () => {
    const bodies = ["one two three", "three two one"];
    const list = await openList(Array.from({ length: 200 }, (_, at) => ({ body: bodies[at % 2] })));
    const counts = new Set();
    onNewPage(list.feed, () => counts.add(countLine(list.page)));
    await list.type('"one two three"');
    expect([...counts]).toEqual(["30+ results", "100 results"]);
  });

  test("an empty list is called filtered until the wider search has answered", async () => {
    const list = await openList(3);
    await list.type("zeppelin");
    list.views.setText("sort:created");
    expect(list.page).toMatchObject({ refs: [], bareScope: null });
    await list.rest();
    expect(list.page).toMatchObject({ count: 3, bareScope: "all" });
  });

  test("a half-typed value is a prefix through a sort, a narrowing and marking", async () => {
    const list = await openList([{ labels: ["bug"] }, {}, { labels: ["bugfix"] }]);
    list.views.setText("is:closed label:bu", 18);
    list.views.setSort({ field: "number", dir: "asc" });
    list.views.choose({ facet: "state", value: "open" });
    await list.rest();
    expect([list.numbers, list.page.notice]).toEqual([
      [1, 3],
      expect.stringContaining("starts with"),
    ]);
    expect(await markAll(list.app.session, list.views.current(), "unread")).toMatchObject({
      changed: 2,
    });
  });

  test.each([
    ["Enter", ({ views }) => views.finishTyping()],
    ["saving", ({ views }) => views.showSaved(views.saved.save("Theirs", views.current()))],
    ["a restart", ({ app }) => app.restart()],
  ])("after %s it is read as it stands", async (_, finish) => {
    const list = await openList([{ assignees: ["user12"] }, { assignees: ["user13"] }]);
    list.views.setText("assignee:user1", 14);
    await list.rest();
    expect(list.page.count).toBe(2);
    finish(list);
    expect(list.page.error).toBeNull();
    await list.rest();
    expect(list.page).toMatchObject({
      count: 0,
      notice: expect.stringContaining("Nothing cached"),
    });
  });

  test("both states are counted, whichever is chosen and however", async () => {
    const list = await openList([{}, {}, { state: "closed" }, { title: "other", state: "closed" }]);
    for (const [text, count] of [
      ["-other", 3],
      ["is:open -other", 2],
      ["-other -is:open", 1],
    ]) {
      await list.type(text);
      expect(list.page).toMatchObject({ count, states: { open: 2, closed: 1 } });
    }
    await list.type("is:open is:closed");
    expect(list.page).toMatchObject({ count: 0, refs: [] });
  });

  test("a query that was not typed is read as it stands", async () => {
    const list = await openList(3);
    list.views.setText("comments:>", 10);
    await list.rest();
    expect(list.page).toMatchObject({ count: 3, error: null });

    list.views.showQuery("comments:>");
    await list.rest();
    expect(list.page).toMatchObject({ count: 0, error: expect.stringContaining("comments:") });
  });
});

describe("during a sync", () => {
  test("a list at its top follows along", async () => {
    const list = await openList(3);
    const { edition } = list.page;
    await list.syncAfter((github) => github.addComment(REPO, 1, "Still there"));
    expect(list.numbers).toEqual([1, 3, 2]);
    expect(list.page).toMatchObject({ edition, outdated: false });
  });

  test("a list that is being read updates its rows in place, and offers the new order", async () => {
    const list = await openList(3);
    const untouched = list.feed.row(ref(2));
    list.feed.setAttention("reading");
    await list.syncAfter((github) => {
      github.editIssue(REPO, 1, { title: "Renamed" });
      github.createIssue(REPO, { title: "New" });
    });
    expect(list.numbers).toEqual([3, 2, 1]);
    expect(list.page).toMatchObject({ count: 4, outdated: true });
    expect(list.feed.row(ref(1)).title).toBe("Renamed");
    expect(list.feed.row(ref(2))).toBe(untouched);

    list.feed.setAttention("top");
    await list.rest();
    expect(list.numbers).toEqual([4, 1, 3, 2]);
    expect(list.page.outdated).toBe(false);
  });

  test("the rows of a repository that is excluded go at once, also while being read", async () => {
    const list = await openList(3);
    list.feed.setAttention("hidden");
    list.app.session.settings.set({ syncMinutes: 5, excludedRepoIds: [1] });
    list.feed.setAttention("reading");
    await list.rest();
    expect(list.page).toMatchObject({ refs: [], count: 0, outdated: false });
  });

  test("the held order goes on as it was when more is loaded", async () => {
    const list = await openList(60);
    list.feed.setAttention("reading");
    await list.syncAfter((github) => github.addComment(REPO, 5, "Bump"));
    list.feed.loadMore();
    await list.rest();
    expect(list.numbers).toEqual(countDown(60, 60));
  });

  test("rows that only add to the end need no asking", async () => {
    const list = await openList(2);
    await list.type("sort:created-asc");
    list.feed.setAttention("reading");
    await list.syncAfter((github) => github.createIssue(REPO, { title: "New" }));
    expect(list.numbers).toEqual([1, 2, 3]);
    expect(list.page.outdated).toBe(false);
  });

  test("a hidden list stands still, and catches up when it is seen again", async () => {
    const list = await openList(2);
    list.feed.setAttention("hidden");
    await list.syncAfter((github) => github.createIssue(REPO, { title: "New" }));
    expect(list.numbers).toEqual([2, 1]);
    list.feed.setAttention("top");
    await list.rest();
    expect(list.numbers).toEqual([3, 2, 1]);
  });
});

describe("read marks", () => {
  test("a row that was read stays in the Unread view until the list is refreshed", async () => {
    const list = await openList(4);
    list.app.cache.readMarks.markUnread([1, 2, 3].map(ref));
    list.views.showScope("unread");
    await list.rest();

    list.feed.keep(ref(2));
    list.app.cache.readMarks.markRead([ref(2)]);
    await list.syncAfter(() => {});
    expect(list.numbers).toEqual([3, 2, 1]);
    expect(list.page).toMatchObject({ count: 2, outdated: false });

    list.feed.restart();
    await list.rest();
    expect(list.numbers).toEqual([3, 1]);
  });

  test("marking a list covers all its matches and nothing else", async () => {
    const issues = Array.from({ length: 100 }, (_, at) => ({ labels: at < 70 ? ["bug"] : [] }));
    const list = await openList(issues);
    await list.type("label:bug");
    const mark = (as) =>
      markAll(list.app.session, list.views.current(), as).then((it) => it.changed);
    expect(await mark("unread")).toBe(70);

    await list.type("is:unread");
    expect(list.page.count).toBe(70);
    expect(await mark("read")).toBe(70);
    await list.rest();
    expect(list.page.count).toBe(0);
  });
});

test("Undo of marking all puts back what was unread, and how far each was read", async () => {
  const list = await openList(3);
  await list.syncAfter((github) => github.addComment(REPO, 1, "First"));
  const { readMarks } = list.app.cache;
  readMarks.markRead([ref(1)]);
  await list.syncAfter((github) =>
    [1, 2].map((number) => github.addComment(REPO, number, "Second")),
  );
  const marks = () =>
    [1, 2, 3].map((n) => [list.feed.row(ref(n)).unread, readMarks.readUpTo(ref(n))]);
  const before = marks();
  const { changed, undo } = await markAll(list.app.session, list.views.current(), "read");
  expect([changed, marks().filter(([unread]) => unread)]).toEqual([2, []]);
  await undo();
  expect(marks()).toEqual(before);
});

describe("at launch", () => {
  test("the last view's rows are there before the cache has loaded", async () => {
    const list = await openList([{ title: "alpha" }, { title: "beta" }, { title: "alps" }]);
    await list.type("al");
    await list.rest();

    list.app.restart();
    expect(list.numbers).toEqual([3, 1]);
    expect(list.page.count).toBe(2);
    expect(list.feed.row(ref(1)).title).toBe("alpha");

    await list.rest();
    expect(list.numbers).toEqual([3, 1]);
    expect(list.page).toMatchObject({ launchRows: null, edition: 0 });
  });

  test("they never stand in for another view", async () => {
    const list = await openList([{ title: "alpha" }, { title: "beta" }]);
    list.app.restart();
    expect(list.numbers).toEqual([2, 1]);
    list.views.showQuery("beta");
    expect(list.page).toMatchObject({ refs: null, count: null });
    await list.rest();
    expect(list.numbers).toEqual([2]);
  });
});

describe("excerpts", () => {
  test("are for the terms that the title does not show", () => {
    const terms = { title: ["cafe", "crash"], text: ["cafe", "crash", "menu"] };
    expect(termsBeyondTitle("Café menu", terms)).toEqual(["crash", "menu"]);
  });

  test("a withdrawn request gets no answer", async () => {
    const { app } = await openList([{ body: "a zebra" }, { comments: ["the zebra again"] }]);
    const read = excerptReaderOf(app.session);
    const texts = [];
    const [withdraw] = [1, 2].map((n) => read(ref(n), ["zebra"], ({ text }) => texts.push(text)));
    withdraw();
    await app.clock.settle();
    expect(texts).toEqual(["the zebra again"]);
  });
});
