import { describe, expect, test } from "vitest";

import { DAY, HOUR, MINUTE } from "../../src/clock";
import { createHarness, syncedHarness } from "../support/harness";
import { repositories, repository } from "../support/repositories";

const logins = (people) => people.map(({ login }) => login);

describe("the directory", () => {
  const repos = [
    { ...repository("acme/a"), collaborators: ["kim"], labels: [{ name: "bug", color: "ff0000" }] },
  ];

  test("serves emoji, collaborators, labels and teams offline after a restart", async () => {
    const app = await syncedHarness({ repos, teams: ["acme/core"] });
    app.device.online = false;
    app.restart();
    const { directory } = app.session;
    await directory.freshen(1);
    await app.clock.settle();

    expect(directory.emojiUrl("smile")).toMatch(/^http/);
    expect(directory.emojiUrl("constructor")).toBeUndefined();
    expect(logins(directory.collaborators(1))).toContain("kim");
    expect(directory.labels(1)).toEqual([{ name: "bug", color: "ff0000" }]);
    expect(directory.teams()).toEqual(["acme/core"]);
  });

  test("is fetched again after a day, and announces the change", async () => {
    const app = await syncedHarness({ repos });
    const { directory } = app.session;
    app.github.editRepo(1, { collaborators: ["lee"] });
    await app.sync();
    expect(logins(directory.collaborators(1))).not.toContain("lee");

    const revision = directory.revision$.peek();
    await app.clock.advance(DAY);
    await app.sync();
    expect(logins(directory.collaborators(1))).toContain("lee");
    expect(directory.revision$.peek()).toBeGreaterThan(revision);
  });

  test("leaves quiet repositories until they are needed", async () => {
    const app = await syncedHarness({ repos: repositories(25, { age: 60 * DAY }) });
    expect(app.github.requests("/assignees")).toHaveLength(20);
    await app.session.directory.freshen(25);
    expect(app.session.directory.collaborators(25)).not.toEqual([]);
  });

  test("takes a refusal quietly, and does not ask again that day", async () => {
    const app = createHarness({ repos });
    await app.signIn();
    app.github.fail({ match: /assignees|teams/, status: 403, message: "Forbidden" });
    await app.sync();
    await app.sync();
    expect(app.github.requests(/assignees|teams/)).toHaveLength(2);
    expect(app.state).toMatchObject({ error: null, failures: [] });
  });
});

describe("facts", () => {
  const issues = Array.from({ length: 120 }, (_, index) => ({
    state: index % 4 === 0 ? "open" : "closed",
    facts: { projects: ["acme/1"] },
  }));
  const repos = [{ name: "acme/a", issues }];
  const withFacts = async (app, since = 0) =>
    (await app.cache.digests(1)).filter(({ factsAt }) => factsAt !== null && factsAt >= since);

  test("come after everything else, open items first", async () => {
    const app = createHarness({ repos });
    await app.signIn();
    const release = app.github.hang({ match: "/graphql", skip: 1 });
    await app.sync();
    expect(
      app.github
        .requests()
        .slice(-2)
        .map(({ path }) => path),
    ).toEqual(["/graphql", "/graphql"]);
    expect((await withFacts(app)).filter(({ open }) => open)).toHaveLength(30);

    release();
    await app.clock.settle();
    expect(app.cache.missingFactsCount()).toBe(0);
    expect(await app.cache.count({ kind: "has", field: "project" })).toBe(120);
  });

  test("are fetched again for what changed, and for open items after two hours", async () => {
    const app = await syncedHarness({ repos });
    await app.clock.advance(MINUTE);
    app.github.editIssue(1, 2, { title: "Changed" });
    await app.sync();
    expect((await withFacts(app, app.clock.now())).map(({ number }) => number)).toEqual([2]);

    await app.clock.advance(2 * HOUR);
    await app.sync();
    expect(await withFacts(app, app.clock.now())).toHaveLength(30);
  });

  test("stay due for an item that changed while they were being fetched", async () => {
    const app = await syncedHarness({ repos });
    const { issue } = await app.cache.thread({ repoId: 1, number: 2 });
    const entry = { ref: issue, facts: null, askedAt: issue.updatedAt };
    await app.cache.putIssues([{ ...issue, updatedAt: "2099-01-01T00:00:00Z" }]);
    await app.cache.putFacts([entry], app.clock.now());
    expect(app.cache.digest(issue).factsAt).toBeNull();
  });

  test("leave projects out when that scope was not granted", async () => {
    const app = await syncedHarness({ repos, grantedScopes: ["repo"] });
    expect(app.cache.missingFactsCount()).toBe(0);
    expect(await app.cache.count({ kind: "has", field: "project" })).toBe(0);
  });

  test("of later batches are not held up by one that fails", async () => {
    const app = createHarness({ repos });
    await app.signIn();
    app.github.fail({ match: "/graphql", status: 502, times: 1 });
    await app.sync();
    expect(app.cache.missingFactsCount()).toBe(50);
    await app.sync();
    expect(app.cache.missingFactsCount()).toBe(0);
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
