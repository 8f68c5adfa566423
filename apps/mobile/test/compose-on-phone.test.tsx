import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { AppState, TextInput } from "react-native";

import { launch } from "./support/app";

const world = { repos: [{ name: "acme/tool", issues: 1 }] };
const URL = "/compose?repoId=1&number=1";

const press = async (name) => fireEvent.press(await screen.findByRole("button", { name }));
const select = (input, start, end = start) =>
  fireEvent(input, "selectionChange", { nativeEvent: { selection: { start, end } } });

afterEach(() => jest.restoreAllMocks());

describe("the caret after a button of the keyboard row", () => {
  /** Frames run only when the test says so. */
  async function editor(text, start, end) {
    await launch(world, URL);
    const input = await screen.findByTestId("compose-body");
    await fireEvent.changeText(input, text);
    await select(input, start, end);

    const setSelection = (TextInput.prototype.setSelection = jest.fn());
    const waiting = new Map();
    let lastId = 0;
    jest.spyOn(global, "requestAnimationFrame").mockImplementation((task) => {
      waiting.set(++lastId, task);
      return lastId;
    });
    jest.spyOn(global, "cancelAnimationFrame").mockImplementation((id) => waiting.delete(id));
    const frame = () =>
      act(() => {
        const due = [...waiting.values()];
        waiting.clear();
        for (const task of due) task();
      });
    return { input, setSelection, frame };
  }

  test("is set once the new text is mounted, whatever the field reports meanwhile", async () => {
    const { input, setSelection, frame } = await editor("very ", 5);
    await press("Bold");
    await frame();
    expect(setSelection).not.toHaveBeenCalled();
    // Mounting the text, Android keeps the caret's distance from the end.
    await select(input, 9);
    await frame();
    expect(setSelection.mock.calls).toEqual([[7, 7]]);

    await press("Italic");
    expect(input).toHaveTextContent("very **__**");
  });

  test("is left alone when a key comes first", async () => {
    const { input, setSelection, frame } = await editor("very slow", 5, 9);
    await press("Bold");
    await fireEvent.changeText(input, "very **slow**!");
    await frame();
    await frame();
    expect(setSelection).not.toHaveBeenCalled();
  });
});

test.each([
  ["the field loses the focus", (input) => fireEvent(input, "blur")],
  [
    "the app goes to the background",
    () =>
      act(() => {
        for (const [, listener] of AppState.addEventListener.mock.calls) listener("background");
      }),
  ],
  [
    "the composer closes",
    async () => {
      await press("Back");
      await waitFor(() => expect(screen.queryByTestId("compose-body")).toBeNull());
    },
  ],
])("keystrokes are gathered, and stored when %s", async (_, happen) => {
  AppState.addEventListener.mockClear();
  const { session } = await launch(world, URL);
  const input = await screen.findByTestId("compose-body");
  // No timer gets there first, however slow the machine.
  jest.spyOn(session.clock, "after").mockReturnValue(() => {});
  const stored = () => JSON.parse(session.userStore.get("draft:1:1")).body;

  for (const text of ["o", "ok", "okay"]) await fireEvent.changeText(input, text);
  expect(input).toHaveTextContent("okay");
  expect(stored()).toBe("o");
  await happen(input);
  expect(stored()).toBe("okay");
});
