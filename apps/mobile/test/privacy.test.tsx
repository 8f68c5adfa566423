import { draftsOf } from "@issue-client/core/drafts/drafts";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Image } from "expo-image";
import { disk } from "react-native-mmkv";

import { secrets } from "@/lib/secrets";

import { connect, renderApp, signIn } from "./support/app";

jest.mock("react-native-mmkv", () => require("./support/mmkv"));

const issues = [{ title: "Crash on launch", comments: ["A kumquat did it"] }];
const world = { repos: [{ name: "acme/tool", private: true, issues }] };
const PRIVATE = /Crash on launch|kumquat|Unsent words|acme\/|demo-maintainer/;

const filesHolding = (pattern) =>
  [...disk.files].filter(([, { bytes }]) => bytes.match(pattern)).map(([id]) => id);
const imageClears = () =>
  [Image.clearMemoryCache, Image.clearDiskCache].map((clear) => clear.mock.calls.length);

beforeEach(() => {
  jest.spyOn(Image, "clearMemoryCache").mockReset().mockResolvedValue(true);
  jest.spyOn(Image, "clearDiskCache").mockReset().mockResolvedValue(true);
});

afterEach(() => {
  disk.full = false;
});

async function inUse(url = "/settings") {
  const app = await signIn(world);
  draftsOf(app.session).edit({ repoId: 1, issueNumber: 1 }, { body: "Unsent words" });
  await renderApp(url);
  return app;
}

async function signOut() {
  await fireEvent.press(await screen.findByRole("button", { name: "Sign out" }));
  await fireEvent.press(screen.getByRole("button", { name: "Sign out" }));
  await screen.findByRole("button", { name: "Sign in" });
  await waitFor(() => expect(imageClears()).toEqual([1, 1]));
}

test("the tokens are in the keychain and in no MMKV file, also after a refresh", async () => {
  const { session, github } = await inUse("/issue/acme/tool/1");
  const grants = [JSON.parse(await secrets.read()).grant];
  await screen.findByTestId("thread");
  github.expireTokens();
  await session.sync.run();
  grants.push(JSON.parse(await secrets.read()).grant);

  const tokens = grants.flatMap(({ token, refreshToken }) => [token, refreshToken]);
  expect(new Set(tokens).size).toBe(4);
  expect(filesHolding("kumquat")).not.toEqual([]);
  expect(tokens.flatMap(filesHolding)).toEqual([]);
});

describe("signing out", () => {
  test("leaves no byte of the account in a file, no token and no image", async () => {
    await inUse();
    expect(filesHolding(PRIVATE).length).toBeGreaterThan(3);
    await signOut();
    expect([filesHolding(PRIVATE), await secrets.read()]).toEqual([[], null]);
  });

  test("in the middle of a sync stores nothing of the replies that follow", async () => {
    const { session, github } = await inUse();
    await session.sync.run();
    github.addComment(1, 1, "Another kumquat");
    const [asked, answer] = [Promise.withResolvers(), Promise.withResolvers()];
    github.before({ match: "/issues", times: 1 }, () => (asked.resolve(), answer.promise));
    const syncing = session.sync.run();
    await asked.promise;
    await signOut();
    answer.resolve();
    await syncing;
    expect([filesHolding(PRIVATE), await secrets.read()]).toEqual([[], null]);
  });

  test("with a keychain that fails says so, and wipes the files and images", async () => {
    await inUse();
    jest.spyOn(secrets, "clear").mockRejectedValueOnce(new Error("The keychain is locked"));
    await signOut();
    expect(await screen.findByText("The keychain is locked")).toBeOnTheScreen();
    expect(filesHolding(PRIVATE)).toEqual([]);
  });

  test("with a file that fails wipes all else, and the next launch finishes", async () => {
    await inUse();
    const [id] = filesHolding("Unsent words");
    disk.files.get(id).fault = new Error("I/O error");
    await signOut();
    expect(await screen.findByText("I/O error")).toBeOnTheScreen();
    expect(filesHolding(/Crash on launch|kumquat|Unsent words/)).toEqual([id]);
    expect(await secrets.read()).toBeNull();

    disk.files.get(id).fault = undefined;
    await screen.unmount();
    connect(world);
    await renderApp();
    await waitFor(() => expect([filesHolding(PRIVATE), imageClears()]).toEqual([[], [2, 2]]));
  });
});

test("a full disk is named above the list, and Retry goes on once there is room", async () => {
  const { session, github } = await inUse("/");
  await screen.findByText("1 result");
  await session.sync.run();
  github.createIssue(1, { title: "Brand new" });
  disk.full = true;
  await fireEvent.press(screen.getByRole("button", { name: "Sync now" }));
  const notice = await screen.findByRole("button", { name: /out of storage.*Retry/ });

  disk.full = false;
  await fireEvent.press(notice);
  expect(await screen.findByText("2 results")).toBeOnTheScreen();
  expect(draftsOf(session).list()).toMatchObject([{ body: "Unsent words" }]);
});
