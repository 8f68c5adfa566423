import { describe, expect, test } from "vitest";

import { DAY, HOUR, MINUTE } from "../../src/scheduling/clock";
import { viewOfScope } from "../../src/list-criteria/list-view";
import { resolveView } from "../../src/list-criteria/resolve";
import { createHarness, syncedHarness } from "../support/harness";
import { START } from "../support/manual-clock";
import { cachedThreads } from "../support/truth";

/** Collects the issue numbers of each request for details, and fails those that `fails` picks. */
function watchBatches(app, fails = (_numbers) => false) {
  const { fetch } = app.backend;
  const batches = [];
  app.device.fetch = async (url, init) => {
    if (!url.endsWith("/details")) return fetch(url, init);
    const threads = await cachedThreads(app);
    const numbers = JSON.parse(init.body).nodeIds.map(
      (id) => threads.find(({ issue }) => issue.nodeId === id).issue.number,
    );
    batches.push(numbers);
    if (fails(numbers)) app.github.fail({ match: "/graphql", status: 502, times: 1 });
    return fetch(url, init);
  };
  return batches;
}

async function searched(app, text) {
  const { filter, notice } = resolveView({ ...viewOfScope("all"), text }, app.session);
  return [await app.cache.count(filter), notice];
}

describe("details", () => {
  const issues = Array.from({ length: 120 }, (_, index) => ({
    state: index % 4 === 0 ? "open" : "closed",
    updatedAt: START - DAY + index * MINUTE,
    createdAt: START - 2 * DAY,
    facts: { projects: ["acme/1"] },
  }));
  const repos = [{ name: "acme/a", issues }];
  const withFacts = async (app) =>
    (await app.cache.digests(1)).filter(({ factsAt }) => factsAt !== null);

  test("come after everything else, open and recent items first", async () => {
    const app = createHarness({ repos });
    await app.signIn();
    const release = app.github.hang({ match: "/graphql", skip: 3 });
    await app.sync();
    expect(
      app.github
        .requests()
        .slice(-2)
        .map(({ path }) => path),
    ).toEqual(["/graphql", "/graphql"]);
    expect((await withFacts(app)).filter(({ open }) => open)).toHaveLength(30);
    const closed = (await withFacts(app)).filter(({ open }) => !open).map(({ number }) => number);
    expect([closed.length, Math.min(...closed)]).toEqual([25, 88]);

    release();
    await app.clock.settle();
    expect(app.cache.missingFactsCount()).toBe(0);
    expect(await app.cache.count({ kind: "has", field: "project" })).toBe(120);
  });

  test("are fetched again for what changed, and for open items after six hours", async () => {
    const app = await syncedHarness({ repos });
    const batches = watchBatches(app);
    await app.clock.advance(MINUTE);
    app.github.editIssue(1, 2, { title: "Changed" });
    await app.sync();
    expect(batches.splice(0)).toEqual([[2]]);

    await app.clock.advance(6 * HOUR);
    await app.sync();
    await app.sync();
    expect(batches.flat()).toHaveLength(30);
  });

  test("are still refreshed after the device's clock jumped ahead as a refresh began", async () => {
    const app = await syncedHarness({ repos });
    const ahead = { startedAt: app.clock.now() + 30 * DAY, withProjects: true, reached: null };
    app.cache.extras.set("facts.refresh", JSON.stringify(ahead));
    const batches = watchBatches(app);
    await app.clock.advance(6 * HOUR);
    await app.sync();
    expect(batches.flat()).toHaveLength(30);
  });

  test("are refreshed from where the last launch stopped, with no write unless they changed", async () => {
    const app = await syncedHarness({ repos: [{ name: "acme/a", issues: Array(120).fill({}) }] });
    const before = await app.cache.digests(1);
    await app.clock.advance(6 * HOUR);
    app.github.disconnect({ match: "/graphql", skip: 1, times: 1 });
    await app.sync();

    app.restart();
    const batches = watchBatches(app);
    await app.sync();
    expect(batches.map((numbers) => numbers[0])).toEqual([26, 51, 76, 101]);
    expect(await app.cache.digests(1)).toEqual(before);
  });

  test("that are out of date are named by a search that uses them", async () => {
    const app = await syncedHarness({ repos });
    app.github.fail({ match: "/graphql", status: 502, times: Infinity });
    await app.clock.advance(MINUTE);
    app.github.editIssue(1, 1, { state: "closed" });
    await app.sync();
    expect(await searched(app, "is:queued")).toEqual([0, expect.stringContaining("for 1 item,")]);
  });

  test("stay due for an item that changed while they were being fetched", async () => {
    const app = await syncedHarness({ repos });
    const { issue } = await app.cache.thread({ repoId: 1, number: 2 });
    const entry = { ref: issue, details: null, askedAt: issue.updatedAt };
    await app.cache.putIssues([{ ...issue, updatedAt: "2099-01-01T00:00:00Z" }]);
    await app.cache.putDetails([entry], app.clock.now());
    expect(app.cache.digest(issue).factsAt).toBeNull();
  });

  test("leave projects out until that scope is granted, and then fetch them for every item", async () => {
    const app = await syncedHarness({ repos, grantedScopes: ["repo"] });
    expect(app.cache.missingFactsCount()).toBe(0);
    expect(await searched(app, "has:project")).toEqual([0, expect.stringContaining("not granted")]);

    app.github.configure({ grantedScopes: null });
    app.github.revokeTokens();
    await app.sync();
    await app.signIn();
    expect(await searched(app, "has:project")).toEqual([0, expect.stringContaining("120 items")]);
    await app.sync();
    expect(await searched(app, "has:project")).toEqual([120, null]);
  });

  test("come in smaller batches where GitHub cannot answer large ones", async () => {
    const app = createHarness({ repos });
    await app.signIn();
    watchBatches(app, (numbers) => numbers.length > 10);
    await app.sync();
    expect(app.cache.missingFactsCount()).toBe(0);
  });

  test("remember the size that timed out, also after a restart", async () => {
    const app = createHarness({ repos, queryTimePerItem: 500 });
    await app.signIn();
    await app.sync();
    await app.clock.advance(10 * MINUTE);
    for (const { number } of app.github.issues(1))
      app.github.editIssue(1, number, { title: "New" });
    app.restart();
    await app.sync();
    await app.clock.advance(10 * MINUTE);
    expect(app.cache.missingFactsCount()).toBe(0);
    expect(app.github.requests("/graphql").filter(({ status }) => status !== 200)).toHaveLength(1);
    expect(app.state.offline).toBe(false);
  });

  test("of other items are not held up by those that always fail, also after a restart", async () => {
    const app = createHarness({ repos });
    await app.signIn();
    const failing = Array.from({ length: 12 }, (_, index) => 1 + index * 4);
    watchBatches(app, (numbers) => numbers.some((number) => failing.includes(number)));
    for (let launch = 0; launch < 4; launch++) {
      app.restart();
      await app.sync();
    }
    expect(app.cache.missingFactsCount()).toBe(12);

    failing.length = 0;
    await app.clock.advance(HOUR);
    await app.sync();
    expect(app.cache.missingFactsCount()).toBe(0);
  });

  test("that always fail are asked for ever more rarely, also after a restart, until their item changes", async () => {
    const app = createHarness({ repos: [{ name: "acme/a", issues: [{ state: "closed" }] }] });
    await app.signIn();
    const batches = watchBatches(app, () => true);
    for (let minutes = 0; minutes < 6 * 60; minutes += 5) {
      app.restart();
      await app.sync();
      await app.clock.advance(5 * MINUTE);
    }
    // After 0, 5, 10, 20, 40, 80, 160 and 320 minutes.
    expect(batches.splice(0)).toHaveLength(8);

    app.github.editIssue(1, 1, { title: "Changed" });
    await app.sync();
    expect(batches.splice(0)).toEqual([[1]]);
  });

  test("of a changed item are said to be missing for as long as GitHub fails on them", async () => {
    const app = await syncedHarness({ repos });
    app.github.fail({ match: "/graphql", status: 502, times: Infinity });
    await app.clock.advance(MINUTE);
    app.github.editIssue(1, 1, { state: "closed" });
    await app.sync();
    expect(app.session.sync.missingFrom()).toEqual(["reviews", "events"]);

    app.github.clearFaults();
    await app.sync();
    expect(app.session.sync.missingFrom()).toEqual([]);
  });

  test("cost a few requests for each sync while GraphQL is down", async () => {
    const app = createHarness({ repos });
    await app.signIn();
    const batches = watchBatches(app, () => true);
    await app.sync();
    expect(batches.map(({ length }) => length)).toEqual([25, 7, 2, 1, 1, 1, 1, 1]);
  });

  test("wait while a sync is running", async () => {
    const app = await syncedHarness({ repos, latency: 100 });
    await app.clock.advance(150);
    app.github.resetLog();
    app.github.hang({ match: "/issues?" });
    void app.session.sync.run();
    await app.clock.advance(10_000);
    expect(app.cache.missingFactsCount()).toBeGreaterThan(0);
    expect(app.github.requests("/graphql")).toEqual([]);
  });
});
