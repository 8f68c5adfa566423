import { viewOfScope } from "@issue-client/core/list-criteria/list-view";
import { viewsOf } from "@issue-client/core/list-criteria/views";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { connect, launch, layOutLists, renderApp, signIn } from "./support/app";

const REPO = "acme/tool";
const button = (name) => screen.findByRole("button", { name });
const press = async (name, role = "button") =>
  fireEvent.press(await screen.findByRole(role, { name }));

async function openList(world, url) {
  const app = await launch(world, url);
  await screen.findByText(/^\d+ results?$/);
  await layOutLists();
  return app;
}

test("a pull request shows its checks and review, and a row the value that it is sorted by", async () => {
  const facts = { checkStatus: "failure", review: "approved" };
  const issues = [
    { title: "Faster", isPullRequest: true, facts, reactions: { "+1": 1200, eyes: 3 } },
  ];
  await openList({ repos: [{ name: REPO, issues }] }, "/?q=sort:reactions");
  await button(/^Faster .* Checks failed Approved Reactions: 1,203$/);
  for (const [sort, value] of [
    ["reactions-+1", /👍: 1,200$/],
    ["created", /Opened .*$/],
    ["comments", /0 comments$/],
  ]) {
    await fireEvent.changeText(screen.getByTestId("search-input"), `sort:${sort}`);
    expect(await button(value)).toBeOnTheScreen();
  }
});

test("a swipe and Mark all can each be undone", async () => {
  const { session } = await openList({ repos: [{ name: REPO, issues: 2 }] });
  const unread = () => [1, 2].filter((number) => session.cache.row({ repoId: 1, number }).unread);
  const swipe = () =>
    act(async () =>
      fireGestureHandler(getByGestureTestId("swipe-2"), [
        { state: State.ACTIVE, translationX: -20 },
        { translationX: -120 },
        { state: State.END, translationX: -120 },
      ]),
    );
  await swipe();
  await press("Undo");
  expect(unread()).toEqual([]);

  await swipe();
  await screen.findByText("Marked unread");
  await press("List actions");
  await press(/^Mark all as read/);
  await screen.findByText("Marked 1 item as read");
  expect(unread()).toEqual([]);
  await press("Undo");
  await waitFor(() => expect(unread()).toEqual([2]));
});

test("a milestone is one tap away, with its progress and due date", async () => {
  const milestones = [{ title: "3.2", dueOn: "2099-03-05T08:00:00Z" }];
  const issues = [{ milestone: "3.2" }, { milestone: "3.2", state: "closed" }, {}];
  await openList({ repos: [{ name: REPO, milestones, issues }] });
  await press("Milestone");
  await press(/^3\.2 2 items 1 of 2 closed Due 5 Mar 2099/, "checkbox");
  await press("1 open", "checkbox");
  expect(await screen.findByText("1 result")).toBeOnTheScreen();
  await button("Milestone: 3.2");
  expect(await screen.findByText("1 of 2 closed")).toBeOnTheScreen();

  await act(async () =>
    router.navigate({ pathname: "/", params: { q: `github.com/${REPO}/milestone/1?closed=1` } }),
  );
  await screen.findByRole("checkbox", { name: "1 closed", checked: true });
  await press("Milestone: 3.2");
  await screen.findByRole("checkbox", { name: /^3\.2 1 item/, checked: true });
});

test("a view shows its query, which can be changed", async () => {
  const { session } = await openList({ repos: [{ name: REPO, issues: 1 }] });
  await act(async () => viewsOf(session).showScope("reply"));
  await screen.findByText("Nobody waits for your reply");
  await press(/^Edit this view's query/);
  expect(screen.getByTestId("search-input")).toHaveDisplayValue(
    "involves:@me -last-speaker:@me,@bot",
  );
});

test("a saved filter is listed with the sort that applies, and with a name that is gone", async () => {
  const { session } = await signIn({ repos: [{ name: REPO, issues: 1 }] });
  const root = { op: "and", items: [{ field: "label", operator: "is", value: "defect" }] };
  viewsOf(session).saved.save("Loud", {
    ...viewOfScope("all"),
    root,
    text: "crash sort:comments-desc",
  });
  await renderApp("/saved-filters");
  await press(/^Loud.* · Most comments\s+Nothing cached has the label “defect”/);
  await screen.findByRole("heading", { name: "Loud" });
  await fireEvent.changeText(screen.getByTestId("search-input"), "freeze");
  expect(await screen.findByRole("heading", { name: "Loud (edited)" })).toBeOnTheScreen();
});

test("the drawer folds quiet repositories, and still finds them", async () => {
  const old = (year) => [{ createdAt: `${year}-01-01T00:00:00Z` }];
  const repos = [2011, 2016, 2015, 2014, 2013, 2012].map((year) => ({
    name: `acme/y${year}`,
    issues: old(year),
  }));
  await openList({ repos: [...repos, { name: "acme/empty", issues: [] }] });
  await press("Open menu");
  await screen.findByTestId("drawer");
  await layOutLists();
  await button("2 quiet or empty");
  expect(screen.getByTestId("drawer")).toHaveTextContent(
    /y2016.*y2012.*2 quiet or emptyD?Settings/,
  );
  await press("2 quiet or empty");
  await button("acme/y2011 1 item");
  await press("2 quiet or empty");
  await fireEvent.changeText(screen.getByLabelText("Find a view or repository"), "empty");
  expect(await button("acme/empty 0 items")).toBeOnTheScreen();
});

test("a count says that it is partial until what it reads is synced", async () => {
  const issues = [{ title: "Crash" }, { comments: ["A crash here too"] }];
  const { client, github } = connect({ repos: [{ name: REPO, issues }] });
  const recover = github.fail({ match: "/comments", status: 403, times: Infinity });
  client.signIn$.onChange(({ value }) => value.step === "waiting" && github.approve());
  await client.signIn();
  await client.session().sync.run();
  await renderApp("/?q=crash");
  await screen.findByText("1 result so far");
  await fireEvent.changeText(screen.getByTestId("search-input"), "crash in:title");
  await screen.findByText("1 result");

  await fireEvent.changeText(screen.getByTestId("search-input"), "crash");
  recover();
  await press("Sync now");
  expect(await screen.findByText("2 results")).toBeOnTheScreen();
});
