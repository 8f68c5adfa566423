import NetInfo from "@react-native-community/netinfo";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Directory, File, Paths } from "expo-file-system";

import * as folders from "@/lib/storage/picture-folder";

import { launch, layOutLists } from "./support/app";
import { setAppState } from "./support/device";

const { destroyPictureFolders, pictureFolder } = folders;
const WORLD = {
  repos: [
    {
      name: "acme/tool",
      issues: [{ body: "Look:\n\n![](https://user-images.githubusercontent.com/a)" }],
    },
  ],
};
const root = new Directory(Paths.cache, "pictures");
const files = () => (root.exists ? root.list().flatMap((folder) => folder.list()) : []);
function announce(type, isConnectionExpensive) {
  const state = { type, isConnected: true, details: { isConnectionExpensive } };
  for (const [listener] of NetInfo.addEventListener.mock.calls) listener(state);
}
const connect = (type, isConnectionExpensive) =>
  act(async () => announce(type, isConnectionExpensive));
/** Android sends no event for this, and tells only when it is asked. */
const switchMetering = (isMetered) =>
  NetInfo.refresh.mockImplementation(async () => announce("wifi", isMetered));

beforeEach(() => {
  NetInfo.addEventListener.mockClear();
  NetInfo.refresh.mockImplementation(async () => {});
  global.fetch = jest.fn(async (_, { signal }) => {
    if (signal.aborted) throw new Error("The operation was aborted.");
    return {
      ok: true,
      status: 200,
      headers: new Map([["content-type", "image/png"]]),
      arrayBuffer: async () => new ArrayBuffer(150_000),
    };
  });
});

test("images wait for an unmetered connection, and go with the switch", async () => {
  await launch(WORLD, "/settings");
  await connect("cellular", true);
  await connect("wifi", true);
  await screen.findByText(/^Waiting for Wi-Fi/);
  expect(fetch).not.toHaveBeenCalled();

  await connect("wifi", false);
  await screen.findByText("0.2 MB of 200 MB · 1 image");
  expect(files()).toHaveLength(1);

  await fireEvent.press(screen.getByRole("switch", { checked: true }));
  await screen.findByText("0 MB of 200 MB · 0 images");
  expect(files()).toEqual([]);
});

test("images follow a Wi-Fi network that turns metered, and back, with no event", async () => {
  await launch(WORLD, "/settings");
  switchMetering(true);
  await connect("wifi", false);
  await waitFor(() => expect(fetch).toHaveBeenCalled());
  await screen.findByText(/^Waiting for Wi-Fi/);
  expect(files()).toEqual([]);

  await setAppState("background");
  switchMetering(false);
  await setAppState("active");
  await screen.findByText("0.2 MB of 200 MB · 1 image");
});

test.each(["clearCache", "signOut"])("%s wipes them, and a late one is not kept", async (wipe) => {
  const { client } = await launch(WORLD, "/settings");
  await connect("wifi", false);
  await screen.findByText("Up to date.");
  const folder = pictureFolder(root.list()[0].name);
  expect(await folder.list()).toMatchObject([{ bytes: 150_000 }]);

  await screen.unmount();
  await client[wipe]();
  await expect(folder.write("late", new ArrayBuffer(1), "image/png")).rejects.toThrow("wiped");
  expect(files()).toEqual([]);
});

test("a thread asks for no image before the folder says what it holds", async () => {
  let finishListing;
  const listing = new Promise((resolve) => (finishListing = resolve));
  jest.spyOn(folders, "pictureFolder").mockReturnValueOnce({ list: () => listing });
  await launch(WORLD, "/issue/acme/tool/1");
  await screen.findByTestId("thread");
  await layOutLists();
  await screen.findByText("Look:");
  expect(screen.queryByRole("button", { name: "Image" })).toBeNull();

  await act(async () => finishListing([]));
  expect(await screen.findByRole("button", { name: "Image" })).toBeTruthy();
});

describe("a folder", () => {
  const write = (folder) => folder.write("a", new ArrayBuffer(10), "image/png");
  afterEach(() => {
    jest.restoreAllMocks();
    return destroyPictureFolders("cut");
  });

  test("keeps nothing of a write that was cut short", async () => {
    jest.spyOn(File.prototype, "write").mockImplementationOnce(async function () {
      this.writeSync(new ArrayBuffer(5));
      throw new Error("Killed");
    });
    await expect(write(pictureFolder("cut"))).rejects.toThrow("Killed");
    const relaunched = pictureFolder("cut");
    expect([await relaunched.list(), files()]).toEqual([[], []]);
    expect([await write(relaunched)]).toEqual(await relaunched.list());
  });

  test("leaves the last of the disk to drafts and sync", async () => {
    jest.spyOn(Paths, "availableDiskSpace", "get").mockReturnValue(50_000_000);
    await expect(write(pictureFolder("cut"))).rejects.toThrow("out of storage");
  });
});
