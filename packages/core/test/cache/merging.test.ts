import { expect, test } from "vitest";

import { createMemoryStorage } from "../../src/storage/memory-storage";
import { cacheOf, drained, issue, numbers, open, repository } from "./fixtures";

const range = (count, first = 1) => Array.from({ length: count }, (_, at) => first + at);

test("values that differ only in a line break are all found after a merge", async () => {
  const withValue = (number, value) => issue(number, { fields: [{ name: "Notes", value }] });
  const { cache } = await cacheOf([withValue(1, "a b"), withValue(2, "a\nb"), withValue(3, "a b")]);
  const filter = { kind: "field", field: "Notes", value: "a b" };
  expect(await numbers(cache, filter)).toEqual([3, 2, 1]);
  for (const number of range(3, 4)) await cache.putIssues([issue(number)]);
  await cache.settle();
  expect(await numbers(cache, filter)).toEqual([3, 2, 1]);
});

test("a removed repository leaves the index even if the cache closes before the next merge", async () => {
  const secret = issue(1, { repoId: 2, title: "Confidential" });
  const { cache, storage } = await cacheOf([secret, ...range(20).map((number) => issue(number))]);
  await cache.settle();
  await cache.removeRepository(2);
  await cache.close();

  const relaunched = storage.restart();
  await open(relaunched).putIssues([issue(21)]);
  await drained();
  const holders = relaunched.values().filter(({ value }) => /confidential/i.test(String(value)));
  expect(holders.map(({ key }) => key)).toEqual([]);
});

test("merges go on after one read of the pair filters has failed", async () => {
  const memory = createMemoryStorage();
  let failures = 1;
  const bulk = (name) => ({
    ...memory.bulk(name),
    read: (keys) =>
      keys[0]?.includes(".pairs") && failures-- > 0
        ? Promise.reject(new Error("The read failed."))
        : memory.bulk(name).read(keys),
  });
  const cache = open({ ...memory, bulk });
  await cache.putRepositories([repository(1)]);
  for (const number of range(40)) {
    await cache.putIssues([issue(number)]);
    await cache.settle();
  }
  expect(failures).toBeLessThan(0);
  expect(memory.values().filter(({ key }) => key.endsWith(".numbers")).length).toBeLessThan(5);
});

test("writes that wait together make one commit, but never pass a removal between them", async () => {
  const { cache, storage } = await cacheOf([]);
  await drained();
  const before = storage.writeCount;
  await Promise.all(range(20).map((number) => cache.putIssues([issue(number)])));
  expect(storage.writeCount - before).toBeLessThan(20 * 3);

  await Promise.all([
    cache.putIssues([issue(21), issue(22)]),
    cache.removeIssues([issue(21), issue(22)]),
    cache.putIssues([issue(22)]),
  ]);
  expect([cache.row(issue(21)), cache.row(issue(22))?.number]).toEqual([undefined, 22]);
});
