import { describe, expect, test } from "vitest";

import { draftsOf } from "../../src/drafts/drafts";
import { ALL_SCOPES } from "../../src/filter/filter";
import { migrateUserStore } from "../../src/user/migrations";
import { openViews } from "../../src/list-criteria/views";
import { createHarness, syncedHarness } from "../support/harness";
import { repositories } from "../support/repositories";
import { inCache, onGitHub } from "../support/truth";
import sample from "./format-1.json";
import release030 from "./release-0.3.0.json";
import { SAMPLE_REPOS } from "./sample-world";
import { launchedWith } from "./samples";

const userValues = (app) =>
  app.device.storage.values().filter(({ instance }) => instance.endsWith(".user"));

test("a stored sample of format 1 opens with no network", async () => {
  const app = await launchedWith(sample);
  const { session, cache } = app;

  expect(app.state.browsable).toBe(true);
  expect(session.settings.get()).toEqual({ syncMinutes: 15, excludedRepoIds: [2] });
  expect(draftsOf(session).list()).toMatchObject([{ issueNumber: 2, body: "An unsent reply" }]);
  expect(openViews(session.userStore).saved.all()).toMatchObject([
    { name: "Triage", text: "is:open" },
  ]);
  expect(await cache.count({ kind: "text", text: "comment", scopes: ALL_SCOPES })).toBe(3);
  expect(cache.row({ repoId: 1, number: 3 })).toMatchObject({
    title: "Issue 3 of acme/r000",
    unread: true,
  });
  expect((await cache.thread({ repoId: 1, number: 1 })).comments).toMatchObject([
    { body: "Comment 1" },
  ]);
});

test("what 0.3.0 stored opens whole, with no network", async () => {
  const app = await launchedWith(release030, { repos: SAMPLE_REPOS });
  const { session, cache } = app;

  expect(session.settings.get()).toEqual({ syncMinutes: 15, excludedRepoIds: [2] });
  expect(draftsOf(session).list()).toMatchObject([{ issueNumber: 2, body: "An unsent reply" }]);
  expect(openViews(session.userStore).saved.all()).toMatchObject([{ name: "Triage" }]);
  const terms = ["std::vector", "程序崩溃", "nitpick", "off by one"];
  const counts = terms.map((text) => cache.count({ kind: "text", text, scopes: ALL_SCOPES }));
  expect(await Promise.all(counts)).toEqual([1, 1, 1, 1]);
  expect(cache.row({ repoId: 1, number: 3 }).unread).toBe(true);
  expect(await inCache(app)).toEqual(onGitHub(app));
});

test("migrations run in order, once each, and resume after a kill", () => {
  const store = createHarness().device.storage.small("user");
  const ran = [];
  const step = (format) => ({ format, name: `to ${format}`, run: () => ran.push(format) });
  const killed = { ...step(3), run: () => JSON.parse("") };
  migrateUserStore(store, [step(1)]);
  expect(() => migrateUserStore(store, [step(1), step(2), killed])).toThrow(SyntaxError);
  migrateUserStore(store, [step(1), step(2), step(3)]);
  migrateUserStore(store, [step(1)]);
  expect([ran, store.get("format")]).toEqual([[1, 2, 3], "3"]);
});

describe("without touching drafts or saved filters", () => {
  async function inUse() {
    const app = await syncedHarness({ repos: repositories(2) });
    draftsOf(app.session).edit({ repoId: 1, issueNumber: 1 }, { body: "Unsent" });
    const views = openViews(app.session.userStore);
    views.saved.save("All", views.current());
    return app;
  }

  test("any lost instance of the cache is rebuilt or fetched again", async () => {
    const instances = (await inUse()).device.storage
      .instances()
      .filter((name) => name.includes(".cache."));
    expect(instances.length).toBeGreaterThan(3);
    for (const instance of instances) {
      const app = await inUse();
      const made = userValues(app);
      app.device.storage.discard(instance);
      app.restart();
      await app.sync();
      expect([instance, await inCache(app)]).toEqual([instance, onGitHub(app)]);
      expect(userValues(app)).toEqual(made);
    }
  });

  test.each([0, 3, 40])(
    "a disk that is full after %i writes is named, and sync resumes",
    async (writes) => {
      const app = await inUse();
      const made = userValues(app);
      for (let count = 0; count < 60; count++) app.github.createIssue(1, { comments: ["Hello"] });
      app.device.storage.fillAfter(writes);
      await app.sync();
      expect(app.state).toMatchObject({
        running: false,
        error: expect.stringContaining("out of storage"),
      });

      app.device.storage.freeSpace();
      await app.sync();
      expect(app.state.error).toBeNull();
      expect(await inCache(app)).toEqual(onGitHub(app));
      expect(userValues(app)).toEqual(made);
    },
  );
});
