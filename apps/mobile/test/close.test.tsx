import { fireEvent, screen } from "@testing-library/react-native";

import { launch } from "./support/app";

const button = (name) => screen.findByRole("button", { name });

test("Close asks how, takes one answer, and says what happened after a lost reply", async () => {
  const world = { repos: [{ name: "acme/tool", issues: 1 }] };
  const { github } = await launch(world, "/issue/acme/tool/1");
  github.loseReply({ match: "PATCH" });
  await fireEvent.press(await button("Close"));
  await button(/Close as completed/);
  expect(github.requests("PATCH")).toEqual([]);

  await fireEvent.press(await button(/Close as not planned/));
  expect(await screen.findByTestId("toast")).toHaveTextContent("Closed as not planned");
  expect(await button("Reopen")).toBeEnabled();
  expect(github.requests("PATCH")).toHaveLength(1);
});
