import { fireEvent, screen } from "@testing-library/react-native";

import { launch, layOutLists } from "./support/app";

const names = ["acme/api", "acme/site", "acme/tool", "zed/blog", "zed/tool"];
const press = async (name, role = "button") =>
  fireEvent.press(await screen.findByRole(role, { name }));

test("repositories are excluded all at once, by owner or as found, and that can be undone", async () => {
  const { session } = await launch(
    { repos: names.map((name) => ({ name, issues: 1 })) },
    "/repositories",
  );
  const included = () =>
    names.filter((_, at) => !session.settings.get().excludedRepoIds.includes(at + 1));
  await screen.findByText("5 of 5 sync");
  await layOutLists();

  await press("Sync acme/api", "checkbox");
  expect(screen.getByRole("checkbox", { name: "Sync all of acme" })).toBePartiallyChecked();
  await press("Exclude all");
  expect(included()).toEqual([]);
  await press("Undo");
  expect(included()).toEqual(names.slice(1));

  await press("Exclude all");
  await press("Sync all of zed", "checkbox");
  expect(included()).toEqual(["zed/blog", "zed/tool"]);
  await fireEvent.changeText(screen.getByLabelText("Find a repository"), "tool");
  await press("Include all");
  expect(included()).toEqual(["acme/tool", "zed/blog", "zed/tool"]);
});
