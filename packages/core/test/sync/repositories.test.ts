import { describe, expect, test } from "vitest";

import { DAY, HOUR, MINUTE } from "../../src/scheduling/clock";
import { DEFAULT_SORT, EVERYTHING } from "../../src/filter/filter";
import { readmeKey } from "../../src/sync/directory";
import { createHarness, syncedHarness } from "../support/harness";
import { repositories, repository } from "../support/repositories";
import { inCache, onGitHub } from "../support/truth";

const names = (app) => app.cache.repositories().map(({ fullName }) => fullName);
const exclude = ({ session: { settings } }, excludedRepoIds) =>
  settings.set({ ...settings.get(), excludedRepoIds });
const visited = (app) =>
  app.github.requests("/issues?").map(({ path }) => Number(path.split("/")[2]));
const empty = (count) => repositories(count, { issues: 0 });

describe("the repository list", () => {
  test("includes a private organisation repository that is on page 3 only", async () => {
    const app = await syncedHarness({
      repos: [...empty(205), { ...repository("zeta/secret"), private: true }],
    });
    const { id } = app.cache.repositoryNamed("zeta/secret");
    expect(names(app)).toHaveLength(206);
    expect(await inCache(app, [id])).toEqual(onGitHub(app, [id]));
  });

  test("removes nothing when page 2 times out, and include choices stand", async () => {
    const app = await syncedHarness({ repos: empty(150) });
    const { syncedAt } = app.state;
    exclude(app, [3, 140]);
    app.github.createIssue(120, { title: "Still fetched" });
    app.github.hang({ match: /user\/repos.*[?&]page=2/ });
    await app.sync();

    expect(names(app)).toHaveLength(150);
    expect(app.session.settings.get().excludedRepoIds).toEqual([3, 140]);
    expect(app.cache.row({ repoId: 120, number: 1 }).title).toBe("Still fetched");
    expect(app.state).toMatchObject({ syncedAt, error: expect.stringContaining("Could not list") });
  });

  test("removes a repository that is out of reach, with all that was stored of it", async () => {
    const app = await syncedHarness({
      repos: [
        repository("acme/kept"),
        { ...repository("acme/lost"), collaborators: ["lost-person"] },
      ],
    });
    await app.cache.documents.write([[readmeKey(2), "About acme/lost"]]);
    app.github.setRole(2, "none");
    await app.sync();
    expect(names(app)).toEqual(["acme/kept"]);
    expect(await app.cache.count(EVERYTHING)).toBe(3);
    const texts = app.device.storage.values().filter(({ value }) => typeof value === "string");
    expect(texts.filter(({ value }) => /acme\/lost|lost-person/.test(value))).toEqual([]);
  });

  test("keeps a repository that single sign-on hides, and names it", async () => {
    const app = await syncedHarness({
      repos: [repository("acme/a"), { ...repository("corp/b"), private: true }],
    });
    app.github.editRepo(2, { barrier: "sso" });
    await app.sync();
    expect(await app.cache.count(EVERYTHING)).toBe(6);
    expect(app.state.hiddenBySso).toBe(true);
    expect(app.state.failures).toEqual([
      { repoId: 2, message: expect.stringContaining("single sign-on") },
    ]);
  });

  test("keeps a repository that slips between two pages", async () => {
    const app = await syncedHarness({ repos: repositories(120, { issues: 1, comments: 0 }) });
    app.github.before({ match: /user\/repos.*[?&]page=2/, times: 1 }, () =>
      app.github.removeRepo(1),
    );
    await app.sync();
    expect(app.cache.issueCounts(101).total).toBe(1);
  });

  test("finds a repository that starts a new page", async () => {
    const app = await syncedHarness({ repos: empty(100) });
    app.github.addRepo({ name: "zeta/new" });
    await app.sync();
    expect(names(app)).toContain("zeta/new");
  });

  test("follows a rename without fetching the issues again", async () => {
    const app = await syncedHarness({ repos: [repository("acme/old", { issues: 250 })] });
    app.github.renameRepo(1, "acme/new");
    app.github.resetLog();
    await app.sync();
    expect(app.cache.row({ repoId: 1, number: 1 }).repoName).toBe("acme/new");
    expect(visited(app)).toEqual([1]);
  });
});

