import { viewsOf } from "@issue-client/core/list-criteria/views";
import { fireEvent, screen } from "@testing-library/react-native";

import { renderApp, signIn } from "./support/app";

const world = {
  repos: [
    {
      name: "acme/tool",
      issues: [
        { title: "A", labels: ["chore"] },
        { title: "B", labels: ["chore", "ui"], comments: ["Seen it"] },
        { title: "C" },
      ],
    },
  ],
};

const press = async (name, role = "button") =>
  fireEvent.press(await screen.findByRole(role, { name }));
const button = (name) => screen.getByRole("button", { name });
const OPEN = { field: "state", operator: "is", value: "open" };

async function launchWith(prepare, url = "/") {
  const { session } = await signIn(world);
  const views = viewsOf(session);
  prepare(views);
  await renderApp(url);
  return views;
}

async function openBuilder(items = []) {
  const views = await launchWith((it) => it.apply({ ...it.current(), root: { op: "and", items } }));
  await press("Filter");
  return views;
}

describe("the Filter Builder", () => {
  test("Apply waits for a value, which is found by searching the cache", async () => {
    const views = await openBuilder();
    await press("Label");
    await press("Dismiss");
    expect(button("Apply")).toBeDisabled();
    expect(button("Save")).toBeDisabled();

    await press("Edit label is. Label needs a value.");
    await press("is not", "radio");
    await screen.findByRole("radio", { name: "ui, 1 item" });
    await fireEvent.changeText(screen.getByLabelText("Search names"), "CHO");
    expect(screen.queryByRole("radio", { name: /^ui/ })).toBeNull();
    await press("chore, 2 items", "radio");
    expect(await screen.findByText("1 match")).toBeOnTheScreen();

    await press("Apply");
    expect(views.current().root.items).toEqual([
      { field: "label", operator: "isNot", value: "chore" },
    ]);
  });

  test("a count is typed, and OR widens the matches", async () => {
    await openBuilder([{ field: "label", operator: "none", value: "" }]);
    await press("Add condition");
    await press("Comments");
    await fireEvent.changeText(screen.getByLabelText("Number of comments"), "0");
    await press("Done");
    await screen.findByText("0 matches");
    await press("Any (OR)", "radio");
    expect(await screen.findByText("2 matches")).toBeOnTheScreen();
  });

  test("nothing can be added to 20 conditions until one is removed", async () => {
    const text = { field: "text", operator: "contains", value: "seen" };
    await openBuilder([...Array(19).fill(OPEN), { op: "or", items: [text] }]);
    await screen.findByText(/holds up to 20 conditions/);
    for (const name of ["Add condition", "Add group", "Add to group"])
      expect(button(name)).toBeDisabled();

    await press("Remove text contains seen");
    expect(button("Add condition")).toBeEnabled();
    expect(screen.queryByRole("button", { name: "Add to group" })).toBeNull();
  });

  test("saving needs a name, keeps the sort, and says when it would replace", async () => {
    const views = await openBuilder([OPEN]);
    views.saved.save("Triage", { ...views.current(), text: "old" });
    await press(/^Sort:/);
    await press("Comments", "radio");
    await press("Dismiss");
    await press("Save");
    await press("Save filter");
    expect(screen.getByRole("alert")).toHaveTextContent("Give the filter a name.");

    await fireEvent.changeText(screen.getByLabelText("Name"), "triage");
    await press("Replace “Triage”");
    expect(views.saved.all()).toMatchObject([
      { text: "", sort: { field: "comments", dir: "desc" } },
    ]);
    expect(views.current().savedId).toBe(views.saved.all()[0].id);
  });
});

test("a screen reader reaches only the topmost sheet", async () => {
  const reachable = () =>
    ["Open menu", "Apply", "State"].filter((name) => screen.queryByRole("button", { name }));
  await openBuilder([OPEN]);
  expect(reachable()).toEqual(["Apply"]);
  await press("Add condition");
  expect(reachable()).toEqual(["State"]);
  await press("Dismiss");
  await press("Dismiss");
  expect(reachable()).toEqual(["Open menu"]);
});

describe("Saved Filters", () => {
  const openSaved = (...names) =>
    launchWith((views) => {
      for (const name of names)
        views.saved.save(name, { ...views.current(), text: `label:${name}` });
    }, "/saved-filters");

  test("with none, it says how to make one", async () => {
    await openSaved();
    expect(await screen.findByText("No saved filters")).toBeOnTheScreen();
  });

  test("a filter is moved, is refused a name in use, and is selected", async () => {
    const views = await openSaved("chore", "ui");
    await press("Reorder");
    expect(button("Move chore up")).toBeDisabled();
    await press("Move chore down");
    expect(screen.getAllByTestId("saved-filter")[0]).toHaveTextContent(/^ui/);
    await press("Finish reordering");

    await press("Options for ui");
    await press("Rename");
    await fireEvent.changeText(await screen.findByLabelText("Name"), "Chore");
    await press("Save name");
    expect(screen.getByRole("alert")).toHaveTextContent("Another filter is called “chore”.");

    await press("Dismiss");
    await press(/^chore.*label:chore/);
    expect(await screen.findByTestId("search-input")).toHaveDisplayValue("label:chore");
    expect(views.saved.all().map(({ name }) => name)).toEqual(["ui", "chore"]);
  });
});
