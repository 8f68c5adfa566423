import { StorageFullError } from "@issue-client/core/storage/storage";
import { deleteMMKV, disk } from "react-native-mmkv";

import { deviceStorage } from "@/lib/storage/device-storage";

jest.mock("react-native-mmkv", () => require("./support/mmkv"));

afterEach(() => {
  disk.full = false;
});

test("what the user made is salvaged from a damaged file, and the cache is discarded", async () => {
  deviceStorage.small("a.user", true).set("draft", "Unsent");
  deviceStorage.small("a.first-screen").set("rows", "[]");
  await deviceStorage.bulk("a.shard").write([["1", "Text"]]);
  const strategyOf = (id) => disk.files.get(id).config.recoveryStrategy;
  expect(["instances", "a.user", "a.first-screen", "a.shard"].map(strategyOf)).toEqual([
    "recover-on-error",
    "recover-on-error",
    "discard-on-error",
    "discard-on-error",
  ]);
});

test("a key holds text or bytes, whichever came last, until it is deleted", async () => {
  const store = deviceStorage.bulk("b.shard");
  for (const value of ["Text", Uint8Array.of(1, 2).buffer, "", undefined]) {
    await store.write([["key", value]]);
    expect(await store.read(["key", "other"])).toEqual([value, undefined]);
    expect(await store.keys()).toEqual(value === undefined ? [] : ["key"]);
  }
});

test("destroying empties its instances, which stay usable, and touches no other", async () => {
  const [user, other] = [deviceStorage.small("c.1.user"), deviceStorage.small("c.12.user")];
  for (const store of [user, other]) store.set("draft", "Unsent");
  const { mmkv } = disk.files.get("c.1.user");

  await deviceStorage.destroy("c.1.");
  expect([user.keys(), other.keys()]).toEqual([[], ["draft"]]);
  expect(disk.files.get("c.1.user").bytes).not.toContain("Unsent");
  expect(deleteMMKV).not.toHaveBeenCalled();

  user.set("draft", "Again");
  expect(mmkv.getString("draft")).toBe("Again");
  await deviceStorage.destroy("c.1.");
  expect(user.keys()).toEqual([]);
});

test("an instance that cannot be emptied stops no other, and is tried again", async () => {
  const stores = ["d.one", "d.two"].map((name) => deviceStorage.small(name));
  for (const store of stores) store.set("key", "Text");
  const file = disk.files.get("d.one");
  file.fault = new Error("I/O error");
  await expect(deviceStorage.destroy("d.")).rejects.toThrow("I/O error");
  expect(stores.map((store) => store.keys())).toEqual([["key"], []]);

  file.fault = undefined;
  await deviceStorage.destroy("d.");
  expect(stores[0].keys()).toEqual([]);
});

test("a full disk refuses writes by name, keeps the old value, and can be wiped", async () => {
  const store = deviceStorage.bulk("e.shard");
  await store.write([["key", "Old"]]);
  disk.full = true;
  await expect(store.write([["key", new ArrayBuffer(1)]])).rejects.toThrow(StorageFullError);
  expect(await store.read(["key"])).toEqual(["Old"]);
  await deviceStorage.destroy("e.");
  expect(disk.files.get("e.shard").mmkv.length).toBe(0);
});
