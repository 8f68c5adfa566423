import { fireEvent, screen } from "@testing-library/react-native";

import { launch, layOutLists } from "./support/app";

const issues = [{ title: "Wallet crashes when resuming" }, { title: "Wallet crash on resume" }];
const world = { repos: [{ name: "acme/tool", issues }] };

test("a slip shows close matches, and Did you mean corrects the search", async () => {
  await launch(world, "/?q=walet");
  const question = await screen.findByTestId("did-you-mean");
  await layOutLists();
  expect(await screen.findByTestId("close-divider")).toHaveTextContent(/No issues match exactly/);
  expect(screen.getAllByTestId("close-row")).toHaveLength(2);

  await fireEvent.press(question);
  expect(await screen.findAllByTestId("issue-row")).toHaveLength(2);
  expect(screen.getByTestId("search-input")).toHaveDisplayValue("wallet");
});

test("a thread ends with the items that are like it", async () => {
  await launch(world, "/issue/acme/tool/1");
  await screen.findByTestId("thread");
  await layOutLists();
  expect(await screen.findByTestId("similar")).toHaveTextContent(/crash on resume#2 · Open/);
});
