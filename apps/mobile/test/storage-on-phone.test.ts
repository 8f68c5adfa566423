import { openCache } from "@issue-client/core/cache/open-cache";
import { disk } from "react-native-mmkv";

import { deviceClock } from "@/lib/device-clock";
import { deviceStorage } from "@/lib/storage/device-storage";

import { issue, repository } from "../../../packages/core/test/cache/fixtures";

jest.mock("react-native-mmkv", () => require("./support/mmkv"));

afterEach(() => jest.restoreAllMocks());

const filesOf = (prefix) => [...disk.files].filter(([id]) => id.startsWith(prefix));

test("a pause waits for no timer, and so for no frame", async () => {
  const timer = jest.spyOn(globalThis, "setTimeout");
  await deviceClock.yield();
  expect(timer).not.toHaveBeenCalled();
});

test("at rest, the cache's files take at most twice what they hold", async () => {
  const cache = openCache({
    storage: deviceStorage,
    prefix: "a.",
    userStore: deviceStorage.small("user"),
    viewerLogin: "me",
    clock: deviceClock,
  });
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
