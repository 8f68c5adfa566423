import { fireEvent, screen } from "@testing-library/react-native";

import { launch, layOutLists } from "./support/app";

test("a README shows, and its image opens in the viewer", async () => {
  const readme = "# Tool\n\n![map](art/map.png)\n\nEND-MARKER";
  await launch({ repos: [{ name: "acme/tool", issues: 1, readme }] }, "/readme/1");
  await screen.findByTestId("readme-text");
  await layOutLists();
  expect(await screen.findByText("END-MARKER")).toBeOnTheScreen();
  await fireEvent.press(screen.getByRole("button", { name: "map" }));
  expect(await screen.findByRole("button", { name: "Zoom in" })).toBeOnTheScreen();
});

test("a repository without a README says so", async () => {
  await launch({ repos: [{ name: "acme/tool", issues: 1, readme: null }] }, "/readme/1");
  expect(await screen.findByText("No README")).toBeOnTheScreen();
});
