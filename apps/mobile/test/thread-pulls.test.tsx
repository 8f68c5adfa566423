import { act, fireEvent, screen, waitFor, within } from "@testing-library/react-native";
import * as Linking from "expo-linking";

import { launch, layOutLists, renderApp, signIn } from "./support/app";
import { setConnected } from "./support/device";

const worldOf = (...issues) => ({ repos: [{ name: "acme/tool", issues }] });
const day = (number) => `2026-01-0${number}T00:00:00Z`;

async function shown() {
  await screen.findByTestId("thread");
  await layOutLists();
  await screen.findByTestId("issue-body");
}

const pull = {
  isPullRequest: true,
  createdAt: day(1),
  events: [1, 2, 3].map((number) => ({
    event: "committed",
    actor: "kim",
    commitId: `${number}`.repeat(40),
    createdAt: day(2),
  })),
  reviews: [
    { id: 1, state: "APPROVED", author: "ana", body: "", createdAt: day(3) },
    { id: 2, state: "CHANGES_REQUESTED", author: "bo", body: "Two things.", createdAt: day(4) },
    { id: 3, author: "ana", body: "One more thought.", createdAt: day(5) },
  ],
  conversations: [
    {
      path: "src/load.ts",
      line: 2,
      diffHunk: "@@ -1,2 +1,2 @@\n load();\n-wait();\n+poll();",
      comments: [{ body: "```suggestion\nlisten();\n```", reviewId: 2, createdAt: day(4) }],
    },
    {
      path: "src/old.ts",
      resolved: true,
      comments: [{ id: 9, body: "A typo.", reviewId: 2, createdAt: day(4) }],
    },
  ],
  facts: { headBranch: "fix", baseBranch: "main", checkStatus: "success", requestedUsers: ["cy"] },
};

test("a pull request shows where it stands, its reviews, and its conversations", async () => {
  await launch(worldOf(pull), "/issue/acme/tool/1");
  await shown();
  const standing = within(await screen.findByTestId("pull-standing"));
  for (const text of [
    "fix → main",
    "Checks passed",
    "Approved by ana",
    "Changes requested by bo",
    "Waiting for cy",
    "1 unresolved conversation",
  ]) {
    expect(await standing.findByText(text)).toBeOnTheScreen();
  }
  expect(screen.getByTestId("event")).toHaveTextContent(/^Pushed 3 commits by kim/);
  const [approval, request] = screen.getAllByTestId("review");
  expect(approval).toHaveTextContent(/Approved/);
  expect(request).toHaveTextContent(/Changes requested.*Two things/);

  expect(screen.getByTestId("commented-code")).toHaveTextContent(/load\(\);−wait\(\);\+poll\(\);/);
  expect(screen.getByTestId("line-comment")).toHaveTextContent(/−poll\(\);\+listen\(\);/);
  const folded = { name: /old\.ts.*Resolved.*A typo\./, expanded: false };
  await fireEvent.press(await screen.findByRole("button", folded));
  expect(screen.getAllByTestId("line-comment").at(-1)).toHaveTextContent(/A typo\./);
});

test("a suggestion drops the indentation that all its lines share, and Find still marks it", async () => {
  const body = "```suggestion\n        if (ready)\n          listen();\n```";
  const conversations = [{ line: 1, diffHunk: "@@ -1 +1 @@\n+        poll();", comments: [body] }];
  await launch(worldOf({ ...pull, conversations }), "/issue/acme/tool/1?terms=listen");
  await shown();
  const comment = within(await screen.findByTestId("line-comment"));
  const asWritten = { normalizer: (text) => text };
  expect(comment.getByTestId("removed-lines")).toHaveTextContent("−poll();", asWritten);
  expect(comment.getByTestId("added-lines")).toHaveTextContent(
    /\+if \(ready\)\n {2}listen/,
    asWritten,
  );
  expect(await comment.findByText("listen")).toBeOnTheScreen();
});

