import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { connect, launch, layOutLists, renderApp, signInTo } from "./support/app";

const REPO = "acme/tool";

test("a count that waits for reviews says so, with their progress", async () => {
  const issues = [{ title: "Crash" }, { isPullRequest: true, reviews: [{ body: "It may crash" }] }];
  const { github } = connect({ repos: [{ name: REPO, issues }] });
  const release = github.hang({ match: "/graphql" });
  await signInTo(github);
  await renderApp("/?q=crash");
  await screen.findByText("1 result so far");
  expect(screen.getByTestId("sync-state")).toHaveTextContent(/^Synced, reviews 0%/);
  expect(screen.getByText("Reviews and events are still syncing: 0%")).toBeOnTheScreen();
  await fireEvent.press(screen.getByRole("button", { name: "Open menu" }));
  await screen.findByText("Counts cover only what has synced.");

  await act(async () => release());
  await screen.findByText("2 results", { includeHiddenElements: true });
  expect(screen.queryByTestId("still-syncing", { includeHiddenElements: true })).toBeNull();
  expect(screen.queryByText(/Counts cover only/)).toBeNull();
  await screen.findByText(/^Synced just now/, { includeHiddenElements: true });
});

test("a repository whose reviews have not arrived is not called synced without a word", async () => {
  const { github } = connect({
    repos: [{ name: REPO, issues: [{ isPullRequest: true }] }],
  });
  const release = github.hang({ match: "/graphql" });
  await signInTo(github);
  await renderApp("/repositories");
  await screen.findByText("1 repository");
  await layOutLists();
  await screen.findByText("Synced in part just now");

  await act(async () => release());
  expect(await screen.findByText("Synced just now")).toBeOnTheScreen();
});

test("a pasted milestone that sync has not stored is fetched, or said to be missing", async () => {
  const { github, session } = await launch({ repos: [{ name: REPO, issues: 2 }] });
  await screen.findByText("2 results");
  // Sync has the repository's milestones for today, so it will not look again.
  await session.directory.freshen(1);
  github.editIssue(REPO, 2, { milestone: "3.2" });
  await act(() => session.sync.run());
  expect(session.directory.milestones(1)).toEqual([]);
  const paste = (number) =>
    act(async () =>
      router.navigate({ pathname: "/", params: { q: `github.com/${REPO}/milestone/${number}` } }),
    );

  await paste(1);
  await screen.findByText("1 result");
  await screen.findByRole("button", { name: "Milestone: 3.2" });

  await paste(7);
  await screen.findByText(/Milestone 7 of acme\/tool is not synced yet, or does not exist/);
});