describe("a failing repository", () => {
  test.each([
    ["an error", (github) => github.fail({ match: "/repositories/2/" })],
    ["a 404", (github) => github.fail({ match: "/repositories/2/", status: 404 })],
    ["silence", (github) => github.hang({ match: "/repositories/2/" })],
  ])("that answers with %s is named, keeps its cursor and stops no other", async (_, fault) => {
    const app = await syncedHarness({ repos: repositories(3) });
    const checkpoint = app.cache.checkpoint(2);
    for (const repoId of [1, 2, 3]) app.github.createIssue(repoId);
    const clear = fault(app.github);
    await app.sync();

    expect([1, 2, 3].map((repoId) => app.cache.issueCounts(repoId).total)).toEqual([4, 3, 4]);
    expect(app.state.failures).toEqual([{ repoId: 2, message: expect.any(String) }]);
    expect(app.cache.checkpoint(2)).toBe(checkpoint);

    clear();
    await app.sync();
    expect(app.state.failures).toEqual([]);
    expect(await inCache(app)).toEqual(onGitHub(app));
  });

  test("keeps a first sync from counting as synced, and is tried again by itself", async () => {
    const app = createHarness({ repos: repositories(3) });
    await app.signIn();
    app.github.disconnect({ match: "/repositories/2/issues?", times: 2 });
    app.session.sync.setForeground(true);
    await app.clock.settle();
    expect(app.state).toMatchObject({ running: false, browsable: true, syncedAt: null });

    app.github.resetLog();
    await app.clock.advance(20_000);
    expect(visited(app)).toEqual([2, 2]);
    expect(app.state).toMatchObject({ failures: [], syncedAt: expect.any(Number) });
  });

  test("stops no other even when the eight most active ones always hang", async () => {
    const app = createHarness({ repos: repositories(20) });
    await app.signIn();
    app.github.hang({ match: /\/repositories\/[1-8]\// });
    app.session.sync.setForeground(true);
    await app.clock.advance(3 * MINUTE);
    expect(await app.cache.count(EVERYTHING)).toBe(12 * 3);
  });
});

describe("an excluded repository", () => {
  test("is neither searched nor synced, also after a restart, until it is included again", async () => {
    const app = await syncedHarness({ repos: repositories(2) });
    exclude(app, [2]);
    expect((await app.cache.search(EVERYTHING, DEFAULT_SORT)).length).toBe(3);

    app.github.createIssue(2);
    app.restart();
    app.github.resetLog();
    await app.sync();
    expect(visited(app)).toEqual([1]);
    expect(await app.cache.count(EVERYTHING)).toBe(3);

    exclude(app, []);
    await app.clock.settle();
    expect(visited(app)).toEqual([1, 2]);
    expect(await app.cache.count(EVERYTHING)).toBe(7);
  });

  test("is left in mid-walk, which is no failure", async () => {
    const app = createHarness({ repos: [repository("acme/a", { issues: 500, comments: 0 })] });
    await app.signIn();
    app.github.before({ match: "/issues?", skip: 1, times: 1 }, () => exclude(app, [1]));
    await app.sync();
    expect(visited(app)).toHaveLength(2);
    expect(app.state).toMatchObject({ failures: [], error: null });
  });
});

test("900 idle repositories hardly touch the quota; the active go first, the quiet hourly", async () => {
  const quiet = repositories(880, { issues: 1, age: 60 * DAY });
  const active = repositories(20, { issues: 1 }).map((repo) => ({
    ...repo,
    name: `z${repo.name}`,
  }));
  const app = await syncedHarness({ repos: [...quiet, ...active] });
  expect(app.state).toMatchObject({ done: 900, failures: [], pausedUntil: null });
  app.session.sync.setForeground(true);
  await app.sync();
  await app.clock.advance(4 * MINUTE);

  app.github.resetLog();
  await app.clock.advance(HOUR);
  const activeIds = active.map((_, index) => 881 + index);
  expect(visited(app).slice(0, 20)).toEqual(activeIds);
  expect(visited(app).filter((repoId) => repoId === 881)).toHaveLength(12);
  expect(new Set(visited(app)).size).toBe(900);
  expect(visited(app).length).toBeLessThan(12 * 20 + 1.1 * 880);
  // The ninth page is full, so only asking for it anew shows that no tenth has appeared.
  expect(app.github.quotaSpent()).toBe(12);
});