test("a link opens the folded conversation that holds its comment", async () => {
  await launch(worldOf(pull), "/issue/acme/tool/1?post=discussion_r9");
  await shown();
  expect(await screen.findByText("A typo.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: /old\.ts/, expanded: true })).toBeOnTheScreen();
  expect(screen.getByTestId("link-mark")).toBeOnTheScreen();
});

test("a pull request counts comments as the list does, and names what it has besides", async () => {
  await launch(worldOf({ ...pull, comments: ["Thanks."] }), "/issue/acme/tool/1");
  await shown();
  expect(await screen.findByText("1 comment · 3 reviews · 2 on code")).toBeOnTheScreen();
});

test("Find marks a file's name, which opens its conversation, and the code above a comment", async () => {
  await launch(worldOf(pull), "/issue/acme/tool/1");
  await shown();
  await screen.findByRole("button", { name: /old\.ts/, expanded: false });
  await fireEvent.press(screen.getByRole("button", { name: "Find in thread" }));
  const find = (text) => fireEvent.changeText(screen.getByLabelText("Text to find"), text);

  await find("src/old");
  const head = await screen.findByRole("button", { name: /old\.ts/, expanded: true });
  expect(within(head).getAllByTestId("current-match")).not.toEqual([]);

  await find("wait()");
  await waitFor(() => expect(screen.getByTestId("current-match")).toHaveTextContent("wait()"));
});

test("Find goes to its first match also when that arrives later", async () => {
  const { github, session } = await launch(worldOf(pull), "/issue/acme/tool/1?terms=quasar");
  await shown();
  expect(await screen.findByTestId("find-count")).toHaveTextContent("None");
  github.editLineComment(1, 9, "A quasar.");
  await act(() => session.sync.refreshThread({ repoId: 1, number: 1 }));
  expect(await screen.findByTestId("current-match")).toHaveTextContent("quasar");
});

test("a conversation that is resolved while it is being read stays open", async () => {
  const { github, session } = await signIn(worldOf(pull));
  await session.sync.refreshThread({ repoId: 1, number: 1 });
  await renderApp("/issue/acme/tool/1");
  await shown();
  await screen.findByText("1 unresolved conversation");
  const { id } = github.lineComments(1).find(({ body }) => body.includes("suggestion"));
  github.editConversation(1, id, { resolved: true });
  await act(() => session.sync.refreshThread({ repoId: 1, number: 1 }));
  expect(await screen.findByRole("button", { name: /load\.ts.*Resolved/ })).toBeExpanded();
});

test("unresolved conversations are counted before their comments are stored", async () => {
  const { session } = await signIn(worldOf(pull));
  await session.sync.refreshThread({ repoId: 1, number: 1 });
  await setConnected(false);
  await session.cache.replacePosts("line-comment", { repoId: 1, number: 1 }, () => []);
  await renderApp("/issue/acme/tool/1");
  await shown();
  expect(await screen.findByText("1 unresolved conversation")).toBeOnTheScreen();
});

test("a changed pull request whose reviews could not be refreshed says so", async () => {
  const { github, session } = await signIn(worldOf({ ...pull, updatedAt: day(6) }));
  await session.sync.refreshThread({ repoId: 1, number: 1 });
  github.addReview("acme/tool", 1, { state: "APPROVED", body: "Good now." });
  github.fail({ match: "graphql", status: 502, times: Infinity });
  await renderApp("/issue/acme/tool/1");
  await shown();
  expect(
    await screen.findByText("The latest reviews and events may be missing."),
  ).toBeOnTheScreen();
});

test("linked issues stand in one block, each with its state and title", async () => {
  const parts = [1, 2, 3, 4, 5].map((number) => ({ title: `Part ${number}`, parent: 1 }));
  const epic = { title: "The plan", parent: 7, facts: { blockedBy: [8] } };
  await launch(
    worldOf(epic, ...parts, { title: "The goal" }, { title: "The snag", state: "closed" }),
    "/issue/acme/tool/1",
  );
  await shown();
  const related = within(await screen.findByTestId("related"));
  expect(related.getByRole("link", { name: /Open.*The goal.*#7/ })).toBeOnTheScreen();
  expect(related.getByRole("link", { name: /Closed as completed.*The snag/ })).toBeOnTheScreen();
  expect(related.getAllByText(/^Part/)).toHaveLength(3);
  await fireEvent.press(related.getByRole("button", { name: "Show 2 more" }));
  expect(related.getAllByText(/^Part/)).toHaveLength(5);
});

test("a linked issue shows the state that it has been given since", async () => {
  const world = worldOf({}, { title: "The part", parent: 1 });
  const { github, session } = await launch(world, "/issue/acme/tool/1");
  await shown();
  await screen.findByRole("link", { name: /Open.*The part/ });
  github.fail({ match: "graphql", status: 502, times: Infinity });
  github.editIssue(1, 2, { state: "closed" });
  await act(() => session.sync.refreshThread({ repoId: 1, number: 2 }));
  expect(await screen.findByRole("link", { name: /Closed.*The part/ })).toBeOnTheScreen();
});

test("a thread that is not all stored says what it lacks", async () => {
  const { session, github } = await signIn(worldOf({}));
  const [issue] = await session.cache.outlines([{ repoId: 1, number: 1 }]);
  await session.cache.putIssues([
    { ...issue, body: "", id: 2, number: 2, isPullRequest: true, commentCount: 58 },
  ]);
  github.fail({ status: 502, times: Infinity });
  await setConnected(false);
  await renderApp("/issue/acme/tool/2?comment=5");
  await shown();
  expect(
    await screen.findByText(
      "This device has 0 of 58 comments. Not all reviews and events are downloaded yet.",
    ),
  ).toBeOnTheScreen();
  expect(screen.getByText("The linked comment is not on this device")).toBeOnTheScreen();
});

test("a linked review that could not be fetched is not called gone", async () => {
  const { github } = await signIn(worldOf({ ...pull, updatedAt: day(6) }));
  const { id } = github.addReview("acme/tool", 1, { state: "APPROVED", body: "Good now." });
  github.fail({ match: "graphql", status: 403 });
  await renderApp(`/issue/acme/tool/1?post=pullrequestreview-${id}`);
  await shown();
  expect(await screen.findByText("The linked comment is not on this device")).toBeOnTheScreen();
});

test("an issue that answers 404 when opened says so, and is not called deleted", async () => {
  const { github } = await signIn(worldOf({ body: "Still here" }));
  github.fail({ match: "/issues/1", status: 404, times: Infinity });
  await renderApp("/issue/acme/tool/1");
  expect(await screen.findByText("GitHub no longer shows you this issue")).toBeOnTheScreen();
});

test("an item that is not cached can be opened on GitHub", async () => {
  const { github } = await signIn(worldOf({}));
  github.fail({ status: 502, times: Infinity });
  await renderApp("/issue/acme/tool/5");
  expect(await screen.findByText("Not downloaded yet")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Open on GitHub" })).toBeOnTheScreen();
});

test("a pasted address offers GitHub only if its item is not cached", async () => {
  await launch(worldOf({}));
  await screen.findByText("1 result");
  const paste = (text) => fireEvent.changeText(screen.getByTestId("search-input"), text);
  for (const item of ["other/place/pull/7#discussion_r9", "acme/tool/issues/5"]) {
    await paste(` https://github.com/${item}`);
    await fireEvent.press(await screen.findByRole("button", { name: /Open on GitHub/ }));
    expect(Linking.openURL).toHaveBeenLastCalledWith(`https://github.com/${item}`);
  }
  expect(screen.getByText("acme/tool#5 is not on this device")).toBeOnTheScreen();

  await paste("https://github.com/Acme/Tool/issues/1");
  expect(screen.queryByText("Open on GitHub")).toBeNull();
});
