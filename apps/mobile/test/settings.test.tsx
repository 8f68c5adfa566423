import { draftsOf } from "@issue-client/core/drafts/drafts";
import { fireEvent, screen } from "@testing-library/react-native";
import * as Linking from "expo-linking";

import { launch, layOutLists, renderApp, signIn } from "./support/app";
import { setConnected } from "./support/device";

const world = { repos: [{ name: "acme/tool", private: true, issues: 2 }] };

test("Settings sets the interval, and names unsent drafts before it signs out", async () => {
  const { session } = await signIn(world);
  draftsOf(session).edit({ repoId: 1, issueNumber: null }, { title: "Unsent" });
  await renderApp("/settings");
  await fireEvent.press(await screen.findByRole("radio", { name: "15 min" }));
  expect(session.settings.get().syncMinutes).toBe(15);

  await fireEvent.press(screen.getByRole("button", { name: "Sign out" }));
  expect(
    screen.getByText(/1 unsent draft will be lost.*New issue in acme\/tool/s),
  ).toBeOnTheScreen();
  await fireEvent.press(screen.getByRole("button", { name: "Sign out" }));
  expect(await screen.findByRole("button", { name: "Sign in" })).toBeOnTheScreen();
});

test("signing out offline promises no more tries than the app makes", async () => {
  await signIn(world);
  await setConnected(false);
  await renderApp("/settings");
  await fireEvent.press(await screen.findByRole("button", { name: "Sign out" }));
  expect(screen.getByText(/tries for an hour, and only while it stays open/)).toBeOnTheScreen();
});

test("Repositories counts, excludes, and links to GitHub's access page", async () => {
  const { session } = await launch(world, "/repositories");
  await screen.findByText("1 repository");
  await layOutLists();
  expect(await screen.findByText("2 open · 2 in all")).toBeOnTheScreen();
  await fireEvent.press(screen.getByRole("checkbox", { name: "Sync acme/tool", checked: true }));
  expect(session.settings.get().excludedRepoIds).toEqual([1]);

  await fireEvent.press(screen.getByRole("link", { name: "Missing a repository?" }));
  expect(Linking.openURL).toHaveBeenCalledWith(session.account.accessUrl);
});

test("the banner leads to Service Status", async () => {
  const { github } = await signIn(world);
  github.setStatus("major");
  await renderApp();
  await fireEvent.press(await screen.findByTestId("status-banner"));
  expect(await screen.findAllByText("Major outage")).toHaveLength(2);
  expect(screen.getByText(/We traced the errors/)).toBeOnTheScreen();
});

test("Service Status offers to try again when it has never reached the feed", async () => {
  const { github } = await signIn(world);
  github.setStatus("unreachable");
  await renderApp("/status");
  const again = await screen.findByRole("button", { name: "Try again" });
  github.setStatus("none");
  await fireEvent.press(again);
  expect(await screen.findByText("All Systems Operational")).toBeOnTheScreen();
});
