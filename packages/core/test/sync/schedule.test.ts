import { describe, expect, test } from "vitest";

import { HOUR, MINUTE, SECOND } from "../../src/scheduling/clock";
import { EVERYTHING } from "../../src/filter/filter";
import { createHarness, syncedHarness } from "../support/harness";
import { repositories } from "../support/repositories";
import { inCache, onGitHub } from "../support/truth";

const syncCount = (app) => app.github.requests("/user/repos").length;

async function inForeground(options = {}) {
  const app = createHarness({ repos: repositories(2), ...options });
  await app.signIn();
  app.session.sync.setForeground(true);
  await app.clock.settle();
  return app;
}

describe("a sync runs", () => {
  test.each([5, 15, 30])("at launch and every %i minutes", async (syncMinutes) => {
    const app = await inForeground();
    app.session.settings.set({ syncMinutes, excludedRepoIds: [] });
    expect(syncCount(app)).toBe(1);
    await app.clock.advance(syncMinutes * MINUTE - SECOND);
    expect(syncCount(app)).toBe(1);
    await app.clock.advance(syncMinutes * MINUTE + SECOND);
    expect(syncCount(app)).toBe(3);
  });

  test("never in the background, and on return only if one is due", async () => {
    const app = await inForeground();
    const { sync } = app.session;
    for (const [away, count] of [
      [MINUTE, 1],
      [HOUR, 2],
    ]) {
      sync.setForeground(false);
      await app.clock.advance(away);
      expect(syncCount(app)).toBe(1);
      sync.setForeground(true);
      await app.clock.settle();
      expect(syncCount(app)).toBe(count);
    }
  });

  test("once for several pulls at a time", async () => {
    const app = await inForeground();
    await Promise.all([app.session.sync.run(), app.session.sync.run()]);
    expect(syncCount(app)).toBe(2);
    expect(app.session.sync.lastSyncedAt(1)).toBe(app.clock.now());
  });

  test("not back to back, where visiting all takes longer than the interval", async () => {
    const app = await inForeground({
      repos: repositories(100, { issues: 0 }),
      latency: 5 * SECOND,
    });
    const endings = [];
    app.session.sync.state$.running.onChange(({ value }) => value || endings.push(app.clock.now()));
    await app.clock.advance(25 * MINUTE);
    expect(endings.length).toBeGreaterThanOrEqual(2);
  });

  test("on time after the device's clock was set back", async () => {
    const app = await inForeground();
    app.device.clockError = -24 * HOUR;
    await app.clock.advance(10 * MINUTE);
    expect(syncCount(app)).toBe(3);
  });
});

describe("offline", () => {
  test("the cache stays, no timed sync is tried, and reconnecting syncs", async () => {
    const app = await inForeground();
    app.setOnline(false);
    expect(app.state.offline).toBe(true);
    app.github.createIssue(1);
    app.device.urls.length = 0;
    await app.clock.advance(HOUR);
    expect(app.device.urls).toEqual([]);
    await app.sync();
    expect(app.state).toMatchObject({ offline: true, running: false, error: null, failures: [] });
    expect(await app.cache.count(EVERYTHING)).toBe(6);

    app.setOnline(true);
    await app.clock.settle();
    expect(app.state).toMatchObject({ offline: false, syncedAt: app.clock.now() });
    expect(await inCache(app)).toEqual(onGitHub(app));
  });

  test.each([
    ["the backend is unreachable", (app) => (app.device.online = false)],
    ["GitHub is unreachable", (app) => app.github.disconnect()],
    ["answers take over 15 s", (app) => app.github.configure({ latency: 16 * SECOND })],
  ])("also when %s, until a retry is answered", async (_, fault) => {
    const app = await inForeground();
    fault(app);
    await app.sync();
    expect(app.state.offline).toBe(true);
    await app.clock.advance(22 * MINUTE);

    app.device.online = true;
    app.github.clearFaults();
    app.github.configure({ latency: 0 });
    app.github.createIssue(2);
    await app.clock.advance(MINUTE + 15 * SECOND);
    expect(app.state.offline).toBe(false);
    expect(await inCache(app)).toEqual(onGitHub(app));
  });

  test("a connection lost in mid-sync ends it soon, and blames no repository", async () => {
    const app = createHarness({ repos: repositories(60) });
    await app.signIn();
    app.github.hang({ skip: 20 });
    const start = app.clock.now();
    await app.sync();
    expect(app.clock.now() - start).toBeLessThanOrEqual(MINUTE);
    expect(app.state).toMatchObject({
      offline: true,
      browsable: true,
      syncedAt: null,
      failures: [],
    });
  });

  test("a tap that got no answer does not leave the bar up", async () => {
    const app = await inForeground();
    app.github.disconnect({ times: 1 });
    await expect(app.session.api.readme(1)).rejects.toMatchObject({ code: "unreachable" });
    expect(app.state.offline).toBe(true);
    await app.clock.advance(5 * SECOND);
    expect(app.state.offline).toBe(false);
  });
});

