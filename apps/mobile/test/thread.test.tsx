import { act, fireEvent, screen, waitFor, within } from "@testing-library/react-native";
import { router } from "expo-router";

import { launch, layOutLists, renderApp, signIn } from "./support/app";

async function open(issue, repo = {}, query = "") {
  const issues = [
    { title: "Crash on launch", body: "It crashes.", ...issue },
    { title: "Part of it", parent: 1 },
  ];
  const app = await launch(
    { repos: [{ name: "acme/tool", issues, ...repo }] },
    `/issue/acme/tool/1${query}`,
  );
  await screen.findByTestId("thread");
  await layOutLists();
  await screen.findByTestId("issue-body");
  return app;
}

test("a thread shows all that is known of the issue", async () => {
  await open({
    state: "closed",
    stateReason: "not_planned",
    author: "kim",
    type: "Bug",
    labels: ["ui"],
    assignees: ["lee"],
    milestone: "v2",
    locked: true,
    lockReason: "too heated",
    reactions: { "+1": 12 },
    events: [
      {
        event: "renamed",
        actor: "lee",
        createdAt: "2099-01-01T00:00:00Z",
        rename: { from: "Crash", to: "Crash on launch" },
      },
    ],
    comments: [
      { body: "Me again", author: "kim", association: "MEMBER" },
      { body: "Cheap watches", hiddenReason: "spam" },
    ],
  });
  const thread = within(screen.getByTestId("thread"));
  for (const text of [
    "Crash on launch",
    "Closed as not planned",
    "Locked as too heated",
    "0 of 1 sub-issue done",
    "👍 12",
    "Author",
    "Member",
    "Me again",
  ]) {
    expect(await thread.findByText(text)).toBeOnTheScreen();
  }
  for (const name of ["Type: Bug", "Label: ui", "Milestone: v2", "Assigned to lee"]) {
    expect(thread.getByRole("link", { name })).toBeOnTheScreen();
  }

  expect(thread.getAllByTestId("event").at(-1)).toHaveTextContent(/Renamed from “Crash” by lee/);

  expect(thread.queryByText("Cheap watches")).toBeNull();
  await fireEvent.press(thread.getByRole("button", { name: /Hidden as spam/ }));
  expect(await thread.findByText("Cheap watches")).toBeOnTheScreen();
});

test("old posts show their date, a long run of labels is folded, and reopening has no reason", async () => {
  await open({
    createdAt: "2020-01-05T12:00:00Z",
    labels: ["a", "b", "c", "d", "e", "f"],
    events: [{ event: "reopened", reason: "reopened", actor: "lee" }],
  });
  expect(within(screen.getByTestId("issue-body")).getByText(/Jan.*2020/)).toBeOnTheScreen();
  expect(await screen.findByTestId("event")).toHaveTextContent(/^Reopened by lee/);
  expect(screen.getAllByRole("link", { name: /^Label/ })).toHaveLength(3);
  await fireEvent.press(screen.getByRole("button", { name: "Show 3 more labels" }));
  expect(screen.getAllByRole("link", { name: /^Label/ })).toHaveLength(6);
});

test("a linked comment is marked, and one that is gone is said to be", async () => {
  await open({ comments: [{ id: 7, body: "Here" }] }, {}, "?comment=7");
  expect(await screen.findByTestId("link-mark")).toBeOnTheScreen();
  await act(() => router.push("/issue/acme/tool/1?comment=8"));
  expect(await screen.findByText("The linked comment is gone from GitHub")).toBeOnTheScreen();
});

test("a phone's list goes to a link, to the end and to a match", async () => {
  const comments = Array.from({ length: 600 }, (_, at) => ({
    id: at + 1,
    body: `Reply ${at + 1}.`,
  }));
  await launch(
    { repos: [{ name: "acme/tool", issues: [{ comments }] }] },
    "/issue/acme/tool/1?comment=300",
  );
  await screen.findByTestId("thread");
  await layOutLists();
  expect(await screen.findByText("Reply 301.")).toBeOnTheScreen();
  expect(screen.queryByText("Reply 1.")).toBeNull();

  await fireEvent.press(await screen.findByRole("button", { name: "Jump to end" }));
  expect(await screen.findByText("Reply 599.")).toBeOnTheScreen();
  expect(await screen.findByRole("button", { name: "Jump to top" })).toBeOnTheScreen();

  await fireEvent.press(screen.getByRole("button", { name: "Find in thread" }));
  await fireEvent.changeText(screen.getByLabelText("Text to find"), "Reply 150.");
  expect(await screen.findByTestId("current-match")).toHaveTextContent("Reply 150.");
});

test("a deleted account is shown as ghost, and is not taken for the issue's author", async () => {
  await open({ author: null, comments: [{ body: "Gone too", author: null }] });
  expect(screen.getAllByRole("heading", { name: "ghost" })).toHaveLength(2);
  expect(screen.queryByText("Author")).toBeNull();
});

test("a byline's heading is not inside its link, where a screen reader would miss it", async () => {
  await open({ author: "kim" });
  const link = screen.getByRole("link", { name: "Issues by kim" });
  expect(within(link).queryByRole("heading")).toBeNull();
  expect(screen.getByRole("heading", { name: "kim" })).toBeOnTheScreen();
});

test("a short post is shown whole, however many elements it has", async () => {
  await open({ body: `a|b|c|d\n-|-|-|-\n${"x|x|x|x\n".repeat(100)}\nThe end` });
  expect(screen.getByText("The end")).toBeOnTheScreen();
});

test("pulling down fetches a new comment", async () => {
  const issues = [{ comments: ["First", "Second"] }];
  const { github, session } = await signIn({ repos: [{ name: "acme/tool", issues }] });
  const refreshThread = jest.spyOn(session.sync, "refreshThread");
  await renderApp("/issue/acme/tool/1");
  await screen.findByTestId("thread");
  await layOutLists();
  // A pull would join the refresh that opening began.
  await waitFor(() => expect(refreshThread).toHaveBeenCalled());
  await act(() => refreshThread.mock.results[0].value);
  github.addComment("acme/tool", 1, "Third");
  const [list] = screen.getByTestId("thread").queryAll((node) => node.props.refreshControl);
  list.props.refreshControl.props.onRefresh();
  await waitFor(() => expect(screen.getAllByTestId("comment")).toHaveLength(3));
});

test.each([
  [{ locked: true }, { role: "pull" }, /conversation is locked/],
  [{}, { archived: true }, /repository is archived/],
])("a thread that cannot be written to says why", async (issue, repo, reason) => {
  await open(issue, repo);
  expect(screen.getByText(reason)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Comment" })).toBeNull();
  expect(screen.queryByRole("button", { name: "Close" })).toBeNull();
});

test("find counts its matches, and the menu opens", async () => {
  await open({ comments: ["It crashes here too"] });
  await fireEvent.press(screen.getByRole("button", { name: "Find in thread" }));
  await fireEvent.changeText(screen.getByLabelText("Text to find"), "crashes");
  expect(await screen.findByText("1/2")).toBeOnTheScreen();
  await fireEvent.press(screen.getByRole("button", { name: "More actions" }));
  expect(screen.getByRole("button", { name: "Open on GitHub" })).toBeOnTheScreen();
});

test.each([
  ["/issue/other/repo/1", "Not on this device"],
  ["/issue/acme/tool/99", "GitHub shows you no such issue"],
  ["/no/such/page", "This link leads nowhere"],
])("%s says what is missing", async (url, message) => {
  await launch({ repos: [{ name: "acme/tool", issues: 1 }] }, url);
  expect(await screen.findByText(message)).toBeOnTheScreen();
});
