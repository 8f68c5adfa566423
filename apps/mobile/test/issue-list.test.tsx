import { viewOfScope } from "@issue-client/core/list-criteria/list-view";
import { viewsOf } from "@issue-client/core/list-criteria/views";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";

import { editBetween } from "@/components/issue-list/use-search-field";

import { launch, layOutLists, renderApp, signIn } from "./support/app";

const REPO = "acme/tool";
const issues = [
  { title: "Crash on launch", labels: ["bug", "ui", "p1", "ios"], assignees: ["demo-maintainer"] },
  { title: "Tidy the settings", comments: ["The kumquat switch is hard to find."] },
  { title: "Old idea", state: "closed", stateReason: "not_planned" },
  { title: "Faster export", isPullRequest: true, draft: true },
];
const world = { repos: [{ name: REPO, issues }] };

const button = (name) => screen.findByRole("button", { name });

async function openList(url) {
  const app = await launch(world, url);
  await screen.findByText(/^\d+ results?$/);
  await layOutLists();
  return app;
}

test("rows say all that they show, and a search marks its match in an excerpt", async () => {
  await openList();
  await button(
    /^Crash on launch Issue, Open Updated .* #1 by \S+ bug ui p1 ios Assigned to demo-m/,
  );
  await button(/^Old idea Issue, Closed as not planned/);
  await button(/^Faster export Pull request, Draft/);
  expect(screen.getByText("+1")).toBeOnTheScreen();

  await fireEvent.changeText(screen.getByTestId("search-input"), "KUMQUAT");
  expect(await screen.findByText("1 result")).toBeOnTheScreen();
  expect(await screen.findByTestId("match")).toHaveTextContent("kumquat");
});

test("rows tell merged from completed, colour their labels, and mark a title's match", async () => {
  const labels = [
    { name: "light", color: "a2eeef" },
    { name: "dark", color: "000000" },
  ];
  const closed = [
    { title: "Café menu", state: "closed", labels: ["light", "dark"] },
    { title: "Landed", state: "closed", isPullRequest: true, mergedAt: "2026-01-01T00:00:00Z" },
  ];
  await launch({ repos: [{ name: REPO, labels, issues: closed }] }, "/?q=cafe OR is:pr");
  await screen.findByText("2 results");
  await layOutLists();
  await button(/Issue, Closed as completed/);
  await button(/^Landed Pull request, Merged/);
  expect(screen.getByTestId("match")).toHaveTextContent("Café");
  expect(screen.getByText("light")).toHaveStyle({ color: "#a2eeef" });
  expect(screen.getByText("dark")).toHaveStyle({ color: "#b1b1b1" });
});

test("a screen reader marks a row unread with an action", async () => {
  await openList();
  const action = { nativeEvent: { actionName: "toggleRead" } };
  await fireEvent(await button(/^Old idea/), "accessibilityAction", action);
  expect((await button(/^Unread Old idea/)).props.accessibilityActions).toContainEqual({
    name: "toggleRead",
    label: "Mark as read",
  });
});

test("pulling down syncs", async () => {
  const { github, session } = await openList();
  await act(() => session.sync.run());
  github.createIssue(REPO, { title: "Brand new" });
  const [list] = screen.container.queryAll((node) => node.props.refreshControl);
  await act(async () => list.props.refreshControl.props.onRefresh());
  expect(await screen.findByText("5 results")).toBeOnTheScreen();
});

test("a rebuild of the index shows its progress, and only while it runs", async () => {
  const { session } = await openList();
  await act(async () => session.cache.rebuilt$.set(0.25));
  expect(screen.getByText(/^Rebuilding the index: 25%/)).toBeOnTheScreen();
  await act(async () => session.cache.needsRoom$.set(true));
  expect(screen.getByText(/^This device is out of storage/)).toBeOnTheScreen();
  await act(async () => session.cache.needsRoom$.set(false));
  await act(async () => session.cache.rebuilt$.set(null));
  expect(screen.queryByText(/^Rebuilding/)).toBeNull();
});

test("the same query can be asked for twice", async () => {
  await openList("/?q=label:bug");
  for (let turn = 0; turn < 2; turn++) {
    expect(await screen.findByText("1 result")).toBeOnTheScreen();
    await fireEvent.press(await button("Clear search"));
    expect(await screen.findByText("4 results")).toBeOnTheScreen();
    await act(async () => router.navigate("/?q=label:bug"));
  }
  expect(await screen.findByText("1 result")).toBeOnTheScreen();
});

test("the drawer counts its views, and shows the chosen one", async () => {
  await openList();
  await fireEvent.press(await button("Open menu"));
  await screen.findByTestId("drawer");
  await layOutLists();
  await button("acme/tool 4 items");
  await fireEvent.press(await button("Assigned to me 1 item"));
  expect(await screen.findByText("1 result")).toBeOnTheScreen();
});

test("the drawer has saved filters between views and repositories, with live counts", async () => {
  const { session } = await signIn(world);
  viewsOf(session).saved.save("Triage", { ...viewOfScope("all"), text: "is:open is:issue" });
  await renderApp();
  await fireEvent.press(await button("Open menu"));
  await screen.findByTestId("drawer");
  await layOutLists();
  await button("Triage 2 items");
  await button("acme/tool 4 items");
  expect(screen.getByTestId("drawer")).toHaveTextContent(/Created by me.*Triage.*acme\/tool/);

  await act(async () => session.cache.readMarks.markUnread([{ repoId: 1, number: 2 }]));
  await fireEvent.press(await button(/^Triage.*1 unread/));
  expect(await screen.findByText("2 results")).toBeOnTheScreen();
});

test("a repository that fails is named, and the list is not called synced", async () => {
  const { github } = await signIn({ repos: [...world.repos, { name: "acme/site", issues: 1 }] });
  github.fail({ match: "/repositories/2/issues", status: 500 });
  await renderApp();
  await fireEvent.press(await button("Sync now"));
  expect(await screen.findByText("acme/site did not sync")).toBeOnTheScreen();
  await waitFor(() =>
    expect(screen.getByTestId("sync-state")).toHaveTextContent(/^Failed: acme\/site/),
  );
});

test("a spent quota shows until when sync is paused", async () => {
  const { github } = await openList();
  github.setQuota(0);
  await fireEvent.press(await button("Sync now"));
  expect(await screen.findByText(/^Sync paused until \d\d:\d\d$/)).toBeOnTheScreen();
});

test.each([
  ["is:", "is:o", 4],
  ["is:o bug", "is:op bug", 5],
  ["is:op bug", "is:o bug", 4],
  ["al", "all", 3],
  ["crash", "", 0],
])("after %j becomes %j, the caret is at %i", (before, after, caret) => {
  expect(editBetween(before, after).caret).toBe(caret);
});
