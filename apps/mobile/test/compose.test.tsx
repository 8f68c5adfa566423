import { draftsOf } from "@issue-client/core/drafts/drafts";
import { StorageFullError } from "@issue-client/core/storage/storage";
import { fireEvent, screen, waitFor, within } from "@testing-library/react-native";
import { TextInput } from "react-native";

import { colors, theme } from "@/constants/theme";

import { launch, layOutLists, renderApp, signIn } from "./support/app";

const world = {
  repos: [{ name: "acme/tool", collaborators: ["mona"], labels: [{ name: "bug" }], issues: 2 }],
};
const ON_1 = { repoId: 1, issueNumber: 1 };

// The presets leave this method out of their TextInput.
TextInput.prototype.setSelection = jest.fn();

const press = async (name, role = "button") =>
  fireEvent.press(await screen.findByRole(role, { name }));

async function type(text, selection = { start: text.length, end: text.length }) {
  const input = await screen.findByTestId("compose-body");
  await fireEvent(input, "focus");
  await fireEvent.changeText(input, text);
  await fireEvent(input, "selectionChange", { nativeEvent: { selection } });
  return input;
}

test("the editor shows its text as highlighted, fixed-width children", async () => {
  await launch(world, "/compose?repoId=1&number=1");
  const input = await type("plain `code` @mona");
  expect(input).toHaveStyle({ fontFamily: theme.fonts.mono });
  expect(input).toHaveTextContent("plain `code` @mona");
  expect(within(input).getByText("`code`")).toHaveStyle({ color: colors.mint });
  expect(within(input).getByText("@mona")).toHaveStyle({ color: colors.blue });
});

test("the keyboard row acts on the selection, and a suggestion completes a mention", async () => {
  const { session } = await launch(world, "/compose?repoId=1&number=1");
  const input = await type("very slow", { start: 5, end: 9 });
  await press("Bold");
  expect(input).toHaveTextContent("very **slow**");
  await waitFor(() => expect(TextInput.prototype.setSelection).toHaveBeenLastCalledWith(7, 11));

  await type("cc @mo");
  await waitFor(async () => {
    await layOutLists();
    screen.getByText("@mona");
  });
  await press("@mona");
  expect(draftsOf(session).get(ON_1).body).toBe("cc @mona ");
});

test("a new issue is checked, previewed and posted with its label", async () => {
  const { github } = await launch(world, "/compose");
  await press("Submit");
  expect(screen.getByText("A title is required")).toBeOnTheScreen();
  await fireEvent.changeText(screen.getByLabelText("Title"), "Export fails");
  await type("## Steps");
  await press("Labels: none");
  await press("bug", "checkbox");
  await press("Done");
  await press("Preview", "tab");
  expect(await screen.findByText("Steps")).toBeOnTheScreen();

  await press("Submit");
  expect(await screen.findByText("Issue #3 created")).toBeOnTheScreen();
  expect(github.issue(1, 3)).toMatchObject({
    title: "Export fails",
    body: "## Steps",
    labels: ["bug"],
  });
});

test("a full disk is shown, and what was typed stays until it can be stored", async () => {
  const { session, github } = await launch(world, "/compose?repoId=1&number=1");
  const refuse = jest.spyOn(session.userStore, "set").mockImplementation(() => {
    throw new StorageFullError();
  });
  expect(await type("ok")).toHaveTextContent("ok");
  expect(screen.getByText(/^Not saved. This device is out of storage/)).toBeOnTheScreen();

  refuse.mockRestore();
  await press("Submit");
  await screen.findByText("Comment posted");
  expect(github.issue(1, 1).comments).toMatchObject([{ body: "ok" }]);
});

test("leaving text that could not be stored asks first", async () => {
  const { session } = await launch(world, "/compose?repoId=1&number=1");
  const refuse = jest.spyOn(session.userStore, "set").mockImplementation(() => {
    throw new StorageFullError();
  });
  await type("ok");
  await press("Back");
  await press("Cancel");
  expect(screen.getByTestId("compose-body")).toHaveTextContent("ok");

  refuse.mockRestore();
  await press("Back");
  await press("Leave");
  await waitFor(() => expect(screen.queryByTestId("compose-body")).toBeNull());
});

test("Drafts lists what is unsent, and discards it after asking", async () => {
  const { session } = await signIn(world);
  draftsOf(session).edit(ON_1, { body: "Unsent words" });
  await renderApp("/drafts");
  expect(await screen.findByText("Unsent words")).toBeOnTheScreen();
  await press("Discard the draft for acme/tool#1");
  await press("Discard");
  expect(await screen.findByText("No drafts")).toBeOnTheScreen();
});
