import { describe, expect, test } from "vitest";

import { DAY, HOUR, MINUTE } from "../../src/scheduling/clock";
import { createHarness, syncedHarness } from "../support/harness";
import { repository, withPullRequests } from "../support/repositories";
import { discussionsInCache, discussionsOnGitHub } from "../support/truth";

const PULL = { repoId: 1, number: 1 };
const ISSUE = { repoId: 1, number: 2 };
const pulls = (shape) => [withPullRequests(repository("acme/a", shape))];
const expectWhole = async (app) =>
  expect(await discussionsInCache(app)).toEqual(discussionsOnGitHub(app));

async function idle(shape = {}) {
  const app = await syncedHarness({ repos: pulls(shape) });
  await app.sync();
  await app.clock.advance(5 * MINUTE);
  app.github.resetLog();
  return app;
}

describe("reviews, line comments and events", () => {
  test("come after issues and comments, and are said to be missing until then", async () => {
    const app = createHarness({ repos: pulls({}) });
    await app.signIn();
    const { sync } = app.session;
    const missing = () => [sync.missingFrom(), ...[PULL, ISSUE].map(sync.missingFromThread)];
    const releaseDetails = app.github.hang({ match: "/graphql" });
    app.github.fail({ match: "/pulls/", status: 404 });
    await app.sync();
    expect(app.state).toMatchObject({ running: false, syncedAt: app.clock.now() });
    expect(missing()).toEqual([["reviews", "events"], ["reviews", "events"], ["events"]]);

    releaseDetails();
    await app.clock.settle();
    expect(missing()).toEqual([["reviews"], ["reviews"], []]);

    app.github.clearFaults();
    await app.sync();
    expect(missing()).toEqual([[], [], []]);
    await expectWhole(app);
  });

  test("of a closed pull request arrive with the next sync, and no request for that thread", async () => {
    const app = await idle({ state: "closed" });
    app.github.addReview(1, 1, { state: "CHANGES_REQUESTED", body: "No" });
    app.github.addLineComment(1, 1, "Here");
    app.github.editLineComment(1, app.github.lineComments(1)[2].id, "Edited");
    await app.sync();
    await expectWhole(app);
    expect(app.github.requests(/pulls\/\d/)).toEqual([]);
  });

  test("that change with no trace are right within six hours on an open pull request", async () => {
    const app = await idle();
    const [first, reply] = app.github.lineComments(1);
    app.github.editConversation(1, first.id, { resolved: true });
    app.github.deleteLineComment(1, reply.id);
    app.github.editReview(1, app.github.reviews(1)[0].id, "Edited");
    await app.clock.advance(6 * HOUR);
    await app.sync();
    await expectWhole(app);
  });

  test("are replaced when their thread is opened", async () => {
    const app = await idle({ state: "closed" });
    app.github.deleteLineComment(1, app.github.lineComments(1)[1].id);
    app.github.deleteReview(1, app.github.reviews(1)[0].id);
    app.github.addEvent(1, 1, { event: "cross-referenced", source: 2 });
    await app.session.sync.refreshThread(PULL);
    await expectWhole(app);
    expect(app.github.requests()).toHaveLength(4);
  });

  test("of what just changed do not wait behind a long archive", async () => {
    const app = createHarness({ repos: pulls({ issues: 400, state: "closed" }), latency: 500 });
    await app.signIn();
    await app.sync();
    await app.clock.advance(4000);
    app.github.addReview(1, 399, { body: "News" });
    await app.sync();
    await app.clock.advance(2500);
    expect((await app.cache.thread({ repoId: 1, number: 399 })).reviews).toHaveLength(2);
    expect(app.cache.digest(PULL).details).toBe("none");
  });
});

test("an opened thread is refreshed although GraphQL's quota is spent", async () => {
  const app = await idle();
  app.github.setQuota(0, { resource: "graphql" });
  app.github.addLineComment(1, 1, "New");
  expect(await app.session.sync.refreshThread(PULL)).toEqual({
    status: "current",
    withoutDetails: true,
  });
  expect((await app.cache.thread(PULL)).lineComments).toHaveLength(3);
});

test("a repository with no pull request is never asked for line comments", async () => {
  const app = await syncedHarness({ repos: [repository("acme/a", { issues: 150, age: DAY })] });
  expect(app.github.requests("/pulls")).toEqual([]);
});

test("a line comment that is missing is named, although the thread's count was wrong before", async () => {
  const app = await idle();
  const checkpoint = { ...JSON.parse(app.cache.checkpoint(1)), lineMismatches: { 1: "0/1@0" } };
  await app.cache.putCheckpoint(1, JSON.stringify(checkpoint));
  app.github.addLineComment(1, 1, "Here");
  app.github.fail({ match: "/pulls/", status: 404 });
  await app.sync();
  expect(app.session.sync.missingFromThread(PULL)).toEqual(["reviews"]);
});