describe("when the quota ends", () => {
  test("in the seventh of 40 repositories, six can be browsed, and a restart resumes", async () => {
    const app = createHarness({ repos: repositories(40, { issues: 150, comments: 0 }) });
    await app.signIn();
    app.github.before({ match: /\/7\/issues.*after=/, times: 1 }, () =>
      app.github.setQuota(0, { resetIn: 40 * MINUTE }),
    );
    await app.sync();
    const pausedUntil = app.clock.now() + 40 * MINUTE;

    app.restart();
    expect(app.state).toMatchObject({ browsable: true, pausedUntil, syncedAt: null });
    const six = [1, 2, 3, 4, 5, 6];
    expect(await inCache(app, six)).toEqual(onGitHub(app, six));
    app.github.resetLog();
    app.session.sync.setForeground(true);
    await app.clock.advance(40 * MINUTE - SECOND);
    expect(app.github.requests("/repos")).toEqual([]);
    expect(app.state).toMatchObject({ running: false, pausedUntil, error: null, failures: [] });

    await app.clock.advance(SECOND);
    expect(app.state).toMatchObject({ pausedUntil: null, syncedAt: pausedUntil });
    expect(await app.cache.count(EVERYTHING)).toBe(40 * 150);
    expect(app.github.requests(/\/7\/issues.*after=/)).toHaveLength(1);
    const fromScratch = app.github.requests(
      ({ path, query }) => /\/[1-7]\/issues$/.test(path) && !query.since && !query.after,
    );
    expect(fromScratch).toEqual([]);
  });

  test.each([403, 429])(
    "and GitHub says so with %i, the pause is right on a wrong clock",
    async (limitStatus) => {
      const app = await inForeground({ limitStatus });
      app.device.clockError = -3 * HOUR;
      app.github.setQuota(0, { resetIn: 10 * MINUTE });
      await app.sync();
      expect(app.state.pausedUntil).toBe(app.clock.now() - 3 * HOUR + 10 * MINUTE);
      await expect(app.session.api.readme(1)).rejects.toMatchObject({
        code: "rate_limited",
        retryAfter: 600,
      });
      await app.clock.advance(10 * MINUTE);
      expect(app.state).toMatchObject({ pausedUntil: null, syncedAt: app.session.clock.now() });
    },
  );

  test("the pause begins at the last request that was allowed", async () => {
    const app = await inForeground();
    app.github.setQuota(1);
    await app.session.api.viewer();
    expect(app.state.pausedUntil).not.toBeNull();
  });

  test("for GraphQL alone, sync goes on and the facts follow later", async () => {
    const app = createHarness({ repos: repositories(1) });
    await app.signIn();
    app.github.setQuota(0, { resource: "graphql", resetIn: 12 * MINUTE });
    app.session.sync.setForeground(true);
    await app.clock.advance(11 * MINUTE);
    expect(app.state).toMatchObject({ pausedUntil: null, error: null });
    expect([syncCount(app), app.github.requests("/graphql").length]).toEqual([3, 1]);
    await app.clock.advance(5 * MINUTE);
    expect(app.cache.missingFactsCount()).toBe(0);
  });
});

test("a secondary limit pauses for a minute, then twice as long each time", async () => {
  const app = await inForeground();
  const message = "You have exceeded a secondary rate limit.";
  app.github.fail({ match: "/user/repos", status: 403, message, times: 3 });
  app.github.resetLog();
  const start = app.clock.now();
  await app.sync();
  await app.clock.advance(8 * MINUTE);
  const minutes = app.github.requests("/user/repos").map(({ at }) => (at - start) / MINUTE);
  expect(minutes.slice(0, 4)).toEqual([0, 1, 3, 7]);
  expect(app.state.pausedUntil).toBeNull();
});

test("a large sync stays within GitHub's per-minute limit", async () => {
  const app = await syncedHarness({
    repos: repositories(850, { issues: 0 }),
    pointsPerMinute: 800,
  });
  expect(app.github.requests().filter(({ status }) => status === 403)).toEqual([]);
  expect(app.state.done).toBe(850);
});
