import { expect, test, vi } from "vitest";

import { EVERYTHING } from "../../src/filter/filter";
import { WordIndexer } from "../../src/search-index/word-indexer";
import { cacheOf, drained, issue, numbers, open, text } from "./fixtures";

async function twoRepositories() {
  const made = await cacheOf([issue(1, { body: "out of memory" }), issue(2, { repoId: 2 })]);
  await made.cache.putCheckpoint(1, "one");
  await made.cache.putCheckpoint(2, "two");
  await made.cache.settle();
  const instanceOf = (key) => made.storage.values().find((value) => value.key === key).instance;
  return { ...made, instanceOf };
}

const checkpoints = (cache) => [cache.checkpoint(1), cache.checkpoint(2)];

test.each(["manifest", "rows-1.numbers", "words-1.numbers"])(
  "losing %s costs no download",
  async (key) => {
    const { storage, instanceOf } = await twoRepositories();
    storage.discard(instanceOf(key));
    const cache = open(storage.restart());
    expect(await numbers(cache, text("of mem"))).toEqual([1]);
    expect(checkpoints(cache)).toEqual(["one", "two"]);
  },
);

test("a rebuild tells its progress, and goes on after a kill from where it was", async () => {
  const made = await cacheOf([1, 257, 513, 769].map((number) => issue(number)));
  made.storage.discard("cache.index");
  function launch(storage, killAt) {
    const cache = open(storage);
    const shares = [];
    cache.rebuilt$.onChange(({ value }) => {
      shares.push(value);
      if (value === killAt) storage.killAfter(0);
    });
    return { storage, cache, shares };
  }

  const killed = launch(made.storage.restart(), 0.5);
  await expect(killed.cache.ready).rejects.toThrow("killed");
  const { cache, shares } = launch(killed.storage.restart());
  expect(await numbers(cache, text("issue"))).toEqual([769, 513, 257, 1]);
  expect([killed.shares, shares]).toEqual([
    [0, 0.25, 0.5, null],
    [0.5, 0.75, null],
  ]);
});

test("an index is rebuilt on a full disk too", async () => {
  const storage = (await twoRepositories()).storage.restart();
  storage.discard("cache.index");
  storage.fillAfter(0);
  expect(await numbers(open(storage), text("of mem"))).toEqual([1]);
});

test("text that failed to be indexed stays in the backlog, and is found", async () => {
  const { cache } = await twoRepositories();
  const pack = vi.spyOn(WordIndexer.prototype, "pack");
  pack.mockThrowOnce(new RangeError("Allocation failed"));
  await cache.putIssues([issue(1, { body: "segmentation fault" })]);
  for (const attempt of [1, 2]) {
    await cache.settle();
    expect(pack).toHaveBeenCalledTimes(attempt);
    expect(await numbers(cache, text("segmentation"))).toEqual([1]);
  }
});

test("an index that a power cut left behind its records is mended by the search that meets it", async () => {
  const { storage, cache } = await twoRepositories();
  const earlier = storage.values().filter(({ instance }) => instance === "cache.index");
  await cache.putIssues([issue(1, { body: "out of memory again" })]);
  const next = storage.restart();
  next.discard("cache.index");
  await next.bulk("cache.index").write(earlier.map(({ key, value }) => [key, value]));

  const relaunched = open(next);
  expect(await numbers(relaunched, text("of memory"))).toEqual([1]);
  expect(await numbers(relaunched, text("again"))).toEqual([1]);
});

test("a discarded shard is noticed at launch, and costs only its own repositories", async () => {
  const { storage, instanceOf } = await twoRepositories();
  storage.discard(instanceOf("1-1"));
  const cache = open(storage.restart());
  await drained();
  expect(await numbers(cache, EVERYTHING)).toEqual([2]);
  expect(checkpoints(cache)).toEqual([undefined, "two"]);
});

test("launches take turns at the shards of a large cache", async () => {
  const issues = Array.from({ length: 40 }, (_, shard) => issue(1 + shard * 256));
  const made = await cacheOf(issues);
  await made.cache.settle();
  let { storage } = made;
  for (const instance of storage.instances()) if (/shard/.test(instance)) storage.discard(instance);
  const left = [];
  for (let launch = 0; launch < 3; launch++) {
    const cache = open((storage = storage.restart()));
    await drained();
    left.push(cache.issueCounts(1).total);
  }
  expect(left).toEqual([24, 8, 0]);
});

test("a checkpoint that was read before a loss cannot cover it up", async () => {
  const { storage, cache, instanceOf } = await twoRepositories();
  storage.damage(instanceOf("1-1"), "1-1");
  await Promise.all([cache.putIssues([issue(1)]), cache.putCheckpoint(1, "one, and a page more")]);
  expect(cache.checkpoint(1)).toBeUndefined();
  await cache.putCheckpoint(1, "from the start");
  expect(cache.checkpoint(1)).toBe("from the start");
});

test("a segment that a kill left behind is deleted", async () => {
  const { storage } = await twoRepositories();
  await storage.bulk("cache.segments-9").write([["9.text", "stray"]]);
  open(storage.restart());
  await drained();
  expect(storage.instances()).not.toContain("cache.segments-9");
});
