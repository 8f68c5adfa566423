import { saveFirstScreen } from "@issue-client/core/cache/first-screen";
import { openCache } from "@issue-client/core/cache/open-cache";
import { disk } from "react-native-mmkv";

import { deviceClock } from "@/lib/device-clock";
import { deviceStorage } from "@/lib/storage/device-storage";

import { issue, repository } from "../../../packages/core/test/cache/fixtures";

jest.mock("react-native-mmkv", () => require("./support/mmkv"));

afterEach(() => jest.restoreAllMocks());

const filesOf = (prefix) => [...disk.files].filter(([id]) => id.startsWith(prefix));

const open = (prefix) =>
  openCache({
    storage: deviceStorage,
    prefix,
    userStore: deviceStorage.small("user"),
    viewerLogin: "me",
    clock: deviceClock,
  });

test("a pause waits for no timer, and so for no frame", async () => {
  const timer = jest.spyOn(globalThis, "setTimeout");
  await deviceClock.yield();
  expect(timer).not.toHaveBeenCalled();
});

test("at rest, the cache's files take at most twice what they hold", async () => {
  const cache = open("a.");
  const words = (seed) => Array.from({ length: 400 }, (_, at) => (seed * 400 + at).toString(36));
  await cache.putRepositories([repository(1)]);
  await cache.putIssues(
    Array.from({ length: 200 }, (_, at) => issue(at + 1, { body: words(at).join(" ") })),
  );
  await cache.settle();
  await cache.close();

  const large = filesOf("a.").filter(([, { layout }]) => layout.liveBytes > 100_000);
  expect(large.map(([id]) => id.replace(/-\d+/, "")).sort()).toEqual(["a.segments", "a.shard"]);
  for (const [, { layout }] of large) expect(layout.size).toBeLessThanOrEqual(2 * layout.liveBytes);
});

test("a wipe lets other work run between its instances", async () => {
  for (const name of ["b.1", "b.2", "b.3"]) deviceStorage.small(name).set("key", "Text");
  const leftAtPauses = [];
  let now = 0;
  // Each look at the clock finds a slice used up, as erasing a large file would leave it.
  jest.spyOn(deviceClock, "now").mockImplementation(() => (now += 10));
  jest.spyOn(deviceClock, "yield").mockImplementation(async () => {
    leftAtPauses.push(filesOf("b.").filter(([, { mmkv }]) => mmkv.length > 0).length);
  });
  await deviceStorage.destroy("b.");
  expect(leftAtPauses).toEqual([3, 2, 1]);
});

describe("no file keeps the text of a repository that was removed", () => {
  const holders = (prefix) =>
    filesOf(prefix).flatMap(([id, { bytes }]) => (bytes.includes("confidential") ? id : []));

  async function filled(prefix) {
    const cache = open(prefix);
    // Repositories 1 and 65 share a shard.
    await cache.putRepositories([repository(1), { ...repository(65), fullName: "a/confidential" }]);
    await cache.putIssues([issue(1, { body: "public ".repeat(5000) })]);
    await cache.putIssues([issue(1, { repoId: 65, body: "confidential" })]);
    saveFirstScreen(cache, "all", { rows: [cache.row({ repoId: 65, number: 1 })], count: 1 });
    cache.extras.set("other", "kept");
    await cache.settle();
    expect(holders(prefix)).not.toHaveLength(0);
    return cache;
  }

  test("once the cache is at rest", async () => {
    const cache = await filled("c.");
    await cache.removeRepository(65);
    await cache.settle();
    expect(holders("c.")).toEqual([]);
    expect((await cache.thread({ repoId: 1, number: 1 })).issue.body).toHaveLength(35_000);
    await cache.close();
  });

  test("also if the app was closed before that", async () => {
    const closed = await filled("d.");
    await Promise.all([closed.removeRepository(65), closed.close()]);
    expect(holders("d.")).not.toHaveLength(0);
    const cache = open("d.");
    await cache.settle();
    expect(holders("d.")).toEqual([]);
    await cache.close();
  });
});
