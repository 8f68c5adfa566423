import { expect, test } from "vitest";

import { viewsOf } from "../../src/list-criteria/views";
import { homeListOf } from "../../src/list-results/lists";
import { SECOND } from "../../src/scheduling/clock";
import { WORLD } from "../query-syntax/world";
// What release 0.2.0 stored after saving filters over WORLD, and the items that it listed for each.
import sample from "../stored/saved-filters-0.2.0.json";
import { syncedHarness } from "../support/harness";

async function upgrade(view) {
  const app = await syncedHarness(WORLD);
  const stored = { ...sample.stored, "list-view": { ...sample.stored["list-view"], ...view } };
  for (const [key, value] of Object.entries(stored)) {
    app.session.userStore.set(key, JSON.stringify(value));
  }
  app.restart();
  return app;
}

test("the list and the saved filters of 0.2.0 give the same items in the same order", async () => {
  const app = await upgrade({});
  const { views, feed } = homeListOf(app.session);
  async function shown() {
    await app.clock.advance(SECOND);
    const { refs, close } = feed.page();
    const matches = refs.slice(0, refs.length - close.keys.size);
    return matches.map(({ repoId, number }) => `${repoId}#${number}`).join(" ");
  }
  const listed = { "the list": await shown() };
  for (const filter of views.saved.all()) {
    views.showSaved(filter);
    listed[filter.name] = await shown();
  }
  expect(listed).toEqual(sample.listed);
});

const OLDEST_FIRST = { field: "created", dir: "asc" };

test.each([
  [{ field: "updated", dir: "desc" }, null],
  [OLDEST_FIRST, OLDEST_FIRST],
])("the list's sort %j becomes %j", async (sort, migrated) => {
  const app = await upgrade({ text: "crash", sort });
  expect(viewsOf(app.session).current()).toMatchObject({ text: "crash", sort: migrated });
});
