import { MINUTE, systemClock } from "@issue-client/core/scheduling/clock";
import { draftsOf } from "@issue-client/core/drafts/drafts";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Platform, RefreshControl } from "react-native";

import { secrets } from "@/lib/secrets";

import { launch, layOutLists, renderApp, signIn, startClient } from "./support/app";
import { setAppState, setConnected } from "./support/device";

const issues = [{ title: "Crash on launch", comments: ["A kumquat did it"] }];
const world = { repos: [{ name: "acme/tool", private: true, issues }] };

const realNow = Date.now;
const skipAhead = (ms) => (Date.now = () => realNow() + ms);
afterEach(() => void (Date.now = realNow));

async function openList() {
  const app = await launch(world);
  await screen.findByTestId("issue-list");
  await layOutLists();
  await screen.findByText("Crash on launch");
  await act(() => app.session.sync.run());
  return app;
}

async function expectRow(title) {
  await waitFor(async () => {
    await layOutLists();
    expect(screen.getByText(title)).toBeOnTheScreen();
  });
}

test("a cold start offline shows the list, a thread and its draft, and syncs once online", async () => {
  const { session, github } = await signIn(world);
  draftsOf(session).edit({ repoId: 1, issueNumber: 1 }, { body: "Unsent words" });
  await renderApp();
  await setAppState("background");
  await screen.unmount();
  await session.cache.close();
  await setConnected(false);
  github.createIssue(1, { title: "Brand new" });
  const keychain = jest.spyOn(secrets, "read");

  await setAppState("active");
  // As on a slow phone, the list is laid out before the first search has answered.
  const turn = Promise.withResolvers();
  const slowness = jest.spyOn(systemClock, "yield").mockReturnValue(turn.promise);
  const relaunched = startClient().session();
  await renderApp();
  await screen.findByTestId("issue-list");
  await layOutLists();
  slowness.mockRestore();
  await act(async () => turn.resolve());
  await expectRow("Crash on launch");
  expect(await screen.findByText(/^Offline/)).toBeOnTheScreen();
  expect(draftsOf(relaunched).list()).toMatchObject([{ body: "Unsent words" }]);

  await fireEvent.press(screen.getByText("Crash on launch"));
  await screen.findByTestId("thread");
  await layOutLists();
  expect(await screen.findByTestId("comment")).toHaveTextContent(/A kumquat did it/);
  await fireEvent.press(screen.getByRole("button", { name: "Back" }));

  skipAhead(6 * MINUTE);
  await setConnected(true);
  await expectRow("Brand new");
  expect(keychain).toHaveBeenCalled();
});

test("a return from the background syncs if that is due, and not before", async () => {
  const { github, session } = await openList();
  const asked = github.requests("/issues").length;
  await setAppState("background");
  await setAppState("active");
  expect(session.sync.state$.peek().running).toBe(false);

  await setAppState("background");
  github.createIssue(1, { title: "Brand new" });
  skipAhead(6 * MINUTE);
  await setConnected(false);
  await setConnected(true);
  expect(github.requests("/issues")).toHaveLength(asked);

  await setAppState("active");
  await expectRow("Brand new");
});

test.each([
  ["the list", "/", "issue-list"],
  ["a thread", "/issue/acme/tool/1", "thread"],
])("pulling %s down spins, visibly, until GitHub has answered", async (_, url, testID) => {
  const { github, session } = await launch(world, url);
  await screen.findByTestId(testID);
  await layOutLists();
  await act(() => session.sync.run());
  const props = () => RefreshControl.latestRef.props;
  const colour = Platform.select({ ios: "tintColor", android: "progressBackgroundColor" });
  expect(props()[colour]).toMatch(/^#/);

  const answer = Promise.withResolvers();
  github.before({ match: "/issues" }, () => answer.promise);
  await act(async () => props().onRefresh());
  expect(props().refreshing).toBe(true);
  answer.resolve();
  await waitFor(() => expect(props().refreshing).toBe(false));
});
