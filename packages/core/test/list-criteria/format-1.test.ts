import { expect, test } from "vitest";

import { viewsOf } from "../../src/list-criteria/views";
import { homeListOf } from "../../src/list-results/lists";
import { SECOND } from "../../src/scheduling/clock";
import { syncedHarness } from "../support/harness";

const ME = "demo-maintainer";
const issues = [
  { title: "crash", labels: ["bug"], assignees: [ME] },
  { title: "crash again", labels: ["bugfix"], author: ME, state: "closed" },
  { title: "docs", comments: ["One", "Two"] },
];
const UPDATED = { field: "updated", dir: "desc" };
const stored = (changes) => ({
  scope: "all",
  root: { op: "and", items: [] },
  text: "",
  chips: [],
  sort: UPDATED,
  ...changes,
});
const where = (op, ...items) => ({
  root: { op, items: items.map(([field, operator, value]) => ({ field, operator, value })) },
});

/** Each as format 1 stored it, with the numbers that it listed then. */
const FILTERS = [
  [stored({ text: "crash" }), [2, 1]],
  [stored({ text: "label:bu", typedTo: 8 }), [2, 1]],
  [stored({ text: "is:cl", typedTo: 5 }), [2]],
  [stored({ scope: "assigned", chips: ["open"] }), [1]],
  [stored({ scope: 1, chips: ["mine", "issues"], sort: { field: "number", dir: "asc" } }), [1, 2]],
  [stored(where("or", ["label", "is", "bug"], ["comments", "gt", "1"])), [3, 1]],
  [stored(where("and", ["author", "contains", "@me"], ["repo", "is", "acme/tool"])), [2]],
];

async function upgrade(view) {
  const app = await syncedHarness({ repos: [{ name: "acme/tool", issues }] });
  const { userStore } = app.session;
  const filters = FILTERS.map(([criteria], at) => ({
    ...criteria,
    id: `${at}`,
    name: `${at}`,
    position: at,
  }));
  userStore.set("saved-filters", JSON.stringify(filters));
  userStore.set("list-view", JSON.stringify(view));
  userStore.set("format", "1");
  app.restart();
  return app;
}

test("saved filters of format 1 give the same items in the same order", async () => {
  const app = await upgrade({ ...FILTERS[1][0], savedId: "1" });
  const { views, feed } = homeListOf(app.session);
  const listed = () =>
    app.clock.advance(SECOND).then(() => feed.page().refs.map((it) => it.number));
  expect(await listed()).toEqual([2, 1]);
  for (const [at, [, numbers]] of FILTERS.entries()) {
    views.showSaved(views.saved.all()[at]);
    expect([at, await listed()]).toEqual([at, numbers]);
  }
});

test.each([
  [UPDATED, null],
  [
    { field: "created", dir: "asc" },
    { field: "created", dir: "asc" },
  ],
])("the list's sort %j becomes %j", async (sort, migrated) => {
  const app = await upgrade({ ...stored({ text: "crash", sort }), savedId: null });
  expect(viewsOf(app.session).current()).toMatchObject({ text: "crash", sort: migrated });
});
