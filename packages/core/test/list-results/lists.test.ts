import { expect, test } from "vitest";

import { viewOfScope } from "../../src/list-criteria/list-view";
import { watchCount } from "../../src/list-results/counts";
import { FOLLOW_MS } from "../../src/list-results/feed";
import { homeListOf, openSideList } from "../../src/list-results/lists";
import { DAY, MINUTE } from "../../src/scheduling/clock";
import { syncedHarness } from "../support/harness";

const REPO = "acme/tool";
const ref = (number) => ({ repoId: 1, number });
const numbers = ({ feed }) => feed.page().refs.map(({ number }) => number);

async function openHome(issues) {
  const app = await syncedHarness({ repos: [{ name: REPO, issues }] });
  const home = homeListOf(app.session);
  home.feed.setAttention("top");
  return { app, home, rest: () => app.clock.advance(2 * FOLLOW_MS) };
}

test("a side list leaves the home list's search and launch rows as they are", async () => {
  const { app, home, rest } = await openHome([{ title: "alpha" }, { labels: ["bug"] }]);
  home.views.setText("alpha");
  await rest();
  const side = openSideList(app.session, "label:bug");
  side.views.toggleChip("issues");
  await rest();
  expect([numbers(home), numbers(side)]).toEqual([[1], [2]]);

  app.restart();
  expect(homeListOf(app.session).views.current()).toMatchObject({ text: "alpha", chips: [] });
  expect(numbers(homeListOf(app.session))).toEqual([1]);
});

test("a list of one repository and of another owner's is not taken for one repository's", async () => {
  const app = await syncedHarness({
    repos: [REPO, "corp/site"].map((name) => ({ name, issues: 1 })),
  });
  const { feed } = openSideList(app.session, `repo:${REPO} org:corp`);
  await app.clock.advance(2 * FOLLOW_MS);
  expect(feed.page()).toMatchObject({ count: 2, repoId: null });
});

test("a list's length covers the rows that it keeps and the order that it holds", async () => {
  const { app, home, rest } = await openHome(50);
  app.cache.readMarks.markUnread(Array.from({ length: 40 }, (_, at) => ref(at + 1)));
  home.views.showScope("unread");
  await rest();
  home.feed.visit(ref(39));
  app.cache.readMarks.markRead([ref(39)]);
  await rest();
  expect(home.feed.page()).toMatchObject({ count: 39, length: 40, lastRead: ref(39) });

  home.feed.setAttention("reading");
  app.cache.readMarks.markUnread([ref(49), ref(50)]);
  await rest();
  expect(home.feed.page()).toMatchObject({ count: 41, length: 40, outdated: true });
});

test("lists and counts follow the date, with no sync", async () => {
  const { app, home, rest } = await openHome([{ updatedAt: "2026-01-01T00:00:00Z" }]);
  await app.clock.advance(MINUTE);
  app.github.createIssue(REPO, { title: "Today" });
  await app.sync();
  const counts = [];
  const text = "updated:@today";
  home.views.setText(text);
  watchCount(app.session, { ...viewOfScope("all"), text }, ({ count }) => counts.push(count));
  await rest();
  expect(numbers(home)).toEqual([2]);

  await app.clock.advance(DAY);
  expect([numbers(home), counts]).toEqual([[], [1, 0]]);
});
