import { describe, expect, test } from "vitest";

import { MINUTE, SECOND } from "../../src/scheduling/clock";
import { measureFirstSync } from "../support/first-sync";
import { createHarness, syncedHarness } from "../support/harness";
import { repositories, repository } from "../support/repositories";
import { inCache, onGitHub } from "../support/truth";

const sizesOf = (requests) => requests.map(({ query }) => Number(query.per_page));

describe("a page that fails", () => {
  test.each([
    ["issues", "after="],
    ["comments", "direction=asc"],
  ])("of %s is asked for again, then halved, and nothing is skipped", async (_, match) => {
    const app = createHarness({ repos: [repository("acme/a", { issues: 250, comments: 1 })] });
    await app.signIn();
    app.github.fail({ match, status: 502, times: 3 });
    await app.sync();
    expect(sizesOf(app.github.requests(match)).slice(0, 5)).toEqual([100, 100, 50, 25, 100]);
    expect(app.state).toMatchObject({ failures: [], syncedAt: expect.any(Number) });
    expect(await inCache(app)).toEqual(onGitHub(app));
  });

  test("for good holds up no other page of its repository", async () => {
    const app = createHarness({ repos: [repository("acme/a", { issues: 450, comments: 1 })] });
    await app.signIn();
    app.github.fail({ match: "direction=asc", status: 502 });
    await app.sync();
    expect(app.cache.issueCounts(1).total).toBe(450);
    expect(app.state).toMatchObject({ failures: [{ repoId: 1 }], syncedAt: null });
  });
});

test("a sync that keeps getting further is retried without backing off", async () => {
  const app = createHarness({ repos: [repository("acme/a", { issues: 800, comments: 0 })] });
  await app.signIn();
  let calls = 0;
  app.github.disconnect({ match: ({ query }) => "after" in query && calls++ % 2 === 1 });
  app.session.sync.setForeground(true);
  await app.clock.advance(6 * 5 * SECOND);
  expect(app.cache.issueCounts(1).total).toBe(800);
});

test("an outage costs a few requests, however many repositories there are", async () => {
  const app = await syncedHarness({ repos: repositories(90, { issues: 1 }) });
  app.github.resetLog();
  app.github.fail({ status: 502 });
  await app.sync();
  expect(app.github.requests().length).toBeLessThan(60);
  expect(app.state.error).not.toBeNull();
});

test("GitHub's limit on response time is kept to, and 2% of 502s cost little", async () => {
  const repos = repositories(200, { issues: 1 });
  const good = await measureFirstSync({ repos });
  const bad = await measureFirstSync({ repos, failureRate: 0.02 });
  expect([good.refusals, bad.refusals]).toEqual([0, 0]);
  expect(bad.requests).toBeGreaterThan(good.requests);
  expect(bad.requests).toBeLessThan(1.05 * good.requests);
  expect(bad.ms).toBeLessThan(1.25 * good.ms);
});

test("a first sync leaves a fifth of the quota to taps and refreshes, and then goes on", async () => {
  const app = createHarness({ repos: [repository("acme/a", { issues: 1500, comments: 0 })] });
  await app.signIn();
  app.github.setQuota(1008, { resetIn: 30 * MINUTE });
  app.session.sync.setForeground(true);
  await app.clock.settle();
  expect(app.state).toMatchObject({ running: false, pausedUntil: app.clock.now() + 30 * MINUTE });
  const { total } = app.cache.issueCounts(1);
  expect(total).toBeLessThan(1000);

  await expect(app.session.api.issue({ repoId: 1, number: 1 })).resolves.toBeDefined();
  app.github.createIssue(1);
  await app.clock.advance(29 * MINUTE);
  expect(app.cache.issueCounts(1).total).toBe(total + 1);

  await app.clock.advance(MINUTE);
  expect(app.state).toMatchObject({ pausedUntil: null, progress: null, done: 1 });
});
