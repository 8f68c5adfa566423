import { expect, test, vi } from "vitest";

import { MINUTE } from "../../src/scheduling/clock";
import { RECOUNT_MS, watchCount } from "../../src/list-results/counts";
import { viewOfScope } from "../../src/list-criteria/list-view";
import { syncedHarness } from "../support/harness";

const REPO = "acme/tool";

async function watch(text) {
  const app = await syncedHarness({ repos: [{ name: REPO, issues: 3 }] });
  const seen = [];
  const stop = watchCount(app.session, { ...viewOfScope("all"), text }, (it) => seen.push(it));
  const rest = () => app.clock.advance(2 * RECOUNT_MS);
  await rest();
  const markUnread = (number) => app.session.cache.readMarks.markUnread([{ repoId: 1, number }]);
  return { app, seen, stop, rest, markUnread, counts: () => seen.map(({ count }) => count) };
}

test("a count is delivered when it changes, until it is stopped", async () => {
  const { app, stop, rest, markUnread, counts } = await watch("is:open");
  markUnread(1);
  await rest();
  for (let round = 0; round < 2; round++) {
    await app.clock.advance(MINUTE);
    app.github.createIssue(REPO, { title: "New" });
    await app.sync();
    await rest();
    stop();
  }
  expect(counts()).toEqual([3, 4]);
});

test("a slow count is not overtaken, and what changed meanwhile is counted after it", async () => {
  const { app, rest, markUnread, counts } = await watch("is:unread");
  const slow = Promise.withResolvers();
  const count = vi.spyOn(app.session.cache, "count").mockReturnValueOnce(slow.promise);
  for (const number of [1, 2]) {
    markUnread(number);
    await rest();
  }
  expect(count).toHaveBeenCalledOnce();
  slow.resolve(1);
  await rest();
  expect(counts()).toEqual([0, 1, 2]);
});

test("a bad query is named", async () => {
  const { seen } = await watch("is:purple");
  expect(seen).toMatchObject([{ count: 0, error: expect.stringContaining("purple") }]);
});
