import { expect, test } from "vitest";

import { syncedHarness } from "../support/harness";

const THREAD = { repoId: 1, number: 1 };
const comments = Array.from({ length: 150 }, (_, at) => `Reply ${at + 1}`);
const world = { repos: [{ name: "acme/a", issues: [{ comments }] }] };

const bodies = async (app) => (await app.cache.thread(THREAD)).comments.map(({ body }) => body);
const open = (app) => app.clock.until(app.session.sync.refreshThread(THREAD));

test("a deletion between two pages of a thread loses no other comment", async () => {
  const app = await syncedHarness(world);
  const { github } = app;
  github.before({ match: "/issues/1/comments", skip: 1, times: 1 }, () =>
    github.deleteComment(1, github.comments(1).find(({ body }) => body === "Reply 1").id),
  );
  await open(app);
  expect(await bodies(app)).toContain("Reply 101");
  await open(app);
  expect(await bodies(app)).toEqual(comments.slice(1));
});

test("an unchanged thread is read once", async () => {
  const app = await syncedHarness(world);
  await open(app);
  expect(app.github.requests("/issues/1/comments")).toHaveLength(2);
});
