import { fireEvent, screen, within } from "@testing-library/react-native";
import { openURL } from "expo-linking";
import { Dimensions, Platform, StyleSheet } from "react-native";

import { Markdown } from "@/components/markdown/markdown";
import { SelectTextSheet } from "@/components/markdown/select-text";

import { launch, layOutLists } from "./support/app";
import { renderInSession } from "./support/in-session";

const ID = "fedcba9876543210".repeat(3).slice(0, 40);
const world = (body = "") => ({
  repos: [
    {
      name: "acme/tool",
      issues: [
        { title: "Tracker", body },
        { title: "Hang in `open()`", body: "It **hangs**.", state: "closed" },
      ],
    },
  ],
});
const show = (text, scope = {}) =>
  renderInSession(
    world(),
    <Markdown text={text} scope={{ repoId: 1, issueNumber: 1, ...scope }} />,
  );

beforeEach(() => openURL.mockClear());

test("a reference in a list shows its state and title, and one in prose does not", async () => {
  await show("- [x] #2\n- https://github.com/acme/tool/issues/1\n- #9\n\nSee #2");
  const [closed, open, inProse] = screen.getAllByRole("link");
  expect(closed).toHaveTextContent("Hang in open() #2");
  expect(within(closed).getByLabelText("Closed as completed")).toBeOnTheScreen();
  expect(open).toHaveTextContent("Tracker #1");
  expect(inProse).toHaveTextContent("#2");
});

test("holding a reference previews it, and one that is not cached is offered on GitHub", async () => {
  await launch(world("See #2 and other/thing#9"), "/issue/acme/tool/1");
  await screen.findByTestId("thread");
  await layOutLists();
  await fireEvent(await screen.findByText("#2"), "longPress");
  const preview = within(await screen.findByTestId("issue-preview"));
  expect(await preview.findByText("It hangs.")).toBeOnTheScreen();
  expect(preview.getByText("Closed as completed")).toBeOnTheScreen();
  await fireEvent.press(screen.getByRole("button", { name: "Dismiss" }));

  await fireEvent(await screen.findByText("other/thing#9"), "longPress");
  await fireEvent.press(await screen.findByRole("button", { name: "Open on GitHub" }));
  expect(openURL.mock.calls).toEqual([["https://github.com/other/thing/issues/9"]]);
});

test("a commit id is a short link, and whole while it holds a match", async () => {
  await show(`${ID} a/b@${ID} ann@${ID}`, { terms: ["ann"] });
  for (const name of ["fedcba9", "a/b@fedcba9", `ann@${ID}`]) {
    await fireEvent.press(screen.getByRole("link", { name }));
  }
  expect(openURL.mock.calls.flat()).toEqual(
    ["acme/tool", "a/b", "acme/tool"].map((name) => `https://github.com/${name}/commit/${ID}`),
  );
});

test("a suggestion shows the lines that it removes and adds", async () => {
  await show("```suggestion\nreturn 2;\n```", { commentedLines: ["x = 1;", "return x;"] });
  expect(screen.getByText("Suggested change")).toBeOnTheScreen();
  expect(screen.getByTestId("removed-lines")).toHaveTextContent("− −x = 1; return x;");
  expect(screen.getByTestId("added-lines")).toHaveTextContent("+return 2;");
});

test("a picture among words is no taller than their line", async () => {
  await show('A <img alt="icon" height="32" src="https://raw.githubusercontent.com/a.png"> b');
  const { lineHeight } = StyleSheet.flatten(screen.getByText(/^A/).props.style);
  const { fontScale } = Dimensions.get("window");
  const { height } = StyleSheet.flatten(screen.getByLabelText("icon").props.style);
  expect(height).toBeLessThan(lineHeight * fontScale);
});

test("a badge that failed to load still opens its own link", async () => {
  await show("[![CI](https://github.com/acme/tool/actions/ci/badge.svg)](https://example.com/ci)");
  const [image] = screen.container.queryAll((node) => node.props.onError && node.props.source);
  await fireEvent(image, "error", { nativeEvent: {} });
  await fireEvent.press(screen.getByRole("button", { name: "CI: Open the link" }));
  expect(openURL.mock.calls).toEqual([["https://example.com/ci"]]);
});

test("any part of a post can be selected", async () => {
  await renderInSession(world(), <SelectTextSheet visible text={"One **b**\n\nTwo"} />);
  const find = Platform.OS === "ios" ? screen.findByDisplayValue : screen.findByText;
  const { readOnly, editable, selectable } = (await find("One b\nTwo")).props;
  expect(readOnly || editable === false || selectable).toBe(true);
});
