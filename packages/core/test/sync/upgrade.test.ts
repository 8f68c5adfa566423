import { describe, expect, test } from "vitest";

import { DAY, MINUTE } from "../../src/scheduling/clock";
import { createHarness, syncedHarness } from "../support/harness";
import { START } from "../support/manual-clock";
import { repository, withPullRequests } from "../support/repositories";
import { discussionsInCache, discussionsOnGitHub, inCache, onGitHub } from "../support/truth";

const FORMAT_1 = {
  cursor: START - DAY,
  etag: null,
  walk: null,
  listedAt: START,
  relist: null,
  missing: [],
  hasComments: true,
  feedCursor: START,
  feedEtag: 'W/"1"',
  feedReadAt: START,
  feedWalk: null,
  countsDue: false,
  mismatches: {},
};

async function relaunchedWith(checkpoint) {
  const app = await syncedHarness({ repos: [repository("acme/a", { issues: 250 })] });
  await app.cache.putCheckpoint(1, JSON.stringify(checkpoint));
  app.restart();
  app.github.resetLog();
  return app;
}

describe("a checkpoint of format 1", () => {
  test("counts as synced, and downloads nothing again", async () => {
    const app = await relaunchedWith(FORMAT_1);
    expect(app.state).toMatchObject({ progress: null, syncedAt: expect.any(Number) });
    await app.sync();
    expect(app.github.requests(/\/issues(\/comments)?\?/)).toHaveLength(2);
  });

  test("goes on with a comment feed that was being read", async () => {
    const spans = [{ from: START - DAY - 10 * MINUTE, to: null, page: null }];
    const feedWalk = { startedAt: START, spans };
    const app = await relaunchedWith({ ...FORMAT_1, feedCursor: null, feedEtag: null, feedWalk });
    await app.clock.settle();
    expect(app.session.sync.missingFrom()).toContain("comments");
    await app.sync();
    expect(app.github.requests("direction=asc")).toHaveLength(1);
    expect(await inCache(app)).toEqual(onGitHub(app));
  });
});

test("content of an older version is fetched again once, behind a sync that counts as done", async () => {
  const repos = [withPullRequests(repository("acme/a", { issues: 250 }))];
  const app = await syncedHarness({ repos });
  const { issue, comments, lineComments } = await app.cache.thread({ repoId: 1, number: 1 });
  await app.cache.putIssues([{ ...issue, body: "Old shape" }]);
  await app.cache.putPosts("comment", 1, [{ ...comments[0], body: "Old shape" }]);
  await app.cache.putPosts("line-comment", 1, [{ ...lineComments[0], body: "Old shape" }]);
  const versions = { issues: 0, comments: 0, lineComments: 0 };
  await app.cache.putCheckpoint(
    1,
    JSON.stringify({ ...JSON.parse(app.cache.checkpoint(1)), versions }),
  );

  const release = app.github.hang({ match: /after=|direction=asc/ });
  await app.sync();
  await app.sync();
  expect(app.state).toMatchObject({ running: false, done: 1, progress: null });
  expect(app.session.sync.missingFrom()).toEqual([]);
  release();
  await app.clock.settle();
  expect(await inCache(app)).toEqual(onGitHub(app));
  expect(await discussionsInCache(app)).toEqual(discussionsOnGitHub(app));

  app.github.resetLog();
  await app.sync();
  expect(app.github.requests(/after=|direction=asc/)).toEqual([]);
});

test("a cache without reviews gains them, and only those that come afterwards are unread", async () => {
  const app = createHarness({ repos: [withPullRequests(repository("acme/a"))] });
  await app.signIn();
  app.github.fail({ match: /graphql|pulls/, status: 404 });
  await app.sync();
  await app.clock.advance(DAY);
  app.github.addReview(1, 1, { body: "Before the upgrade", author: "kim" });
  app.github.addLineComment(1, 1, { body: "Before the upgrade", author: "kim" });
  await app.clock.advance(DAY);
  await app.cache.putCheckpoint(1, JSON.stringify(FORMAT_1));
  app.session.userStore.delete("reviewBaseline.1");
  app.github.clearFaults();

  app.restart();
  const unread = () => [1, 3].map((number) => app.cache.row({ repoId: 1, number }).unread);
  await app.sync();
  expect(await discussionsInCache(app)).toEqual(discussionsOnGitHub(app));
  expect(unread()).toEqual([false, false]);

  await app.clock.advance(MINUTE);
  app.github.addLineComment(1, 3, { body: "After it", author: "kim" });
  await app.sync();
  expect(unread()).toEqual([false, true]);
});
