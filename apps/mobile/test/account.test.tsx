import { draftsOf } from "@issue-client/core/drafts/drafts";
import { faults$, logFault } from "@issue-client/core/faults";
import { act, cleanup, fireEvent, screen } from "@testing-library/react-native";
import * as Clipboard from "expo-clipboard";
import * as Linking from "expo-linking";

import { launch, renderApp, signIn } from "./support/app";

const world = { repos: [{ name: "acme/tool", private: true, issues: 2 }] };
const TARGET = { repoId: 1, issueNumber: 1 };
const press = async (name) => fireEvent.press(await screen.findByRole("button", { name }));

test("Sign in again replaces the session, and keeps drafts", async () => {
  const { client, session, github } = await launch(world, "/settings");
  await act(() => draftsOf(session).edit(TARGET, { body: "Unsent" }));
  await press(/^Sign in again/);
  await press("Sign in");
  await screen.findByTestId("user-code");
  github.approve();
  await screen.findByText(`Signed in as ${github.viewer}`);
  expect(screen.queryByTestId("user-code")).toBeNull();
  expect(client.session()).not.toBe(session);
  expect(draftsOf(client.session()).get(TARGET).body).toBe("Unsent");
});

test("an expired account's data can be removed from Sign-in", async () => {
  const { client, session, github } = await signIn(world);
  github.revokeTokens();
  await session.sync.run();
  await renderApp();
  await screen.findByText(/Please sign in again/);
  await press(`Remove ${github.viewer}’s data`);
  await press("Remove");
  await screen.findByText("Removed");
  expect(client.storedAccounts$.peek()).toEqual([]);
  expect(screen.queryByText(/still on this device/)).toBeNull();
});

test("a sign-out that GitHub missed says so, and links to where it can be revoked", async () => {
  const { session, github } = await launch(world, "/settings");
  github.fail({ match: "access_token", status: 404 });
  await press("Sign out");
  await press("Sign out");
  await press(/GitHub could not be told/);
  expect(Linking.openURL).toHaveBeenCalledWith(session.account.accessUrl);
});

test("Clear cache warns while sync is paused", async () => {
  const { session, github } = await signIn(world);
  github.setQuota(0);
  await session.sync.run();
  await renderApp("/settings");
  await press("Clear cache");
  expect(screen.getByText(/Sync paused until .*nothing to read/)).toBeOnTheScreen();
});

test("Settings copies the fault log, which outlives a restart and quotes no text", async () => {
  const copy = jest.spyOn(Clipboard, "setStringAsync").mockResolvedValue(true);
  await launch(world, "/settings");
  await screen.findByText("Copy the fault log");
  await act(() => logFault("merging", new TypeError("private words")));
  await cleanup();
  faults$.set([]);

  await renderApp("/settings");
  await press(/^Copy the fault log/);
  expect(copy).toHaveBeenLastCalledWith(expect.stringContaining("merging: TypeError"));
  expect(copy.mock.lastCall[0]).not.toContain("private words");
});
