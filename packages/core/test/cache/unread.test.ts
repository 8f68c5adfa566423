import { expect, test } from "vitest";

import { MINUTE } from "../../src/scheduling/clock";
import { markAll } from "../../src/list-results/marks";
import { viewOfScope } from "../../src/list-criteria/list-view";
import { syncedHarness } from "../support/harness";

const ISSUE = { repoId: 1, number: 1 };
const CLOSED = { repoId: 1, number: 2 };
const PULL = { repoId: 1, number: 3 };

async function synced() {
  const issues = [
    { labels: ["bug"], events: [{ event: "labeled", label: "bug", actor: "ana" }] },
    { state: "closed" },
    { isPullRequest: true },
  ];
  const app = await syncedHarness({ repos: [{ name: "acme/tool", issues }] });
  return {
    app,
    unread: (ref = ISSUE) => app.cache.row(ref).unread,
    async edit(ref, changes, actor) {
      await app.clock.advance(MINUTE);
      app.github.editIssue(ref.repoId, ref.number, changes, actor);
      await app.sync();
    },
  };
}

test.each([
  [ISSUE, { state: "closed" }],
  [CLOSED, { state: "open" }],
  [PULL, { state: "closed" }],
  [ISSUE, { labels: [] }],
  [CLOSED, { labels: ["bug"] }],
  [ISSUE, { assignees: ["bo"] }],
  [ISSUE, { milestone: "v2" }],
  [ISSUE, { title: "Renamed" }],
  [ISSUE, { locked: true }],
])("%j after %j is unread only if somebody else did it", async (ref, changes) => {
  const own = await synced();
  await own.edit(ref, changes, own.app.github.viewer);
  expect(own.unread(ref)).toBe(false);

  const { app, edit, unread } = await synced();
  await edit(ref, changes, "ana");
  expect(unread(ref)).toBe(true);
  app.cache.readMarks.markRead([ref]);
  expect(unread(ref)).toBe(false);
});

test("the viewer's own change hides nobody else's", async () => {
  const { app, edit, unread } = await synced();
  await edit(ISSUE, { state: "closed" }, "ana");
  await edit(ISSUE, { labels: ["ui"] }, app.github.viewer);
  expect(unread()).toBe(true);
});

test("a change that was read before its facts came stays read, and the next one does not", async () => {
  const { app, edit, unread } = await synced();
  const recover = app.github.fail({ match: "/graphql", status: 502, times: Infinity });
  await edit(ISSUE, { state: "closed" }, "ana");
  await edit(PULL, { state: "closed" }, "ana");
  app.cache.readMarks.markRead([ISSUE]);
  recover();
  await app.sync();
  expect([unread(ISSUE), unread(PULL)]).toEqual([false, true]);

  await edit(ISSUE, { state: "open" }, "ana");
  expect(unread()).toBe(true);
});

test("marking all read covers the changes that wait for their facts", async () => {
  const { app, edit, unread } = await synced();
  const recover = app.github.fail({ match: "/graphql", status: 502, times: Infinity });
  await edit(ISSUE, { state: "closed" }, "ana");
  expect((await markAll(app.session, viewOfScope("all"), "read")).changed).toBe(0);
  recover();
  await app.sync();
  expect([app.cache.missingFactsCount(), unread()]).toEqual([0, false]);
});

test("reading an issue does not cover a comment that has yet to arrive", async () => {
  const { app, unread } = await synced();
  const recover = app.github.fail({ match: /comments|graphql/, status: 502, times: Infinity });
  await app.clock.advance(MINUTE);
  app.github.addComment(1, 1, { author: "ana", body: "Late" });
  await app.clock.advance(MINUTE);
  await app.sync();
  expect(app.cache.digest(ISSUE)).toMatchObject({ commentCount: 1, cachedCommentCount: 0 });
  app.cache.readMarks.markRead([ISSUE]);
  recover();
  await app.sync();
  expect(unread()).toBe(true);
});
