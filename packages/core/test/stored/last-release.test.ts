import { expect, test } from "vitest";

import { draftsOf } from "../../src/drafts/drafts";
import { openViews } from "../../src/list-criteria/views";
import { homeListOf } from "../../src/list-results/lists";
import { MINUTE } from "../../src/scheduling/clock";
import { flag, name, numbers, ref, text } from "../cache/fixtures";
import { discussionsInCache, discussionsOnGitHub, inCache, onGitHub } from "../support/truth";
import sample from "./release-0.2.0.json";
import { SAMPLE_REPOS } from "./sample-world";
import { deviceWith, launchedWith, OFFLINE } from "./samples";

const WORLD = { repos: SAMPLE_REPOS };
const records = sample.filter(({ key }) => /^\d+-\d+$/.test(key)).map((it) => JSON.parse(it.text));

async function expectWhole({ cache }) {
  await cache.ready;
  expect(records).toHaveLength(4);
  for (const { issue, comments, facts } of records) {
    expect(await cache.thread(issue)).toMatchObject({ issue, comments, facts, hasDetails: false });
  }
  expect(await numbers(cache, text("std::vector overflow"))).toEqual([1]);
  expect(await numbers(cache, text("can't reproduce", ["comments"]))).toEqual([1]);
  expect(await numbers(cache, name("mention", "bo"))).toEqual([1]);
  expect(await numbers(cache, flag("unread"))).toEqual([3]);
}

test("what 0.2.0 stored opens whole with no network, and its old copies are deleted", async () => {
  const app = await launchedWith(sample, WORLD);
  const { session, cache } = app;
  expect(app.state.browsable).toBe(true);
  expect(draftsOf(session).list()).toMatchObject([{ body: "An unsent reply" }]);
  expect(openViews(session.userStore).saved.all()).toMatchObject([{ name: "Triage" }]);

  await expectWhole(app);
  expect(cache.missingFactsCount()).toBe(0);
  expect(cache.digest(ref(2)).details).toBe("none");
  expect(cache.checkpoint(1)).toBe(sample.find(({ key }) => key === "checkpoint.1").text);
  await cache.settle();
  const keys = app.device.storage.values().map(({ key }) => key);
  expect(keys.filter((key) => /^[\d-]+\.[a-z]+$/.test(key))).toEqual([]);
});

test("a thread can be read, and marked read, while the cache is converted", async () => {
  const app = await deviceWith(sample, WORLD);
  let resume;
  const paused = new Promise((resolve) => (resume = resolve));
  const { storage } = app.device;
  const restarted = storage.restart();
  // Holds the conversion between the two repositories' shards.
  const bulk = (instance) => {
    const store = restarted.bulk(instance);
    return instance.endsWith("shard-58")
      ? { ...store, keys: () => paused.then(store.keys) }
      : store;
  };
  storage.restart = () => ({ ...restarted, bulk });
  app.restart(OFFLINE);
  await app.clock.settle();

  const { cache } = app;
  expect(cache.rebuilt$.peek()).toBe(0.5);
  const { feed } = homeListOf(app.session);
  feed.setAttention("top");
  await app.clock.settle();
  expect(feed.page().refs.map(feed.row)).toMatchObject(
    ["Check the size first", "Footer", "Crash in the Café"].map((title) => ({
      title,
      reactions: {},
    })),
  );
  for (const { issue, comments } of records) {
    expect(await cache.thread(issue)).toMatchObject({ issue, comments });
  }
  cache.readMarks.markRead([ref(3)]);
  resume();
  expect(await numbers(cache, flag("unread"))).toEqual([]);
});

test("a kill at any point of the conversion loses nothing", async () => {
  for (let writes = 0, killed = true; killed; writes++) {
    const app = await launchedWith(sample, WORLD);
    app.device.storage.killAfter(writes);
    await app.clock.settle();
    killed = app.device.storage.killed;
    app.restart(OFFLINE);
    await expectWhole(app);
    expect([1, 2].map(app.cache.checkpoint)).not.toContain(undefined);
  }
});

test("it gains reviews and line comments behind the scenes, and nothing old turns unread", async () => {
  const app = await deviceWith(sample, WORLD);
  app.restart();
  await app.clock.settle();
  await app.signIn();
  await app.sync();
  expect(await inCache(app)).toEqual(onGitHub(app));
  expect(await discussionsInCache(app)).toEqual(discussionsOnGitHub(app));
  expect(await numbers(app.cache, text("nitpick"))).toEqual([2]);
  expect(await numbers(app.cache, name("lastCommenter", "cy"))).toEqual([2]);
  expect(await numbers(app.cache, flag("unread"))).toEqual([3]);
});

test("a disk that fills at any point of the conversion is waited out, with no new launch", async () => {
  let waits = 0;
  for (let writes = 0; writes < 60; writes += 3) {
    const app = await launchedWith(sample, WORLD);
    app.device.storage.fillAfter(writes);
    await app.clock.advance(MINUTE);
    waits += Number(app.cache.needsRoom$.peek());
    for (const { issue, comments } of records) {
      expect(await app.cache.thread(issue)).toMatchObject({ issue, comments });
    }
    app.device.storage.freeSpace();
    await app.clock.until(expectWhole(app));
    expect(app.cache.needsRoom$.peek()).toBe(false);
  }
  expect(waits).toBeGreaterThan(0);
});

test("a conversion that waits for room does not keep the cache from closing", async () => {
  const app = await launchedWith(sample, WORLD);
  app.device.storage.fillAfter(0);
  await app.clock.settle();
  expect(app.cache.needsRoom$.peek()).toBe(true);
  await app.cache.close();
});
